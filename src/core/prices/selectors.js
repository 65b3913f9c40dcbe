import { selectStoredTables } from '#core/repository/selectors.js'

/** Map of releaseId to PriceInfo with `previousLowest`. */
export const selectPrices = state => selectStoredTables(state).prices

export const selectPrice = (state, releaseId) => selectPrices(state).get(releaseId) ?? null

/** With 'loading' and 'failed', selectPrice may still return a stale price. */
export function selectPriceStatus (state, releaseId) {
  return state.prices.requestStatuses[releaseId] ?? (selectPrices(state).has(releaseId) ? 'ready' : 'idle')
}
