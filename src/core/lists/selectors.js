// The rows and facet counts of a view: { listType, sortField, sortDirection, folderId, query, filters }.
// Each screen creates its own selector, which remembers that screen's last result.

import { lruMemoize } from '@reduxjs/toolkit'

import { selectFolders } from '#core/entities/list-selectors.js'
import { areArraysEqual } from '#core/runtime/arrays.js'
import { selectFacetGroups } from './facets.js'
import { applyFilters, countFacetValues, selectActiveFilters, selectQuerySelection } from './filtering.js'
import { LIST_TABLES } from './list-tables.js'
import { selectSortOrder } from './sort-orders.js'
import { pickInSortOrder } from './sorting.js'

const COUNTED_FACETS = ['format', 'genre', 'style', 'decade', 'rarity']

function areFiltersEqual (firstFilters, secondFilters) {
  if (firstFilters.length !== secondFilters.length) return false
  return firstFilters.every((firstFilter, index) => {
    const secondFilter = secondFilters[index]
    return firstFilter.groups === secondFilter.groups && areArraysEqual(firstFilter.values, secondFilter.values)
  })
}

function createFilterSelector () {
  return lruMemoize(selectActiveFilters, { resultEqualityCheck: areFiltersEqual })
}

// Copies in a folder that the folder list does not have yet share one last section, whose title is null.
function insertFolderHeaders (entries, folders) {
  const foldersById = new Map(folders.map(folder => [folder.id, folder]))
  const rows = []
  const headerIndexes = []
  let sectionFolder = null
  let header
  for (const entry of entries) {
    const folder = foldersById.get(entry.item.folderId)
    if (folder !== sectionFolder) {
      sectionFolder = folder
      header = { key: `folder-${folder?.id ?? 'unknown'}`, isHeader: true, title: folder?.name ?? null, count: 0 }
      headerIndexes.push(rows.length)
      rows.push(header)
    }
    header.count++
    rows.push(entry)
  }
  return { rows, headerIndexes }
}

/** The result keeps its identity until its rows change. */
export function createListSelector () {
  const selectFilters = createFilterSelector()
  const getVisibleEntries = lruMemoize((entries, sortOrder, selection, activeFilters) => {
    const selectedIndexes = applyFilters({ selection, activeFilters, entryCount: entries.length })
    return pickInSortOrder({ elements: entries, selectedIndexes, sortOrder })
  }, { resultEqualityCheck: areArraysEqual })
  const getList = lruMemoize((entries, folders) => ({
    entryCount: entries.length,
    ...(folders ? insertFolderHeaders(entries, folders) : { rows: entries, headerIndexes: [] })
  }))
  return (state, view) => {
    const entries = LIST_TABLES[view.listType].selectEntries(state)
    const sortOrder = selectSortOrder(state, view)
    const selection = selectQuerySelection(state, view)
    const activeFilters = selectFilters(state, view)
    const visibleEntries = getVisibleEntries(entries, sortOrder, selection, activeFilters)
    return getList(visibleEntries, view.sortField === 'folder' ? selectFolders(state) : null)
  }
}

function createFacetCounter (facet) {
  return lruMemoize((groups, selection, activeFilters, entryCount) =>
    countFacetValues({ facet, groups, selection, activeFilters, entryCount }))
}

function keyCountsByFacet (...facetCounts) {
  return Object.fromEntries(COUNTED_FACETS.map((facet, index) => [facet, facetCounts[index]]))
}

export function createFacetSelector () {
  const selectFilters = createFilterSelector()
  const facetCounters = COUNTED_FACETS.map(createFacetCounter)
  const getCountsByFacet = lruMemoize(keyCountsByFacet)
  return (state, view) => {
    const { listType } = view
    const selection = selectQuerySelection(state, view)
    const activeFilters = selectFilters(state, view)
    const entryCount = LIST_TABLES[listType].selectEntries(state).length
    return getCountsByFacet(...COUNTED_FACETS.map((facet, index) =>
      facetCounters[index](selectFacetGroups(state, { listType, facet }), selection, activeFilters, entryCount)))
  }
}
