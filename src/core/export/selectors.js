// What an export covers, and whether one is running.

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { selectCurrency } from '#core/entities/selectors.js'
import { LIST_TABLES } from '#core/lists/list-tables.js'
import { createListSelector } from '#core/lists/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { roundMoney } from '#core/text/money.js'

const { selectAmounts, selectEntries, selectEntryPrices } = LIST_TABLES.collection

export const selectIsExporting = state => state.export.isRunning

/** Returns the list entries in artist order. */
export function selectExportEntries (state, { listType, folderId = ALL_FOLDER_ID }) {
  return createListSelector()(state, { listType, folderId, sortField: 'artist', sortDirection: 'asc' }).rows
}

function summarizeScope (entries, prices, amounts, currency, folderId) {
  const scope = { copyCount: 0, valuedCount: 0, unloadedCount: 0, amount: 0, currency }
  entries.forEach(({ item }, index) => {
    if (folderId !== ALL_FOLDER_ID && item.folderId !== folderId) return
    scope.copyCount++
    if (prices[index] === undefined) scope.unloadedCount++
    if (amounts[index] === null) return
    scope.valuedCount++
    scope.amount += roundMoney({ amount: amounts[index], currency })
  })
  return scope
}

/** Previews the report of a `folderId`. `unloadedCount` counts the copies whose price is not on the phone. */
export const selectReportScope = createAccountSelector(
  [selectEntries, selectEntryPrices, selectAmounts, selectCurrency, (state, folderId) => folderId],
  summarizeScope
)
