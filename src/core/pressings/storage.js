// Stores the versions of opened masters, and evicts the least recently opened ones beyond a total size.

// About 20 MB.
export const MAX_STORED_VERSION_COUNT = 25_000

const countVersions = ({ lists }) => Object.values(lists).reduce((sum, list) => sum + list.versions.length, 0)

function findEvictedIds ({ olderUsages, versionCount }) {
  let totalVersionCount = versionCount
  const evictedIds = []
  for (const usage of olderUsages) {
    totalVersionCount += usage.versionCount
    if (totalVersionCount > MAX_STORED_VERSION_COUNT) evictedIds.push(usage.masterId)
  }
  return evictedIds
}

/** Returns the change set that makes `record` the most recently opened one, and writes it if `hasChanged`. */
export async function createVersionChanges ({ loadRecords, record, hasChanged }) {
  const { masterId } = record
  const olderUsages = (await loadRecords('masterVersionUsage'))
    .filter(usage => usage.masterId !== masterId)
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber)
  const sequenceNumber = (olderUsages[0]?.sequenceNumber ?? 0) + 1
  const versionCount = countVersions(record)
  const evictedIds = findEvictedIds({ olderUsages, versionCount })
  return {
    remove: { masterVersions: evictedIds, masterVersionUsage: evictedIds },
    upsert: {
      masterVersions: hasChanged ? [record] : [],
      masterVersionUsage: [{ masterId, versionCount, sequenceNumber }]
    }
  }
}
