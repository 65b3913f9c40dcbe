// Runs SQLite on the origin private file system. The browser loads this module directly, so it uses no `#` alias.

import { createWasmConnection } from './wasm-connection.js'

const SQLITE_MODULE_URL = '/preview/sqlite/sqlite3.mjs'
const POOL_DIRECTORY_NAME = 'database'
const DATABASE_PATH = '/sleevecase.db'
const UNLOCK_POLL_INTERVAL_MS = 20

// SQLite warns that its other OPFS backend, which is not used here, needs cross-origin isolation.
globalThis.sqlite3ApiConfig = { warn: console.debug }

const sqlitePromise = import(SQLITE_MODULE_URL).then(({ default: initializeSqlite }) => initializeSqlite())
let pool
let connection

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
  // After a reload the previous worker may still hold the files, and a pool that fails to open them deletes its directory.
  const rootDirectory = await navigator.storage.getDirectory()
  await waitUntilDirectoryUnlocked(await rootDirectory.getDirectoryHandle(POOL_DIRECTORY_NAME, { create: true }))
  return (await sqlitePromise).installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY_NAME })
}

const driver = {
  async openDatabase () {
    pool ??= await installPool()
    connection = createWasmConnection(new pool.OpfsSAHPoolDb(DATABASE_PATH))
  },
  async deleteDatabase () {
    pool ??= await installPool()
    await connection?.close()
    await pool.wipeFiles()
  }
}

self.addEventListener('message', async ({ data: { callId, methodName, methodArguments } }) => {
  try {
    self.postMessage({ callId, result: await (driver[methodName] ?? connection[methodName])(...methodArguments) })
  } catch (error) {
    self.postMessage({ callId, errorMessage: error.message })
  }
})
