// How much of what the listed releases need is stored, and how many could not be loaded.

import { lruMemoize } from '@reduxjs/toolkit'

import { hasCatalogueAnswer, hasDetailContent } from '#core/entities/details.js'
import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectMasterChecksum } from '#core/entities/masters.js'
import { isPriceComplete } from '#core/entities/prices.js'
import {
  selectCurrency, selectDetailStats, selectHasSynced, selectPrices, selectStoredTables
} from '#core/entities/selectors.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'

const selectDetailCounts = createAccountSelector([selectSummaries, selectDetailStats], (summaries, detailStats) => {
  const counts = { detailCount: 0, scannableCount: 0, communityCount: 0 }
  detailStats.forEach((stats, releaseId) => {
    if (!summaries.has(releaseId)) return
    counts.detailCount++
    if (hasDetailContent(stats)) counts.scannableCount++
    if (hasCatalogueAnswer(stats)) counts.communityCount++
  })
  return counts
})

/** The listed releases whose barcodes and tracks are known. */
export const selectScannableCount = state => selectDetailCounts(state).scannableCount

export const selectNotFoundCount = state => selectDetailCounts(state).detailCount - selectScannableCount(state)

const selectPriceCount = createAccountSelector(
  [selectSummaries, selectPrices, selectCurrency],
  (summaries, prices, currency) => {
    let priceCount = 0
    prices.forEach((price, releaseId) => {
      if (summaries.has(releaseId) && isPriceComplete(price, currency)) priceCount++
    })
    return priceCount
  }
)

/**
 * `communityCount` is the number of releases with have and want counts. A release that the catalogue does not find
 * counts as having everything.
 */
export const selectCacheProgress = createAccountSelector(
  [
    state => selectSummaries(state).size,
    selectDetailCounts,
    selectPriceCount,
    state => state.prefetch.missingCount,
    state => state.prefetch.estimatedRemainingSeconds
  ],
  (releaseCount, { detailCount, communityCount }, priceCount, missingCount, estimatedRemainingSeconds) =>
    ({ releaseCount, detailCount, communityCount, priceCount, missingCount, estimatedRemainingSeconds }),
  { memoize: lruMemoize }
)

/** The jobs that the backend gave up on, of listed releases that still lack their result. */
const selectFailedJobs = createAccountSelector(
  [state => selectStoredTables(state).failedJobs, selectSummaries, selectDetailStats, selectPrices, selectCurrency],
  (failedJobs, summaries, detailStats, prices, currency) => {
    const hasResult = ({ releaseId, resourceType }) => resourceType === 'detail'
      ? hasCatalogueAnswer(detailStats.get(releaseId))
      : isPriceComplete(prices.get(releaseId), currency)
    return [...failedJobs.values()].filter(job => summaries.has(job.releaseId) && !hasResult(job))
  }
)

export const selectHasMirror = state => selectPreference(state, PREFERENCE_KEYS.hasMirror) ?? false

/** The date of the mirror in which every listed master has been looked up, or null. */
export function selectPressingsDate (state) {
  const { masterCoverage } = selectStoredTables(state)
  return masterCoverage.size === 0 ? null : masterCoverage.get(selectMasterChecksum(state))?.mirrorDate ?? null
}

/**
 * Returns the first kind of data for which a listed release has neither a result nor a failure: 'details',
 * 'pressings', 'prices' or 'community'. Returns null when nothing is awaited. A stale value is not awaited.
 */
export function selectAwaitedData (state) {
  const { releaseCount, detailCount, priceCount, communityCount } = selectCacheProgress(state)
  const findFailedJobs = resourceType => selectFailedJobs(state).filter(job => job.resourceType === resourceType)
  const failedDetailJobs = findFailedJobs('detail')
  const absentDetailCount = failedDetailJobs.filter(job => !selectDetailStats(state).has(job.releaseId)).length
  if (!selectHasSynced(state) || detailCount + absentDetailCount < releaseCount) return 'details'
  if (selectHasMirror(state) && selectPressingsDate(state) === null) return 'pressings'
  if (priceCount + findFailedJobs('price').length < releaseCount) return 'prices'
  return communityCount + failedDetailJobs.length < releaseCount ? 'community' : null
}

/** Whether a scan or a search finds every listed release that the catalogue has, without a connection. */
export function selectCanAnswerOffline (state) {
  const { releaseCount, detailCount } = selectCacheProgress(state)
  return selectHasSynced(state) && detailCount === releaseCount && selectAwaitedData(state) !== 'pressings'
}

/** Whether a lookup or a queued job is fetching data that the phone lacks. */
export function selectIsFetchingMissingData (state) {
  const { missingCount, runningLookups } = state.prefetch
  return (missingCount > 0 || runningLookups.detail || runningLookups.master) && selectAwaitedData(state) !== null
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
