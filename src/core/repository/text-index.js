// The FTS5 index of a table that has an `indexedProperty`. It is named `<table>Index`, and holds no copy of the text.
// The text is already split into words and folded, so SQLite only separates it at spaces.

const LISTED_IDS = '(SELECT value FROM json_each(?))'

export function clearIndex ({ connection, tableName }) {
  return connection.execute(`INSERT INTO ${tableName}Index (${tableName}Index) VALUES ('delete-all')`)
}

export function removeFromIndex ({ connection, tableName, ids }) {
  return connection.run(`DELETE FROM ${tableName}Index WHERE rowid IN ${LISTED_IDS}`, [JSON.stringify(ids)])
}

/** The records of `ids` must be stored already. */
export function addToIndex ({ connection, tableName, indexedProperty, ids }) {
  const rowsSql = `SELECT id, body ->> '${indexedProperty}' FROM ${tableName} WHERE id IN ${LISTED_IDS}`
  return connection.run(`INSERT OR REPLACE INTO ${tableName}Index (rowid, words) ${rowsSql}`, [JSON.stringify(ids)])
}

function formatPattern (pattern) {
  const quotedWord = `"${pattern.trim().replaceAll('"', '""')}"`
  return pattern.endsWith(' ') ? quotedWord : `${quotedWord}*`
}

/** Each of `terms` is an array of alternative patterns: ' word' is a prefix, and ' word ' a whole word. */
export async function findIndexedIds ({ connection, tableName, terms }) {
  const expression = terms.map(patterns => `(${patterns.map(formatPattern).join(' OR ')})`).join(' AND ')
  const sql = `SELECT json_group_array(rowid) AS ids FROM ${tableName}Index(?)`
  const [{ ids }] = await connection.getAll(sql, [expression])
  return JSON.parse(ids)
}
