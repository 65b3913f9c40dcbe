// Extends the columns of each list with prices, amounts, tags, countries, rarity bands, artist order and copy links.
// A column keeps its identity until one of its values changes, so a batch invalidates only what depends on it.

import { NOT_LOADED_VALUE } from '#core/entities/facet-keys.js'
import { getFieldValue } from '#core/entities/fields.js'
import { LIST_COLUMNS } from '#core/entities/list-columns.js'
import { selectCopyFields } from '#core/entities/list-selectors.js'
import { getRarityBand } from '#core/entities/rarity.js'
import { mergeTags } from '#core/entities/release-shapes.js'
import { selectCurrency, selectDetailStats, selectPrices } from '#core/entities/selectors.js'
import { getCopyValue, getLowestValue } from '#core/entities/valuation.js'
import { findAllIndexes } from '#core/runtime/arrays.js'
import { STABLE_ARRAY_OPTIONS, createAccountSelector } from '#core/runtime/memoization.js'
import { createArtistOrder, rankTexts } from './sorting.js'

/**
 * Chains the copies of each release into a linked list, which needs no array per release.
 * `nextCopyIndexes[index]` is the index of the release's next copy, or -1 after its last.
 *
 *   index             0   1   2   3
 *   releaseIds        7   9   7   7
 *   nextCopyIndexes   2  -1   3  -1
 *
 * `firstIndexesByReleaseId` is { 7 → 0, 9 → 1 }, so the copies of release 7 are at 0 → 2 → 3, and that of 9 is at 1.
 */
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
      if (prices[index] !== previousPrices[index]) {
        amounts[index] = getItemValue(entries[index].item, prices[index])?.amount ?? null
      }
    }
    previousByEntries.set(entries, { prices, amounts, getItemValue })
    return amounts
  }
}

function rankArtists (summaries) {
  return rankTexts(summaries.map(summary => summary.artistKey))
}

function listRecords (releaseIds, recordsByReleaseId) {
  return releaseIds.map(releaseId => recordsByReleaseId.get(releaseId))
}

function getCountryKey (stats) {
  if (stats === undefined) return NOT_LOADED_VALUE
  // The catalogue has a country named "Unknown".
  return stats.country === 'Unknown' ? '' : stats.country ?? ''
}

function createTagKeysSelector ({ selectEntrySummaries, keyName }) {
  const selectSummaryKeys = createAccountSelector(
    [selectEntrySummaries],
    summaries => summaries.map(summary => summary[keyName])
  )

  function mergeKeys (summaryKeys, summaries, detailStats) {
    const keys = summaryKeys.slice()
    // Only an empty key can change, so the others need no lookup.
    for (const index of findAllIndexes(summaryKeys, '')) {
      keys[index] = mergeTags(keys[index], detailStats.get(summaries[index].id)?.[keyName])
    }
    return keys
  }

  const inputSelectors = [selectSummaryKeys, selectEntrySummaries, selectDetailStats]
  return createAccountSelector(inputSelectors, mergeKeys, STABLE_ARRAY_OPTIONS)
}

/** `selectValuation` returns a function (item, price) → value in the account's currency, or null. */
function createListTable ({ columns, selectValuation }) {
  const { selectEntries, selectItemIds, selectEntrySummaries, selectReleaseIds } = columns
  const selectArtistKeys = createAccountSelector([selectEntrySummaries], rankArtists)
  const selectEntryPrices = createAccountSelector([selectReleaseIds, selectPrices], listRecords)
  const selectEntryStats = createAccountSelector([selectReleaseIds, selectDetailStats], listRecords)
  const createStatsColumn = getValue =>
    createAccountSelector([selectEntryStats], entryStats => entryStats.map(getValue), STABLE_ARRAY_OPTIONS)
  return {
    selectEntries,
    selectEntrySummaries,
    selectEntryPrices,
    selectValuation,
    selectArtistKeys,
    selectArtistOrder: createAccountSelector(
      [selectArtistKeys, selectEntrySummaries, selectItemIds],
      createArtistOrder
    ),
    selectGenreKeys: createTagKeysSelector({ selectEntrySummaries, keyName: 'genreKey' }),
    selectStyleKeys: createTagKeysSelector({ selectEntrySummaries, keyName: 'styleKey' }),
    selectCountries: createStatsColumn(stats => stats?.country ?? null),
    selectCountryKeys: createStatsColumn(getCountryKey),
    selectCopyLinks: createAccountSelector([selectReleaseIds], linkCopies),
    selectAmounts: createAccountSelector(
      [selectEntries, selectEntryPrices, selectValuation],
      createAmountsUpdater(),
      STABLE_ARRAY_OPTIONS
    ),
    selectRarityBands: createStatsColumn(stats => getRarityBand(stats?.have))
  }
}

export const LIST_TABLES = {
  collection: createListTable({
    columns: LIST_COLUMNS.collection,
    selectValuation: createAccountSelector(
      [selectCurrency, state => selectCopyFields(state).mediaCondition],
      (currency, field) => (item, price) => getCopyValue(price, getFieldValue(item, field), currency)
    )
  }),
  wantlist: createListTable({
    columns: LIST_COLUMNS.wantlist,
    selectValuation: createAccountSelector(
      [selectCurrency],
      currency => (item, price) => getLowestValue({ price, currency })
    )
  })
}
