// The diagnostics opt-out, storage measurement and "Clear cache".

import { buffers } from 'redux-saga'
import {
  actionChannel, all, call, getContext, put, race, take, takeEvery, takeLatest, takeLeading
} from 'redux-saga/effects'

import { connectionActions } from '#core/api/slice.js'
import { findTableNames } from '#core/entities/tables.js'
import { imageActions } from '#core/images/slice.js'
import { notificationActions } from '#core/notifications/slice.js'
import { repositoryActions } from '#core/repository/actions.js'
import { commitChanges } from '#core/repository/sagas.js'
import { runStorageOperation } from '#core/repository/storage-errors.js'
import { sleep } from '#core/runtime/effects.js'
import { reportStorageFailure, runOptionalTask } from '#core/runtime/supervision.js'
import { settingsActions } from './slice.js'

const MEASUREMENT_INTERVAL_MS = 1000
// setAppState is among these because the user frees space in other apps.
const STORAGE_EVENTS = [repositoryActions.receiveChanges, imageActions.updateProgress, connectionActions.setAppState]

function * restoreDiagnosticsSetting () {
  const isEnabled = yield call([yield getContext('preferenceStorage'), 'loadDiagnosticsSetting'])
  yield put(settingsActions.receiveDiagnosticsSetting({ isEnabled }))
  yield call([yield getContext('diagnostics'), 'setEnabled'], isEnabled)
}

/** Diagnostics stay off when the stored setting cannot be read. */
export function * startDiagnostics () {
  yield call(runOptionalTask, restoreDiagnosticsSetting)
}

function * changeDiagnosticsSetting ({ payload: { isEnabled } }) {
  yield all([
    call([yield getContext('preferenceStorage'), 'saveDiagnosticsSetting'], isEnabled),
    call([yield getContext('diagnostics'), 'setEnabled'], isEnabled)
  ])
}

export function * watchDiagnostics () {
  yield takeEvery(settingsActions.setDiagnostics, runOptionalTask, changeDiagnosticsSetting)
}

export function * watchStorageFailures () {
  yield takeEvery(reportStorageFailure, function * ({ payload: { errorCode } }) {
    yield put(notificationActions.showNotification({ type: 'storageFailed', errorCode }))
  })
}

function * measureStorage () {
  try {
    const storageUsage = yield all({
      databaseByteCount: call([yield getContext('repository'), 'getByteCount']),
      imageByteCount: call([yield getContext('imageCache'), 'getByteCount']),
      freeByteCount: call([yield getContext('deviceInfo'), 'getFreeByteCount'])
    })
    yield put(settingsActions.receiveStorageUsage(storageUsage))
  } catch {
    yield put(settingsActions.failMeasurement())
  }
}

function * measureStorageOnChange () {
  const events = yield actionChannel(STORAGE_EVENTS, buffers.sliding(1))
  try {
    while (true) {
      yield call(measureStorage)
      yield take(events)
      yield call(sleep, MEASUREMENT_INTERVAL_MS)
    }
  } finally {
    events.close()
  }
}

function * measureStorageUntilClosed () {
  yield race([call(measureStorageOnChange), take(settingsActions.closeStorageUsage)])
}

function * clearCache () {
  const imageCache = yield getContext('imageCache')
  // Images go first: on a full disk, SQLite needs the freed space for its journal.
  yield call(runStorageOperation, () => imageCache.clear())
  yield call(runStorageOperation, yield getContext('clearRendererCaches'))
  yield call(commitChanges, () => ({ clear: findTableNames({ isCache: true }) }))
  yield put(notificationActions.showNotification({ type: 'cacheCleared' }))
  yield put(settingsActions.measureStorage())
}

export function * watchStorage () {
  yield all([
    takeLatest(settingsActions.openStorageUsage, measureStorageUntilClosed),
    takeLatest(settingsActions.measureStorage, measureStorage),
    takeLeading(settingsActions.clearCache, runOptionalTask, clearCache)
  ])
}
