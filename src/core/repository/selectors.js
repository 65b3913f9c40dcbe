/** The tables as stored, without optimistic writes. */
export const selectStoredTables = state => state.tables
