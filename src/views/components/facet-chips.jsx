// One facet's values as chips with counts. No chip moves, appears or changes its width when a filter changes.

import { useState } from 'react'
import { View } from 'react-native'

import { NO_BREAK_SPACE } from '#core/text/release-text.js'
import { formatCount } from '#views/text/counts.js'

import { Chip, ChipGroup } from './chip.jsx'
import { DisclosureButton } from './disclosure-button.jsx'
import { Text } from './text.jsx'

const FOLDED_OPTION_COUNT = 9
// Folding saves no space below this count, because its button takes a line.
const MAX_UNFOLDED_OPTION_COUNT = 12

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
  const isFoldable = options.length > MAX_UNFOLDED_OPTION_COUNT
  const isFolded = isFoldable && !isExpanded
  const isVisible = ({ value }, index) => !isFolded || index < FOLDED_OPTION_COUNT || pinnedValues.includes(value)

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
      {isFoldable && (
        <DisclosureButton
          label={isExpanded ? 'Show fewer' : `Show all ${options.length}`}
          isExpanded={isExpanded}
          onChange={changeExpansion}
        />
      )}
    </View>
  )
}
