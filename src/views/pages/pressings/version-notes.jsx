// The notes around the list of pressings: its source, an unfinished load, and the versions without a runout.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectHasSynced } from '#core/entities/selectors.js'
import { getBaseList, hasCompleteMirrorList, isListComplete } from '#core/pressings/version-lists.js'
import { spacing } from '#styles/metrics.js'
import { DisclosureButton } from '#views/components/disclosure-button.jsx'
import { ListHeading } from '#views/components/list-heading.jsx'
import { Notice } from '#views/components/notice.jsx'
import { Note } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { formatProgress } from '#views/text/counts.js'
import { getErrorMessage } from '#views/text/error-messages.js'
import { UNSYNCED_LISTS_NOTE } from '#views/text/labels.js'
import { describeSource, describeUndecidedVersions } from '#views/text/versions.js'

function NoteBlock ({ children }) {
  return <View style={styles.block}><Note>{children}</Note></View>
}

export function SourceNote ({ openMaster: { record, status, source, errorCode, loadVersions } }) {
  const isOnline = useSelector(selectCanWrite)
  const checkStatus = source === 'api' ? status : null
  const sourceText = describeSource(record)
  const failureText = `Newer pressings couldn’t be checked. ${getErrorMessage(errorCode)}`
  useAnnouncement({ ready: sourceText, failed: failureText }[checkStatus])
  return (
    <View style={styles.source}>
      <View style={styles.sourceText}>
        <Note>{sourceText}</Note>
        {checkStatus === 'failed' && <Text variant='caption' color='error'>{failureText}</Text>}
      </View>
      {isOnline && hasCompleteMirrorList(record) && (
        <Touchable isDisabled={status === 'loading'} style={styles.button} onPress={() => loadVersions('api')}>
          <Text variant='caption' color='accent'>
            {checkStatus === 'loading' ? 'Asking Discogs…' : 'Ask Discogs for newer'}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

export function PartialLoadNote ({ openMaster: { record, status, errorCode, loadVersions } }) {
  const isOnline = useSelector(selectCanWrite)
  const list = getBaseList(record)
  if (isListComplete(list)) return null
  const progress = formatProgress({ count: list.versions.length, totalCount: list.itemCount })
  if (status !== 'failed') return <NoteBlock>{`Loading pressings: ${progress}…`}</NoteBlock>
  return (
    <View style={styles.block}>
      <Notice
        color='warning'
        title={`Only ${progress} pressings are loaded`}
        message={isOnline ? getErrorMessage(errorCode) : 'Yours may be among the rest.'}
        onRetry={isOnline ? () => loadVersions() : undefined}
      />
    </View>
  )
}

/** States once what holds for all matching rows. */
export function MatchNotes ({ result: { matches, isSplitMatch, sharedDescriptions } }) {
  const hasSynced = useSelector(selectHasSynced)
  if (matches.length === 0) return null
  const sharedTitle = `In common: ${sharedDescriptions.join(', ')}`
  return (
    <>
      {!hasSynced && <NoteBlock>{UNSYNCED_LISTS_NOTE}</NoteBlock>}
      {isSplitMatch && <NoteBlock>No code has that in one piece. Showing pressings with every part of it.</NoteBlock>}
      {sharedDescriptions.length > 0 && (
        <ListHeading title={sharedTitle} count={matches.length} style={styles.heading} />
      )}
    </>
  )
}

export function UndecidedNote ({ result, isExpanded, onChange }) {
  const pronoun = result.undecidedEntries.length === 1 ? 'it' : 'them'
  const label = `${isExpanded ? 'Hide' : 'Show'} ${pronoun}`
  return (
    <View style={styles.undecided}>
      <Text variant='secondary' color='textSecondary'>{describeUndecidedVersions(result)}</Text>
      <DisclosureButton label={label} isExpanded={isExpanded} onChange={onChange} />
    </View>
  )
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  heading: { marginTop: spacing.xs },
  undecided: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  source: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md
  },
  sourceText: { flexShrink: 1, gap: spacing.xs, paddingVertical: spacing.sm },
  button: { justifyContent: 'center', maxWidth: '100%', marginVertical: -spacing.xs }
})
