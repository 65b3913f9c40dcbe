// Shares a list as CSV, the wantlist as text, or the insurance report. Works offline, one export at a time.
// The documents' wording comes from the services `renderWantlistText` and `renderReport`.

import { call, getContext, put, race, select, take, takeLeading } from 'redux-saga/effects'

import { selectAreDeferredTablesLoaded, selectHasSynced, selectProfile } from '#core/entities/selectors.js'
import { notificationActions } from '#core/notifications/slice.js'
import { runStorageOperation } from '#core/repository/storage-errors.js'
import { runWithAbortSignal } from '#core/runtime/abort-signal.js'
import { getNowMs, getTimestamp, waitForState } from '#core/runtime/effects.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { joinInSteps, runSteps } from '#core/runtime/stepwise.js'
import { reportError } from '#core/runtime/supervision.js'
import { generateCsvChunks } from './csv.js'
import { shareFile } from './files.js'
import { buildReport } from './report.js'
import { selectExportEntries } from './selectors.js'
import { exportActions } from './slice.js'

// Android copies a shared text, as UTF-16 and more than once, through a 1 MB buffer that the whole process shares.
export const MAX_SHARED_TEXT_LENGTH = 50_000

function * exportList ({ listType }) {
  const text = yield call(runSteps, joinInSteps(generateCsvChunks(yield select(), listType)))
  yield call(shareFile, { contentName: listType, extension: 'csv', text })
}

function * shareWantlist () {
  const fileSharing = yield getContext('fileSharing')
  const renderWantlistText = yield getContext('renderWantlistText')
  const text = yield call(runSteps, renderWantlistText({
    entries: yield select(selectExportEntries, { listType: 'wantlist' }),
    username: (yield select(selectProfile)).username,
    isComplete: yield select(selectHasSynced),
    createdAt: yield call(getTimestamp)
  }))
  if (text.length <= MAX_SHARED_TEXT_LENGTH) yield call(fileSharing.shareText, { text })
  else yield call(shareFile, { contentName: 'wantlist', extension: 'txt', text })
}

function * shareReport (options) {
  const printer = yield getContext('printer')
  const renderReport = yield getContext('renderReport')
  const nowMs = yield call(getNowMs)
  const report = yield call(runSteps, buildReport(yield select(), { ...options, nowMs }))
  const { html, pageSize } = yield call(runSteps, renderReport(report))
  const printReport = signal => runStorageOperation(() => printer.printToFile({ html, pageSize, signal }))
  const sourcePath = yield call(runWithAbortSignal, printReport)
  const { partNumber, partCount } = report.part
  const contentName = partCount > 1 ? `report-part-${partNumber}` : 'report'
  yield call(shareFile, { contentName, extension: 'pdf', sourcePath })
}

const EXPORT_SAGAS = {
  [exportActions.exportList.type]: exportList,
  [exportActions.shareWantlist.type]: shareWantlist,
  [exportActions.shareReport.type]: shareReport
}

function * attemptExport ({ type, payload }) {
  try {
    yield call(waitForState, selectAreDeferredTablesLoaded)
    yield call(EXPORT_SAGAS[type], payload)
  } catch (error) {
    // reportError has already told the user about a full disk.
    const isDiskFull = (yield call(reportError, error)) === APP_ERROR_CODES.storageFull
    if (!isDiskFull) yield put(notificationActions.showNotification({ type: 'exportFailed' }))
  }
}

function * runExport (action) {
  yield put(exportActions.setRunning({ isRunning: true }))
  yield race([call(attemptExport, action), take(exportActions.cancelExport)])
  yield put(exportActions.setRunning({ isRunning: false }))
}

export function * watchExport () {
  yield takeLeading(Object.keys(EXPORT_SAGAS), runExport)
}
