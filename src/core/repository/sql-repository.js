// The repository over SQLite. It stores and loads records; it never sorts or searches.
// Each driver call crosses a native bridge, so rows travel in chunks, one JSON string per chunk.

import pLimit from 'p-limit'

import { KEY_PROPERTY_BY_TABLE } from '#core/entities/tables.js'
import { splitIntoChunks } from '#core/runtime/arrays.js'
import { openConnection, runTransaction } from './sql-connection.js'
import { runStorageOperation } from './storage-errors.js'

const READ_CHUNK_SIZE = 4000
const WRITE_CHUNK_SIZE = 250
const ID_FILTER = 'id IN (SELECT value FROM json_each(?))'

const parseBodies = ({ bodies }) => JSON.parse(`[${bodies ?? ''}]`)

async function readTable (connection, tableName) {
  const sql = `SELECT group_concat(body) AS bodies, max(rowKey) AS lastRowKey, count(*) AS rowCount
    FROM (SELECT rowid AS rowKey, body FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ${READ_CHUNK_SIZE})`
  const readChunk = async lastRowKey => (await connection.getAll(sql, [lastRowKey]))[0]
  const records = []
  let chunk = await readChunk(Number.MIN_SAFE_INTEGER)
  while (chunk) {
    // SQLite reads the next chunk on its own thread while this one is parsed.
    const nextChunk = chunk.rowCount === READ_CHUNK_SIZE ? readChunk(chunk.lastRowKey) : null
    try {
      records.push(...parseBodies(chunk))
    } finally {
      chunk = await nextChunk
    }
  }
  return records
}

async function readRecords (connection, tableName, ids) {
  const [row] = await connection.getAll(`SELECT group_concat(body) AS bodies FROM ${tableName} WHERE ${ID_FILTER}`, [JSON.stringify(ids)])
  return parseBodies(row)
}

async function writeChanges (connection, { clear = [], remove = {}, upsert = {} }) {
  for (const tableName of clear) await connection.execute(`DELETE FROM ${tableName}`)
  for (const [tableName, ids] of Object.entries(remove)) {
    if (ids.length > 0) await connection.run(`DELETE FROM ${tableName} WHERE ${ID_FILTER}`, [JSON.stringify(ids)])
  }
  for (const [tableName, records] of Object.entries(upsert)) {
    const sql = `INSERT OR REPLACE INTO ${tableName} (id, body) SELECT value ->> '${KEY_PROPERTY_BY_TABLE[tableName]}', value FROM json_each(?)`
    for (const chunk of splitIntoChunks(records, WRITE_CHUNK_SIZE)) await connection.run(sql, [JSON.stringify(chunk)])
  }
}

/** Operations run one at a time, in call order. The database opens on first use, also after close() or destroy(). */
export function createSqlRepository ({ sqlDriver }) {
  const runExclusively = pLimit(1)
  let connection = null

  function enqueueOperation (operation) {
    return runExclusively(runStorageOperation, operation)
  }

  function enqueueQuery (query) {
    return enqueueOperation(async () => {
      connection ??= await openConnection(sqlDriver)
      return query()
    })
  }

  async function closeConnection () {
    const closingConnection = connection
    connection = null
    await closingConnection?.close()
  }

  function loadRecords (tableName, ids) {
    return enqueueQuery(() => ids ? readRecords(connection, tableName, ids) : readTable(connection, tableName))
  }

  return {
    open: () => enqueueQuery(() => {}),

    /** Returns the records of `tableName` in no defined order: all of them, or the existing ones among `ids`. */
    loadRecords,

    /** Applies `{ clear: tableNames, remove: { tableName: ids }, upsert: { tableName: records } }` in that order, atomically. */
    saveChanges: changes => enqueueQuery(() => runTransaction(connection, () => writeChanges(connection, changes))),

    getByteCount: () => enqueueQuery(async () => {
      const [{ byteCount }] = await connection.getAll('SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size', [])
      return byteCount
    }),

    close: () => enqueueOperation(closeConnection),

    destroy: () => enqueueOperation(async () => {
      await closeConnection()
      await sqlDriver.deleteDatabase()
    })
  }
}
