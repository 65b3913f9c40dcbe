// The catalogue's release and marketplace calls, which return checked bodies for the cache.
// Null means that the release does not exist; a transient failure always throws.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { checkMarketplaceStats, checkRelease, checkSuggestions } from './body-checks.js'
import { trimReleaseBody } from './release-body.js'
import { ignoreUnknownEntity, SellerSettingsError } from './responses.js'

// The documented values of `curr_abbr`. Without the parameter, the catalogue uses the user's own currency.
export const PARAMETER_CURRENCIES = ['USD', 'GBP', 'EUR', 'CAD', 'AUD', 'JPY', 'CHF', 'MXN', 'BRL', 'NZD', 'SEK', 'ZAR']
const REFUSAL_CODES = [ERROR_CODES.forbidden, ERROR_CODES.catalogueRejected]

export function createReleaseApi ({ client }) {
  /** A merged release keeps the requested id, which lists refer to. */
  async function fetchRelease ({ context, releaseId }) {
    const path = `/releases/${releaseId}`
    const body = await client.fetchJson({ context, path }).then(checkRelease, ignoreUnknownEntity)
    return body && trimReleaseBody({ ...body, id: releaseId })
  }

  function fetchMarketplaceStats ({ context, releaseId, currency }) {
    const path = `/marketplace/stats/${releaseId}`
    const query = PARAMETER_CURRENCIES.includes(currency) ? { curr_abbr: currency } : {}
    return client.fetchJson({ context, path, query }).then(checkMarketplaceStats, ignoreUnknownEntity)
  }

  /** Throws a SellerSettingsError when the catalogue refuses suggestions to this account. */
  async function fetchSuggestions ({ context, releaseId }) {
    try {
      const request = { context, path: `/marketplace/price_suggestions/${releaseId}`, isUnauthorizedAmbiguous: true }
      return await client.fetchJson(request).then(checkSuggestions, ignoreUnknownEntity)
    } catch (error) {
      throw REFUSAL_CODES.includes(error.code) ? new SellerSettingsError() : error
    }
  }

  return { fetchRelease, fetchMarketplaceStats, fetchSuggestions }
}
