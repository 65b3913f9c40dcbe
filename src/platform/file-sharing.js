// Passes a text file to the system share sheet.
// The file outlives the sheet, because an Android receiver reads it later.

import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs'
import { shareAsync } from 'expo-sharing'
import { deletePath } from './delete-path.js'

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`

const deleteSharedFiles = () => deletePath(EXPORT_DIRECTORY)

async function shareTextFile ({ fileName, mimeType, text }) {
  const filePath = `${EXPORT_DIRECTORY}/${fileName}`
  await deleteSharedFiles()
  await mkdir(EXPORT_DIRECTORY)
  await writeFile(filePath, text, 'utf8')
  await shareAsync(`file://${filePath.split('/').map(encodeURIComponent).join('/')}`, { mimeType })
}

export const fileSharing = { shareTextFile, deleteSharedFiles }
