// PendingActions in the order in which they were created. They change here first and are stored afterwards.
// Selectors derive the optimistic lists from the active ones, so any other state is the whole rollback.
// A plain reducer: Immer would draft and freeze every action of a bulk run.

import { createAction, prepareAutoBatched } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { listAssignments, omitTargets } from './assignments.js'

/**
 * @typedef {{ folderId?: number, rating?: number, fieldValues?: FieldValue[] }} CopyChanges
 * @typedef {{ notes?: string, rating?: number }} WantChanges
 * @typedef {{ id: string, operation: 'add' | 'move' | 'edit' | 'remove' | 'mixed' }} BulkRun
 *
 * @typedef {object} PendingAction
 * @property {string} id
 * @property {'addCollection' | 'editCollection' | 'removeCollection' | 'addWant' | 'editWant' | 'removeWant'} kind
 * @property {'queued' | 'failed' | 'waiting' | 'stopped'} state An action of a bulk run is waiting until it is
 *   queued, and stopped while the user has to resume it.
 * @property {?string} error
 * @property {string} createdAt
 * @property {number} releaseId
 * @property {SummaryRecord} release
 * @property {?number} folderId
 * @property {?number} instanceId
 * @property {CopyChanges | WantChanges} [changes] An add with changes becomes an edit when its copy is known.
 * @property {boolean} [isPartOfAdd] Marks that edit.
 * @property {number[]} [knownInstanceIds] The copies that preceded an add. For a draft, only its attempts have them.
 * @property {number[]} [attemptedFolderIds]
 * @property {?string} [notes] Of an added or removed want, like `rating`.
 * @property {number} [rating]
 * @property {boolean} [isRetry]
 * @property {boolean} [isRestored] The user last asked for it before this launch.
 * @property {BulkRun} [run]
 * @property {number} [retryCount] The automatic retries within `run`.
 * @property {string} [draftId]
 * @property {string} [idempotencyKey] Of a draft. Any other add uses the id of its attempt.
 * @property {boolean} [isDuplicateConfirmed] That of the draft.
 * @property {string} [draftVersion] The values of the draft from which it was planned.
 *
 * @typedef {{ id: string, action: PendingAction, mayApplyUntil: ?string, isRepeated: boolean }} WriteAttempt
 *   A request whose outcome is not known. `mayApplyUntil` is null until it has ended.
 * @typedef {{ id: string, remainingAction: ?PendingAction }} Confirmation
 *   The property `confirmation` of a change set. The action is replaced together with the changes to the lists.
 */

export const pendingActionEvents = {
  queueAction: createAction('pendingActions/queueAction'),
  // The views learn of the next two at the next frame, so planning a run and rendering it are separate tasks.
  addWaitingActions: createAction('pendingActions/addWaitingActions', prepareAutoBatched()),
  /** Queues the waiting action in the payload. */
  startAction: createAction('pendingActions/startAction', prepareAutoBatched()),
  /** `{ id, ...properties }` */
  updateAction: createAction('pendingActions/updateAction'),
  stopWaitingActions: createAction('pendingActions/stopWaitingActions'),
  /** `{ runId }` */
  resumeActions: createAction('pendingActions/resumeActions'),
  /** The payload is a Map from an action to its successor or null. An action that has changed since is kept. */
  replaceActions: createAction('pendingActions/replaceActions'),
  /** `{ ids }` */
  removeActions: createAction('pendingActions/removeActions')
}

export const isActionActive = ({ state }) => state === 'queued' || state === 'waiting'

/**
 * An action that is not queued loses what a later one assigns, so that it cannot overwrite a newer value.
 * Only the releases of `changedActions` are compared.
 */
function omitSupersededTargets (actions, changedActions) {
  const releaseIds = new Set(changedActions.map(({ releaseId }) => releaseId))
  const laterTargets = new Set()
  const remainingActions = [...actions].reverse().map(action => {
    if (!releaseIds.has(action.releaseId)) return action
    const remainingAction = action.state === 'queued' ? action : omitTargets(action, laterTargets)
    for (const { target } of listAssignments(action)) laterTargets.add(target)
    return remainingAction
  })
  return remainingActions.filter(Boolean).reverse()
}

function removeActions (actions, { ids }) {
  const removedIds = new Set(ids)
  return actions.filter(({ id }) => !removedIds.has(id))
}

function appendActions (actions, newActions, state) {
  const otherActions = removeActions(actions, { ids: newActions.map(({ id }) => id) })
  const appendedActions = newActions.map(action => ({ ...action, state, error: null }))
  return omitSupersededTargets(otherActions.concat(appendedActions), appendedActions)
}

function replaceActions (actions, successors) {
  const nextActions = actions.map(action => successors.has(action) ? successors.get(action) : action)
  return omitSupersededTargets(nextActions.filter(Boolean), [...successors.keys()])
}

function changeStates (actions, state, isIncluded) {
  return actions.map(action => isIncluded(action) ? { ...action, state } : action)
}

function replaceById (actions, id, getSuccessor) {
  const action = actions.find(candidate => candidate.id === id)
  return action ? replaceActions(actions, new Map([[action, getSuccessor(action)]])) : actions
}

export function applyConfirmation (actions, confirmation) {
  return confirmation ? replaceById(actions, confirmation.id, () => confirmation.remainingAction) : actions
}

/** Nothing is sent after a launch until the user asks again. */
function restoreAction (action) {
  if (action.run && action.state !== 'failed') return { ...action, state: 'stopped' }
  return { ...action, state: 'failed', error: action.error ?? APP_ERROR_CODES.interrupted, isRestored: true }
}

function restoreActions (actions, { pendingActions: storedActions }) {
  if (!storedActions) return actions
  const compareTimes = (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)
  return omitSupersededTargets(storedActions.map(restoreAction).sort(compareTimes), storedActions)
}

const CASE_REDUCERS = {
  [pendingActionEvents.queueAction.type]: (actions, action) => appendActions(actions, [action], 'queued'),
  [pendingActionEvents.addWaitingActions.type]: (actions, newActions) => appendActions(actions, newActions, 'waiting'),
  [pendingActionEvents.startAction.type]: (actions, waitingAction) =>
    changeStates(actions, 'queued', action => action === waitingAction),
  [pendingActionEvents.updateAction.type]: (actions, { id, ...properties }) =>
    replaceById(actions, id, action => ({ ...action, ...properties })),
  [pendingActionEvents.stopWaitingActions.type]: actions =>
    changeStates(actions, 'stopped', ({ state }) => state === 'waiting'),
  [pendingActionEvents.resumeActions.type]: (actions, { runId }) =>
    changeStates(actions, 'waiting', ({ state, run }) => state === 'stopped' && run.id === runId),
  [pendingActionEvents.replaceActions.type]: replaceActions,
  [pendingActionEvents.removeActions.type]: removeActions,
  [repositoryActions.receiveTables.type]: restoreActions,
  [repositoryActions.receiveChanges.type]: (actions, { confirmation }) => applyConfirmation(actions, confirmation)
}

export function pendingActionReducer (actions = [], { type, payload }) {
  return CASE_REDUCERS[type]?.(actions, payload) ?? actions
}
