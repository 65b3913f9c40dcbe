// To add: the records that the user means to add. Nothing is sent to Discogs until "Add" is pressed.

import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectDraftSections, selectSendableDraftIds } from '#core/drafts/entries.js'
import { selectDraftCount } from '#core/drafts/selectors.js'
import { selectHasSynced } from '#core/entities/selectors.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { contentColumn } from '#styles/metrics.js'
import { ButtonRow, IconButton } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ListHeading } from '#views/components/list-heading.jsx'
import { COMMON_LIST_PROPS } from '#views/components/list/common-list-props.js'
import { useBulkDispatch } from '#views/hooks/use-bulk-dispatch.js'
import { BulkProgress } from '#views/layouts/bulk-progress.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, Screen } from '#views/layouts/screen.jsx'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { ConfirmWriteSheet } from '#views/sheets/confirm-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatCount } from '#views/text/counts.js'
import { DRAFT_SECTION_TITLES } from '#views/text/drafts.js'

import { DraftListRow } from './draft-list-row.jsx'
import { DraftsMenuSheet } from './drafts-menu-sheet.jsx'

const EMPTY_MESSAGE = 'Keep a scan or a release here, or write a record down. It works with no signal.'

function createRows (sections) {
  return sections.flatMap(({ name, entries }) => [{ key: name, isHeader: true, count: entries.length }, ...entries])
}

function renderRow ({ item: { key, isHeader, count, ...entry } }) {
  return isHeader ? <ListHeading title={DRAFT_SECTION_TITLES[key]} count={count} /> : <DraftListRow {...entry} />
}

function useAddButton () {
  const dispatchBulkAction = useBulkDispatch()
  const { openSheet } = useSheet()
  const draftIds = useSelector(selectSendableDraftIds)
  const canWrite = useSelector(selectCanWrite)
  const hasSynced = useSelector(selectHasSynced)
  const label = draftIds.length === 0 ? 'Add' : `Add ${formatCount(draftIds.length)}`
  const addDrafts = () => dispatchBulkAction(bulkActions.addDrafts({ draftIds }))
  const confirmDrafts = () => openSheet(
    <ConfirmWriteSheet
      title='Add without checking for duplicates?'
      message='Your first sync isn’t finished, so you may own some of these already.'
      confirmLabel={label}
      variant='primary'
      onConfirm={addDrafts}
    />
  )
  const isDisabled = !canWrite || draftIds.length === 0
  return { label, variant: 'primary', isDisabled, onPress: hasSynced ? addDrafts : confirmDrafts }
}

export function DraftsPage () {
  const { goBack, openScreen } = useAppNavigation()
  const { openSheet } = useSheet()
  const draftCount = useSelector(selectDraftCount)
  const sections = useSelector(selectDraftSections)
  const canWrite = useSelector(selectCanWrite)
  const rows = useMemo(() => createRows(sections), [sections])
  const addButton = useAddButton()
  const writeButton = { label: 'Write one down', onPress: () => openScreen(PATHS.newDraft) }
  const hasDrafts = draftCount > 0

  return (
    <Screen testID='drafts-screen'>
      <ConnectivityNotice effect={canWrite ? undefined : 'this list stays on your phone'} />
      <ScreenHeader title='To add' subtitle={hasDrafts && formatCount(draftCount)} leadingButton={{ onPress: goBack }}>
        {hasDrafts && <IconButton icon='more' label='More' onPress={() => openSheet(<DraftsMenuSheet />)} />}
      </ScreenHeader>
      <View style={styles.list}>
        <FlashList
          {...COMMON_LIST_PROPS}
          testID='draft-list'
          data={rows}
          renderItem={renderRow}
          ListEmptyComponent={<EmptyState title='Nothing to add' message={EMPTY_MESSAGE} />}
        />
      </View>
      <BulkProgress />
      <BottomBar><ButtonRow buttons={[writeButton, addButton]} /></BottomBar>
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { ...contentColumn, flex: 1 }
})
