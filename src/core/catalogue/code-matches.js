// Asks the catalogue for a code: as a barcode where it can be one, then as a catalogue number if nothing carries it.

import { completeBarcode, parseBarcode, removeSeparators } from '@sleevecase/common/barcodes.js'
import { call } from 'redux-saga/effects'

import { addListPriority, api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { carriesCode, listBarcodes } from './codes.js'

const SHORT_BARCODE_LENGTH = 8

function createBarcodeRequest (code) {
  if (completeBarcode(code.text).length > 0) return api.searchPartialBarcode(code)
  const barcode = listBarcodes(code).find(digits => parseBarcode(digits).barcode)
  return barcode ? api.lookUpBarcode({ barcode }) : null
}

// One in ten catalogue numbers of eight digits happens to end in a valid check digit.
function canBeCatalogueNumber ({ barcode, text, isTyped }) {
  return isTyped && (barcode === null || removeSeparators(text).length === SHORT_BARCODE_LENGTH)
}

function * fetchSearchRows (request, { responseCache, isBackground = false }) {
  const cacheKey = JSON.stringify(request).toLowerCase()
  const cachedResponse = responseCache.get(cacheKey)
  if (cachedResponse) return cachedResponse.items
  const response = yield call(sendRequest, isBackground ? addListPriority(request) : request, { isBackground })
  responseCache.set(cacheKey, response)
  return response.items
}

/**
 * Returns `{ releases, similarReleases }`, each an array of search rows. `options` are `responseCache` and
 * `isBackground`, which waits for the catalogue instead of using the tokens that are reserved for scans.
 */
export function * fetchCatalogueMatches ({ code, ...options }) {
  const request = createBarcodeRequest(code)
  const barcodeRows = request ? yield call(fetchSearchRows, request, options) : []
  if (barcodeRows.length > 0 || !canBeCatalogueNumber(code)) return { releases: barcodeRows, similarReleases: [] }

  const searchRows = yield call(fetchSearchRows, api.searchCatalogueNumber(code), options)
  const releases = searchRows.filter(release => carriesCode({ release, code }))
  return { releases, similarReleases: searchRows.filter(searchRow => !releases.includes(searchRow)) }
}
