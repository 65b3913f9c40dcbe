// The answer to "do I own this?". It never says that a record is not owned, because a saved release may lack its barcode.

import { StyleSheet } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { selectOwnership } from '#core/entities/ownership.js'
import { formatFormats, formatLabels, formatVariant } from '#core/text/release-text.js'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { formatCopyCount, formatQuantity } from '#views/text/counts.js'
import { formatDate } from '#views/text/dates.js'
import { joinParts } from '#views/text/labels.js'

function describePressings (pressings) {
  return pressings.map(({ year, formats, labels }) => joinParts([year, formatFormats(formats), formatVariant(formats), formatLabels(labels)]))
}

function describeCopies (copies) {
  const lines = copies.map(copy => joinParts([copy.folderName, copy.mediaCondition]))
  return copies.length === 1 ? [`1 copy in ${lines[0]}`] : [`${formatCopyCount(copies.length)}:`, ...lines]
}

// In order of precedence across all releases that carry the barcode.
const RELATIONS = [
  { title: 'You own this', color: 'success', applies: ({ copies }) => copies.length > 0, getLines: ({ copies }) => describeCopies(copies) },
  {
    title: 'On your wantlist',
    color: 'accent',
    applies: ({ wantItem }) => wantItem !== null,
    getLines: ({ wantItem }) => [`Wanted since ${formatDate(wantItem.dateAdded)}`, wantItem.notes && `“${wantItem.notes}”`]
  },
  {
    title: 'You own another pressing',
    color: 'warning',
    applies: ({ ownedPressings }) => ownedPressings.length > 0,
    getLines: ({ ownedPressings }) => describePressings(ownedPressings).map(line => `Yours: ${line}`)
  },
  {
    title: 'You want another pressing',
    color: 'warning',
    applies: ({ wantedPressings }) => wantedPressings.length > 0,
    getLines: ({ wantedPressings }) => describePressings(wantedPressings).map(line => `Wanted: ${line}`)
  }
]

function selectClosestMatch (state, releases) {
  for (const relation of RELATIONS) {
    const release = releases.find(release => relation.applies(selectOwnership(state, release)))
    if (release) return { relation, release }
  }
  return null
}

function describeUnmatchedScan ({ status, uncheckedCount, releaseCount }) {
  const uncheckedLine = uncheckedCount > 0 && `${formatQuantity(uncheckedCount, 'record')} of yours ${uncheckedCount === 1 ? 'is' : 'are'} not checked yet, because the details are still being saved.`
  const hasCatalogueAnswer = status === 'ready'
  if (releaseCount > 0) return { title: 'Found on Discogs', lines: ['Neither your collection nor your wantlist has a release listed below.', !hasCatalogueAnswer && uncheckedLine] }
  if (hasCatalogueAnswer) return { title: 'No release found for this barcode', lines: ['Discogs may list the record without its barcode. Try its title or catalogue number.'] }
  return { title: 'No saved barcode matches', lines: [uncheckedLine || 'All your records were checked, but Discogs lists no barcode for some pressings.', 'Search by title to be sure.'] }
}

function Headline ({ title, color, lines }) {
  const message = joinParts(lines, '\n')
  useAnnouncement(`${title}. ${message}`)
  return (
    <>
      <Text role='heading' aria-level={2} variant='title' color={color} style={color && styles.matchTitle}>{title}</Text>
      <Text variant='secondary' color='textSecondary'>{message}</Text>
    </>
  )
}

function MatchHeadline ({ relation, release }) {
  const ownership = useOwnership(release)
  const copies = useCopyDetails(ownership.copies)
  return <Headline title={relation.title} color={relation.color} lines={relation.getLines({ ...ownership, copies })} />
}

export function ScanHeadline ({ scan: { status, uncheckedCount }, releases }) {
  const match = useSelector(state => selectClosestMatch(state, releases), shallowEqual)
  return match ? <MatchHeadline {...match} /> : <Headline {...describeUnmatchedScan({ status, uncheckedCount, releaseCount: releases.length })} />
}

const styles = StyleSheet.create({
  matchTitle: { textTransform: 'uppercase' }
})
