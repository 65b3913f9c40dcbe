// The catalogue's estimate of the collection's value, with the share of copies that have a saved price.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCollectionValue, selectIsValueOutdated } from '#core/entities/value-selectors.js'
import { formatMoney } from '#core/text/money.js'
import { spacing } from '#styles/metrics.js'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { FieldRow, Note } from '#views/components/section.jsx'
import { StatusPanel } from '#views/components/status-panel.jsx'
import { Text } from '#views/components/text.jsx'
import { formatProgress } from '#views/text/counts.js'
import { formatTimeAgo } from '#views/text/dates.js'

const MAX_DISPLAY_AMOUNT_LENGTH = 10

function Estimate ({ value: { min, median, max, currency, fetchedAt } }) {
  const formatAmount = amount => amount === null ? 'unknown' : formatMoney({ amount, currency, isRounded: true })
  const isOutdated = useSelector(selectIsValueOutdated)
  const medianText = formatAmount(median)
  return (
    <>
      <Text variant={medianText.length > MAX_DISPLAY_AMOUNT_LENGTH ? 'title' : 'display'}>{medianText}</Text>
      <FieldRow label={`min ${formatAmount(min)}`} value={`max ${formatAmount(max)}`} />
      <Note>{`From Discogs, ${formatTimeAgo(fetchedAt)}`}</Note>
      {isOutdated && <Note>It may not include your latest changes yet.</Note>}
    </>
  )
}

export function ValuePanel ({ pricedCount, itemCount }) {
  const value = useSelector(selectCollectionValue)
  const hasEstimate = value?.median != null
  return (
    <StatusPanel style={styles.panel}>
      <Text role='heading' aria-level={2} variant='label'>Estimated value · median</Text>
      {hasEstimate
        ? <Estimate value={value} />
        : <Text variant='secondary'>{value ? 'Discogs has no estimate.' : 'The estimate isn’t loaded yet.'}</Text>}
      <View style={styles.coverage}>
        <ProgressBar label='Price coverage' count={pricedCount} totalCount={itemCount} />
        <Text variant='secondary'>{`priced ${formatProgress({ count: pricedCount, totalCount: itemCount })}`}</Text>
      </View>
    </StatusPanel>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  coverage: { gap: spacing.xs, marginTop: spacing.sm }
})
