// What an export covers, and whether one is running.

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { LIST_TABLES } from '#core/lists/list-tables.js'
import { createListSelector } from '#core/lists/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'

/** The system's web view lays out the whole report in memory before it prints. */
export const MAX_REPORT_COPY_COUNT = 20_000

export const selectIsExporting = state => state.export.isRunning

/** Returns the list entries in artist order. */
export function selectExportEntries (state, { listType, folderId = ALL_FOLDER_ID }) {
  return createListSelector()(state, { listType, folderId, sortField: 'artist', sortDirection: 'asc' }).rows
}

/** Takes a `folderId`. `unloadedCount` counts the copies whose price is not on the phone. */
export const selectReportScope = createAccountSelector(
  [LIST_TABLES.collection.selectEntries, LIST_TABLES.collection.selectEntryPrices, (state, folderId) => folderId],
  (entries, allPrices, folderId) => {
    const isInFolder = (price, index) => entries[index].item.folderId === folderId
    const prices = folderId === ALL_FOLDER_ID ? allPrices : allPrices.filter(isInFolder)
    const unloadedCount = prices.filter(price => price === undefined).length
    return { copyCount: prices.length, unloadedCount, isTooLarge: prices.length > MAX_REPORT_COPY_COUNT }
  }
)
