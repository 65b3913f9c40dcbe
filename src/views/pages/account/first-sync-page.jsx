// First Sync: the progress of each list. Browsing can start once the lists are stored.

import { useDispatch, useSelector } from 'react-redux'

import { accountActions } from '#core/account/slice.js'
import { selectProfile } from '#core/entities/selectors.js'
import { selectCacheProgress } from '#core/prefetch/selectors.js'
import { selectSync, selectSyncProgress } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { Button, ButtonRow } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { BACKGROUND_SAVING_NOTE, RemainingTimeRow } from '#views/components/cache-progress.jsx'
import { ProgressRow } from '#views/components/progress-bar.jsx'
import { Note } from '#views/components/section.jsx'
import { StatusPanel } from '#views/components/status-panel.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { getErrorMessage } from '#views/text/error-messages.js'

import { CoverPreview } from './cover-preview.jsx'

export function FirstSyncPage ({ onBrowse }) {
  const dispatch = useDispatch()
  const username = useSelector(state => selectProfile(state)?.username)
  const { syncState, errorCode, lastSyncAt, pausedUntilMs } = useSelector(selectSync)
  const { folderCount, collection, wantlist } = useSelector(selectSyncProgress)
  const { detailCount, releaseCount } = useSelector(selectCacheProgress)
  const canBrowse = lastSyncAt !== null
  const hasFailed = !canBrowse && syncState === 'error'
  const message = canBrowse
    ? 'Your lists are on this phone. You can start browsing while the rest is saved.'
    : `Copying the records of ${username} to this phone.`
  const failureButtons = [
    { label: 'Sign out', onPress: () => dispatch(accountActions.signOut()) },
    releaseCount > 0 && { label: 'Browse anyway', onPress: onBrowse },
    { label: 'Retry', variant: 'primary', onPress: () => dispatch(syncActions.resumeSync()) }
  ]
  useAnnouncement(message)

  return (
    <Screen>
      <ConnectivityNotice />
      <ScreenHeader title='First sync' />
      <ScrollContent>
        <Text color='textSecondary'>{message}</Text>
        {hasFailed && <Notice title='Sync didn’t finish' message={getErrorMessage(errorCode)} />}
        {Boolean(pausedUntilMs) && (
          <Notice
            color='warning'
            title='Sync paused'
            message='Discogs asked us to wait a moment. It resumes by itself.'
          />
        )}
        <StatusPanel>
          <ProgressRow label='Folders' count={folderCount ?? 0} totalCount={folderCount} />
          <ProgressRow label='Collection' count={collection.loadedCount} totalCount={collection.totalCount} />
          <ProgressRow label='Wantlist' count={wantlist.loadedCount} totalCount={wantlist.totalCount} />
          <ProgressRow label='Release details' count={detailCount} totalCount={canBrowse ? releaseCount : null} />
          <RemainingTimeRow />
        </StatusPanel>
        <Note>{BACKGROUND_SAVING_NOTE}</Note>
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
