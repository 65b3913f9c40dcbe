// Parses a query into word prefixes. Each starts with a space, so search text contains it when a word matches.

import { getBarcodeLookupKeys, parseBarcode } from '@sleevecase/common/barcodes.js'
import { MAX_QUERY_LENGTH } from '@sleevecase/common/limits.js'

import { getSymbolWord, joinSegments, tokenizeText } from '#core/text/tokenizer.js'

export const DIGIT_PATTERN = /\d/

// A leading one-character segment must be a whole word.
// Otherwise "u2" would match any release with a u-word and a 2-word.
function createSegmentPrefix (segment, index, segments) {
  return segment.length === 1 && index < segments.length - 1 ? ` ${segment} ` : ` ${segment}`
}

/**
 * Returns the other forms of a token of several segments, each an array of prefixes that must all match.
 * Its segments may be separate words, but those from the first number on stay in sequence.
 * Otherwise "LN-4012-Q" would match the catalogue number LN 4012 of any quartet.
 */
function listSplitForms (segments) {
  if (segments.length === 1) return []
  const prefixes = segments.map(createSegmentPrefix)
  const numberIndex = segments.findIndex(segment => DIGIT_PATTERN.test(segment))
  if (numberIndex === -1 || numberIndex === segments.length - 1) return [prefixes]
  const sequences = [joinSegments(segments, numberIndex), segments.slice(numberIndex).join(' ')]
  return sequences.map(sequence => [...prefixes.slice(0, numberIndex), ` ${sequence}`])
}

/** A token matches with its segments joined ("shvl804") or in a split form ("shvl 804"). */
export function createTerm (segments) {
  return {
    firstPrefix: ` ${segments[0]}`,
    joinedPrefix: ` ${joinSegments(segments, 0)}`,
    splitForms: listSplitForms(segments)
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

/** A query of only symbols is one token. */
export function tokenizeQuery (query) {
  const text = query.slice(0, MAX_QUERY_LENGTH)
  const tokens = tokenizeText(text)
  return tokens.length > 0 ? tokens : [getSymbolWord(text)].filter(Boolean).map(word => [word])
}

/** Returns alternative clauses, each an array of terms that must all match. A blank query has no clause. */
export function parseQuery (query) {
  const tokens = tokenizeQuery(query)
  const codeClauses = getCodeSpellings(tokens).map(word => [createTerm([word])])
  return [tokens.map(createTerm), ...codeClauses].filter(terms => terms.length > 0)
}

export function includesAll (searchText, patterns) {
  for (let index = 0; index < patterns.length; index++) {
    if (!searchText.includes(patterns[index])) return false
  }
  return true
}

export function matchesTerm (searchText, { joinedPrefix, splitForms }) {
  if (searchText.includes(joinedPrefix)) return true
  return splitForms.length > 0 && matchesAnyForm(searchText, splitForms)
}

function matchesAnyForm (searchText, forms) {
  return forms.some(prefixes => includesAll(searchText, prefixes))
}
