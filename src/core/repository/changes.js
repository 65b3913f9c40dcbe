// Applies a repository change set to in-memory tables. A table is a Map, copied once per change set that affects it.

import { KEY_PROPERTY_BY_TABLE } from '#core/entities/tables.js'

function applyTableChanges ({ table, tableName, changes }) {
  const isCleared = changes.clear?.includes(tableName) && table.size > 0
  const removedIds = changes.remove?.[tableName] ?? []
  const records = changes.upsert?.[tableName] ?? []
  if (!isCleared && records.length === 0 && !removedIds.some(id => table.has(id))) return table

  const keyProperty = KEY_PROPERTY_BY_TABLE[tableName]
  const nextTable = isCleared ? new Map() : new Map(table)
  for (const id of removedIds) nextTable.delete(id)
  for (const record of records) nextTable.set(record[keyProperty], record)
  return nextTable
}

/** Ignores changes to tables that `tables` lacks, and returns `tables` itself when nothing changed. */
export function applyChanges (tables, changes) {
  return Object.entries(tables).reduce((nextTables, [tableName, table]) => {
    const nextTable = applyTableChanges({ table, tableName, changes })
    return nextTable === table ? nextTables : { ...nextTables, [tableName]: nextTable }
  }, tables)
}

/** Returns whether `storedRecord` exists and equals `record` in every property of `record`. */
export function isRecordStored ({ record, storedRecord }) {
  return Boolean(storedRecord) && Object.keys(record).every(property =>
    record[property] === storedRecord[property] || JSON.stringify(record[property]) === JSON.stringify(storedRecord[property])
  )
}
