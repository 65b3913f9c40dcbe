// Plans the queries to the FTS5 index of the stored lines. They select the releases whose lines may have a word.
// Only reading the lines shows whether they have all the words, and in the same line.

import { MAX_INDEXED_SEQUENCE_LENGTH, ROLE_PREFIX } from '#core/entities/text-lines.js'
import { isShortText } from './query-variants.js'

const MAX_LOOKUP_WORD_COUNT = 4
const ONE_CHARACTER_PREFIX_PATTERN = / [a-z0-9]$/

/** Returns the bits of the words to look up. The longest is first, because it selects the fewest releases. */
export function chooseLookupBits ({ words, requiredMask }) {
  return words
    .map((word, index) => ({ word, bit: 1 << index }))
    .filter(({ bit }) => (requiredMask & bit) !== 0)
    .sort((first, second) => second.word.length - first.word.length)
    .filter(({ word }, rank) => rank === 0 || (rank < MAX_LOOKUP_WORD_COUNT && !isShortText(word)))
    .map(({ bit }) => bit)
}

function createIndexPattern (pattern, index, patterns) {
  const isPhrase = pattern.includes(' ', 1)
  // A prefix of one character reads a large part of the index, so the "b" of "4012-b" is looked up as a word.
  if ((isPhrase || patterns.length > 1) && ONE_CHARACTER_PREFIX_PATTERN.test(pattern)) return `${pattern} `
  return isPhrase ? pattern : pattern.slice(0, 1 + MAX_INDEXED_SEQUENCE_LENGTH)
}

/** Returns `{ textKind, termMask, alternatives }` for each of `termMasks`. */
export function createLineLookups ({ variants, termMasks }) {
  return termMasks.map(termMask => {
    const termVariants = variants.filter(variant => (variant.termMask & termMask) === termMask)
    const alternatives = termVariants.map(({ patterns }) => patterns.map(createIndexPattern))
    return { textKind: 'line', termMask, alternatives }
  })
}

/** A role counts only beside another word, so a single word needs no lookup. */
export function createRoleLookups ({ literalVariants, termMasks }) {
  if (termMasks.length === 1) return []
  return termMasks.map(termMask => {
    const [pattern] = literalVariants.find(variant => variant.termMask === termMask).patterns
    return { textKind: 'role', termMask, alternatives: [pattern.replace(' ', ` ${ROLE_PREFIX}`)] }
  })
}
