// Counts the owned releases on which each artist and company of one release appears.

import { createArtistPattern, createCompanyPattern } from '#core/entities/credited-ids.js'
import { groupSummariesByArtist } from './listed-releases.js'
import { selectAreCreditsComplete, selectOwnedSummaries } from './selectors.js'

/** `reader` is the concurrent reader of the repository. Several copies of one release count once. */
export async function countOwnedCredits ({ state, reader, credits, companies }) {
  const namesByArtistId = new Map(credits.map(credit => [credit.artistId, credit.name]))
  namesByArtistId.delete(0)
  const artistIds = [...namesByArtistId.keys()]
  const companyIds = companies.map(company => company.id).filter(Boolean)
  const patterns = artistIds.map(createArtistPattern).concat(companyIds.map(createCompanyPattern))
  const idsByPattern = await reader.groupIds('creditedIds', patterns)

  const ownedSummaries = selectOwnedSummaries(state)
  const findOwnedIds = pattern => idsByPattern[pattern].filter(releaseId => ownedSummaries.has(releaseId))
  // A summary names its main artists before the detail is stored.
  const summariesByArtistId = groupSummariesByArtist({ summaries: ownedSummaries, namesByArtistId })
  function countArtistReleases (artistId) {
    const mainReleaseIds = summariesByArtistId.get(artistId)?.map(summary => summary.id) ?? []
    return new Set(mainReleaseIds.concat(findOwnedIds(createArtistPattern(artistId)))).size
  }
  const countCompanyReleases = companyId => findOwnedIds(createCompanyPattern(companyId)).length

  return {
    countsByArtistId: new Map(artistIds.map(artistId => [artistId, countArtistReleases(artistId)])),
    countsByCompanyId: new Map(companyIds.map(companyId => [companyId, countCompanyReleases(companyId)])),
    isComplete: selectAreCreditsComplete(state)
  }
}
