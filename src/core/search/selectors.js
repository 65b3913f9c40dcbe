// Keeps the index of release fields and barcodes in step with the store.

import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectDetailStats } from '#core/entities/selectors.js'
import { scopeToAccount } from '#core/runtime/memoization.js'
import { createSearchIndex, findMatchingDocumentIds, setSearchText } from './search-index.js'

// Exceeds the number of mounted screens, each of which has its own query.
const CACHED_QUERY_COUNT = 8

function createEmptyRevision () {
  return { searchIndex: createSearchIndex([]), summaries: new Map(), detailStats: new Map() }
}

/** The index is mutable, so the selector returns a revision: a wrapper whose identity changes with each update. */
export const selectReleaseIndex = scopeToAccount(() => {
  let revision = createEmptyRevision()
  return state => {
    const summaries = selectSummaries(state)
    const detailStats = selectDetailStats(state)
    if (summaries === revision.summaries && detailStats === revision.detailStats) return revision
    // Callers ignore releases that are no longer listed, so those stay indexed until they are the majority.
    const previous = summaries.size < revision.searchIndex.texts.length / 2 ? createEmptyRevision() : revision
    const hasSameSummaries = summaries === previous.summaries
    summaries.forEach((summary, releaseId) => {
      const stats = detailStats.get(releaseId)
      const hasSameStats = stats === previous.detailStats.get(releaseId)
      if (hasSameStats && (hasSameSummaries || summary === previous.summaries.get(releaseId))) return
      const searchText = stats ? summary.searchText + stats.barcodeText : summary.searchText
      setSearchText(previous.searchIndex, releaseId, searchText)
    })
    revision = { searchIndex: previous.searchIndex, summaries, detailStats }
    return revision
  }
})

const getCachedSearch = weakMapMemoize(({ searchIndex }) => {
  const { releaseIds } = searchIndex
  const runQuery = query => ({ documentIds: findMatchingDocumentIds(searchIndex, query), releaseIds })
  return lruMemoize(runQuery, { maxSize: CACHED_QUERY_COUNT })
})

/** Returns a search result: the matching `documentIds`, and the `releaseIds` of all documents. */
export function searchRevision (revision, query) {
  return getCachedSearch(revision)(query.trim())
}

/** Returns the latest result of `searchId`, or null. It answers the `views` that it holds, which may be older ones. */
export const selectFurtherMatches = (state, searchId) => state.search[searchId] ?? null
