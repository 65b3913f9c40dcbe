// Facets as inverted lists: a Map from each value to the indexes of the entries that have it.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { UNKNOWN_VALUE, createFacetKey, splitFacetKey } from '#core/entities/facet-keys.js'
import { getFieldValue } from '#core/entities/fields.js'
import { getAlbumKey } from '#core/entities/masters.js'
import { listArtists, listEntityFacetValues } from '#core/entities/name-keys.js'
import { selectTargetPrices } from '#core/entities/selectors.js'
import { getPriceDrop, isTargetReached } from '#core/entities/target-prices.js'
import { addToGroup, groupIndexes } from '#core/runtime/arrays.js'
import { LIST_TABLES } from './list-tables.js'

const FIELD_FACET_PREFIX = 'field'

/** Returns null for a missing year or year 0. */
export function getDecade (year) {
  return year ? year - year % 10 : null
}

/** The facet of a dropdown field. Its value is '' for a copy in which the field is not set. */
export const createFieldFacet = field => FIELD_FACET_PREFIX + field.id

export const isFieldFacet = facet => facet.startsWith(FIELD_FACET_PREFIX)

export const findFacetField = ({ facet, fields }) => fields.find(field => createFieldFacet(field) === facet)

function groupByValues (keys, getValues = splitFacetKey) {
  const indexListsByValue = new Map()
  groupIndexes(keys).forEach((indexes, key) => {
    getValues(key).forEach(value => addToGroup(indexListsByValue, value, indexes))
  })
  const indexesByValue = new Map()
  indexListsByValue.forEach((indexLists, value) => indexesByValue.set(value, [].concat(...indexLists)))
  return indexesByValue
}

function findRepeatedIndexes (keys) {
  const firstIndexesByKey = new Map()
  const repeatedIndexes = new Set()
  for (let index = 0; index < keys.length; index++) {
    const firstIndex = firstIndexesByKey.get(keys[index])
    if (firstIndex === undefined) firstIndexesByKey.set(keys[index], index)
    else repeatedIndexes.add(firstIndex).add(index)
  }
  return Array.from(repeatedIndexes)
}

function groupDuplicates (summaries) {
  const albumIndexes = findRepeatedIndexes(summaries.map(getAlbumKey))
  // Copies of one release are also of one album.
  const releaseOffsets = findRepeatedIndexes(albumIndexes.map(index => summaries[index].id))
  return new Map([['release', releaseOffsets.map(offset => albumIndexes[offset])], ['album', albumIndexes]])
}

function groupByPrice (summaries, prices, targetPrices) {
  const groups = { targetReached: [], targetSet: [], dropped: [] }
  prices.forEach((price, index) => {
    const targetPrice = targetPrices.get(summaries[index].id)
    if (isTargetReached({ price, targetPrice })) groups.targetReached.push(index)
    if (targetPrice) groups.targetSet.push(index)
    if (getPriceDrop(price) !== null) groups.dropped.push(index)
  })
  return new Map(Object.entries(groups))
}

const groupByField = weakMapMemoize((entries, fieldId) => {
  const field = { id: fieldId }
  return groupIndexes(entries.map(entry => getFieldValue(entry.item, field)))
})

/** Each of `columnSelectors` is `(state, table) → value`. The groups are cached for as long as those values exist. */
function createGroupSelector (columnSelectors, createGroups) {
  const getGroups = weakMapMemoize(createGroups)
  return (state, table) => getGroups(...columnSelectors.map(selectColumn => selectColumn(state, table)))
}

const readColumn = selectorName => (state, table) => table[selectorName](state)
const selectSummaryColumn = readColumn('selectEntrySummaries')

function groupColumnBy (selectorName, getKey, getValues) {
  return createGroupSelector([readColumn(selectorName)], column => groupByValues(column.map(getKey), getValues))
}

const groupSummariesBy = (getKey, getValues) => groupColumnBy('selectEntrySummaries', getKey, getValues)
const groupKeyColumn = selectorName => createGroupSelector([readColumn(selectorName)], groupByValues)
const createEntityFacetKey = entities => createFacetKey(entities.flatMap(listEntityFacetValues))

const GROUP_SELECTORS = {
  format: groupSummariesBy(summary => summary.formatKey),
  artist: groupSummariesBy(summary => createEntityFacetKey(listArtists(summary))),
  label: groupSummariesBy(summary => createEntityFacetKey(summary.labels)),
  decade: groupSummariesBy(summary => summary.year, year => [String(getDecade(year) ?? UNKNOWN_VALUE)]),
  folder: groupColumnBy('selectEntries', entry => entry.item.folderId, folderId => [folderId]),
  // A want of recordVersion 1 has no rating until the next sync.
  rating: groupColumnBy('selectEntries', entry => entry.item.rating, rating => [String(rating ?? UNKNOWN_VALUE)]),
  genre: groupKeyColumn('selectGenreKeys'),
  style: groupKeyColumn('selectStyleKeys'),
  rarity: groupKeyColumn('selectRarityBands'),
  country: groupKeyColumn('selectCountryKeys'),
  duplicate: createGroupSelector([selectSummaryColumn], groupDuplicates),
  price: createGroupSelector([selectSummaryColumn, readColumn('selectEntryPrices'), selectTargetPrices], groupByPrice)
}

export function selectFacetGroups (state, { listType, facet }) {
  const table = LIST_TABLES[listType]
  if (!isFieldFacet(facet)) return GROUP_SELECTORS[facet](state, table)
  return groupByField(table.selectEntries(state), Number(facet.slice(FIELD_FACET_PREFIX.length)))
}
