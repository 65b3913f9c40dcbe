// A vertical list of options, of which one can be selected.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { formatCount } from '#views/text/counts.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/** `children` are the mark or icon that precedes the label. */
export function OptionRow ({ option: { label, description, count }, isSelected = false, children, ...touchableProps }) {
  const rowStyle = [styles.option, { borderColor: useTheme().divider }]
  // An option may close its sheet, which uncovers another control.
  return (
    <Touchable isRepeatable={false} style={rowStyle} {...touchableProps}>
      <View style={styles.leadingContent}>{children}</View>
      <View style={styles.labels}>
        <Text variant={isSelected ? 'bodyBold' : 'body'}>{label}</Text>
        {Boolean(description) && <Text variant='secondary' color='textSecondary'>{description}</Text>}
      </View>
      {count !== undefined && <Text variant='secondary' color='textTertiary'>{formatCount(count)}</Text>}
    </Touchable>
  )
}

function RadioRow ({ isSelected, ...rowProps }) {
  const theme = useTheme()
  const borderColor = isSelected ? theme.accent : theme.textTertiary
  return (
    <OptionRow role='radio' aria-checked={isSelected} isSelected={isSelected} {...rowProps}>
      <View style={[styles.mark, isSelected && styles.selectedMark, { borderColor }]} />
    </OptionRow>
  )
}

/** An option is `{ value, label, description?, count? }`. */
export function OptionList ({ label, options, value, isDisabled, onChange }) {
  return (
    <View role='radiogroup' aria-label={label}>
      {options.map(option => (
        <RadioRow
          key={option.value}
          option={option}
          isSelected={option.value === value}
          isDisabled={isDisabled}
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
  leadingContent: { marginRight: spacing.xs },
  mark: { width: 18, height: 18, borderWidth: 1, borderRadius: 9 },
  selectedMark: { borderWidth: 7 },
  labels: { flex: 1 }
})
