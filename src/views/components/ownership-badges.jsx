// Badges that say whether a release, or another pressing of it, is owned or wanted.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Text } from './text.jsx'

const BADGES_BY_RELATION = {
  owned: { label: 'In collection', color: 'success' },
  wanted: { label: 'Wanted', color: 'accent' },
  otherPressingOwned: { label: 'You own another pressing', color: 'warning' },
  otherPressingWanted: { label: 'You want another pressing', color: 'warning' }
}

export function OwnershipBadge ({ relation }) {
  const theme = useTheme()
  const { label, color } = BADGES_BY_RELATION[relation]
  return (
    <View style={[styles.badge, { borderColor: theme[color] }]}>
      <Text variant='caption' color={color}>{label}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs, borderWidth: 1 }
})
