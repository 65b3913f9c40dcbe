// Edits one copy: its folder, rating and every collection field of the account.

import { useState } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectCanWrite } from '#core/account/selectors.js'
import { hasChanges } from '#core/entities/assignments.js'
import { applyCopyChanges, findCopyChanges, hasFieldErrors } from '#core/entities/copy-values.js'
import { selectCollectionItems, selectFields } from '#core/entities/list-selectors.js'
import { selectHasFolder } from '#core/folders/selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { selectUnsavedChanges } from '#core/writes/selectors.js'
import { CopyForm } from '#views/components/copy-form.jsx'
import { Notice } from '#views/components/notice.jsx'
import { EditScreen } from '#views/layouts/edit-screen.jsx'

// A sync can remove a copy while the sheet that offers it is open.
const REMOVED_ITEM = { folderId: null, rating: 0, fieldValues: [] }

export function EditCopyPage () {
  const dispatch = useDispatch()
  const store = useStore()
  const instanceId = Number(useParams().instanceId)
  const currentItem = useSelector(state => selectCollectionItems(state).get(instanceId))
  // The form compares against the item as it was opened, so it does not revert what a sync changes meanwhile.
  const [item] = useState(currentItem ?? REMOVED_ITEM)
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

  return (
    <EditScreen
      title='Edit copy'
      release={release}
      isEdited={isEdited}
      isRestored={isRestored}
      canSave={canSave}
      onSave={() => dispatch(writeActions.editCopy({ instanceId, changes }))}
    >
      {!currentItem && <Notice title='This copy is gone' message='It was removed from your collection on Discogs.' />}
      {item !== REMOVED_ITEM && <CopyForm values={values} onChange={setEnteredValues} />}
    </EditScreen>
  )
}
