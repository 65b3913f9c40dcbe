// Facets as inverted lists: a Map from each value to the indexes of the entries that have it.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { RARITY_BANDS } from '#core/insights/rarity.js'
import { ALL_MEDIA_FORMAT_NAME } from '#core/text/release-text.js'

import { addToGroup, groupIndexes } from './arrays.js'
import { LIST_TABLES } from './list-tables.js'
import { compareTexts } from './sorting.js'

export const UNKNOWN_VALUE = 'unknown'

// The catalogue lists record sizes as descriptions, but collectors regard them as formats.
const SIZE_DESCRIPTIONS = new Set(['LP', '7"', '10"', '12"'])

/** Returns null for a missing year or year 0. */
export function getDecade (year) {
  return year ? year - year % 10 : null
}

function groupByFormat (releases) {
  const groups = new Map()
  releases.forEach(({ formats }, index) => {
    if (formats.length === 0) addToGroup(groups, UNKNOWN_VALUE, index)
    for (let formatIndex = 0; formatIndex < formats.length; formatIndex++) {
      const { name, descriptions } = formats[formatIndex]
      if (name !== ALL_MEDIA_FORMAT_NAME) addToGroup(groups, name, index)
      for (let offset = 0; offset < descriptions.length; offset++) {
        if (SIZE_DESCRIPTIONS.has(descriptions[offset])) addToGroup(groups, descriptions[offset], index)
      }
    }
  })
  return groups
}

function groupByValues (valueLists) {
  const groups = new Map()
  for (let index = 0; index < valueLists.length; index++) {
    const values = valueLists[index]
    // A first value cannot be a repeat, so it joins an existing group without addToGroup's check.
    const firstGroup = groups.get(values[0])
    if (firstGroup === undefined) addToGroup(groups, values[0] ?? UNKNOWN_VALUE, index)
    else firstGroup.push(index)
    for (let offset = 1; offset < values.length; offset++) addToGroup(groups, values[offset], index)
  }
  return groups
}

function groupByDecade (releases) {
  const groups = groupIndexes(releases.map(release => getDecade(release.year)))
  return new Map(Array.from(groups, ([decade, indexes]) => [String(decade ?? UNKNOWN_VALUE), indexes]))
}

const RELEASE_GROUPERS = {
  format: groupByFormat,
  genre: releases => groupByValues(releases.map(release => release.genres)),
  style: releases => groupByValues(releases.map(release => release.styles)),
  artist: releases => groupByValues(releases.map(release => release.artists)),
  label: releases => groupByValues(releases.map(release => release.labels.map(label => label.name))),
  decade: groupByDecade
}

const getReleaseGroups = weakMapMemoize((releases, facet) => RELEASE_GROUPERS[facet](releases))
const getFolderGroups = weakMapMemoize(entries => groupIndexes(entries.map(entry => entry.item.folderId)))
const getRarityGroups = weakMapMemoize(groupIndexes)

export function selectFacetGroups (state, { listType, facet }) {
  const table = LIST_TABLES[listType]
  if (facet === 'folder') return getFolderGroups(table.selectEntries(state))
  if (facet === 'rarity') return getRarityGroups(table.selectRarityBands(state))
  return getReleaseGroups(table.selectReleases(state), facet)
}

/** Sorts `{ value, count }` rows in place: bands from common to rare, decades by time, the rest by descending count. Unknown is last. */
export function sortFacetCounts ({ facet, counts }) {
  if (facet === 'rarity') return counts.sort((first, second) => RARITY_BANDS.indexOf(first.value) - RARITY_BANDS.indexOf(second.value))
  return counts.sort((first, second) =>
    Number(first.value === UNKNOWN_VALUE) - Number(second.value === UNKNOWN_VALUE) ||
    (facet === 'decade' ? 0 : second.count - first.count) ||
    compareTexts(first.value, second.value))
}
