// Chooses a list's sort direction and field, and how its entries are drawn.

import { useState } from 'react'

import { CellTypePicker } from '#views/components/list/cell-type-picker.jsx'
import { getLayoutOptions } from '#views/components/list/cell-types.js'
import { OptionList } from '#views/components/option-list.jsx'
import { SegmentedControl } from '#views/components/segmented-control.jsx'
import { SORT_FIELDS, SORT_LABELS } from '#views/text/list-labels.js'

import { Sheet } from './sheet.jsx'
import { useSheet } from './use-sheet.js'

const DIRECTION_OPTIONS = [{ value: 'asc', label: 'Ascending' }, { value: 'desc', label: 'Descending' }]
const INITIAL_DIRECTIONS = { priceDrop: 'desc' }

/** `onChange` receives the list options that changed since the sheet opened. */
export function SortSheet ({ view, cellType, onChange }) {
  const { closeSheet } = useSheet()
  const [chosenDirection, setChosenDirection] = useState(null)
  const sortDirection = chosenDirection ?? view.sortDirection
  const fieldOptions = SORT_FIELDS[view.listType].map(value => ({ value, label: SORT_LABELS[value] }))

  function changeDirection (nextDirection) {
    setChosenDirection(nextDirection)
    onChange({ sortDirection: nextDirection })
  }
  function changeField (sortField) {
    const initialDirection = sortField === view.sortField ? null : INITIAL_DIRECTIONS[sortField]
    closeSheet()
    onChange({ sortField, sortDirection: chosenDirection ?? initialDirection ?? sortDirection })
  }
  function changeCellType (nextCellType) {
    closeSheet()
    onChange({ sortDirection, ...getLayoutOptions(nextCellType) })
  }

  return (
    <Sheet title='Sort by' footer={<CellTypePicker value={cellType} onChange={changeCellType} />}>
      <SegmentedControl
        label='Direction'
        options={DIRECTION_OPTIONS}
        value={sortDirection}
        onChange={changeDirection}
      />
      <OptionList label='Sort by' options={fieldOptions} value={view.sortField} onChange={changeField} />
    </Sheet>
  )
}
