// Reads and writes tables of JSON records. Each driver call crosses a native bridge, so rows travel in chunks,
// one JSON string per chunk. A `table` is `{ tableName, keyProperty, onDamage }`; `onDamage(ids)` receives the rows
// that are not readable records, which are left out of the result.

import { splitIntoChunks } from '#core/runtime/arrays.js'
import { addToIndex, clearIndex, formatTerms, removeFromIndex } from './text-index.js'

export const FIRST_ROW_KEY = Number.MIN_SAFE_INTEGER

const READ_CHUNK_SIZE = 4000
const WRITE_CHUNK_SIZE = 250
const INDEX_CHUNK_SIZE = 100
const ID_FILTER = 'id IN (SELECT value FROM json_each(?))'

// SQLite has no checksums, so damage inside a record shows only when its JSON is parsed.
function parseRecords ({ bodies, rowCount, keyProperty }) {
  try {
    const records = JSON.parse(`[${bodies ?? ''}]`)
    return records.length === rowCount && records.every(record => keyProperty in record) ? records : null
  } catch {
    return null
  }
}

async function readRowsSeparately ({ connection, table: { keyProperty, onDamage }, sql, parameters }) {
  const records = []
  const damagedIds = []
  for (const { id, body } of await connection.getAll(sql, parameters)) {
    const [record] = parseRecords({ bodies: body, rowCount: 1, keyProperty }) ?? []
    if (record) records.push(record)
    else damagedIds.push(id)
  }
  onDamage?.(damagedIds)
  return records
}

/** Resolves before the rows are parsed. `getRecords()` parses them. */
async function readRows ({ connection, table, condition, parameters }) {
  const sql = `SELECT rowid AS rowKey, id, body FROM ${table.tableName} WHERE ${condition}`
  const columns = 'group_concat(body) AS bodies, max(rowKey) AS lastRowKey, count(*) AS rowCount'
  const [{ bodies, lastRowKey, rowCount }] = await connection.getAll(`SELECT ${columns} FROM (${sql})`, parameters)

  function getRecords () {
    const records = parseRecords({ bodies, rowCount, keyProperty: table.keyProperty })
    return records ?? readRowsSeparately({ connection, table, sql, parameters })
  }
  return { lastRowKey, rowCount, getRecords }
}

/** Reads up to `maxRowCount` rows that follow `lastRowKey`. */
export function readChunk ({ connection, table, lastRowKey, maxRowCount = READ_CHUNK_SIZE }) {
  const condition = `rowid > ? ORDER BY rowid LIMIT ${maxRowCount}`
  return readRows({ connection, table, condition, parameters: [lastRowKey] })
}

async function readTable ({ connection, table }) {
  const records = []
  let chunk = await readChunk({ connection, table, lastRowKey: FIRST_ROW_KEY })
  while (chunk) {
    const { rowCount, lastRowKey, getRecords } = chunk
    // SQLite reads the next chunk on its own thread while this one is parsed.
    const nextRead = rowCount === READ_CHUNK_SIZE ? readChunk({ connection, table, lastRowKey }) : null
    const [nextChunk, chunkRecords] = await Promise.all([nextRead, getRecords()])
    records.push(...chunkRecords)
    chunk = nextChunk
  }
  return records
}

/** Returns all records, or the existing ones among `ids`. */
export async function readRecords ({ connection, table, ids }) {
  if (!ids) return readTable({ connection, table })
  const { getRecords } = await readRows({ connection, table, condition: ID_FILTER, parameters: [JSON.stringify(ids)] })
  return getRecords()
}

/** Returns the records whose indexed text matches `terms`, as formatTerms describes them. */
export async function readMatchingRecords ({ connection, table, terms }) {
  const condition = `id IN (SELECT rowid FROM ${table.tableName}Index(?))`
  const { getRecords } = await readRows({ connection, table, condition, parameters: [formatTerms(terms)] })
  return getRecords()
}

async function clearTable (target) {
  await target.connection.execute(`DELETE FROM ${target.tableName}`)
  if (target.getIndexedText) await clearIndex(target)
}

async function removeRecords (target, ids) {
  await target.connection.run(`DELETE FROM ${target.tableName} WHERE ${ID_FILTER}`, [JSON.stringify(ids)])
  if (target.getIndexedText) await removeFromIndex(target, ids)
}

async function upsertRecords (target, records) {
  const rowsSql = `SELECT value ->> '${target.keyProperty}', value FROM json_each(?) WHERE true`
  // Unlike REPLACE, an update keeps the rowid, by which a migration tracks its position.
  const sql = `INSERT INTO ${target.tableName} (id, body) ${rowsSql} ON CONFLICT DO UPDATE SET body = excluded.body`
  for (const chunk of splitIntoChunks(records, target.getIndexedText ? INDEX_CHUNK_SIZE : WRITE_CHUNK_SIZE)) {
    await target.connection.run(sql, [JSON.stringify(chunk)])
    if (target.getIndexedText) await addToIndex(target, chunk)
  }
}

export async function writeChanges ({ connection, tables, changes: { clear = [], remove = {}, upsert = {} } }) {
  const getTarget = tableName => ({ connection, tableName, ...tables[tableName] })
  for (const tableName of clear) await clearTable(getTarget(tableName))
  for (const [tableName, ids] of Object.entries(remove)) await removeRecords(getTarget(tableName), ids)
  for (const [tableName, records] of Object.entries(upsert)) await upsertRecords(getTarget(tableName), records)
}

export async function runTransaction (connection, operation) {
  await connection.execute('BEGIN IMMEDIATE')
  try {
    const result = await operation()
    await connection.execute('COMMIT')
    return result
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and then ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => {})
    throw error
  }
}
