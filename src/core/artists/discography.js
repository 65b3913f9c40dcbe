// Compares an artist's own albums with the user's lists. Any pressing of a master counts as that album.

import { getAlbumKey } from '#core/entities/masters.js'
import { createPartialSummary } from '#core/entities/partial-summary.js'

/** `items` are the rows of a page of the artist's releases, which the catalogue can repeat. */
export function appendAlbums (albums, items) {
  const newAlbums = items.map(({ releaseId, ...item }) => createPartialSummary({ ...item, id: releaseId }))
  return [...new Map(albums.concat(newAlbums).map(album => [getAlbumKey(album), album])).values()]
}

/** Returns a function from an album to one of `summariesById` that is a pressing of it, or to undefined. */
export function createPressingFinder (summariesById) {
  const summariesByMasterId = new Map()
  summariesById.forEach(summary => summariesByMasterId.set(summary.masterId, summary))
  summariesByMasterId.delete(0)
  // A stored summary lacks a master that was created after its sync.
  return album => summariesById.get(album.id) ?? summariesByMasterId.get(album.masterId)
}
