import { lruMemoize } from '@reduxjs/toolkit'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectCurrency, selectDetailStats, selectPrices } from '#core/entities/selectors.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { selectSync } from '#core/sync/selectors.js'

function countListedRecords (summaries, table) {
  let count = 0
  table.forEach((record, releaseId) => {
    if (summaries.has(releaseId)) count++
  })
  return count
}

export const selectCacheProgress = createAccountSelector(
  [
    state => selectSummaries(state).size,
    createAccountSelector([selectSummaries, selectDetailStats], countListedRecords),
    createAccountSelector([selectSummaries, selectPrices], countListedRecords),
    state => state.prefetch.pendingCount,
    state => state.prefetch.estimatedRemainingSeconds
  ],
  (releaseCount, detailCount, priceCount, pendingCount, estimatedRemainingSeconds) =>
    ({ releaseCount, detailCount, priceCount, pendingCount, estimatedRemainingSeconds }),
  { memoize: lruMemoize }
)

export const selectAddedReleaseIds = state => state.prefetch.addedReleaseIds

/** The lists are queued once per full sync and currency. Returns that revision, or null if it is queued already. */
export function selectUnqueuedRevision (state) {
  const revision = `${selectSync(state).lastSyncAt} ${selectCurrency(state)}`
  return revision === selectPreference(state, PREFERENCE_KEYS.prefetchRevision) ? null : revision
}
