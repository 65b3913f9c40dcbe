// The results of credit queries, and how much of the collection they cover.

import { isDetailCurrent } from '#core/entities/details.js'
import { LIST_COLUMNS } from '#core/entities/list-columns.js'
import { selectDetailStats, selectHasSynced } from '#core/entities/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'

/** Null until the query has run. */
export const selectCreditResult = (state, queryId) => state.artists.creditResults[queryId] ?? null

/** Map of id to the summary of each owned release. */
export const selectOwnedSummaries = createAccountSelector([LIST_COLUMNS.collection.selectEntrySummaries], summaries => {
  const summariesById = new Map()
  summaries.forEach(summary => summariesById.set(summary.id, summary))
  return summariesById
})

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
