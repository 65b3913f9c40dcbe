// Marketplace prices. Each figure has a label and a note that says what it is.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectPrice } from '#core/entities/selectors.js'
import { listSuggestions } from '#core/entities/valuation.js'
import { priceActions } from '#core/releases/price-slice.js'
import { selectPriceStatus } from '#core/releases/selectors.js'
import { getListingsUrl, getSalesHistoryUrl } from '#core/text/catalogue-urls.js'
import { formatMoney } from '#core/text/money.js'
import { spacing } from '#styles/metrics.js'
import { Divider, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { openUrl } from '#views/navigation/open-url.js'
import { formatCount } from '#views/text/counts.js'
import { formatDateTime, formatTimeAgo } from '#views/text/dates.js'
import { describeSuggestions } from '#views/text/release-detail.js'

import { Deferred } from './deferred.jsx'
import { MissingData } from './detail-placeholder.jsx'
import { LinkRow } from './link-row.jsx'
import { SuggestionTable } from './suggestion-table.jsx'
import { useReleaseCopies } from './use-release-copies.js'

const SUGGESTION_LABEL = 'Suggested value'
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

function describeMissingSuggestion ({ areSuggestionsDue, hasSellerSettings }) {
  if (areSuggestionsDue) return { value: 'Not loaded', note: 'This price was saved before your seller settings.' }
  const note = hasSellerSettings ? 'Discogs has no suggestion for this release.' : NO_SELLER_SETTINGS_NOTE
  return { value: 'None', note }
}

function Suggestions ({ release, price }) {
  const mediaConditions = useReleaseCopies(release).map(copy => copy.mediaCondition)
  const suggestions = listSuggestions(price)
  if (suggestions.length === 0) return <PriceRow label={SUGGESTION_LABEL} {...describeMissingSuggestion(price)} />
  return (
    <View style={styles.suggestions}>
      <Text>{SUGGESTION_LABEL}</Text>
      <SuggestionTable suggestions={suggestions} ownedConditions={mediaConditions} />
      <Note>{describeSuggestions(mediaConditions)}</Note>
    </View>
  )
}

function MarketplaceLinks ({ releaseId, price }) {
  const listingsLabel = price ? `${formatCount(price.numForSale)} for sale on Discogs` : 'For sale on Discogs'
  const openListings = () => openUrl(getListingsUrl(releaseId))
  const openSalesHistory = () => openUrl(getSalesHistoryUrl(releaseId))
  return (
    <>
      <LinkRow isExternal label={listingsLabel} note='Copies in the marketplace.' onPress={openListings} />
      <LinkRow isExternal label='Sales history' note='What copies have sold for.' onPress={openSalesHistory} />
    </>
  )
}

export function PriceSection ({ release }) {
  const releaseId = release.id
  const dispatch = useDispatch()
  const price = useSelector(state => selectPrice(state, releaseId))
  const status = useSelector(state => selectPriceStatus(state, releaseId))

  if (!price) {
    return (
      <Section title='Prices'>
        <MissingData subject='Prices' status={status} onRetry={() => dispatch(priceActions.loadPrice({ releaseId }))} />
        <MarketplaceLinks releaseId={releaseId} />
      </Section>
    )
  }
  const { lowest, currency, fetchedAt } = price
  const lowestText = lowest === null ? 'None for sale' : formatMoney({ amount: lowest, currency })
  return (
    <Section title='Prices'>
      <PriceRow label='Lowest listed' value={lowestText} note='The cheapest copy worldwide, in any condition.' />
      <Deferred>
        <MarketplaceLinks releaseId={releaseId} price={price} />
        <Suggestions release={release} price={price} />
      </Deferred>
      <Divider />
      <Note>{`Prices as of ${formatDateTime(fetchedAt)} (${formatTimeAgo(fetchedAt)})`}</Note>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  figureText: { flexShrink: 1 },
  suggestions: { gap: spacing.sm }
})
