// A frame with its title on the top stroke, and the rows that go inside it.

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { isolateText } from '#core/text/direction.js'
import { spacing } from '#styles/metrics.js'
import { typography } from '#styles/typography.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Text } from './text.jsx'

export function Section ({ title, gap = spacing.sm, children }) {
  const theme = useTheme()
  const titleOffset = typography.label.lineHeight * useWindowDimensions().fontScale / 2
  const titleStyle = [styles.title, { backgroundColor: theme.surface }]
  return (
    <View>
      <View style={[StyleSheet.absoluteFill, styles.frame, { top: titleOffset, borderColor: theme.border }]} />
      <Text role='heading' aria-level={2} variant='label' color='textTertiary' style={titleStyle}>{title}</Text>
      <View style={[styles.content, { gap }]}>{children}</View>
    </View>
  )
}

/** A label and its value. It renders nothing when `value` is empty. */
export function FieldRow ({ label, value }) {
  if (!value) return null
  return (
    <View accessible style={styles.fieldRow}>
      <Text variant='secondary' color='textSecondary' style={styles.fieldText}>{label}</Text>
      <Text variant='secondary' style={styles.fieldText}>{isolateText(value)}</Text>
    </View>
  )
}

export function Note ({ children }) {
  return <Text variant='caption' color='textTertiary'>{children}</Text>
}

export function Divider () {
  return <View style={[styles.divider, { backgroundColor: useTheme().divider }]} />
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1 },
  title: { alignSelf: 'flex-start', marginHorizontal: spacing.sm, paddingHorizontal: spacing.sm },
  content: { padding: spacing.md, paddingTop: spacing.sm },
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  fieldText: { flexShrink: 1, maxWidth: '100%' },
  divider: { height: 1 }
})
