// What the phone holds about a search or scan result: ownership, folder, grades, the want's note and prices.
// Nothing here sends a request, and a fact that is not stored is left out.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { listRelations } from '#core/entities/ownership.js'
import { selectDetailStats, selectPrice } from '#core/entities/selectors.js'
import { getSuggestedValue } from '#core/entities/valuation.js'
import { spacing } from '#styles/metrics.js'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { formatShortTimestamp } from '#views/text/dates.js'
import { getPriceBasisLabel, quoteText } from '#views/text/labels.js'
import { describeCopies, describeOtherPressings } from '#views/text/pressings.js'

import { OwnershipBadge } from './ownership-badges.jsx'
import { LowestPriceLabel, PriceLabel } from './price-label.jsx'
import { Text } from './text.jsx'

const NO_OTHER_PRESSINGS = { ownedPressings: [], wantedPressings: [] }

/** A summary has no country, so it is read from the stored detail. */
export function useCountry (release) {
  return useSelector(state => release.country ?? selectDetailStats(state).get(release.id)?.country)
}

function FactLine (textProps) {
  return <Text variant='caption' color='textSecondary' style={styles.shrinking} {...textProps} />
}

export function CopyLines ({ copies }) {
  const lines = describeCopies(useCopyDetails(copies))
  return lines.length > 0 && <FactLine>{lines.join('\n')}</FactLine>
}

export function WantNote ({ wantItem }) {
  return Boolean(wantItem?.notes) && <FactLine numberOfLines={3}>{quoteText(wantItem.notes)}</FactLine>
}

function OtherPressingLine ({ label, pressings: [pressing, ...furtherPressings] }) {
  const country = useCountry(pressing)
  return <FactLine>{describeOtherPressings(label, [{ ...pressing, country }, ...furtherPressings])}</FactLine>
}

/** The badge names the closest relation. The others follow as text. */
export function OwnershipFacts ({ release, showsOtherPressings }) {
  const ownership = { ...useOwnership(release), ...(!showsOtherPressings && NO_OTHER_PRESSINGS) }
  const { copies, wantItem, ownedPressings, wantedPressings } = ownership
  const [relation] = listRelations(ownership)
  if (!relation) return null
  const isOwned = relation === 'owned'
  return (
    <>
      <View style={[styles.line, styles.badgeLine]}>
        <OwnershipBadge relation={relation} />
        <CopyLines copies={copies} />
      </View>
      {isOwned && wantItem && <FactLine>Also on your wantlist</FactLine>}
      <WantNote wantItem={wantItem} />
      {!isOwned && ownedPressings.length > 0 && <OtherPressingLine label='Yours' pressings={ownedPressings} />}
      {relation === 'otherPressingWanted' && <OtherPressingLine label='Wanted' pressings={wantedPressings} />}
    </>
  )
}

/** Shows the first copy's suggested value, or else the lowest listed price. `showsBoth` shows the two together. */
export function PriceFacts ({ release, showsBoth }) {
  const price = useSelector(state => selectPrice(state, release.id))
  const [firstCopy] = useCopyDetails(useOwnership(release).copies)
  if (!price) return null
  const suggestion = firstCopy && getSuggestedValue({ price, mediaCondition: firstCopy.mediaCondition })
  return (
    <View style={styles.prices}>
      {suggestion && (
        <View style={styles.line}>
          <PriceLabel {...suggestion} caption={getPriceBasisLabel({ ...suggestion, basis: 'suggested' })} />
        </View>
      )}
      {(showsBoth || !suggestion) && (
        <View style={styles.line}>
          <LowestPriceLabel price={price} caption={`lowest as of ${formatShortTimestamp(price.fetchedAt)}`} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  badgeLine: { marginTop: spacing.xs, marginBottom: spacing.xxs, rowGap: spacing.xs },
  prices: { marginTop: spacing.xxs },
  shrinking: { flexShrink: 1 }
})
