// The sort order of a list for each sort field. An order is cached for as long as its key column exists.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { selectFolders } from '#core/entities/list-selectors.js'
import { selectCurrency, selectMasters } from '#core/entities/selectors.js'
import { getPriceDrop } from '#core/entities/target-prices.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { createSortKey } from '#core/text/sort-key.js'
import { LIST_TABLES } from './list-tables.js'
import { getOriginalYear } from './original-year.js'
import { createNumericKey, createSortOrder, rankTexts } from './sorting.js'

const SUMMARY_KEY_BUILDERS = {
  title: summaries => rankTexts(summaries.map(summary => summary.titleKey)),
  label: summaries => rankTexts(summaries.map(summary => summary.labelKey)),
  year: summaries => summaries.map(summary => summary.year || null)
}

const createDateKey = entry => createNumericKey(Date.parse(entry.item.dateAdded) / 1000)
const createAmountKey = amount => amount === null ? null : createNumericKey(amount * 100)

const getSummaryKeys = weakMapMemoize((summaries, sortField) => SUMMARY_KEY_BUILDERS[sortField](summaries))
const getDateKeys = weakMapMemoize(entries => entries.map(createDateKey))
const getAmountKeys = weakMapMemoize(amounts => amounts.map(createAmountKey))
const getOriginalYearKeys = weakMapMemoize((summaries, masters) =>
  summaries.map(summary => getOriginalYear({ summary, masters })))
const getPriceDropKeys = weakMapMemoize((prices, currency) =>
  prices.map(price => createAmountKey(price?.currency === currency ? getPriceDrop(price) : null)))
const getSortOrder = weakMapMemoize(createSortOrder)

// Each folder has its own key, so two folders whose names fold alike stay separate sections.
function createFolderKeys (entries, folders) {
  const nameKeys = rankTexts(folders.map(folder => createSortKey(folder.name)))
  const { ranks } = createSortOrder(nameKeys, 'asc', [...folders.keys()])
  const ranksByFolderId = new Map(folders.map((folder, index) => [folder.id, ranks[index]]))
  return entries.map(entry => ranksByFolderId.get(entry.item.folderId) ?? null)
}

const selectFolderKeys = createAccountSelector([LIST_TABLES.collection.selectEntries, selectFolders], createFolderKeys)

function selectSortKeys (state, { table, sortField }) {
  if (sortField === 'artist') return table.selectArtistKeys(state)
  if (sortField === 'folder') return selectFolderKeys(state)
  if (sortField === 'dateAdded') return getDateKeys(table.selectEntries(state))
  if (sortField === 'value' || sortField === 'price') return getAmountKeys(table.selectAmounts(state))
  if (sortField === 'priceDrop') return getPriceDropKeys(table.selectEntryPrices(state), selectCurrency(state))
  if (sortField === 'originalYear') return getOriginalYearKeys(table.selectEntrySummaries(state), selectMasters(state))
  return getSummaryKeys(table.selectEntrySummaries(state), sortField)
}

export function selectSortOrder (state, { listType, sortField, sortDirection }) {
  const table = LIST_TABLES[listType]
  const artistOrder = table.selectArtistOrder(state)
  if (sortField === 'artist' && sortDirection === 'asc') return artistOrder
  return getSortOrder(selectSortKeys(state, { table, sortField }), sortDirection, artistOrder.indexes)
}
