// The ten most valuable releases, each with the basis of its price.

import { StyleSheet, View } from 'react-native'

import { formatMoney } from '#core/text/money.js'
import { formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { Cover } from '#views/components/cover.jsx'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { getPriceBasisLabel, joinParts } from '#views/text/labels.js'

const COVER_SIZE = 56

function TopReleaseRow ({ entry }) {
  const { openRelease } = useAppNavigation()
  const { release } = entry
  const caption = joinParts([release.artistCredit, release.year, formatVariant(release.formats)])
  return (
    <Touchable testID='release' style={styles.row} onPress={() => openRelease(release.id)}>
      <Cover url={release.coverUrl} size={COVER_SIZE} />
      <View style={styles.lines}>
        <Text variant='secondaryBold' numberOfLines={2}>{release.title}</Text>
        <Text variant='caption' color='textSecondary'>{caption}</Text>
        <View style={styles.price}>
          <Text variant='bodyBold'>{formatMoney(entry)}</Text>
          <Note>{getPriceBasisLabel(entry)}</Note>
        </View>
      </View>
    </Touchable>
  )
}

export function TopReleasesSection ({ entries, isProvisional }) {
  return (
    <Section title='Most valuable' gap={spacing.smd}>
      {isProvisional && <Text variant='caption' color='warning'>Provisional: not every price is saved yet.</Text>}
      {!isProvisional && entries.length === 0 && <Note>Discogs has no price for any of your records.</Note>}
      {entries.map(entry => <TopReleaseRow key={entry.release.id} entry={entry} />)}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.smd },
  lines: { flex: 1 },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: spacing.xxs
  }
})
