// Chooses a list's sort direction and field.

import { useState } from 'react'

import { SegmentedControl } from '#views/components/segmented-control.jsx'
import { SORT_LABELS } from '#views/text/list-labels.js'

import { PickerSheet } from './picker-sheet.jsx'

const DIRECTION_OPTIONS = [{ value: 'asc', label: 'Ascending' }, { value: 'desc', label: 'Descending' }]

export function SortSheet ({ sortFields, view, onChange }) {
  const [sortDirection, setSortDirection] = useState(view.sortDirection)
  const options = sortFields.map(value => ({ value, label: SORT_LABELS[value] }))

  function changeDirection (nextDirection) {
    setSortDirection(nextDirection)
    onChange({ sortDirection: nextDirection })
  }
  const changeField = sortField => onChange({ sortField, sortDirection })
  return (
    <PickerSheet title='Sort by' options={options} value={view.sortField} onChange={changeField}>
      <SegmentedControl
        label='Direction'
        options={DIRECTION_OPTIONS}
        value={sortDirection}
        onChange={changeDirection}
      />
    </PickerSheet>
  )
}
