// The writes that are not settled, and whether their outcome is known.

import { findNewCopies, omitEmptyChanges } from '#core/entities/assignments.js'
import { selectFailedActions, selectPendingActions, selectQueuedActions } from '#core/entities/list-selectors.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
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

/**
 * The failed actions, and the queued ones that follow an unknown outcome. Each has `isUnconfirmed`, which is true
 * when the catalogue may have applied it, and false when it has not.
 */
export const selectUnsettledActions = createAccountSelector(
  [selectPendingActions, selectAttempts],
  (actions, attempts) => actions.flatMap(action => {
    const isFailed = action.state === 'failed'
    const isUnconfirmed = isFailed ? mayBeApplied({ attempts, action }) : followsUnknownOutcome({ attempts, action })
    return isFailed || isUnconfirmed ? { ...action, isUnconfirmed } : []
  })
)

/** The CopyChanges that the user saved for a copy and that are not known to have reached the catalogue. */
export function selectUnsavedChanges (state, instanceId) {
  const edits = selectFailedActions(state).filter(action => action.instanceId === instanceId && action.changes)
  const fieldValues = edits.flatMap(({ changes }) => changes.fieldValues ?? [])
  return omitEmptyChanges(Object.assign({}, ...edits.map(({ changes }) => changes), { fieldValues }))
}

/** The copy that a settled `action` added, or undefined. */
export function selectAddedCopy (state, action) {
  const tables = selectStoredTables(state)
  if (action.isPartOfAdd) return tables.collectionItems.get(action.instanceId)
  const newCopies = action.kind === 'addCollection' ? findNewCopies({ tables, action }) : []
  return newCopies.find(item => item.folderId === action.folderId) ?? newCopies[0]
}
