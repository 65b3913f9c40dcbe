// Splits a word that was typed without spaces, such as "therollingstones", into words of the stored text.
// The vocabularies omit numbers and short words, so any of those counts as a word.

import { MIN_VOCABULARY_WORD_LENGTH } from '#core/text/vocabulary.js'
import { OPTIONAL_WORDS } from './query-variants.js'
import { findKnownWords } from './spellings.js'

const MAX_SEGMENTED_LENGTH = 50
const MAX_SEGMENTATION_COUNT = 24
const UNKNOWN_WORD_COST = 2
const LETTER_RUN_PATTERN = /\p{L}{3}/u
const NUMBER_PATTERN = /^\d+$/

/** Selects the words that start with any of the fragments of `word`. */
function createSubstringCriteria (word) {
  const minLength = MIN_VOCABULARY_WORD_LENGTH
  const getFragment = (_, start) => ` ${word.slice(start, start + minLength)}`
  const fragments = Array.from({ length: word.length - minLength + 1 }, getFragment)
  return { minLength, maxLength: word.length, fragments }
}

function getWordCost (word, knownWords) {
  if (knownWords.has(word) || NUMBER_PATTERN.test(word)) return 1
  return word.length < MIN_VOCABULARY_WORD_LENGTH ? UNKNOWN_WORD_COST : Infinity
}

/** `segmentationLists[length]` has the cheapest `{ words, cost }` for each shorter prefix of `text`. */
function extendSegmentations ({ text, segmentationLists, knownWords }) {
  const segmentations = segmentationLists.flatMap((prefixSegmentations, start) => {
    const lastWord = text.slice(start)
    const lastCost = getWordCost(lastWord, knownWords)
    if (lastCost === Infinity) return []
    return prefixSegmentations.map(({ words, cost }) => ({ words: [...words, lastWord], cost: cost + lastCost }))
  })
  return segmentations.sort((first, second) => first.cost - second.cost).slice(0, MAX_SEGMENTATION_COUNT)
}

/** Returns the most likely phrases, each also without its optional words. */
export async function findSegmentations ({ word, vocabularies, reader, pause }) {
  if (word.length > MAX_SEGMENTED_LENGTH || !LETTER_RUN_PATTERN.test(word)) return []
  const criteria = createSubstringCriteria(word)
  const knownWords = new Set(OPTIONAL_WORDS.concat(await findKnownWords({ criteria, vocabularies, reader })))
  const segmentationLists = [[{ words: [], cost: 0 }]]
  for (let length = 1; length <= word.length; length++) {
    await pause()
    segmentationLists.push(extendSegmentations({ text: word.slice(0, length), segmentationLists, knownWords }))
  }
  const listPhrases = ({ words }) => [words.join(' '), words.filter(part => !OPTIONAL_WORDS.includes(part)).join(' ')]
  return [...new Set(segmentationLists.at(-1).flatMap(listPhrases))].filter(Boolean)
}
