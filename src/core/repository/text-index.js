// The FTS5 index of a table that has `getIndexedText`. It is named `<table>Index`, and holds no copy of the text.
// The text is already split into words and folded, so SQLite only separates it at spaces.
// A table that has `listVocabulary` also collects those words in `<table>Words`, where they stay until it is cleared.

const LISTED_IDS = '(SELECT value FROM json_each(?))'
// ASCII symbols and control characters are separators or query syntax to FTS5, and a lone surrogate is not UTF-8.
const RESERVED_CHARACTER_PATTERN = /[^a-z0-9 \n\t\u0080-\ud7ff\ue000-\uffff]/g

function encodeText (text) {
  return text.replace(RESERVED_CHARACTER_PATTERN, character => `¤${character.charCodeAt(0).toString(16)}`)
}

export async function clearIndex ({ connection, tableName, listVocabulary }) {
  await connection.execute(`INSERT INTO ${tableName}Index (${tableName}Index) VALUES ('delete-all')`)
  if (listVocabulary) await connection.execute(`DELETE FROM ${tableName}Words`)
}

export function removeFromIndex ({ connection, tableName }, ids) {
  return connection.run(`DELETE FROM ${tableName}Index WHERE rowid IN ${LISTED_IDS}`, [JSON.stringify(ids)])
}

export async function addToIndex ({ connection, tableName, keyProperty, getIndexedText, listVocabulary }, records) {
  const rows = records.map(record => [record[keyProperty], encodeText(getIndexedText(record))])
  // FTS5 writes a new segment whenever a rowid is lower than the previous one.
  rows.sort(([firstId], [secondId]) => firstId - secondId)
  const rowsSql = 'SELECT value ->> 0, value ->> 1 FROM json_each(?)'
  await connection.run(`INSERT OR REPLACE INTO ${tableName}Index (rowid, words) ${rowsSql}`, [JSON.stringify(rows)])
  if (!listVocabulary) return

  const wordsSql = "SELECT length(value), ' ' || value || ' ' FROM json_each(?)"
  await connection.run(`INSERT OR IGNORE INTO ${tableName}Words ${wordsSql}`, [JSON.stringify(listVocabulary(records))])
}

// The index stores no positions, so the words of a pattern match in any order.
function formatPattern (pattern) {
  const expression = encodeText(pattern).split(' ').filter(Boolean).map(word => `"${word}"`).join(' AND ')
  return pattern.endsWith(' ') ? expression : `${expression}*`
}

const formatAlternative = alternative => [alternative].flat().map(formatPattern).join(' AND ')

/**
 * Each of `terms` is an array of alternatives, and an alternative is a pattern or an array of patterns that must all
 * match. The pattern ' word' is a prefix, and ' word ' a whole word.
 */
export function formatTerms (terms) {
  return terms.map(alternatives => `(${alternatives.map(formatAlternative).join(' OR ')})`).join(' AND ')
}

export async function findIndexedIds ({ connection, tableName, terms }) {
  const sql = `SELECT json_group_array(rowid) AS ids FROM ${tableName}Index(?)`
  const [{ ids }] = await connection.getAll(sql, [formatTerms(terms)])
  return JSON.parse(ids)
}

/** Returns an object with the matching ids of each of `patterns`, in one driver call. */
export async function groupIndexedIds ({ connection, tableName, patterns }) {
  const expressions = Object.fromEntries(patterns.map(pattern => [pattern, formatPattern(pattern)]))
  const idsSql = `SELECT json_group_array(rowid) FROM ${tableName}Index(expressions.value)`
  const sql = `SELECT json_group_object(key, json((${idsSql}))) AS idsByPattern FROM json_each(?) AS expressions`
  const [{ idsByPattern }] = await connection.getAll(sql, [JSON.stringify(expressions)])
  return JSON.parse(idsByPattern)
}

/** Returns the words that contain one of `fragments`. A space in a fragment stands for the start or end of a word. */
export async function findVocabularyWords ({ connection, tableName, criteria: { minLength, maxLength, fragments } }) {
  const condition = `length BETWEEN ? AND ? AND (${fragments.map(() => 'instr(word, ?)').join(' OR ')})`
  const sql = `SELECT json_group_array(trim(word)) AS words FROM ${tableName}Words WHERE ${condition}`
  const [{ words }] = await connection.getAll(sql, [minLength, maxLength, ...fragments])
  return JSON.parse(words)
}
