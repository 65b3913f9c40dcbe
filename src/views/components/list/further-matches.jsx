// The parts of a list that show further matches. `search` is the result of useFurtherMatches.

import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHasSynced } from '#core/entities/selectors.js'
import { listMatchingLines } from '#core/lists/matching-lines.js'
import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { DisclosureButton } from '#views/components/disclosure-button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Notice } from '#views/components/notice.jsx'
import { RowSkeleton } from '#views/components/skeleton.jsx'
import { formatCount } from '#views/text/counts.js'
import { joinParts } from '#views/text/labels.js'
import { describeFurtherMatches, describeUnsearchedRecords, formatMatchingLine } from '#views/text/search.js'

function describeMatch ({ section, match }) {
  // The row of a want shows its note already.
  const isShown = ({ lineType, text }) => lineType === 'wantNote' && text === match.entry.item.notes
  return listMatchingLines({ section, match }).filter(line => !isShown(line)).map(formatMatchingLine).join('\n')
}

/** `renderMatch` receives `{ entry, matchingLine }`. */
export function MatchRow ({ row, renderMatch }) {
  const matchingLine = useMemo(() => describeMatch(row), [row])
  return renderMatch({ entry: row.match.entry, matchingLine })
}

export function ExpandSectionRow ({ row: { hiddenCount, onPress } }) {
  const label = `Show ${formatCount(hiddenCount)} more`
  return <View style={styles.line}><DisclosureButton label={label} isExpanded={false} onChange={onPress} /></View>
}

export function MoreMatchesButton ({ search: { result }, onPress }) {
  if (!result?.matchCount) return null
  const label = describeFurtherMatches(result)
  return <View style={styles.line}><DisclosureButton label={label} isExpanded={false} onChange={onPress} /></View>
}

export function SearchFailureNotice ({ search: { status, retrySearch } }) {
  if (status !== 'failed') return null
  const message = 'Some of what is saved on this phone couldn’t be read, so matches may be missing.'
  return (
    <View style={styles.block}>
      <Notice title='Search didn’t finish' message={message} onRetry={retrySearch} />
    </View>
  )
}

export function FindMoreButton ({ search: { result, findMore } }) {
  if (!result?.isPartial) return null
  return <View style={styles.block}><Button label='Find more matches' onPress={findMore} /></View>
}

/** The content of a list without rows. It says that nothing matches only when the whole search has ended. */
export function NoMatchState ({ search: { status, result }, message, ...emptyStateProps }) {
  const hasSynced = useSelector(selectHasSynced)
  if (status === 'loading') return <RowSkeleton label='Searching' rowCount={2} />
  if (status === 'failed') return null
  const note = describeUnsearchedRecords({ unsearchableCount: result?.unsearchableCount, hasSynced })
  return <EmptyState message={joinParts([message, note], ' ')} {...emptyStateProps} />
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.md },
  block: { padding: spacing.md }
})
