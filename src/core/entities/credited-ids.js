// The artists and companies on a release as words of an FTS5 index, which finds every stored release that has one.

/** @typedef {{ releaseId: number, searchText: string }} CreditedIds */

export const createArtistPattern = artistId => ` a${artistId} `
export const createCompanyPattern = companyId => ` c${companyId} `

const listDistinctIds = ids => [...new Set(ids)].filter(Boolean)

/** Takes a Release. One of version 1 has no ids, so its `searchText` is empty. */
export function createCreditedIds ({ id, artistIds = [], tracklist, credits = [], labels = [], companies = [] }) {
  const trackArtistIds = tracklist.flatMap(track => track.artistIds ?? [])
  const creditedArtistIds = listDistinctIds(artistIds.concat(trackArtistIds, credits.map(credit => credit.artistId)))
  // Labels and companies share one sequence of ids.
  const companyIds = listDistinctIds(labels.concat(companies).map(company => company.id))
  const patterns = creditedArtistIds.map(createArtistPattern).concat(companyIds.map(createCompanyPattern))
  return { releaseId: id, searchText: patterns.join('') }
}
