// The collection and the wantlist as columns: arrays with one value per item, in storage order. A column keeps its
// identity until one of its values changes, so an edited copy invalidates only what depends on it.

import { createSelector } from '@reduxjs/toolkit'

import { STABLE_ARRAY_OPTIONS, createAccountSelector, scopeToAccount } from '#core/runtime/memoization.js'
import { selectCollectionItems, selectSummaries, selectWantItems } from './list-selectors.js'

// An entry keeps its identity while its item and summary do, so its row is not rendered again. A changed Map keeps
// the order of its keys, so the previous entries are read in one pass and need no index.
function createEntriesUpdater () {
  let entries = []
  return (items, summaries) => {
    const previousEntries = entries
    const isRemoved = entry => entry !== undefined && !items.has(entry.key)
    let index = 0
    entries = []
    items.forEach((item, key) => {
      while (previousEntries[index]?.key !== key && isRemoved(previousEntries[index])) index++
      const previousEntry = previousEntries[index]?.key === key ? previousEntries[index++] : undefined
      const release = summaries.get(item.releaseId)
      const isUnchanged = previousEntry?.item === item && previousEntry.release === release
      if (release) entries.push(isUnchanged ? previousEntry : { key, item, release })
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
