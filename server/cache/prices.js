// Prices: marketplace statistics, cached per currency, with the account's suggestions. Both are mapped on every read.

import { PRICE_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'
import { DEFAULT_CONDITION } from '@sleevecase/common/collection.js'
import { mapLowestPrice, mapSuggestions } from '../catalogue/map-release.js'
import { isEntryFresh } from './freshness.js'

function getLowestKey ({ releaseId, currency }) {
  return { resourceId: releaseId, entryType: 'lowestPrice', scope: currency }
}

/** `lowestEntry.body` is null for a release that does not exist. */
function buildPriceInfo ({ account, releaseId, lowestEntry, suggestions: { isRefused, body } }) {
  const { lowest, currency, numForSale } = mapLowestPrice(lowestEntry.body)
  const hasSuggestions = lowestEntry.hasBody && body !== null
  const { amountsByCondition, currency: suggestionCurrency } = mapSuggestions(hasSuggestions ? body : {})
  return {
    releaseId,
    lowest,
    currency: currency ?? account.currency,
    numForSale,
    suggested: amountsByCondition[DEFAULT_CONDITION] ?? null,
    suggestionsByCondition: amountsByCondition,
    suggestionCurrency,
    hasSellerSettings: !isRefused,
    fetchedAt: lowestEntry.fetchedAt.toISOString()
  }
}

export function createPrices ({ clock, cache, cacheEntries, suggestionCache, releaseApi, profiles }) {
  // A currency that `curr_abbr` cannot select follows the user's setting, which may have changed since GET /me.
  async function getLowestEntry ({ context, releaseId, maxAgeMs }) {
    const currency = await profiles.getCurrency({ context })

    async function loadEntry () {
      const body = await releaseApi.fetchMarketplaceStats({ context, releaseId, currency })
      const responseCurrency = mapLowestPrice(body).currency ?? currency
      if (responseCurrency === currency) return { body }
      await profiles.saveCurrency({ context, currency: responseCurrency })
      return { body, key: getLowestKey({ releaseId, currency: responseCurrency }) }
    }

    return cache.getEntry({ context, key: getLowestKey({ releaseId, currency }), maxAgeMs, loadEntry })
  }

  /** Returns the PriceInfo, and calls the catalogue for each of its parts that is not fresh. */
  async function getFreshRecord ({ context, releaseId, maxAgeMs = PRICE_MAX_AGE_MS }) {
    const { account } = context
    const lowestEntry = await getLowestEntry({ context, releaseId, maxAgeMs })
    const suggestions = lowestEntry.hasBody
      ? await suggestionCache.getFreshSuggestions({ context, releaseId, maxAgeMs })
      : { isRefused: await suggestionCache.readIsRefused(account), body: null }
    return buildPriceInfo({ account, releaseId, lowestEntry, suggestions })
  }

  async function readCachedRecord ({ account, releaseId }) {
    const [lowestEntry, suggestions] = await Promise.all([
      cacheEntries.readEntry(getLowestKey({ releaseId, currency: account.currency })),
      suggestionCache.readCachedSuggestions({ account, releaseId })
    ])
    const lacksSuggestions = lowestEntry.hasBody && suggestions.isMissing
    const isCached = lowestEntry.fetchedAt !== null && !lacksSuggestions
    const record = isCached ? buildPriceInfo({ account, releaseId, lowestEntry, suggestions }) : null
    return { entry: lowestEntry, isCached, record }
  }

  async function hasFreshRecord ({ account, releaseId, maxAgeMs }) {
    const lowestEntry = await cacheEntries.readMetadata(getLowestKey({ releaseId, currency: account.currency }))
    if (!isEntryFresh({ entry: lowestEntry, maxAgeMs, nowMs: clock.now() })) return false
    return !lowestEntry.hasBody || suggestionCache.hasFreshSuggestions({ account, releaseId, maxAgeMs })
  }

  return { getFreshRecord, readCachedRecord, hasFreshRecord, refreshSellerStatus: suggestionCache.refreshSellerStatus }
}
