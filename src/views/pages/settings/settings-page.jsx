// Settings: account and sync, unsettled changes, cache progress, storage, export, diagnostics and sign-out.

import { useDispatch, useSelector } from 'react-redux'

import { selectCollectionItems, selectWantItems } from '#core/entities/list-selectors.js'
import { selectProfile } from '#core/entities/selectors.js'
import { exportActions } from '#core/export/actions.js'
import { selectSync } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { Button, ButtonRow } from '#views/components/button.jsx'
import { CacheProgress } from '#views/components/cache-progress.jsx'
import { FieldRow, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useServices } from '#views/hooks/use-services.js'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { SignOutSheet } from '#views/sheets/sign-out-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatDateTime } from '#views/text/dates.js'
import { getErrorMessage } from '#views/text/error-messages.js'
import { DISCLAIMER } from '#views/text/labels.js'

import { CrashReportsSection } from './crash-reports-section.jsx'
import { StorageSection } from './storage-section.jsx'
import { UnsettledActionsSection } from './unsettled-actions-section.jsx'

function AccountSection () {
  const dispatch = useDispatch()
  const profile = useSelector(selectProfile)
  const { syncState, errorCode, lastSyncAt } = useSelector(selectSync)
  const isSyncing = syncState === 'syncing'
  const requestSync = () => dispatch(syncActions.requestSync())
  return (
    <Section title='Account'>
      <FieldRow label='Discogs user' value={profile?.username} />
      <FieldRow label='Last sync' value={lastSyncAt && formatDateTime(lastSyncAt)} />
      <FieldRow label='Currency' value={profile?.currency} />
      <Note>The currency follows your Discogs account.</Note>
      {syncState === 'error' && (
        <Text variant='secondary' color='error'>{`The last sync didn’t finish. ${getErrorMessage(errorCode)}`}</Text>
      )}
      <Button label={isSyncing ? 'Syncing…' : 'Sync now'} isDisabled={isSyncing} onPress={requestSync} />
    </Section>
  )
}

function ExportSection () {
  const dispatch = useDispatch()
  const itemCounts = {
    collection: useSelector(state => selectCollectionItems(state).size),
    wantlist: useSelector(state => selectWantItems(state).size)
  }
  const buttons = Object.entries(itemCounts).map(([listType, itemCount]) => ({
    label: `Export ${listType}`,
    isDisabled: itemCount === 0,
    onPress: () => dispatch(exportActions.exportList({ listType }))
  }))
  return (
    <Section title='Export'>
      <Note>A CSV file in the columns of Discogs’ own export, with your saved prices.</Note>
      <ButtonRow buttons={buttons} />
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
        <StorageSection />
        <ExportSection />
        <CrashReportsSection />
        <Section title='About'>
          <FieldRow label='Version' value={deviceInfo.getAppVersion()} />
          <Note>{DISCLAIMER}</Note>
        </Section>
        <Button variant='destructive' label='Sign out' onPress={() => openSheet(<SignOutSheet />)} />
      </ScrollContent>
    </Screen>
  )
}
