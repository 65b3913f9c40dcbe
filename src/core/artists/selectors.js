// Open discographies, the results of credit queries, and how much of the collection those cover.

import { isDetailCurrent } from '#core/entities/details.js'
import { LIST_COLUMNS } from '#core/entities/list-columns.js'
import { selectDetailStats, selectHasSynced } from '#core/entities/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { NEW_CREDIT_QUERY, NEW_DISCOGRAPHY } from './slice.js'

export const selectCreditQuery = (state, queryId) => state.artists.creditQueries[queryId] ?? NEW_CREDIT_QUERY

export const selectDiscography = (state, queryId) => state.artists.discographies[queryId] ?? NEW_DISCOGRAPHY

export function selectFailedDiscographyIds ({ artists: { discographies } }) {
  return Object.keys(discographies).filter(queryId => discographies[queryId].status === 'failed')
}

function indexById (summaries) {
  const summariesById = new Map()
  summaries.forEach(summary => summariesById.set(summary.id, summary))
  return summariesById
}

export const selectOwnedSummaries = createAccountSelector([LIST_COLUMNS.collection.selectEntrySummaries], indexById)
export const selectWantedSummaries = createAccountSelector([LIST_COLUMNS.wantlist.selectEntrySummaries], indexById)

/** The number of owned releases whose credits are still to be fetched. */
export const selectUnindexedReleaseCount = createAccountSelector(
  [selectOwnedSummaries, selectDetailStats],
  (ownedSummaries, detailStats) => {
    let releaseCount = 0
    ownedSummaries.forEach((summary, releaseId) => {
      const stats = detailStats.get(releaseId)
      if (stats === undefined || !isDetailCurrent(stats)) releaseCount++
    })
    return releaseCount
  }
)

export const selectAreCreditsComplete = state => selectHasSynced(state) && selectUnindexedReleaseCount(state) === 0
