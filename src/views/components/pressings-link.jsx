// The row that opens every pressing of a release's album.

import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectReleaseMaster } from '#core/releases/selectors.js'
import { spacing } from '#styles/metrics.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { formatCount } from '#views/text/counts.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/** `release` needs only `id` and `masterId`. `isCompact` makes it the last line of a result row. */
export function PressingsLink ({ release, isCompact = false, style }) {
  const { openPressings } = useAppNavigation()
  const versionCount = useSelector(state => selectReleaseMaster(state, release)?.versionCount)
  if (!release.masterId) return null
  const label = versionCount > 1 ? `All ${formatCount(versionCount)} pressings` : 'All pressings'
  const color = isCompact ? 'textSecondary' : 'text'
  return (
    <Touchable style={[styles.row, isCompact && styles.compact, style]} onPress={() => openPressings(release)}>
      <Text variant={isCompact ? 'caption' : 'body'} color={color} style={styles.label}>{label}</Text>
      <Icon name='chevronRight' color={color} size={isCompact ? 12 : 14} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  compact: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: -spacing.md, marginBottom: -spacing.xs },
  label: { flexShrink: 1 }
})
