// One chip per facet of an album's pressings. Each opens its values with their counts.

import { UNKNOWN_VALUE } from '#core/entities/facet-keys.js'
import { countFacetValues } from '#core/pressings/narrowing.js'
import { FACETS } from '#core/pressings/version-index.js'
import { ChipBar } from '#views/components/chip-bar.jsx'
import { Chip } from '#views/components/chip.jsx'
import { PickerSheet } from '#views/sheets/picker-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { FACET_TEXTS } from '#views/text/versions.js'

const ALL_VALUES = ''

function FacetChip ({ facet, narrowing: { entries, query, filters, setFilters } }) {
  const { openSheet } = useSheet()
  const { title, allLabel } = FACET_TEXTS[facet]
  const { [facet]: selectedValue = ALL_VALUES, ...otherFilters } = filters
  const getValueLabel = value => value === UNKNOWN_VALUE ? `Unknown ${title.toLowerCase()}` : value
  const selectValue = value => setFilters(value === ALL_VALUES ? otherFilters : { ...otherFilters, [facet]: value })

  function openOptions () {
    const { totalCount, counts } = countFacetValues({ entries, query, filters, facet })
    const valueOptions = counts.map(({ value, count }) => ({ value, count, label: getValueLabel(value) }))
    const options = [{ value: ALL_VALUES, label: allLabel, count: totalCount }, ...valueOptions]
    openSheet(<PickerSheet title={title} options={options} value={selectedValue} onChange={selectValue} />)
  }

  if (selectedValue === ALL_VALUES) return <Chip label={title} onPress={openOptions} />
  const label = getValueLabel(selectedValue)
  return <Chip isActive label={label} aria-label={`${title}: ${label}`} onPress={openOptions} />
}

export function VersionFilters ({ narrowing }) {
  return <ChipBar>{FACETS.map(facet => <FacetChip key={facet} facet={facet} narrowing={narrowing} />)}</ChipBar>
}
