// The collection and the wantlist as columns: arrays with one value per item, in storage order. A column keeps its
// identity until one of its values changes, so an edited copy invalidates only what depends on it.

import { createSelector } from '@reduxjs/toolkit'

import { STABLE_ARRAY_OPTIONS, createAccountSelector, scopeToAccount } from '#core/runtime/memoization.js'
import { selectCollectionItems, selectSummaries, selectWantItems } from './list-selectors.js'

// An entry keeps its identity while its item and summary do, so its row is not rendered again.
function createEntriesUpdater () {
  let entries = []
  return (items, summaries) => {
    const previousEntriesByItem = new Map()
    entries.forEach(entry => previousEntriesByItem.set(entry.item, entry))
    entries = []
    items.forEach((item, itemId) => {
      const summary = summaries.get(item.releaseId)
      if (!summary) return
      const previousEntry = previousEntriesByItem.get(item)
      entries.push(previousEntry?.release === summary ? previousEntry : { key: itemId, item, release: summary })
    })
    return entries
  }
}

function createListColumns (selectItems) {
  const selectEntries = scopeToAccount(() =>
    createSelector([selectItems, selectSummaries], createEntriesUpdater(), STABLE_ARRAY_OPTIONS))
  const createColumn = getValue =>
    createAccountSelector([selectEntries], entries => entries.map(getValue), STABLE_ARRAY_OPTIONS)
  const selectEntrySummaries = createColumn(entry => entry.release)
  return {
    selectEntries,
    selectEntrySummaries,
    selectItemIds: createColumn(entry => entry.key),
    selectReleaseIds: createAccountSelector([selectEntrySummaries], summaries => summaries.map(({ id }) => id))
  }
}

export const LIST_COLUMNS = {
  collection: createListColumns(selectCollectionItems),
  wantlist: createListColumns(selectWantItems)
}
