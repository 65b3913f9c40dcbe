// Lookups by release over a Map of collection items.

export function findCopies ({ collectionItems, releaseId }) {
  const copies = []
  collectionItems.forEach(item => {
    if (item.releaseId === releaseId) copies.push(item)
  })
  return copies
}

export function getOwnedReleaseIds (collectionItems) {
  const releaseIds = new Set()
  collectionItems.forEach(({ releaseId }) => releaseIds.add(releaseId))
  return releaseIds
}
