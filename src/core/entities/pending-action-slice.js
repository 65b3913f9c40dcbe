// PendingActions in the order in which they were queued. Selectors derive the optimistic lists from the queued
// ones, so marking an action as failed is the whole rollback.

import { createSlice } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'

/** An action that is still stored as queued was interrupted. */
function restoreActions (state, { payload: { pendingActions } }) {
  return pendingActions
    ?.map(action => ({ ...action, state: 'failed', error: action.error ?? APP_ERROR_CODES.interrupted }))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
}

function removeCommittedActions (state, { payload: { remove } }) {
  if (remove?.pendingActions) return state.filter(({ id }) => !remove.pendingActions.includes(id))
}

export const { actions: pendingActionEvents, reducer: pendingActionReducer } = createSlice({
  name: 'pendingActions',
  initialState: [],
  reducers: {
    queueAction: (state, { payload: action }) => [...state.filter(({ id }) => id !== action.id), action],
    failAction: (state, { payload: action }) => state.map(other => other.id === action.id ? action : other),
    removeAction: (state, { payload: { id } }) => state.filter(action => action.id !== id),
    /** `{ action, changes }`: the catalogue has applied `action`, and `changes` are stored. */
    confirmAction () {}
  },
  extraReducers: builder => builder
    .addCase(repositoryActions.receiveTables, restoreActions)
    .addCase(repositoryActions.receiveChanges, removeCommittedActions)
})
