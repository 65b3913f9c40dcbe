// A compact control. Its touch target is taller than its visible frame.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/** With `isTruncated`, the chip fills its parent's width and cuts `label` to one line. */
export function Chip ({ label, suffix, icon, isActive = false, isTruncated = false, ...touchableProps }) {
  const theme = useTheme()
  const color = isActive ? 'surface' : 'textSecondary'
  const frameColors = isActive
    ? { backgroundColor: theme.selection, borderColor: theme.selection }
    : { borderColor: theme.border }
  const labelProps = isTruncated ? { numberOfLines: 1, style: styles.truncatedLabel } : { style: styles.label }
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.frame, frameColors]}>
        {Boolean(label) && <Text variant='secondary' color={color} {...labelProps}>{label}</Text>}
        {Boolean(suffix) && <Text variant='captionBold' color={color} style={styles.suffix}>{suffix}</Text>}
        {icon && <Icon name={icon} color={color} size={label ? 14 : 18} />}
      </View>
    </Touchable>
  )
}

export function ChipGroup ({ children }) {
  return <View style={styles.group}>{children}</View>
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1, paddingVertical: spacing.xs },
  frame: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1
  },
  label: { flexShrink: 1 },
  truncatedLabel: { flex: 1 },
  suffix: { marginLeft: spacing.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm }
})
