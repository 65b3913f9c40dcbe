// In-memory `repository` service. The contract suite runs on it and on the SQL repository.

import { KEY_PROPERTY_BY_TABLE } from '#core/entities/tables.js'
import { applyChanges } from '#core/repository/changes.js'

const createEmptyTables = () => Object.fromEntries(Object.keys(KEY_PROPERTY_BY_TABLE).map(tableName => [tableName, new Map()]))
const copyAsJson = value => JSON.parse(JSON.stringify(value))

export function createFakeRepository () {
  let tables = createEmptyTables()

  async function loadRecords (tableName, ids = tables[tableName].keys()) {
    return copyAsJson([...new Set(ids)].flatMap(id => tables[tableName].get(id) ?? []))
  }

  return {
    async open () {},
    loadRecords,
    async saveChanges (changes) {
      tables = applyChanges(tables, copyAsJson(changes))
    },
    async getByteCount () {
      return JSON.stringify(Object.values(tables).map(table => [...table.values()])).length
    },
    async close () {},
    async destroy () {
      tables = createEmptyTables()
    }
  }
}
