// In-memory `repository` service. The contract suite runs on it and on the SQL repository.

import { TABLES, applyChanges, findTableNames } from '#core/entities/tables.js'

const createEmptyTables = criteria => Object.fromEntries(findTableNames(criteria).map(name => [name, new Map()]))
const copyAsJson = value => JSON.parse(JSON.stringify(value))

export function createFakeRepository () {
  let tables = createEmptyTables({})

  async function loadRecords (tableName, ids = tables[tableName].keys()) {
    return copyAsJson([...new Set(ids)].flatMap(id => tables[tableName].get(id) ?? []))
  }

  async function findIds (tableName, terms) {
    const { keyProperty, indexedProperty } = TABLES[tableName]
    const matchesTerms = text => terms.every(patterns => patterns.some(pattern => text.includes(pattern)))
    const records = [...tables[tableName].values()]
    return records.filter(record => matchesTerms(record[indexedProperty])).map(record => record[keyProperty])
  }

  return {
    async open () {},
    loadRecords,
    findIds,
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
