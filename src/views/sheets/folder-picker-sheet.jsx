// Chooses a folder. It also leads to creating one, which is then chosen, and to renaming and deleting.

import { useContext, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { isPermanentFolder } from '@sleevecase/common/folders.js'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectFolders } from '#core/entities/list-selectors.js'
import { selectFolderWrites } from '#core/folders/selectors.js'
import { folderActions } from '#core/folders/slice.js'
import { spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { OptionList, OptionRow } from '#views/components/option-list.jsx'
import { Text } from '#views/components/text.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { describeFinishedWrite, describeRunningWrite, FOLDERS_DISABLED_EFFECT } from '#views/text/folders.js'

import { EditFolderSheet, NewFolderSheet } from './folder-form-sheets.jsx'
import { Sheet } from './sheet.jsx'
import { SheetStateContext, useSheet } from './use-sheet.js'

const createOption = ({ id, name, count }) => ({ value: id, label: name, count })

function EditableFolders ({ folders, isDisabled, onPress }) {
  return (
    <View>
      {folders.map(folder => (
        <OptionRow
          key={folder.id}
          accessibilityHint='Rename or delete'
          option={createOption(folder)}
          isDisabled={isDisabled}
          onPress={() => onPress(folder)}
        >
          <Icon name='edit' color='textSecondary' size={18} />
        </OptionRow>
      ))}
    </View>
  )
}

/** Says why folders cannot be changed, or that a write has failed after its form was closed. */
function StatusNotice () {
  const canWrite = useSelector(selectCanWrite)
  const { runningWrite, finishedWrite } = useSelector(selectFolderWrites)
  const textProps = { role: 'status', variant: 'caption', style: styles.notice }
  if (!canWrite) return <ConnectivityNotice effect={FOLDERS_DISABLED_EFFECT} />
  if (runningWrite) return <Text color='warning' {...textProps}>{describeRunningWrite(runningWrite)}</Text>
  if (!finishedWrite || finishedWrite.status === 'confirmed') return null
  const { title, message } = describeFinishedWrite(finishedWrite)
  return <Text color='error' {...textProps}>{`${title}. ${message}`}</Text>
}

/** Keeps the outcomes of writes in the store while the sheet is open, because it would cover their toasts. */
function useOutcomeCapture () {
  const dispatch = useDispatch()
  const { isClosing } = useContext(SheetStateContext)
  useEffect(() => {
    if (isClosing) return
    dispatch(folderActions.openPicker())
    return () => { dispatch(folderActions.closePicker()) }
  }, [dispatch, isClosing])
}

/** `extraOptions` precede the folders. With `needsConnection`, choosing is a write, so it is disabled offline too. */
export function FolderPickerSheet ({ title = 'Folder', value, extraOptions = [], needsConnection = false, onChange }) {
  const dispatch = useDispatch()
  const { closeSheet, pushSheet } = useSheet()
  const folders = useSelector(selectFolders)
  const canWrite = useSelector(selectCanWrite)
  const runningWrite = useSelector(state => selectFolderWrites(state).runningWrite)
  const [isEditRequested, setIsEditRequested] = useState(false)
  const editableFolders = folders.filter(folder => !isPermanentFolder(folder.id))
  const isDisabled = !canWrite || runningWrite !== null
  useOutcomeCapture()

  function pushForm (element) {
    // The form would take an earlier outcome for its own.
    dispatch(folderActions.dismissOutcome())
    pushSheet(element)
  }
  if (isEditRequested && editableFolders.length > 0) {
    const doneButton = { label: 'Done', onPress: () => setIsEditRequested(false) }
    const editFolder = folder => pushForm(<EditFolderSheet folder={folder} />)
    return (
      <Sheet title='Edit folders' buttons={[doneButton]} footer={<StatusNotice />}>
        <EditableFolders folders={editableFolders} isDisabled={isDisabled} onPress={editFolder} />
      </Sheet>
    )
  }

  function chooseFolder (folderId) {
    closeSheet()
    onChange(folderId)
  }
  const buttons = [
    editableFolders.length > 0 && { label: 'Edit folders', isDisabled, onPress: () => setIsEditRequested(true) },
    { label: 'New folder', isDisabled, onPress: () => pushForm(<NewFolderSheet onCreate={chooseFolder} />) }
  ]
  return (
    <Sheet title={title} buttons={buttons} footer={<StatusNotice />}>
      <OptionList
        label='Folder'
        options={[...extraOptions, ...folders.map(createOption)]}
        value={value}
        isDisabled={needsConnection && !canWrite}
        onChange={chooseFolder}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm }
})
