// A vertical list of options, of which one can be selected.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { formatCount } from '#views/text/counts.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/** An option is `{ value, label, description?, count? }`. */
export function OptionList ({ label, options, value, onChange }) {
  const theme = useTheme()
  return (
    <View role='radiogroup' aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable key={option.value} role='radio' aria-checked={isSelected} style={[styles.option, { borderColor: theme.divider }]} onPress={() => onChange(option.value)}>
            <View style={[styles.mark, isSelected && styles.selectedMark, { borderColor: isSelected ? theme.accent : theme.textTertiary }]} />
            <View style={styles.labels}>
              <Text variant={isSelected ? 'bodyBold' : 'body'}>{option.label}</Text>
              {Boolean(option.description) && <Text variant='secondary' color='textSecondary'>{option.description}</Text>}
            </View>
            {option.count !== undefined && <Text variant='secondary' color='textTertiary'>{formatCount(option.count)}</Text>}
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 12, borderTopWidth: 1 },
  mark: { width: 18, height: 18, marginRight: spacing.xs, borderWidth: 1, borderRadius: 9 },
  selectedMark: { borderWidth: 7 },
  labels: { flex: 1 }
})
