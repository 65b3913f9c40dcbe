// Folder counts and order. Counts are always derived from the items, never stored.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'
import { countBy } from '@sleevecase/common/counts.js'

export function countItemsByFolder (collectionItems) {
  return countBy(collectionItems, item => item.folderId)
}

export function compareFolders (first, second) {
  return (second.id === UNCATEGORIZED_FOLDER_ID) - (first.id === UNCATEGORIZED_FOLDER_ID) ||
    first.name.localeCompare(second.name, undefined, { numeric: true })
}
