// Adds a release to the collection: confirms a further copy, then offers the last folder and the grades.

import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { omitEmptyChanges } from '#core/entities/assignments.js'
import { selectHasFolder, selectLastFolderId } from '#core/folders/selectors.js'
import { folderActions } from '#core/folders/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { FormHeading } from '#views/components/form-heading.jsx'
import { GradeFields } from '#views/components/grade-fields.jsx'
import { FolderField } from '#views/components/select-field.jsx'
import { formatCopyCount } from '#views/text/counts.js'
import { quoteText } from '#views/text/labels.js'

import { ConfirmSheet, ConfirmWriteSheet } from './confirm-sheet.jsx'
import { useSheet } from './use-sheet.js'

function selectTargetFolderId (state, chosenFolderId) {
  return selectHasFolder(state, chosenFolderId) ? chosenFolderId : selectLastFolderId(state)
}

function NewCopySheet ({ release }) {
  const dispatch = useDispatch()
  const [chosenFolderId, setChosenFolderId] = useState(null)
  const [fieldValues, setFieldValues] = useState([])
  const folderId = useSelector(state => selectTargetFolderId(state, chosenFolderId))

  function addCopy () {
    dispatch(folderActions.rememberFolder({ folderId }))
    dispatch(writeActions.addCopy({ releaseId: release.id, folderId, changes: omitEmptyChanges({ fieldValues }) }))
  }
  return (
    <ConfirmWriteSheet title='Add to collection' confirmLabel='Add' variant='primary' onConfirm={addCopy}>
      <FormHeading release={release} />
      <FolderField value={folderId} onChange={setChosenFolderId} />
      <GradeFields fieldValues={fieldValues} onChange={setFieldValues} />
    </ConfirmWriteSheet>
  )
}

export function AddCopySheet ({ release, ownedCount }) {
  const { openSheet } = useSheet()
  if (ownedCount === 0) return <NewCopySheet release={release} />
  return (
    <ConfirmSheet
      title={ownedCount === 1 ? 'Add a second copy?' : 'Add another copy?'}
      message={`You already own ${formatCopyCount(ownedCount)} of this pressing of ${quoteText(release.title)}.`}
      confirmLabel='Add another copy'
      variant='primary'
      onConfirm={() => openSheet(<NewCopySheet release={release} />)}
    />
  )
}
