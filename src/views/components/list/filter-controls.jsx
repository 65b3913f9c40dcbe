// The chip that opens the filter sheet, and the chips of the active filters.

import { useSelector } from 'react-redux'

import { selectFields } from '#core/entities/list-selectors.js'
import { ChipBar } from '#views/components/chip-bar.jsx'
import { Chip } from '#views/components/chip.jsx'
import { FilterSheet, toggleFilterValue } from '#views/sheets/filter-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { getActiveFilterLabel } from '#views/text/list-labels.js'

export function FilterChip ({ view, updateView }) {
  const { openSheet } = useSheet()
  const filterCount = Object.values(view.filters).flat().length
  const sheet = <FilterSheet view={view} onChange={filters => updateView({ filters })} />
  return <Chip label='Filter' suffix={filterCount} onPress={() => openSheet(sheet)} />
}

export function ActiveFilterBar ({ view: { filters }, updateView }) {
  const fields = useSelector(selectFields)
  const chips = Object.entries(filters).flatMap(([filterName, values]) => values.map(value => {
    const label = getActiveFilterLabel({ filterName, value, fields })
    const removeFilter = () => updateView({ filters: toggleFilterValue({ filters, filterName, value }) })
    const key = `${filterName}:${value}`
    return (
      <Chip
        key={key}
        isActive
        aria-label={`Remove filter ${label}`}
        label={label}
        icon='close'
        onPress={removeFilter}
      />
    )
  }))
  return chips.length > 0 && <ChipBar>{chips}</ChipBar>
}
