// Rows for pressings of the scanned album. They lead with what differs.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPrice } from '#core/entities/selectors.js'
import { formatFormats, formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { CopyValueLabel, LowestPriceLabel } from '#views/components/price-label.jsx'
import { ReleaseRow } from '#views/components/release-row.jsx'
import { CopyLines, WantNote, useCountry } from '#views/components/result-facts.jsx'
import { Note } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { formatShortTimestamp } from '#views/text/dates.js'
import { describeOrigin } from '#views/text/pressings.js'

/** Unrelated albums can share a code, so a title is shown where it differs from `albumTitle`. */
const getDifferingTitle = ({ title }, albumTitle) => title === albumTitle ? '' : title

function PressingPrice ({ price, copy }) {
  if (copy) return <CopyValueLabel item={copy} />
  return <LowestPriceLabel price={price} caption={`lowest, ${formatShortTimestamp(price.fetchedAt)}`} />
}

/** One of the user's own pressings. */
export function ListedPressingRow ({ release, albumTitle }) {
  const { copies, wantItem } = useOwnership(release)
  const country = useCountry(release)
  const price = useSelector(state => selectPrice(state, release.id))
  return (
    <ReleaseRow
      release={release}
      title={describeOrigin({ year: release.year, country })}
      subtitle={getDifferingTitle(release, albumTitle)}
      edition={formatFormats(release.formats)}
      price={price && <PressingPrice price={price} copy={copies[0]} />}
    >
      <CopyLines copies={copies} />
      <WantNote wantItem={wantItem} />
    </ReleaseRow>
  )
}

/** A candidate that only the stored data of its master knows, so there is no release to open. */
export function StoredPressingRow ({ release: pressing, albumTitle }) {
  const theme = useTheme()
  const { ownedPressings, wantedPressings } = useOwnership(pressing)
  const album = ownedPressings[0] ?? wantedPressings[0]
  const title = album ? getDifferingTitle(album, albumTitle) : ''
  const variant = formatVariant(pressing.formats)
  return (
    <View accessible testID='stored-pressing' style={[styles.row, { borderColor: theme.divider }]}>
      <Text variant='bodyBold'>{describeOrigin(pressing)}</Text>
      {title !== '' && <Text variant='secondary' color='textSecondary'>{title}</Text>}
      <Note>{formatFormats(pressing.formats)}</Note>
      {variant !== '' && <Text variant='captionBold' color='textSecondary'>{variant}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderBottomWidth: 1 }
})
