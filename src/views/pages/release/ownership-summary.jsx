// The answer under the heading: whether the user has this release, where, in what grade, and its price.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHasSynced, selectPrice, selectTargetPrices } from '#core/entities/selectors.js'
import { getSuggestedValue } from '#core/entities/valuation.js'
import { contentColumn, spacing } from '#styles/metrics.js'
import { LowestPriceLabel, PriceLabel } from '#views/components/price-label.jsx'
import { Text } from '#views/components/text.jsx'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { getPriceBasisLabel } from '#views/text/labels.js'
import { describeOwnership } from '#views/text/release-detail.js'

import { useReleaseCopies } from './use-release-copies.js'

// With less room beside the price, the price moves below.
const MIN_OWNERSHIP_WIDTH = 130

/** Like a search row, it shows the first copy's suggested value, or else the lowest listed price. */
function SummaryPrice ({ price, copy }) {
  const suggestion = copy && getSuggestedValue({ price, mediaCondition: copy.mediaCondition })
  if (!suggestion) return <LowestPriceLabel price={price} caption={price?.lowest ? 'lowest listed' : 'on Discogs'} />
  return <PriceLabel {...suggestion} caption={getPriceBasisLabel({ ...suggestion, basis: 'suggested' })} />
}

export const OwnershipSummary = memo(function OwnershipSummary ({ release }) {
  const theme = useTheme()
  const ownership = useOwnership(release)
  const copies = useReleaseCopies(release)
  const price = useSelector(state => selectPrice(state, release.id))
  const targetPrice = useSelector(state => selectTargetPrices(state).get(release.id))
  const hasSynced = useSelector(selectHasSynced)
  const summary = describeOwnership({ ownership: { ...ownership, copies }, price, targetPrice, hasSynced })

  return (
    <View style={[styles.column, { backgroundColor: theme.surface }]}>
      <View accessible testID='release-summary' style={[styles.panel, { backgroundColor: theme.surfaceSecondary }]}>
        <View style={styles.ownership}>
          <Text variant='bodyBold' color={summary.color}>{summary.title}</Text>
          {summary.lines.map((line, index) => (
            <Text key={index} variant='caption' color='textSecondary' numberOfLines={3}>{line}</Text>
          ))}
        </View>
        <View style={styles.price}><SummaryPrice price={price} copy={copies[0]} /></View>
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  column: { ...contentColumn, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  panel: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.smd, padding: spacing.smd },
  ownership: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_OWNERSHIP_WIDTH },
  price: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' }
})
