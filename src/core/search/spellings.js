// Finds the stored words within a small edit distance of a query word. A swap of two letters is one edit.

import measureEditDistance from 'damerau-levenshtein'

import { addToGroup, splitIntoChunks } from '#core/runtime/arrays.js'
import { isVocabularyWord } from '#core/text/vocabulary.js'

const MIN_LENGTHS_BY_EDIT_COUNT = [5, 9]
const TEXT_CHUNK_SIZE = 200
const WORD_CHUNK_SIZE = 500

const getMaxEditCount = wordLength => MIN_LENGTHS_BY_EDIT_COUNT.filter(minLength => wordLength >= minLength).length

/** Yields between steps. Returns a Map from a word length to one string of all such words of `searchTexts`. */
export function * buildVocabulary (searchTexts) {
  const seenWords = new Set()
  const wordsByLength = new Map()
  for (const chunk of splitIntoChunks(searchTexts, TEXT_CHUNK_SIZE)) {
    for (const word of new Set(chunk.join('').split(' '))) {
      if (seenWords.has(word) || !isVocabularyWord(word)) continue
      seenWords.add(word)
      addToGroup(wordsByLength, word.length, word)
    }
    yield
  }
  return new Map(Array.from(wordsByLength, ([length, words]) => [length, ['', ...words, ''].join(' ')]))
}

/**
 * Cuts `word` into one fragment more than it can have edits, so that one fragment is intact in every close word.
 * A letter is left out between two fragments, which keeps a swap from changing both: "miles" gives ' mi' and 'es '.
 */
function createWordCriteria (word) {
  const editCount = getMaxEditCount(word.length + 1)
  const characters = [...` ${word} `]
  for (let gapIndex = 1; gapIndex <= editCount; gapIndex++) {
    characters[Math.round((characters.length - 1) * gapIndex / (editCount + 1))] = '\n'
  }
  const fragments = characters.join('').split('\n')
  return { minLength: word.length - getMaxEditCount(word.length), maxLength: word.length + editCount, fragments }
}

function findVocabularyWords (vocabulary, { minLength, maxLength, fragments }) {
  const words = []
  for (let length = minLength; length <= maxLength; length++) {
    const text = vocabulary.get(length) ?? ''
    for (const fragment of fragments) {
      for (let offset = text.indexOf(fragment); offset !== -1; offset = text.indexOf(fragment, offset + 1)) {
        const start = offset - offset % (length + 1) + 1
        words.push(text.slice(start, start + length))
      }
    }
  }
  return words
}

/** Returns the words of `vocabularies` and of the stored lines that fit `criteria`. A word can occur several times. */
export async function findKnownWords ({ criteria, vocabularies, reader }) {
  const storedWords = await reader.findWords('textLines', criteria)
  return storedWords.concat(...vocabularies.map(vocabulary => findVocabularyWords(vocabulary, criteria)))
}

// A lower bound of the edit distance, which costs a small fraction of measuring it.
function hasMoreForeignLetters (candidate, word, maxCount) {
  let count = 0
  for (let index = 0; index < candidate.length && count <= maxCount; index++) {
    if (!word.includes(candidate[index])) count++
  }
  return count > maxCount
}

function isCloseSpelling (word, candidate) {
  // A letter that `word` is missing counts toward its length.
  const maxEditCount = getMaxEditCount(candidate.length > word.length ? word.length + 1 : word.length)
  if (hasMoreForeignLetters(word, candidate, maxEditCount)) return false
  return !candidate.startsWith(word) && measureEditDistance(word, candidate).steps <= maxEditCount
}

/** Searches `vocabularies` and the stored lines. Words that start with `word` are omitted, since it matches them. */
export async function findSpellings ({ word, vocabularies, reader, pause }) {
  if (!isVocabularyWord(word)) return []
  const criteria = createWordCriteria(word)
  const candidates = await findKnownWords({ criteria, vocabularies, reader })
  const maxEditCount = criteria.fragments.length - 1
  const isSpelling = candidate =>
    !hasMoreForeignLetters(candidate, word, maxEditCount) && isCloseSpelling(word, candidate)
  const spellings = []
  for (const chunk of splitIntoChunks(candidates, WORD_CHUNK_SIZE)) {
    await pause()
    spellings.push(...chunk.filter(isSpelling))
  }
  return [...new Set(spellings)]
}
