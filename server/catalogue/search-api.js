// The catalogue's search. Its barcode search is fuzzy, so only rows that carry the code are kept.

import { convertToUpcA, includesBarcode } from '@sleevecase/common/barcodes.js'
import { checkSearchPage } from './body-checks.js'
import { mapPage } from './map-lists.js'
import { mapSearchRow } from './map-release.js'

const SEARCH_PAGE_SIZE = 50
const BARCODE_PAGE_SIZE = 100
const EAN_8_PADDING = '00000'

/** Returns the printed form (EAN-8 or UPC-A) where there is one, and the 13-digit form. Each finds different rows. */
function getBarcodeQueries (barcode) {
  const isEan8 = barcode.startsWith(EAN_8_PADDING)
  const printedForm = isEan8 ? barcode.slice(EAN_8_PADDING.length) : convertToUpcA(barcode)
  return printedForm ? [printedForm, barcode] : [barcode]
}

export function createSearchApi ({ client }) {
  async function fetchSearchPage ({ context, query }) {
    const body = await client.fetchJson({ context, path: '/database/search', query: { ...query, type: 'release' } })
    const { pagination, results } = checkSearchPage(body)
    return mapPage({ pagination, items: results.filter(row => row.type === 'release').map(mapSearchRow) })
  }

  function searchReleases ({ context, text, page }) {
    return fetchSearchPage({ context, query: { q: text, page, per_page: SEARCH_PAGE_SIZE } })
  }

  /** `barcode` is normalized. Fails when either query fails, because a partial result could read as "no match". */
  async function searchBarcode ({ context, barcode }) {
    const rowsById = new Map()
    for (const barcodeQuery of getBarcodeQueries(barcode)) {
      const query = { barcode: barcodeQuery, per_page: BARCODE_PAGE_SIZE }
      const { items } = await fetchSearchPage({ context, query })
      for (const row of items) {
        if (includesBarcode({ storedBarcodes: row.barcodes, barcode })) rowsById.set(row.id, row)
      }
    }
    return { page: 1, pageCount: 1, itemCount: rowsById.size, items: [...rowsById.values()] }
  }

  return { searchReleases, searchBarcode }
}
