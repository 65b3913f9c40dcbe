// Facets with counts. Each change applies to the list behind the sheet at once.

import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector, useStore } from 'react-redux'

import { selectFields } from '#core/entities/list-selectors.js'
import { createFacetSelector, createListSelector, selectFacetOptions } from '#core/lists/selectors.js'
import { FacetChips } from '#views/components/facet-chips.jsx'
import { Text } from '#views/components/text.jsx'
import { formatQuantity } from '#views/text/counts.js'
import { getFacetChipLabel, getFilterLabel } from '#views/text/list-labels.js'

import { Sheet } from './sheet.jsx'
import { useSheet } from './use-sheet.js'

export function toggleFilterValue ({ filters, filterName, value }) {
  const values = filters[filterName] ?? []
  const nextValues = values.includes(value) ? values.filter(other => other !== value) : [...values, value]
  return { ...filters, [filterName]: nextValues }
}

function Facet ({ filterName, options, counts = [], selectedValues, onToggle }) {
  const fields = useSelector(selectFields)
  const countsByValue = new Map(counts.map(({ value, count }) => [value, count]))
  const describeOption = ({ value, maxCount }) =>
    ({ value, maxCount, label: getFacetChipLabel({ filterName, value, fields }), count: countsByValue.get(value) ?? 0 })
  return (
    <FacetChips
      title={getFilterLabel({ filterName, fields })}
      options={options.map(describeOption)}
      selectedValues={selectedValues}
      onToggle={onToggle}
    />
  )
}

export function FilterSheet ({ view: initialView, onChange }) {
  const { closeSheet } = useSheet()
  const store = useStore()
  const [filters, setFilters] = useState(initialView.filters)
  const view = useMemo(() => ({ ...initialView, filters }), [initialView, filters])
  const [facetOptions] = useState(() => selectFacetOptions(store.getState(), initialView))
  const [selectFacets] = useState(createFacetSelector)
  const [selectList] = useState(createListSelector)
  const countsByFacet = useSelector(state => selectFacets(state, view))
  const entryCount = useSelector(state => selectList(state, view).entryCount)

  function applyFilters (nextFilters) {
    setFilters(nextFilters)
    onChange(nextFilters)
  }
  const hasFilters = Object.values(filters).flat().length > 0
  // The list then shows the query's further matches, which the counts do not include.
  const lacksExactMatches = entryCount === 0 && view.query.trim() !== ''
  const showLabel = lacksExactMatches ? 'Done' : `Show ${formatQuantity(entryCount, 'record')}`
  const emptyText = lacksExactMatches ? 'Clear the search to choose filters.' : 'No filter would narrow this list.'
  const buttons = [
    { label: 'Clear', isDisabled: !hasFilters, style: styles.clearButton, onPress: () => applyFilters({}) },
    { label: showLabel, variant: 'primary', style: styles.showButton, onPress: closeSheet }
  ]
  return (
    <Sheet title='Filter' buttons={buttons}>
      {facetOptions.length === 0 && <Text color='textSecondary'>{emptyText}</Text>}
      {facetOptions.map(({ facet: filterName, options }) => (
        <Facet
          key={filterName}
          filterName={filterName}
          options={options}
          counts={countsByFacet[filterName]}
          selectedValues={filters[filterName]}
          onToggle={value => applyFilters(toggleFilterValue({ filters, filterName, value }))}
        />
      ))}
    </Sheet>
  )
}

// The widths do not follow the labels, one of which changes with each filter.
const styles = StyleSheet.create({
  clearButton: { minWidth: '30%' },
  showButton: { flex: 1 }
})
