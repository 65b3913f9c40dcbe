// The result of a scan. Saved matches and ownership are read from the current lists, so they follow writes and arriving details.

import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { getBarcodeLookupKeys } from '@sleevecase/common/barcodes.js'

import { addToGroup, areArraysEqual } from '#core/lists/arrays.js'
import { selectOwnership } from '#core/ownership/selectors.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { selectReadiness } from '#core/prefetch/selectors.js'
import { selectDetailStats, selectReleaseSummary } from '#core/releases/selectors.js'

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

function selectOwnershipRank (state, release) {
  const { copies, wantItem, ownedPressings, wantedPressings } = selectOwnership(state, release)
  return [copies.length > 0, wantItem !== null, ownedPressings.length > 0, wantedPressings.length > 0, true].indexOf(true)
}

function sortByOwnership (state, releases) {
  return releases
    .map((release, index) => ({ release, index, rank: selectOwnershipRank(state, release) }))
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({ release }) => release)
}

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
  const { releaseCount, detailCount } = selectReadiness(state)
  return getScan(lookup, savedReleases, selectCatalogueReleases(state, savedReleases), releaseCount - detailCount)
}
