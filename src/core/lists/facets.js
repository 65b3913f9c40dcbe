// Facets as inverted lists: a Map from each value to the indexes of the entries that have it.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { RARITY_BANDS } from '#core/insights/rarity.js'
import { ALL_MEDIA_FORMAT_NAME } from '#core/text/release-text.js'

import { addToGroup, groupIndexes } from './arrays.js'
import { LIST_TABLES } from './list-tables.js'
import { compareKeys } from './sorting.js'

export const UNKNOWN_VALUE = 'unknown'

// The catalogue lists record sizes as descriptions, but collectors regard them as formats.
const SIZE_DESCRIPTIONS = new Set(['LP', '7"', '10"', '12"'])

/** Returns null for a missing year or year 0. */
export function getDecade (year) {
  return year ? year - year % 10 : null
}

function getFormatValues (release) {
  const values = []
  for (const format of release.formats) {
    if (format.name !== ALL_MEDIA_FORMAT_NAME) values.push(format.name)
    for (const description of format.descriptions) {
      if (SIZE_DESCRIPTIONS.has(description)) values.push(description)
    }
  }
  return values
}

function groupByValues (entries, getValues) {
  const groups = new Map()
  for (let index = 0; index < entries.length; index++) {
    const values = getValues(entries[index].release)
    if (values.length === 0) addToGroup(groups, UNKNOWN_VALUE, index)
    for (let offset = 0; offset < values.length; offset++) addToGroup(groups, values[offset], index)
  }
  return groups
}

function groupByDecade (entries) {
  const groups = groupIndexes(entries.map(entry => getDecade(entry.release.year)))
  return new Map(Array.from(groups, ([decade, indexes]) => [String(decade ?? UNKNOWN_VALUE), indexes]))
}

const GROUPERS_BY_FACET = {
  format: entries => groupByValues(entries, getFormatValues),
  genre: entries => groupByValues(entries, release => release.genres),
  style: entries => groupByValues(entries, release => release.styles),
  artist: entries => groupByValues(entries, release => release.artists),
  label: entries => groupByValues(entries, release => release.labels.map(label => label.name)),
  folder: entries => groupIndexes(entries.map(entry => entry.item.folderId)),
  decade: groupByDecade
}

const getEntryGroups = weakMapMemoize((entries, facet) => GROUPERS_BY_FACET[facet](entries))
const getColumnGroups = weakMapMemoize(groupIndexes)

export function selectFacetGroups (state, { listType, facet }) {
  const table = LIST_TABLES[listType]
  return facet === 'rarity' ? getColumnGroups(table.selectRarityBands(state)) : getEntryGroups(table.selectEntries(state), facet)
}

/** Sorts `{ value, count }` rows in place: bands from common to rare, decades by time, the rest by descending count. Unknown is last. */
export function sortFacetCounts ({ facet, counts }) {
  if (facet === 'rarity') return counts.sort((first, second) => RARITY_BANDS.indexOf(first.value) - RARITY_BANDS.indexOf(second.value))
  return counts.sort((first, second) =>
    Number(first.value === UNKNOWN_VALUE) - Number(second.value === UNKNOWN_VALUE) ||
    (facet === 'decade' ? 0 : second.count - first.count) ||
    compareKeys(first.value, second.value))
}
