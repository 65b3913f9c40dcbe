// The image cache's directory in the origin private file system.
// It survives reloads, and file-worker.js serves its files.

import { REQUEST_TIMEOUT_MS } from '@sleevecase/common/limits.js'

const DIRECTORY_NAME = 'images'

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

let directory

function ignoreMissingFile (error) {
  if (error.name !== 'NotFoundError') throw error
  return null
}

async function getFile (fileName) {
  return (await directory.getFileHandle(fileName)).getFile()
}

// The lock makes deleteDirectory wait, since a directory with an open stream cannot be removed.
function writeFile ({ fileName, data, isAppending = false }) {
  return navigator.locks.request(DIRECTORY_NAME, { mode: 'shared' }, async () => {
    const fileHandle = await directory.getFileHandle(fileName, { create: true })
    const position = isAppending ? (await fileHandle.getFile()).size : 0
    const stream = await fileHandle.createWritable({ keepExistingData: isAppending })
    await stream.write({ type: 'write', position, data })
    await stream.close()
  })
}

export const fileSystem = {
  getFileUri: fileName => `${location.origin}/files/${DIRECTORY_NAME}/${fileName}`,

  async createDirectory () {
    directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(DIRECTORY_NAME, { create: true })
  },

  async deleteDirectory () {
    const rootDirectory = await navigator.storage.getDirectory()
    const removeDirectory = () => rootDirectory.removeEntry(DIRECTORY_NAME, { recursive: true })
    await navigator.locks.request(DIRECTORY_NAME, () => removeDirectory().catch(ignoreMissingFile))
  },

  listFileNames: () => Array.fromAsync(directory.keys()),

  async downloadFile ({ url, fileName, signal }) {
    const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
    const response = await fetch(url, { cache: 'no-store', signal: AbortSignal.any([signal, timeoutSignal]) })
    const data = await response.arrayBuffer()
    if (response.ok) await writeFile({ fileName, data })
    return { statusCode: response.status, byteCount: data.byteLength }
  },

  async readBytes ({ fileName, position, length }) {
    const buffer = await (await getFile(fileName)).slice(position, position + length).arrayBuffer()
    return String.fromCharCode(...new Uint8Array(buffer))
  },

  readText: fileName => getFile(fileName).then(file => file.text(), ignoreMissingFile),
  writeText: ({ fileName, text }) => writeFile({ fileName, data: text }),
  appendText: ({ fileName, text }) => writeFile({ fileName, data: text, isAppending: true }),
  deleteFile: fileName => directory.removeEntry(fileName).catch(ignoreMissingFile)
}
