// Downloads a file through React Native's own HTTP client, which has one session for the whole app.
// The body stays in native memory and is encoded there.

import { writeFile } from '@dr.pogodin/react-native-fs'
import axios from 'axios'
import { deviceInfo } from './device-info.js'

// Android applies it to the whole transfer, so it allows for a slow connection.
const DOWNLOAD_TIMEOUT_MS = 60_000

function readBase64 (blob) {
  return new Promise((resolve, reject) => {
    const reader = new globalThis.FileReader()
    reader.onload = () => resolve(reader.result.replace(/^data:.*?;base64,/, ''))
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}

/** Returns `{ statusCode, byteCount }`. Only status 200 writes `filePath`. */
export async function downloadToPath ({ url, filePath, signal }) {
  const { status: statusCode, data: blob } = await axios.get(url, {
    responseType: 'blob',
    // Without no-store, Android keeps a second copy in an HTTP cache that sign-out does not delete.
    headers: { Accept: '*/*', 'Cache-Control': 'no-store', 'User-Agent': `Sleevecase/${deviceInfo.getAppVersion()}` },
    withCredentials: false,
    timeout: DOWNLOAD_TIMEOUT_MS,
    validateStatus: null,
    signal
  })
  try {
    if (statusCode === 200) await writeFile(filePath, await readBase64(blob), 'base64')
    return { statusCode, byteCount: blob.size }
  } finally {
    blob.close()
  }
}
