import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectPrices } from '#core/entities/selectors.js'

export const selectOpenReleaseIds = state => Object.keys(state.releases.openReleases).map(Number)
export const selectReleaseDetail = (state, releaseId) => state.releases.openReleases[releaseId]?.detail ?? null
export const selectPalette = (state, releaseId) => state.releases.openReleases[releaseId]?.palette ?? null
export const selectHasReadStoredDetail = (state, releaseId) => state.releases.openReleases[releaseId]?.hasReadStoredDetail ?? false

export function selectReleaseSummary (state, releaseId) {
  return selectSummaries(state).get(releaseId) ?? state.releases.catalogueSummaries.get(releaseId) ?? selectReleaseDetail(state, releaseId)
}

/** A stale detail is 'ready' whatever happens to its refresh. */
export function selectDetailStatus (state, releaseId) {
  return selectReleaseDetail(state, releaseId) ? 'ready' : state.releases.openReleases[releaseId]?.status ?? 'idle'
}

/** With 'loading' and 'failed', selectPrice may still return a stale price. */
export function selectPriceStatus (state, releaseId) {
  return state.prices.requestStatuses[releaseId] ?? (selectPrices(state).has(releaseId) ? 'ready' : 'idle')
}
