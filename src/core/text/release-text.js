// Display text for the formats and labels of a release.

import { isolateText } from './direction.js'

const ABSENT_CATALOGUE_NUMBER_PATTERN = /^[\s[(]*(?:none)?[\s\])]*$/i

export const NO_BREAK_SPACE = '\u00a0'

/** A format entry that holds descriptions of the whole release and is not a medium. */
export const ALL_MEDIA_FORMAT_NAME = 'All Media'

const listDistinct = texts => [...new Set(texts)].filter(Boolean)

export function joinDistinct (texts, separator) {
  return listDistinct(texts).join(separator)
}

/** Returns '' when the catalogue lists the number as "none". */
export function getCatalogueNumber (label) {
  return ABSENT_CATALOGUE_NUMBER_PATTERN.test(label.catno ?? '') ? '' : label.catno.trim()
}

function formatQuantity ([text, quantity]) {
  return quantity > 1 ? `${quantity}×${text}` : text
}

/** Adds up the quantities of entries that are otherwise equal, and lists the entries of one medium together. */
export function mergeEqualFormats (formats) {
  const formatsByKey = new Map()
  for (const format of formats) {
    const key = [format.name, format.text, ...[...format.descriptions].sort()].join('\n')
    const equalFormat = formatsByKey.get(key)
    formatsByKey.set(key, equalFormat ? { ...equalFormat, qty: equalFormat.qty + format.qty } : format)
  }
  const mergedFormats = [...formatsByKey.values()]
  const names = [...new Set(formats.map(format => format.name))]
  return names.flatMap(name => mergedFormats.filter(format => format.name === name))
}

/** Entries with the same medium and descriptions, such as an album's discs in two colours, are counted together. */
export function formatFormats (formats) {
  const quantitiesByText = new Map()
  for (const { name, qty, descriptions } of formats) {
    const isMedium = name !== ALL_MEDIA_FORMAT_NAME
    const text = joinDistinct(isMedium ? [name, ...descriptions] : descriptions, ', ')
    quantitiesByText.set(text, isMedium ? (quantitiesByText.get(text) ?? 0) + qty : 1)
  }
  return joinDistinct(Array.from(quantitiesByText, formatQuantity), ', ')
}

export function listVariants (formats) {
  return listDistinct(formats.map(format => format.text?.trim()))
}

/** For display only: each variant has its own direction. */
export function formatVariant (formats) {
  return listVariants(formats).map(isolateText).join(' · ')
}

/** For display only: each field has its own direction, and a catalogue number wraps as a whole. */
export function formatLabels (labels) {
  return joinDistinct(labels.map(({ name }) => {
    const labelEntries = labels.filter(label => label.name === name)
    const catalogueNumbers = labelEntries.map(label => getCatalogueNumber(label).replaceAll(' ', NO_BREAK_SPACE))
    return `${isolateText(name)} ${joinDistinct(catalogueNumbers.map(isolateText), ', ')}`.trim()
  }), ' · ')
}
