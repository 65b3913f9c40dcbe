// The collection and the wantlist as columns: arrays with one value per item, in storage order. A column keeps its identity
// until one of its values changes, so an edited copy or an arriving batch invalidates only what depends on it.

import { createSelector } from '@reduxjs/toolkit'
import { getRarityBand } from '@sleevecase/common/rarity.js'

import { getFieldValue } from '#core/entities/fields.js'
import { LIST_COLUMNS } from '#core/entities/list-columns.js'
import { selectCopyFields } from '#core/entities/list-selectors.js'
import { selectCurrency, selectDetailStats, selectPrices } from '#core/entities/selectors.js'
import { getCopyValue, getLowestValue } from '#core/entities/valuation.js'
import { STABLE_ARRAY_OPTIONS } from '#core/runtime/memoization.js'
import { createArtistOrder, rankTexts } from './sorting.js'

// The copies of a release form a linked list: `nextCopyIndexes[index]` is another copy's index, or -1.
function linkCopies (releaseIds) {
  const firstIndexesByReleaseId = new Map()
  const nextCopyIndexes = new Int32Array(releaseIds.length)
  for (let index = releaseIds.length - 1; index >= 0; index--) {
    nextCopyIndexes[index] = firstIndexesByReleaseId.get(releaseIds[index]) ?? -1
    firstIndexesByReleaseId.set(releaseIds[index], index)
  }
  return { firstIndexesByReleaseId, nextCopyIndexes }
}

// Values only the entries whose price changed since the previous call.
function createAmountsUpdater () {
  const previousByEntries = new WeakMap()
  return (entries, prices, getItemValue) => {
    const previous = previousByEntries.get(entries)
    const isReusable = previous?.getItemValue === getItemValue
    const previousPrices = isReusable ? previous.prices : []
    const amounts = isReusable ? previous.amounts.slice() : new Array(entries.length).fill(null)
    for (let index = 0; index < entries.length; index++) {
      if (prices[index] !== previousPrices[index]) amounts[index] = getItemValue(entries[index].item, prices[index])?.amount ?? null
    }
    previousByEntries.set(entries, { prices, amounts, getItemValue })
    return amounts
  }
}

/** `selectValuation` returns a function (item, price) → value in the account's currency, or null. */
function createListTable ({ columns: { selectEntries, selectItemIds, selectReleases, selectReleaseIds }, selectValuation }) {
  const selectArtistKeys = createSelector([selectReleases], releases => rankTexts(releases.map(release => release.artistKey)))
  const selectEntryPrices = createSelector([selectReleaseIds, selectPrices], (releaseIds, prices) => releaseIds.map(releaseId => prices.get(releaseId)))
  return {
    selectEntries,
    selectReleases,
    selectReleaseIds,
    selectEntryPrices,
    selectValuation,
    selectArtistKeys,
    selectArtistOrder: createSelector([selectArtistKeys, selectReleases, selectItemIds], createArtistOrder),
    selectCopyLinks: createSelector([selectReleaseIds], linkCopies),
    selectAmounts: createSelector([selectEntries, selectEntryPrices, selectValuation], createAmountsUpdater(), STABLE_ARRAY_OPTIONS),
    selectRarityBands: createSelector(
      [selectReleaseIds, selectDetailStats],
      (releaseIds, detailStats) => releaseIds.map(releaseId => getRarityBand(detailStats.get(releaseId)?.have)),
      STABLE_ARRAY_OPTIONS
    )
  }
}

export const LIST_TABLES = {
  collection: createListTable({
    columns: LIST_COLUMNS.collection,
    selectValuation: createSelector(
      [selectCurrency, state => selectCopyFields(state).mediaCondition],
      (currency, field) => (item, price) => getCopyValue(price, getFieldValue(item, field), currency)
    )
  }),
  wantlist: createListTable({
    columns: LIST_COLUMNS.wantlist,
    selectValuation: createSelector([selectCurrency], currency => (item, price) => getLowestValue({ price, currency }))
  })
}
