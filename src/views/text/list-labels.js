// The names that users see for a list's sort fields and filters.

import { parseEntityFilterValue } from '#core/entities/name-keys.js'

export const SORT_FIELDS = {
  collection: ['artist', 'title', 'year', 'label', 'dateAdded', 'folder', 'value'],
  wantlist: ['artist', 'title', 'dateAdded', 'price']
}

export const SORT_LABELS = {
  artist: 'Artist',
  title: 'Title',
  year: 'Year',
  label: 'Label',
  dateAdded: 'Date added',
  folder: 'Folder',
  value: 'Value',
  price: 'Price'
}

export const FILTER_LABELS = {
  format: 'Format',
  genre: 'Genre',
  style: 'Style',
  decade: 'Decade',
  rarity: 'Rarity',
  artist: 'Artist',
  label: 'Label'
}

const RARITY_LABELS = { common: 'Common', uncommon: 'Uncommon', scarce: 'Scarce', rare: 'Rare' }

export function getFilterValueLabel ({ filterName, value }) {
  if (filterName === 'artist' || filterName === 'label') return parseEntityFilterValue(value).name
  if (value === 'unknown') return 'Unknown'
  if (filterName === 'decade') return `${value}s`
  return filterName === 'rarity' ? RARITY_LABELS[value] : value
}
