// Price suggestions, which are cached per account, and the seller status that decides whether to ask for them.

import { DAY_MS } from '@sleevecase/common/cache-ages.js'
import { SellerSettingsError } from '../catalogue/responses.js'
import { isEntryFresh } from './freshness.js'

/**
 * @typedef {object} Suggestions
 * @property {boolean} isRefused Whether the catalogue refuses suggestions to the account.
 * @property {?object} body Null when they are refused, or when the release does not exist.
 */

const REFUSAL_MAX_AGE_MS = DAY_MS
const REFUSED_SUGGESTIONS = { isRefused: true, body: null }

// No route names the selling currency. Users change it together with the profile's currency, so that is in the scope.
function getSuggestionsKey ({ account, releaseId }) {
  const scope = `${account.id}:${account.currency}`
  return { resourceId: releaseId, entryType: 'suggestions', scope, accountId: account.id }
}

function getStatusKey (account) {
  return { accountId: account.id }
}

export function createSuggestionCache ({
  clock, cache, cacheEntries, sellerStatusCache, sellerStatuses, releaseApi, onSuggestionsRefused
}) {
  async function readIsRefused (account) {
    const { hasSellerSettings } = await sellerStatuses.readEntry(getStatusKey(account))
    return hasSellerSettings === false
  }

  /** Rethrows an `error` that is not a refusal. */
  async function saveRefusal ({ account, error }) {
    if (!(error instanceof SellerSettingsError)) throw error
    const wasRefused = await readIsRefused(account)
    await sellerStatuses.writeEntry({ key: getStatusKey(account), hasSellerSettings: false })
    if (!wasRefused) await onSuggestionsRefused(account)
  }

  /** Requests the release's suggestions whatever is cached. `hasSellerSettings` is null when it does not exist. */
  async function refreshSellerStatus ({ context, releaseId }) {
    const { account } = context
    try {
      const body = await releaseApi.fetchSuggestions({ context, releaseId })
      await cacheEntries.writeEntry({ key: getSuggestionsKey({ account, releaseId }), body })
      if (!body) return { hasSellerSettings: null }
      await sellerStatuses.writeEntry({ key: getStatusKey(account), hasSellerSettings: true })
      return { hasSellerSettings: true }
    } catch (error) {
      await saveRefusal({ account, error })
      return { hasSellerSettings: false }
    }
  }

  // The status's lease makes the concurrent jobs of a non-seller cost one refusal in total.
  async function getSellerStatus ({ context, releaseId }) {
    const key = getStatusKey(context.account)
    const storedStatus = await sellerStatuses.readEntry(key)
    if (storedStatus.hasSellerSettings) return storedStatus
    const loadEntry = () => refreshSellerStatus({ context, releaseId })
    return sellerStatusCache.getEntry({ context, key, maxAgeMs: REFUSAL_MAX_AGE_MS, loadEntry })
  }

  /** Returns the Suggestions, and calls the catalogue unless they or their refusal are fresh. */
  async function getFreshSuggestions ({ context, releaseId, maxAgeMs }) {
    const { hasSellerSettings } = await getSellerStatus({ context, releaseId })
    if (hasSellerSettings === false) return REFUSED_SUGGESTIONS
    const { account } = context
    const key = getSuggestionsKey({ account, releaseId })
    const loadEntry = async () => ({ body: await releaseApi.fetchSuggestions({ context, releaseId }) })
    try {
      const { body } = await cache.getEntry({ context, key, maxAgeMs, loadEntry })
      return { isRefused: false, body }
    } catch (error) {
      await saveRefusal({ account, error })
      return REFUSED_SUGGESTIONS
    }
  }

  /** Returns the Suggestions of any age, with `isMissing` when they are neither cached nor refused. */
  async function readCachedSuggestions ({ account, releaseId }) {
    const key = getSuggestionsKey({ account, releaseId })
    const [isRefused, { body, fetchedAt }] = await Promise.all([readIsRefused(account), cacheEntries.readEntry(key)])
    return isRefused ? REFUSED_SUGGESTIONS : { isRefused, body, isMissing: fetchedAt === null }
  }

  /** A refusal of any age counts as fresh. */
  async function hasFreshSuggestions ({ account, releaseId, maxAgeMs }) {
    if (await readIsRefused(account)) return true
    const entry = await cacheEntries.readMetadata(getSuggestionsKey({ account, releaseId }))
    return isEntryFresh({ entry, maxAgeMs, nowMs: clock.now() })
  }

  return { readIsRefused, refreshSellerStatus, getFreshSuggestions, readCachedSuggestions, hasFreshSuggestions }
}
