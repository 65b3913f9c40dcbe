// Collection statistics. Charts and coverage count copies; the ranking has one row per release.

import { UNKNOWN_VALUE } from '#core/entities/facet-keys.js'
import { isPriceComplete } from '#core/entities/prices.js'
import { RARITY_BANDS } from '#core/entities/rarity.js'
import { selectCurrency } from '#core/entities/selectors.js'
import { sortFacetCounts } from '#core/lists/facet-order.js'
import { selectFacetGroups } from '#core/lists/facets.js'
import { LIST_TABLES } from '#core/lists/list-tables.js'
import { createAccountSelector } from '#core/runtime/memoization.js'

const TOP_RELEASE_COUNT = 10

const { selectArtistOrder, selectEntries, selectEntryPrices, selectValuation } = LIST_TABLES.collection

function createChartSelector ({ facet, listValues }) {
  return createAccountSelector([state => selectFacetGroups(state, { listType: 'collection', facet })], groups => {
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
const selectCoverage = createAccountSelector([selectEntryPrices, selectCurrency], (prices, currency) => {
  let pricedCount = 0
  let isProvisional = false
  for (let index = 0; index < prices.length; index++) {
    if (prices[index] !== undefined) pricedCount++
    isProvisional ||= !isPriceComplete(prices[index], currency)
  }
  return { itemCount: prices.length, pricedCount, isProvisional }
})

// A release is represented by its most valuable copy. Rows arrive in artist order, which the sort keeps for ties.
function insertTopRow (topRows, row) {
  const previousRow = topRows.find(topRow => topRow.release === row.release)
  if (previousRow && previousRow.amount >= row.amount) return topRows
  return [...topRows.filter(topRow => topRow !== previousRow), row]
    .sort((first, second) => second.amount - first.amount)
    .slice(0, TOP_RELEASE_COUNT)
}

// Values only the copies whose price could reach the ranking.
function findTopReleases (entries, prices, { indexes }, getItemValue) {
  let topRows = []
  let minimumAmount = -Infinity
  for (let rank = 0; rank < indexes.length; rank++) {
    const price = prices[indexes[rank]]
    if (price === undefined || price.maxAmount <= minimumAmount) continue
    const { item, release: summary } = entries[indexes[rank]]
    const value = getItemValue(item, price)
    if (value === null || value.amount <= minimumAmount) continue
    topRows = insertTopRow(topRows, { release: summary, ...value })
    minimumAmount = topRows[TOP_RELEASE_COUNT - 1]?.amount ?? -Infinity
  }
  return topRows
}

const selectTopReleases = createAccountSelector(
  [selectEntries, selectEntryPrices, selectArtistOrder, selectValuation],
  findTopReleases
)

export const selectInsights = createAccountSelector(
  [selectCoverage, selectRarityCounts, selectDecadeCounts, selectGenreCounts, selectTopReleases],
  (coverage, rarity, decades, genres, topReleases) => ({ ...coverage, rarity, decades, genres, topReleases })
)
