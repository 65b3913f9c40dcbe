// Names that users see for codes in the state, and the notices that Discogs requires word for word.

import { parseEntityFilterValue } from '#core/entities/name-keys.js'

export const DISCLAIMER =
  'This application uses Discogs’ API but is not affiliated with, sponsored or endorsed by Discogs. ' +
  '‘Discogs’ is a trademark of Zink Media, LLC.'
export const DATA_CREDIT = 'Data provided by Discogs.'

export const UNSYNCED_LISTS_NOTE = 'Your first sync isn’t finished, so some of your records may be missing.'
export const UNKNOWN_FOLDER_NAME = 'Unknown folder'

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

export function getFolderName ({ folders, folderId }) {
  return folders.find(folder => folder.id === folderId)?.name ?? UNKNOWN_FOLDER_NAME
}

/** Returns "VG+" for "Very Good Plus (VG+)". */
export function abbreviateCondition (condition) {
  return /\(([^\s)]+)/.exec(condition)?.[1] ?? condition
}

export function getPriceBasisLabel ({ basis, condition }) {
  return basis === 'suggested' ? `suggested, ${abbreviateCondition(condition)}` : 'lowest listed'
}

export function joinParts (parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator)
}
