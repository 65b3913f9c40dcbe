// Finds the entries of a list by values that many of them share, such as a year, a style or a grade.
// Each distinct value is folded once and is one document of a search index.

import { createNameSearchText } from '#core/entities/search-text.js'
import { addToGroup } from '#core/runtime/arrays.js'
import { createSearchIndex, findDocumentIdsByPatterns, indexPendingTexts, setSearchText } from './search-index.js'
import { buildVocabulary } from './spellings.js'

const STEP_ENTRY_COUNT = 200
const STEP_VALUE_COUNT = 20

/** Yields between steps, and returns the index. `listValues(element)` returns `{ text }` objects. */
export function * buildValueIndex (elements, listValues) {
  const indexesByText = new Map()
  let postingCount = 0
  for (let index = 0; index < elements.length; index++) {
    const values = listValues(elements[index])
    for (const { text } of values) addToGroup(indexesByText, text, index)
    postingCount += values.length
    if (index % STEP_ENTRY_COUNT === 0) yield
  }

  // The entries of document N are those from offsets[N] to offsets[N + 1] in entryIndexes.
  const entryIndexes = new Int32Array(postingCount)
  const offsets = [0]
  const searchIndex = createSearchIndex([])
  for (const [text, indexes] of indexesByText) {
    setSearchText(searchIndex, offsets.length, createNameSearchText(text))
    indexPendingTexts(searchIndex)
    entryIndexes.set(indexes, offsets.at(-1))
    offsets.push(offsets.at(-1) + indexes.length)
    if (offsets.length % STEP_VALUE_COUNT === 0) yield
  }
  return { searchIndex, entryIndexes, offsets, vocabulary: yield * buildVocabulary(searchIndex.texts) }
}

/** Returns one array of entry indexes for each value that contains all of `patterns`. */
export function findValueEntryIndexes ({ searchIndex, entryIndexes, offsets }, patterns) {
  const getEntryIndexes = documentId => entryIndexes.subarray(offsets[documentId], offsets[documentId + 1])
  return findDocumentIdsByPatterns(searchIndex, patterns).map(getEntryIndexes)
}
