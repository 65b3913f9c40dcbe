// Finds the summaries that have an artist as a main artist.

import { addToGroup } from '#core/runtime/arrays.js'

/**
 * Returns a Map from each id of `namesByArtistId` that occurs in `summaries` to its summaries. A summary without
 * artist ids is matched by name, as in the artist filter of a list.
 */
export function groupSummariesByArtist ({ summaries, namesByArtistId }) {
  const artistIdsByName = new Map(Array.from(namesByArtistId, ([artistId, name]) => [name, artistId]))
  const summariesByArtistId = new Map()
  summaries.forEach(summary => {
    const { artists, artistIds } = summary
    for (let index = 0; index < artists.length; index++) {
      const artistId = artistIds?.[index] || artistIdsByName.get(artists[index])
      if (namesByArtistId.has(artistId)) addToGroup(summariesByArtistId, artistId, summary)
    }
  })
  return summariesByArtistId
}
