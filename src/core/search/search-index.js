// Prefix search over releases. New text is pending until indexPendingTexts inserts it into the trie. Queries scan pending
// text, so results are complete at all times and the trie can be built in short background steps.

import { createPrefixTree, findCandidateIds, insertSearchText, MAX_INDEXED_NEEDLE_LENGTH } from './prefix-tree.js'
import { matchesTerm, parseQuery } from './query.js'
import { createBarcodeSearchText, createReleaseSearchText } from './search-text.js'

/** `releases` are Release objects. A stored `searchText` key is used when present. */
export function createSearchIndex (releases) {
  const searchIndex = { prefixTree: createPrefixTree(), indexedTexts: new Map(), pendingTexts: new Map() }
  for (const release of releases) {
    const searchText = (release.searchText ?? createReleaseSearchText(release)) + createBarcodeSearchText(release.barcodes ?? [])
    setSearchText(searchIndex, release.id, searchText)
  }
  indexPendingTexts(searchIndex)
  return searchIndex
}

/** Text that extends the indexed text of `releaseId` keeps the trie. Any other change to indexed text makes every text pending again. */
export function setSearchText (searchIndex, releaseId, searchText) {
  const indexedText = searchIndex.indexedTexts.get(releaseId)
  if (indexedText !== undefined && !searchText.startsWith(indexedText)) resetPrefixTree(searchIndex)
  searchIndex.pendingTexts.set(releaseId, searchText)
}

function resetPrefixTree (searchIndex) {
  const { indexedTexts, pendingTexts } = searchIndex
  pendingTexts.forEach((searchText, releaseId) => indexedTexts.set(releaseId, searchText))
  Object.assign(searchIndex, { prefixTree: createPrefixTree(), indexedTexts: new Map(), pendingTexts: indexedTexts })
}

/** Inserts pending texts until their length exceeds `maxCharacterCount`. Returns true when more are pending. */
export function indexPendingTexts ({ prefixTree, indexedTexts, pendingTexts }, maxCharacterCount = Infinity) {
  let characterCount = 0
  for (const [releaseId, searchText] of pendingTexts) {
    if (characterCount > maxCharacterCount) return true
    insertSearchText(prefixTree, { releaseId, searchText, indexedText: indexedTexts.get(releaseId) ?? '' })
    indexedTexts.set(releaseId, searchText)
    pendingTexts.delete(releaseId)
    characterCount += searchText.length
  }
  return false
}

function filterByTerms ({ releaseIds, textsById, terms }) {
  return terms.reduce((matchingIds, term) => matchingIds.filter(releaseId => matchesTerm(textsById.get(releaseId), term)), releaseIds)
}

// Starts from the term with the fewest candidates and verifies only what the trie did not decide.
function searchIndexedTexts ({ prefixTree, indexedTexts }, terms) {
  const { term: rarestTerm, releaseIds } = terms
    .map(term => ({ term, releaseIds: findCandidateIds(prefixTree, term.firstNeedle) }))
    .reduce((rarest, candidates) => candidates.releaseIds.length < rarest.releaseIds.length ? candidates : rarest)
  const isExact = rarestTerm.segmentNeedles === null && rarestTerm.firstNeedle.length <= MAX_INDEXED_NEEDLE_LENGTH
  const unverifiedTerms = terms.filter(term => !isExact || term !== rarestTerm)
  return filterByTerms({ releaseIds: releaseIds.slice(), textsById: indexedTexts, terms: unverifiedTerms })
}

/** Returns the ids of the matching releases, each once, in no specified order. A blank query matches every release. */
export function searchReleases (searchIndex, query) {
  const { indexedTexts, pendingTexts } = searchIndex
  const clauses = parseQuery(query)
  const pendingIds = [...pendingTexts.keys()]
  const idLists = clauses.length === 0
    ? [[...indexedTexts.keys()], pendingIds]
    : clauses.flatMap(terms => [searchIndexedTexts(searchIndex, terms), filterByTerms({ releaseIds: pendingIds, textsById: pendingTexts, terms })])
  const nonEmptyIdLists = idLists.filter(releaseIds => releaseIds.length > 0)
  return nonEmptyIdLists.length === 1 ? nonEmptyIdLists[0] : [...new Set(nonEmptyIdLists.flat())]
}
