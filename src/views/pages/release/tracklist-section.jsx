// The tracklist with its headings, works and sub-tracks. A long one starts folded, which keeps the prices near.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { isolateText } from '#core/text/direction.js'
import { NO_BREAK_SPACE } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { appendChevron, joinParts } from '#views/text/labels.js'

import { FoldedList } from './folded-list.jsx'
import { ARTIST_HINT, listLinkedArtists, useNameLinks } from './use-name-links.jsx'

const FOLDING = { foldedCount: 12, maxUnfoldedCount: 20 }
const MAX_ALIGNED_POSITION_LENGTH = 6

function ArtistsLink ({ artists, ...touchableProps }) {
  const { openArtists } = useNameLinks()
  return <Touchable accessibilityHint={ARTIST_HINT} onPress={() => openArtists(artists)} {...touchableProps} />
}

const TracklistEntry = memo(function TracklistEntry ({ track, positionLength }) {
  const { type, position, artistCredit, duration } = track
  const title = isolateText(track.title)
  if (type === 'heading') {
    return <Text role='heading' aria-level={3} variant='label' color='accent' style={styles.heading}>{title}</Text>
  }
  const isWork = type === 'work'
  const artists = listLinkedArtists(track)
  const isLinked = artists.length > 0
  // The font is monospaced, so padding aligns the titles at every font scale.
  const paddedPosition = isWork && position === '' ? '' : position.padEnd(positionLength, NO_BREAK_SPACE)
  const style = [styles.track, type === 'subTrack' && styles.subTrack]
  const columns = (
    <>
      {paddedPosition !== '' && (
        <Text variant='secondary' color='textTertiary' style={styles.position}>{paddedPosition}</Text>
      )}
      <View style={styles.titles}>
        <Text variant={isWork ? 'secondaryBold' : 'secondary'}>{title}</Text>
        {Boolean(artistCredit) && <Note>{isLinked ? appendChevron(artistCredit) : isolateText(artistCredit)}</Note>}
      </View>
      {duration !== '' && <Text variant='secondary' color='textTertiary'>{duration}</Text>}
    </>
  )
  if (!isLinked) return <View accessible style={style}>{columns}</View>
  const label = joinParts([position, track.title, artistCredit, duration], ', ')
  return <ArtistsLink artists={artists} aria-label={label} style={style}>{columns}</ArtistsLink>
})

export function TracklistSection ({ tracklist }) {
  if (tracklist.length === 0) return null
  const maxPositionLength = Math.max(...tracklist.map(track => track.position.length))
  const positionLength = Math.min(MAX_ALIGNED_POSITION_LENGTH, maxPositionLength)
  const trackCount = tracklist.filter(({ type }) => type === 'track' || type === 'subTrack').length
  const renderTrack = (track, index) => <TracklistEntry key={index} track={track} positionLength={positionLength} />
  return (
    <Section title='Tracklist'>
      <FoldedList {...FOLDING} rows={tracklist} renderRow={renderTrack} totalCount={trackCount} noun='tracks' />
    </Section>
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  track: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  subTrack: { paddingLeft: spacing.sm },
  position: { maxWidth: '30%' },
  titles: { flex: 1 }
})
