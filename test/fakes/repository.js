// In-memory `repository` service. The contract suite runs on it and on the SQL repository.

import { TABLES, applyChanges, findTableNames } from '#core/entities/tables.js'

const createEmptyTables = criteria => Object.fromEntries(findTableNames(criteria).map(name => [name, new Map()]))
const copyAsJson = value => JSON.parse(JSON.stringify(value))

function hasPatternWords (text, pattern) {
  if (Array.isArray(pattern)) return pattern.every(element => hasPatternWords(text, element))
  const words = pattern.split(' ').slice(1)
  return words.every((word, index) => text.includes(index < words.length - 1 ? ` ${word} ` : ` ${word}`))
}

export function createFakeRepository () {
  let tables = createEmptyTables({})

  async function loadRecords (tableName, ids = tables[tableName].keys()) {
    return copyAsJson([...new Set(ids)].flatMap(id => tables[tableName].get(id) ?? []))
  }

  async function findIds (tableName, terms) {
    const { keyProperty, getIndexedText } = TABLES[tableName]
    const matchesTerms = text => terms.every(patterns => patterns.some(pattern => hasPatternWords(text, pattern)))
    const records = [...tables[tableName].values()]
    return records.filter(record => matchesTerms(getIndexedText(record))).map(record => record[keyProperty])
  }

  async function groupIds (tableName, patterns) {
    const createEntry = async pattern => [pattern, await findIds(tableName, [[pattern]])]
    return Object.fromEntries(await Promise.all(patterns.map(createEntry)))
  }

  async function findWords (tableName, { minLength, maxLength, fragments }) {
    return TABLES[tableName].listVocabulary([...tables[tableName].values()])
      .filter(word => word.length >= minLength && word.length <= maxLength)
      .filter(word => fragments.some(fragment => ` ${word} `.includes(fragment)))
  }

  return {
    async open () {},
    loadRecords,
    findRecords: async (tableName, terms) => loadRecords(tableName, await findIds(tableName, terms)),
    readConcurrently: read => read({ loadRecords, findIds, groupIds, findWords }),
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
