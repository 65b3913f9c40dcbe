// Results of the Search screen: local matches by release fields, and by track title or runout.

import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { areArraysEqual } from '#core/runtime/arrays.js'
import { findMatchingLine } from '#core/search/matching-line.js'
import { parseQuery } from '#core/search/query.js'
import { searchRevision, selectReleaseIndex, selectTextIndex, selectTextLines } from '#core/search/selectors.js'
import { findEntryIndexes } from './filtering.js'
import { LIST_TABLES } from './list-tables.js'
import { pickInSortOrder } from './sorting.js'

const MAX_TEXT_MATCH_COUNT = 100
// One Latin letter or digit starts a word in almost every tracklist.
const SHORT_QUERY_PATTERN = /^\s*[!-~]?\s*$/
const EMPTY_RESULT = { slots: [], releaseIds: [] }

// The default memoizer would retain the result of every query typed.
function createMemoizeOptions (resultEqualityCheck) {
  return { memoize: lruMemoize, argsMemoize: lruMemoize, memoizeOptions: { resultEqualityCheck } }
}

function pickListedReleases (searchResult, releases, copyLinks, sortOrder) {
  return [...new Set(pickInSortOrder({ elements: releases, selectedIndexes: findEntryIndexes(searchResult, copyLinks), sortOrder }))]
}

function createListedMatchesSelector (selectSearchResult) {
  // The table's selectors must not receive the query, which would become part of their cache keys.
  const [selectOwned, selectWanted] = [LIST_TABLES.collection, LIST_TABLES.wantlist].map(table => createSelector(
    [selectSearchResult, state => table.selectReleases(state), state => table.selectCopyLinks(state), state => table.selectArtistOrder(state)],
    pickListedReleases,
    createMemoizeOptions(areArraysEqual)
  ))
  return createSelector([selectOwned, selectWanted], (owned, wanted) => ({ owned, wanted }), createMemoizeOptions())
}

/** (state, query) → { owned, wanted }, each in artist order. A blank query matches nothing. */
export const selectLocalMatches = createListedMatchesSelector((state, query) =>
  query.trim() === '' ? EMPTY_RESULT : searchRevision(selectReleaseIndex(state), query))

const selectTextCandidates = createListedMatchesSelector((state, query) =>
  SHORT_QUERY_PATTERN.test(query) || selectTextLines(state).size === 0 ? EMPTY_RESULT : searchRevision(selectTextIndex(state), query))

function findTextMatches (candidates, localMatches, textLines, query) {
  const releases = candidates.owned.concat(candidates.wanted)
  const skippedReleases = new Set(releases.length > 0 ? localMatches.owned.concat(localMatches.wanted) : [])
  const clauses = parseQuery(query)
  const matches = []
  for (const release of releases) {
    if (matches.length === MAX_TEXT_MATCH_COUNT) break
    if (skippedReleases.has(release)) continue
    skippedReleases.add(release)
    const matchingLine = findMatchingLine({ lineGroups: textLines.get(release.id).lineGroups, releaseSearchText: release.searchText, clauses })
    if (matchingLine) matches.push({ release, ...matchingLine })
  }
  return matches
}

function areTextMatchesEqual (firstMatches, secondMatches) {
  return firstMatches.length === secondMatches.length &&
    firstMatches.every(({ release, line }, index) => release === secondMatches[index].release && line === secondMatches[index].line)
}

/** (state, query) → up to MAX_TEXT_MATCH_COUNT of { release, line, lineType }, owned releases first, without those of selectLocalMatches. */
export const selectTextMatches = createSelector(
  [selectTextCandidates, selectLocalMatches, selectTextLines, (state, query) => query],
  findTextMatches,
  createMemoizeOptions(areTextMatchesEqual)
)
