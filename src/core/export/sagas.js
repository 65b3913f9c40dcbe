// Writes a list as CSV and opens the share sheet. Works offline.

import { lightFormat } from 'date-fns/lightFormat'
import { call, getContext, put, select, takeLeading } from 'redux-saga/effects'

import { notificationActions } from '#core/notifications/slice.js'
import { getNowMs, yieldToEventLoop } from '#core/runtime/effects.js'

import { exportActions } from './actions.js'
import { generateCsvChunks } from './csv.js'

function * exportList ({ payload: { listType } }) {
  try {
    const chunks = []
    for (const chunk of generateCsvChunks(yield select(), listType)) {
      chunks.push(chunk)
      yield call(yieldToEventLoop)
    }
    const fileSharing = yield getContext('fileSharing')
    const fileName = `sleevecase-${listType}-${lightFormat(yield call(getNowMs), 'yyyy-MM-dd')}.csv`
    yield call([fileSharing, fileSharing.shareTextFile], { fileName, mimeType: 'text/csv', text: chunks.join('') })
  } catch {
    yield put(notificationActions.showNotification({ type: 'exportFailed' }))
  }
}

export function * watchExport () {
  yield takeLeading(exportActions.exportList, exportList)
}
