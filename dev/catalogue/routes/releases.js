// Release details, marketplace statistics and price suggestions.

import { createApiError } from '../errors.js'
import { requireAccount } from '../oauth/authentication.js'
import { isSupportedCurrency, serializePriceSuggestions, serializeStats } from '../serializers/prices.js'
import { serializeReleaseDetail } from '../serializers/releases.js'

export async function registerReleaseRoutes (app, { settings, store }) {
  const getRelease = request => store.getRelease(Number(request.params.releaseId))
  const getBuyerCurrency = request => request.headers.authorization ? requireAccount(request).currency : 'USD'

  app.get('/releases/:releaseId', async request => {
    const currency = getBuyerCurrency(request)
    return serializeReleaseDetail({ release: getRelease(request), currency, publicUrl: settings.publicUrl })
  })

  app.get('/marketplace/stats/:releaseId', async request => {
    const currency = [request.query.curr_abbr, getBuyerCurrency(request), 'USD'].find(isSupportedCurrency)
    return serializeStats({ release: getRelease(request), currency })
  })

  app.get('/marketplace/price_suggestions/:releaseId', async request => {
    const { hasSellerSettings, sellerCurrency } = requireAccount(request)
    if (!hasSellerSettings) throw createApiError('missingSellerSettings')
    return serializePriceSuggestions({ release: getRelease(request), currency: sellerCurrency })
  })
}
