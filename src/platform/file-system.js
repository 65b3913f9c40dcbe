// The image cache's directory.
// The system purges its caches directory, so this one is in permanent storage, without backup.

import * as fs from '@dr.pogodin/react-native-fs'
import { REQUEST_TIMEOUT_MS } from '@sleevecase/common/limits.js'
import { Platform } from 'react-native'
import { deletePath } from './delete-path.js'
import { deviceInfo } from './device-info.js'

const DIRECTORY_PATH = Platform.select({
  ios: `${fs.LibraryDirectoryPath}/images`,
  android: `${fs.DocumentDirectoryPath}/images`
})
// In this library 'ascii' maps each byte to one character.
const ENCODING = 'ascii'

const getPath = fileName => `${DIRECTORY_PATH}/${fileName}`

function downloadFile ({ url, fileName, signal }) {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = fs.downloadFile({
      fromUrl: url,
      toFile: getPath(fileName),
      headers: { 'User-Agent': `Sleevecase/${deviceInfo.getAppVersion()}` },
      connectionTimeout: REQUEST_TIMEOUT_MS,
      readTimeout: REQUEST_TIMEOUT_MS,
      // iOS would keep a second copy in NSURLCache, which sign-out does not delete.
      cacheable: false,
      // When an interrupted download could be resumed, iOS calls this and never settles `promise`.
      resumable: () => reject(new Error(`Download was interrupted, fileName=${fileName}`))
    })
    signal.addEventListener('abort', () => fs.stopDownload(jobId))
    promise.then(({ statusCode, bytesWritten }) => resolve({ statusCode, byteCount: bytesWritten }), reject)
  })
}

export const fileSystem = {
  getFileUri: fileName => `file://${encodeURI(getPath(fileName))}`,
  createDirectory: () => fs.mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true }),
  deleteDirectory: () => deletePath(DIRECTORY_PATH),
  listFileNames: () => fs.readdir(DIRECTORY_PATH),
  downloadFile,
  readBytes: ({ fileName, position, length }) => fs.read(getPath(fileName), length, position, ENCODING),
  readText: async fileName => await fs.exists(getPath(fileName)) ? fs.readFile(getPath(fileName), ENCODING) : null,
  writeText: ({ fileName, text }) => fs.writeFile(getPath(fileName), text, ENCODING),
  appendText: ({ fileName, text }) => fs.appendFile(getPath(fileName), text, ENCODING),
  deleteFile: fileName => deletePath(getPath(fileName))
}
