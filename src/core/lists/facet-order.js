// The facets that each list offers, and the order of their values.

import { NOT_LOADED_VALUE, UNKNOWN_VALUE } from '#core/entities/facet-keys.js'
import { partitionFields } from '#core/entities/fields.js'
import { RARITY_BANDS } from '#core/entities/rarity.js'
import { createFieldFacet, findFacetField } from './facets.js'
import { compareTexts } from './sorting.js'

const RELEASE_FACETS = ['decade', 'genre', 'style', 'country']
const CHRONOLOGICAL_FACETS = ['decade', 'year']
const LAST_VALUES = [UNKNOWN_VALUE, NOT_LOADED_VALUE, '']

const FIXED_ORDERS = {
  rarity: RARITY_BANDS,
  rating: ['5', '4', '3', '2', '1', '0'],
  duplicate: ['release', 'album'],
  price: ['targetReached', 'targetSet', 'dropped']
}

export function listFacets ({ listType, fields }) {
  if (listType === 'wantlist') return ['price', 'format', 'rating', ...RELEASE_FACETS, 'duplicate', 'rarity']
  const { gradeFields, otherFields } = partitionFields(fields)
  const gradeFacets = gradeFields.map(createFieldFacet)
  const otherFieldFacets = otherFields.filter(field => field.type === 'dropdown').map(createFieldFacet)
  return ['format', ...gradeFacets, 'rating', ...RELEASE_FACETS, ...otherFieldFacets, 'duplicate', 'rarity']
}

/**
 * Sorts `{ value, count }` rows in place: by a fixed order or a field's options, decades and years by time, and the
 * rest by descending count. Missing values are last.
 */
export function sortFacetCounts ({ facet, counts, fields = [] }) {
  const orderedValues = FIXED_ORDERS[facet] ?? findFacetField({ facet, fields })?.options ?? []
  const getRank = ({ value }) => orderedValues.includes(value) ? orderedValues.indexOf(value) : orderedValues.length
  return counts.sort((first, second) =>
    getRank(first) - getRank(second) ||
    LAST_VALUES.indexOf(first.value) - LAST_VALUES.indexOf(second.value) ||
    (CHRONOLOGICAL_FACETS.includes(facet) ? 0 : second.count - first.count) ||
    compareTexts(first.value, second.value))
}
