// Reads on which stored releases an artist appears, and as what. `reader` is the repository's concurrent reader.

import { createArtistPattern } from '#core/entities/credited-ids.js'

/** The result includes releases that were opened and are on neither list. */
export function findCreditedReleaseIds ({ reader, artistId }) {
  return reader.findIds('creditedIds', [[createArtistPattern(artistId)]])
}

/** `trackPositions` has an entry for each track of which the artist is a main artist. A position can be ''. */
export async function findRoles ({ reader, artistId, releaseId }) {
  const [{ credits = [], tracklist = [] } = {}] = await reader.loadRecords('details', [releaseId])
  const roles = credits.filter(credit => credit.artistId === artistId).map(credit => credit.role)
  const tracks = tracklist.filter(track => track.artistIds?.includes(artistId))
  return { roles: [...new Set(roles)], trackPositions: tracks.map(track => track.position) }
}
