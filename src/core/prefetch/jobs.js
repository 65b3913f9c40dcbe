// Decides which details and prices the backend should fetch.

import { NOT_FOUND_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'

import { getOwnedReleaseIds } from '#core/entities/copies.js'
import { isDetailFresh } from '#core/entities/details.js'
import { isPriceFresh } from '#core/entities/prices.js'

// A release on both lists belongs to the more urgent group of each resource type.
function listGroupReleaseIds ({ tables: { collectionItems, wantItems }, listType, resourceType }) {
  const ownedIds = getOwnedReleaseIds(collectionItems)
  if (listType === 'wantlist') {
    return [...wantItems.keys()].filter(releaseId => resourceType === 'price' || !ownedIds.has(releaseId))
  }
  return [...ownedIds].filter(releaseId => resourceType === 'detail' || !wantItems.has(releaseId))
}

/** Returns the ids in `group` whose resource is missing or stale. `candidateIds`, if given, limits the search. */
export function findDueReleaseIds ({ tables, group, candidateIds, currency, nowMs }) {
  const groupIds = listGroupReleaseIds({ tables, ...group })
  const releaseIds = candidateIds ? groupIds.filter(releaseId => candidateIds.includes(releaseId)) : groupIds
  if (group.resourceType === 'detail') {
    return releaseIds.filter(releaseId => !isDetailFresh({ stats: tables.detailStats.get(releaseId), nowMs }))
  }
  return releaseIds.filter(releaseId => {
    // The price of a release that was not found is empty, and expires with that answer.
    const maxAgeMs = tables.detailStats.get(releaseId)?.isNotFound ? NOT_FOUND_MAX_AGE_MS : group.maxAgeMs
    return !isPriceFresh({ price: tables.prices.get(releaseId), currency, maxAgeMs, nowMs })
  })
}
