// Facets as inverted lists: a Map from each value to the indexes of the entries that have it.

import { weakMapMemoize } from '@reduxjs/toolkit'
import { RARITY_BANDS } from '@sleevecase/common/rarity.js'

import { UNKNOWN_VALUE, createFacetKey, splitFacetKey } from '#core/entities/facet-keys.js'
import { addToGroup, groupIndexes } from '#core/runtime/arrays.js'
import { LIST_TABLES } from './list-tables.js'
import { compareTexts } from './sorting.js'

/** Returns null for a missing year or year 0. */
export function getDecade (year) {
  return year ? year - year % 10 : null
}

function groupByValues (keys, getValues = splitFacetKey) {
  const indexListsByValue = new Map()
  groupIndexes(keys).forEach((indexes, key) => getValues(key).forEach(value => addToGroup(indexListsByValue, value, indexes)))
  const indexesByValue = new Map()
  indexListsByValue.forEach((indexLists, value) => indexesByValue.set(value, [].concat(...indexLists)))
  return indexesByValue
}

const RELEASE_GROUPERS = {
  format: releases => groupByValues(releases.map(release => release.formatKey)),
  genre: releases => groupByValues(releases.map(release => release.genreKey)),
  style: releases => groupByValues(releases.map(release => release.styleKey)),
  artist: releases => groupByValues(releases.map(release => createFacetKey(release.artists))),
  label: releases => groupByValues(releases.map(release => createFacetKey(release.labels.map(label => label.name)))),
  decade: releases => groupByValues(releases.map(release => release.year), year => [String(getDecade(year) ?? UNKNOWN_VALUE)])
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
