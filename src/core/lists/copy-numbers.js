// Numbers the copies of one release, in the order in which the catalogue created them.

import { LIST_TABLES } from './list-tables.js'

// A copy whose add is not confirmed has a negative instanceId, and follows the others.
const getOrderKey = instanceId => instanceId > 0 ? instanceId : Number.MAX_SAFE_INTEGER + instanceId

/** Returns `{ copyNumber, copyCount }`. Both count the whole collection, whatever a view shows of it. */
export function selectCopyNumber (state, { instanceId, releaseId }) {
  const entries = LIST_TABLES.collection.selectEntries(state)
  const { firstIndexesByReleaseId, nextCopyIndexes } = LIST_TABLES.collection.selectCopyLinks(state)
  let copyNumber = 1
  let copyCount = 0
  for (let index = firstIndexesByReleaseId.get(releaseId) ?? -1; index !== -1; index = nextCopyIndexes[index]) {
    copyCount++
    if (getOrderKey(entries[index].key) < getOrderKey(instanceId)) copyNumber++
  }
  return { copyNumber, copyCount }
}
