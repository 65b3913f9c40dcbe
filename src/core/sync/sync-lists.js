// A full sync. Additions and edits are stored list by list; deletions are stored together at the end, and only
// when both lists were read completely.

import { call, getContext, put, select } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { LIST_LAG_MS, isNewerThanRead } from '#core/entities/recent-writes.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { createListRemovals } from '#core/entities/summaries.js'
import { addRecordVersion, findTableNames } from '#core/entities/tables.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getTimestamp, sleep } from '#core/runtime/effects.js'
import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'
import {
  COLLECTION_LIST, WANT_LIST, compareRead, createListUpserts, findEqualRecord, findMissingIds, isContradictedByProfile
} from './lists.js'
import { readList } from './read-list.js'
import { syncActions } from './slice.js'

const MAX_READ_COUNT = 4

/**
 * Splits the recent writes to a list by a `read` of it, which is `{ list, readTimeMs, clock }`. The sync must leave
 * `writtenIds` alone, because its pages may predate the writes to those items.
 */
function selectRecentWrites (state, { list, readTimeMs, clock }) {
  const { recentWrites } = selectStoredTables(state)
  const writes = [...recentWrites.values()].filter(write => write.tableName === list.tableName)
  const isNewer = recentWrite => isNewerThanRead({ recentWrite, readTimeMs, nowMs: clock.getNowMs() })
  return {
    writtenIds: new Set(writes.filter(isNewer).map(write => write.itemId)),
    expiredWriteIds: writes.filter(write => !isNewer(write)).map(write => write.id)
  }
}

function findChangedRecords ({ state, tableName, records }) {
  return records
    .filter(record => !findEqualRecord({ tables: selectStoredTables(state), tableName, record }))
    .map(record => addRecordVersion(tableName, record))
}

function * checkProfileCount ({ list: { countName }, profile, itemCount, writtenIds }) {
  if (!isContradictedByProfile({ itemCount, profileCount: profile[countName], writtenIds })) return true
  // The list may have changed since the sync requested the profile.
  const { [countName]: profileCount } = yield call(sendRequest, api.getProfile(), { isBackground: true })
  return !isContradictedByProfile({ itemCount, profileCount, writtenIds })
}

/**
 * Stores the additions and edits of `list`. Returns its last read with `removedIds`, the ids to delete, which is null
 * when the reads did not settle them. A removal plus an addition between two pages hides a row from a complete read,
 * so two must lack an id.
 */
function * syncList ({ list, checkpoints, profile }) {
  const clock = yield getContext('clock')
  let previouslyMissingIds = new Set()
  let removedIds = null
  let read
  for (let readCount = 1; readCount <= MAX_READ_COUNT && removedIds === null; readCount++) {
    const isLastRead = readCount === MAX_READ_COUNT
    const checkpoint = readCount === 1 ? checkpoints[list.listType] : []
    const pages = yield call(readList, { list, checkpoint, isLastRead })
    const [{ itemCount, fetchedAt }] = pages
    read = { list, pages, readTimeMs: Date.parse(fetchedAt), clock }

    const table = (yield select(selectStoredTables))[list.tableName]
    const { writtenIds } = yield select(selectRecentWrites, read)
    const { missingIds, isComplete, mayLag } = compareRead({ pages, table, writtenIds })
    if (isComplete) {
      const claimsAbsence = missingIds.length > 0 || itemCount === 0
      if (claimsAbsence && !(yield call(checkProfileCount, { list, profile, itemCount, writtenIds }))) break
      if (missingIds.every(id => previouslyMissingIds.has(id))) removedIds = missingIds
      previouslyMissingIds = new Set(missingIds)
    }
    if (removedIds === null && mayLag && !isLastRead) yield call(sleep, LIST_LAG_MS)
  }
  yield call(commitChanges, state => {
    const { writtenIds } = selectRecentWrites(state, read)
    return { upsert: createListUpserts({ list, pages: read.pages, tables: selectStoredTables(state), writtenIds }) }
  })
  return { ...read, removedIds }
}

function createRemovals ({ state, folders, folderRead, fields, reads }) {
  const tables = selectStoredTables(state)
  const missingFolderIds = findMissingIds(tables.folders, new Set(folders.map(({ id }) => id)))
  const allReads = [...reads, { ...folderRead, removedIds: missingFolderIds }]
  const [instanceIds, wantedReleaseIds, folderIds] = allReads.map(read => {
    const { writtenIds } = selectRecentWrites(state, read)
    return read.removedIds.filter(id => !writtenIds.has(id))
  })
  return {
    folders: folderIds,
    fields: findMissingIds(tables.fields, new Set(fields.map(({ id }) => id))),
    recentWrites: allReads.flatMap(read => selectRecentWrites(state, read).expiredWriteIds),
    ...createListRemovals({ tables, instanceIds, wantedReleaseIds })
  }
}

function findChangedFolders ({ state, folders, folderRead }) {
  const { writtenIds } = selectRecentWrites(state, folderRead)
  const records = folders.filter(({ id }) => !writtenIds.has(id)).map(({ id, name }) => ({ id, name }))
  return findChangedRecords({ state, tableName: 'folders', records })
}

export function * syncLists ({ profile, folders, folderReadTimeMs, checkpoints }) {
  const { items: fields } = yield call(sendRequest, api.getFields(), { isBackground: true })
  const folderRead = { list: { tableName: 'folders' }, readTimeMs: folderReadTimeMs, clock: yield getContext('clock') }
  yield call(commitChanges, state => ({
    upsert: {
      folders: findChangedFolders({ state, folders, folderRead }),
      fields: findChangedRecords({ state, tableName: 'fields', records: fields })
    }
  }))
  const reads = []
  for (const list of [COLLECTION_LIST, WANT_LIST]) reads.push(yield call(syncList, { list, checkpoints, profile }))

  const isComplete = reads.every(read => read.removedIds !== null)
  yield call(commitChanges, state => ({
    clear: findTableNames({ source: 'checkpoint' }),
    remove: isComplete ? createRemovals({ state, folders, folderRead, fields, reads }) : {}
  }))
  if (!isComplete) {
    const message = `A list contradicts the profile, or changed during MAX_READ_COUNT=${MAX_READ_COUNT} reads`
    throw new AppError(message, { code: APP_ERROR_CODES.incompleteSync })
  }
  yield put(syncActions.finishListRead({ readTimeMs: Math.min(...reads.map(read => read.readTimeMs)) }))
  yield call(storePreference, PREFERENCE_KEYS.lastSyncAt, yield call(getTimestamp))
}
