// Sorts by grouping equal keys and ordering the distinct keys natively, which avoids a JavaScript comparator call per comparison.

import { groupIndexes } from './arrays.js'

/** Returns the groups of indexes with equal keys, in sort order. `keys` are all strings or all numbers; null is unknown and last in both directions. */
function sortIndexGroups (keys, sortDirection) {
  const groups = groupIndexes(keys)
  const unknownGroup = groups.get(null)
  groups.delete(null)
  const distinctKeys = [...groups.keys()]
  const sortedKeys = (typeof distinctKeys[0] === 'number' ? new Float64Array(distinctKeys) : distinctKeys).sort()
  if (sortDirection === 'desc') sortedKeys.reverse()
  const sortedGroups = []
  for (let index = 0; index < sortedKeys.length; index++) sortedGroups.push(groups.get(sortedKeys[index]))
  if (unknownGroup) sortedGroups.push(unknownGroup)
  return sortedGroups
}

/** Returns a stable order of `keys`: `indexes[rank]` is an index in `keys`, and `ranks` is the inverse permutation. */
export function createSortOrder (keys, sortDirection) {
  const indexes = new Int32Array(keys.length)
  const ranks = new Int32Array(keys.length)
  let rank = 0
  for (const group of sortIndexGroups(keys, sortDirection)) {
    for (let offset = 0; offset < group.length; offset++) {
      indexes[rank] = group[offset]
      ranks[group[offset]] = rank++
    }
  }
  return { indexes, ranks }
}

/** Returns the `elements` at `selectedIndexes` (null for all) in `sortOrder`, each once, without comparisons. */
export function pickInSortOrder ({ elements, selectedIndexes, sortOrder: { indexes, ranks } }) {
  const sortedElements = []
  if (selectedIndexes === null) {
    for (let rank = 0; rank < elements.length; rank++) sortedElements.push(elements[indexes[rank]])
    return sortedElements
  }
  const isRankSelected = new Uint8Array(elements.length)
  for (let offset = 0; offset < selectedIndexes.length; offset++) isRankSelected[ranks[selectedIndexes[offset]]] = 1
  for (let rank = isRankSelected.indexOf(1); rank !== -1; rank = isRankSelected.indexOf(1, rank + 1)) sortedElements.push(elements[indexes[rank]])
  return sortedElements
}

/** Compares two keys in ascending order. '' and null are unknown and last. */
export function compareKeys (firstKey, secondKey) {
  if (!firstKey || !secondKey) return Number(!firstKey) - Number(!secondKey)
  if (firstKey === secondKey) return 0
  return firstKey < secondKey ? -1 : 1
}

function compareEntriesOfArtist (first, second) {
  return compareKeys(first.release.year, second.release.year) ||
    compareKeys(first.release.titleKey, second.release.titleKey) ||
    Number(first.key) - Number(second.key)
}

/** Sorts by artist, year, title and instance. Every other sort is stable, so this order breaks its ties. */
export function sortEntriesByArtist (entries) {
  const sortedEntries = []
  for (const group of sortIndexGroups(entries.map(entry => entry.release.artistKey || null), 'asc')) {
    if (group.length === 1) sortedEntries.push(entries[group[0]])
    else group.map(index => entries[index]).sort(compareEntriesOfArtist).forEach(entry => sortedEntries.push(entry))
  }
  return sortedEntries
}
