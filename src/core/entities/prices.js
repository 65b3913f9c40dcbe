// Decides when a stored price is stale and when a received price replaces it.

import { isFresh } from '@sleevecase/common/cache-ages.js'

import { selectCurrency, selectPrices } from './selectors.js'
import { addPriceKeys } from './stored-keys.js'
import { addRecordVersion, isRecordCurrent } from './tables.js'

/** A price in a former currency, or from before the user filled in seller settings, is shown but must be replaced. */
export function isPriceComplete (price, currency) {
  return Boolean(price) && price.currency === currency && !price.areSuggestionsDue
}

export function isPriceFresh ({ price, currency, maxAgeMs, nowMs }) {
  if (!isPriceComplete(price, currency) || !isRecordCurrent('prices', price)) return false
  return isFresh({ fetchedAt: price.fetchedAt, maxAgeMs, nowMs })
}

// A prefetch result can arrive after a newer on-demand response, or after a change of currency.
function isOutdated ({ price, storedPrice, currency }) {
  if (price.currency !== storedPrice.currency) return storedPrice.currency === currency
  return Date.parse(price.fetchedAt) < Date.parse(storedPrice.fetchedAt)
}

function getPreviousLowest ({ price, storedPrice }) {
  if (price.currency !== storedPrice?.currency) return null
  return price.fetchedAt === storedPrice.fetchedAt ? storedPrice.previousLowest : storedPrice.lowest
}

/** Returns the records to upsert for the received `prices`. */
export function createPriceRecords (state, prices) {
  const currency = selectCurrency(state)
  return prices.flatMap(price => {
    const storedPrice = selectPrices(state).get(price.releaseId)
    if (storedPrice && isOutdated({ price, storedPrice, currency })) return []
    const previousLowest = getPreviousLowest({ price, storedPrice })
    return addRecordVersion('prices', addPriceKeys({ ...price, previousLowest }))
  })
}
