// Builds the cache of each resource type. Routes and prefetch read cached details and prices only through these.

import { createCacheEntries } from './cache-entries.js'
import { createDetails } from './details.js'
import { createPrices } from './prices.js'
import { createReadThroughCache } from './read-through-cache.js'
import { createSellerStatuses } from './seller-statuses.js'
import { createSuggestionCache } from './suggestions.js'

/**
 * A record is a Release or a PriceInfo. Concurrent calls share their queries.
 *
 * @typedef {object} RecordCache
 * @property {Function} getFreshRecord `({ context, releaseId, maxAgeMs })` returns the record. Only this function
 *   calls the catalogue.
 * @property {Function} hasFreshRecord `({ account, releaseId, maxAgeMs })` reads no body.
 * @property {Function} readCachedRecord `({ account, releaseId })` returns `{ entry, isCached, record }` of any age.
 *   `entry` is the CacheEntry of the detail or of the lowest price. `isCached` is false when any part is missing.
 */

/** Returns a RecordCache for each resource type. */
export function createRecordCaches ({ config, database, clock, client, releaseApi, profiles, onSuggestionsRefused }) {
  const cacheEntries = createCacheEntries({ database, clock })
  const sellerStatuses = createSellerStatuses({ database, clock })
  const cache = createReadThroughCache({ config, clock, client, store: cacheEntries })
  const sellerStatusCache = createReadThroughCache({ config, clock, client, store: sellerStatuses })
  const dependencies = { clock, cache, cacheEntries, releaseApi }
  const sellerDependencies = { sellerStatusCache, sellerStatuses, onSuggestionsRefused }
  const suggestionCache = createSuggestionCache({ ...dependencies, ...sellerDependencies })
  return {
    detail: createDetails(dependencies),
    price: createPrices({ ...dependencies, suggestionCache, profiles })
  }
}
