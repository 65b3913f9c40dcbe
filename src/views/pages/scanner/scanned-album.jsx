// The album that a scan's rows share, and the pressing in the user's hand if the code identifies it.

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { hasArtistPage, listArtists } from '#core/entities/name-keys.js'
import { formatFormats, formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { Cover } from '#views/components/cover.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { getCodeNoun } from '#views/text/barcodes.js'
import { formatCount } from '#views/text/counts.js'
import { joinParts } from '#views/text/labels.js'
import { describeOrigin } from '#views/text/pressings.js'

const MAX_COVER_SIZE = 168
const COVER_WIDTH_FRACTION = 0.4

function describePressingInHand ({ code, closestMatch, matchCount, isPressingIdentified }) {
  const { formats } = closestMatch
  const lines = [describeOrigin(closestMatch), formatFormats(formats), formatVariant(formats)]
  if (isPressingIdentified) return joinParts(lines, '\n')
  const subject = matchCount > 1 ? `One of the ${formatCount(matchCount)} pressings` : 'The pressing below, or another'
  return `${subject} with this ${getCodeNoun(code)}`
}

function ArtistLine ({ album }) {
  const { openArtist } = useAppNavigation()
  const artist = listArtists(album).find(hasArtistPage)
  if (!artist) return <Text variant='secondary' color='textSecondary' numberOfLines={2}>{album.artistCredit}</Text>
  return (
    <Touchable style={styles.artist} onPress={() => openArtist(artist)}>
      <Text variant='secondary' color='accent' numberOfLines={2}>{album.artistCredit}</Text>
    </Touchable>
  )
}

/** Renders nothing when the closest match is itself listed, or when the scan has no album. */
export function ScannedAlbum ({ scan }) {
  const { album, verdict } = scan
  const { width, fontScale } = useWindowDimensions()
  if (!album || verdict === 'owned' || verdict === 'wanted') return null
  return (
    <View testID='scanned-album' style={styles.album}>
      <Cover url={album.coverUrl} size={Math.min(MAX_COVER_SIZE, width * COVER_WIDTH_FRACTION / fontScale)} />
      <View style={styles.lines}>
        <Text variant='bodyBold' numberOfLines={3}>{album.title}</Text>
        <ArtistLine album={album} />
        <Text variant='label' color='textTertiary' style={styles.label}>In your hand</Text>
        <Text>{describePressingInHand(scan)}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  album: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xxs },
  // The touch target overlaps the lines around it.
  artist: { justifyContent: 'center', marginVertical: -spacing.smd, paddingVertical: spacing.smd },
  label: { marginTop: spacing.smd }
})
