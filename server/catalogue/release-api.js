// The catalogue's release and marketplace calls, which return checked bodies for the cache.
// Null is a final answer; a transient failure always throws.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ignoreNotFound } from '../shared/errors.js'
import { checkMarketplaceStats, checkRelease, checkSuggestions } from './body-checks.js'
import { trimReleaseBody } from './release-body.js'

// The documented values of `curr_abbr`. Without the parameter, the catalogue uses the user's own currency.
const PARAMETER_CURRENCIES = ['USD', 'GBP', 'EUR', 'CAD', 'AUD', 'JPY', 'CHF', 'MXN', 'BRL', 'NZD', 'SEK', 'ZAR']
const REFUSAL_CODES = [ERROR_CODES.forbidden, ERROR_CODES.catalogueRejected]

export function createReleaseApi ({ client }) {
  /** Returns null when the release does not exist. A merged release keeps the requested id, which lists refer to. */
  async function fetchRelease ({ context, releaseId }) {
    const body = await client.fetchJson({ context, path: `/releases/${releaseId}` }).then(checkRelease, ignoreNotFound)
    return body && trimReleaseBody({ ...body, id: releaseId })
  }

  /** Returns null when the release does not exist. */
  function fetchMarketplaceStats ({ context, releaseId, currency }) {
    const path = `/marketplace/stats/${releaseId}`
    const query = PARAMETER_CURRENCIES.includes(currency) ? { curr_abbr: currency } : {}
    return client.fetchJson({ context, path, query }).then(checkMarketplaceStats, ignoreNotFound)
  }

  /** Returns null when the catalogue refuses suggestions to this account. */
  async function fetchSuggestions ({ context, releaseId }) {
    try {
      const request = { context, path: `/marketplace/price_suggestions/${releaseId}`, isUnauthorizedAmbiguous: true }
      return await client.fetchJson(request).then(checkSuggestions, ignoreNotFound) ?? {}
    } catch (error) {
      if (REFUSAL_CODES.includes(error.code)) return null
      throw error
    }
  }

  return { fetchRelease, fetchMarketplaceStats, fetchSuggestions }
}
