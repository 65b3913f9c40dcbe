// Whether the user owns or wants a release or another pressing of it. Computed from stored data alone.
// A lookup scans a column with the engine's own indexOf, so the first one after a launch has no index to build.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { findAllIndexes } from '#core/runtime/arrays.js'
import { LIST_COLUMNS } from './list-columns.js'
import { selectWantItems } from './list-selectors.js'

const EMPTY_ARRAY = []

const reuseEmptyArray = elements => elements.length > 0 ? elements : EMPTY_ARRAY
const getMasterIds = weakMapMemoize(summaries => summaries.map(summary => summary.masterId))

const findOwnedItems = weakMapMemoize((entries, releaseIds, releaseId) =>
  reuseEmptyArray(findAllIndexes(releaseIds, releaseId).map(index => entries[index].item)))

const findOtherPressings = weakMapMemoize((summaries, masterId, releaseId) => {
  const pressings = new Set(findAllIndexes(getMasterIds(summaries), masterId).map(index => summaries[index]))
  return reuseEmptyArray([...pressings].filter(pressing => pressing.id !== releaseId))
})

function selectOtherPressings (state, { listType, summary }) {
  if (!summary?.masterId) return EMPTY_ARRAY
  return findOtherPressings(LIST_COLUMNS[listType].selectEntrySummaries(state), summary.masterId, summary.id)
}

/** Returns a new object on each call. Its fields keep their identity while the lists do, so compare it shallowly. */
export function selectOwnership (state, summary) {
  const { selectEntries, selectReleaseIds } = LIST_COLUMNS.collection
  return {
    copies: findOwnedItems(selectEntries(state), selectReleaseIds(state), summary?.id),
    wantItem: selectWantItems(state).get(summary?.id) ?? null,
    ownedPressings: selectOtherPressings(state, { listType: 'collection', summary }),
    wantedPressings: selectOtherPressings(state, { listType: 'wantlist', summary })
  }
}

/** In order of precedence. */
const RELATIONS = [
  { name: 'owned', isPresent: ({ copies }) => copies.length > 0 },
  { name: 'wanted', isPresent: ({ wantItem }) => wantItem !== null },
  { name: 'otherPressingOwned', isPresent: ({ ownedPressings }) => ownedPressings.length > 0 },
  { name: 'otherPressingWanted', isPresent: ({ wantedPressings }) => wantedPressings.length > 0 }
]

/** Returns the names of the relations in a result of selectOwnership, the closest first. */
export function listRelations (ownership) {
  return RELATIONS.filter(relation => relation.isPresent(ownership)).map(relation => relation.name)
}

function selectRelationRank (state, summary) {
  const ownership = selectOwnership(state, summary)
  const rank = RELATIONS.findIndex(relation => relation.isPresent(ownership))
  return rank === -1 ? RELATIONS.length : rank
}

/** Returns `summaries` ordered by their closest relation. Ties keep their order. */
export function sortByOwnership (state, summaries) {
  return summaries
    .map((summary, index) => ({ summary, index, rank: selectRelationRank(state, summary) }))
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({ summary }) => summary)
}
