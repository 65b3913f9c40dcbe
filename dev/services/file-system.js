// The image cache's directory, as an IndexedDB store from file name to text or ArrayBuffer.
// It survives reloads, and file-worker.js serves its files.

import { clear, del, get, keys, set, update } from 'idb-keyval'
import { REQUEST_TIMEOUT_MS } from '@sleevecase/common/limits.js'

/** Resolves when the service worker controls this page. It does not on the first visit, or after a forced reload. */
export async function startFileWorker () {
  const { serviceWorker } = navigator
  if (serviceWorker.controller) return
  const controllerChange = new Promise(resolve => serviceWorker.addEventListener('controllerchange', resolve))
  await serviceWorker.register('/preview/services/file-worker.js', { scope: '/app' })
  const { active: worker } = await serviceWorker.ready
  worker.postMessage('claim')
  await controllerChange
}

export const fileSystem = {
  getFileUri: fileName => `${location.origin}/files/${fileName}`,
  // The first access creates the store.
  async createDirectory () {},
  deleteDirectory: () => clear(),
  listFileNames: () => keys(),

  async downloadFile ({ url, fileName, signal }) {
    const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
    const response = await fetch(url, { cache: 'no-store', signal: AbortSignal.any([signal, timeoutSignal]) })
    const data = await response.arrayBuffer()
    if (response.ok) await set(fileName, data)
    return { statusCode: response.status, byteCount: data.byteLength }
  },

  async readBytes ({ fileName, position, length }) {
    const data = await get(fileName)
    return String.fromCharCode(...new Uint8Array(data.slice(position, position + length)))
  },

  readText: async fileName => await get(fileName) ?? null,
  writeText: ({ fileName, text }) => set(fileName, text),
  appendText: ({ fileName, text }) => update(fileName, (storedText = '') => storedText + text),
  deleteFile: fileName => del(fileName)
}
