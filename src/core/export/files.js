// Names a file and passes it to the share sheet.

import { lightFormat } from 'date-fns/lightFormat'
import { call, getContext } from 'redux-saga/effects'

import { runStorageOperation } from '#core/repository/storage-errors.js'
import { getNowMs } from '#core/runtime/effects.js'

const MIME_TYPES = { csv: 'text/csv', json: 'application/json', pdf: 'application/pdf', txt: 'text/plain' }

/** The content is `text`, or the file at `sourcePath`. */
export function * shareFile ({ contentName, extension, text, sourcePath }) {
  const fileSharing = yield getContext('fileSharing')
  const date = lightFormat(yield call(getNowMs), 'yyyy-MM-dd')
  const file = { fileName: `sleevecase-${contentName}-${date}.${extension}`, mimeType: MIME_TYPES[extension] }
  yield call(runStorageOperation, () => sourcePath
    ? fileSharing.shareFile({ ...file, sourcePath })
    : fileSharing.shareTextFile({ ...file, text }))
}
