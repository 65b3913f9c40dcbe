import { createSelector } from '@reduxjs/toolkit'

import { selectStoredTables } from '#core/repository/selectors.js'
import { selectOptimisticTables } from '#core/writes/selectors.js'
import { findCopyFields } from './fields.js'
import { compareFolders, countItemsByFolder } from './folders.js'

/** Map of instanceId to CollectionItem. A copy whose add is not yet confirmed has a negative instanceId. */
export const selectCollectionItems = state => selectOptimisticTables(state).collectionItems

export const selectFolders = createSelector(
  [state => selectStoredTables(state).folders, selectCollectionItems],
  (folders, collectionItems) => {
    const counts = countItemsByFolder(collectionItems)
    return [...folders.values()].sort(compareFolders).map(folder => ({ ...folder, count: counts.get(folder.id) ?? 0 }))
  }
)

export const selectFields = createSelector(
  [state => selectStoredTables(state).fields],
  fields => [...fields.values()].sort((first, second) => first.position - second.position)
)

export const selectCopyFields = createSelector([selectFields], findCopyFields)
