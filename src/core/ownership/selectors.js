// Whether the user owns or wants a release or another pressing of it. Computed from stored data alone.
// A lookup scans a column with the engine's own indexOf, so the first one after a launch has no index to build.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { findAllIndexes } from '#core/lists/arrays.js'
import { LIST_TABLES } from '#core/lists/list-tables.js'
import { selectWantItems } from '#core/wantlist/selectors.js'

const EMPTY_ARRAY = []

const reuseEmptyArray = elements => elements.length > 0 ? elements : EMPTY_ARRAY
const getMasterIds = weakMapMemoize(releases => releases.map(release => release.masterId))

const findOwnedItems = weakMapMemoize((entries, releaseIds, releaseId) =>
  reuseEmptyArray(findAllIndexes(releaseIds, releaseId).map(index => entries[index].item)))

const findOtherPressings = weakMapMemoize((releases, masterId, releaseId) => {
  const pressings = new Set(findAllIndexes(getMasterIds(releases), masterId).map(index => releases[index]))
  return reuseEmptyArray([...pressings].filter(pressing => pressing.id !== releaseId))
})

function selectOtherPressings (state, { listType, release }) {
  return release?.masterId ? findOtherPressings(LIST_TABLES[listType].selectReleases(state), release.masterId, release.id) : EMPTY_ARRAY
}

/** Returns a new object on each call. Its fields keep their identity while the lists do, so compare it shallowly. */
export function selectOwnership (state, release) {
  const { selectEntries, selectReleaseIds } = LIST_TABLES.collection
  return {
    copies: findOwnedItems(selectEntries(state), selectReleaseIds(state), release?.id),
    wantItem: selectWantItems(state).get(release?.id) ?? null,
    ownedPressings: selectOtherPressings(state, { listType: 'collection', release }),
    wantedPressings: selectOtherPressings(state, { listType: 'wantlist', release })
  }
}
