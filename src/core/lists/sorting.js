// Sorts with the engine's built-in comparisons, which avoids a JavaScript call per comparison.
// A sort order is a pair of permutations: `indexes[rank]` is an index in the list, and `ranks[index]` is its rank.

// A key and a tie-break rank are packed into the 53 exact bits of one double.
const RANK_LIMIT = 2 ** 18
const MAX_KEY = 2 ** 34
const UNKNOWN_YEAR_KEY = 9999

/** Converts `texts` to integer keys in the same order. '' is unknown and gives null. */
export function rankTexts (texts) {
  const ranksByText = new Map()
  Array.from(new Set(texts)).sort().forEach((text, rank) => ranksByText.set(text, rank))
  ranksByText.set('', null)
  return texts.map(text => ranksByText.get(text))
}

/**
 * Packs each key above its tie-break rank, sorts the packed numbers, and reads the ranks back from the low bits.
 * Ascending, for `keys` [1979, null, 1959, 1979] and `tieBreakIndexes` [3, 1, 0, 2]:
 *
 *   tie-break rank   index   key    packed key
 *   0                3       1979            1979 * RANK_LIMIT + 0
 *   1                1       null   (MAX_KEY + 1) * RANK_LIMIT + 1
 *   2                0       1979            1979 * RANK_LIMIT + 2
 *   3                2       1959            1959 * RANK_LIMIT + 3
 *
 * After the sort the low bits read 3, 0, 2, 1, which are the indexes [2, 3, 0, 1]. A descending sort packs
 * MAX_KEY - key and gives [3, 0, 2, 1]: the tie keeps its order, and null stays last.
 */
function sortIndexes (keys, sortDirection, tieBreakIndexes) {
  const packedKeys = new Float64Array(keys.length)
  for (let rank = keys.length - 1; rank >= 0; rank--) {
    const key = keys[tieBreakIndexes[rank]]
    const directedKey = sortDirection === 'asc' ? key : MAX_KEY - key
    packedKeys[rank] = (key === null ? MAX_KEY + 1 : directedKey) * RANK_LIMIT + rank
  }
  packedKeys.sort()
  const indexes = new Int32Array(keys.length)
  for (let rank = keys.length - 1; rank >= 0; rank--) {
    const tieBreakRank = packedKeys[rank] & (RANK_LIMIT - 1)
    indexes[rank] = tieBreakIndexes[tieBreakRank]
  }
  return indexes
}

function addRanks (indexes) {
  const ranks = new Int32Array(indexes.length)
  for (let rank = indexes.length - 1; rank >= 0; rank--) ranks[indexes[rank]] = rank
  return { indexes, ranks }
}

/** Rounds and clamps `number` to a valid key. NaN is unknown and gives null. */
export function createNumericKey (number) {
  return Number.isNaN(number) ? null : Math.min(Math.max(Math.round(number), 0), MAX_KEY)
}

/**
 * `keys` are integers from 0 to MAX_KEY, or null, which is last in both directions.
 * Equal keys keep the order of `tieBreakIndexes`.
 */
export function createSortOrder (keys, sortDirection, tieBreakIndexes) {
  return addRanks(sortIndexes(keys, sortDirection, tieBreakIndexes))
}

/** Compares in ascending code unit order. '' is unknown and last. */
export function compareTexts (firstText, secondText) {
  if (firstText === secondText) return 0
  return firstText === '' || (secondText !== '' && firstText > secondText) ? 1 : -1
}

/** Compares in ascending order. A missing year is last. */
export function compareYears (firstYear, secondYear) {
  return (firstYear || UNKNOWN_YEAR_KEY) - (secondYear || UNKNOWN_YEAR_KEY)
}

/** Returns the order by artist, year, title and item id, which also breaks the ties of every other sort. */
export function createArtistOrder (artistKeys, summaries, itemIds) {
  // The year takes the last four decimal digits: artist key 12 and year 1979 give 121979.
  const keys = summaries.map(({ year }, index) => {
    const artistKey = artistKeys[index] ?? summaries.length
    return artistKey * (UNKNOWN_YEAR_KEY + 1) + (year || UNKNOWN_YEAR_KEY)
  })
  function compareWithinYear (firstIndex, secondIndex) {
    const titleOrder = compareTexts(summaries[firstIndex].titleKey, summaries[secondIndex].titleKey)
    return titleOrder || itemIds[firstIndex] - itemIds[secondIndex]
  }
  const indexes = sortIndexes(keys, 'asc', keys.map((key, index) => index))
  for (let start = 0, end = 1; start < indexes.length; start = end++) {
    while (end < indexes.length && keys[indexes[end]] === keys[indexes[start]]) end++
    if (end - start > 1) indexes.subarray(start, end).sort(compareWithinYear)
  }
  return addRanks(indexes)
}

/** Returns the `elements` at the distinct `selectedIndexes` (null for all) in `sortOrder`. */
export function pickInSortOrder ({ elements, selectedIndexes, sortOrder: { indexes, ranks } }) {
  if (selectedIndexes === null) return elements.map((element, rank) => elements[indexes[rank]])
  const selectedCount = selectedIndexes.length
  const selectedRanks = new Int32Array(selectedCount)
  for (let offset = 0; offset < selectedCount; offset++) selectedRanks[offset] = ranks[selectedIndexes[offset]]
  selectedRanks.sort()
  const sortedElements = new Array(selectedCount)
  for (let offset = 0; offset < selectedCount; offset++) {
    const index = indexes[selectedRanks[offset]]
    sortedElements[offset] = elements[index]
  }
  return sortedElements
}
