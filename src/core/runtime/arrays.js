// Array helpers.

export function splitIntoChunks (values, chunkSize) {
  const chunkCount = Math.ceil(values.length / chunkSize)
  return Array.from({ length: chunkCount }, (_, index) => values.slice(index * chunkSize, (index + 1) * chunkSize))
}

export function areArraysEqual (first, second) {
  if (first.length !== second.length) return false
  for (let index = first.length - 1; index >= 0; index--) {
    if (first[index] !== second[index]) return false
  }
  return true
}

export function addToGroup (groups, key, element) {
  const group = groups.get(key)
  if (group === undefined) groups.set(key, [element])
  else if (group[group.length - 1] !== element) group.push(element)
}

export function findAllIndexes (values, value) {
  const indexes = []
  for (let index = values.indexOf(value); index !== -1; index = values.indexOf(value, index + 1)) indexes.push(index)
  return indexes
}

/** Returns a Map from each distinct key to its ascending indexes in `keys`. */
export function groupIndexes (keys) {
  const groups = new Map()
  for (let index = 0; index < keys.length; index++) {
    const group = groups.get(keys[index])
    if (group === undefined) groups.set(keys[index], [index])
    else group.push(index)
  }
  return groups
}

/** Returns `length` flags, of which those at `indexes` are 1. */
export function createMask ({ indexes, length }) {
  const mask = new Uint8Array(length)
  for (let offset = indexes.length - 1; offset >= 0; offset--) mask[indexes[offset]] = 1
  return mask
}

/**
 * Returns the union of `indexLists`, each of which has distinct indexes below `length`.
 * A single non-empty list is returned without a copy.
 */
export function mergeIndexes ({ indexLists, length }) {
  const nonEmptyLists = indexLists.filter(indexes => indexes.length > 0)
  if (nonEmptyLists.length === 1) return nonEmptyLists[0]
  const occurrenceCounts = new Uint16Array(length)
  return [].concat(...nonEmptyLists).filter(index => occurrenceCounts[index]++ === 0)
}
