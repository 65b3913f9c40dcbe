// Checks of credentials, currencies and prices. None of them writes.

import assert from 'node:assert/strict'
import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { getUserPath, IDENTITY_PATH } from '#server/catalogue/client.js'
import { mapLowestPrice, mapSuggestions } from '#server/catalogue/map-release.js'
import { PARAMETER_CURRENCIES } from '#server/catalogue/release-api.js'
import { parseJsonResponse, SellerSettingsError } from '#server/catalogue/responses.js'
import { RELEASE_ID, UNKNOWN_ID } from '../subjects.js'

// Stands for a revoked token, since the suite cannot revoke its own.
const UNKNOWN_CREDENTIALS = { key: 'unknownToken', secret: 'unknownSecret' }

async function readPriceCurrency ({ releaseApi, currency }) {
  return mapLowestPrice(await releaseApi.fetchMarketplaceStats({ releaseId: RELEASE_ID, currency })).currency
}

export const ACCOUNT_CHECKS = {
  async 'an unknown token gets 401 from the identity route, and 401 or 403 from the collection' ({ client, profile }) {
    const sendCall = path => client.sendCall({ credentials: UNKNOWN_CREDENTIALS, path }).then(parseJsonResponse)
    await assert.rejects(sendCall(IDENTITY_PATH), { code: ERROR_CODES.unauthorized })
    await assert.rejects(sendCall(`${getUserPath(profile)}/collection/value`), { code: /^(unauthorized|forbidden)$/ })
  },

  async 'the collection and its value can be read, also when it is empty' ({ collectionApi, profile }) {
    const { itemCount, items } = await collectionApi.fetchFolderPage({ folderId: ALL_FOLDER_ID, page: 1 })
    assert.deepEqual([itemCount, items.length], [profile.collectionCount, profile.collectionCount])
    const { formatted } = await collectionApi.fetchValue()
    return `itemCount=${itemCount}, median=${formatted.median}`
  },

  async "the profile names a currency, which is a price's default" ({ client, releaseApi, profile }) {
    const { curr_abbr: currency } = await client.fetchJson({ path: getUserPath(profile) })
    assert.equal(await readPriceCurrency({ releaseApi }), currency)
    return `currency=${currency}`
  },

  async 'curr_abbr selects each documented currency' ({ releaseApi }) {
    const currencies = []
    for (const currency of PARAMETER_CURRENCIES) currencies.push(await readPriceCurrency({ releaseApi, currency }))
    assert.deepEqual(currencies, PARAMETER_CURRENCIES)
  },

  async 'suggestions have all 8 grades, or are refused for lack of seller settings' ({ releaseApi }) {
    try {
      const body = await releaseApi.fetchSuggestions({ releaseId: RELEASE_ID })
      const { amountsByCondition, currency } = mapSuggestions(body)
      assert.equal(Object.keys(amountsByCondition).length, 8)
      return `hasSellerSettings=true, suggestionCurrency=${currency}`
    } catch (error) {
      if (!(error instanceof SellerSettingsError)) throw error
      return 'hasSellerSettings=false'
    }
  },

  async 'the 404 of an unknown release names it, in the marketplace too' ({ releaseApi, collectionApi }) {
    assert.equal(await releaseApi.fetchRelease({ releaseId: UNKNOWN_ID }), null)
    assert.equal(await releaseApi.fetchMarketplaceStats({ releaseId: UNKNOWN_ID }), null)
    assert.deepEqual(await collectionApi.fetchCopies({ releaseId: UNKNOWN_ID }), [])
  }
}
