// The labels of the fast-scroll index, each with the first row that it covers and their count.

import { getDecade } from './facets.js'
import { getOriginalYear } from './original-year.js'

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

const getDecadeLabel = year => year ? `${getDecade(year)}s` : UNKNOWN_LABEL

const LABEL_GETTERS = {
  artist: entry => getInitialLabel(entry.release.artistKey),
  title: entry => getInitialLabel(entry.release.titleKey),
  label: entry => getInitialLabel(entry.release.labelKey),
  year: entry => getDecadeLabel(entry.release.year),
  originalYear: (entry, masters) => getDecadeLabel(getOriginalYear({ summary: entry.release, masters })),
  dateAdded: entry => String(new Date(entry.item.dateAdded).getFullYear())
}

function createFolderIndex (rows) {
  const scrollIndex = []
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += rows[rowIndex].count + 1) {
    scrollIndex.push({ label: rows[rowIndex].title ?? UNKNOWN_LABEL, rowIndex, rowCount: rows[rowIndex].count })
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

/** `rows` must be sorted by `sortField`. Only 'originalYear' reads `masters`. A sort by an amount has no index. */
export function createScrollIndex ({ rows, sortField, masters }) {
  if (sortField === 'folder') return createFolderIndex(rows)
  if (!(sortField in LABEL_GETTERS)) return []
  const getLabel = entry => LABEL_GETTERS[sortField](entry, masters)
  const scrollIndex = []
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += scrollIndex.at(-1).rowCount) {
    const rowCount = findNextLabelIndex({ rows, rowIndex, getLabel }) - rowIndex
    scrollIndex.push({ label: getLabel(rows[rowIndex]), rowIndex, rowCount })
  }
  return scrollIndex
}
