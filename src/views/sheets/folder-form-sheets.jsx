// The forms that create a folder, and that rename or delete one. Each stays open until its write is confirmed.

import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { findFolderByName, normalizeFolderName } from '@sleevecase/common/folders.js'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectFolders } from '#core/entities/list-selectors.js'
import { selectDeletionErrorCode, selectFolderWrites } from '#core/folders/selectors.js'
import { folderActions } from '#core/folders/slice.js'
import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { Note } from '#views/components/section.jsx'
import { TextField } from '#views/components/text-field.jsx'
import { useDiscardGuard } from '#views/hooks/use-discard-guard.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, ScrollContent } from '#views/layouts/screen.jsx'
import { useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import {
  describeFinishedWrite, FOLDERS_DISABLED_EFFECT, getFolderErrorMessage, getNameErrorMessage
} from '#views/text/folders.js'
import { quoteText } from '#views/text/labels.js'
import { CHECKING_MESSAGE, WAITING_MESSAGE } from '#views/text/writes.js'

import { ConfirmWriteSheet } from './confirm-sheet.jsx'
import { FullScreenSheet } from './full-screen-sheet.jsx'
import { useSheet } from './use-sheet.js'

const selectCanSubmit = state => selectCanWrite(state) && selectFolderWrites(state).runningWrite === null

/** Calls `onConfirm(folderId)` when a write is confirmed. Once the form closes, the picker shows a later outcome. */
function useFolderWrites (onConfirm) {
  const dispatch = useDispatch()
  const isOpen = useIsScreenFocused()
  const folderWrites = useSelector(selectFolderWrites)
  const { finishedWrite } = folderWrites
  const handleConfirm = useEffectEvent(onConfirm)

  useEffect(() => {
    if (!isOpen) return
    return () => { dispatch(folderActions.dismissOutcome()) }
  }, [dispatch, isOpen])

  useEffect(() => {
    if (isOpen && finishedWrite?.status === 'confirmed') handleConfirm(finishedWrite.folderId)
  }, [finishedWrite, isOpen])

  return folderWrites
}

function FolderForm ({ title, initialName, submitLabel, createCommand, getNote, onConfirm, children }) {
  const dispatch = useDispatch()
  const { closeSheet } = useSheet()
  const canWrite = useSelector(selectCanWrite)
  const canSubmit = useSelector(selectCanSubmit)
  const { runningWrite, isUnconfirmed, finishedWrite } = useFolderWrites(onConfirm)
  const [{ text, note }, setInput] = useState({ text: initialName, note: null })
  const name = normalizeFolderName(text)
  const hasChanges = name !== normalizeFolderName(initialName) && runningWrite === null
  const requestClose = useDiscardGuard({ hasChanges, onClose: closeSheet })

  const isOutcomeCurrent = finishedWrite?.kind === 'delete' || finishedWrite?.name === name
  const failedWrite = isOutcomeCurrent && finishedWrite.status !== 'confirmed' ? finishedWrite : null
  const nameErrorMessage = failedWrite && getNameErrorMessage(failedWrite)
  function submitName () {
    if (canSubmit) dispatch(createCommand({ name }))
  }
  return (
    <>
      <ConnectivityNotice effect={canWrite ? undefined : FOLDERS_DISABLED_EFFECT} />
      <ScreenHeader title={title} leadingButton={{ icon: 'close', label: 'Close', onPress: requestClose }} />
      <ScrollContent>
        <TextField
          label='Name'
          value={text}
          errorMessage={nameErrorMessage}
          autoFocus={initialName === ''}
          autoCapitalize='words'
          autoComplete='off'
          autoCorrect={false}
          enterKeyHint='done'
          submitBehavior='submit'
          readOnly={runningWrite !== null}
          onChangeText={text => setInput({ text, note: getNote?.(text) })}
          onSubmitEditing={submitName}
        />
        {Boolean(note) && <Note>{note}</Note>}
        {isUnconfirmed && (
          <Notice color='warning' title='Not confirmed yet' message={canWrite ? CHECKING_MESSAGE : WAITING_MESSAGE} />
        )}
        {failedWrite && !nameErrorMessage && <Notice {...describeFinishedWrite(failedWrite)} />}
        {children}
      </ScrollContent>
      <BottomBar>
        <Button
          variant='primary'
          label={runningWrite ? 'Waiting for Discogs…' : submitLabel}
          isDisabled={!canSubmit}
          onPress={submitName}
        />
      </BottomBar>
    </>
  )
}

export function NewFolderSheet ({ onCreate }) {
  const folders = useSelector(selectFolders)
  function describeExistingFolder (name) {
    const folder = findFolderByName({ folders, name })
    return folder && `You already have ${quoteText(folder.name)}, so that folder will be used.`
  }
  return (
    <FullScreenSheet label='New folder'>
      <FolderForm
        title='New folder'
        initialName=''
        submitLabel='Create'
        createCommand={folderActions.createFolder}
        getNote={describeExistingFolder}
        onConfirm={onCreate}
      />
    </FullScreenSheet>
  )
}

function DeleteFolderButton ({ folder }) {
  const dispatch = useDispatch()
  const { pushSheet } = useSheet()
  const canSubmit = useSelector(selectCanSubmit)
  const errorCode = useSelector(state => selectDeletionErrorCode(state, folder.id))
  const confirmSheet = (
    <ConfirmWriteSheet
      title='Delete this folder?'
      message={`${quoteText(folder.name)} is empty. It is deleted on Discogs too.`}
      confirmLabel='Delete'
      onConfirm={() => dispatch(folderActions.deleteFolder({ folderId: folder.id }))}
    />
  )
  return (
    <View style={styles.deletion}>
      <Button
        variant='destructive'
        label='Delete folder'
        isDisabled={!canSubmit || errorCode !== null}
        onPress={() => pushSheet(confirmSheet)}
      />
      {errorCode !== null && <Note>{getFolderErrorMessage(errorCode)}</Note>}
    </View>
  )
}

export function EditFolderSheet ({ folder }) {
  const { closeSheet } = useSheet()
  return (
    <FullScreenSheet label='Edit folder'>
      <FolderForm
        title='Edit folder'
        initialName={folder.name}
        submitLabel='Save'
        createCommand={({ name }) => folderActions.renameFolder({ folderId: folder.id, name })}
        onConfirm={closeSheet}
      >
        <DeleteFolderButton folder={folder} />
      </FolderForm>
    </FullScreenSheet>
  )
}

const styles = StyleSheet.create({
  deletion: { gap: spacing.sm, marginTop: spacing.md }
})
