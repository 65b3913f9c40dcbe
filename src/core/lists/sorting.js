// Sorts by grouping equal keys and ordering the distinct keys natively, which avoids a JavaScript call per comparison.
// A sort order is a pair of permutations: `indexes[rank]` is an index in the list, and `ranks[index]` is its rank.

import { addToGroup } from './arrays.js'

/** `keys` are all strings or all numbers; null is unknown and last in both directions. Each group keeps the order of `indexes`. */
function sortIndexGroups ({ keys, indexes, sortDirection }) {
  const groups = new Map()
  for (let rank = 0; rank < indexes.length; rank++) addToGroup(groups, keys[indexes[rank]], indexes[rank])
  const unknownGroup = groups.get(null)
  groups.delete(null)
  const distinctKeys = [...groups.keys()]
  const sortedKeys = (typeof distinctKeys[0] === 'number' ? new Float64Array(distinctKeys) : distinctKeys).sort()
  if (sortDirection === 'desc') sortedKeys.reverse()
  const sortedGroups = []
  for (let offset = 0; offset < sortedKeys.length; offset++) sortedGroups.push(groups.get(sortedKeys[offset]))
  if (unknownGroup) sortedGroups.push(unknownGroup)
  return sortedGroups
}

function concatenateGroups (groups, indexCount) {
  const indexes = new Int32Array(indexCount)
  const ranks = new Int32Array(indexCount)
  let rank = 0
  groups.forEach(group => {
    for (let offset = 0; offset < group.length; offset++) {
      indexes[rank] = group[offset]
      ranks[group[offset]] = rank++
    }
  })
  return { indexes, ranks }
}

/** Equal keys keep the order of `tieBreakIndexes`. */
export function createSortOrder (keys, sortDirection, tieBreakIndexes) {
  return concatenateGroups(sortIndexGroups({ keys, indexes: tieBreakIndexes, sortDirection }), keys.length)
}

/** Compares two keys in ascending order. '', 0 and null are unknown and last. */
export function compareKeys (firstKey, secondKey) {
  if (!firstKey || !secondKey) return Number(!firstKey) - Number(!secondKey)
  if (firstKey === secondKey) return 0
  return firstKey < secondKey ? -1 : 1
}

/** Returns the order by artist, year, title and item id, which also breaks the ties of every other sort. */
export function createArtistOrder (releases, itemIds) {
  const compareWithinArtist = (first, second) =>
    compareKeys(releases[first].year, releases[second].year) ||
    compareKeys(releases[first].titleKey, releases[second].titleKey) ||
    itemIds[first] - itemIds[second]
  const groups = sortIndexGroups({ keys: releases.map(release => release.artistKey || null), indexes: [...releases.keys()], sortDirection: 'asc' })
  return concatenateGroups(groups.map(group => group.length === 1 ? group : group.sort(compareWithinArtist)), releases.length)
}

/** Returns the `elements` at `selectedIndexes` (null for all) in `sortOrder`, each once, without comparisons. */
export function pickInSortOrder ({ elements, selectedIndexes, sortOrder: { indexes, ranks } }) {
  if (selectedIndexes === null) return elements.map((element, rank) => elements[indexes[rank]])
  const elementsByRank = new Array(elements.length).fill(null)
  for (let offset = selectedIndexes.length - 1; offset >= 0; offset--) {
    const index = selectedIndexes[offset]
    elementsByRank[ranks[index]] = elements[index]
  }
  return elementsByRank.filter(Boolean)
}
