// Builds the stored records of releases. A summary is stored exactly as long as a list refers to it.

import { addReleaseKeys } from './stored-keys.js'

/** Accepts a summary, a search row or a detail. */
export function createSummaryRecord ({ id, masterId, title, artists, artistCredit, year, labels, formats, genres, styles, coverUrl }) {
  return addReleaseKeys({ id, masterId, title, artists, artistCredit, year, labels, formats, genres, styles, coverUrl })
}

/** Returns the `remove` part of a change set: the given list items, and the summaries that only they refer to. */
export function createListRemovals ({ tables, instanceIds = [], wantedReleaseIds = [] }) {
  const removedInstanceIds = new Set(instanceIds)
  const unlistedReleaseIds = new Set(wantedReleaseIds)
  for (const instanceId of instanceIds) {
    const item = tables.collectionItems.get(instanceId)
    if (item && !tables.wantItems.has(item.releaseId)) unlistedReleaseIds.add(item.releaseId)
  }
  tables.collectionItems.forEach(({ instanceId, releaseId }) => {
    if (unlistedReleaseIds.has(releaseId) && !removedInstanceIds.has(instanceId)) unlistedReleaseIds.delete(releaseId)
  })
  return { collectionItems: instanceIds, wantItems: wantedReleaseIds, summaries: [...unlistedReleaseIds] }
}
