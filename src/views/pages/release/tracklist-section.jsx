// The tracklist with its headings, works and sub-tracks. A long one starts folded, which keeps the prices near.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { NO_BREAK_SPACE } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { DisclosureButton } from '#views/components/disclosure-button.jsx'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'

const MAX_UNFOLDED_ROW_COUNT = 20
const FOLDED_ROW_COUNT = 12
const MAX_ALIGNED_POSITION_LENGTH = 6

function TracklistEntry ({ track: { type, position, title, artistCredit, duration }, positionLength }) {
  if (type === 'heading') {
    return <Text role='heading' aria-level={3} variant='label' color='accent' style={styles.heading}>{title}</Text>
  }
  const isWork = type === 'work'
  // The font is monospaced, so padding aligns the titles at every font scale.
  const paddedPosition = isWork && position === '' ? '' : position.padEnd(positionLength, NO_BREAK_SPACE)
  return (
    <View accessible style={[styles.track, type === 'subTrack' && styles.subTrack]}>
      {paddedPosition !== '' && (
        <Text variant='secondary' color='textTertiary' style={styles.position}>{paddedPosition}</Text>
      )}
      <View style={styles.titles}>
        <Text variant={isWork ? 'secondaryBold' : 'secondary'}>{title}</Text>
        {Boolean(artistCredit) && <Note>{artistCredit}</Note>}
      </View>
      {duration !== '' && <Text variant='secondary' color='textTertiary'>{duration}</Text>}
    </View>
  )
}

export function TracklistSection ({ tracklist }) {
  const [isExpanded, setIsExpanded] = useState(false)
  if (tracklist.length === 0) return null
  const isLong = tracklist.length > MAX_UNFOLDED_ROW_COUNT
  const visibleTracks = isLong && !isExpanded ? tracklist.slice(0, FOLDED_ROW_COUNT) : tracklist
  const maxPositionLength = Math.max(...tracklist.map(track => track.position.length))
  const positionLength = Math.min(MAX_ALIGNED_POSITION_LENGTH, maxPositionLength)
  const trackCount = tracklist.filter(({ type }) => type === 'track' || type === 'subTrack').length
  const disclosureLabel = isExpanded ? 'Show fewer tracks' : `Show all ${trackCount} tracks`

  return (
    <Section title='Tracklist'>
      {visibleTracks.map((track, index) => (
        <TracklistEntry key={index} track={track} positionLength={positionLength} />
      ))}
      {isLong && <DisclosureButton label={disclosureLabel} isExpanded={isExpanded} onChange={setIsExpanded} />}
    </Section>
  )
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  track: { flexDirection: 'row', gap: spacing.sm },
  subTrack: { paddingLeft: spacing.sm },
  position: { maxWidth: '30%' },
  titles: { flex: 1 }
})
