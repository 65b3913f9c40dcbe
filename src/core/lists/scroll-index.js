// The labels of the fast-scroll index, each with the first row that it covers.

import { getDecade } from './facets.js'

const UNKNOWN_LABEL = '?'
const SYMBOL_LABEL = '#'
// Scripts with thousands of initial characters get one label each: Hangul, kana and Han.
const SCRIPT_RANGES = [
  { first: '\u1100', last: '\u11ff', label: '가' },
  { first: '\u3041', last: '\u30ff', label: 'あ' },
  { first: '\u3400', last: '\uffff', label: '漢' }
]

function getInitialLabel (sortKey) {
  if (sortKey === '') return UNKNOWN_LABEL
  const initial = sortKey[0]
  if (initial < 'a') return SYMBOL_LABEL
  return SCRIPT_RANGES.find(({ first, last }) => initial >= first && initial <= last)?.label ?? initial.toUpperCase()
}

const LABEL_GETTERS = {
  artist: entry => getInitialLabel(entry.release.artistKey),
  title: entry => getInitialLabel(entry.release.titleKey),
  label: entry => getInitialLabel(entry.release.labelKey),
  year: entry => entry.release.year ? `${getDecade(entry.release.year)}s` : UNKNOWN_LABEL,
  dateAdded: entry => String(new Date(entry.item.dateAdded).getFullYear())
}

function createFolderIndex (rows) {
  const scrollIndex = []
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += rows[rowIndex].count + 1) {
    scrollIndex.push({ label: rows[rowIndex].title ?? UNKNOWN_LABEL, rowIndex })
  }
  return scrollIndex
}

// The rows of one label are adjacent, so a binary search finds their end. The index is rebuilt on every keystroke.
function findNextLabelIndex ({ rows, rowIndex, getLabel }) {
  const label = getLabel(rows[rowIndex])
  let low = rowIndex + 1
  let high = rows.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (getLabel(rows[middle]) === label) low = middle + 1
    else high = middle
  }
  return low
}

/** `rows` must be sorted by `sortField`. Sorting by value or price has no index. */
export function createScrollIndex ({ rows, sortField }) {
  if (sortField === 'folder') return createFolderIndex(rows)
  const getLabel = LABEL_GETTERS[sortField]
  if (!getLabel) return []
  const scrollIndex = []
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex = findNextLabelIndex({ rows, rowIndex, getLabel })) {
    scrollIndex.push({ label: getLabel(rows[rowIndex]), rowIndex })
  }
  return scrollIndex
}
