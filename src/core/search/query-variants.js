// Expands a query into the other ways in which its words are written.
// Each word has one bit in a term mask. A variant `{ termMask, patterns }` stands for the words of its mask in any
// search text that contains all its patterns: ' word' is a prefix, and ' word ' a whole word.

import { areArraysEqual } from '#core/runtime/arrays.js'
import { hasOnlyLetters } from '#core/text/vocabulary.js'
import { DIGIT_PATTERN, createTerm, includesAll, tokenizeQuery } from './query.js'

const MAX_TERM_COUNT = 24
/** Set by a variant with another spelling. It lies above the bit of every word. */
export const SPELLING_BIT = 1 << MAX_TERM_COUNT

export const OPTIONAL_WORDS = ['the', 'and', 'n']
const LABEL_SUFFIXES = ['records', 'recordings']
// Most copies have these words in a grade, and most tracklists in a title.
const COMMON_WORD_PATTERN = /^(?:[a-z]{1,2}|\d|very|good|near|plus|for|from|with|you)$/
const MIN_LABEL_SUFFIX_LENGTH = 3
const MAX_SPLIT_WORD_LENGTH = 30
const MAX_INITIAL_COUNT = 4
const MAX_JOINED_WORD_COUNT = 3
const MAX_JOINED_CODE_PART_COUNT = 6
const ZERO_PADDINGS = ['', '0', '00', '000']
const MAX_PADDED_NUMBER_COUNT = 3
const LEADING_ZEROS_PATTERN = /^0*(?=\d)/
const SHORT_TEXT_PATTERN = /^[!-~]?$/

/** One Latin letter or digit starts a word in almost every tracklist. */
export function isShortText (text) {
  return SHORT_TEXT_PATTERN.test(text)
}

function listLiteralForms (segments) {
  const { joinedPrefix, splitForms } = createTerm(segments)
  return [[joinedPrefix], ...splitForms]
}

// "subpop" for Sub Pop, "rdb" for R. D. B., and "bbking" for B. B. King.
function listSpacedForms (word) {
  if (word.length > MAX_SPLIT_WORD_LENGTH || !hasOnlyLetters(word)) return []
  const letters = [...word]
  const insertSpace = index => `${letters.slice(0, index).join('')} ${letters.slice(index).join('')}`
  const phrases = letters.slice(1).map((_, index) => insertSpace(index + 1))
  if (letters.length > 2 && letters.length <= MAX_INITIAL_COUNT) phrases.push(letters.join(' '))
  if (letters.length > MAX_INITIAL_COUNT) phrases.push(`${letters[0]} ${letters[1]} ${letters.slice(2).join('')}`)
  return phrases.map(phrase => [` ${phrase} `])
}

// "56" for 056, "ankst056" for ANKST 56, and "47cd" for 047CD. It pads one number, or all of them equally.
function listPaddedForms (segments) {
  const numberIndexes = [...segments.keys()]
    .filter(index => DIGIT_PATTERN.test(segments[index]))
    .slice(-MAX_PADDED_NUMBER_COUNT)
  const padNumbers = (indexes, padding) => segments
    .map((segment, index) => indexes.includes(index) ? segment.replace(LEADING_ZEROS_PATTERN, padding) : segment)
  const indexLists = numberIndexes.map(index => [index]).concat(numberIndexes.length > 1 ? [numberIndexes] : [])
  // A final number is a whole word. Otherwise "1" would match every barcode that starts with 01.
  const ending = DIGIT_PATTERN.test(segments.at(-1)) ? ' ' : ''
  return indexLists
    .flatMap(indexes => ZERO_PADDINGS.map(padding => padNumbers(indexes, padding)))
    .filter(paddedSegments => !areArraysEqual(paddedSegments, segments))
    .flatMap(paddedSegments => listLiteralForms([...paddedSegments.slice(0, -1), paddedSegments.at(-1) + ending]))
}

// "radio head" for Radiohead, and "984 730-2" for 9847302.
function listJoinedVariants (words, startIndex) {
  const endIndex = Math.min(words.length, startIndex + MAX_JOINED_CODE_PART_COUNT)
  const variants = []
  let joinedWord = words[startIndex]
  let termMask = 1 << startIndex
  for (let index = startIndex + 1; index < endIndex; index++) {
    joinedWord += words[index]
    termMask |= 1 << index
    if (DIGIT_PATTERN.test(joinedWord)) variants.push({ termMask, patterns: [` ${joinedWord}`] })
    else if (index < startIndex + MAX_JOINED_WORD_COUNT) variants.push({ termMask, patterns: [` ${joinedWord} `] })
  }
  return variants
}

function isOptionalWord (word, index) {
  const canBeSuffix = index > 0 && word.length >= MIN_LABEL_SUFFIX_LENGTH
  return OPTIONAL_WORDS.includes(word) || (canBeSuffix && LABEL_SUFFIXES.some(suffix => suffix.startsWith(word)))
}

function createTermMask (words, isIncluded) {
  return words.reduce((termMask, word, index) => isIncluded(word, index) ? termMask | 1 << index : termMask, 0)
}

function createRequiredMask (words) {
  const requiredText = words.filter((word, index) => !isOptionalWord(word, index)).join('')
  return createTermMask(words, (word, index) => isShortText(requiredText) || !isOptionalWord(word, index))
}

function requireWholeWords ({ termMask, patterns }) {
  return { termMask, patterns: patterns.map(pattern => `${pattern.trimEnd()} `) }
}

/**
 * Returns `{ words, requiredMask, distinctiveMask, literalVariants, variants, wholeWordVariants }`.
 * `variants` include the literal ones. `distinctiveMask` has the required words that are neither short nor common.
 */
export function expandQuery (query) {
  const tokens = tokenizeQuery(query).slice(0, MAX_TERM_COUNT)
  const words = tokens.map(segments => segments.join(''))
  const createVariants = (forms, index) => forms.map(patterns => ({ termMask: 1 << index, patterns }))
  const literalVariants = tokens.map(listLiteralForms).flatMap(createVariants)
  const variants = literalVariants.concat(
    words.map(listSpacedForms).flatMap(createVariants),
    tokens.map(listPaddedForms).flatMap(createVariants),
    words.flatMap((_, index) => listJoinedVariants(words, index))
  )
  const requiredMask = createRequiredMask(words)
  const distinctiveMask = requiredMask & createTermMask(words, word => !COMMON_WORD_PATTERN.test(word))
  const wholeWordVariants = variants.map(requireWholeWords)
  return { words, requiredMask, distinctiveMask, literalVariants, variants, wholeWordVariants }
}

/** `phraseLists` has for each word an array of phrases that can stand for it. A match of one also sets `extraMask`. */
export function addPhrases (expandedQuery, phraseLists, extraMask = 0) {
  const addedVariants = phraseLists.flatMap((phrases, index) =>
    phrases.map(phrase => ({ termMask: 1 << index | extraMask, patterns: [` ${phrase} `] })))
  return {
    ...expandedQuery,
    requiredMask: expandedQuery.requiredMask | extraMask,
    variants: expandedQuery.variants.concat(addedVariants),
    wholeWordVariants: expandedQuery.wholeWordVariants.concat(addedVariants)
  }
}

/** Returns a query that matches only with one of the spellings. `spellingLists` has an array for each word. */
export function addSpellings (expandedQuery, spellingLists) {
  return addPhrases(expandedQuery, spellingLists, SPELLING_BIT)
}

/** Returns the mask of the words that `searchText` has in any of `variants`. */
export function matchVariants (searchText, variants) {
  let termMask = 0
  for (let index = 0; index < variants.length; index++) {
    if (includesAll(searchText, variants[index].patterns)) termMask |= variants[index].termMask
  }
  return termMask
}

export function countTerms (termMask) {
  return termMask === 0 ? 0 : 1 + countTerms(termMask & termMask - 1)
}

/** Returns the union of the `termMask` of variants or lines. */
export function mergeTermMasks (elements) {
  return elements.reduce((mergedMask, { termMask }) => mergedMask | termMask, 0)
}

/** Picks the first line with the most words of `termMask`, until no line has one of the remaining words. */
export function pickLines (lines, termMask) {
  const counts = lines.map(line => countTerms(line.termMask & termMask))
  const maxCount = Math.max(0, ...counts)
  if (maxCount === 0) return []
  const bestLine = lines[counts.indexOf(maxCount)]
  return [bestLine, ...pickLines(lines, termMask & ~bestLine.termMask)]
}
