// Badges that say whether a release, or another pressing of it, is owned or wanted.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Text } from './text.jsx'

function getBadges ({ copies, wantItem, ownedPressings, wantedPressings }, showsOtherPressings) {
  return [
    copies.length > 0 && { label: 'In collection', color: 'success' },
    wantItem && { label: 'Wanted', color: 'accent' },
    showsOtherPressings && ownedPressings.length > 0 && { label: 'You own another pressing', color: 'warning' },
    showsOtherPressings && wantedPressings.length > 0 && { label: 'You want another pressing', color: 'warning' }
  ].filter(Boolean)
}

export function OwnershipBadges ({ release, showsOtherPressings = true }) {
  const theme = useTheme()
  const badges = getBadges(useOwnership(release), showsOtherPressings)
  if (badges.length === 0) return null
  return (
    <View style={styles.badges}>
      {badges.map(({ label, color }) => (
        <View key={label} style={[styles.badge, { borderColor: theme[color] }]}>
          <Text variant='caption' color={color}>{label}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  badge: { flexShrink: 1, paddingHorizontal: 6, paddingVertical: 2, borderWidth: 1 }
})
