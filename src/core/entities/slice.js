// The store's copy of the repository tables. A plain reducer: Immer would draft and freeze every record.

import { createAction } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'
import { applyChanges, findTableNames } from './tables.js'

const TABLE_NAMES = [...findTableNames({ loadStage: 'launch' }), ...findTableNames({ loadStage: 'deferred' })]

const initialState = Object.fromEntries(TABLE_NAMES.map(tableName => [tableName, new Map()]))

export const entityActions = { finishDeferredLoad: createAction('entities/finishDeferredLoad') }

export function tableReducer (state = initialState, action) {
  if (repositoryActions.receiveTables.match(action)) return applyChanges(state, { upsert: action.payload })
  return repositoryActions.receiveChanges.match(action) ? applyChanges(state, action.payload) : state
}

export function deferredLoadReducer (isLoaded = false, action) {
  return isLoaded || entityActions.finishDeferredLoad.match(action)
}
