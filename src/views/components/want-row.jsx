// One want in a list: four truncated lines, with its price beside them.

import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPrice, selectTargetPrices } from '#core/entities/selectors.js'
import { getPriceDrop } from '#core/entities/target-prices.js'
import { formatFormats, formatLabels, formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { joinParts, quoteText } from '#views/text/labels.js'

import { CheckMark } from './check-mark.jsx'
import { Cover } from './cover.jsx'
import { LARGE_FONT_SCALE } from './list/cell-types.js'
import { ROW_COVER_SIZE } from './release-row.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'
import { WantPrice } from './want-price.jsx'

const LINE_COUNT = 4
// On a phone, a price in large text that is wider than this moves below the names.
const MAX_PRICE_WIDTH = 140
const MAX_NAME_BASIS = 240
const FIXED_WIDTH = 2 * spacing.md + ROW_COVER_SIZE + spacing.smd + spacing.sm

/** Returns the number of lines beside WantPrice. With at least two, a wrapped price never precedes the artist. */
function selectPriceLineCount (state, releaseId) {
  const hasDropped = getPriceDrop(selectPrice(state, releaseId)) !== null
  return 2 + Number(hasDropped) + Number(selectTargetPrices(state).has(releaseId))
}

function Line ({ text, variant = 'caption', color = 'textTertiary', trailingText }) {
  return (
    <View style={styles.line}>
      <Text variant={variant} color={color} numberOfLines={1} style={styles.lineText}>{text}</Text>
      {Boolean(trailingText) && <Text variant='caption' color='textTertiary' numberOfLines={1}>{trailingText}</Text>}
    </View>
  )
}

function createLastLine ({ release, notes, sortValue, isBesidePrice }) {
  if (sortValue && isBesidePrice) return { text: sortValue }
  const line = notes ? { text: quoteText(notes), color: 'textSecondary' } : { text: formatLabels(release.labels) }
  return { ...line, trailingText: sortValue }
}

/** `notes` replace the labels. `isChecked` and `touchableProps` come from useCellSelection. */
export function WantRow ({ release, notes, sortValue, isChecked, touchableProps }) {
  const theme = useTheme()
  const { openRelease } = useAppNavigation()
  const { width, fontScale } = useWindowDimensions()
  const priceStyle = fontScale >= LARGE_FONT_SCALE ? styles.stackedPrice : styles.price
  const flexBasis = Math.min(width - FIXED_WIDTH - MAX_PRICE_WIDTH, MAX_NAME_BASIS)
  const priceLineCount = useSelector(state => selectPriceLineCount(state, release.id))
  const lines = [
    { text: release.title, variant: 'bodyBold', color: 'text' },
    { text: release.artistCredit, color: 'textSecondary' },
    { text: joinParts([release.year, formatVariant(release.formats), formatFormats(release.formats)]) },
    createLastLine({ release, notes, sortValue, isBesidePrice: priceLineCount === LINE_COUNT })
  ]
  const lineElements = lines.map((line, index) => <Line key={index} {...line} />)

  return (
    <View style={[styles.row, { backgroundColor: theme.surface, borderColor: theme.divider }]}>
      <Touchable testID='release' style={styles.target} onPress={() => openRelease(release.id)} {...touchableProps}>
        <View style={styles.cover}>
          <Cover url={release.coverUrl} size={ROW_COVER_SIZE} />
          <CheckMark isChecked={isChecked} />
        </View>
        <View style={styles.lines}>
          <View style={styles.columns}>
            <View style={[styles.names, { flexBasis }]}>{lineElements.slice(0, priceLineCount)}</View>
            <View style={priceStyle}><WantPrice releaseId={release.id} /></View>
          </View>
          {lineElements.slice(priceLineCount)}
        </View>
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, borderBottomWidth: 1 },
  target: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.smd, paddingVertical: spacing.sm },
  cover: { marginTop: spacing.xxs },
  lines: { flex: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  names: { flexGrow: 1, minWidth: 0 },
  price: { maxWidth: '100%', alignItems: 'flex-end' },
  stackedPrice: { width: '100%' },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  lineText: { flexGrow: 1, flexBasis: '30%' }
})
