// One release in a grid of covers.

import { StyleSheet, View } from 'react-native'

import { formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { COMPACT_MAX_FONT_SCALE } from '#styles/typography.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { joinParts } from '#views/text/labels.js'

import { CheckMark } from './check-mark.jsx'
import { Cover } from './cover.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export const TILE_PADDING = spacing.xs

function Caption ({ release, sortValue, isLarge }) {
  const lineCount = isLarge ? 2 : 1
  const variant = isLarge ? formatVariant(release.formats) : ''
  return (
    <>
      <Text variant={isLarge ? 'secondaryBold' : 'captionBold'} numberOfLines={lineCount} style={styles.title}>
        {release.title}
      </Text>
      <Text variant='caption' color='textSecondary' numberOfLines={lineCount}>{release.artistCredit}</Text>
      {variant !== '' && <Text variant='caption' color='textTertiary'>{variant}</Text>}
      {Boolean(sortValue) && <Text variant='caption' color='textTertiary' numberOfLines={1}>{sortValue}</Text>}
    </>
  )
}

function CoverOverlay ({ copyNumber, isChecked }) {
  const badgeStyle = [styles.copyBadge, { backgroundColor: useTheme().surface }]
  return (
    <View style={styles.overlay}>
      {Boolean(copyNumber) && (
        <Text variant='captionBold' maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={badgeStyle}>
          {copyNumber}
        </Text>
      )}
      <CheckMark isChecked={isChecked} />
    </View>
  )
}

/**
 * `coverSize` is 'large', 'medium' or 'wall', which shows no text but `copyNumber`, such as "1 of 2".
 * `isChecked` and `touchableProps` come from useCellSelection.
 */
export function ReleaseTile ({
  release, coverSize = 'medium', copyNumber, sortValue, price, isChecked, touchableProps, children
}) {
  const backgroundColor = useTheme().surface
  const { openRelease } = useAppNavigation()
  const isWall = coverSize === 'wall'
  const isLarge = coverSize === 'large'
  const hasOverlay = Boolean(copyNumber) || isChecked !== undefined
  const accessibleName = isWall ? joinParts([release.title, release.artistCredit, copyNumber], ', ') : undefined
  const handlePress = () => openRelease(release.id)

  return (
    <View style={[isWall ? styles.wallTile : styles.tile, isLarge && styles.largeTile, { backgroundColor }]}>
      <Touchable testID='release' aria-label={accessibleName} onPress={handlePress} {...touchableProps}>
        <Cover url={release.coverUrl} placeholderTitle={release.title} hasSmallDisc={!isLarge} />
        {!isWall && <Caption release={release} sortValue={sortValue} isLarge={isLarge} />}
        {!isWall && price}
        {!isWall && children}
        {hasOverlay && <CoverOverlay copyNumber={copyNumber} isChecked={isChecked} />}
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: TILE_PADDING },
  largeTile: { paddingBottom: spacing.smd },
  wallTile: { padding: spacing.xxs / 2 },
  title: { marginTop: spacing.xs },
  overlay: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end'
  },
  copyBadge: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs }
})
