// Keeps the two search indexes in step with the store: one over release fields and barcodes, and one over track titles
// and runouts.

import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectDetailStats } from '#core/entities/selectors.js'
import { scopeToAccount } from '#core/runtime/memoization.js'
import { createSearchIndex, findMatchingDocumentIds, setSearchText } from './search-index.js'

// Exceeds the number of mounted screens, each of which has its own query.
const CACHED_QUERY_COUNT = 8

function createEmptyRevision () {
  return { searchIndex: createSearchIndex([]), summaries: new Map(), detailRecords: new Map() }
}

/**
 * The index is mutable, so the selector returns a revision: a wrapper whose identity changes with each update.
 * `selectDetailRecords` returns a Map from releaseId to the part of a detail that `getSearchText` reads.
 */
function createIndexSelector ({ selectDetailRecords, getSearchText }) {
  let revision = createEmptyRevision()
  return state => {
    const summaries = selectSummaries(state)
    const detailRecords = selectDetailRecords(state)
    if (summaries === revision.summaries && detailRecords === revision.detailRecords) return revision
    // Callers ignore releases that are no longer listed, so those stay indexed until they are the majority.
    const previous = summaries.size < revision.searchIndex.texts.length / 2 ? createEmptyRevision() : revision
    const hasSameSummaries = summaries === previous.summaries
    summaries.forEach((summary, releaseId) => {
      const detailRecord = detailRecords.get(releaseId)
      const hasSameDetailRecord = detailRecord === previous.detailRecords.get(releaseId)
      if (hasSameDetailRecord && (hasSameSummaries || summary === previous.summaries.get(releaseId))) return
      setSearchText(previous.searchIndex, releaseId, getSearchText(summary, detailRecord))
    })
    revision = { searchIndex: previous.searchIndex, summaries, detailRecords }
    return revision
  }
}

function joinBarcodeText (summary, detailStats) {
  return detailStats ? summary.searchText + detailStats.barcodeText : summary.searchText
}

function joinLineTexts (summary, lines) {
  return lines ? summary.searchText + lines.lineGroups.map(group => group.searchText).join('') : ''
}

export const selectIsTextIndexRequested = state => state.search.isRequested
export const selectTextLines = state => state.search.textLines

export const selectReleaseIndex = scopeToAccount(() =>
  createIndexSelector({ selectDetailRecords: selectDetailStats, getSearchText: joinBarcodeText }))

export const selectTextIndex = scopeToAccount(() =>
  createIndexSelector({ selectDetailRecords: selectTextLines, getSearchText: joinLineTexts }))

const getCachedSearch = weakMapMemoize(({ searchIndex }) => {
  const { releaseIds } = searchIndex
  const runQuery = query => ({ documentIds: findMatchingDocumentIds(searchIndex, query), releaseIds })
  return lruMemoize(runQuery, { maxSize: CACHED_QUERY_COUNT })
})

/** Returns a search result: the matching `documentIds`, and the `releaseIds` of all documents. */
export function searchRevision (revision, query) {
  return getCachedSearch(revision)(query.trim())
}
