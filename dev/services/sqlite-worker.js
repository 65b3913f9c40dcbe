// Runs SQLite on the origin private file system. The browser loads this module directly, so it uses no `#` alias.

import { createWasmConnection } from './wasm-connection.js'

const SQLITE_MODULE_URL = '/preview/sqlite/sqlite3.mjs'
const POOL_DIRECTORY_NAME = 'database'
const UNLOCK_POLL_INTERVAL_MS = 20

// SQLite warns that its other OPFS backend, which is not used here, needs cross-origin isolation.
globalThis.sqlite3ApiConfig = { warn: console.debug }

const sqlitePromise = import(SQLITE_MODULE_URL).then(({ default: initializeSqlite }) => initializeSqlite())
const connectionsByPath = new Map()
let poolPromise

async function waitUntilFileUnlocked (fileHandle) {
  try {
    (await fileHandle.createSyncAccessHandle()).close()
  } catch (error) {
    if (error.name !== 'NoModificationAllowedError') throw error
    await new Promise(resolve => setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS))
    await waitUntilFileUnlocked(fileHandle)
  }
}

async function waitUntilDirectoryUnlocked (directoryHandle) {
  for await (const handle of directoryHandle.values()) {
    await (handle.kind === 'file' ? waitUntilFileUnlocked(handle) : waitUntilDirectoryUnlocked(handle))
  }
}

async function installPool () {
  // After a reload the previous worker may still hold the files. A pool that cannot open them deletes its directory.
  const rootDirectory = await navigator.storage.getDirectory()
  await waitUntilDirectoryUnlocked(await rootDirectory.getDirectoryHandle(POOL_DIRECTORY_NAME, { create: true }))
  return (await sqlitePromise).installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY_NAME })
}

function getPool () {
  poolPromise ??= installPool().catch(error => {
    poolPromise = undefined
    throw error
  })
  return poolPromise
}

const driver = {
  async openDatabase (path) {
    const pool = await getPool()
    connectionsByPath.set(path, createWasmConnection(new pool.OpfsSAHPoolDb(path)))
  },
  async deleteDatabase (path) {
    const pool = await getPool()
    await connectionsByPath.get(path)?.close()
    for (const suffix of ['', '-journal']) pool.unlink(path + suffix)
  }
}

function callMethod ({ fileName, methodName, methodArguments }) {
  const path = `/${fileName}`
  return methodName in driver ? driver[methodName](path) : connectionsByPath.get(path)[methodName](...methodArguments)
}

self.addEventListener('message', async ({ data: { callId, ...call } }) => {
  try {
    self.postMessage({ callId, result: await callMethod(call) })
  } catch (error) {
    self.postMessage({ callId, errorMessage: error.message })
  }
})
