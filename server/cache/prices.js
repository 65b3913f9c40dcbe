// Prices: marketplace statistics are cached per currency and suggestions per account. Both are mapped on every read.

import { DAY_MS, PRICE_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'
import { DEFAULT_CONDITION } from '@sleevecase/common/collection.js'
import { mapLowestPrice, mapSuggestions } from '../catalogue/map-release.js'
import { isEntryFresh } from './freshness.js'

const REFUSAL_MAX_AGE_MS = DAY_MS

function getKeys ({ account, releaseId }) {
  return {
    lowestKey: { releaseId, entryType: 'lowestPrice', scope: account.currency },
    suggestionsKey: { releaseId, entryType: 'suggestions', scope: String(account.id), accountId: account.id },
    sellerKey: { accountId: account.id }
  }
}

/** `lowestEntry.body` is null for a release that does not exist. `hasSellerSettings` is null while it is unknown. */
function buildPriceInfo ({ account, releaseId, lowestEntry, suggestionsBody, hasSellerSettings }) {
  const { lowest, currency, numForSale } = mapLowestPrice(lowestEntry.body)
  const isRefused = hasSellerSettings === false
  const hasSuggestions = lowestEntry.body && suggestionsBody && !isRefused
  const suggestions = mapSuggestions(hasSuggestions ? suggestionsBody : {})
  return {
    releaseId,
    lowest,
    currency: currency ?? account.currency,
    numForSale,
    suggested: suggestions.amountsByCondition[DEFAULT_CONDITION] ?? null,
    suggestionsByCondition: suggestions.amountsByCondition,
    suggestionCurrency: suggestions.currency,
    hasSellerSettings: !isRefused,
    fetchedAt: lowestEntry.fetchedAt.toISOString()
  }
}

export function createPrices ({
  clock, cache, cacheEntries, sellerStatusCache, sellerStatuses, releaseApi, profiles, onSuggestionsRefused
}) {
  /** Returns the body, or null when the catalogue refuses suggestions to the account. */
  async function getSuggestionsBody ({ context, releaseId, maxAgeMs, hasSellerSettings }) {
    const { account } = context
    const { suggestionsKey, sellerKey } = getKeys({ account, releaseId })

    async function loadSuggestions () {
      const body = await releaseApi.fetchSuggestions({ context, releaseId })
      if (!body) {
        await sellerStatuses.writeEntry({ key: sellerKey, hasSellerSettings: false })
        await onSuggestionsRefused(account)
      }
      return { body }
    }

    async function loadSellerStatus () {
      const { body } = await loadSuggestions()
      if (body) await cacheEntries.writeEntry({ key: suggestionsKey, body })
      return { hasSellerSettings: body !== null }
    }

    // This call holds the status's lease, so that concurrent jobs of a non-seller cost one refusal in total.
    if (!hasSellerSettings) {
      const statusRequest = { context, key: sellerKey, maxAgeMs: REFUSAL_MAX_AGE_MS, loadEntry: loadSellerStatus }
      const sellerStatus = await sellerStatusCache.getEntry(statusRequest)
      if (!sellerStatus.hasSellerSettings) return null
    }
    const { body } = await cache.getEntry({ context, key: suggestionsKey, maxAgeMs, loadEntry: loadSuggestions })
    return body
  }

  /** Returns the PriceInfo, and calls the catalogue for each of its parts that is not fresh. */
  async function getFreshRecord ({ context, releaseId, maxAgeMs = PRICE_MAX_AGE_MS }) {
    const currency = await profiles.getCurrency({ context })
    const { account } = context
    const { lowestKey, sellerKey } = getKeys({ account, releaseId })
    const loadEntry = async () => ({ body: await releaseApi.fetchMarketplaceStats({ context, releaseId, currency }) })
    const lowestEntry = await cache.getEntry({ context, key: lowestKey, maxAgeMs, loadEntry })
    const { hasSellerSettings } = await sellerStatuses.readEntry(sellerKey)
    if (!lowestEntry.body) return buildPriceInfo({ account, releaseId, lowestEntry, hasSellerSettings })
    const suggestionsBody = await getSuggestionsBody({ context, releaseId, maxAgeMs, hasSellerSettings })
    const isGranted = suggestionsBody !== null
    return buildPriceInfo({ account, releaseId, lowestEntry, suggestionsBody, hasSellerSettings: isGranted })
  }

  async function readCachedRecord ({ account, releaseId }) {
    const { lowestKey, suggestionsKey, sellerKey } = getKeys({ account, releaseId })
    const [lowestEntry, { body: suggestionsBody }, { hasSellerSettings }] = await Promise.all([
      cacheEntries.readEntry(lowestKey),
      cacheEntries.readEntry(suggestionsKey),
      sellerStatuses.readEntry(sellerKey)
    ])
    if (!lowestEntry.fetchedAt) return { entry: lowestEntry, record: null }
    const record = buildPriceInfo({ account, releaseId, lowestEntry, suggestionsBody, hasSellerSettings })
    return { entry: lowestEntry, record }
  }

  async function hasFreshRecord ({ account, releaseId, maxAgeMs }) {
    const { lowestKey, suggestionsKey, sellerKey } = getKeys({ account, releaseId })
    const lowestEntry = await cacheEntries.readMetadata(lowestKey)
    if (!isEntryFresh({ entry: lowestEntry, maxAgeMs, nowMs: clock.now() })) return false
    const { hasSellerSettings } = await sellerStatuses.readEntry(sellerKey)
    const needsSuggestions = lowestEntry.hasBody && hasSellerSettings !== false
    if (!needsSuggestions) return true
    const suggestionsEntry = await cacheEntries.readMetadata(suggestionsKey)
    return isEntryFresh({ entry: suggestionsEntry, maxAgeMs, nowMs: clock.now() })
  }

  return { getFreshRecord, readCachedRecord, hasFreshRecord }
}
