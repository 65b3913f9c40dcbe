// Results of the Search screen: local matches by release fields, and by track title or runout.

import { lruMemoize } from '@reduxjs/toolkit'

import { areArraysEqual } from '#core/runtime/arrays.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { findMatchingLine } from '#core/search/matching-line.js'
import { parseQuery } from '#core/search/query.js'
import { searchRevision, selectReleaseIndex, selectTextIndex, selectTextLines } from '#core/search/selectors.js'
import { findEntryIndexes } from './filtering.js'
import { LIST_TABLES } from './list-tables.js'
import { pickInSortOrder } from './sorting.js'

const MAX_TEXT_MATCH_COUNT = 100
// One Latin letter or digit starts a word in almost every tracklist.
const SHORT_QUERY_PATTERN = /^\s*[!-~]?\s*$/
const EMPTY_RESULT = { documentIds: [], releaseIds: [] }

// The default memoizer would retain the result of every query typed.
function createMemoizeOptions (resultEqualityCheck) {
  return { memoize: lruMemoize, argsMemoize: lruMemoize, memoizeOptions: { resultEqualityCheck } }
}

function pickListedSummaries (searchResult, summaries, copyLinks, sortOrder) {
  const selectedIndexes = findEntryIndexes(searchResult, copyLinks)
  return [...new Set(pickInSortOrder({ elements: summaries, selectedIndexes, sortOrder }))]
}

function createListedMatchesSelector (selectSearchResult) {
  // The table's selectors must not receive the query, which would become part of their cache keys.
  const createTableSelector = table => createAccountSelector(
    [
      selectSearchResult,
      state => table.selectEntrySummaries(state),
      state => table.selectCopyLinks(state),
      state => table.selectArtistOrder(state)
    ],
    pickListedSummaries,
    createMemoizeOptions(areArraysEqual)
  )
  return createAccountSelector(
    [createTableSelector(LIST_TABLES.collection), createTableSelector(LIST_TABLES.wantlist)],
    (owned, wanted) => ({ owned, wanted }),
    createMemoizeOptions()
  )
}

/** (state, query) → { owned, wanted }, each an array of summaries in artist order. A blank query matches nothing. */
export const selectLocalMatches = createListedMatchesSelector((state, query) =>
  query.trim() === '' ? EMPTY_RESULT : searchRevision(selectReleaseIndex(state), query))

const selectTextCandidates = createListedMatchesSelector((state, query) => {
  const canMatch = !SHORT_QUERY_PATTERN.test(query) && selectTextLines(state).size > 0
  return canMatch ? searchRevision(selectTextIndex(state), query) : EMPTY_RESULT
})

function findTextMatches (candidates, localMatches, textLines, query) {
  const summaries = candidates.owned.concat(candidates.wanted)
  const skippedSummaries = new Set(summaries.length > 0 ? localMatches.owned.concat(localMatches.wanted) : [])
  const clauses = parseQuery(query)
  const matches = []
  for (const summary of summaries) {
    if (matches.length === MAX_TEXT_MATCH_COUNT) break
    if (skippedSummaries.has(summary)) continue
    skippedSummaries.add(summary)
    const { lineGroups } = textLines.get(summary.id)
    const matchingLine = findMatchingLine({ lineGroups, summarySearchText: summary.searchText, clauses })
    if (matchingLine) matches.push({ release: summary, ...matchingLine })
  }
  return matches
}

function areTextMatchesEqual (firstMatches, secondMatches) {
  if (firstMatches.length !== secondMatches.length) return false
  return firstMatches.every((firstMatch, index) => {
    const secondMatch = secondMatches[index]
    return firstMatch.release === secondMatch.release && firstMatch.line === secondMatch.line
  })
}

/**
 * (state, query) → up to MAX_TEXT_MATCH_COUNT of { release, line, lineType }, where `release` is a summary.
 * Owned releases are first, and those of selectLocalMatches are omitted.
 */
export const selectTextMatches = createAccountSelector(
  [selectTextCandidates, selectLocalMatches, selectTextLines, (state, query) => query],
  findTextMatches,
  createMemoizeOptions(areTextMatchesEqual)
)
