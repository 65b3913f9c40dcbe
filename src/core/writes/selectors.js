// The writes that are not settled, and whether their outcome is known.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { findNewCopy, omitEmptyChanges } from '#core/entities/assignments.js'
import { selectFailedActions, selectPendingActions, selectQueuedActions } from '#core/entities/list-selectors.js'
import { isActionActive } from '#core/entities/pending-action-slice.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { STABLE_ARRAY_OPTIONS, createAccountSelector } from '#core/runtime/memoization.js'
import { findOverlappingAttempts, mayBeApplied } from './settlement.js'

export const selectAttempts = createAccountSelector(
  [state => selectStoredTables(state).writeAttempts],
  attemptsById => [...attemptsById.values()]
)

export function selectReleaseAttempts (state, releaseId) {
  return selectAttempts(state).filter(attempt => attempt.action.releaseId === releaseId)
}

export const selectAction = (state, id) => selectPendingActions(state).find(action => action.id === id)

export function selectNextAction (state, releaseId) {
  return selectQueuedActions(state).find(action => action.releaseId === releaseId)
}

function followsUnknownOutcome ({ attempts, action }) {
  return findOverlappingAttempts({ attempts, action }).some(attempt => attempt.mayApplyUntil !== null)
}

const addOutcome = weakMapMemoize((action, isUnconfirmed) => ({ ...action, isUnconfirmed }))

/**
 * The failed actions, and the single queued ones that follow an unknown outcome. Each has `isUnconfirmed`, which is
 * true when the catalogue may have applied it, and false when it has not.
 */
export const selectUnsettledActions = createAccountSelector(
  [selectPendingActions, selectAttempts],
  (actions, attempts) => actions.filter(action => action.state === 'failed' || !action.run).flatMap(action => {
    const isFailed = action.state === 'failed'
    const isUnconfirmed = isFailed ? mayBeApplied({ attempts, action }) : followsUnknownOutcome({ attempts, action })
    return isFailed || isUnconfirmed ? addOutcome(action, isUnconfirmed) : []
  }),
  STABLE_ARRAY_OPTIONS
)

function mergeChanges (edits) {
  const fieldValues = edits.flatMap(({ changes }) => changes.fieldValues ?? [])
  return omitEmptyChanges(Object.assign({}, ...edits.map(({ changes }) => changes), { fieldValues }))
}

/** The CopyChanges that the user saved for a copy and that are not known to have reached the catalogue. */
export function selectUnsavedChanges (state, instanceId) {
  const isCopyEdit = action => action.kind === 'editCollection' && action.instanceId === instanceId
  return mergeChanges(selectFailedActions(state).filter(isCopyEdit))
}

/** The same for a want, as WantChanges. */
export function selectUnsavedWantChanges (state, releaseId) {
  const isWantEdit = action => action.kind === 'editWant' && action.releaseId === releaseId
  return mergeChanges(selectFailedActions(state).filter(isWantEdit))
}

/** The folder of the copy that a confirmed `action` added, or undefined for another kind of write. */
export function selectAddedFolderId (state, action) {
  const tables = selectStoredTables(state)
  if (action.isPartOfAdd) return tables.collectionItems.get(action.instanceId)?.folderId
  return action.kind === 'addCollection' ? (findNewCopy({ tables, action }) ?? action).folderId : undefined
}

const QUEUED_DRAFT_STATE = { state: 'queued', errorCode: null }
const UNCONFIRMED_DRAFT_STATE = { state: 'unconfirmed', errorCode: null }
const getFailedDraftState = weakMapMemoize(action => ({ state: 'failed', errorCode: action.error }))

/**
 * Map of draftId to `{ state: 'queued' | 'unconfirmed' | 'failed', errorCode }`. A value keeps its identity until it
 * changes. A draft of a stopped run has none, unless a request for it may have been applied.
 */
export const selectDraftWriteStates = createAccountSelector(
  [selectPendingActions, selectAttempts],
  (actions, attempts) => {
    const entries = [
      ...actions.filter(({ state }) => state === 'failed').map(action => [action.draftId, getFailedDraftState(action)]),
      ...attempts.map(({ action }) => [action.draftId, UNCONFIRMED_DRAFT_STATE]),
      ...actions.filter(isActionActive).map(action => [action.draftId, QUEUED_DRAFT_STATE])
    ]
    return new Map(entries.filter(([draftId]) => draftId))
  }
)
