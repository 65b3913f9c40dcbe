// Passes a text or a file to the system share sheet.
// A file outlives the sheet, because an Android receiver reads it later.

import { CachesDirectoryPath, appendFile, mkdir, moveFile } from '@dr.pogodin/react-native-fs'
import { shareAsync } from 'expo-sharing'
import pLimit from 'p-limit'
import { Platform, Share } from 'react-native'
import { deletePath } from './delete-path.js'

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`
// appendFile encodes its text in JavaScript, which would block the screen for a whole large file.
const WRITE_CHUNK_LENGTH = 32_768

// Each file replaces the previous one, and Android rejects a second open sheet.
const runExclusively = pLimit(1)

const deleteSharedFiles = () => deletePath(EXPORT_DIRECTORY)

async function writeText ({ filePath, text }) {
  for (let start = 0, end; start < text.length; start = end) {
    end = start + WRITE_CHUNK_LENGTH
    const splitsSurrogatePair = text.codePointAt(end - 1) > 0xffff
    if (splitsSurrogatePair) end++
    await appendFile(filePath, text.slice(start, end), 'utf8')
  }
}

async function createAndShareFile ({ fileName, mimeType, createFile }) {
  const filePath = `${EXPORT_DIRECTORY}/${fileName}`
  await deleteSharedFiles()
  await mkdir(EXPORT_DIRECTORY)
  await createFile(filePath)
  await shareAsync(`file://${filePath.split('/').map(encodeURIComponent).join('/')}`, { mimeType })
}

function shareTextFile ({ fileName, mimeType, text }) {
  const createFile = filePath => writeText({ filePath, text })
  return runExclusively(createAndShareFile, { fileName, mimeType, createFile })
}

/** Moves the file at `sourcePath`. */
function shareFile ({ fileName, mimeType, sourcePath }) {
  const createFile = filePath => moveFile(sourcePath, filePath)
  return runExclusively(createAndShareFile, { fileName, mimeType, createFile })
}

/** Resolves once the sheet is open. */
async function shareText ({ text }) {
  const outcomePromise = Share.share({ message: text })
  // On iOS it never settles when the user chooses an app and then cancels there.
  if (Platform.OS === 'ios') outcomePromise.catch(() => {})
  else await outcomePromise
}

export const fileSharing = { shareText, shareTextFile, shareFile, deleteSharedFiles }
