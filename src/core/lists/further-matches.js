// The matches that follow the exact ones, in sections. An entry is listed once, in the first section that it fits.

import { selectDetailStats } from '#core/entities/selectors.js'
import { LINE_TYPES } from '#core/entities/text-lines.js'
import { addToGroup, createMask, splitIntoChunks } from '#core/runtime/arrays.js'
import { expandQuery } from '#core/search/query-variants.js'
import { indexPendingTexts } from '#core/search/search-index.js'
import { selectReleaseIndex } from '#core/search/selectors.js'
import { VALUE_COLUMN_SELECTORS, selectNameVocabularyBuilder, selectUnsearchableIndexBuilder } from './entry-values.js'
import { applyFilters, selectActiveFilters, selectQuerySelection } from './filtering.js'
import { LIST_TABLES } from './list-tables.js'
import { runSearchPasses } from './search-passes.js'
import { selectSortOrder } from './sort-orders.js'
import { createTermMasks } from './term-masks.js'

const IN_MEMORY_SECTION_TYPES = ['wording', 'attribute', 'note']
const SECTION_TYPES = [...IN_MEMORY_SECTION_TYPES, ...LINE_TYPES, 'combination', 'close']
const FIRST_PAGE_LINE_MATCH_COUNT = 50
const PAGE_GROWTH_FACTOR = 4
const STEP_MATCH_COUNT = 2000
const STEP_CHARACTER_COUNT = 10_000

/** `unmatchedFlags` has a 1 for each entry that passes the folder and filters of `view` and is not an exact match. */
function selectUnmatchedEntries (state, view, length) {
  const indexes = applyFilters({ selection: null, activeFilters: selectActiveFilters(state, view), entryCount: length })
  const unmatchedFlags = indexes ? createMask({ indexes, length }) : new Uint8Array(length).fill(1)
  const exactIndexes = selectQuerySelection(state, view) ?? []
  const hasExactMatches = exactIndexes.some(index => unmatchedFlags[index] === 1)
  for (const index of exactIndexes) unmatchedFlags[index] = 0
  return { unmatchedFlags, hasExactMatches }
}

function selectList (state, view) {
  const { listType } = view
  const table = LIST_TABLES[listType]
  const entries = table.selectEntries(state)
  return {
    listType,
    entries,
    copyLinks: table.selectCopyLinks(state),
    sortOrder: selectSortOrder(state, view),
    searchIndex: selectReleaseIndex(state).searchIndex,
    masks: createTermMasks(entries.length),
    ...selectUnmatchedEntries(state, view, entries.length),
    buildNameVocabulary: selectNameVocabularyBuilder(state, listType),
    buildUnsearchableIndexes: selectUnsearchableIndexBuilder(state, listType)
  }
}

async function buildListIndexes ({ state, list: { listType, searchIndex, buildNameVocabulary }, pause }) {
  // Otherwise each variant of the query would scan the pending texts.
  while (indexPendingTexts(searchIndex, STEP_CHARACTER_COUNT)) await pause()
  const valueColumns = []
  for (const selectValueColumn of VALUE_COLUMN_SELECTORS) {
    await pause()
    const { buildIndex, ...column } = selectValueColumn(state, listType)
    valueColumns.push({ ...column, valueIndex: await buildIndex(pause) })
  }
  const valueVocabularies = valueColumns.map(({ valueIndex }) => valueIndex.vocabulary)
  return { valueColumns, vocabularies: [await buildNameVocabulary(pause), ...valueVocabularies] }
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

// Without any match, `unmatchedFlags` still has every entry that passes the folder and filters.
async function countUnsearchable ({ lists, getKey, pause }) {
  const keyLists = []
  for (const { entries, unmatchedFlags, buildUnsearchableIndexes } of lists) {
    const indexes = await buildUnsearchableIndexes(pause)
    keyLists.push(indexes.filter(index => unmatchedFlags[index] === 1).map(index => getKey(entries[index])))
  }
  return new Set([].concat(...keyLists)).size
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
  // Some selectors remember only their latest state, so selectList reads them before the first pause.
  const lists = views.map(view => selectList(state, view))
  for (const list of lists) Object.assign(list, await buildListIndexes({ state, list, pause }))

  const hasExactMatches = lists.some(list => list.hasExactMatches)
  const { found, close } = await runSearchPasses({
    lists,
    hasExactMatches,
    vocabularies: lists.flatMap(list => list.vocabularies),
    expandedQuery: expandQuery(views[0].query),
    maxMatchCount: FIRST_PAGE_LINE_MATCH_COUNT * PAGE_GROWTH_FACTOR ** (pageCount - 1),
    reader,
    pause
  })

  const getKey = views.length > 1 ? entry => entry.release.id : entry => entry.key
  const matches = found.matches.concat(close.matches)
  const { matchesByType, matchCount } = await groupMatches({ matches, getKey, pause })
  const sections = SECTION_TYPES.filter(sectionType => matchesByType.has(sectionType)).map(sectionType => {
    const { isPartial, expandedQuery } = sectionType === 'close' ? close : found
    return {
      sectionType,
      matches: matchesByType.get(sectionType),
      isPartial: isPartial && !IN_MEMORY_SECTION_TYPES.includes(sectionType),
      expandedQuery,
      detailStats: selectDetailStats(state)
    }
  })
  const unsearchableCount = hasExactMatches || matchCount > 0 ? null : await countUnsearchable({ lists, getKey, pause })
  return { sections, matchCount, isPartial: found.isPartial || close.isPartial, unsearchableCount }
}
