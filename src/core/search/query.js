// Parses a query into word prefixes. Each starts with a space, so search text contains it when a word matches.

import { getBarcodeLookupKeys, parseBarcode } from '@sleevecase/common/barcodes.js'
import { MAX_QUERY_LENGTH } from '@sleevecase/common/limits.js'

import { getSymbolWord, joinSegments, tokenizeText } from '#core/text/tokenizer.js'

const DIGIT_PATTERN = /\d/

// A leading one-character segment must be a whole word.
// Otherwise "u2" would match any release with a u-word and a 2-word.
function createSegmentPrefix (segment, index, segments) {
  return segment.length === 1 && index < segments.length - 1 ? ` ${segment} ` : ` ${segment}`
}

// A token of several segments matches with them joined ("shvl804") or as separate words ("shvl 804").
function createTerm (segments) {
  return {
    firstPrefix: ` ${segments[0]}`,
    joinedPrefix: ` ${joinSegments(segments, 0)}`,
    segmentPrefixes: segments.length > 1 ? segments.map(createSegmentPrefix) : null
  }
}

// A sleeve can print a code with other spaces or digits than the catalogue lists.
function getCodeSpellings (tokens) {
  const code = tokens.flat().join('')
  if (!DIGIT_PATTERN.test(code)) return []
  const { barcode } = parseBarcode(code)
  const barcodeWords = barcode ? getBarcodeLookupKeys(barcode).map(key => `${key} `) : []
  return tokens.length > 1 ? [code, ...barcodeWords] : barcodeWords
}

/** Returns alternative clauses, each an array of terms that must all match. A blank query has no clause. */
export function parseQuery (query) {
  const text = query.slice(0, MAX_QUERY_LENGTH)
  const tokens = tokenizeText(text)
  const alternativeWords = tokens.length > 0 ? getCodeSpellings(tokens) : [getSymbolWord(text)].filter(Boolean)
  const alternativeClauses = alternativeWords.map(word => [createTerm([word])])
  return [tokens.map(createTerm), ...alternativeClauses].filter(terms => terms.length > 0)
}

export function matchesTerm (searchText, term) {
  if (searchText.includes(term.joinedPrefix)) return true
  return term.segmentPrefixes !== null && includesAll(searchText, term.segmentPrefixes)
}

function includesAll (searchText, wordPrefixes) {
  return wordPrefixes.every(wordPrefix => searchText.includes(wordPrefix))
}
