// Edits one copy: its folder, rating and every collection field of the account.
// Leaving with unsaved changes asks first.

import { useState } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectCanWrite } from '#core/account/selectors.js'
import { applyCopyChanges, findCopyChanges, hasChanges, hasFieldErrors } from '#core/entities/copy-values.js'
import { selectCollectionItems, selectFields } from '#core/entities/list-selectors.js'
import { selectHasFolder } from '#core/folders/selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { selectUnsavedChanges } from '#core/writes/selectors.js'
import { Button } from '#views/components/button.jsx'
import { CopyForm } from '#views/components/copy-form.jsx'
import { FormHeading } from '#views/components/form-heading.jsx'
import { Notice } from '#views/components/notice.jsx'
import { useDiscardGuard } from '#views/hooks/use-discard-guard.jsx'
import { useFailureToastDismissal } from '#views/hooks/use-failure-toast-dismissal.js'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

const RESTORED_MESSAGE = 'Discogs hasn’t confirmed it, so it is filled in again here.'

export function EditCopyPage () {
  const dispatch = useDispatch()
  const store = useStore()
  const { goBack } = useAppNavigation()
  const instanceId = Number(useParams().instanceId)
  const currentItem = useSelector(state => selectCollectionItems(state).get(instanceId))
  // The form compares against the item as it was opened, so it does not revert what a sync changes meanwhile.
  const [item] = useState(currentItem)
  const release = useSelector(state => selectReleaseSummary(state, item.releaseId))
  const fields = useSelector(selectFields)
  const canWrite = useSelector(selectCanWrite)

  const [unsavedChanges] = useState(() => selectUnsavedChanges(store.getState(), instanceId))
  const initialValues = applyCopyChanges({ values: item, changes: unsavedChanges })
  const [enteredValues, setEnteredValues] = useState(initialValues)
  const hasFolder = useSelector(state => selectHasFolder(state, enteredValues.folderId))
  const values = hasFolder ? enteredValues : { ...enteredValues, folderId: item.folderId }

  const isRestored = hasChanges(findCopyChanges({ fields, values: initialValues, baselines: [item] }))
  const isEdited = hasChanges(findCopyChanges({ fields, values: enteredValues, baselines: [initialValues] }))
  // An unsaved value that the user has reset is sent too, because the catalogue may hold the unsaved one.
  const changes = findCopyChanges({ fields, values, baselines: [item, initialValues] })
  const canSave = hasChanges(changes) && canWrite && Boolean(currentItem) && !hasFieldErrors(changes)
  const requestClose = useDiscardGuard({ hasChanges: isEdited })
  useFailureToastDismissal()

  function saveChanges () {
    dispatch(writeActions.editCopy({ instanceId, changes }))
    goBack()
  }
  return (
    <Screen avoidsKeyboard>
      <ConnectivityNotice />
      <ScreenHeader
        title='Edit copy'
        leadingButton={{ icon: 'close', label: 'Cancel editing', onPress: requestClose }}
      />
      <ScrollContent>
        {release && <FormHeading release={release} />}
        {!currentItem && <Notice title='This copy is gone' message='It was removed from your collection on Discogs.' />}
        {isRestored && <Notice color='warning' title='Your last edit' message={RESTORED_MESSAGE} />}
        <CopyForm values={values} onChange={setEnteredValues} />
      </ScrollContent>
      <BottomBar><Button variant='primary' label='Save' isDisabled={!canSave} onPress={saveChanges} /></BottomBar>
    </Screen>
  )
}
