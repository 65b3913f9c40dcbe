// Searches for a query as typed, then with close spellings, then with spaces inserted into its words.

import { addPhrases, addSpellings, isShortText } from '#core/search/query-variants.js'
import { findSegmentations } from '#core/search/segmentations.js'
import { findSpellings } from '#core/search/spellings.js'
import { findMatches, findRespelledMatches } from './match-finder.js'
import { createTermMasks } from './term-masks.js'

// A shorter word that has matches is one edit away from too many unrelated words: miles, mills, moles.
const MIN_RESPELLED_MATCHING_WORD_LENGTH = 7
const MIN_SEGMENTED_WORD_LENGTH = 6
// Segmenting repeats the whole search, and a shorter word that has matches is rarely several words.
const MIN_SEGMENTED_MATCHING_WORD_LENGTH = 12
const NO_MATCHES = { matches: [], isPartial: false }

async function findCloseMatches ({ expandedQuery, hasMatches, ...search }) {
  const { vocabularies, reader, pause } = search
  const spellingLists = []
  for (const [index, word] of expandedQuery.words.entries()) {
    const isRequired = (expandedQuery.requiredMask & 1 << index) !== 0
    const isRespelled = isRequired && (!hasMatches || word.length >= MIN_RESPELLED_MATCHING_WORD_LENGTH)
    spellingLists.push(isRespelled ? await findSpellings({ word, vocabularies, reader, pause }) : [])
  }
  if (spellingLists.flat().length === 0) return NO_MATCHES

  const close = await findRespelledMatches({ ...search, expandedQuery: addSpellings(expandedQuery, spellingLists) })
  for (const match of close.matches) match.sectionType = 'close'
  return close
}

/** Extends `found` with the matches that read a word as several words typed without spaces. */
async function addSegmentedMatches ({ found, hasMatches, ...search }) {
  const minLength = hasMatches ? MIN_SEGMENTED_MATCHING_WORD_LENGTH : MIN_SEGMENTED_WORD_LENGTH
  const phraseLists = []
  for (const word of search.expandedQuery.words) {
    phraseLists.push(word.length >= minLength ? await findSegmentations({ ...search, word }) : [])
  }
  if (phraseLists.flat().length === 0) return found

  const expandedQuery = addPhrases(search.expandedQuery, phraseLists)
  // The masks of the earlier passes include close spellings.
  const lists = search.lists.map(list => ({ ...list, masks: createTermMasks(list.entries.length) }))
  const { matches, isPartial } = await findMatches({ ...search, lists, expandedQuery })
  return { matches: found.matches.concat(matches), isPartial, expandedQuery }
}

/** `search` is that of findMatches, with `vocabularies`. Resolves to `{ found, close }`, each like its result. */
export async function runSearchPasses ({ hasExactMatches, ...search }) {
  if (isShortText(search.expandedQuery.words.join(''))) return { found: NO_MATCHES, close: NO_MATCHES }
  const found = await findMatches(search)
  // Words can be in separate lines by coincidence, which must not hide a close match.
  const hasMatches = hasExactMatches || found.matches.some(match => match.sectionType !== 'combination')
  const close = await findCloseMatches({ ...search, hasMatches })
  const hasAnyMatches = hasMatches || close.matches.length > 0
  return { found: await addSegmentedMatches({ ...search, found, hasMatches: hasAnyMatches }), close }
}
