// Marketplace prices. Each figure has a label and a note that says what it is.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectPrice } from '#core/entities/selectors.js'
import { getSuggestedValue } from '#core/entities/valuation.js'
import { priceActions } from '#core/releases/price-slice.js'
import { selectPriceStatus } from '#core/releases/selectors.js'
import { formatMoney } from '#core/text/money.js'
import { spacing } from '#styles/metrics.js'
import { Divider, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { formatCount } from '#views/text/counts.js'
import { formatDateTime, formatTimeAgo } from '#views/text/dates.js'

import { MissingData } from './detail-placeholder.jsx'

const NO_SELLER_SETTINGS_NOTE =
  'Discogs suggests values only once you fill in the seller settings on its website. ' +
  'You don’t have to sell anything. Afterwards, use Sync now in Settings.'

function PriceRow ({ label, value, note }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.figure}>
        <Text style={styles.figureText}>{label}</Text>
        <Text variant='bodyBold' style={styles.figureText}>{value}</Text>
      </View>
      <Note>{note}</Note>
    </View>
  )
}

function getSuggestionNote ({ suggestion: { condition, isDefaultCondition }, isUngraded }) {
  if (!isDefaultCondition) return `Discogs’ estimate for your copy in ${condition}.`
  return `Discogs’ estimate for a copy in ${condition}.${isUngraded ? ' Grade your copy for a closer one.' : ''}`
}

function describeMissingSuggestion ({ areSuggestionsDue, hasSellerSettings }) {
  if (areSuggestionsDue) return { value: 'Not loaded', note: 'This price was saved before your seller settings.' }
  const note = hasSellerSettings ? 'Discogs has no suggestion for this release.' : NO_SELLER_SETTINGS_NOTE
  return { value: 'None', note }
}

// Copies in the same condition share one row.
function SuggestionRows ({ price, copies }) {
  const isOwned = copies.length > 0
  const mediaConditions = isOwned ? [...new Set(copies.map(copy => copy.mediaCondition))] : ['']
  const rows = mediaConditions.flatMap(mediaCondition => {
    const suggestion = getSuggestedValue({ price, mediaCondition })
    const isUngraded = isOwned && mediaCondition === ''
    return suggestion ? { value: formatMoney(suggestion), note: getSuggestionNote({ suggestion, isUngraded }) } : []
  })
  if (rows.length === 0) rows.push(describeMissingSuggestion(price))
  return rows.map((row, index) => <PriceRow key={index} label='Suggested value' {...row} />)
}

export function PriceSection ({ release }) {
  const releaseId = release.id
  const dispatch = useDispatch()
  const price = useSelector(state => selectPrice(state, releaseId))
  const status = useSelector(state => selectPriceStatus(state, releaseId))
  const copies = useCopyDetails(useOwnership(release).copies)

  if (!price) {
    const loadPrice = () => dispatch(priceActions.loadPrice({ releaseId }))
    return <Section title='Prices'><MissingData subject='Prices' status={status} onRetry={loadPrice} /></Section>
  }
  const { lowest, currency, numForSale } = price
  const lowestText = lowest === null ? 'None for sale' : formatMoney({ amount: lowest, currency })
  return (
    <Section title='Prices' gap={12}>
      <PriceRow
        label='Lowest listed'
        value={lowestText}
        note='The cheapest asking price worldwide, in any condition.'
      />
      <PriceRow label='For sale' value={formatCount(numForSale)} note='Copies listed on the Discogs marketplace.' />
      <SuggestionRows price={price} copies={copies} />
      <Divider />
      <Note>{`Prices as of ${formatDateTime(price.fetchedAt)} (${formatTimeAgo(price.fetchedAt)})`}</Note>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  figureText: { flexShrink: 1 }
})
