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

/** Returns the ids of the items that the sync must leave alone, because its pages may predate a write to them. */
function selectWrittenIds (state, { list, isProtected }) {
  const recentWrites = [...selectStoredTables(state).recentWrites.values()].filter(isProtected)
  return new Set(recentWrites.filter(({ tableName }) => tableName === list.tableName).map(({ itemId }) => itemId))
}

function findChangedRecords ({ state, tableName, records }) {
  return records
    .filter(record => !findEqualRecord({ tables: selectStoredTables(state), tableName, record }))
    .map(record => addRecordVersion(tableName, record))
}

function * assertProfileAgrees ({ list: { countName }, profile, itemCount, writtenIds }) {
  if (!isContradictedByProfile({ itemCount, profileCount: profile[countName], writtenIds })) return
  // The list may have changed since the sync requested the profile.
  const { [countName]: profileCount } = yield call(sendRequest, api.getProfile(), { isBackground: true })
  if (!isContradictedByProfile({ itemCount, profileCount, writtenIds })) return
  const message = `The pages have itemCount=${itemCount}, but the profile has ${countName}=${profileCount}`
  throw new AppError(message, { code: APP_ERROR_CODES.incompleteSync })
}

/**
 * Stores the additions and edits of `list`, and returns the ids to delete, or null when the reads did not settle them.
 * A removal plus an addition between two pages hides a row from a complete read, so two must lack an id.
 */
function * syncList ({ list, checkpoints, profile, isProtected }) {
  let previouslyMissingIds = new Set()
  let removedIds = null
  let pages
  for (let readCount = 1; readCount <= MAX_READ_COUNT && removedIds === null; readCount++) {
    const isLastRead = readCount === MAX_READ_COUNT
    const checkpoint = readCount === 1 ? checkpoints[list.listType] : []
    pages = yield call(readList, { list, checkpoint, isLastRead })
    const table = (yield select(selectStoredTables))[list.tableName]
    const writtenIds = yield select(selectWrittenIds, { list, isProtected })
    const { missingIds, isComplete, mayLag } = compareRead({ pages, table, writtenIds })
    if (isComplete) {
      const [{ itemCount }] = pages
      const claimsAbsence = missingIds.length > 0 || itemCount === 0
      if (claimsAbsence) yield call(assertProfileAgrees, { list, profile, itemCount, writtenIds })
      if (missingIds.every(id => previouslyMissingIds.has(id))) removedIds = missingIds
      previouslyMissingIds = new Set(missingIds)
    }
    if (removedIds === null && mayLag && !isLastRead) yield call(sleep, LIST_LAG_MS)
  }
  yield call(commitChanges, state => {
    const writtenIds = selectWrittenIds(state, { list, isProtected })
    return { upsert: createListUpserts({ list, pages, tables: selectStoredTables(state), writtenIds }) }
  })
  return removedIds
}

function createRemovals ({ state, folders, fields, instanceIds, wantedReleaseIds, isProtected }) {
  const tables = selectStoredTables(state)
  function omitWrittenIds (ids, list) {
    const writtenIds = selectWrittenIds(state, { list, isProtected })
    return ids.filter(id => !writtenIds.has(id))
  }
  return {
    folders: findMissingIds(tables.folders, new Set(folders.map(({ id }) => id))),
    fields: findMissingIds(tables.fields, new Set(fields.map(({ id }) => id))),
    recentWrites: [...tables.recentWrites.values()].filter(write => !isProtected(write)).map(({ id }) => id),
    ...createListRemovals({
      tables,
      instanceIds: omitWrittenIds(instanceIds, COLLECTION_LIST),
      wantedReleaseIds: omitWrittenIds(wantedReleaseIds, WANT_LIST)
    })
  }
}

export function * syncLists ({ profile, folders, checkpoints }) {
  const clock = yield getContext('clock')
  const checkpointTimesMs = Object.values(checkpoints).flat().map(page => Date.parse(page.fetchedAt))
  const readTimeMs = Math.min(clock.getNowMs(), ...checkpointTimesMs)
  const isProtected = recentWrite => isNewerThanRead({ recentWrite, readTimeMs, nowMs: clock.getNowMs() })

  const { items: fields } = yield call(sendRequest, api.getFields(), { isBackground: true })
  const folderRecords = folders.map(({ id, name }) => ({ id, name }))
  yield call(commitChanges, state => ({
    upsert: {
      folders: findChangedRecords({ state, tableName: 'folders', records: folderRecords }),
      fields: findChangedRecords({ state, tableName: 'fields', records: fields })
    }
  }))
  const instanceIds = yield call(syncList, { list: COLLECTION_LIST, checkpoints, profile, isProtected })
  const wantedReleaseIds = yield call(syncList, { list: WANT_LIST, checkpoints, profile, isProtected })

  const isComplete = instanceIds !== null && wantedReleaseIds !== null
  yield call(commitChanges, state => ({
    clear: findTableNames({ source: 'checkpoint' }),
    remove: isComplete ? createRemovals({ state, folders, fields, instanceIds, wantedReleaseIds, isProtected }) : {}
  }))
  if (!isComplete) {
    const message = `A list kept changing during MAX_READ_COUNT=${MAX_READ_COUNT} reads`
    throw new AppError(message, { code: APP_ERROR_CODES.incompleteSync })
  }
  yield put(syncActions.finishListRead({ readTimeMs }))
  yield call(storePreference, PREFERENCE_KEYS.lastSyncAt, yield call(getTimestamp))
}
