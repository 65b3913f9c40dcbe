// Chooses a folder. It also leads to creating one, which is then chosen, and to renaming and deleting.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { isPermanentFolder } from '@sleevecase/common/folders.js'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectFolders } from '#core/entities/list-selectors.js'
import { selectFolderWrites } from '#core/folders/selectors.js'
import { spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { OptionList, OptionRow } from '#views/components/option-list.jsx'
import { Text } from '#views/components/text.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { describeRunningWrite, FOLDERS_DISABLED_EFFECT } from '#views/text/folders.js'

import { EditFolderSheet, NewFolderSheet } from './folder-form-sheets.jsx'
import { Sheet } from './sheet.jsx'
import { useSheet } from './use-sheet.js'

const createOption = ({ id, name, count }) => ({ value: id, label: name, count })

function EditableFolders ({ folders, isDisabled }) {
  const { pushSheet } = useSheet()
  return (
    <View>
      {folders.map(folder => (
        <OptionRow
          key={folder.id}
          aria-label={`Rename or delete ${folder.name}`}
          option={createOption(folder)}
          isDisabled={isDisabled}
          onPress={() => pushSheet(<EditFolderSheet folder={folder} />)}
        >
          <Icon name='edit' color='textSecondary' size={18} />
        </OptionRow>
      ))}
    </View>
  )
}

function RestrictionNotice ({ canWrite, runningWrite }) {
  if (!canWrite) return <ConnectivityNotice effect={FOLDERS_DISABLED_EFFECT} />
  return runningWrite && (
    <Text role='status' variant='caption' color='warning' style={styles.notice}>
      {describeRunningWrite(runningWrite)}
    </Text>
  )
}

/** `extraOptions` precede the folders. With `needsConnection`, choosing is a write, so it is disabled offline too. */
export function FolderPickerSheet ({ title = 'Folder', value, extraOptions = [], needsConnection = false, onChange }) {
  const { closeSheet, pushSheet } = useSheet()
  const folders = useSelector(selectFolders)
  const canWrite = useSelector(selectCanWrite)
  const runningWrite = useSelector(state => selectFolderWrites(state).runningWrite)
  const [isEditRequested, setIsEditRequested] = useState(false)
  const editableFolders = folders.filter(folder => !isPermanentFolder(folder.id))
  const isDisabled = !canWrite || runningWrite !== null
  const footer = <RestrictionNotice canWrite={canWrite} runningWrite={runningWrite} />

  if (isEditRequested && editableFolders.length > 0) {
    const doneButton = { label: 'Done', onPress: () => setIsEditRequested(false) }
    return (
      <Sheet title='Edit folders' buttons={[doneButton]} footer={footer}>
        <EditableFolders folders={editableFolders} isDisabled={isDisabled} />
      </Sheet>
    )
  }

  function chooseFolder (folderId) {
    closeSheet()
    onChange(folderId)
  }
  const buttons = [
    editableFolders.length > 0 && { label: 'Edit folders', isDisabled, onPress: () => setIsEditRequested(true) },
    { label: 'New folder', isDisabled, onPress: () => pushSheet(<NewFolderSheet onCreate={chooseFolder} />) }
  ]
  return (
    <Sheet title={title} buttons={buttons} footer={footer}>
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
