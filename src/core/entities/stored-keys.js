// Search text, sort keys and facet keys, computed once when a record is stored instead of at every launch.
// A change to their values needs a migration that recomputes them.

import { listStoredBarcodeKeys } from '@sleevecase/common/barcodes.js'

import { createSortKey } from '#core/text/sort-key.js'
import { createFacetKey, createFormatKey } from './facet-keys.js'
import { createEntitySortKey, listArtists } from './name-keys.js'
import { createBarcodeSearchText, createReleaseSearchText } from './search-text.js'

// Sorts before any further word, so an artist's collaborations precede longer names with the same start.
const ARTIST_SEPARATOR = '  '

export function addSummaryKeys (summary) {
  return {
    ...summary,
    searchText: createReleaseSearchText(summary),
    artistKey: listArtists(summary).map(createEntitySortKey).join(ARTIST_SEPARATOR),
    titleKey: createSortKey(summary.title),
    labelKey: createEntitySortKey(summary.labels[0] ?? { name: '' }),
    formatKey: createFormatKey(summary.formats),
    genreKey: createFacetKey(summary.genres),
    styleKey: createFacetKey(summary.styles)
  }
}

export function createDetailKeys ({ barcodes, genres = [], styles = [] }) {
  return {
    barcodeText: createBarcodeSearchText(barcodes),
    barcodeKeys: listStoredBarcodeKeys(barcodes),
    genreKey: createFacetKey(genres),
    styleKey: createFacetKey(styles)
  }
}

/** No copy of the release has a higher value than `maxAmount`, whatever its condition. */
export function addPriceKeys (price) {
  const maxAmount = Math.max(price.lowest, price.suggested, ...Object.values(price.suggestionsByCondition))
  return { ...price, maxAmount }
}
