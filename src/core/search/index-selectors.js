// Keeps the two search indexes in step with the store: one over release fields and barcodes, one over track titles and runouts.

import { lruMemoize } from '@reduxjs/toolkit'

import { selectDetailStats, selectSummaries } from '#core/releases/selectors.js'

import { createSearchIndex, searchReleases, setSearchText } from './search-index.js'

// One per mounted screen that searches: Collection, Wantlist, and Search in both indexes.
const CACHED_QUERY_COUNT = 4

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
    const previous = summaries.size < revision.searchIndex.indexedTexts.size / 2 ? createEmptyRevision() : revision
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

export const selectIsTextIndexRequested = state => state.search.textIndex.isRequested
export const selectTextLines = state => state.search.textIndex.textLines

export const selectReleaseIndex = createIndexSelector({
  selectSupplements: selectDetailStats,
  getSearchText: (summary, detailStats) => detailStats ? summary.searchText + detailStats.barcodeText : summary.searchText
})

export const selectTextIndex = createIndexSelector({
  selectSupplements: selectTextLines,
  getSearchText: (summary, lines) => lines ? summary.searchText + lines.lineGroups.map(group => group.searchText).join('') : ''
})

export const searchRevision = lruMemoize((revision, query) => searchReleases(revision.searchIndex, query), { maxSize: CACHED_QUERY_COUNT })
