// The catalogue's list pages lag behind its writes, so a written item outranks the pages that may predate it.

import { isFresh } from '@sleevecase/common/cache-ages.js'

import { TABLES } from './tables.js'

/** Lags of up to 40 s are reported. */
export const LIST_LAG_MS = 60_000

const ITEM_TABLE_NAMES = ['collectionItems', 'wantItems', 'folders']

export const getRecentWriteId = (tableName, itemId) => `${tableName} ${itemId}`

/** Returns a RecentWrite for each list item or folder that `changes` affects. */
export function createRecentWrites ({ changes: { remove = {}, upsert = {} }, writtenAt }) {
  return ITEM_TABLE_NAMES.flatMap(tableName => {
    const upsertedIds = (upsert[tableName] ?? []).map(item => item[TABLES[tableName].keyProperty])
    const itemIds = [...upsertedIds, ...(remove[tableName] ?? [])]
    return itemIds.map(itemId => ({ id: getRecentWriteId(tableName, itemId), tableName, itemId, writtenAt }))
  })
}

/** Returns whether pages that were requested from `readTimeMs` on may lack `recentWrite`. */
export function isNewerThanRead ({ recentWrite, readTimeMs, nowMs }) {
  return isFresh({ fetchedAt: recentWrite.writtenAt, maxAgeMs: nowMs - readTimeMs + LIST_LAG_MS, nowMs })
}
