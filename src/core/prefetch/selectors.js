// How many of the listed releases have their detail and price, and how many could not be loaded.

import { lruMemoize } from '@reduxjs/toolkit'

import { hasDetailContent } from '#core/entities/details.js'
import { selectSummaries } from '#core/entities/list-selectors.js'
import { isPriceComplete } from '#core/entities/prices.js'
import { selectCurrency, selectDetailStats, selectPrices, selectStoredTables } from '#core/entities/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'

function countListedRecords ({ summaries, table, isCounted }) {
  let count = 0
  table.forEach((record, releaseId) => {
    if (summaries.has(releaseId) && isCounted(record)) count++
  })
  return count
}

function createDetailCounter (isCounted) {
  return createAccountSelector(
    [selectSummaries, selectDetailStats],
    (summaries, table) => countListedRecords({ summaries, table, isCounted })
  )
}

const selectDetailCount = createDetailCounter(Boolean)

/** The listed releases whose barcodes are known. */
export const selectScannableCount = createDetailCounter(hasDetailContent)

export const selectNotFoundCount = state => selectDetailCount(state) - selectScannableCount(state)

const selectPriceCount = createAccountSelector(
  [selectSummaries, selectPrices, selectCurrency],
  (summaries, table, currency) =>
    countListedRecords({ summaries, table, isCounted: price => isPriceComplete(price, currency) })
)

/** A release that the catalogue does not find counts as having its detail and price. */
export const selectCacheProgress = createAccountSelector(
  [
    state => selectSummaries(state).size,
    selectDetailCount,
    selectPriceCount,
    state => state.prefetch.pendingCount,
    state => state.prefetch.estimatedRemainingSeconds
  ],
  (releaseCount, detailCount, priceCount, pendingCount, estimatedRemainingSeconds) =>
    ({ releaseCount, detailCount, priceCount, pendingCount, estimatedRemainingSeconds }),
  { memoize: lruMemoize }
)

/** The jobs that the backend gave up on, of listed releases that still lack their result. */
const selectFailedJobs = createAccountSelector(
  [state => selectStoredTables(state).failedJobs, selectSummaries, selectDetailStats, selectPrices, selectCurrency],
  (failedJobs, summaries, detailStats, prices, currency) => {
    const hasResult = ({ releaseId, resourceType }) =>
      resourceType === 'detail' ? detailStats.has(releaseId) : isPriceComplete(prices.get(releaseId), currency)
    return [...failedJobs.values()].filter(job => summaries.has(job.releaseId) && !hasResult(job))
  }
)

/** Returns whether a listed release has neither a result nor a failure for `resourceType`. */
export function selectIsAwaitingResults (state, resourceType) {
  const { releaseCount, detailCount, priceCount } = selectCacheProgress(state)
  const failedCount = selectFailedJobs(state).filter(job => job.resourceType === resourceType).length
  return (resourceType === 'detail' ? detailCount : priceCount) + failedCount < releaseCount
}

/** The listed releases that the catalogue does not find, or whose detail or price failed. */
export const selectUnloadableCount = createAccountSelector(
  [selectFailedJobs, selectDetailStats, selectNotFoundCount],
  (failedJobs, detailStats, notFoundCount) => {
    const isFound = releaseId => !detailStats.has(releaseId) || hasDetailContent(detailStats.get(releaseId))
    return notFoundCount + new Set(failedJobs.map(job => job.releaseId).filter(isFound)).size
  }
)

export const selectDueChecks = state => state.prefetch.dueChecks
