// Builds search text: folded words, each with a space on both sides, so that `includes(' ' + prefix)` tests for
// a word prefix. Search text is stored, so a change to its format requires a migration.

import { convertToUpcA, getStoredBarcodeKey, removeBarcodeAnnotations } from '@sleevecase/common/barcodes.js'

import { getCatalogueNumber, joinDistinct } from '#core/text/release-text.js'
import { getSymbolWord, joinSegments, tokenizeText } from '#core/text/tokenizer.js'

const AMPERSAND_PATTERN = /[&＆]| \+ /
const NAMESAKE_SUFFIX_PATTERN = / \(\d+\)$/
const LETTER_PATTERN = /\p{L}/u
// Most names need no folding beyond case, and a release can have thousands.
const PLAIN_NAME_PATTERN = /^[A-Za-z]+(?: [A-Za-z]+)*$/

export function joinWords (words) {
  return words.length === 0 ? '' : ` ${words.join(' ')} `
}

// ['ac', 'dc'] gives 'acdc dc': a query may start at any segment and omit the punctuation after it.
function joinSegmentSuffixes (segments) {
  if (segments.length === 1) return segments[0]
  return segments.map((segment, index) => joinSegments(segments, index)).join(' ')
}

export function createNameSearchText (name) {
  if (PLAIN_NAME_PATTERN.test(name)) return ` ${name.toLowerCase()} `
  const words = tokenizeText(name).map(joinSegmentSuffixes)
  if (words.length === 0) return joinWords([getSymbolWord(name)].filter(Boolean))
  return joinWords(AMPERSAND_PATTERN.test(name) ? [...words, 'and'] : words)
}

function joinCodeSegments (segments) {
  return joinWords([joinSegmentSuffixes(segments)].filter(Boolean))
}

/** Spaces in a catalogue number, barcode or runout are optional, like punctuation. */
export function createCodeSearchText (code) {
  return joinCodeSegments(tokenizeText(code).flat())
}

function appendIfAbsent (searchText, fieldText) {
  return searchText.includes(fieldText) ? searchText : searchText + fieldText
}

/**
 * Also has words that end at each inner number: '008' and 'wap008' for WAP 008 CD. A query's "8" matches those, and
 * not the '0081' of WAP 0081. They are prefixes of the code's other words, so they add no exact match.
 */
export function createCatalogueNumberSearchText (catalogueNumber) {
  const segments = tokenizeText(catalogueNumber).flat()
  const listWordsEndingAt = index => [index, Math.max(0, index - 1), 0]
    .map(startIndex => joinWords([joinSegments(segments.slice(0, index + 1), startIndex)]))
  return segments.slice(0, -1)
    .flatMap((segment, index) => LETTER_PATTERN.test(segment) ? [] : listWordsEndingAt(index))
    .reduce(appendIfAbsent, joinCodeSegments(segments))
}

/** Covers the artists, title, labels and catalogue numbers of a summary. */
export function createReleaseSearchText ({ artists = [], artistCredit = '', title = '', labels = [] }) {
  const names = [...artists, ...labels.map(label => label.name)]
  const canonicalNames = names.map(name => name.replace(NAMESAKE_SUFFIX_PATTERN, ''))
  const nameTexts = [...new Set([artistCredit, title, ...canonicalNames])].map(createNameSearchText)
  const fieldTexts = [...nameTexts, ...labels.map(getCatalogueNumber).map(createCatalogueNumberSearchText)]
  return fieldTexts.reduce(appendIfAbsent, '')
}

/** Covers each barcode as written and by its match key. Values such as "none" and misfiled matrix text are omitted. */
export function createBarcodeSearchText (barcodes) {
  const writtenCodes = barcodes.map(removeBarcodeAnnotations).filter(code => !LETTER_PATTERN.test(code))
  const keys = barcodes.map(getStoredBarcodeKey).filter(Boolean)
  const upcKeys = keys.filter(key => key.length === 13).map(convertToUpcA)
  const words = [...writtenCodes.flatMap(code => createCodeSearchText(code).split(' ')), ...keys, ...upcKeys]
  return joinWords([joinDistinct(words, ' ')].filter(Boolean))
}
