// Facets as inverted lists: a Map from each value to the indexes of the entries that have it.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { UNKNOWN_VALUE, createFacetKey, splitFacetKey } from '#core/entities/facet-keys.js'
import { listArtists, listEntityFacetValues } from '#core/entities/name-keys.js'
import { RARITY_BANDS } from '#core/entities/rarity.js'
import { addToGroup, groupIndexes } from '#core/runtime/arrays.js'
import { LIST_TABLES } from './list-tables.js'
import { compareTexts } from './sorting.js'

/** Returns null for a missing year or year 0. */
export function getDecade (year) {
  return year ? year - year % 10 : null
}

function groupByValues (keys, getValues = splitFacetKey) {
  const indexListsByValue = new Map()
  groupIndexes(keys).forEach((indexes, key) => {
    getValues(key).forEach(value => addToGroup(indexListsByValue, value, indexes))
  })
  const indexesByValue = new Map()
  indexListsByValue.forEach((indexLists, value) => indexesByValue.set(value, [].concat(...indexLists)))
  return indexesByValue
}

const createEntityFacetKey = entities => createFacetKey(entities.flatMap(listEntityFacetValues))
const getDecadeValues = year => [String(getDecade(year) ?? UNKNOWN_VALUE)]

const SUMMARY_GROUPERS = {
  format: summaries => groupByValues(summaries.map(summary => summary.formatKey)),
  artist: summaries => groupByValues(summaries.map(summary => createEntityFacetKey(listArtists(summary)))),
  label: summaries => groupByValues(summaries.map(summary => createEntityFacetKey(summary.labels))),
  decade: summaries => groupByValues(summaries.map(summary => summary.year), getDecadeValues)
}

const getSummaryGroups = weakMapMemoize((summaries, facet) => SUMMARY_GROUPERS[facet](summaries))
const getFolderGroups = weakMapMemoize(entries => groupIndexes(entries.map(entry => entry.item.folderId)))
const getTagGroups = weakMapMemoize(groupByValues)
const getRarityGroups = weakMapMemoize(groupIndexes)

export function selectFacetGroups (state, { listType, facet }) {
  const table = LIST_TABLES[listType]
  if (facet === 'folder') return getFolderGroups(table.selectEntries(state))
  if (facet === 'rarity') return getRarityGroups(table.selectRarityBands(state))
  if (facet === 'genre') return getTagGroups(table.selectGenreKeys(state))
  if (facet === 'style') return getTagGroups(table.selectStyleKeys(state))
  return getSummaryGroups(table.selectEntrySummaries(state), facet)
}

function compareRarityCounts (first, second) {
  return RARITY_BANDS.indexOf(first.value) - RARITY_BANDS.indexOf(second.value)
}

/**
 * Sorts `{ value, count }` rows in place: bands from common to rare, decades by time, the rest by descending count.
 * Unknown is last.
 */
export function sortFacetCounts ({ facet, counts }) {
  if (facet === 'rarity') return counts.sort(compareRarityCounts)
  return counts.sort((first, second) =>
    Number(first.value === UNKNOWN_VALUE) - Number(second.value === UNKNOWN_VALUE) ||
    (facet === 'decade' ? 0 : second.count - first.count) ||
    compareTexts(first.value, second.value))
}
