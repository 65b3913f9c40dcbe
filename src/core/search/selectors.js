// Keeps the two search indexes in step with the store: one over release fields and barcodes, one over track titles and runouts.

import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectDetailStats } from '#core/entities/selectors.js'
import { createSearchIndex, findMatchingSlots, setSearchText } from './search-index.js'

// Exceeds the number of mounted screens, each of which has its own query.
const CACHED_QUERY_COUNT = 8

function createEmptyRevision () {
  return { searchIndex: createSearchIndex([]), summaries: new Map(), supplements: new Map() }
}

// The index is mutable, so the selector returns a revision: a wrapper whose identity changes with each update.
function createIndexSelector ({ selectSupplements, getSearchText }) {
  let revision = createEmptyRevision()
  return state => {
    const summaries = selectSummaries(state)
    const supplements = selectSupplements(state)
    if (summaries === revision.summaries && supplements === revision.supplements) return revision
    // Callers ignore releases that are no longer listed, so those stay indexed until they are the majority.
    const previous = summaries.size < revision.searchIndex.texts.length / 2 ? createEmptyRevision() : revision
    const hasSameSummaries = summaries === previous.summaries
    summaries.forEach((summary, releaseId) => {
      const supplement = supplements.get(releaseId)
      if (supplement === previous.supplements.get(releaseId) && (hasSameSummaries || summary === previous.summaries.get(releaseId))) return
      setSearchText(previous.searchIndex, releaseId, getSearchText(summary, supplement))
    })
    revision = { searchIndex: previous.searchIndex, summaries, supplements }
    return revision
  }
}

export const selectIsTextIndexRequested = state => state.search.isRequested
export const selectTextLines = state => state.search.textLines

export const selectReleaseIndex = createIndexSelector({
  selectSupplements: selectDetailStats,
  getSearchText: (summary, detailStats) => detailStats ? summary.searchText + detailStats.barcodeText : summary.searchText
})

export const selectTextIndex = createIndexSelector({
  selectSupplements: selectTextLines,
  getSearchText: (summary, lines) => lines ? summary.searchText + lines.lineGroups.map(group => group.searchText).join('') : ''
})

const getCachedSearch = weakMapMemoize(({ searchIndex }) =>
  lruMemoize(query => ({ slots: findMatchingSlots(searchIndex, query), releaseIds: searchIndex.releaseIds }), { maxSize: CACHED_QUERY_COUNT }))

/** Returns a search result: the matching `slots`, and the `releaseIds` of all slots. */
export function searchRevision (revision, query) {
  return getCachedSearch(revision)(query.trim())
}
