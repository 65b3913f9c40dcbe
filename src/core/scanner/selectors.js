// The result of a scan.
// Saved matches and ownership are read from the current lists, so they follow writes and arriving details.

import { lruMemoize } from '@reduxjs/toolkit'
import { getBarcodeLookupKeys } from '@sleevecase/common/barcodes.js'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { sortByOwnership } from '#core/entities/ownership.js'
import { selectDetailStats } from '#core/entities/selectors.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { selectScannableCount } from '#core/prefetch/selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { addToGroup, areArraysEqual } from '#core/runtime/arrays.js'
import { createAccountSelector, scopeToAccount } from '#core/runtime/memoization.js'

export const DEFERRED_BARCODES_KEY = 'deferredBarcodes'

const NO_DEFERRED_BARCODES = []

export const selectLookup = state => state.scanner.lookup

export const selectDeferredBarcodes = state => selectPreference(state, DEFERRED_BARCODES_KEY) ?? NO_DEFERRED_BARCODES

export const selectBarcodeIndex = createAccountSelector([selectDetailStats], detailStats => {
  const releaseIdsByKey = new Map()
  detailStats.forEach(({ barcodeKeys }, releaseId) => {
    for (let index = 0; index < barcodeKeys.length; index++) addToGroup(releaseIdsByKey, barcodeKeys[index], releaseId)
  })
  return releaseIdsByKey
})

/** Returns the releases, listed or not, whose stored details carry `barcode`. */
export function selectSavedReleaseIds (state, barcode) {
  const releaseIdsByKey = selectBarcodeIndex(state)
  return [...new Set(getBarcodeLookupKeys(barcode).flatMap(key => releaseIdsByKey.get(key) ?? []))]
}

function selectSavedSummaries (state, barcode) {
  const summaries = selectSavedReleaseIds(state, barcode).map(releaseId => selectReleaseSummary(state, releaseId))
  return sortByOwnership(state, summaries.filter(Boolean))
}

function selectUnsavedSearchRows (state, savedSummaries) {
  const isUnsaved = searchRow => !savedSummaries.some(summary => summary.id === searchRow.id)
  return sortByOwnership(state, selectLookup(state).releases.filter(isUnsaved))
}

function createScan ({ barcode, status, errorCode }, savedSummaries, searchRows, uncheckedCount) {
  return { barcode, status, errorCode, savedReleases: savedSummaries, catalogueReleases: searchRows, uncheckedCount }
}

export const selectScan = scopeToAccount(() => {
  const selectStableSummaries = lruMemoize(selectSavedSummaries, { resultEqualityCheck: areArraysEqual })
  const selectStableSearchRows = lruMemoize(selectUnsavedSearchRows, { resultEqualityCheck: areArraysEqual })
  const getScan = lruMemoize(createScan)
  return state => {
    const lookup = selectLookup(state)
    if (lookup === null) return null
    const savedSummaries = selectStableSummaries(state, lookup.barcode)
    const searchRows = selectStableSearchRows(state, savedSummaries)
    const uncheckedCount = selectSummaries(state).size - selectScannableCount(state)
    return getScan(lookup, savedSummaries, searchRows, uncheckedCount)
  }
})
