// The result of a scan. Saved matches and ownership are read from the current lists, so they follow writes and arriving details.

import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { getBarcodeLookupKeys } from '@sleevecase/common/barcodes.js'

import { sortByOwnership } from '#core/entities/ownership.js'
import { selectDetailStats } from '#core/entities/selectors.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { selectCacheProgress } from '#core/prefetch/selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { addToGroup, areArraysEqual } from '#core/runtime/arrays.js'

export const DEFERRED_BARCODES_KEY = 'deferredBarcodes'

const NO_DEFERRED_BARCODES = []

export const selectLookup = state => state.scanner.lookup

export const selectDeferredBarcodes = state => selectPreference(state, DEFERRED_BARCODES_KEY) ?? NO_DEFERRED_BARCODES

export const selectBarcodeIndex = createSelector([selectDetailStats], detailStats => {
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

const selectSavedReleases = lruMemoize((state, barcode) => {
  const releases = selectSavedReleaseIds(state, barcode).map(releaseId => selectReleaseSummary(state, releaseId))
  return sortByOwnership(state, releases.filter(Boolean))
}, { resultEqualityCheck: areArraysEqual })

const selectCatalogueReleases = lruMemoize((state, savedReleases) => {
  const unsavedReleases = selectLookup(state).releases.filter(release => !savedReleases.some(savedRelease => savedRelease.id === release.id))
  return sortByOwnership(state, unsavedReleases)
}, { resultEqualityCheck: areArraysEqual })

const getScan = lruMemoize(({ barcode, status, errorCode }, savedReleases, catalogueReleases, uncheckedCount) =>
  ({ barcode, status, errorCode, savedReleases, catalogueReleases, uncheckedCount }))

export function selectScan (state) {
  const lookup = selectLookup(state)
  if (lookup === null) return null
  const savedReleases = selectSavedReleases(state, lookup.barcode)
  const { releaseCount, detailCount } = selectCacheProgress(state)
  return getScan(lookup, savedReleases, selectCatalogueReleases(state, savedReleases), releaseCount - detailCount)
}
