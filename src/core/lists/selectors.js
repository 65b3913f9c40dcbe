// The rows and facet counts of a view: { listType, sortField, sortDirection, folderId, query, filters }.
// Each screen creates its own selector, which remembers that screen's last result.

import { lruMemoize } from '@reduxjs/toolkit'

import { selectFields, selectFolders } from '#core/entities/list-selectors.js'
import { areArraysEqual } from '#core/runtime/arrays.js'
import { listFacets } from './facet-order.js'
import { selectFacetGroups } from './facets.js'
import { applyFilters, createFacetCounter, selectActiveFilters, selectQuerySelection } from './filtering.js'
import { LIST_TABLES } from './list-tables.js'
import { selectSortOrder } from './sort-orders.js'
import { pickInSortOrder } from './sorting.js'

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

/** The result has the `{ value, count }` rows of each facet that the list offers, in their order. */
export function createFacetSelector () {
  const selectFilters = createFilterSelector()
  const getFacets = lruMemoize((listType, fields) => listFacets({ listType, fields }))
  const countFacets = lruMemoize((facets, fields, selection, activeFilters, entryCount, ...facetGroups) => {
    const countValues = createFacetCounter({ fields, selection, activeFilters, entryCount })
    return Object.fromEntries(facets.map((facet, index) => [facet, countValues(facet, facetGroups[index])]))
  })
  return (state, view) => {
    const { listType } = view
    const fields = selectFields(state)
    const facets = getFacets(listType, fields)
    const selection = selectQuerySelection(state, view)
    const entryCount = LIST_TABLES[listType].selectEntries(state).length
    const facetGroups = facets.map(facet => selectFacetGroups(state, { listType, facet }))
    return countFacets(facets, fields, selection, selectFilters(state, view), entryCount, ...facetGroups)
  }
}

/**
 * Returns `{ facet, options }` for each facet that has a filter or can narrow the folder and the query of `view`.
 * An option is `{ value, maxCount }`. Other filters do not affect the options, so a sheet can keep them in position.
 */
export function selectFacetOptions (state, view) {
  const unfilteredView = { ...view, filters: {} }
  const { entryCount } = createListSelector()(state, unfilteredView)
  return Object.entries(createFacetSelector()(state, unfilteredView)).flatMap(([facet, counts]) => {
    const selectedValues = view.filters[facet] ?? []
    if (selectedValues.length === 0 && counts.every(({ count }) => count === entryCount)) return []
    const countsByValue = new Map(counts.map(({ value, count }) => [value, count]))
    const values = [...new Set([...countsByValue.keys(), ...selectedValues])]
    return { facet, options: values.map(value => ({ value, maxCount: countsByValue.get(value) ?? 0 })) }
  })
}
