// The exact matches of the Search screen.

import { lruMemoize } from '@reduxjs/toolkit'

import { areArraysEqual } from '#core/runtime/arrays.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { selectQuerySelection } from './filtering.js'
import { LIST_TABLES } from './list-tables.js'
import { pickInSortOrder } from './sorting.js'

// The default memoizer would retain the result of every query typed.
function createMemoizeOptions (resultEqualityCheck) {
  return { memoize: lruMemoize, argsMemoize: lruMemoize, memoizeOptions: { resultEqualityCheck } }
}

function pickListedSummaries (selection, summaries, sortOrder) {
  return [...new Set(pickInSortOrder({ elements: summaries, selectedIndexes: selection ?? [], sortOrder }))]
}

function createMatchesSelector (listType) {
  const table = LIST_TABLES[listType]
  // The table's selectors must not receive the query, which would become part of their cache keys.
  return createAccountSelector(
    [
      (state, query) => selectQuerySelection(state, { listType, query }),
      state => table.selectEntrySummaries(state),
      state => table.selectArtistOrder(state)
    ],
    pickListedSummaries,
    createMemoizeOptions(areArraysEqual)
  )
}

/** (state, query) → { owned, wanted }, each an array of summaries in artist order. A blank query matches nothing. */
export const selectLocalMatches = createAccountSelector(
  [createMatchesSelector('collection'), createMatchesSelector('wantlist')],
  (owned, wanted) => ({ owned, wanted }),
  createMemoizeOptions()
)

/** Returns the views in which the Search screen finds its further matches. */
export function createSearchViews (query) {
  return Object.keys(LIST_TABLES).map(listType => ({ listType, sortField: 'artist', sortDirection: 'asc', query }))
}
