// The image cache's directory.
// The system purges its caches directory, so this one is in permanent storage, without backup.

import * as fs from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'
import { deletePath } from './delete-path.js'
import { downloadToPath } from './download.js'

const DIRECTORY_PATH = Platform.select({
  ios: `${fs.LibraryDirectoryPath}/images`,
  android: `${fs.DocumentDirectoryPath}/images`
})
// In this library 'ascii' maps each byte to one character.
const ENCODING = 'ascii'

const getPath = fileName => `${DIRECTORY_PATH}/${fileName}`

export const fileSystem = {
  getFileUri: fileName => `file://${encodeURI(getPath(fileName))}`,
  createDirectory: () => fs.mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true }),
  deleteDirectory: () => deletePath(DIRECTORY_PATH),
  listFileNames: () => fs.readdir(DIRECTORY_PATH),
  downloadFile: ({ url, fileName, signal }) => downloadToPath({ url, filePath: getPath(fileName), signal }),
  readBytes: ({ fileName, position, length }) => fs.read(getPath(fileName), length, position, ENCODING),
  readText: async fileName => await fs.exists(getPath(fileName)) ? fs.readFile(getPath(fileName), ENCODING) : null,
  writeText: ({ fileName, text }) => fs.writeFile(getPath(fileName), text, ENCODING),
  appendText: ({ fileName, text }) => fs.appendFile(getPath(fileName), text, ENCODING),
  deleteFile: fileName => deletePath(getPath(fileName))
}
