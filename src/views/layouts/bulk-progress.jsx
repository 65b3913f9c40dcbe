// The strip that reports bulk writes: their progress and time left, the rest of a stopped run, and the summary.

import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectIsForeground } from '#core/api/selectors.js'
import { selectBulkProgress } from '#core/writes/bulk-selectors.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { spacing } from '#styles/metrics.js'
import { IconButton, TextButton } from '#views/components/button.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { StatusPanel } from '#views/components/status-panel.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useServices } from '#views/hooks/use-services.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import { ConfirmSheet } from '#views/sheets/confirm-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { describeBulkProgress, getProgressCounts } from '#views/text/bulk-writes.js'
import { formatCount } from '#views/text/counts.js'
import { joinParts } from '#views/text/labels.js'

const SUMMARY_DURATION_MS = 12_000

/** `children` are the buttons. */
function ProgressLine ({ progress, titleColor, style, children }) {
  const { title, message } = describeBulkProgress(progress)
  // A running count would interrupt a screen reader every second.
  const announcement = progress.status === 'running' ? 'Sending changes to Discogs' : joinParts([title, message], '. ')
  useAnnouncement(useIsScreenFocused() && announcement)
  return (
    <View testID='bulk-progress' style={[styles.line, style]}>
      <View accessible style={styles.texts}>
        <Text variant='captionBold' color={titleColor}>{title}</Text>
        {message !== '' && <Text variant='caption' color='textSecondary'>{message}</Text>}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  )
}

function InactiveLine (lineProps) {
  const theme = useTheme()
  const colors = { backgroundColor: theme.surfaceSecondary, borderColor: theme.border }
  return <ProgressLine {...lineProps} style={[styles.inactiveLine, colors]} />
}

// A phone that locks itself suspends the run.
function ActiveRun ({ progress }) {
  const dispatch = useDispatch()
  const { KeepAwake } = useServices()
  const canWrite = useSelector(selectCanWrite)
  const stopRuns = () => dispatch(bulkActions.stopRuns())
  return (
    <StatusPanel style={styles.panel}>
      {canWrite && <KeepAwake />}
      <ProgressBar label='Changes sent' height={spacing.xs} {...getProgressCounts(progress)} />
      <ProgressLine progress={progress}>
        <TextButton label='Stop' isDisabled={progress.status === 'stopping'} onPress={stopRuns} />
      </ProgressLine>
    </StatusPanel>
  )
}

function StoppedRun ({ progress }) {
  const dispatch = useDispatch()
  const { openSheet } = useSheet()
  const canWrite = useSelector(selectCanWrite)
  const draftsNote = progress.operation === 'add' ? ' They stay in To add.' : ''
  const confirmDiscard = () => openSheet(
    <ConfirmSheet
      title={`Skip the remaining ${formatCount(progress.remainingCount)}?`}
      message={`They are not sent to Discogs.${draftsNote} What was already sent is not undone.`}
      confirmLabel='Skip'
      onConfirm={() => dispatch(bulkActions.discardStoppedRun())}
    />
  )
  return (
    <InactiveLine progress={progress} titleColor='warning'>
      <TextButton label='Resume' isDisabled={!canWrite} onPress={() => dispatch(bulkActions.resumeStoppedRun())} />
      <IconButton icon='close' label='Skip the rest' color='textSecondary' onPress={confirmDiscard} />
    </InactiveLine>
  )
}

// A summary without failures leaves once it has been on screen for a while.
function RunSummary ({ progress }) {
  const dispatch = useDispatch()
  const isFocused = useIsScreenFocused()
  const isSuccess = progress.failedCount === 0
  const isExpiring = useSelector(selectIsForeground) && isFocused && isSuccess
  useEffect(() => {
    if (!isExpiring) return
    const timerId = setTimeout(() => dispatch(bulkActions.dismissSummary()), SUMMARY_DURATION_MS)
    return () => clearTimeout(timerId)
  }, [dispatch, isExpiring, progress])

  const dismissSummary = () => dispatch(bulkActions.dismissSummary())
  return (
    <InactiveLine progress={progress} titleColor={isSuccess ? 'success' : 'text'}>
      <IconButton icon='close' label='Dismiss summary' color='textSecondary' onPress={dismissSummary} />
    </InactiveLine>
  )
}

export function BulkProgress () {
  const progress = useSelector(selectBulkProgress, shallowEqual)
  if (progress === null) return null
  if (progress.status === 'finished') return <RunSummary progress={progress} />
  return progress.status === 'stopped' ? <StoppedRun progress={progress} /> : <ActiveRun progress={progress} />
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0, borderWidth: 0 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs
  },
  inactiveLine: { borderTopWidth: 1 },
  texts: { flexGrow: 1, flexBasis: '55%', paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row' }
})
