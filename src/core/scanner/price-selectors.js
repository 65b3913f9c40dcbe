// The state of the prices in a scan's result.

import { PRICE_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'

import { selectIsConnected } from '#core/api/selectors.js'
import { isPriceFresh } from '#core/entities/prices.js'
import { selectCurrency, selectPrice } from '#core/entities/selectors.js'
import { selectPriceStatus } from '#core/releases/selectors.js'
import { selectLookup } from './selectors.js'

/**
 * Returns 'idle', 'loading', 'failed' or 'offline' without a stored price. With one, it returns 'loading',
 * 'failedUpdate', 'stale', or 'ready' when there is nothing to request.
 */
export function selectMatchPriceStatus (state, releaseId) {
  const price = selectPrice(state, releaseId)
  const status = selectPriceStatus(state, releaseId)
  if (!selectIsConnected(state)) return price ? 'ready' : 'offline'
  if (status === 'failed' && price) return 'failedUpdate'
  const nowMs = selectLookup(state)?.answeredAtMs
  if (status !== 'ready' || !nowMs) return status
  return isPriceFresh({ price, currency: selectCurrency(state), maxAgeMs: PRICE_MAX_AGE_MS, nowMs }) ? 'ready' : 'stale'
}
