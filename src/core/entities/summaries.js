// Builds the stored summaries. A summary is stored exactly as long as a list refers to it.

import { pickSummaryFields } from './release-shapes.js'
import { addSummaryKeys } from './stored-keys.js'
import { addRecordVersion } from './tables.js'

/** Accepts a ReleaseSummary, a SearchRow or a Release. */
export function createSummaryRecord (release) {
  return addRecordVersion('summaries', addSummaryKeys(pickSummaryFields(release)))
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
    const isRemainingCopy = unlistedReleaseIds.has(releaseId) && !removedInstanceIds.has(instanceId)
    if (isRemainingCopy) unlistedReleaseIds.delete(releaseId)
  })
  return { collectionItems: instanceIds, wantItems: wantedReleaseIds, summaries: [...unlistedReleaseIds] }
}
