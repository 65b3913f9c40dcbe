// Decides when to sync. Launch and return to the foreground cost two requests unless something differs.

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { all, call, getContext, put, race, select, take } from 'redux-saga/effects'

import { storeProfile } from '#core/account/credentials.js'
import { selectCanRunBackgroundRequests } from '#core/account/selectors.js'
import { api } from '#core/api/api.js'
import { UNREACHABLE_ERROR_CODES, sendRequest } from '#core/api/request.js'
import { selectIsForeground } from '#core/api/selectors.js'
import { selectIsBulkRunActive } from '#core/entities/list-selectors.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { selectIsValueOutdated } from '#core/entities/value-selectors.js'
import { notificationActions } from '#core/notifications/slice.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { preferenceActions } from '#core/preferences/slice.js'
import {
  getBackoffDelayMs, getNowMs, getTimestamp, sleep, waitForState, waitForTransition
} from '#core/runtime/effects.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { refreshCollectionValue } from './collection-value.js'
import {
  COLLECTION_LIST, WANT_LIST, hasOutdatedRecords, hasRemoteChanges, hasUnconfirmedWant, isListDataFresh
} from './lists.js'
import { loadCheckpoint } from './read-list.js'
import { selectSync } from './selectors.js'
import { checkSellerSettings } from './seller-settings.js'
import { syncActions } from './slice.js'
import { syncLists } from './sync-lists.js'

const CONNECTION_BACKOFF = { baseDelayMs: 5000, maxDelayMs: 30 * 60_000 }
// These retries reach the catalogue, so they are rarer.
const CATALOGUE_BACKOFF = { baseDelayMs: 60_000, maxDelayMs: 60 * 60_000 }
// The connection notice and the sign-in screen already show these conditions.
const SILENT_ERROR_CODES = [APP_ERROR_CODES.offline, ERROR_CODES.unauthorized]
// Only the user can end these conditions.
const PERMANENT_ERROR_CODES = [ERROR_CODES.unauthorized, ERROR_CODES.limitExceeded, APP_ERROR_CODES.storageFull]

const selectFullSyncRequestedAt = state => selectPreference(state, PREFERENCE_KEYS.fullSyncRequestedAt)

function * syncAccount (knownProfile) {
  const profile = knownProfile ?? (yield call(sendRequest, api.getProfile(), { isBackground: true }))
  yield call(storeProfile, profile)
  const folderReadTimeMs = yield call(getNowMs)
  const { items } = yield call(sendRequest, api.getFolders(), { isBackground: true })
  const folders = items.filter(folder => folder.id !== ALL_FOLDER_ID)
  yield put(syncActions.updateProgress({
    folderCount: folders.length,
    collection: { loadedCount: 0, totalCount: profile.collectionCount },
    wantlist: { loadedCount: 0, totalCount: profile.wantlistCount }
  }))

  const requestedAt = yield select(selectFullSyncRequestedAt)
  const checkpoints = yield all({
    collection: call(loadCheckpoint, { list: COLLECTION_LIST, requestedAt }),
    wantlist: call(loadCheckpoint, { list: WANT_LIST, requestedAt })
  })
  const tables = yield select(selectStoredTables)
  const nowMs = yield call(getNowMs)
  const isReadDue = Boolean(requestedAt) ||
    checkpoints.collection.length > 0 ||
    !isListDataFresh({ fetchedAt: (yield select(selectSync)).lastSyncAt, nowMs }) ||
    hasRemoteChanges({ tables, profile, folders }) ||
    hasUnconfirmedWant({ tables, nowMs }) ||
    hasOutdatedRecords(tables)
  if (isReadDue) yield call(syncLists, { profile, folders, folderReadTimeMs, checkpoints })
  if (isReadDue || (yield select(selectIsValueOutdated))) yield call(runOptionalTask, refreshCollectionValue)
  if (requestedAt && requestedAt === (yield select(selectFullSyncRequestedAt))) {
    yield call(runOptionalTask, checkSellerSettings)
    yield call(storePreference, PREFERENCE_KEYS.fullSyncRequestedAt, undefined)
  }
}

/** Returns the error code, or null on success. */
function * runSync (knownProfile) {
  yield put(syncActions.startSync())
  let errorCode = null
  try {
    yield call(syncAccount, knownProfile)
    // The user asked after this run had chosen its pages.
    if (yield select(selectFullSyncRequestedAt)) yield call(syncAccount)
  } catch (error) {
    errorCode = yield call(reportError, error)
  }
  const { isUserRequested, lastSyncAt } = yield select(selectSync)
  const isSilent = !isUserRequested && lastSyncAt !== null && SILENT_ERROR_CODES.includes(errorCode)
  yield put(syncActions.finishSync({ errorCode: isSilent ? null : errorCode }))
  if (errorCode && isUserRequested) yield put(notificationActions.showNotification({ type: 'syncFailed', errorCode }))
  return errorCode
}

function * waitForRetry ({ errorCode, retryIndex }) {
  const backoff = UNREACHABLE_ERROR_CODES.includes(errorCode) ? CONNECTION_BACKOFF : CATALOGUE_BACKOFF
  if (errorCode !== APP_ERROR_CODES.offline) yield call(sleep, getBackoffDelayMs({ ...backoff, retryIndex }))
  yield call(waitForState, selectCanRunBackgroundRequests)
}

// During a bulk run the counts differ and the lists keep changing, so a sync would read every page in vain.
function * waitForAutomaticSync (triggers) {
  yield race(triggers)
  yield call(waitForState, state => !selectIsBulkRunActive(state))
}

function * runSyncs () {
  let errorCode = yield call(runSync, yield getContext('signInProfile'))
  let retryIndex = 0
  while (true) {
    const isRetryDue = errorCode !== null && !PERMANENT_ERROR_CODES.includes(errorCode)
    yield race([
      call(waitForState, state => selectSync(state).isUserRequested),
      take(syncActions.resumeSync),
      call(waitForAutomaticSync, [
        call(waitForTransition, selectIsForeground),
        ...(isRetryDue ? [call(waitForRetry, { errorCode, retryIndex })] : [])
      ])
    ])
    retryIndex = isRetryDue ? retryIndex + 1 : 0
    errorCode = yield call(runSync)
  }
}

// The request is stored, so that it outlasts a failure and a restart. Further requests join it until its sync ends.
function * storeSyncRequests () {
  while (true) {
    yield call(waitForTransition, state => selectSync(state).isUserRequested)
    const value = yield call(getTimestamp)
    yield put(preferenceActions.setPreference({ key: PREFERENCE_KEYS.fullSyncRequestedAt, value }))
  }
}

export function * watchSync () {
  yield all([call(storeSyncRequests), call(runSyncs)])
}
