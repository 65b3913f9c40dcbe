// A choice between a few options, shown side by side.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export function SegmentedControl ({ label, options, value, onChange }) {
  const theme = useTheme()
  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, { borderColor: theme.border }]}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            style={[styles.segment, isSelected && { backgroundColor: theme.selection }]}
            onPress={() => onChange(option.value)}
          >
            <Text variant='secondary' color={isSelected ? 'surface' : 'text'} style={styles.label}>{option.label}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1 },
  segment: { flexGrow: 1, minWidth: '49%', justifyContent: 'center', padding: spacing.sm },
  label: { textAlign: 'center' }
})
