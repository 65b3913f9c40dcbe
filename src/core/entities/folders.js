// Folder counts and order. Counts are always derived from the items, never stored.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

export function countItemsByFolder (collectionItems) {
  const counts = new Map()
  collectionItems.forEach(({ folderId }) => counts.set(folderId, (counts.get(folderId) ?? 0) + 1))
  return counts
}

export function compareFolders (first, second) {
  return (second.id === UNCATEGORIZED_FOLDER_ID) - (first.id === UNCATEGORIZED_FOLDER_ID) ||
    first.name.localeCompare(second.name, undefined, { numeric: true })
}
