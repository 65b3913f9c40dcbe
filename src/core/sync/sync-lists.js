// A full sync. Additions and edits are stored list by list; deletions are stored together at the end, and only
// when both lists were read completely.

import { all, call, select } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { createListRemovals } from '#core/entities/summaries.js'
import { addRecordVersion, findTableNames } from '#core/entities/tables.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getTimestamp } from '#core/runtime/effects.js'
import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { refreshCollectionValue } from './collection-value.js'
import { COLLECTION_LIST, WANT_LIST, createListUpserts, findEqualRecord, getCompleteIds } from './lists.js'
import { readList } from './read-list.js'
import { selectWrittenIds } from './selectors.js'

const MAX_READ_COUNT = 4

function excludeWrittenIds ({ state, list, ids }) {
  const writtenIds = selectWrittenIds(state)[list.tableName]
  return ids.filter(id => !writtenIds.includes(id))
}

function findMissingIds (table, remoteIds) {
  return [...table.keys()].filter(id => !remoteIds.has(id))
}

function findChangedRecords ({ state, tableName, records }) {
  return records
    .filter(record => !findEqualRecord({ tables: selectStoredTables(state), tableName, record }))
    .map(record => addRecordVersion(tableName, record))
}

/**
 * Stores the additions and edits of `list`, and returns the ids to delete, or null when the reads did not settle them.
 * A removal plus an addition between two pages hides a row from a complete read, so two must lack an id.
 */
function * syncList ({ list, checkpoint }) {
  let previouslyMissingIds = new Set()
  let removedIds = null
  let pages
  for (let readCount = 1; readCount <= MAX_READ_COUNT && removedIds === null; readCount++) {
    const isLastRead = readCount === MAX_READ_COUNT
    pages = yield call(readList, { list, checkpoint: readCount === 1 ? checkpoint : [], isLastRead })
    const remoteIds = getCompleteIds(pages)
    if (!remoteIds) continue
    const state = yield select()
    const absentIds = findMissingIds(selectStoredTables(state)[list.tableName], remoteIds)
    const missingIds = excludeWrittenIds({ state, list, ids: absentIds })
    if (missingIds.every(id => previouslyMissingIds.has(id))) removedIds = missingIds
    previouslyMissingIds = new Set(missingIds)
  }
  yield call(commitChanges, state => {
    const writtenIds = selectWrittenIds(state)[list.tableName]
    return { upsert: createListUpserts({ list, pages, tables: selectStoredTables(state), writtenIds }) }
  })
  return removedIds
}

function createRemovals ({ state, folders, fields, instanceIds, wantedReleaseIds }) {
  const tables = selectStoredTables(state)
  return {
    folders: findMissingIds(tables.folders, new Set(folders.map(({ id }) => id))),
    fields: findMissingIds(tables.fields, new Set(fields.map(({ id }) => id))),
    ...createListRemovals({
      tables,
      instanceIds: excludeWrittenIds({ state, list: COLLECTION_LIST, ids: instanceIds }),
      wantedReleaseIds: excludeWrittenIds({ state, list: WANT_LIST, ids: wantedReleaseIds })
    })
  }
}

export function * syncLists ({ folders, checkpoints }) {
  const { items: fields } = yield call(sendRequest, api.getFields(), { isBackground: true })
  const folderRecords = folders.map(({ id, name }) => ({ id, name }))
  yield call(commitChanges, state => ({
    upsert: {
      folders: findChangedRecords({ state, tableName: 'folders', records: folderRecords }),
      fields: findChangedRecords({ state, tableName: 'fields', records: fields })
    }
  }))
  const instanceIds = yield call(syncList, { list: COLLECTION_LIST, checkpoint: checkpoints.collection })
  const [wantedReleaseIds] = yield all([
    call(syncList, { list: WANT_LIST, checkpoint: checkpoints.wantlist }),
    call(runOptionalTask, refreshCollectionValue)
  ])

  const isComplete = instanceIds !== null && wantedReleaseIds !== null
  yield call(commitChanges, state => ({
    clear: findTableNames({ source: 'checkpoint' }),
    remove: isComplete ? createRemovals({ state, folders, fields, instanceIds, wantedReleaseIds }) : {}
  }))
  if (!isComplete) {
    const message = `A list kept changing during MAX_READ_COUNT=${MAX_READ_COUNT} reads`
    throw new AppError(message, { code: APP_ERROR_CODES.incompleteSync })
  }
  yield call(storePreference, PREFERENCE_KEYS.lastSyncAt, yield call(getTimestamp))
  yield call(storePreference, PREFERENCE_KEYS.isFullSyncDue, undefined)
}
