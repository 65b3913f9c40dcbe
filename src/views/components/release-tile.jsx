// One release in a grid of covers.

import { StyleSheet, View } from 'react-native'

import { formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

import { Cover } from './cover.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export const TILE_PADDING = 6

/** Takes the same content props as ReleaseRow; `actions` overlay the cover's corner. */
export function ReleaseTile ({ release, price, actions, children }) {
  const backgroundColor = useTheme().surface
  const { openRelease } = useAppNavigation()
  const variant = formatVariant(release.formats)

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Touchable testID='release' onPress={() => openRelease(release.id)}>
        <Cover url={release.coverUrl} placeholderTitle={release.title} />
        <Text variant='secondaryBold' numberOfLines={2} style={styles.title}>{release.title}</Text>
        <Text variant='caption' color='textSecondary' numberOfLines={2}>{release.artistCredit}</Text>
        {variant !== '' && <Text variant='caption' color='textTertiary'>{variant}</Text>}
        {price}
        {children}
      </Touchable>
      {actions && <View style={[styles.actions, { backgroundColor }]}>{actions}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: TILE_PADDING, paddingVertical: spacing.sm },
  title: { marginTop: spacing.xs },
  actions: { position: 'absolute', top: spacing.sm, right: TILE_PADDING }
})
