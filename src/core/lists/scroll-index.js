// The labels of the fast-scroll index, each with the first row that it covers.

import { getDecade } from './facets.js'
import { SORT_KEY_GETTERS } from './sort-orders.js'

const UNKNOWN_LABEL = '?'
const SYMBOL_LABEL = '#'
// Scripts with thousands of initial characters get one label each: Hangul, kana and Han.
const SCRIPT_RANGES = [
  { first: '\u1100', last: '\u11ff', label: '가' },
  { first: '\u3041', last: '\u30ff', label: 'あ' },
  { first: '\u3400', last: '\uffff', label: '漢' }
]

function getInitialLabel (sortKey) {
  const initial = sortKey[0]
  if (initial < 'a') return SYMBOL_LABEL
  const scriptRange = initial >= SCRIPT_RANGES[0].first && SCRIPT_RANGES.find(({ first, last }) => initial >= first && initial <= last)
  return scriptRange ? scriptRange.label : initial.toUpperCase()
}

const LABEL_GETTERS = {
  artist: getInitialLabel,
  title: getInitialLabel,
  label: getInitialLabel,
  year: year => `${getDecade(year)}s`,
  dateAdded: timeMs => String(new Date(timeMs).getFullYear())
}

function createFolderIndex (rows) {
  const scrollIndex = []
  rows.forEach((row, rowIndex) => {
    if (row.isHeader) scrollIndex.push({ label: row.title ?? UNKNOWN_LABEL, rowIndex })
  })
  return scrollIndex
}

/** `rows` must be sorted by `sortField`. Sorting by value or price has no index. */
export function createScrollIndex ({ rows, sortField }) {
  if (sortField === 'folder') return createFolderIndex(rows)
  const getLabel = LABEL_GETTERS[sortField]
  if (!getLabel) return []
  const getSortKey = SORT_KEY_GETTERS[sortField]
  const rowIndexesByLabel = new Map()
  rows.forEach((entry, rowIndex) => {
    const sortKey = getSortKey(entry)
    const label = sortKey === null ? UNKNOWN_LABEL : getLabel(sortKey)
    if (!rowIndexesByLabel.has(label)) rowIndexesByLabel.set(label, rowIndex)
  })
  return Array.from(rowIndexesByLabel, ([label, rowIndex]) => ({ label, rowIndex }))
}
