// PendingActions in the order in which they were queued. They change here first and are stored afterwards.
// Selectors derive the optimistic lists from the queued ones, so marking an action as failed is the whole rollback.

import { createSlice, original } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { listAssignments, omitTargets } from './assignments.js'

/** A failed action loses what a later one assigns, so that its retry cannot overwrite a newer value. */
function omitSupersededTargets (actions) {
  const laterTargets = new Set()
  const remainingActions = []
  for (const action of [...actions].reverse()) {
    remainingActions.push(action.state === 'queued' ? action : omitTargets(action, laterTargets))
    for (const { target } of listAssignments(action)) laterTargets.add(target)
  }
  return remainingActions.filter(Boolean).reverse()
}

/** An action that is still stored as queued was interrupted. */
function restoreActions (state, { payload: { pendingActions } }) {
  if (!pendingActions) return
  const failedActions = pendingActions
    .map(action => ({ ...action, state: 'failed', error: action.error ?? APP_ERROR_CODES.interrupted }))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
  return omitSupersededTargets(failedActions)
}

function omitActions (state, ids) {
  return original(state).filter(({ id }) => !ids.includes(id))
}

function removeCommittedActions (state, { payload: { remove } }) {
  if (remove?.pendingActions?.length > 0) return omitActions(state, remove.pendingActions)
}

export const { actions: pendingActionEvents, reducer: pendingActionReducer } = createSlice({
  name: 'pendingActions',
  initialState: [],
  reducers: {
    queueAction (state, { payload: action }) {
      const queuedAction = { ...action, state: 'queued', error: null }
      return omitSupersededTargets([...omitActions(state, [action.id]), queuedAction])
    },
    failAction (state, { payload: { id, error } }) {
      const actions = original(state).map(action => action.id === id ? { ...action, state: 'failed', error } : action)
      return omitSupersededTargets(actions)
    },
    /** The payload has, by action id, the targets that the catalogue is known to hold as assigned. */
    confirmTargets (state, { payload: targetsById }) {
      return original(state).flatMap(action => omitTargets(action, new Set(targetsById[action.id])) ?? [])
    },
    removeAction: (state, { payload: { id } }) => omitActions(state, [id])
  },
  extraReducers: builder => builder
    .addCase(repositoryActions.receiveTables, restoreActions)
    .addCase(repositoryActions.receiveChanges, removeCommittedActions)
})
