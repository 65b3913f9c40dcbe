// The sort order of a list for each sort field. An order is cached for as long as its key column exists.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { selectFolders } from '#core/collection/selectors.js'
import { createSortKey } from '#core/text/sort-key.js'

import { LIST_TABLES } from './list-tables.js'
import { createSortOrder } from './sorting.js'

/** Each getter returns the sort key of an entry, or null when the value is unknown. */
export const SORT_KEY_GETTERS = {
  artist: entry => entry.release.artistKey || null,
  title: entry => entry.release.titleKey || null,
  label: entry => entry.release.labelKey || null,
  year: entry => entry.release.year || null,
  dateAdded: entry => Date.parse(entry.item.dateAdded) || null
}

const getKeyColumn = weakMapMemoize((entries, sortField) => entries.map(SORT_KEY_GETTERS[sortField]))
const getSortOrder = weakMapMemoize(createSortOrder)

// Ranks instead of name keys keep two folders whose names fold alike in separate sections.
const selectFolderRanks = createSelector([LIST_TABLES.collection.selectEntries, selectFolders], (entries, folders) => {
  const { ranks } = createSortOrder(folders.map(folder => createSortKey(folder.name)), 'asc', [...folders.keys()])
  const ranksByFolderId = new Map(folders.map((folder, index) => [folder.id, ranks[index]]))
  return entries.map(entry => ranksByFolderId.get(entry.item.folderId) ?? null)
})

function selectKeyColumn (state, { listType, sortField }) {
  if (sortField === 'folder') return selectFolderRanks(state)
  if (sortField === 'value' || sortField === 'price') return LIST_TABLES[listType].selectAmounts(state)
  return getKeyColumn(LIST_TABLES[listType].selectEntries(state), sortField)
}

export function selectSortOrder (state, { listType, sortField, sortDirection }) {
  const artistOrder = LIST_TABLES[listType].selectArtistOrder(state)
  if (sortField === 'artist' && sortDirection === 'asc') return artistOrder
  return getSortOrder(selectKeyColumn(state, { listType, sortField }), sortDirection, artistOrder.indexes)
}
