// Badges that say whether a release, or another pressing of it, is owned or wanted.

import { StyleSheet, View } from 'react-native'

import { listRelations } from '#core/entities/ownership.js'
import { spacing } from '#styles/metrics.js'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Text } from './text.jsx'

const BADGES_BY_RELATION = {
  owned: { label: 'In collection', color: 'success' },
  wanted: { label: 'Wanted', color: 'accent' },
  otherPressingOwned: { label: 'You own another pressing', color: 'warning', isOtherPressing: true },
  otherPressingWanted: { label: 'You want another pressing', color: 'warning', isOtherPressing: true }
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

export function OwnershipBadges ({ release, showsOtherPressings = true }) {
  const relations = listRelations(useOwnership(release))
    .filter(relation => showsOtherPressings || !BADGES_BY_RELATION[relation].isOtherPressing)
  if (relations.length === 0) return null
  return (
    <View style={styles.badges}>
      {relations.map(relation => <OwnershipBadge key={relation} relation={relation} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  badge: { flexShrink: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs, borderWidth: 1 }
})
