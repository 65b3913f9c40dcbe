// One SQLite file. It opens and migrates on first use, also after close() or destroy(). Callers serialize access,
// except for readConcurrently while the file is open.

import { migrateDatabase } from './sql-migrations.js'
import { readMatchingRecords, readRecords, runTransaction, writeChanges } from './sql-statements.js'
import { convertToStorageError } from './storage-errors.js'
import { findIndexedIds, findVocabularyWords, groupIndexedIds } from './text-index.js'

/** Each error that a method throws carries `durability`, which identifies the file. */
export function createDatabaseFile ({ sqlDriver, tables, migrations, durability }) {
  const concurrentReads = new Set()
  let connection = null

  async function openConnection () {
    const newConnection = await sqlDriver.openDatabase()
    try {
      await migrateDatabase({ connection: newConnection, tables, migrations })
      return newConnection
    } catch (error) {
      await newConnection.close()
      throw error
    }
  }

  async function runQuery (query) {
    try {
      connection ??= await openConnection()
      return await query()
    } catch (error) {
      throw Object.assign(convertToStorageError(error), { durability })
    }
  }

  async function closeConnection () {
    const closingConnection = connection
    connection = null
    await Promise.allSettled(concurrentReads)
    await closingConnection?.close()
  }

  const getTable = (tableName, onDamage) => ({ tableName, ...tables[tableName], onDamage })

  function loadRecords (tableName, ids, onDamage) {
    return runQuery(() => readRecords({ connection, table: getTable(tableName, onDamage), ids }))
  }

  function findRecords (tableName, terms, onDamage) {
    return runQuery(() => readMatchingRecords({ connection, table: getTable(tableName, onDamage), terms }))
  }

  const findIds = (tableName, terms) => runQuery(() => findIndexedIds({ connection, tableName, terms }))
  const groupIds = (tableName, patterns) => runQuery(() => groupIndexedIds({ connection, tableName, patterns }))
  const findWords = (tableName, criteria) => runQuery(() => findVocabularyWords({ connection, tableName, criteria }))

  return {
    open: () => runQuery(() => {}),
    isOpen: () => connection !== null,
    loadRecords,
    findRecords,

    readConcurrently (read) {
      const resultPromise = read({ loadRecords, findIds, groupIds, findWords })
      concurrentReads.add(resultPromise)
      return resultPromise.finally(() => concurrentReads.delete(resultPromise))
    },

    saveChanges (changes) {
      return runQuery(() => runTransaction(connection, () => writeChanges({ connection, tables, changes })))
    },

    getByteCount: () => runQuery(async () => {
      const sql = 'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size'
      const [{ byteCount }] = await connection.getAll(sql, [])
      return byteCount
    }),

    close: closeConnection,

    async destroy () {
      await closeConnection()
      await sqlDriver.deleteDatabase()
    }
  }
}
