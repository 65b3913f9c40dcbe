// Open releases, and the summaries of releases on and off the lists.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { selectFailedActions, selectSummaries } from '#core/entities/list-selectors.js'
import { mergeRelease } from '#core/entities/release-shapes.js'
import { selectMasters, selectPrices, selectStoredTables } from '#core/entities/selectors.js'

const getMergedRelease = weakMapMemoize((summary, detail) => mergeRelease({ summary, details: [detail] }))

const selectOpenRelease = (state, releaseId) => state.releases.openReleases[releaseId]

export const selectOpenReleaseIds = state => Object.keys(state.releases.openReleases).map(Number)
export const selectIsReleaseClosed = (state, releaseId) => !selectOpenRelease(state, releaseId)
export const selectReleaseDetail = (state, releaseId) => selectOpenRelease(state, releaseId)?.detail ?? null
export const selectPalette = (state, releaseId) => selectOpenRelease(state, releaseId)?.palette ?? null

export function selectHasReadStoredDetail (state, releaseId) {
  return selectOpenRelease(state, releaseId)?.hasReadStoredDetail ?? false
}

/** Returns at least a ReleaseSummary of any release that the app has shown, listed or not. */
export function selectReleaseSummary (state, releaseId) {
  return selectSummaries(state).get(releaseId) ??
    state.releases.catalogueSummaries.get(releaseId) ??
    selectFailedActions(state).find(action => action.releaseId === releaseId)?.release ??
    selectReleaseDetail(state, releaseId)
}

/** What is known of an open release. It is only a summary or a search row until the detail is loaded. */
export function selectRelease (state, releaseId) {
  const syncedSummary = selectStoredTables(state).summaries.get(releaseId)
  const mergedRelease = getMergedRelease(syncedSummary, selectReleaseDetail(state, releaseId))
  return mergedRelease ?? selectReleaseSummary(state, releaseId)
}

/** Returns the `{ originalYear, versionCount }` of a listed album or of an open release's album, or null. */
export function selectReleaseMaster (state, { id, masterId }) {
  return selectMasters(state).get(masterId) ?? selectOpenRelease(state, id)?.master ?? null
}

/** Returns the year of the album's first pressing, or null when that is unknown or not before the year of `release`. */
export function selectEarlierReleaseYear (state, release) {
  const originalYear = selectReleaseMaster(state, release)?.originalYear
  return originalYear && originalYear < (release.year || Infinity) ? originalYear : null
}

/** A stale detail is 'ready' whatever happens to its refresh. */
export function selectDetailStatus (state, releaseId) {
  return selectReleaseDetail(state, releaseId) ? 'ready' : selectOpenRelease(state, releaseId)?.status ?? 'idle'
}

/** With 'loading' and 'failed', selectPrice may still return a stale price. */
export function selectPriceStatus (state, releaseId) {
  return state.prices.requestStatuses[releaseId] ?? (selectPrices(state).has(releaseId) ? 'ready' : 'idle')
}
