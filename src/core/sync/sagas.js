// Decides when to sync. Launch and return to the foreground cost two requests unless something differs.

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { all, call, getContext, put, race, select, take } from 'redux-saga/effects'

import { storeProfile } from '#core/account/credentials.js'
import { selectCanRunBackgroundRequests } from '#core/account/selectors.js'
import { api } from '#core/api/api.js'
import { UNREACHABLE_ERROR_CODES, sendRequest } from '#core/api/request.js'
import { selectIsForeground } from '#core/api/selectors.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { selectCollectionValue } from '#core/entities/value-selectors.js'
import { notificationActions } from '#core/notifications/slice.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { getBackoffDelayMs, getNowMs, sleep, waitForState, waitForTransition } from '#core/runtime/effects.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { refreshCollectionValue } from './collection-value.js'
import { COLLECTION_LIST, WANT_LIST, hasOutdatedRecords, hasRemoteChanges, isListDataFresh } from './lists.js'
import { loadCheckpoint } from './read-list.js'
import { selectSync } from './selectors.js'
import { syncActions } from './slice.js'
import { syncLists } from './sync-lists.js'

const RETRY_BACKOFF = { baseDelayMs: 5000, maxDelayMs: 30 * 60_000 }
// The connection banner and the sign-in screen already show these conditions.
const SILENT_ERROR_CODES = [APP_ERROR_CODES.offline, ERROR_CODES.unauthorized]
const EMPTY_CHECKPOINTS = { collection: [], wantlist: [] }

function * syncAccount (knownProfile) {
  const profile = knownProfile ?? (yield call(sendRequest, api.getProfile(), { isBackground: true }))
  yield call(storeProfile, profile)
  const { items } = yield call(sendRequest, api.getFolders(), { isBackground: true })
  const folders = items.filter(folder => folder.id !== ALL_FOLDER_ID)
  yield put(syncActions.updateProgress({
    folderCount: folders.length,
    collection: { loadedCount: 0, totalCount: profile.collectionCount },
    wantlist: { loadedCount: 0, totalCount: profile.wantlistCount }
  }))

  const checkpoints = yield all({
    collection: call(loadCheckpoint, COLLECTION_LIST),
    wantlist: call(loadCheckpoint, WANT_LIST)
  })
  const tables = yield select(selectStoredTables)
  const isReadDue = checkpoints.collection.length > 0 ||
    !isListDataFresh({ fetchedAt: (yield select(selectSync)).lastSyncAt, nowMs: yield call(getNowMs) }) ||
    hasRemoteChanges({ tables, profile, folders }) ||
    hasOutdatedRecords(tables)
  if (!isReadDue && (yield select(selectCollectionValue))?.currency !== profile.currency) {
    yield call(runOptionalTask, refreshCollectionValue)
  }
  // Read last, so that a request that arrived during the comparison is not lost.
  const { isUserRequested } = yield select(selectSync)
  const isFullSyncDue = isUserRequested || (yield select(selectPreference, PREFERENCE_KEYS.isFullSyncDue))
  if (isFullSyncDue) yield call(syncLists, { folders, checkpoints: EMPTY_CHECKPOINTS })
  else if (isReadDue) yield call(syncLists, { folders, checkpoints })
}

/** Returns the error code, or null on success. */
function * runSync (knownProfile) {
  yield put(syncActions.startSync())
  let errorCode = null
  try {
    yield call(syncAccount, knownProfile)
  } catch (error) {
    errorCode = yield call(reportError, error)
  }
  const { isUserRequested, lastSyncAt } = yield select(selectSync)
  const isSilent = !isUserRequested && lastSyncAt !== null && SILENT_ERROR_CODES.includes(errorCode)
  if (errorCode && isUserRequested) yield put(notificationActions.showNotification({ type: 'syncFailed', errorCode }))
  yield put(syncActions.finishSync({ errorCode: isSilent ? null : errorCode }))
  return errorCode
}

function * waitForConnection ({ errorCode, retryIndex }) {
  if (errorCode !== APP_ERROR_CODES.offline) yield call(sleep, getBackoffDelayMs({ ...RETRY_BACKOFF, retryIndex }))
  yield call(waitForState, selectCanRunBackgroundRequests)
}

export function * watchSync () {
  let errorCode = yield call(runSync, yield getContext('signInProfile'))
  let retryIndex = 0
  while (true) {
    const isConnectionError = errorCode === APP_ERROR_CODES.offline || UNREACHABLE_ERROR_CODES.includes(errorCode)
    yield race([
      take([syncActions.requestSync, syncActions.resumeSync]),
      call(waitForTransition, selectIsForeground),
      ...(isConnectionError ? [call(waitForConnection, { errorCode, retryIndex })] : [])
    ])
    retryIndex = isConnectionError ? retryIndex + 1 : 0
    errorCode = yield call(runSync)
  }
}
