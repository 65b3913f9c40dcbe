// The media and sleeve conditions as one-tap chips. A tap on the chosen grade clears it.

import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { getFieldValue, mergeFieldValues, partitionFields } from '#core/entities/fields.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { MIN_TOUCH_SIZE, spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { EMPTY_VALUE_LABEL } from '#views/text/forms.js'
import { abbreviateCondition } from '#views/text/labels.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const SCALE_GRADE_COUNT = 8
const MIN_SINGLE_ROW_WIDTH = SCALE_GRADE_COUNT * MIN_TOUCH_SIZE + 2 * spacing.md + 1
// Above this, "VG+" is wider than MIN_TOUCH_SIZE.
const MAX_SINGLE_ROW_FONT_SCALE = 1.5

/** Returns false for an option such as "Generic". */
const isOnScale = option => abbreviateCondition(option) !== option

/** The scale takes one row or two equal ones. The other options start a row of their own. */
function useChipBasis (option) {
  const { width, fontScale } = useWindowDimensions()
  const fitsSingleRow = width >= MIN_SINGLE_ROW_WIDTH && fontScale <= MAX_SINGLE_ROW_FONT_SCALE
  if (isOnScale(option)) return fitsSingleRow ? '12%' : '24%'
  return fitsSingleRow ? '32%' : '48%'
}

function GradeChip ({ option, isSelected, onChange }) {
  const theme = useTheme()
  const flexBasis = useChipBasis(option)
  const colors = { borderColor: theme.border, backgroundColor: isSelected ? theme.selection : undefined }
  // The chosen chip is not repeatable, so that a double tap sets a grade and does not clear it again.
  return (
    <Touchable
      role='radio'
      aria-label={option}
      aria-checked={isSelected}
      accessibilityHint={isSelected ? 'Clears the grade' : undefined}
      isRepeatable={!isSelected}
      style={[styles.chip, colors, { flexBasis }]}
      onPress={() => onChange(isSelected ? '' : option)}
    >
      <Text variant={isSelected ? 'secondaryBold' : 'secondary'} color={isSelected ? 'surface' : 'text'}>
        {abbreviateCondition(option)}
      </Text>
      {isSelected && <View style={styles.clearIcon}><Icon name='close' color='surface' size={12} /></View>}
    </Touchable>
  )
}

export function GradeField ({ field, value, placeholder = EMPTY_VALUE_LABEL, onChange }) {
  const theme = useTheme()
  const options = [...field.options.filter(isOnScale), ...field.options.filter(option => !isOnScale(option))]
  return (
    <View style={styles.field}>
      <View accessible style={styles.labels}>
        <Text variant='label' color='textTertiary' style={styles.label}>{field.name}</Text>
        <Text variant='caption' color={value ? 'text' : 'textTertiary'} style={styles.label}>
          {value || placeholder}
        </Text>
      </View>
      <View role='radiogroup' aria-label={field.name} style={[styles.chips, { borderColor: theme.border }]}>
        {options.map(option => (
          <GradeChip key={option} option={option} isSelected={option === value} onChange={onChange} />
        ))}
      </View>
    </View>
  )
}

/** Calls `onChange` with all field values, those of other fields included. Renders only the fields that exist. */
export function GradeFields ({ fieldValues, onChange }) {
  const { gradeFields } = partitionFields(useSelector(selectFields))
  return gradeFields.map(field => (
    <GradeField
      key={field.id}
      field={field}
      value={getFieldValue({ fieldValues }, field)}
      onChange={value => onChange(mergeFieldValues({ fieldValues, changedValues: [{ fieldId: field.id, value }] }))}
    />
  ))
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  label: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderLeftWidth: 1 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1
  },
  clearIcon: { position: 'absolute', top: spacing.xxs, right: spacing.xxs }
})
