// Catalogue search by text or barcode. Like the real one, a barcode search also returns rows that do not carry the code.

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
    const fields = [title, year, ...artists.flatMap(({ name, anv }) => [name, anv]), ...labels.flatMap(({ name, catno }) => [name, catno]), ...barcodes.map(extractDigits)]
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

// A 12-digit query finds a code stored with a leading zero. The reverse is unverified on Discogs, so it finds nothing here.
function searchByBarcode ({ releases, barcode }) {
  const queryDigits = extractDigits(barcode)
  if (!queryDigits) return []
  const isPartOfQuery = digits => digits.length >= MIN_PARTIAL_BARCODE_LENGTH && digits.length < UPC_A_LENGTH && queryDigits.includes(digits)
  const filterByDigits = matchesDigits => releases.filter(release => release.barcodes.map(extractDigits).some(matchesDigits))
  const matches = filterByDigits(digits => digits.includes(queryDigits) || isPartOfQuery(digits))
  const unrelatedReleases = filterByDigits(digits => !queryDigits.includes(digits)).filter(release => !matches.includes(release))
  return [...matches, ...unrelatedReleases.slice(0, UNRELATED_ROW_COUNT)]
}

function listMasterResults (releases) {
  const releasesByMasterId = new Map(releases.filter(release => release.masterId).map(release => [release.masterId, release]))
  return [...releasesByMasterId.values()].map(release => ({ type: 'master', release }))
}

export async function registerSearchRoutes (app, { settings, store }) {
  app.get('/database/search', async request => {
    const account = requireAccount(request)
    const { q: text = '', barcode, type } = request.query
    const textMatches = searchByText({ releases: store.getSearchableReleases(account), text: String(text) })
    const releases = barcode === undefined ? textMatches : searchByBarcode({ releases: textMatches, barcode: String(barcode) })
    const results = [...listMasterResults(releases), ...releases.map(release => ({ type: 'release', release }))].filter(result => !type || result.type === type)
    const { pagination, items } = paginateItems({ request, items: results, maxItemCount: MAX_RESULT_COUNT, reportedPageCount: 1 })
    return { pagination, results: items.map(result => serializeSearchRow({ ...result, account, publicUrl: settings.publicUrl })) }
  })
}
