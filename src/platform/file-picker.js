// Lets the user pick a text file, and reads it. No copy of the file remains in the app's storage.

import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'

// Android's storage providers and mail apps label a JSON file with any of these.
const MIME_TYPES = ['application/json', 'application/octet-stream', 'text/*']

/** Returns `{ text }`, `{ isTooLarge: true }`, or null when the user cancels. */
async function pickTextFile ({ maxByteCount }) {
  // Android would copy the file on its main thread, before its size is known.
  const { canceled, assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: false })
  if (canceled) return null
  const [{ uri, size }] = assets
  const file = new File(uri)
  try {
    if (size > maxByteCount) return { isTooLarge: true }
    const text = await file.text()
    // An Android provider may report no size.
    return text.length > maxByteCount ? { isTooLarge: true } : { text }
  } finally {
    // iOS returns a temporary copy. Android returns the user's own file.
    if (Platform.OS === 'ios') file.delete()
  }
}

export const filePicker = { pickTextFile }
