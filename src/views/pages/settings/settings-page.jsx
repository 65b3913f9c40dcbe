// Settings: account and sync, unsettled changes, cache progress, the user's data, storage, diagnostics and sign-out.

import { useDispatch, useSelector } from 'react-redux'

import { selectProfile } from '#core/entities/selectors.js'
import { selectSync } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { selectUnsettledActions } from '#core/writes/selectors.js'
import { Button } from '#views/components/button.jsx'
import { CacheProgress } from '#views/components/cache-progress.jsx'
import { PrivacyLink } from '#views/components/privacy-link.jsx'
import { FieldRow, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useServices } from '#views/hooks/use-services.js'
import { ConnectivityNotice, selectConnectionProblem } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { SignOutSheet } from '#views/sheets/sign-out-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatDateTime } from '#views/text/dates.js'
import { getErrorMessage } from '#views/text/error-messages.js'
import { DISCLAIMER } from '#views/text/labels.js'

import { CrashReportsSection } from './crash-reports-section.jsx'
import { DataSection } from './data-section.jsx'
import { StorageSection } from './storage-section.jsx'
import { UnsettledActionsSection } from './unsettled-actions-section.jsx'

function SyncFailure ({ errorCode }) {
  // ConnectivityNotice already names what prevents a sync.
  const cause = useSelector(selectConnectionProblem) ? '' : ` ${getErrorMessage(errorCode)}`
  return <Text variant='secondary' color='error'>{`The last sync didn’t finish.${cause}`}</Text>
}

function AccountSection () {
  const dispatch = useDispatch()
  const profile = useSelector(selectProfile)
  const { syncState, errorCode, lastSyncAt } = useSelector(selectSync)
  const isPrimary = useSelector(state => selectUnsettledActions(state).length === 0)
  const isSyncing = syncState === 'syncing'
  const requestSync = () => dispatch(syncActions.requestSync())
  return (
    <Section title='Account'>
      <FieldRow label='Discogs user' value={profile?.username} />
      <FieldRow label='Last sync' value={lastSyncAt && formatDateTime(lastSyncAt)} />
      <FieldRow label='Currency' value={profile?.currency} />
      <Note>The currency follows your Discogs account.</Note>
      {syncState === 'error' && <SyncFailure errorCode={errorCode} />}
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label={isSyncing ? 'Syncing…' : 'Sync now'}
        isDisabled={isSyncing}
        onPress={requestSync}
      />
    </Section>
  )
}

export function SettingsPage () {
  const { goBack } = useAppNavigation()
  const { openSheet } = useSheet()
  const { deviceInfo } = useServices()

  return (
    <Screen testID='settings-screen'>
      <ConnectivityNotice />
      <ScreenHeader title='Settings' leadingButton={{ onPress: goBack }} />
      <ScrollContent reachesBottomEdge>
        <UnsettledActionsSection />
        <AccountSection />
        <CacheProgress />
        <DataSection />
        <StorageSection />
        <CrashReportsSection />
        <Section title='About'>
          <FieldRow label='Version' value={deviceInfo.getAppVersion()} />
          <Note>{DISCLAIMER}</Note>
          <PrivacyLink />
        </Section>
        <Button variant='destructive' label='Sign out' onPress={() => openSheet(<SignOutSheet />)} />
      </ScrollContent>
    </Screen>
  )
}
