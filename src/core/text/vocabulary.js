// Selects the words of a search text that a misspelled query word can stand for.

export const MIN_VOCABULARY_WORD_LENGTH = 4
const MAX_VOCABULARY_WORD_LENGTH = 30
const WORD_PATTERN = /^(?:[a-z]+|[\p{L}\p{M}]+)$/u

export function hasOnlyLetters (word) {
  return WORD_PATTERN.test(word)
}

export function isVocabularyWord (word) {
  return word.length >= MIN_VOCABULARY_WORD_LENGTH && word.length <= MAX_VOCABULARY_WORD_LENGTH && hasOnlyLetters(word)
}

export function listVocabularyWords (searchText) {
  return [...new Set(searchText.split(' '))].filter(isVocabularyWord)
}
