// The two synced lists, and the rules that decide whether a list must be read and whether a read is complete.

import { HOUR_MS, isFresh } from '@sleevecase/common/cache-ages.js'
import { PAGE_SIZE } from '@sleevecase/common/limits.js'

import { api } from '#core/api/api.js'
import { isWantlistAction } from '#core/entities/assignments.js'
import { getOwnedReleaseIds } from '#core/entities/copies.js'
import { countItemsByFolder } from '#core/entities/folders.js'
import { LIST_LAG_MS } from '#core/entities/recent-writes.js'
import { createSummaryRecord } from '#core/entities/summaries.js'
import { TABLES, addRecordVersion, findTableNames, isRecordCurrent } from '#core/entities/tables.js'
import { isRecordStored } from '#core/repository/changes.js'

const LIST_MAX_AGE_MS = 6 * HOUR_MS
// Nothing documents that the profile's count is exact, so a small lasting difference must not stop deletions.
const COUNT_TOLERANCE = { fraction: 0.01, minItemCount: 2 }

export const COLLECTION_LIST = {
  listType: 'collection',
  tableName: 'collectionItems',
  pageTableName: 'collectionPages',
  countName: 'collectionCount',
  createRequest: api.getCollectionPage
}

export const WANT_LIST = {
  listType: 'wantlist',
  tableName: 'wantItems',
  pageTableName: 'wantlistPages',
  countName: 'wantlistCount',
  createRequest: api.getWantlistPage
}

export function isListDataFresh ({ fetchedAt, nowMs }) {
  return isFresh({ fetchedAt, maxAgeMs: LIST_MAX_AGE_MS, nowMs })
}

/** Compares the stored lists with the counts in the profile, which may be null, and with the remote folders. */
export function hasRemoteChanges ({ tables, profile, folders }) {
  const itemCounts = countItemsByFolder(tables.collectionItems)
  return (profile.collectionCount ?? tables.collectionItems.size) !== tables.collectionItems.size ||
    (profile.wantlistCount ?? tables.wantItems.size) !== tables.wantItems.size ||
    folders.length !== tables.folders.size ||
    folders.some(({ id, name, count }) => tables.folders.get(id)?.name !== name || (itemCounts.get(id) ?? 0) !== count)
}

export function hasOutdatedRecords (tables) {
  const isOutdated = tableName => [...tables[tableName].values()].some(record => !isRecordCurrent(tableName, record))
  return findTableNames({ source: 'lists' }).some(isOutdated)
}

/** Returns whether only a read of the wantlist can settle a write, and would settle it now. */
export function hasUnconfirmedWant ({ tables: { writeAttempts, pendingActions }, nowMs }) {
  return [...writeAttempts.values()].some(({ action, mayApplyUntil }) =>
    isWantlistAction(action) && pendingActions.has(action.id) && Date.parse(mayApplyUntil) + LIST_LAG_MS <= nowMs)
}

/** Returns the record of `tableName` that already holds the fetched `record`, or null. */
export function findEqualRecord ({ tables, tableName, record }) {
  const storedRecord = tables[tableName].get(record[TABLES[tableName].keyProperty])
  return isRecordStored({ record, storedRecord }) && isRecordCurrent(tableName, storedRecord) ? storedRecord : null
}

/** Reduces a page response to all of its ids and the entries that differ from `tables`. */
export function createPageRecord ({ list: { tableName }, response, tables, fetchedAt }) {
  const { page, pageCount, itemCount, items } = response
  const { keyProperty } = TABLES[tableName]
  const changedEntries = items.flatMap(({ release: summary, ...item }) => {
    const storedItem = findEqualRecord({ tables, tableName, record: item })
    const storedSummary = findEqualRecord({ tables, tableName: 'summaries', record: summary })
    if (storedItem && storedSummary) return []
    return {
      id: item[keyProperty],
      item: storedItem ?? addRecordVersion(tableName, item),
      summary: storedSummary ?? createSummaryRecord(summary)
    }
  })
  return { page, pageCount, itemCount, fetchedAt, ids: items.map(item => item[keyProperty]), changedEntries }
}

/** A null page is one that no longer exists. */
export function hasConstantTotal (pages) {
  return pages.every(page => page !== null && page.itemCount === pages[0].itemCount)
}

/**
 * Compares a read with the stored `table`. It is complete when the total never changed and the unique ids equal it.
 * The catalogue's total can be ahead of its rows. `mayLag` means that only a later read can tell what is missing.
 */
export function compareRead ({ pages, table, writtenIds }) {
  if (!hasConstantTotal(pages)) return { isComplete: false, mayLag: false }
  const [{ itemCount }] = pages
  const remoteIds = new Set(pages.flatMap(page => page.ids))
  const missingIds = findMissingIds(table, remoteIds).filter(id => !writtenIds.has(id))
  const lacksConfirmedWrite = [...writtenIds].some(id => remoteIds.has(id) !== table.has(id))
  const isComplete = lacksConfirmedWrite ? missingIds.length === 0 : remoteIds.size === itemCount
  // Rows that the total no longer counts can push others beyond a full last page.
  return { missingIds, isComplete, mayLag: !isComplete || pages.at(-1).ids.length === PAGE_SIZE }
}

/** Returns whether the profile counts items that a read of `itemCount` lacks. `profileCount` may be null. */
export function isContradictedByProfile ({ itemCount, profileCount, writtenIds }) {
  const toleratedCount = Math.max(COUNT_TOLERANCE.minItemCount, profileCount * COUNT_TOLERANCE.fraction)
  return profileCount - itemCount - writtenIds.size > (itemCount === 0 ? 0 : toleratedCount)
}

export function findMissingIds (table, remoteIds) {
  return [...table.keys()].filter(id => !remoteIds.has(id))
}

/** Returns the `upsert` part of a change set. Unchanged records are left out and keep their identity. */
export function createListUpserts ({ list, pages, tables, writtenIds }) {
  const items = []
  const summaries = new Map()
  // The lists can describe one release differently. The collection's summary wins, or each sync would rewrite it.
  const skippedReleaseIds = list === WANT_LIST ? getOwnedReleaseIds(tables.collectionItems) : new Set()
  for (const { id, item, summary } of pages.flatMap(page => page?.changedEntries ?? [])) {
    if (writtenIds.has(id)) continue
    if (tables[list.tableName].get(id) !== item) items.push(item)
    const isSummaryChanged = tables.summaries.get(summary.id) !== summary
    if (isSummaryChanged && !skippedReleaseIds.has(summary.id)) summaries.set(summary.id, summary)
  }
  return { [list.tableName]: items, summaries: [...summaries.values()] }
}
