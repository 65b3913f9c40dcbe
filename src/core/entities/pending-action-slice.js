// PendingActions in the order in which they were queued. They change here first and are stored afterwards.
// Selectors derive the optimistic lists from the queued ones, so marking an action as failed is the whole rollback.

import { createSlice, original } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { listAssignments, omitTargets } from './assignments.js'

/**
 * @typedef {{ folderId?: number, rating?: number, fieldValues?: FieldValue[] }} CopyChanges
 * @typedef {{ id: string, kind: 'addCollection' | 'removeCollection' | 'editCollection' | 'addWant' | 'removeWant',
 *   releaseId: number, folderId: ?number, instanceId: ?number, state: 'queued' | 'failed', error: ?string,
 *   createdAt: string, release: SummaryRecord, knownInstanceIds?: number[], attemptedFolderIds?: number[],
 *   isRetry?: boolean, changes?: CopyChanges, isPartOfAdd?: boolean, notes?: ?string, rating?: number }} PendingAction
 * @typedef {{ id: string, action: PendingAction, mayApplyUntil: ?string, isRepeated: boolean }} WriteAttempt
 *   A request whose outcome is not known. `mayApplyUntil` is null until it has ended.
 */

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
