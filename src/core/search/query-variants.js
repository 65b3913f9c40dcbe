// Expands a query into the other ways in which its words are written.
// Each word has one bit in a term mask. A variant `{ termMask, patterns }` stands for the words of its mask in any
// search text that contains all its patterns: ' word' is a prefix, and ' word ' a whole word.

import { hasOnlyLetters } from '#core/text/vocabulary.js'
import { DIGIT_PATTERN, createTerm, includesAll, tokenizeQuery } from './query.js'

const MAX_TERM_COUNT = 24
/** Set by a variant with another spelling. It lies above the bit of every word. */
export const SPELLING_BIT = 1 << MAX_TERM_COUNT

const OPTIONAL_WORDS = ['the', 'and', 'n']
const LABEL_SUFFIXES = ['records', 'recordings']
const MIN_LABEL_SUFFIX_LENGTH = 3
const MAX_SPLIT_WORD_LENGTH = 30
const MAX_INITIAL_COUNT = 4
const MAX_JOINED_WORD_COUNT = 3
const MAX_JOINED_CODE_PART_COUNT = 6
const ZERO_PADDINGS = ['', '0', '00', '000']
const NUMBER_PATTERN = /^0*(\d+)$/
const SHORT_TEXT_PATTERN = /^[!-~]?$/

/** One Latin letter or digit starts a word in almost every tracklist. */
export function isShortText (text) {
  return SHORT_TEXT_PATTERN.test(text)
}

function listLiteralForms (segments) {
  const { joinedPrefix, splitForms } = createTerm(segments)
  return [[joinedPrefix], ...splitForms]
}

// "subpop" for Sub Pop, and "rdb" for R. D. B.
function listSpacedForms (word) {
  if (word.length > MAX_SPLIT_WORD_LENGTH || !hasOnlyLetters(word)) return []
  const letters = [...word]
  const insertSpace = index => `${letters.slice(0, index).join('')} ${letters.slice(index).join('')}`
  const phrases = letters.slice(1).map((_, index) => insertSpace(index + 1))
  if (letters.length > 2 && letters.length <= MAX_INITIAL_COUNT) phrases.push(letters.join(' '))
  return phrases.map(phrase => [` ${phrase} `])
}

// "56" for 056, and "ankst056" for ANKST 56.
function listPaddedForms (segments) {
  const [typedNumber, digits] = NUMBER_PATTERN.exec(segments.at(-1)) ?? []
  if (!digits) return []
  return ZERO_PADDINGS
    .map(padding => padding + digits)
    .filter(number => number !== typedNumber)
    .flatMap(number => listLiteralForms([...segments.slice(0, -1), `${number} `]))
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

/** Returns `{ words, requiredMask, literalVariants, variants }`. `variants` include the literal ones. */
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
  return { words, requiredMask: createRequiredMask(words), literalVariants, variants }
}

/** Returns a query that matches only with one of the spellings. `spellingLists` has an array for each word. */
export function addSpellings (expandedQuery, spellingLists) {
  const spellingVariants = spellingLists.flatMap((spellings, index) =>
    spellings.map(spelling => ({ termMask: 1 << index | SPELLING_BIT, patterns: [` ${spelling} `] })))
  const { requiredMask, variants } = expandedQuery
  return { ...expandedQuery, requiredMask: requiredMask | SPELLING_BIT, variants: variants.concat(spellingVariants) }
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
