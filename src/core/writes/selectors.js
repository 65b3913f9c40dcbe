import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { applyChanges } from '#core/repository/changes.js'
import { selectStoredTables } from '#core/repository/selectors.js'
import { WRITE_KINDS } from './kinds.js'

const selectPendingActions = state => state.writes

export const selectQueuedActions = createSelector([selectPendingActions], actions => actions.filter(action => action.state === 'queued'))
export const selectFailedActions = createSelector([selectPendingActions], actions => actions.filter(action => action.state === 'failed'))

export const selectIsWritePending = (state, releaseId) => selectQueuedActions(state).some(action => action.releaseId === releaseId)

const applyQueuedActions = lruMemoize((collectionItems, wantItems, summaries, actions) => actions.reduce(
  (tables, action) => action.state === 'queued' ? applyChanges(tables, WRITE_KINDS[action.kind].createChanges({ tables, action })) : tables,
  { collectionItems, wantItems, summaries }
))

/** The stored lists and summaries with every queued action applied. */
export function selectOptimisticTables (state) {
  const { collectionItems, wantItems, summaries } = selectStoredTables(state)
  return applyQueuedActions(collectionItems, wantItems, summaries, selectPendingActions(state))
}
