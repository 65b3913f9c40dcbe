// Prints HTML to a PDF file with the system's web view.

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs'
import { printToFileAsync } from 'expo-print'
import { deletePath } from './delete-path.js'

// expo-print writes here on both platforms.
const PRINT_DIRECTORY = `${CachesDirectoryPath}/Print`
// By default Android's web view applies the system's font scale, and the text would no longer fit its pages.
const TEXT_ZOOM_PERCENTAGE = 100

/**
 * Returns the file's path. `pageSize` is `{ width, height }` in whole points. Printing cannot be stopped, so the file
 * is deleted if `signal` was aborted meanwhile.
 */
async function printToFile ({ html, pageSize, signal }) {
  const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: TEXT_ZOOM_PERCENTAGE })
  const filePath = `${PRINT_DIRECTORY}/${uri.split('/').at(-1)}`
  if (signal.aborted) await deletePath(filePath)
  return filePath
}

export const printer = { printToFile, deletePrintedFiles: () => deletePath(PRINT_DIRECTORY) }
