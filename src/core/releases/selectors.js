import { selectStoredTables } from '#core/repository/selectors.js'
import { selectOptimisticTables } from '#core/writes/selectors.js'

/** Map of id to the summary of each owned or wanted release, with its search text and sort keys. */
export const selectSummaries = state => selectOptimisticTables(state).summaries

/** Map of releaseId to the small part of each stored detail. */
export const selectDetailStats = state => selectStoredTables(state).detailStats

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
