// Whether the user owns or wants a release or another pressing of it. Computed from stored data alone.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { selectCollectionItems } from '#core/collection/selectors.js'
import { addToGroup } from '#core/lists/arrays.js'
import { LIST_TABLES } from '#core/lists/list-tables.js'
import { selectWantItems } from '#core/wantlist/selectors.js'

const EMPTY_ARRAY = []

const selectCopiesByReleaseId = createSelector([selectCollectionItems], items => {
  const copiesByReleaseId = new Map()
  items.forEach(item => addToGroup(copiesByReleaseId, item.releaseId, item))
  return copiesByReleaseId
})

const groupReleasesByMasterId = weakMapMemoize(releases => {
  const releasesByMasterId = new Map()
  for (const release of releases) {
    if (release.masterId) addToGroup(releasesByMasterId, release.masterId, release)
  }
  return releasesByMasterId
})

const omitRelease = weakMapMemoize((releases, releaseId) => {
  const otherReleases = [...new Set(releases)].filter(release => release.id !== releaseId)
  return otherReleases.length > 0 ? otherReleases : EMPTY_ARRAY
})

function selectOtherPressings (state, { listType, release }) {
  const pressings = release?.masterId && groupReleasesByMasterId(LIST_TABLES[listType].selectReleases(state)).get(release.masterId)
  return pressings ? omitRelease(pressings, release.id) : EMPTY_ARRAY
}

/** Returns a new object on each call. Its fields keep their identity while the lists do, so compare it shallowly. */
export function selectOwnership (state, release) {
  return {
    copies: selectCopiesByReleaseId(state).get(release?.id) ?? EMPTY_ARRAY,
    wantItem: selectWantItems(state).get(release?.id) ?? null,
    ownedPressings: selectOtherPressings(state, { listType: 'collection', release }),
    wantedPressings: selectOtherPressings(state, { listType: 'wantlist', release })
  }
}
