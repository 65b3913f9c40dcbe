// Finds the lines that show why an entry is a further match. It runs for each rendered row, not for each match.

import { splitFacetKey } from '#core/entities/facet-keys.js'
import {
  createCatalogueNumberSearchText, createCodeSearchText, createNameSearchText
} from '#core/entities/search-text.js'
import { matchVariants, mergeTermMasks, pickLines } from '#core/search/query-variants.js'
import { isolateText } from '#core/text/direction.js'
import { getCatalogueNumber } from '#core/text/release-text.js'

const TAG_LINE_TYPES = ['genre', 'style']
const LEADING_WORD_COUNT = 3

function listNameLines ({ release: { artistCredit, artists, title, labels }, barcodes, variants }) {
  const createLine = (lineType, text, searchText = createNameSearchText(text)) =>
    ({ lineType, text, termMask: matchVariants(searchText, variants) })
  function createLabelLine (label) {
    const catalogueNumber = getCatalogueNumber(label)
    const searchText = createNameSearchText(label.name) + createCatalogueNumberSearchText(catalogueNumber)
    return createLine('label', `${isolateText(label.name)} ${isolateText(catalogueNumber)}`.trim(), searchText)
  }
  return [
    ...[artistCredit, ...artists].map(name => createLine('artist', name)),
    createLine('title', title),
    ...labels.map(createLabelLine),
    ...barcodes.map(barcode => createLine('barcode', barcode, createCodeSearchText(barcode)))
  ]
}

// A facet key holds several tags, and a note can have several paragraphs. Only the part that matched is shown.
function splitValue (value) {
  const texts = TAG_LINE_TYPES.includes(value.lineType) ? splitFacetKey(value.text) : value.text.split('\n')
  return texts.map(text => ({ ...value, text: text.trim() }))
}

// A row cuts a long line at its end, which must not hide the word that matched.
function createExcerpt (text, matchText) {
  const words = text.split(' ')
  const startIndex = words.findIndex(word => matchText(word) !== 0) - LEADING_WORD_COUNT
  return startIndex > LEADING_WORD_COUNT ? `…${words.slice(startIndex).join(' ')}` : text
}

function listValueLines ({ index, valueColumns, variants, inexactMask }) {
  return valueColumns.flatMap(({ adaptVariant, listEntryValues }) => {
    const columnVariants = variants.map(adaptVariant)
    const matchText = text => matchVariants(createNameSearchText(text), columnVariants) & inexactMask
    const createLine = ({ text, ...value }) =>
      ({ ...value, text: createExcerpt(text, matchText), termMask: matchText(text) })
    return listEntryValues(index).flatMap(splitValue).map(createLine)
  })
}

/** Returns `{ lineType, text, fieldName }` objects that account for the words which the names do not have as typed. */
export function listMatchingLines ({ section, match: { entry, index, valueColumns, lines } }) {
  const { expandedQuery: { requiredMask, literalVariants, variants }, detailStats } = section
  const { release } = entry
  const { barcodes = [], barcodeText = '' } = detailStats.get(release.id) ?? {}
  const inexactMask = requiredMask & ~matchVariants(release.searchText + barcodeText, literalVariants)
  const nameLines = listNameLines({ release, barcodes, variants })
  const otherLines = nameLines.concat(listValueLines({ index, valueColumns, variants, inexactMask }))
  if (lines.length === 0) return pickLines(otherLines, inexactMask || requiredMask)
  return lines.concat(pickLines(otherLines, inexactMask & ~mergeTermMasks(lines)))
}
