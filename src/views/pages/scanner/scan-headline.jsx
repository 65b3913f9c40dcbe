// The answer to "do I own this?".
// It never says that a record is not owned, because a saved release may lack its barcode.

import { StyleSheet } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { listRelations, selectOwnership, sortByOwnership } from '#core/entities/ownership.js'
import { selectHasSynced } from '#core/entities/selectors.js'
import { formatFormats, formatLabels, formatVariant } from '#core/text/release-text.js'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { formatCopyCount, formatQuantity } from '#views/text/counts.js'
import { formatDate } from '#views/text/dates.js'
import { UNSYNCED_LISTS_NOTE, joinParts } from '#views/text/labels.js'

function describePressing ({ year, formats, labels }) {
  return joinParts([year, formatFormats(formats), formatVariant(formats), formatLabels(labels)])
}

function describeCopies (copies) {
  const lines = copies.map(copy => joinParts([copy.folderName, copy.mediaCondition]))
  return copies.length === 1 ? [`1 copy in ${lines[0]}`] : [`${formatCopyCount(copies.length)}:`, ...lines]
}

function describeWant ({ dateAdded, notes }) {
  return [`Wanted since ${formatDate(dateAdded)}`, notes && `“${notes}”`]
}

const HEADLINES_BY_RELATION = {
  owned: { title: 'You own this', color: 'success', getLines: ({ copies }) => describeCopies(copies) },
  wanted: { title: 'On your wantlist', color: 'accent', getLines: ({ wantItem }) => describeWant(wantItem) },
  otherPressingOwned: {
    title: 'You own another pressing',
    color: 'warning',
    getLines: ({ ownedPressings }) => ownedPressings.map(pressing => `Yours: ${describePressing(pressing)}`)
  },
  otherPressingWanted: {
    title: 'You want another pressing',
    color: 'warning',
    getLines: ({ wantedPressings }) => wantedPressings.map(pressing => `Wanted: ${describePressing(pressing)}`)
  }
}

/** Returns null when none of `releases` has a relation to the user's lists. */
function selectClosestMatch (state, releases) {
  if (releases.length === 0) return null
  const [release] = sortByOwnership(state, releases)
  const [relation] = listRelations(selectOwnership(state, release))
  return relation ? { relation, release } : null
}

function describeUncheckedRecords (uncheckedCount) {
  const subject = `${formatQuantity(uncheckedCount, 'record')} of yours`
  const verb = uncheckedCount === 1 ? 'is' : 'are'
  return `${subject} ${verb} not checked yet, because the details aren’t on this phone.`
}

function describeUnmatchedScan ({ status, uncheckedCount, releaseCount, hasSynced }) {
  const uncheckedLine = hasSynced ? uncheckedCount > 0 && describeUncheckedRecords(uncheckedCount) : UNSYNCED_LISTS_NOTE
  const hasCatalogueAnswer = status === 'ready'
  if (releaseCount > 0) {
    const line = 'Neither your collection nor your wantlist has a release listed below.'
    const lines = hasSynced ? [line, !hasCatalogueAnswer && uncheckedLine] : [uncheckedLine]
    return { title: 'Found on Discogs', lines }
  }
  if (hasCatalogueAnswer) {
    const line = 'Discogs may list the record without its barcode. Try its title or catalogue number.'
    return { title: 'No release found for this barcode', lines: [line] }
  }
  const line = uncheckedLine || 'All your records were checked, but Discogs lists no barcode for some pressings.'
  return { title: 'No saved barcode matches', lines: [line, 'Search by title to be sure.'] }
}

function Headline ({ title, color, lines }) {
  const message = joinParts(lines, '\n')
  useAnnouncement(`${title}. ${message}`)
  return (
    <>
      <Text role='heading' aria-level={2} variant='title' color={color} style={color && styles.matchTitle}>
        {title}
      </Text>
      <Text variant='secondary' color='textSecondary'>{message}</Text>
    </>
  )
}

function MatchHeadline ({ relation, release }) {
  const ownership = useOwnership(release)
  const copies = useCopyDetails(ownership.copies)
  const { title, color, getLines } = HEADLINES_BY_RELATION[relation]
  return <Headline title={title} color={color} lines={getLines({ ...ownership, copies })} />
}

export function ScanHeadline ({ scan: { status, uncheckedCount }, releases }) {
  const match = useSelector(state => selectClosestMatch(state, releases), shallowEqual)
  const hasSynced = useSelector(selectHasSynced)
  if (match) return <MatchHeadline {...match} />
  return <Headline {...describeUnmatchedScan({ status, uncheckedCount, releaseCount: releases.length, hasSynced })} />
}

const styles = StyleSheet.create({
  matchTitle: { textTransform: 'uppercase' }
})
