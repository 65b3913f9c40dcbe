// The catalogue's release and marketplace calls. Null is a final answer; a transient failure always throws.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ignoreNotFound } from '../shared/errors.js'
import { checkMarketplaceStats, checkRelease, checkSuggestions } from './body-checks.js'
import { mapRelease, mapSuggestions } from './map-release.js'

// The documented values of `curr_abbr`. Without the parameter, the catalogue uses the user's own currency.
const PARAMETER_CURRENCIES = ['USD', 'GBP', 'EUR', 'CAD', 'AUD', 'JPY', 'CHF', 'MXN', 'BRL', 'NZD', 'SEK', 'ZAR']
const REFUSAL_CODES = [ERROR_CODES.forbidden, ERROR_CODES.catalogueRejected]

export function createReleaseApi ({ client }) {
  /** Returns null when the release does not exist. A merged release keeps the requested id, which the lists refer to. */
  async function fetchRelease ({ context, releaseId }) {
    const body = await client.fetchJson({ context, path: `/releases/${releaseId}` }).then(checkRelease, ignoreNotFound)
    return body && mapRelease({ ...body, id: releaseId })
  }

  /** Returns null when the release does not exist. */
  async function fetchLowestPrice ({ context, releaseId, currency }) {
    const query = PARAMETER_CURRENCIES.includes(currency) ? { curr_abbr: currency } : {}
    const body = await client.fetchJson({ context, path: `/marketplace/stats/${releaseId}`, query }).then(checkMarketplaceStats, ignoreNotFound)
    return body && { lowest: body.lowest_price?.value || null, currency: body.lowest_price?.currency ?? currency, numForSale: body.num_for_sale ?? 0 }
  }

  /** Returns null when the catalogue refuses suggestions to this account. */
  async function fetchSuggestions ({ context, releaseId }) {
    try {
      const request = { context, path: `/marketplace/price_suggestions/${releaseId}`, isUnauthorizedAmbiguous: true }
      return mapSuggestions(await client.fetchJson(request).then(checkSuggestions, ignoreNotFound) ?? {})
    } catch (error) {
      if (REFUSAL_CODES.includes(error.code)) return null
      throw error
    }
  }

  return { fetchRelease, fetchLowestPrice, fetchSuggestions }
}
