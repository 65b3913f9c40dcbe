// Change sets: `{ clear: tableNames, remove: { tableName: ids }, upsert: { tableName: records } }`, in that order.

/** Returns `table`, a Map, with the changes to `tableName` applied. It is copied only if something changes. */
export function applyTableChanges ({ table, tableName, keyProperty, changes }) {
  const isCleared = changes.clear?.includes(tableName) && table.size > 0
  const removedIds = changes.remove?.[tableName] ?? []
  const records = changes.upsert?.[tableName] ?? []
  if (!isCleared && records.length === 0 && !removedIds.some(id => table.has(id))) return table

  const nextTable = isCleared ? new Map() : new Map(table)
  for (const id of removedIds) nextTable.delete(id)
  for (const record of records) nextTable.set(record[keyProperty], record)
  return nextTable
}

/** Returns the changes to the tables that `isIncluded(tableName)` accepts, or null when there are none. */
export function filterChanges ({ clear = [], remove = {}, upsert = {} }, isIncluded) {
  const hasIncludedValues = ([tableName, values]) => values.length > 0 && isIncluded(tableName)
  const clearedNames = clear.filter(isIncluded)
  const removals = Object.entries(remove).filter(hasIncludedValues)
  const upserts = Object.entries(upsert).filter(hasIncludedValues)
  if (clearedNames.length + removals.length + upserts.length === 0) return null
  return { clear: clearedNames, remove: Object.fromEntries(removals), upsert: Object.fromEntries(upserts) }
}

function areValuesEqual (firstValue, secondValue) {
  return firstValue === secondValue || JSON.stringify(firstValue) === JSON.stringify(secondValue)
}

/** Returns whether `storedRecord` exists and equals `record` in every property of `record`. */
export function isRecordStored ({ record, storedRecord }) {
  if (!storedRecord) return false
  return Object.keys(record).every(property => areValuesEqual(record[property], storedRecord[property]))
}
