// The diagnostics opt-out, storage measurement and "Clear cache".

import { all, call, getContext, put, takeEvery, takeLatest, takeLeading } from 'redux-saga/effects'

import { findTableNames } from '#core/entities/tables.js'
import { notificationActions } from '#core/notifications/slice.js'
import { commitChanges } from '#core/repository/sagas.js'
import { runStorageOperation } from '#core/repository/storage-errors.js'
import { reportStorageFailure, runOptionalTask } from '#core/runtime/supervision.js'
import { settingsActions } from './slice.js'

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
  yield put(settingsActions.receiveStorageUsage(yield all({
    databaseByteCount: call([yield getContext('repository'), 'getByteCount']),
    imageByteCount: call([yield getContext('imageCache'), 'getByteCount']),
    freeByteCount: call([yield getContext('deviceInfo'), 'getFreeByteCount'])
  })))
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
    takeLatest(settingsActions.measureStorage, runOptionalTask, measureStorage),
    takeLeading(settingsActions.clearCache, runOptionalTask, clearCache)
  ])
}
