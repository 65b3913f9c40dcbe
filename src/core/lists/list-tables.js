// The collection and the wantlist as columns: arrays with one value per item, in storage order. A column keeps its identity
// until one of its values changes, so an edited copy or an arriving batch invalidates only what depends on it.

import { createSelector } from '@reduxjs/toolkit'

import { selectCurrency } from '#core/account/selectors.js'
import { getFieldValue } from '#core/collection/fields.js'
import { selectCollectionItems, selectCopyFields } from '#core/collection/selectors.js'
import { getRarityBand } from '@sleevecase/common/rarity.js'
import { getCopyValue, getLowestValue } from '#core/insights/valuation.js'
import { selectPrices } from '#core/prices/selectors.js'
import { selectDetailStats, selectSummaries } from '#core/releases/selectors.js'
import { selectWantItems } from '#core/wantlist/selectors.js'

import { STABLE_ARRAY_OPTIONS } from './arrays.js'
import { createArtistOrder, rankTexts } from './sorting.js'

// An entry keeps its identity while its item and release do, so its row is not rendered again.
function createEntriesUpdater () {
  let entries = []
  return (items, summaries) => {
    const previousEntriesByItem = new Map()
    entries.forEach(entry => previousEntriesByItem.set(entry.item, entry))
    entries = []
    items.forEach((item, itemId) => {
      const release = summaries.get(item.releaseId)
      const previousEntry = previousEntriesByItem.get(item)
      if (release) entries.push(previousEntry?.release === release ? previousEntry : { key: itemId, item, release })
    })
    return entries
  }
}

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
function createListTable ({ selectItems, selectValuation }) {
  const selectEntries = createSelector([selectItems, selectSummaries], createEntriesUpdater(), STABLE_ARRAY_OPTIONS)
  const selectItemIds = createSelector([selectEntries], entries => entries.map(entry => entry.key), STABLE_ARRAY_OPTIONS)
  const selectReleases = createSelector([selectEntries], entries => entries.map(entry => entry.release), STABLE_ARRAY_OPTIONS)
  const selectReleaseIds = createSelector([selectReleases], releases => releases.map(release => release.id))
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
    selectItems: selectCollectionItems,
    selectValuation: createSelector(
      [selectCurrency, state => selectCopyFields(state).mediaCondition],
      (currency, field) => (item, price) => getCopyValue(price, getFieldValue(item, field), currency)
    )
  }),
  wantlist: createListTable({
    selectItems: selectWantItems,
    selectValuation: createSelector([selectCurrency], currency => (item, price) => getLowestValue({ price, currency }))
  })
}
