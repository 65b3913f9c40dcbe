// Results of the Search screen: local matches by release fields, by track title or runout, and the catalogue's.

import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { areArraysEqual } from '#core/lists/arrays.js'
import { findFirstCopyIndexes } from '#core/lists/filtering.js'
import { LIST_TABLES } from '#core/lists/list-tables.js'
import { pickInSortOrder } from '#core/lists/sorting.js'

import { searchRevision, selectReleaseIndex, selectTextIndex, selectTextLines } from './index-selectors.js'
import { parseQuery } from './query.js'
import { findMatchingLine } from './text-lines.js'

const MAX_TEXT_MATCH_COUNT = 100
// One Latin letter or digit starts a word in almost every tracklist.
const SHORT_QUERY_PATTERN = /^\s*[!-~]?\s*$/
const NO_RELEASE_IDS = []

export const selectCatalogueSearch = state => state.search.catalogue

function selectFieldMatchIds (state, query) {
  return query.trim() === '' ? NO_RELEASE_IDS : searchRevision(selectReleaseIndex(state), query)
}

function selectTextMatchIds (state, query) {
  return SHORT_QUERY_PATTERN.test(query) || selectTextLines(state).size === 0 ? NO_RELEASE_IDS : searchRevision(selectTextIndex(state), query)
}

// Returns the listed releases among `releaseIds` in artist order, each once.
function pickListedReleases (releaseIds, releases, copyLinks, sortOrder) {
  return pickInSortOrder({ elements: releases, selectedIndexes: findFirstCopyIndexes(releaseIds, copyLinks), sortOrder })
}

function createListedMatchesSelector (selectReleaseIds) {
  const [selectOwned, selectWanted] = [LIST_TABLES.collection, LIST_TABLES.wantlist].map(({ selectReleases, selectCopyLinks, selectArtistOrder }) =>
    createSelector([selectReleaseIds, selectReleases, selectCopyLinks, selectArtistOrder], pickListedReleases, createQueryOptions(areArraysEqual)))
  return createSelector([selectOwned, selectWanted], (owned, wanted) => ({ owned, wanted }), createQueryOptions())
}

// The default memoizer would retain the result of every query typed.
function createQueryOptions (resultEqualityCheck) {
  return { memoize: lruMemoize, argsMemoize: lruMemoize, memoizeOptions: { resultEqualityCheck } }
}

/** (state, query) → { owned, wanted }. A blank query matches nothing. */
export const selectLocalMatches = createListedMatchesSelector(selectFieldMatchIds)

function findTextMatches ({ owned, wanted }, fieldMatchIds, textLines, query) {
  const candidates = owned.concat(wanted)
  const skippedIds = new Set(candidates.length > 0 ? fieldMatchIds : [])
  const clauses = parseQuery(query)
  const matches = []
  for (const release of candidates) {
    if (matches.length === MAX_TEXT_MATCH_COUNT) break
    if (skippedIds.has(release.id)) continue
    skippedIds.add(release.id)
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
  [createListedMatchesSelector(selectTextMatchIds), selectFieldMatchIds, selectTextLines, (state, query) => query],
  findTextMatches,
  createQueryOptions(areTextMatchesEqual)
)
