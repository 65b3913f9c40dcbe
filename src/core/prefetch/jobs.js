// Decides which details and prices the backend should fetch.

import { NOT_FOUND_MAX_AGE_MS, OWNED_PRICE_MAX_AGE_MS, PRICE_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'

import { getOwnedReleaseIds } from '#core/entities/copies.js'
import { getDetailMaxAgeMs, hasCatalogueAnswer, isDetailFresh } from '#core/entities/details.js'
import { isPriceComplete, isPriceFresh } from '#core/entities/prices.js'
import { getRarityScore } from '#core/entities/rarity.js'

function createDetailJob ({ releaseId, stats, isOwned, nowMs }) {
  if (isDetailFresh({ stats, nowMs })) return null
  const isRefresh = hasCatalogueAnswer(stats)
  return {
    releaseId,
    listType: isOwned ? 'collection' : 'wantlist',
    resourceType: 'detail',
    isRefresh,
    isMirrored: stats?.isFromMirror,
    relativeAge: isRefresh ? (nowMs - Date.parse(stats.detailCachedAt)) / getDetailMaxAgeMs(stats) : 0
  }
}

// Rare releases decide the list of the most valuable ones, so without a price they go first.
function getPriceImportance ({ price, stats }) {
  return price?.maxAmount ?? 1 - ((stats && getRarityScore(stats)) ?? 1)
}

function createPriceJob ({ releaseId, stats, price, isWanted, currency, nowMs }) {
  const listMaxAgeMs = isWanted ? PRICE_MAX_AGE_MS : OWNED_PRICE_MAX_AGE_MS
  // The price of a release that was not found is empty, and expires with that answer.
  const maxAgeMs = stats?.isNotFound ? NOT_FOUND_MAX_AGE_MS : listMaxAgeMs
  if (isPriceFresh({ price, currency, maxAgeMs, nowMs })) return null
  const isRefresh = isPriceComplete(price, currency)
  return {
    releaseId,
    listType: isWanted ? 'wantlist' : 'collection',
    resourceType: 'price',
    isRefresh,
    relativeAge: isRefresh ? (nowMs - Date.parse(price.fetchedAt)) / maxAgeMs : 0,
    importance: getPriceImportance({ price, stats })
  }
}

/** Returns a PrefetchJob for each missing or stale resource of `releaseIds`, which are listed. */
export function findDueJobs ({ tables, releaseIds, currency, nowMs }) {
  const ownedIds = getOwnedReleaseIds(tables.collectionItems)
  const jobs = []
  for (const releaseId of releaseIds) {
    const stats = tables.detailStats.get(releaseId)
    const price = tables.prices.get(releaseId)
    jobs.push(createDetailJob({ releaseId, stats, isOwned: ownedIds.has(releaseId), nowMs }))
    jobs.push(createPriceJob({ releaseId, stats, price, isWanted: tables.wantItems.has(releaseId), currency, nowMs }))
  }
  return jobs.filter(Boolean)
}
