// The sort order of a list for each sort field. An order is cached for as long as its key column exists.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { selectFolders } from '#core/entities/list-selectors.js'
import { createSortKey } from '#core/text/sort-key.js'
import { LIST_TABLES } from './list-tables.js'
import { createNumericKey, createSortOrder, rankTexts } from './sorting.js'

const RELEASE_KEY_BUILDERS = {
  title: releases => rankTexts(releases.map(release => release.titleKey)),
  label: releases => rankTexts(releases.map(release => release.labelKey)),
  year: releases => releases.map(release => release.year || null)
}

const getReleaseKeys = weakMapMemoize((releases, sortField) => RELEASE_KEY_BUILDERS[sortField](releases))
const getDateKeys = weakMapMemoize(entries => entries.map(entry => createNumericKey(Date.parse(entry.item.dateAdded) / 1000)))
const getAmountKeys = weakMapMemoize(amounts => amounts.map(amount => amount === null ? null : createNumericKey(amount * 100)))
const getSortOrder = weakMapMemoize(createSortOrder)

// Each folder has its own key, so two folders whose names fold alike stay separate sections.
const selectFolderKeys = createSelector([LIST_TABLES.collection.selectEntries, selectFolders], (entries, folders) => {
  const { ranks } = createSortOrder(rankTexts(folders.map(folder => createSortKey(folder.name))), 'asc', [...folders.keys()])
  const ranksByFolderId = new Map(folders.map((folder, index) => [folder.id, ranks[index]]))
  return entries.map(entry => ranksByFolderId.get(entry.item.folderId) ?? null)
})

function selectSortKeys (state, { table, sortField }) {
  if (sortField === 'artist') return table.selectArtistKeys(state)
  if (sortField === 'folder') return selectFolderKeys(state)
  if (sortField === 'dateAdded') return getDateKeys(table.selectEntries(state))
  if (sortField === 'value' || sortField === 'price') return getAmountKeys(table.selectAmounts(state))
  return getReleaseKeys(table.selectReleases(state), sortField)
}

export function selectSortOrder (state, { listType, sortField, sortDirection }) {
  const table = LIST_TABLES[listType]
  const artistOrder = table.selectArtistOrder(state)
  if (sortField === 'artist' && sortDirection === 'asc') return artistOrder
  return getSortOrder(selectSortKeys(state, { table, sortField }), sortDirection, artistOrder.indexes)
}
