// Buttons with a frame, with only a text or an icon, and a row that wraps them.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const VARIANT_ROLES = {
  primary: { fill: 'accent', border: 'accent', label: 'surface' },
  secondary: { border: 'border', label: 'text' },
  destructive: { border: 'error', label: 'error' }
}

export function Button ({ label, variant = 'secondary', style, ...touchableProps }) {
  const theme = useTheme()
  const roles = VARIANT_ROLES[variant]
  const colors = { backgroundColor: theme[roles.fill], borderColor: theme[roles.border] }
  return (
    <Touchable aria-label={label} style={[styles.button, colors, style]} {...touchableProps}>
      <Text variant='button' color={roles.label} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

/** `buttons` holds the props of each Button; falsy entries are skipped. */
export function ButtonRow ({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map((buttonProps, index) => buttonProps && (
        <Button key={index} style={styles.rowButton} {...buttonProps} />
      ))}
    </View>
  )
}

export function TextButton ({ label, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.textButton, style]} {...touchableProps}>
      <Text variant='button' color='accent'>{label}</Text>
    </Touchable>
  )
}

export function IconButton ({ icon, label, color, hasBorder = false, style, ...touchableProps }) {
  const theme = useTheme()
  const borderStyle = hasBorder && { borderWidth: 1, borderColor: theme.border }
  return (
    <Touchable aria-label={label} style={[styles.iconButton, borderStyle, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
    borderWidth: 1
  },
  label: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1, maxWidth: '100%' },
  textButton: { justifyContent: 'center', paddingHorizontal: spacing.smd },
  iconButton: { alignItems: 'center', justifyContent: 'center' }
})
