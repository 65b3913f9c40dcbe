// Collection statistics. Charts and coverage count copies; the ranking has one row per release.

import { createSelector } from '@reduxjs/toolkit'

import { selectCurrency } from '#core/account/selectors.js'
import { selectFacetGroups, sortFacetCounts, UNKNOWN_VALUE } from '#core/lists/facets.js'
import { LIST_TABLES } from '#core/lists/list-tables.js'

import { RARITY_BANDS } from './rarity.js'

const TOP_RELEASE_COUNT = 10

const { selectAmounts, selectArtistOrder, selectEntries, selectEntryPrices, selectValuation } = LIST_TABLES.collection

function createChartSelector ({ facet, listValues }) {
  return createSelector([state => selectFacetGroups(state, { listType: 'collection', facet })], groups => {
    const counts = listValues([...groups.keys()]).map(value => ({ value, count: groups.get(value)?.length ?? 0 }))
    return sortFacetCounts({ facet, counts })
  })
}

function addMissingDecades (values) {
  const decades = values.filter(value => value !== UNKNOWN_VALUE).map(Number)
  const allValues = new Set(values)
  for (let decade = Math.min(...decades); decade < Math.max(...decades); decade += 10) allValues.add(String(decade))
  return [...allValues]
}

const selectRarityCounts = createChartSelector({ facet: 'rarity', listValues: () => RARITY_BANDS })
const selectDecadeCounts = createChartSelector({ facet: 'decade', listValues: addMissingDecades })
const selectGenreCounts = createChartSelector({ facet: 'genre', listValues: values => values })

// A price in a former account currency counts as covered but cannot be ranked, so it makes the ranking provisional.
const selectCoverage = createSelector([selectEntryPrices, selectCurrency], (prices, currency) => {
  let pricedCount = 0
  let hasForeignPrice = false
  for (let index = 0; index < prices.length; index++) {
    const price = prices[index]
    if (price === undefined) continue
    pricedCount++
    if (price.currency !== currency && price.lowest !== null) hasForeignPrice = true
  }
  return { itemCount: prices.length, pricedCount, isProvisional: pricedCount < prices.length || hasForeignPrice }
})

// One pass with a bounded insertion list. A release is represented by its most valuable copy, and ties keep artist order.
function findTopIndexes (entries, amounts, { indexes, ranks }) {
  let topIndexes = []
  let minimumAmount = -Infinity
  for (let rank = 0; rank < indexes.length; rank++) {
    const index = indexes[rank]
    const amount = amounts[index]
    if (amount === null || amount <= minimumAmount) continue
    const otherCopyIndex = topIndexes.find(topIndex => entries[topIndex].release === entries[index].release)
    if (otherCopyIndex !== undefined && amounts[otherCopyIndex] >= amount) continue
    topIndexes = [...topIndexes.filter(topIndex => topIndex !== otherCopyIndex), index]
      .sort((first, second) => amounts[second] - amounts[first] || ranks[first] - ranks[second])
      .slice(0, TOP_RELEASE_COUNT)
    if (topIndexes.length === TOP_RELEASE_COUNT) minimumAmount = amounts[topIndexes[TOP_RELEASE_COUNT - 1]]
  }
  return topIndexes
}

const selectTopIndexes = createSelector([selectEntries, selectAmounts, selectArtistOrder], findTopIndexes)

const selectTopReleases = createSelector([selectTopIndexes, selectEntries, selectEntryPrices, selectValuation], (topIndexes, entries, prices, getItemValue) =>
  topIndexes.map(index => ({ release: entries[index].release, ...getItemValue(entries[index].item, prices[index]) })))

export const selectInsights = createSelector(
  [selectCoverage, selectRarityCounts, selectDecadeCounts, selectGenreCounts, selectTopReleases],
  (coverage, rarity, decades, genres, topReleases) => ({ ...coverage, rarity, decades, genres, topReleases })
)
