// The media and sleeve conditions as one-tap chips. A tap on the chosen grade clears it.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { getFieldValue, mergeFieldValues, partitionFields } from '#core/entities/fields.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { splitIntoChunks } from '#core/runtime/arrays.js'
import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { EMPTY_VALUE_LABEL } from '#views/text/forms.js'
import { abbreviateCondition } from '#views/text/labels.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

// Chips wrap in groups, so that the eight grades form one row or two equal ones.
const GROUP_SIZE = 4

/** The options that are not on the grading scale, such as "Generic", follow it in groups of their own. */
function groupOptions (options) {
  const isOnScale = option => abbreviateCondition(option) !== option
  const otherOptions = options.filter(option => !isOnScale(option))
  return [...splitIntoChunks(options.filter(isOnScale), GROUP_SIZE), ...splitIntoChunks(otherOptions, GROUP_SIZE)]
}

function GradeChip ({ option, isSelected, onChange }) {
  const theme = useTheme()
  const colors = { borderColor: theme.border, backgroundColor: isSelected ? theme.selection : undefined }
  // The chosen chip is not repeatable, so that a double tap sets a grade and does not clear it again.
  return (
    <Touchable
      role='radio'
      aria-label={option}
      aria-checked={isSelected}
      accessibilityHint={isSelected ? 'Clears the grade' : undefined}
      isRepeatable={!isSelected}
      style={[styles.chip, colors]}
      onPress={() => onChange(isSelected ? '' : option)}
    >
      <Text variant={isSelected ? 'secondaryBold' : 'secondary'} color={isSelected ? 'surface' : 'text'}>
        {abbreviateCondition(option)}
      </Text>
    </Touchable>
  )
}

export function GradeField ({ field, value, placeholder = EMPTY_VALUE_LABEL, onChange }) {
  const theme = useTheme()
  return (
    <View style={styles.field}>
      <View accessible style={styles.labels}>
        <Text variant='label' color='textTertiary' style={styles.label}>{field.name}</Text>
        <Text variant='caption' color={value ? 'text' : 'textTertiary'} style={styles.label}>
          {value || placeholder}
        </Text>
      </View>
      <View role='radiogroup' aria-label={field.name} style={[styles.groups, { borderColor: theme.border }]}>
        {groupOptions(field.options).map(options => (
          <View key={options[0]} style={styles.group}>
            {options.map(option => (
              <GradeChip key={option} option={option} isSelected={option === value} onChange={onChange} />
            ))}
          </View>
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
  groups: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderLeftWidth: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, maxWidth: '100%' },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1
  }
})
