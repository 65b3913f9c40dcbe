// A facet key is all of a release's values for one facet in one string. Releases share few distinct keys,
// so a list is grouped with one lookup per entry, and each key is split only once.

import { ALL_MEDIA_FORMAT_NAME } from '#core/text/release-text.js'

export const UNKNOWN_VALUE = 'unknown'
export const NOT_LOADED_VALUE = 'notLoaded'

const VALUE_SEPARATOR = '\n'
// The catalogue lists record sizes as descriptions, but collectors regard them as formats.
const SIZE_DESCRIPTIONS = new Set(['LP', '7"', '10"', '12"'])

export function createFacetKey (values) {
  return values.join(VALUE_SEPARATOR)
}

export function splitFacetKey (facetKey) {
  return facetKey === '' ? [UNKNOWN_VALUE] : facetKey.split(VALUE_SEPARATOR)
}

function listFormatValues ({ name, descriptions }) {
  return [name, ...descriptions.filter(description => SIZE_DESCRIPTIONS.has(description))]
}

export function createFormatKey (formats) {
  const values = formats.flatMap(listFormatValues)
  return createFacetKey(values.filter(value => value !== ALL_MEDIA_FORMAT_NAME))
}
