// Prefix search over releases. Each release has a slot: its permanent index in the arrays of the search index.
// New text is pending until indexPendingTexts inserts it into the trie. Queries scan pending text, so results
// are complete at all times and the trie can be built in short background steps.

import { createBarcodeSearchText, createReleaseSearchText } from '#core/entities/search-text.js'
import { createMask, mergeIndexes } from '#core/runtime/arrays.js'
import { MAX_INDEXED_NEEDLE_LENGTH, createPrefixTree, findCandidateSlots, insertSearchText } from './prefix-tree.js'
import { matchesTerm, parseQuery } from './query.js'

/** `releases` are Release objects. A stored `searchText` key is used when present. */
export function createSearchIndex (releases) {
  const searchIndex = { prefixTree: createPrefixTree(), slotsByReleaseId: new Map(), releaseIds: [], texts: [], indexedLengths: [], pendingSlots: new Set() }
  for (const release of releases) {
    const searchText = (release.searchText ?? createReleaseSearchText(release)) + createBarcodeSearchText(release.barcodes ?? [])
    setSearchText(searchIndex, release.id, searchText)
  }
  indexPendingTexts(searchIndex)
  return searchIndex
}

function addSlot ({ slotsByReleaseId, releaseIds, texts, indexedLengths }, releaseId) {
  const slot = releaseIds.push(releaseId) - 1
  slotsByReleaseId.set(releaseId, slot)
  texts.push('')
  indexedLengths.push(0)
  return slot
}

/** Text that extends the indexed text of `releaseId` keeps the trie. Any other change to indexed text makes every slot pending again. */
export function setSearchText (searchIndex, releaseId, searchText) {
  const { texts, indexedLengths } = searchIndex
  const slot = searchIndex.slotsByReleaseId.get(releaseId) ?? addSlot(searchIndex, releaseId)
  if (searchText === texts[slot]) return
  if (indexedLengths[slot] > 0 && !searchText.startsWith(texts[slot])) {
    indexedLengths.fill(0)
    Object.assign(searchIndex, { prefixTree: createPrefixTree(), pendingSlots: new Set(texts.keys()) })
  }
  texts[slot] = searchText
  searchIndex.pendingSlots.add(slot)
}

/** Inserts pending texts until their total length exceeds `maxCharacterCount`. Returns true when more are pending. */
export function indexPendingTexts ({ prefixTree, texts, indexedLengths, pendingSlots }, maxCharacterCount = Infinity) {
  let characterCount = 0
  for (const slot of pendingSlots) {
    if (characterCount > maxCharacterCount) return true
    insertSearchText(prefixTree, { slot, searchText: texts[slot], indexedLength: indexedLengths[slot] })
    indexedLengths[slot] = texts[slot].length
    characterCount += texts[slot].length
    pendingSlots.delete(slot)
  }
  return false
}

function filterByText ({ slots, texts, terms }) {
  return terms.reduce((matchingSlots, term) => matchingSlots.filter(slot => matchesTerm(texts[slot], term)), slots)
}

// Intersects the candidates of all terms, then reads text only for the terms that the trie cannot decide.
function searchPrefixTree ({ prefixTree, texts }, terms) {
  const [fewestSlots, ...otherSlotLists] = terms
    .map(term => findCandidateSlots(prefixTree, term.firstNeedle))
    .sort((first, second) => first.length - second.length)
  const slots = otherSlotLists.reduce((commonSlots, otherSlots) => {
    const mask = createMask({ indexes: otherSlots, length: texts.length })
    return commonSlots.filter(slot => mask[slot] === 1)
  }, fewestSlots.slice())
  return filterByText({ slots, texts, terms: terms.filter(term => term.segmentNeedles !== null || term.firstNeedle.length > MAX_INDEXED_NEEDLE_LENGTH) })
}

/** Returns the slots of the matching releases, each once, in no specified order. A blank query matches every release. */
export function findMatchingSlots (searchIndex, query) {
  const { texts, pendingSlots } = searchIndex
  const clauses = parseQuery(query)
  if (clauses.length === 0) return [...texts.keys()]
  const indexLists = clauses.flatMap(terms => [searchPrefixTree(searchIndex, terms), filterByText({ slots: [...pendingSlots], texts, terms })])
  return mergeIndexes({ indexLists, length: texts.length })
}

/** Returns the ids of the releases that findMatchingSlots finds. */
export function searchReleases (searchIndex, query) {
  return findMatchingSlots(searchIndex, query).map(slot => searchIndex.releaseIds[slot])
}
