// Chooses between the three cover sizes and rows.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

const OPTIONS = [
  { cellType: 'large', label: 'Large', icon: 'grid' },
  { cellType: 'medium', label: 'Grid', icon: 'gridMedium' },
  { cellType: 'wall', label: 'Wall', icon: 'gridDense' },
  { cellType: 'row', label: 'List', icon: 'list' }
]

function CellTypeOption ({ label, icon, isSelected, onPress }) {
  const theme = useTheme()
  const style = [styles.option, isSelected && { backgroundColor: theme.selection }]
  const color = isSelected ? 'surface' : 'text'
  return (
    <Touchable role='radio' aria-checked={isSelected} isRepeatable={false} style={style} onPress={onPress}>
      <Icon name={icon} color={color} />
      <Text variant='caption' color={color}>{label}</Text>
    </Touchable>
  )
}

export function CellTypePicker ({ value, onChange }) {
  const borderColor = useTheme().border
  return (
    <View style={[styles.picker, { borderColor }]}>
      <Text role='heading' aria-level={3} variant='bodyBold'>Show as</Text>
      <View role='radiogroup' aria-label='Show as' style={[styles.group, { borderColor }]}>
        {OPTIONS.map(({ cellType, ...option }) => (
          <CellTypeOption
            key={cellType}
            {...option}
            isSelected={cellType === value}
            onPress={() => onChange(cellType)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.smd, borderTopWidth: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1 },
  option: { flexGrow: 1, minWidth: '24%', alignItems: 'center', gap: spacing.xs, padding: spacing.sm }
})
