// Applies the query, folder and filters of a view. A selection is an array of distinct entry indexes, or null for every entry.

import { weakMapMemoize } from '@reduxjs/toolkit'
import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { createMask, mergeIndexes } from '#core/runtime/arrays.js'
import { searchRevision, selectReleaseIndex } from '#core/search/selectors.js'
import { selectFacetGroups, sortFacetCounts } from './facets.js'
import { LIST_TABLES } from './list-tables.js'

const FILTER_FACETS = ['format', 'genre', 'style', 'decade', 'rarity', 'artist', 'label']

// `releaseIds` only grows, so `slotCount` completes the cache key.
const getFirstIndexesBySlot = weakMapMemoize(({ firstIndexesByReleaseId }, releaseIds, slotCount) =>
  releaseIds.slice(0, slotCount).map(releaseId => firstIndexesByReleaseId.get(releaseId) ?? -1))

/** Returns the indexes of the list's copies of the releases in a search result. */
export const findEntryIndexes = weakMapMemoize(({ slots, releaseIds }, copyLinks) => {
  const firstIndexesBySlot = getFirstIndexesBySlot(copyLinks, releaseIds, releaseIds.length)
  const { nextCopyIndexes } = copyLinks
  const entryIndexes = new Array(slots.length)
  let entryCount = 0
  for (let offset = slots.length - 1; offset >= 0; offset--) {
    for (let index = firstIndexesBySlot[slots[offset]]; index !== -1; index = nextCopyIndexes[index]) entryIndexes[entryCount++] = index
  }
  entryIndexes.length = entryCount
  return entryIndexes
})

export function selectQuerySelection (state, { listType, query }) {
  if (!query?.trim()) return null
  return findEntryIndexes(searchRevision(selectReleaseIndex(state), query), LIST_TABLES[listType].selectCopyLinks(state))
}

/** Returns `{ facet, values, groups }` for the folder and each filter that restricts `view`. */
export function selectActiveFilters (state, { listType, folderId = ALL_FOLDER_ID, filters = {} }) {
  const folderIds = listType === 'collection' && folderId !== ALL_FOLDER_ID ? [folderId] : []
  return [{ facet: 'folder', values: folderIds }, ...FILTER_FACETS.map(facet => ({ facet, values: filters[facet] ?? [] }))]
    .filter(({ values }) => values.length > 0)
    .map(({ facet, values }) => ({ facet, values, groups: selectFacetGroups(state, { listType, facet }) }))
}

/** An entry passes a filter when it has any of its values. */
export function applyFilters ({ selection, activeFilters, entryCount }) {
  return activeFilters.reduce((selectedIndexes, { values, groups }) => {
    const indexLists = values.map(value => groups.get(value) ?? [])
    if (selectedIndexes === null) return mergeIndexes({ indexLists, length: entryCount })
    const mask = createMask({ indexes: [].concat(...indexLists), length: entryCount })
    return selectedIndexes.filter(index => mask[index] === 1)
  }, selection)
}

function countMasked (indexes, mask) {
  let count = 0
  for (let offset = 0; offset < indexes.length; offset++) count += mask[indexes[offset]]
  return count
}

/** Counts the values of `facet` under every filter but its own. Selected values are listed even when their count is 0. */
export function countFacetValues ({ facet, groups, selection, activeFilters, entryCount }) {
  const selectedValues = activeFilters.find(filter => filter.facet === facet)?.values ?? []
  const selectedIndexes = applyFilters({ selection, activeFilters: activeFilters.filter(filter => filter.facet !== facet), entryCount })
  const mask = selectedIndexes && createMask({ indexes: selectedIndexes, length: entryCount })
  const counts = [...new Set([...groups.keys(), ...selectedValues])].map(value => {
    const indexes = groups.get(value) ?? []
    return { value, count: mask ? countMasked(indexes, mask) : indexes.length }
  })
  return sortFacetCounts({ facet, counts: counts.filter(({ value, count }) => count > 0 || selectedValues.includes(value)) })
}
