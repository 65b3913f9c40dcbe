// Lookups by release over a Map of collection items.

export function findCopies ({ collectionItems, releaseId }) {
  return [...collectionItems.values()].filter(item => item.releaseId === releaseId)
}

export function getOwnedReleaseIds (collectionItems) {
  const releaseIds = new Set()
  collectionItems.forEach(({ releaseId }) => releaseIds.add(releaseId))
  return releaseIds
}
