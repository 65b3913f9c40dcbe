// The store's copy of the repository tables. A plain reducer: Immer would draft and freeze every record.

import { createAction } from '@reduxjs/toolkit'

import { applyChanges } from './changes.js'
import { DEFERRED_TABLE_NAMES, LAUNCH_TABLE_NAMES } from './tables.js'

const initialState = Object.fromEntries([...LAUNCH_TABLE_NAMES, ...DEFERRED_TABLE_NAMES].map(tableName => [tableName, new Map()]))

export const tableActions = {
  /** The payload is a change set that the repository already holds. */
  receiveChanges: createAction('tables/receiveChanges'),
  reportCorruption: createAction('tables/reportCorruption')
}

export function tableReducer (state = initialState, action) {
  return tableActions.receiveChanges.match(action) ? applyChanges(state, action.payload) : state
}
