// Prices: the lowest price is cached per currency, suggestions and the seller status per account.

import { DAY_MS, PRICE_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'
import { DEFAULT_CONDITION } from '@sleevecase/common/collection.js'

const SELLER_SETTINGS_RECHECK_MS = DAY_MS

function getAccountKey ({ account, entryType, releaseId = 0 }) {
  return { releaseId, entryType, scope: String(account.id), accountId: account.id }
}

/** `lowestEntry.data` is null for a release that does not exist. `isRefused` is true once the catalogue has refused suggestions. */
export function buildPriceInfo ({ releaseId, currency, lowestEntry, suggestions, isRefused }) {
  const usableSuggestions = isRefused ? null : suggestions
  return {
    releaseId,
    lowest: null,
    currency,
    numForSale: 0,
    ...lowestEntry.data,
    suggested: usableSuggestions?.amountsByCondition[DEFAULT_CONDITION] ?? null,
    suggestionsByCondition: usableSuggestions?.amountsByCondition ?? {},
    suggestionCurrency: usableSuggestions?.currency ?? null,
    hasSellerSettings: !isRefused,
    fetchedAt: lowestEntry.fetchedAt.toISOString()
  }
}

export function createPrices ({ cache, cacheEntries, releaseApi, profiles, onSuggestionsRefused }) {
  /** Returns null when the catalogue refuses suggestions to the account. */
  async function getSuggestions ({ context, releaseId, maxAgeMs, settingsKey, isKnownSeller }) {
    const key = getAccountKey({ account: context.account, entryType: 'suggestions', releaseId })

    // The first call goes through the sellerSettings entry, so that concurrent jobs of a non-seller cost one refusal in total.
    async function loadSellerSettings () {
      const data = await releaseApi.fetchSuggestions({ context, releaseId })
      if (data) await cacheEntries.writeEntry({ key, data })
      else await recordRefusal()
      return { data: data && {} }
    }

    async function loadSuggestions () {
      const data = await releaseApi.fetchSuggestions({ context, releaseId })
      if (!data) await recordRefusal()
      return { data }
    }

    async function recordRefusal () {
      await cacheEntries.writeEntry({ key: settingsKey, data: null })
      await onSuggestionsRefused({ accountId: context.account.id })
    }

    if (!isKnownSeller) {
      const settings = await cache.getEntry({ context, key: settingsKey, maxAgeMs: SELLER_SETTINGS_RECHECK_MS, loadEntry: loadSellerSettings })
      if (!settings.data) return null
    }
    return (await cache.getEntry({ context, key, maxAgeMs, loadEntry: loadSuggestions })).data
  }

  async function getPrice ({ context, releaseId, maxAgeMs = PRICE_MAX_AGE_MS }) {
    const currency = await profiles.getCurrency({ context })
    const lowestEntry = await cache.getEntry({
      context,
      key: { releaseId, entryType: 'lowestPrice', scope: currency },
      maxAgeMs,
      loadEntry: async () => ({ data: await releaseApi.fetchLowestPrice({ context, releaseId, currency }) })
    })
    const settingsKey = getAccountKey({ account: context.account, entryType: 'sellerSettings' })
    const settings = await cacheEntries.readEntry(settingsKey)
    const isKnownSeller = settings.data !== null
    if (!lowestEntry.data) {
      return buildPriceInfo({ releaseId, currency, lowestEntry, suggestions: null, isRefused: settings.fetchedAt !== null && !isKnownSeller })
    }
    const suggestions = await getSuggestions({ context, releaseId, maxAgeMs, settingsKey, isKnownSeller })
    return buildPriceInfo({ releaseId, currency, lowestEntry, suggestions, isRefused: suggestions === null })
  }

  return { getPrice }
}
