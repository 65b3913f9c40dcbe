// The band above a group of rows, with the group's size. With `isPartial`, the size is a lower bound.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { formatCount } from '#views/text/counts.js'

import { Text } from './text.jsx'

export function ListHeading ({ title, count, isPartial = false, style }) {
  const theme = useTheme()
  return (
    <View style={[styles.band, { backgroundColor: theme.surfaceSecondary }, style]}>
      <Text role='heading' aria-level={2} variant='label' color='textSecondary' style={styles.title}>{title}</Text>
      <Text variant='caption' color='textSecondary'>{formatCount(count) + (isPartial ? '+' : '')}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  title: { flex: 1 }
})
