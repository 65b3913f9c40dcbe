// Catalogue search by text, barcode or catalogue number.
// As on Discogs, a barcode search also returns rows that do not carry the code.

import { requireAccount } from '../oauth/authentication.js'
import { paginateItems } from '../serializers/pagination.js'
import { serializeSearchRow } from '../serializers/releases.js'

const MAX_RESULT_COUNT = 10_000
const UNRELATED_ROW_COUNT = 3
const MIN_PARTIAL_BARCODE_LENGTH = 10
const UPC_A_LENGTH = 12

const searchTextsByRelease = new WeakMap()

const extractDigits = text => text.replace(/\D/g, '')

function splitWords (text) {
  return text.normalize('NFKD').replace(/[\p{M}'’]/gu, '').toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []
}

function getSearchText (release) {
  if (!searchTextsByRelease.has(release)) {
    const { title, artists, labels, barcodes, year } = release
    const artistNames = artists.flatMap(({ name, anv }) => [name, anv])
    const labelFields = labels.flatMap(({ name, catno }) => [name, catno])
    const fields = [title, year, ...artistNames, ...labelFields, ...barcodes.map(extractDigits)]
    searchTextsByRelease.set(release, ` ${splitWords(fields.join(' ')).join(' ')}`)
  }
  return searchTextsByRelease.get(release)
}

// Releases whose title starts with the query come first.
function searchByText ({ releases, text }) {
  const prefixes = splitWords(text).map(word => ` ${word}`)
  if (text.trim() && prefixes.length === 0) return []
  const getScore = release => Number(getSearchText(release).startsWith(prefixes.join('')))
  return releases
    .filter(release => prefixes.every(prefix => getSearchText(release).includes(prefix)))
    .sort((left, right) => getScore(right) - getScore(left))
}

function isPartialBarcode (digits) {
  return digits.length >= MIN_PARTIAL_BARCODE_LENGTH && digits.length < UPC_A_LENGTH
}

function filterByBarcode (releases, matchesDigits) {
  return releases.filter(release => release.barcodes.map(extractDigits).some(matchesDigits))
}

// A 12-digit query finds a code stored with a leading zero.
// The reverse is unverified on Discogs, so it finds nothing here.
function searchByBarcode ({ releases, barcode }) {
  const queryDigits = extractDigits(barcode)
  if (!queryDigits) return []
  const isPartOfQuery = digits => isPartialBarcode(digits) && queryDigits.includes(digits)
  const matches = filterByBarcode(releases, digits => digits.includes(queryDigits) || isPartOfQuery(digits))
  const releasesWithOtherBarcode = filterByBarcode(releases, digits => !queryDigits.includes(digits))
  const unrelatedReleases = releasesWithOtherBarcode.filter(release => !matches.includes(release))
  return [...matches, ...unrelatedReleases.slice(0, UNRELATED_ROW_COUNT)]
}

// Separators are ignored. Longer numbers match too and can outrank the exact one, so here they always do.
function searchByCatalogueNumber ({ releases, catalogueNumber }) {
  const removeSeparators = text => splitWords(text).join('')
  const queryKey = removeSeparators(catalogueNumber)
  if (!queryKey) return []
  const listKeys = release => release.labels.map(({ catno = '' }) => removeSeparators(catno))
  const getRank = release => Number(listKeys(release).includes(queryKey))
  return releases
    .filter(release => listKeys(release).some(key => key.startsWith(queryKey)))
    .sort((left, right) => getRank(left) - getRank(right))
}

function listMasterResults (releases) {
  const releasesWithMaster = releases.filter(release => release.masterId)
  const releasesByMasterId = new Map(releasesWithMaster.map(release => [release.masterId, release]))
  return [...releasesByMasterId.values()].map(release => ({ type: 'master', release }))
}

function findResults ({ releases, query: { q: text = '', barcode, catno, type } }) {
  let matches = searchByText({ releases, text: String(text) })
  if (barcode !== undefined) matches = searchByBarcode({ releases: matches, barcode: String(barcode) })
  if (catno !== undefined) matches = searchByCatalogueNumber({ releases: matches, catalogueNumber: String(catno) })
  const releaseResults = matches.map(release => ({ type: 'release', release }))
  return [...listMasterResults(matches), ...releaseResults].filter(result => !type || result.type === type)
}

export async function registerSearchRoutes (app, { settings, store }) {
  app.get('/database/search', async request => {
    const account = requireAccount(request)
    const results = findResults({ releases: store.getSearchableReleases(account), query: request.query })
    const page = paginateItems({ request, items: results, maxItemCount: MAX_RESULT_COUNT, reportedPageCount: 1 })
    const rows = page.items.map(result => serializeSearchRow({ ...result, account, publicUrl: settings.publicUrl }))
    return { pagination: page.pagination, results: rows }
  })
}
