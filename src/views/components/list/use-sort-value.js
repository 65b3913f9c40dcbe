// The value by which an entry is sorted, as text, where its cell does not show that value already.

import { format } from 'date-fns/format'
import { useSelector } from 'react-redux'

import { selectMasters } from '#core/entities/selectors.js'
import { getOriginalYear } from '#core/lists/original-year.js'
import { formatDate } from '#views/text/dates.js'
import { UNKNOWN_YEAR_TEXT } from '#views/text/pressings.js'

/**
 * Returns '' for the other sort fields. A price has a label of its own, and a folder its header.
 * `isCompact` omits the day of a date.
 */
export function useSortValue ({ entry: { item, release }, sortField, cellType, isCompact = false }) {
  const originalYear = useSelector(state =>
    sortField === 'originalYear' && getOriginalYear({ summary: release, masters: selectMasters(state) }))
  const isRow = cellType === 'row'

  if (sortField === 'dateAdded') {
    const dateText = isCompact ? format(item.dateAdded, 'MMM yyyy') : formatDate(item.dateAdded)
    return isRow ? `added ${dateText}` : dateText
  }
  if (sortField === 'originalYear') {
    return originalYear ? `${isRow ? 'original year ' : ''}${originalYear}` : UNKNOWN_YEAR_TEXT
  }
  if (sortField === 'year' && !release.year) return UNKNOWN_YEAR_TEXT
  if (isRow) return ''
  if (sortField === 'year') return String(release.year)
  return sortField === 'label' ? release.labels[0]?.name ?? 'No label' : ''
}
