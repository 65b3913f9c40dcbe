// Barcodes, runouts and release notes behind a disclosure, and the age of the cached detail.

import { useState } from 'react'
import { View } from 'react-native'

import { DisclosureButton } from '#views/components/disclosure-button.jsx'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { formatDate, formatTimeAgo } from '#views/text/dates.js'
import { joinParts } from '#views/text/labels.js'

/** A dump has a date but no time of day, so the phone's time zone must not move it. */
export function formatDetailDate ({ detailCachedAt, isFromMirror }) {
  return formatDate(isFromMirror ? detailCachedAt.split('T')[0] : detailCachedAt)
}

export function PressingNotes ({ detail }) {
  const { identifiers, notes, detailCachedAt, isFromMirror } = detail
  const source = isFromMirror ? 'Details from Discogs’ monthly data of' : 'Details cached on'
  const [isExpanded, setIsExpanded] = useState(false)
  const entries = notes ? [...identifiers, { type: 'Release notes', value: notes }] : identifiers
  return (
    <Section title='This pressing'>
      {entries.length > 0 && (
        <DisclosureButton label='Barcodes, runouts and notes' isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
      {isExpanded && entries.map(({ type, description, value }, index) => (
        <View key={index}>
          <Note>{joinParts([type, description])}</Note>
          <Text selectable variant='secondary'>{value}</Text>
        </View>
      ))}
      <Note>{`${source} ${formatDetailDate(detail)} (${formatTimeAgo(detailCachedAt)})`}</Note>
    </Section>
  )
}
