// One facet's values as chips with counts. No chip moves, appears or changes its width when a filter changes.

import { useState } from 'react'
import { View } from 'react-native'

import { NO_BREAK_SPACE } from '#core/text/release-text.js'
import { formatCount } from '#views/text/counts.js'

import { Chip, ChipGroup } from './chip.jsx'
import { DisclosureButton } from './disclosure-button.jsx'
import { Text } from './text.jsx'

const COLLAPSED_OPTION_COUNT = 9
// Collapsing saves no space up to this count, because its button takes a line.
const MAX_UNCOLLAPSED_OPTION_COUNT = 12

function FacetChip ({ option: { label, count, maxCount }, isSelected, onPress }) {
  return (
    <Chip
      role='checkbox'
      aria-label={`${label} ${formatCount(count)}`}
      aria-checked={isSelected}
      isActive={isSelected}
      isDisabled={count === 0 && !isSelected}
      label={label}
      suffix={formatCount(count).padStart(formatCount(maxCount).length, NO_BREAK_SPACE)}
      onPress={onPress}
    />
  )
}

/** An option is `{ value, label, count, maxCount }`, where `maxCount` is its count without any filter. */
export function FacetChips ({ title, options, selectedValues = [], onToggle }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const [pinnedValues, setPinnedValues] = useState(selectedValues)
  const isCollapsible = options.length > MAX_UNCOLLAPSED_OPTION_COUNT
  const visibleCount = isCollapsible && !isExpanded ? COLLAPSED_OPTION_COUNT : options.length
  const isVisible = ({ value }, index) => index < visibleCount || pinnedValues.includes(value)

  function changeExpansion (isNextExpanded) {
    setIsExpanded(isNextExpanded)
    setPinnedValues(selectedValues)
  }
  return (
    <View role='group' aria-label={title}>
      <Text role='heading' aria-level={3} variant='label' color='textTertiary'>{title}</Text>
      <ChipGroup>
        {options.filter(isVisible).map(option => (
          <FacetChip
            key={option.value}
            option={option}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => onToggle(option.value)}
          />
        ))}
      </ChipGroup>
      {isCollapsible && (
        <DisclosureButton
          label={isExpanded ? 'Show fewer' : `Show all ${options.length}`}
          isExpanded={isExpanded}
          onChange={changeExpansion}
        />
      )}
    </View>
  )
}
