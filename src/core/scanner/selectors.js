// The result of a scan.
// Saved matches and ownership are read from the current lists, so they follow writes and arriving details.

import { lruMemoize } from '@reduxjs/toolkit'
import { getBarcodeLookupKeys, parseBarcode } from '@sleevecase/common/barcodes.js'

import { carriesCode, haveOneTitle, listBarcodes } from '#core/catalogue/codes.js'
import { selectSummaries } from '#core/entities/list-selectors.js'
import { listRelations, selectOwnership, sortByOwnership } from '#core/entities/ownership.js'
import { selectDetailStats } from '#core/entities/selectors.js'
import { selectPressingsDate, selectScannableCount } from '#core/prefetch/selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { addToGroup, areArraysEqual } from '#core/runtime/arrays.js'
import { createAccountSelector, scopeToAccount } from '#core/runtime/memoization.js'
import { searchRevision, selectReleaseIndex } from '#core/search/selectors.js'

/**
 * @typedef {object} Scan Also has `code`, `status`, `errorCode` and `storageStatus` of the lookup.
 * @property {ReleaseSummary[]} savedReleases The matches that the phone holds.
 * @property {SearchRow[]} catalogueReleases The catalogue's further matches.
 * @property {Pressing[]} storedPressings Further matches that only the stored data of a listed master knows.
 * @property {?string} verdict The closest relation of any match to the lists, as listRelations names it.
 * @property {?(ReleaseSummary | Pressing)} closestMatch
 * @property {?ReleaseSummary} album The listed release on which the verdict rests. Without a verdict, the first of
 *   several matches that have one title.
 * @property {number} matchCount
 * @property {boolean} isPressingIdentified Whether `closestMatch` is known to be the only release with the code.
 * @property {ReleaseSummary[]} ownedPressings Owned pressings of the matches' masters that are no match themselves.
 * @property {ReleaseSummary[]} wantedPressings
 * @property {ReleaseSummary[]} similarReleases What Search or the catalogue finds for typed text that is no match.
 * @property {number} uncheckedCount The listed releases whose barcodes are unknown.
 * @property {?string} pressingsDate Null unless the barcodes of all other pressings are stored.
 */

const MAX_SIMILAR_SUMMARY_COUNT = 20

export const selectLookup = state => state.scanner.lookup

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

export function selectBarcodeMatchIds (state, code) {
  return listBarcodes(code).flatMap(barcode => selectSavedReleaseIds(state, barcode))
}

function findTypedMatches (revision, summaries, code) {
  const { documentIds, releaseIds } = revision ? searchRevision(revision, code.text) : { documentIds: [] }
  const foundSummaries = documentIds.flatMap(documentId => summaries.get(releaseIds[documentId]) ?? [])
  return {
    equalSummaries: foundSummaries.filter(release => carriesCode({ release, code })),
    similarSummaries: foundSummaries.slice(0, MAX_SIMILAR_SUMMARY_COUNT)
  }
}

/** (state, code) → the listed releases that Search finds for typed text, and those with an equal catalogue number. */
const selectTypedMatches = createAccountSelector(
  [(state, code) => code.isTyped && selectReleaseIndex(state), state => selectSummaries(state), (state, code) => code],
  findTypedMatches,
  { memoize: lruMemoize, argsMemoize: lruMemoize }
)

/** Typed digits with a wrong check digit can still be a catalogue number, or a barcode as Discogs lists it. */
export function selectIsLikelyTypo (state, code) {
  if (parseBarcode(code.text).errorCode !== 'invalidCheckDigit') return false
  return selectTypedMatches(state, code).similarSummaries.length + selectBarcodeMatchIds(state, code).length === 0
}

/** Returns a filter that accepts each release id once, over all its calls. */
function createDistinctFilter () {
  const seenIds = new Set()
  return ({ id }) => !seenIds.has(id) && seenIds.add(id)
}

function selectListedAlbum (state, match) {
  const { ownedPressings, wantedPressings } = selectOwnership(state, match)
  return selectSummaries(state).get(match.id) ?? ownedPressings[0] ?? wantedPressings[0] ?? null
}

function findSharedAlbum (matches) {
  return matches.length > 1 && haveOneTitle(matches) ? matches[0] : null
}

/** A hundred pressings can share a barcode. Those that are not listed relate to the lists as their master does. */
function pickOnePerMaster (pressings) {
  const masterIds = [...new Set(pressings.map(pressing => pressing.masterId))]
  return masterIds.map(masterId => pressings.find(pressing => pressing.masterId === masterId))
}

function selectMatches (state, { code, status, pressings, releases = [], similarReleases = [] }) {
  const summaries = selectSummaries(state)
  const { equalSummaries, similarSummaries } = selectTypedMatches(state, code)
  const getRelation = release => listRelations(selectOwnership(state, release))[0] ?? null
  const isDistinct = createDistinctFilter()
  const sortDistinct = matches => sortByOwnership(state, matches.filter(Boolean).filter(isDistinct))

  const savedReleases = sortDistinct([
    ...selectBarcodeMatchIds(state, code).map(releaseId => selectReleaseSummary(state, releaseId)),
    ...pressings.map(pressing => summaries.get(pressing.id)),
    ...equalSummaries
  ])
  const catalogueReleases = sortDistinct(releases)
  const listedMasterIds = pickOnePerMaster(pressings).filter(getRelation).map(pressing => pressing.masterId)
  const storedPressings = pressings.filter(pressing => listedMasterIds.includes(pressing.masterId)).filter(isDistinct)
  const candidates = [...savedReleases, ...catalogueReleases, ...pickOnePerMaster(storedPressings)]
  const [closestMatch = null] = sortByOwnership(state, candidates)
  const ownerships = candidates.map(candidate => selectOwnership(state, candidate))
  const matchCount = savedReleases.length + catalogueReleases.length + storedPressings.length
  return {
    savedReleases,
    catalogueReleases,
    storedPressings,
    verdict: closestMatch && getRelation(closestMatch),
    closestMatch,
    album: closestMatch && (selectListedAlbum(state, closestMatch) ?? findSharedAlbum(candidates)),
    matchCount,
    isPressingIdentified: matchCount === 1 && (status === 'ready' || listedMasterIds.length > 0),
    ownedPressings: ownerships.flatMap(ownership => ownership.ownedPressings).filter(isDistinct),
    wantedPressings: ownerships.flatMap(ownership => ownership.wantedPressings).filter(isDistinct),
    similarReleases: sortDistinct([...similarSummaries, ...similarReleases])
  }
}

/** Returns every match of `lookup` as a release. A stored Pressing borrows the title and cover of its album. */
export function selectMatchingReleases (state, lookup) {
  const { savedReleases, catalogueReleases, storedPressings } = selectMatches(state, lookup)
  const addAlbumFields = pressing => ({ ...selectListedAlbum(state, pressing), labels: [], ...pressing })
  return [...savedReleases, ...catalogueReleases, ...storedPressings.map(addAlbumFields)]
}

function computeScan (state) {
  const lookup = selectLookup(state)
  const { code, status, errorCode, storageStatus } = lookup
  const uncheckedCount = selectSummaries(state).size - selectScannableCount(state)
  const pressingsDate = selectPressingsDate(state)
  return { code, status, errorCode, storageStatus, ...selectMatches(state, lookup), uncheckedCount, pressingsDate }
}

function areScansEqual (firstScan, secondScan) {
  return Object.entries(firstScan).every(([name, value]) =>
    Array.isArray(value) ? areArraysEqual(value, secondScan[name]) : value === secondScan[name])
}

/** Returns a Scan, or null without a lookup. */
export const selectScan = scopeToAccount(() => {
  const selectStableScan = lruMemoize(computeScan, { resultEqualityCheck: areScansEqual })
  return state => selectLookup(state) && selectStableScan(state)
})
