// The collection and the wantlist as the user sees them: the stored lists with every active action applied.

import { STABLE_ARRAY_OPTIONS, createAccountSelector, scopeToAccount } from '#core/runtime/memoization.js'
import { findCopyFields } from './fields.js'
import { compareFolders, countItemsByFolder } from './folders.js'
import { createOptimisticTableUpdater } from './optimistic-tables.js'
import { isActionActive } from './pending-action-slice.js'
import { selectStoredTables } from './selectors.js'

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

/** Whether a bulk run is sending its actions, or will continue to without the user. */
export const selectIsBulkRunActive = createAccountSelector(
  [selectPendingActions],
  actions => actions.some(action => action.run !== undefined && isActionActive(action))
)

export function selectIsWritePending (state, releaseId) {
  return selectQueuedActions(state).some(action => action.releaseId === releaseId)
}

// A draft is shown among the drafts until its copy exists.
const isDraftAdd = ({ kind, draftId }) => kind === 'addCollection' && draftId !== undefined

const selectOptimisticActions = createAccountSelector(
  [selectPendingActions],
  actions => actions.filter(action => isActionActive(action) && !isDraftAdd(action))
)

const selectOptimisticTables = scopeToAccount(() => {
  const updateTables = createOptimisticTableUpdater()
  return state => {
    const { collectionItems, wantItems, summaries } = selectStoredTables(state)
    return updateTables(collectionItems, wantItems, summaries, selectOptimisticActions(state))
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
