// The events that the repository reports to the store.

import { createAction } from '@reduxjs/toolkit'

export const repositoryActions = {
  /** The payload has the records of each loaded table, by table name. */
  receiveTables: createAction('repository/receiveTables'),
  /** The payload is a change set that the repository already holds. */
  receiveChanges: createAction('repository/receiveChanges'),
  /** `{ tableName, ids }` of rows that are not readable records. */
  reportDamagedRecords: createAction('repository/reportDamagedRecords'),
  /** `{ durability }` of a file that SQLite cannot read. */
  reportCorruption: createAction('repository/reportCorruption')
}
