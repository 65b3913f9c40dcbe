// Facets with counts. Each change applies to the list behind the sheet at once.

import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { createFacetSelector, createListSelector } from '#core/lists/selectors.js'
import { Chip, ChipGroup } from '#views/components/chip.jsx'
import { DisclosureButton } from '#views/components/disclosure-button.jsx'
import { Text } from '#views/components/text.jsx'
import { formatCount, formatQuantity } from '#views/text/counts.js'
import { FILTER_LABELS, getFilterValueLabel } from '#views/text/list-labels.js'

import { Sheet } from './sheet.jsx'
import { useSheet } from './use-sheet.js'

const FACET_NAMES = ['format', 'decade', 'genre', 'style', 'rarity']
const FOLDED_VALUE_COUNT = 9

export function toggleFilterValue ({ filters, filterName, value }) {
  const values = filters[filterName] ?? []
  const nextValues = values.includes(value) ? values.filter(other => other !== value) : [...values, value]
  return { ...filters, [filterName]: nextValues }
}

function Facet ({ filterName, entries, selectedValues = [], onToggle }) {
  const [isExpanded, setIsExpanded] = useState(false)
  if (entries.length === 0) return null
  const isEntryVisible = (entry, index) =>
    isExpanded || index < FOLDED_VALUE_COUNT || selectedValues.includes(entry.value)
  return (
    <View role='group' aria-label={FILTER_LABELS[filterName]}>
      <Text role='heading' aria-level={3} variant='label' color='textTertiary'>{FILTER_LABELS[filterName]}</Text>
      <ChipGroup>
        {entries.filter(isEntryVisible).map(({ value, count }) => {
          const isSelected = selectedValues.includes(value)
          const label = getFilterValueLabel({ filterName, value })
          return (
            <Chip
              key={value}
              role='checkbox'
              aria-checked={isSelected}
              isActive={isSelected}
              label={label}
              suffix={formatCount(count)}
              onPress={() => onToggle(value)}
            />
          )
        })}
      </ChipGroup>
      {entries.length > FOLDED_VALUE_COUNT && (
        <DisclosureButton
          label={isExpanded ? 'Show fewer' : `Show all ${entries.length}`}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </View>
  )
}

export function FilterSheet ({ view: initialView, onChange }) {
  const { closeSheet } = useSheet()
  const [filters, setFilters] = useState(initialView.filters)
  const view = useMemo(() => ({ ...initialView, filters }), [initialView, filters])
  const [selectFacets] = useState(createFacetSelector)
  const [selectList] = useState(createListSelector)
  const facets = useSelector(state => selectFacets(state, view))
  const entryCount = useSelector(state => selectList(state, view).entryCount)

  function applyFilters (nextFilters) {
    setFilters(nextFilters)
    onChange(nextFilters)
  }
  const buttons = [
    { label: 'Clear', isDisabled: Object.values(filters).flat().length === 0, onPress: () => applyFilters({}) },
    { label: `Show ${formatQuantity(entryCount, 'record')}`, variant: 'primary', onPress: closeSheet }
  ]
  return (
    <Sheet title='Filter' buttons={buttons}>
      {FACET_NAMES.map(filterName => (
        <Facet
          key={filterName}
          filterName={filterName}
          entries={facets[filterName]}
          selectedValues={filters[filterName]}
          onToggle={value => applyFilters(toggleFilterValue({ filters, filterName, value }))}
        />
      ))}
    </Sheet>
  )
}
