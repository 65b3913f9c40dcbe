// The control that unfolds and folds further content.

import { StyleSheet } from 'react-native'

import { spacing } from '#styles/metrics.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export function DisclosureButton ({ label, isExpanded, style, onChange, ...touchableProps }) {
  const toggleContent = () => onChange(!isExpanded)
  return (
    <Touchable aria-expanded={isExpanded} style={[styles.row, style]} onPress={toggleContent} {...touchableProps}>
      <Text variant='secondary' color='accent' style={styles.label}>{label}</Text>
      <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} color='accent' size={16} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 }
})
