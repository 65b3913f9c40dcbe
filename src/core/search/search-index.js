// Prefix search over releases. Each release has a document id: its permanent index in the arrays of the search index.
// New text is pending until indexPendingTexts inserts it into the trie. Queries scan pending text, so results
// are complete at all times and the trie can be built in short background steps.

import { createBarcodeSearchText, createReleaseSearchText } from '#core/entities/search-text.js'
import { createMask, mergeIndexes } from '#core/runtime/arrays.js'
import {
  MAX_INDEXED_PREFIX_LENGTH, createPrefixTree, findCandidateDocumentIds, insertSearchText
} from './prefix-tree.js'
import { includesAll, matchesTerm, parseQuery } from './query.js'

const WORD_START_PATTERN = / [^ ]+/g

/** `releases` are Release objects. A stored `searchText` key is used when present. */
export function createSearchIndex (releases) {
  const searchIndex = {
    prefixTree: createPrefixTree(),
    documentIdsByReleaseId: new Map(),
    releaseIds: [],
    texts: [],
    indexedLengths: [],
    pendingDocumentIds: new Set()
  }
  for (const release of releases) {
    const fieldText = release.searchText ?? createReleaseSearchText(release)
    const barcodeText = createBarcodeSearchText(release.barcodes ?? [])
    setSearchText(searchIndex, release.id, fieldText + barcodeText)
  }
  indexPendingTexts(searchIndex)
  return searchIndex
}

function addDocument ({ documentIdsByReleaseId, releaseIds, texts, indexedLengths }, releaseId) {
  const documentId = releaseIds.push(releaseId) - 1
  documentIdsByReleaseId.set(releaseId, documentId)
  texts.push('')
  indexedLengths.push(0)
  return documentId
}

/**
 * Text that extends the indexed text of `releaseId` keeps the trie.
 * Any other change to indexed text makes every document pending again.
 */
export function setSearchText (searchIndex, releaseId, searchText) {
  const { texts, indexedLengths } = searchIndex
  const documentId = searchIndex.documentIdsByReleaseId.get(releaseId) ?? addDocument(searchIndex, releaseId)
  if (searchText === texts[documentId]) return
  if (indexedLengths[documentId] > 0 && !searchText.startsWith(texts[documentId])) {
    indexedLengths.fill(0)
    Object.assign(searchIndex, { prefixTree: createPrefixTree(), pendingDocumentIds: new Set(texts.keys()) })
  }
  texts[documentId] = searchText
  searchIndex.pendingDocumentIds.add(documentId)
}

/** Inserts pending texts until their total length exceeds `maxCharacterCount`. Returns true when more are pending. */
export function indexPendingTexts (searchIndex, maxCharacterCount = Infinity) {
  const { prefixTree, texts, indexedLengths, pendingDocumentIds } = searchIndex
  let characterCount = 0
  for (const documentId of pendingDocumentIds) {
    if (characterCount > maxCharacterCount) return true
    const searchText = texts[documentId]
    insertSearchText(prefixTree, { documentId, searchText, indexedLength: indexedLengths[documentId] })
    indexedLengths[documentId] = searchText.length
    characterCount += searchText.length
    pendingDocumentIds.delete(documentId)
  }
  return false
}

function filterByText ({ documentIds, texts, terms }) {
  const filterByTerm = (matchingIds, term) => matchingIds.filter(documentId => matchesTerm(texts[documentId], term))
  return terms.reduce(filterByTerm, documentIds)
}

function requiresTextScan (term) {
  return term.splitForms.length > 0 || term.firstPrefix.length > MAX_INDEXED_PREFIX_LENGTH
}

// Intersects the candidates of all terms, then reads text only for the terms that the trie cannot decide.
function searchPrefixTree ({ prefixTree, texts }, terms) {
  const [shortestIdList, ...otherIdLists] = terms
    .map(term => findCandidateDocumentIds(prefixTree, term.firstPrefix))
    .sort((first, second) => first.length - second.length)
  const documentIds = otherIdLists.reduce((commonIds, otherIds) => {
    const mask = createMask({ indexes: otherIds, length: texts.length })
    return commonIds.filter(documentId => mask[documentId] === 1)
  }, shortestIdList.slice())
  return filterByText({ documentIds, texts, terms: terms.filter(requiresTextScan) })
}

/** Returns the id of each matching document once, in no specified order. A blank query matches every document. */
export function findMatchingDocumentIds (searchIndex, query) {
  const { texts, pendingDocumentIds } = searchIndex
  const clauses = parseQuery(query)
  if (clauses.length === 0) return [...texts.keys()]
  const indexLists = clauses.flatMap(terms => {
    const indexedMatchIds = searchPrefixTree(searchIndex, terms)
    const pendingMatchIds = filterByText({ documentIds: [...pendingDocumentIds], texts, terms })
    return [indexedMatchIds, pendingMatchIds]
  })
  return mergeIndexes({ indexLists, length: texts.length })
}

/** Returns the ids of the documents whose text contains all of `patterns`. An id can occur twice. */
export function findDocumentIdsByPatterns ({ prefixTree, texts, pendingDocumentIds }, patterns) {
  const candidateIds = patterns
    .flatMap(pattern => [pattern, ...pattern.match(WORD_START_PATTERN).slice(1)])
    .map(wordPrefix => findCandidateDocumentIds(prefixTree, wordPrefix))
    .reduce((shortestIds, documentIds) => documentIds.length < shortestIds.length ? documentIds : shortestIds)
  const [firstPattern] = patterns
  const hasPatterns = patterns.length === 1
    ? documentId => texts[documentId].includes(firstPattern)
    : documentId => includesAll(texts[documentId], patterns)
  const isTrieExact = patterns.length === 1 && firstPattern.length <= MAX_INDEXED_PREFIX_LENGTH
  const indexedIds = isTrieExact ? candidateIds : candidateIds.filter(hasPatterns)
  return indexedIds.concat([...pendingDocumentIds].filter(hasPatterns))
}

/** Returns the release ids of the documents that findMatchingDocumentIds finds. */
export function searchReleases (searchIndex, query) {
  return findMatchingDocumentIds(searchIndex, query).map(documentId => searchIndex.releaseIds[documentId])
}
