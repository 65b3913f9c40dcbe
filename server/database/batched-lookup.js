// Combines the single-row lookups of one event loop iteration into one query. Under load, round trips to PostgreSQL
// dominate the cost of a cached read. Nothing is kept between queries, so no result is stale.

import { setImmediate } from 'node:timers/promises'

/**
 * `sql` receives one array per key column and returns at most one row per key, with the key's 1-based `position`.
 * Returns `findRow(keyValues)`, which resolves to the row without `position`, or to null.
 */
export function createBatchedLookup ({ database, sql }) {
  let openBatch = null

  async function queryBatch (keys) {
    await setImmediate()
    openBatch = null
    const keyColumns = keys[0].map((_, columnIndex) => keys.map(keyValues => keyValues[columnIndex]))
    const rows = await database.query(sql, keyColumns)
    return new Map(rows.map(({ position, ...row }) => [position, row]))
  }

  return async function findRow (keyValues) {
    if (!openBatch) {
      const keys = []
      openBatch = { keys, rowsByPosition: queryBatch(keys) }
    }
    const position = openBatch.keys.push(keyValues)
    return (await openBatch.rowsByPosition).get(position) ?? null
  }
}
