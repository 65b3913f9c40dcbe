// `sqlDriver` on sqlite-wasm for Node. The database file is a byte array that outlives the connection.

import initializeSqlite from '@sqlite.org/sqlite-wasm'

import { DATABASE_FILE_NAMES, createRepository } from '#core/entities/database.js'
import { createWasmConnection } from '#dev/services/wasm-connection.js'

const { capi, config, oo1, wasm } = await initializeSqlite()
// sqlite-wasm logs each failed statement before it throws, and tests provoke those failures.
config.warn = () => {}

function openSerializedDatabase (fileBytes) {
  const database = new oo1.DB()
  if (fileBytes?.length > 0) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE
    const pointer = wasm.allocFromTypedArray(fileBytes)
    database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, fileBytes.length, fileBytes.length, flags))
  }
  return database
}

export function createWasmSqlDriver () {
  const driver = {
    /** The file as of the last close(), or null when none exists. */
    fileBytes: null,
    /** While true, every COMMIT fails as on a full disk. */
    isFull: false,

    async openDatabase () {
      driver.fileBytes ??= new Uint8Array()
      const database = openSerializedDatabase(driver.fileBytes)
      const connection = createWasmConnection(database)
      let hasCommitted = false
      return {
        ...connection,
        async execute (sql) {
          if (sql === 'COMMIT' && driver.isFull) throw new Error('SQLITE_FULL: database or disk is full')
          await connection.execute(sql)
          hasCommitted ||= sql === 'COMMIT'
        },
        async close () {
          if (hasCommitted) driver.fileBytes = capi.sqlite3_js_db_export(database)
          await connection.close()
        }
      }
    },

    async deleteDatabase () {
      driver.fileBytes = null
    }
  }
  return driver
}

/** `sqlDriver` holds the synced file and `localSqlDriver` the local one. */
export function createWasmRepository ({ sqlDriver = createWasmSqlDriver(), localSqlDriver = createWasmSqlDriver() }) {
  const createSqlDriver = fileName => fileName === DATABASE_FILE_NAMES.local ? localSqlDriver : sqlDriver
  return createRepository({ createSqlDriver })
}
