// Finds the lines that show why an entry is a further match. It runs for each rendered row, not for each match.

import { splitFacetKey } from '#core/entities/facet-keys.js'
import { createCodeSearchText, createNameSearchText } from '#core/entities/search-text.js'
import { countTerms, matchVariants } from '#core/search/query-variants.js'
import { getCatalogueNumber } from '#core/text/release-text.js'
import { VALUE_SOURCES } from './entry-values.js'

const TAG_LINE_TYPES = ['genre', 'style']
const LEADING_WORD_COUNT = 3

function listNameLines ({ release: { artistCredit, artists, title, labels }, barcodes, variants }) {
  const createLine = (lineType, text, searchText = createNameSearchText(text)) =>
    ({ lineType, text, termMask: matchVariants(searchText, variants) })
  function createLabelLine (label) {
    const catalogueNumber = getCatalogueNumber(label)
    const searchText = createNameSearchText(label.name) + createCodeSearchText(catalogueNumber)
    return createLine('label', `${label.name} ${catalogueNumber}`.trim(), searchText)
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

function listValueLines ({ entry, valueContexts, variants, inexactMask }) {
  return VALUE_SOURCES.flatMap((source, index) => {
    const sourceVariants = variants.map(source.adaptVariant)
    const matchText = text => matchVariants(createNameSearchText(text), sourceVariants) & inexactMask
    const createLine = ({ text, ...value }) =>
      ({ ...value, text: createExcerpt(text, matchText), termMask: matchText(text) })
    return source.listEntryValues(entry, valueContexts[index]).flatMap(splitValue).map(createLine)
  })
}

/** Picks the line with the most words of `termMask`, until no line has one of the remaining words. */
function pickLines (lines, termMask) {
  const counts = lines.map(line => countTerms(line.termMask & termMask))
  const maxCount = Math.max(...counts)
  if (maxCount === 0) return []
  const bestLine = lines[counts.indexOf(maxCount)]
  return [bestLine, ...pickLines(lines, termMask & ~bestLine.termMask)]
}

/** Returns `{ lineType, text, fieldName }` objects that account for the words which the names do not have as typed. */
export function listMatchingLines ({ section, match: { entry, line } }) {
  const { expandedQuery: { requiredMask, literalVariants, variants }, valueContexts, detailStats } = section
  const { release } = entry
  const { barcodes = [], barcodeText = '' } = detailStats.get(release.id) ?? {}
  const inexactMask = requiredMask & ~matchVariants(release.searchText + barcodeText, literalVariants)
  const nameLines = listNameLines({ release, barcodes, variants })
  const lines = nameLines.concat(listValueLines({ entry, valueContexts, variants, inexactMask }))
  if (line) return [line, ...pickLines(lines, inexactMask & ~line.termMask)]
  return pickLines(lines, inexactMask || requiredMask)
}
