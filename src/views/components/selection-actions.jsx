// The bar of actions on selected copies or wants: Move, Edit and Remove.

import { useSelector, useStore } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectFolders } from '#core/entities/list-selectors.js'
import { selectItemsByIds } from '#core/lists/selection-edits.js'
import { selectUnsentCount } from '#core/writes/bulk-selectors.js'
import { MAX_BULK_ACTION_COUNT, bulkActions } from '#core/writes/bulk-slice.js'
import { useBulkDispatch } from '#views/hooks/use-bulk-dispatch.js'
import { BottomBar } from '#views/layouts/screen.jsx'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { ConfirmWriteSheet } from '#views/sheets/confirm-sheet.jsx'
import { FolderPickerSheet } from '#views/sheets/folder-picker-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { describeBulkRefusal } from '#views/text/bulk-writes.js'
import { formatCount } from '#views/text/counts.js'
import { getFolderName, joinParts, quoteText } from '#views/text/labels.js'
import { describeLongRun, formatRecordCount } from '#views/text/selections.js'

import { ButtonRow } from './button.jsx'
import { Text } from './text.jsx'

const REMOVAL_MESSAGES = {
  collection: 'This changes your collection on Discogs too. Grades and notes are lost, and it can’t be undone.',
  wantlist: 'This changes your wantlist on Discogs too. Notes and ratings are lost, and it can’t be undone.'
}

function RemoveItemsSheet ({ listType, itemCount, onConfirm }) {
  return (
    <ConfirmWriteSheet
      title={`Remove ${formatRecordCount(itemCount)}?`}
      message={joinParts([REMOVAL_MESSAGES[listType], describeLongRun({ requestCount: itemCount })], ' ')}
      confirmLabel={`Remove ${formatCount(itemCount)}`}
      onConfirm={onConfirm}
    />
  )
}

function LongMoveSheet ({ movedCount, folderId, onConfirm }) {
  const folderName = useSelector(state => getFolderName({ folders: selectFolders(state), folderId }))
  return (
    <ConfirmWriteSheet
      title={`Move ${formatRecordCount(movedCount)}?`}
      message={`They go to ${quoteText(folderName)} one by one. ${describeLongRun({ requestCount: movedCount })}`}
      confirmLabel={`Move ${formatCount(movedCount)}`}
      variant='primary'
      onConfirm={onConfirm}
    />
  )
}

function selectLimitMessage (state, itemCount) {
  const unsentCount = selectUnsentCount(state)
  if (itemCount + unsentCount <= MAX_BULK_ACTION_COUNT) return null
  return describeBulkRefusal({ itemCount, unsentCount }).message
}

/** `itemIds` is an array of instance ids, or of release ids for the wantlist. `onDone` is called when a run starts. */
export function SelectionActions ({ listType, itemIds, onDone }) {
  const store = useStore()
  const dispatchBulkAction = useBulkDispatch()
  const { openScreen } = useAppNavigation()
  const { openSheet } = useSheet()
  const limitMessage = useSelector(state => selectLimitMessage(state, itemIds.length))
  const isDisabled = !useSelector(selectCanWrite) || itemIds.length === 0 || limitMessage !== null
  const isCollection = listType === 'collection'

  function startRun (action) {
    dispatchBulkAction(action)
    onDone()
  }
  function moveCopies (folderId) {
    const items = selectItemsByIds(store.getState(), { listType, itemIds })
    const movedCount = items.filter(item => item.folderId !== folderId).length
    const startMove = () => startRun(bulkActions.editCopies({ instanceIds: itemIds, changes: { folderId } }))
    if (describeLongRun({ requestCount: movedCount }) === null) return startMove()
    openSheet(<LongMoveSheet movedCount={movedCount} folderId={folderId} onConfirm={startMove} />)
  }
  function openFolderPicker () {
    const title = `Move ${formatRecordCount(itemIds.length)} to`
    openSheet(<FolderPickerSheet title={title} needsConnection onChange={moveCopies} />)
  }
  function confirmRemoval () {
    const action = isCollection
      ? bulkActions.removeCopies({ instanceIds: itemIds })
      : bulkActions.removeWants({ releaseIds: itemIds })
    openSheet(<RemoveItemsSheet listType={listType} itemCount={itemIds.length} onConfirm={() => startRun(action)} />)
  }
  // The router's history is in memory, so its state can hold a function.
  const openEditor = () => openScreen(PATHS.editSelection, {}, { listType, itemIds, onSave: onDone })

  const buttons = [
    isCollection && { label: 'Move', isDisabled, onPress: openFolderPicker },
    { label: 'Edit', isDisabled, onPress: openEditor },
    { label: 'Remove', isDisabled, onPress: confirmRemoval }
  ]
  return (
    <BottomBar>
      {limitMessage && <Text role='status' variant='caption' color='warning'>{limitMessage}</Text>}
      <ButtonRow buttons={buttons} />
    </BottomBar>
  )
}
