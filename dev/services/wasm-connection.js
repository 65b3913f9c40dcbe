// Adapts a sqlite-wasm `oo1.DB` to the SQL repository's connection. Runs in a browser worker and in Node.

export function createWasmConnection (database) {
  // sqlite-wasm rejects an empty array for a statement without placeholders.
  const getBindings = (parameters = []) => parameters.length > 0 ? parameters : undefined

  return {
    async execute (sql) {
      database.exec(sql)
    },
    async run (sql, parameters) {
      database.exec({ sql, bind: getBindings(parameters) })
    },
    async getAll (sql, parameters) {
      return database.selectObjects(sql, getBindings(parameters))
    },
    async close () {
      database.close()
    }
  }
}
