// A vertical list of options, of which one can be selected.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { formatCount } from '#views/text/counts.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

function OptionRow ({ option: { label, description, count }, isSelected, onPress }) {
  const theme = useTheme()
  const rowStyle = [styles.option, { borderColor: theme.divider }]
  const markColor = isSelected ? theme.accent : theme.textTertiary
  // An option may close its sheet, which uncovers another control.
  return (
    <Touchable role='radio' aria-checked={isSelected} isRepeatable={false} style={rowStyle} onPress={onPress}>
      <View style={[styles.mark, isSelected && styles.selectedMark, { borderColor: markColor }]} />
      <View style={styles.labels}>
        <Text variant={isSelected ? 'bodyBold' : 'body'}>{label}</Text>
        {Boolean(description) && <Text variant='secondary' color='textSecondary'>{description}</Text>}
      </View>
      {count !== undefined && <Text variant='secondary' color='textTertiary'>{formatCount(count)}</Text>}
    </Touchable>
  )
}

/** An option is `{ value, label, description?, count? }`. */
export function OptionList ({ label, options, value, onChange }) {
  return (
    <View role='radiogroup' aria-label={label}>
      {options.map(option => (
        <OptionRow
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.smd,
    borderTopWidth: 1
  },
  mark: { width: 18, height: 18, marginRight: spacing.xs, borderWidth: 1, borderRadius: 9 },
  selectedMark: { borderWidth: 7 },
  labels: { flex: 1 }
})
