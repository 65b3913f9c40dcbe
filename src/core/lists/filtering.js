// Applies the query, folder and filters of a view.
// A selection is an array of distinct entry indexes, or null for every entry.

import { weakMapMemoize } from '@reduxjs/toolkit'
import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { expandEntityFilterValue } from '#core/entities/name-keys.js'
import { createMask, mergeIndexes } from '#core/runtime/arrays.js'
import { searchRevision, selectReleaseIndex } from '#core/search/selectors.js'
import { sortFacetCounts } from './facet-order.js'
import { selectFacetGroups } from './facets.js'
import { LIST_TABLES } from './list-tables.js'

const ENTITY_FACETS = ['artist', 'label']

// `releaseIds` only grows, so `documentCount` completes the cache key.
const getFirstIndexesByDocumentId = weakMapMemoize(({ firstIndexesByReleaseId }, releaseIds, documentCount) =>
  releaseIds.slice(0, documentCount).map(releaseId => firstIndexesByReleaseId.get(releaseId) ?? -1))

/** Returns the indexes of the list's copies of the releases in a search result. `copyLinks` come from linkCopies. */
export const findEntryIndexes = weakMapMemoize(({ documentIds, releaseIds }, copyLinks) => {
  const firstIndexes = getFirstIndexesByDocumentId(copyLinks, releaseIds, releaseIds.length)
  const { nextCopyIndexes } = copyLinks
  const entryIndexes = new Array(documentIds.length)
  let entryCount = 0
  for (let offset = documentIds.length - 1; offset >= 0; offset--) {
    for (let index = firstIndexes[documentIds[offset]]; index !== -1; index = nextCopyIndexes[index]) {
      entryIndexes[entryCount++] = index
    }
  }
  entryIndexes.length = entryCount
  return entryIndexes
})

export function selectQuerySelection (state, { listType, query }) {
  if (!query?.trim()) return null
  const searchResult = searchRevision(selectReleaseIndex(state), query)
  return findEntryIndexes(searchResult, LIST_TABLES[listType].selectCopyLinks(state))
}

/** Returns `{ facet, values, groups }` for the folder and each filter that restricts `view`. */
export function selectActiveFilters (state, { listType, folderId = ALL_FOLDER_ID, filters = {} }) {
  const folderIds = listType === 'collection' && folderId !== ALL_FOLDER_ID ? [folderId] : []
  const facetFilters = Object.entries(filters).map(([facet, values]) =>
    ({ facet, values: ENTITY_FACETS.includes(facet) ? values.flatMap(expandEntityFilterValue) : values }))
  return [{ facet: 'folder', values: folderIds }, ...facetFilters]
    .filter(({ values }) => values.length > 0)
    .map(({ facet, values }) => ({ facet, values, groups: selectFacetGroups(state, { listType, facet }) }))
}

const listValueIndexes = ({ values, groups }) => values.map(value => groups.get(value) ?? [])

// Counting the facets applies each filter once per other filter.
const getFilterMask = weakMapMemoize((filter, length) =>
  createMask({ indexes: [].concat(...listValueIndexes(filter)), length }))
const getFilterIndexes = weakMapMemoize((filter, length) =>
  mergeIndexes({ indexLists: listValueIndexes(filter), length }))

/** An entry passes a filter when it has any of its values. */
export function applyFilters ({ selection, activeFilters, entryCount }) {
  return activeFilters.reduce((selectedIndexes, filter) => {
    if (selectedIndexes === null) return getFilterIndexes(filter, entryCount)
    const mask = getFilterMask(filter, entryCount)
    return selectedIndexes.filter(index => mask[index] === 1)
  }, selection)
}

function countMasked (indexes, mask) {
  let count = 0
  for (let offset = 0; offset < indexes.length; offset++) count += mask[indexes[offset]]
  return count
}

/**
 * Returns `(facet, groups) → counts`, which counts the values of `facet` under every filter but its own.
 * Selected values are listed even with a count of 0.
 */
export function createFacetCounter ({ fields, selection, activeFilters, entryCount }) {
  // The facets without a filter share the mask for `undefined`.
  const getMaskWithout = weakMapMemoize(ownFilter => {
    const otherFilters = activeFilters.filter(filter => filter !== ownFilter)
    const selectedIndexes = applyFilters({ selection, activeFilters: otherFilters, entryCount })
    return selectedIndexes && createMask({ indexes: selectedIndexes, length: entryCount })
  })
  return (facet, groups) => {
    const ownFilter = activeFilters.find(filter => filter.facet === facet)
    const selectedValues = ownFilter?.values ?? []
    const mask = getMaskWithout(ownFilter)
    const counts = [...new Set([...groups.keys(), ...selectedValues])].map(value => {
      const indexes = groups.get(value) ?? []
      return { value, count: mask ? countMasked(indexes, mask) : indexes.length }
    })
    const listedCounts = counts.filter(({ value, count }) => count > 0 || selectedValues.includes(value))
    return sortFacetCounts({ facet, counts: listedCounts, fields })
  }
}
