// A labelled form field whose value is chosen in a sheet.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { PickerSheet } from '#views/sheets/picker-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export function SelectField ({ label, options, value, onChange }) {
  const theme = useTheme()
  const { openSheet } = useSheet()
  const valueLabel = options.find(option => option.value === value)?.label ?? value
  const openPicker = () => openSheet(<PickerSheet title={label} options={options} value={value} onChange={onChange} />)
  const frameStyle = [styles.frame, { borderColor: theme.border }]
  return (
    <View style={styles.field}>
      <Text aria-hidden variant='label' color='textTertiary'>{label}</Text>
      <Touchable aria-label={`${label}: ${valueLabel}`} style={frameStyle} onPress={openPicker}>
        <Text style={styles.value}>{valueLabel}</Text>
        <Icon name='chevronDown' color='textSecondary' size={16} />
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.smd, borderWidth: 1 },
  value: { flex: 1 }
})
