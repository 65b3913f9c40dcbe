// Barcodes, runouts and release notes behind a disclosure, and the age of the cached detail.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { isolateText } from '#core/text/direction.js'
import { spacing } from '#styles/metrics.js'
import { DisclosureButton } from '#views/components/disclosure-button.jsx'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { formatDate, formatTimeAgo } from '#views/text/dates.js'
import { joinParts } from '#views/text/labels.js'

import { FoldedList } from './folded-list.jsx'
import { ReleaseNotes } from './release-notes.jsx'

const FOLDING = { noun: 'codes', foldedCount: 10, maxUnfoldedCount: 16 }

/** A dump has a date but no time of day, so the phone's time zone must not move it. */
export function formatDetailDate ({ detailCachedAt, isFromMirror }) {
  return formatDate(isFromMirror ? detailCachedAt.split('T')[0] : detailCachedAt)
}

function renderIdentifier ({ type, description, value }, index) {
  return (
    <View key={index} style={styles.identifier}>
      <Note>{joinParts([type, description])}</Note>
      <Text selectable variant='secondary'>{isolateText(value)}</Text>
    </View>
  )
}

/** `release` is a detail, or a summary, which has `identifiers` when it comes from the Pressings screen. */
export function PressingNotes ({ release }) {
  const { identifiers = [], notes, detailCachedAt, isFromMirror } = release
  const source = isFromMirror ? 'Details from Discogs’ monthly data of' : 'Details cached on'
  const [isExpanded, setIsExpanded] = useState(false)
  const hasIdentifiers = identifiers.length > 0
  if (!hasIdentifiers && !detailCachedAt) return null
  return (
    <Section title='This pressing'>
      {(hasIdentifiers || Boolean(notes)) && (
        <DisclosureButton label='Barcodes, runouts and notes' isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
      {isExpanded && hasIdentifiers && (
        <FoldedList {...FOLDING} rows={identifiers} renderRow={renderIdentifier} totalCount={identifiers.length} />
      )}
      {isExpanded && Boolean(notes) && <ReleaseNotes notes={notes} />}
      {detailCachedAt && <Note>{`${source} ${formatDetailDate(release)} (${formatTimeAgo(detailCachedAt)})`}</Note>}
    </Section>
  )
}

const styles = StyleSheet.create({
  identifier: { paddingBottom: spacing.sm }
})
