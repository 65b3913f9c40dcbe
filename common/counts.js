// Counts occurrences.

/** Returns a Map from each distinct key to its count. `items` is anything with `forEach`. */
export function countBy (items, getKey = item => item) {
  const countsByKey = new Map()
  items.forEach(item => {
    const key = getKey(item)
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1)
  })
  return countsByKey
}
