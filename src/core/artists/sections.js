// Divides what is known of an artist into the sections of the Artist screen.

import { selectHasSynced } from '#core/entities/selectors.js'
import { compareTexts, compareYears } from '#core/lists/sorting.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { createPressingFinder } from './discography.js'
import { groupSummariesByArtist } from './listed-releases.js'
import { selectOwnedSummaries, selectWantedSummaries } from './selectors.js'

const createList = summariesById => ({ summariesById, findPressing: createPressingFinder(summariesById) })

/** The `lists` parameter of createArtistSections. */
export const selectArtistLists = createAccountSelector(
  [
    createAccountSelector([selectOwnedSummaries], createList),
    createAccountSelector([selectWantedSummaries], createList),
    selectHasSynced
  ],
  (collection, wantlist, hasSynced) => ({ collection, wantlist, hasSynced })
)

function compareSummaries (first, second) {
  return compareYears(first.year, second.year) ||
    compareTexts(first.titleKey, second.titleKey) ||
    first.id - second.id
}

function findListedReleases ({ summariesById, artist, creditedReleaseIds }) {
  const namesByArtistId = new Map([[artist.id, artist.name]])
  const mainSummaries = groupSummariesByArtist({ summaries: summariesById, namesByArtistId }).get(artist.id) ?? []
  const mainIds = new Set(mainSummaries.map(summary => summary.id))
  const creditedSummaries = creditedReleaseIds
    .filter(releaseId => summariesById.has(releaseId) && !mainIds.has(releaseId))
    .map(releaseId => summariesById.get(releaseId))
  return { main: mainSummaries.sort(compareSummaries), credited: creditedSummaries.sort(compareSummaries) }
}

/** A wanted album is represented by the wanted pressing, and precedes the others. */
function findMissingAlbums ({ lists: { collection, wantlist }, albums }) {
  const missingAlbums = albums.filter(album => !collection.findPressing(album))
  const wantedPressings = missingAlbums.map(wantlist.findPressing).filter(Boolean)
  return [...new Set(wantedPressings), ...missingAlbums.filter(album => !wantlist.findPressing(album))]
}

/**
 * Returns arrays of summaries. `missing` is null until the first sync has finished, because an album that the stored
 * collection lacks may still be owned. A wanted release that is in `missing` is not repeated, and the remaining
 * ones are then `otherWanted` instead of `wanted`.
 */
export function createArtistSections ({ lists, artist, creditedReleaseIds, albums }) {
  const owned = findListedReleases({ ...lists.collection, artist, creditedReleaseIds })
  const wanted = findListedReleases({ ...lists.wantlist, artist, creditedReleaseIds })
  const missing = lists.hasSynced ? findMissingAlbums({ lists, albums }) : null
  const missingSummaries = new Set(missing)
  const omitMissing = summaries => summaries.filter(summary => !missingSummaries.has(summary))
  const remainingWants = omitMissing(wanted.main)
  const wantSectionType = remainingWants.length < wanted.main.length ? 'otherWanted' : 'wanted'
  return {
    owned: owned.main,
    missing,
    [wantSectionType]: remainingWants,
    ownedCredits: owned.credited,
    wantedCredits: omitMissing(wanted.credited)
  }
}
