// The catalogue's search. Its barcode search is fuzzy, so only rows that carry the code are kept, and the mirror's
// matches are merged with them.

import { once } from 'node:events'
import {
  completeBarcode, convertToEan8, convertToUpcA, convertToUpcE, getBarcodeLookupKeys, includesBarcode, removeSeparators
} from '@sleevecase/common/barcodes.js'
import { includesCatalogueNumber } from '@sleevecase/common/catalogue-numbers.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ApiError } from '../shared/errors.js'
import { checkSearchPage } from './body-checks.js'
import { mapPage } from './map-lists.js'
import { mapMirrorRow, mapSearchRow } from './map-release.js'

const TEXT_PAGE_SIZE = 50
const CODE_PAGE_SIZE = 100
const OPTIONAL_SEARCH_TIMEOUT_MS = 2000

/** Returns at most two spellings, which can find different rows. */
function getBarcodeQueries (barcode) {
  const upcA = convertToUpcA(barcode)
  const ean8 = convertToEan8(barcode)
  if (ean8) return [ean8, barcode]
  return upcA ? [upcA, convertToUpcE(barcode) ?? barcode] : [barcode]
}

/** Returns the spelling that finds `mirrorRows`. */
function chooseBarcodeQuery ({ barcode, mirrorRows }) {
  const queries = getBarcodeQueries(barcode)
  const storedCodes = mirrorRows.flatMap(row => row.barcodes).map(removeSeparators)
  return queries.find(query => storedCodes.some(code => code.includes(query))) ?? queries[0]
}

/** Keeps the first row of each release. */
function createSinglePage (rows) {
  const items = rows.filter(row => row === rows.find(({ id }) => id === row.id))
  return { page: 1, pageCount: 1, itemCount: items.length, items }
}

// A 401 has revoked the account's credentials, which the app must learn.
function ignoreCatalogueFailure (error) {
  if (!(error instanceof ApiError) || error.code === ERROR_CODES.unauthorized) throw error
  return []
}

export function createSearchApi ({ client, mirror, clock }) {
  async function fetchSearchPage ({ context, query }) {
    const body = await client.fetchJson({ context, path: '/database/search', query: { ...query, type: 'release' } })
    const { pagination, results } = checkSearchPage(body)
    return mapPage({ pagination, items: results.filter(row => row.type === 'release').map(mapSearchRow) })
  }

  function searchReleases ({ context, text, page }) {
    return fetchSearchPage({ context, query: { q: text, page, per_page: TEXT_PAGE_SIZE } })
  }

  /** The catalogue also finds longer numbers, and can rank them above the equal ones. */
  async function searchCatalogueNumber ({ context, catalogueNumber, page }) {
    const result = await fetchSearchPage({ context, query: { catno: catalogueNumber, page, per_page: CODE_PAGE_SIZE } })
    const isEqual = ({ labels }) => includesCatalogueNumber({ labels, catalogueNumber })
    return { ...result, items: result.items.toSorted((first, second) => isEqual(second) - isEqual(first)) }
  }

  /** Resolves to the rows that carry one of the normalized `barcodes`. */
  async function fetchBarcodeRows ({ context, digits, barcodes }) {
    const { items } = await fetchSearchPage({ context, query: { barcode: digits, per_page: CODE_PAGE_SIZE } })
    return items.filter(row => barcodes.some(barcode => includesBarcode({ storedBarcodes: row.barcodes, barcode })))
  }

  /** Resolves to [] when the search fails or is slow. One that still waits for a token by then is never sent. */
  async function fetchOptionalBarcodeRows ({ context, ...search }) {
    const controller = new AbortController()
    const signal = AbortSignal.any([context.signal, controller.signal])
    const timer = clock.setTimeout(() => controller.abort(), OPTIONAL_SEARCH_TIMEOUT_MS)
    const request = fetchBarcodeRows({ context: { ...context, signal }, ...search }).catch(ignoreCatalogueFailure)
    try {
      return await Promise.race([request, once(controller.signal, 'abort').then(() => [])])
    } finally {
      clock.clearTimeout(timer)
    }
  }

  /**
   * `barcode` is normalized. The search adds thumbnails and the newest releases to the mirror's matches.
   * Without such a match, any failed query fails the lookup, because a partial result could read as "no match".
   */
  async function searchBarcode ({ context, barcode }) {
    const bodies = await mirror.findReleasesByBarcodeKeys(getBarcodeLookupKeys(barcode))
    const mirrorRows = bodies.map(mapMirrorRow)
    const search = { context, barcodes: [barcode] }
    if (mirrorRows.length > 0) {
      const digits = chooseBarcodeQuery({ barcode, mirrorRows })
      return createSinglePage([...await fetchOptionalBarcodeRows({ ...search, digits }), ...mirrorRows])
    }
    const [firstQuery, secondQuery] = getBarcodeQueries(barcode)
    const rows = await fetchBarcodeRows({ ...search, digits: firstQuery })
    // A zero-padded spelling is only a fallback. A UPC-E and its expansion differ, so each can find other pressings.
    const isSecondQueryRedundant = rows.length > 0 && secondQuery === barcode
    if (!secondQuery || isSecondQueryRedundant) return createSinglePage(rows)
    return createSinglePage([...rows, ...await fetchBarcodeRows({ ...search, digits: secondQuery })])
  }

  async function searchPartialBarcode ({ context, partialBarcode }) {
    const digits = removeSeparators(partialBarcode)
    return createSinglePage(await fetchBarcodeRows({ context, digits, barcodes: completeBarcode(partialBarcode) }))
  }

  return { searchReleases, searchCatalogueNumber, fetchBarcodeRows, searchBarcode, searchPartialBarcode }
}
