// The collection and the wantlist as the user sees them: the stored lists with every queued action applied.

import { lruMemoize } from '@reduxjs/toolkit'

import { STABLE_ARRAY_OPTIONS, createAccountSelector, scopeToAccount } from '#core/runtime/memoization.js'
import { createActionChanges } from './action-changes.js'
import { findCopyFields } from './fields.js'
import { compareFolders, countItemsByFolder } from './folders.js'
import { selectStoredTables } from './selectors.js'
import { applyChanges } from './tables.js'

export const selectPendingActions = state => state.pendingActions

export const selectQueuedActions = createAccountSelector(
  [selectPendingActions],
  actions => actions.filter(action => action.state === 'queued'),
  STABLE_ARRAY_OPTIONS
)

export const selectFailedActions = createAccountSelector(
  [selectPendingActions],
  actions => actions.filter(action => action.state === 'failed')
)

export function selectIsWritePending (state, releaseId) {
  return selectQueuedActions(state).some(action => action.releaseId === releaseId)
}

function applyAction (tables, action) {
  return action.state === 'queued' ? applyChanges(tables, createActionChanges({ tables, action })) : tables
}

const selectOptimisticTables = scopeToAccount(() => {
  const applyActions = lruMemoize((collectionItems, wantItems, summaries, actions) =>
    actions.reduce(applyAction, { collectionItems, wantItems, summaries }))
  return state => {
    const { collectionItems, wantItems, summaries } = selectStoredTables(state)
    return applyActions(collectionItems, wantItems, summaries, selectPendingActions(state))
  }
})

/** Map of instanceId to CollectionItem. A copy whose add is not yet confirmed has a negative instanceId. */
export const selectCollectionItems = state => selectOptimisticTables(state).collectionItems

/** Map of releaseId to WantItem. */
export const selectWantItems = state => selectOptimisticTables(state).wantItems

/** Map of id to the SummaryRecord of each owned or wanted release. */
export const selectSummaries = state => selectOptimisticTables(state).summaries

export const selectFolders = createAccountSelector(
  [state => selectStoredTables(state).folders, selectCollectionItems],
  (folders, collectionItems) => {
    const counts = countItemsByFolder(collectionItems)
    return [...folders.values()].sort(compareFolders).map(folder => ({ ...folder, count: counts.get(folder.id) ?? 0 }))
  }
)

export const selectFields = createAccountSelector(
  [state => selectStoredTables(state).fields],
  fields => [...fields.values()].sort((first, second) => first.position - second.position)
)

export const selectCopyFields = createAccountSelector([selectFields], findCopyFields)
