// First Sync: the progress of each list. Browsing can start once the lists are stored.

import { useDispatch, useSelector } from 'react-redux'

import { selectProfile } from '#core/entities/selectors.js'
import { selectAwaitedData, selectCacheProgress, selectCanAnswerOffline } from '#core/prefetch/selectors.js'
import { selectSync } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { Button, ButtonRow, TextButton } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { BACKGROUND_SAVING_NOTE, ReleaseProgress } from '#views/components/cache-progress.jsx'
import { Note } from '#views/components/section.jsx'
import { StatusPanel } from '#views/components/status-panel.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { SignOutSheet } from '#views/sheets/sign-out-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { getErrorMessage } from '#views/text/error-messages.js'

import { CoverPreview } from './cover-preview.jsx'
import { ListProgress } from './list-progress.jsx'

function getStatusMessage ({ canAnswerOffline, canBrowse, hasFailed, username }) {
  if (canAnswerOffline) return 'Ready for the shop: scans and searches find your records with no signal.'
  if (canBrowse) return 'Your lists are on this phone. You can start browsing.'
  if (hasFailed) return `The records of ${username} are not all on this phone yet.`
  return `Copying the records of ${username} to this phone.`
}

function SignOutButton () {
  const { openSheet } = useSheet()
  return <TextButton label='Sign out' onPress={() => openSheet(<SignOutSheet />)} />
}

export function FirstSyncPage ({ onBrowse }) {
  const dispatch = useDispatch()
  const username = useSelector(state => selectProfile(state)?.username)
  const { syncState, errorCode, lastSyncAt, pausedUntilMs } = useSelector(selectSync)
  const { releaseCount, missingCount } = useSelector(selectCacheProgress)
  const canAnswerOffline = useSelector(selectCanAnswerOffline)
  const isFinished = useSelector(selectAwaitedData) === null
  const isPaused = Boolean(pausedUntilMs)
  const canBrowse = lastSyncAt !== null
  const hasFailed = !canBrowse && syncState === 'error'
  const message = getStatusMessage({ canAnswerOffline, canBrowse, hasFailed, username })
  const failureButtons = [
    releaseCount > 0 && { label: 'Browse anyway', onPress: onBrowse },
    { label: 'Retry', variant: 'primary', onPress: () => dispatch(syncActions.resumeSync()) }
  ]
  useAnnouncement(message)

  return (
    <Screen>
      {!hasFailed && !isPaused && <ConnectivityNotice />}
      <ScreenHeader title='First sync'><SignOutButton /></ScreenHeader>
      <ScrollContent>
        <Text color='textSecondary'>{message}</Text>
        {hasFailed && <Notice title='Sync didn’t finish' message={getErrorMessage(errorCode)} />}
        {isPaused && (
          <Notice
            color='warning'
            title='Sync paused'
            message='Discogs allows only so many requests a minute. The sync resumes by itself.'
          />
        )}
        <StatusPanel isFinished={isFinished}>
          <ListProgress areListsStored={canBrowse} />
          <ReleaseProgress />
        </StatusPanel>
        {!canBrowse && <Note>Your lists are copied only while the app is open.</Note>}
        {canBrowse && missingCount > 0 && <Note>{BACKGROUND_SAVING_NOTE}</Note>}
        <CoverPreview isLoading={!canBrowse} />
      </ScrollContent>
      <BottomBar>
        {hasFailed
          ? <ButtonRow buttons={failureButtons} />
          : <Button variant='primary' label='Browse collection' isDisabled={!canBrowse} onPress={onBrowse} />}
      </BottomBar>
    </Screen>
  )
}
