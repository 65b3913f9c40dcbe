// The matches that follow the exact ones, in sections. An entry is listed once, in the first section that it fits.

import { selectDetailStats } from '#core/entities/selectors.js'
import { addToGroup, createMask, splitIntoChunks } from '#core/runtime/arrays.js'
import { addSpellings, expandQuery, isShortText } from '#core/search/query-variants.js'
import { indexPendingTexts } from '#core/search/search-index.js'
import { selectReleaseIndex } from '#core/search/selectors.js'
import { findSpellings } from '#core/search/spellings.js'
import { VALUE_SOURCES, selectNameVocabularyBuilder, selectUnsearchableIndexBuilder } from './entry-values.js'
import { applyFilters, selectActiveFilters, selectQuerySelection } from './filtering.js'
import { LIST_TABLES } from './list-tables.js'
import { findMatches, findRespelledMatches } from './match-finder.js'
import { selectSortOrder } from './sort-orders.js'
import { createTermMasks } from './term-masks.js'

const LINE_SECTION_TYPES = ['track', 'credit', 'runout']
const SECTION_TYPES = ['wording', 'attribute', 'note', ...LINE_SECTION_TYPES, 'close']
const FIRST_PAGE_LINE_MATCH_COUNT = 50
const PAGE_GROWTH_FACTOR = 4
// A shorter word that has matches is one edit away from too many unrelated words: miles, mills, moles.
const MIN_RESPELLED_MATCHING_WORD_LENGTH = 7
const STEP_MATCH_COUNT = 2000
const STEP_CHARACTER_COUNT = 10_000
const NO_MATCHES = { matches: [], isPartial: false }

/** Flags the entries that pass the folder and filters of `view` and are not exact matches. */
function createOpenMask (state, view, length) {
  const indexes = applyFilters({ selection: null, activeFilters: selectActiveFilters(state, view), entryCount: length })
  const openMask = indexes ? createMask({ indexes, length }) : new Uint8Array(length).fill(1)
  for (const index of selectQuerySelection(state, view) ?? []) openMask[index] = 0
  return openMask
}

function selectList (state, view) {
  const { listType } = view
  const table = LIST_TABLES[listType]
  const entries = table.selectEntries(state)
  return {
    entries,
    copyLinks: table.selectCopyLinks(state),
    sortOrder: selectSortOrder(state, view),
    searchIndex: selectReleaseIndex(state).searchIndex,
    masks: createTermMasks(entries.length),
    openMask: createOpenMask(state, view, entries.length),
    indexBuilders: VALUE_SOURCES.map(source => source.selectIndexBuilder(state, listType)),
    buildNameVocabulary: selectNameVocabularyBuilder(state, listType),
    buildUnsearchableIndexes: selectUnsearchableIndexBuilder(state, listType)
  }
}

async function buildListIndexes ({ searchIndex, indexBuilders, buildNameVocabulary, buildUnsearchableIndexes }, pause) {
  // Otherwise each variant of the query would scan the pending texts.
  while (indexPendingTexts(searchIndex, STEP_CHARACTER_COUNT)) await pause()
  const valueIndexes = []
  for (const [index, source] of VALUE_SOURCES.entries()) {
    valueIndexes.push({ source, valueIndex: await indexBuilders[index](pause) })
  }
  const valueVocabularies = valueIndexes.map(({ valueIndex }) => valueIndex.vocabulary)
  const vocabularies = [await buildNameVocabulary(pause), ...valueVocabularies]
  return { valueIndexes, vocabularies, unsearchableIndexes: await buildUnsearchableIndexes(pause) }
}

async function findCloseMatches ({ expandedQuery, hasMatches, ...search }) {
  const { lists, reader, pause } = search
  const vocabularies = lists.flatMap(list => list.vocabularies)
  const spellingLists = []
  for (const [index, word] of expandedQuery.words.entries()) {
    const isRequired = (expandedQuery.requiredMask & 1 << index) !== 0
    const isRespelled = isRequired && (!hasMatches || word.length >= MIN_RESPELLED_MATCHING_WORD_LENGTH)
    spellingLists.push(isRespelled ? await findSpellings({ word, vocabularies, reader, pause }) : [])
  }
  if (spellingLists.flat().length === 0) return NO_MATCHES

  const closeQuery = addSpellings(expandedQuery, spellingLists)
  const { matches, isPartial } = await findRespelledMatches({ ...search, expandedQuery: closeQuery })
  for (const match of matches) match.sectionType = 'close'
  return { matches, isPartial, closeQuery }
}

async function groupMatches ({ matches, getKey, pause }) {
  const listedKeys = new Set()
  const matchesByType = new Map()
  for (const chunk of splitIntoChunks(matches, STEP_MATCH_COUNT)) {
    for (const match of chunk) {
      const key = getKey(match.entry)
      if (!listedKeys.has(key)) addToGroup(matchesByType, match.sectionType, match)
      listedKeys.add(key)
    }
    await pause()
  }
  return { matchesByType, matchCount: listedKeys.size }
}

// Without any match, `openMask` still flags every entry that passes the folder and filters.
function countUnsearchable (lists, getKey) {
  const listKeys = ({ entries, openMask, unsearchableIndexes }) =>
    unsearchableIndexes.filter(index => openMask[index] === 1).map(index => getKey(entries[index]))
  return new Set([].concat(...lists.map(listKeys))).size
}

/**
 * `views` share one query. One view lists each copy, as its screen does, and several list each release once.
 * `reader` is the concurrent reader of the persistence, and `pause` comes from createTimeSlicer.
 *
 * Returns `{ sections, matchCount, isPartial, unsearchableCount }`. A section is `{ sectionType, matches }` with what
 * listMatchingLines needs. With `isPartial`, a higher `pageCount` may find more. `unsearchableCount` is null unless
 * nothing matches, exactly or otherwise.
 */
export async function findFurtherMatches ({ state, views, pageCount = 1, reader, pause }) {
  const hasExactMatches = views.some(view => selectQuerySelection(state, view)?.length > 0)
  const valueContexts = VALUE_SOURCES.map(source => source.selectContext(state))
  // Some selectors remember only their latest state, so all are read before the first pause.
  const lists = views.map(view => selectList(state, view))
  for (const list of lists) Object.assign(list, await buildListIndexes(list, pause))

  const expandedQuery = expandQuery(views[0].query)
  const maxMatchCount = FIRST_PAGE_LINE_MATCH_COUNT * PAGE_GROWTH_FACTOR ** (pageCount - 1)
  const search = { lists, expandedQuery, maxMatchCount, reader, pause }

  const found = isShortText(expandedQuery.words.join('')) ? NO_MATCHES : await findMatches(search)
  const close = await findCloseMatches({ ...search, hasMatches: hasExactMatches || found.matches.length > 0 })

  const getKey = views.length > 1 ? entry => entry.release.id : entry => entry.key
  const matches = found.matches.concat(close.matches)
  const { matchesByType, matchCount } = await groupMatches({ matches, getKey, pause })
  const sections = SECTION_TYPES.filter(sectionType => matchesByType.has(sectionType)).map(sectionType => ({
    sectionType,
    matches: matchesByType.get(sectionType),
    isPartial: sectionType === 'close' ? close.isPartial : found.isPartial && LINE_SECTION_TYPES.includes(sectionType),
    expandedQuery: sectionType === 'close' ? close.closeQuery : expandedQuery,
    valueContexts,
    detailStats: selectDetailStats(state)
  }))
  const unsearchableCount = hasExactMatches || matchCount > 0 ? null : countUnsearchable(lists, getKey)
  return { sections, matchCount, isPartial: found.isPartial || close.isPartial, unsearchableCount }
}
