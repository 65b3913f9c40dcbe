// The store's copy of the repository tables. A plain reducer: Immer would draft and freeze every record.

import { createAction } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'
import { applyChanges } from '#core/repository/changes.js'
import { DEFERRED_TABLE_NAMES, LAUNCH_TABLE_NAMES } from './tables.js'

const initialState = Object.fromEntries([...LAUNCH_TABLE_NAMES, ...DEFERRED_TABLE_NAMES].map(tableName => [tableName, new Map()]))

export const entityActions = { finishDeferredLoad: createAction('entities/finishDeferredLoad') }

export function tableReducer (state = initialState, action) {
  return repositoryActions.receiveChanges.match(action) ? applyChanges(state, action.payload) : state
}

export function deferredLoadReducer (isLoaded = false, action) {
  return isLoaded || entityActions.finishDeferredLoad.match(action)
}
