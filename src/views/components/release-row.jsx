// One release in a list.
// Format, variant, label and catalogue number tell pressings apart, so they wrap and are never cut.

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatLabels, formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { describeEdition } from '#views/text/pressings.js'

import { CheckMark } from './check-mark.jsx'
import { Cover } from './cover.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export const ROW_COVER_SIZE = 64
const COVER_GAP = spacing.smd
// Below this width, divided by the font scale, `price` moves under the text and `actions` stack vertically.
const MIN_WIDE_ROW_WIDTH = 360
const MIN_SIDE_BY_SIDE_ACTIONS_WIDTH = 500

/**
 * `price` and `children` are part of the row's touch target; `actions` are beside it and `footer` is below it.
 * `isChecked` and `touchableProps` come from useCellSelection.
 */
export function ReleaseRow ({
  release,
  coverUrl = release.coverUrl,
  title = release.title,
  subtitle = release.artistCredit,
  edition = describeEdition(release),
  price,
  actions,
  footer,
  isChecked,
  touchableProps,
  children
}) {
  const theme = useTheme()
  const { openRelease } = useAppNavigation()
  const { width, fontScale } = useWindowDimensions()
  const isWide = width / fontScale >= MIN_WIDE_ROW_WIDTH
  const variant = formatVariant(release.formats)
  const labels = formatLabels(release.labels)
  const actionsStyle = [styles.actions, width >= MIN_SIDE_BY_SIDE_ACTIONS_WIDTH && styles.sideBySideActions]

  return (
    <View style={[styles.row, { backgroundColor: theme.surface, borderColor: theme.divider }]}>
      <Touchable testID='release' style={styles.target} onPress={() => openRelease(release.id)} {...touchableProps}>
        <View>
          <Cover url={coverUrl} size={ROW_COVER_SIZE} />
          <CheckMark isChecked={isChecked} />
        </View>
        <View style={styles.lines}>
          <Text variant='bodyBold' numberOfLines={3}>{title}</Text>
          {subtitle !== '' && <Text variant='secondary' color='textSecondary' numberOfLines={2}>{subtitle}</Text>}
          <Text variant='caption' color='textTertiary'>{edition}</Text>
          {variant !== '' && <Text variant='captionBold' color='textSecondary'>{variant}</Text>}
          {labels !== '' && <Text variant='caption' color='textTertiary'>{labels}</Text>}
          {!isWide && price}
          {children}
        </View>
        {isWide && price && <View style={styles.price}>{price}</View>}
      </Touchable>
      {actions && <View style={actionsStyle}>{actions}</View>}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1
  },
  target: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: COVER_GAP, paddingVertical: spacing.sm },
  lines: { flex: 1 },
  price: { alignItems: 'flex-end' },
  actions: { gap: spacing.xs, paddingVertical: spacing.sm },
  sideBySideActions: { flexDirection: 'row', gap: spacing.sm },
  footer: { width: '100%', paddingLeft: ROW_COVER_SIZE + COVER_GAP }
})
