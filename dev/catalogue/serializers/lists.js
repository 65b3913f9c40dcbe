// Folders, collection items and wants in the Discogs wire format.

import { HOUR_MS } from '@sleevecase/common/cache-ages.js'
import { ALL_FOLDER_ID, UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { serializeSummary } from './releases.js'
import { getUserUrl } from './urls.js'

// Discogs reports Pacific time. April to October approximates daylight saving time; the instant is exact either way.
function formatTimestamp (timestamp) {
  const date = new Date(timestamp)
  const offsetHours = date.getUTCMonth() >= 3 && date.getUTCMonth() <= 9 ? 7 : 8
  return `${new Date(date - offsetHours * HOUR_MS).toISOString().slice(0, 19)}-0${offsetHours}:00`
}

function getFolderUrl ({ username, folderId }) {
  return `${getUserUrl(username)}/collection/folders/${folderId}`
}

/** Uncategorized is ordered by name among the user's folders, so it is not always second. */
export function serializeFolders ({ username, folders, collection }) {
  const countsById = new Map([[ALL_FOLDER_ID, collection.length]])
  for (const { folderId } of collection) countsById.set(folderId, (countsById.get(folderId) ?? 0) + 1)
  const sortedFolders = [{ id: UNCATEGORIZED_FOLDER_ID, name: 'Uncategorized' }, ...folders]
    .sort((left, right) => left.name.localeCompare(right.name, 'en'))
  return [{ id: ALL_FOLDER_ID, name: 'All' }, ...sortedFolders].map(({ id, name }) => (
    { id, name, count: countsById.get(id) ?? 0, resource_url: getFolderUrl({ username, folderId: id }) }
  ))
}

export function serializeCollectionItem ({ item, release, publicUrl }) {
  const notes = item.fieldValues.map(({ fieldId, value }) => ({ field_id: fieldId, value }))
  return {
    id: item.releaseId,
    instance_id: item.instanceId,
    date_added: formatTimestamp(item.dateAdded),
    rating: item.rating,
    basic_information: serializeSummary({ release, recordedSummary: item.recordedSummary, publicUrl }),
    folder_id: item.folderId,
    ...(notes.length > 0 && { notes })
  }
}

export function serializeAddedItem ({ item, release, username, publicUrl }) {
  const row = serializeCollectionItem({ item, release, publicUrl })
  const { genres, styles, ...summary } = row.basic_information
  const folderUrl = getFolderUrl({ username, folderId: item.folderId })
  return {
    ...row,
    basic_information: summary,
    resource_url: `${folderUrl}/releases/${item.releaseId}?instance_id=${item.instanceId}`
  }
}

export function serializeWant ({ want, release, username, publicUrl }) {
  return {
    id: want.releaseId,
    resource_url: `${getUserUrl(username)}/wants/${want.releaseId}`,
    date_added: formatTimestamp(want.dateAdded),
    basic_information: serializeSummary({ release, recordedSummary: want.recordedSummary, publicUrl }),
    rating: want.rating,
    notes: want.notes
  }
}
