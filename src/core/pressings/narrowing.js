// Narrows the versions of a master by a typed code and by facets. `filters` has one value for each active facet.

import { countBy } from '@sleevecase/common/counts.js'
import { sortFacetCounts } from '#core/lists/facet-order.js'
import { parseCodeQuery } from './codes.js'

function applyFilters (entries, filters) {
  const applyFilter = (remainingEntries, [facet, value]) =>
    remainingEntries.filter(entry => entry.facetValues[facet].includes(value))
  return Object.entries(filters).reduce(applyFilter, entries)
}

/** If no code contains the whole query, its parts may match in different codes, such as the runouts of two sides. */
function matchQuery (entries, query) {
  const parsedQuery = parseCodeQuery(query)
  if (!parsedQuery) return { matches: entries, keys: [], isSplitMatch: false }
  const { wholeKeys, partKeys } = parsedQuery
  const wholeMatches = entries.filter(({ version }) => wholeKeys.some(key => version.searchText.includes(key)))
  if (wholeMatches.length > 0) return { matches: wholeMatches, keys: wholeKeys, isSplitMatch: false }
  const splitMatches = entries.filter(({ version }) => partKeys.every(key => version.searchText.includes(key)))
  return { matches: splitMatches, keys: partKeys, isSplitMatch: true }
}

/** Finds the format descriptions that all of `entries` have, and those that at most a third of them have. */
function compareDescriptions (entries) {
  const counts = entries.length > 1 ? [...countBy(entries.flatMap(entry => entry.descriptions))] : []
  const listDescriptions = hasCount => counts.filter(([, count]) => hasCount(count)).map(([description]) => description)
  return {
    sharedDescriptions: listDescriptions(count => count === entries.length),
    rareDescriptions: listDescriptions(count => count <= Math.max(1, entries.length / 3))
  }
}

/**
 * `keys` are what to highlight. `undecidedEntries` pass the filters and do not match the query, but have no runout by
 * which it could exclude them.
 */
export function narrowVersions ({ entries, query, filters }) {
  const { matches: queryMatches, keys, isSplitMatch } = matchQuery(entries, query)
  const matches = applyFilters(queryMatches, filters)
  const lacksRunout = ({ version }) => !version.runouts?.length
  const matchesWithoutRunout = new Set(matches.filter(lacksRunout))
  const undecidedEntries = applyFilters(entries.filter(lacksRunout), filters)
    .filter(entry => !matchesWithoutRunout.has(entry))
  const filteredOutCount = queryMatches.length - matches.length
  return { matches, keys, isSplitMatch, filteredOutCount, undecidedEntries, ...compareDescriptions(matches) }
}

/**
 * `counts` has `{ value, count }` for each value of `facet` under the query and the other filters.
 * The selected value is listed even with a count of 0.
 */
export function countFacetValues ({ entries, query, filters, facet }) {
  const { [facet]: selectedValue, ...otherFilters } = filters
  const matches = applyFilters(matchQuery(entries, query).matches, otherFilters)
  const countsByValue = countBy(matches.flatMap(entry => entry.facetValues[facet]))
  if (selectedValue !== undefined && !countsByValue.has(selectedValue)) countsByValue.set(selectedValue, 0)
  const counts = Array.from(countsByValue, ([value, count]) => ({ value, count }))
  return { totalCount: matches.length, counts: sortFacetCounts({ facet, counts }) }
}
