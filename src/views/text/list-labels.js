// The names that users see for a list's sort fields and filters.

import { NOT_LOADED_VALUE, UNKNOWN_VALUE } from '#core/entities/facet-keys.js'
import { findCopyFields } from '#core/entities/fields.js'
import { parseEntityFilterValue } from '#core/entities/name-keys.js'
import { findFacetField, isFieldFacet } from '#core/lists/facets.js'

import { formatQuantity } from './counts.js'
import { EMPTY_VALUE_LABEL } from './forms.js'
import { abbreviateCondition, DELETED_FIELD_NAME, joinParts } from './labels.js'

export const SORT_FIELDS = {
  collection: ['artist', 'title', 'year', 'originalYear', 'label', 'dateAdded', 'folder', 'value'],
  wantlist: ['artist', 'title', 'originalYear', 'dateAdded', 'price', 'priceDrop']
}

export const SORT_LABELS = {
  artist: 'Artist',
  title: 'Title',
  year: 'Year',
  originalYear: 'Original year',
  label: 'Label',
  dateAdded: 'Date added',
  folder: 'Folder',
  value: 'Value',
  price: 'Price',
  priceDrop: 'Price drop'
}

const FILTER_LABELS = {
  format: 'Format',
  genre: 'Genre',
  style: 'Style',
  decade: 'Decade',
  country: 'Country',
  rarity: 'Rarity',
  rating: 'Rating',
  duplicate: 'Duplicates',
  price: 'Price'
}

const VALUE_LABELS = {
  rarity: { common: 'Common', uncommon: 'Uncommon', scarce: 'Scarce', rare: 'Rare' },
  rating: { 0: 'Unrated' },
  duplicate: { release: 'Same pressing', album: 'Same album' },
  price: { targetReached: 'At or below target', targetSet: 'Has a target', dropped: 'Price dropped' }
}

/** `fields` are the account's collection fields. */
export function getFilterLabel ({ filterName, fields }) {
  return FILTER_LABELS[filterName] ?? findFacetField({ facet: filterName, fields })?.name ?? DELETED_FIELD_NAME
}

export function getFilterValueLabel ({ filterName, value }) {
  if (filterName === 'artist' || filterName === 'label') return parseEntityFilterValue(value).name
  if (value === UNKNOWN_VALUE) return 'Unknown'
  if (filterName === 'decade') return `${value}s`
  const defaultLabel = filterName === 'rating' ? formatQuantity(Number(value), 'star') : value
  return VALUE_LABELS[filterName]?.[value] ?? defaultLabel
}

function getFieldValueLabel ({ filterName, value, fields }) {
  const { mediaCondition, sleeveCondition } = findCopyFields(fields)
  const isGrade = [mediaCondition, sleeveCondition].includes(findFacetField({ facet: filterName, fields }))
  if (value === '') return isGrade ? 'Ungraded' : EMPTY_VALUE_LABEL
  return isGrade ? abbreviateCondition(value) : value
}

/** Returns the label of a chip under its facet's heading. */
export function getFacetChipLabel ({ filterName, value, fields }) {
  if (isFieldFacet(filterName)) return getFieldValueLabel({ filterName, value, fields })
  const facetLabel = FILTER_LABELS[filterName]
  if (facetLabel && value === UNKNOWN_VALUE) return `Unknown ${facetLabel.toLowerCase()}`
  if (facetLabel && value === NOT_LOADED_VALUE) return `${facetLabel} not loaded`
  return getFilterValueLabel({ filterName, value })
}

/** Returns the label of a chip above the list, where no heading names the field. */
export function getActiveFilterLabel (filter) {
  return joinParts([isFieldFacet(filter.filterName) && getFilterLabel(filter), getFacetChipLabel(filter)], ': ')
}
