// In-memory `repository` service. The contract suite runs on it and on the SQL repository.

import { applyChanges, findTableNames } from '#core/entities/tables.js'

const createEmptyTables = criteria => Object.fromEntries(findTableNames(criteria).map(name => [name, new Map()]))
const copyAsJson = value => JSON.parse(JSON.stringify(value))

export function createFakeRepository () {
  let tables = createEmptyTables({})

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
    async destroy (durability) {
      tables = { ...tables, ...createEmptyTables(durability ? { durability } : {}) }
    }
  }
}
