// Adds a release to the collection: confirms a further copy, then asks for the folder.

import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { selectFolders } from '#core/entities/list-selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { OptionList } from '#views/components/option-list.jsx'
import { formatCopyCount } from '#views/text/counts.js'

import { ConfirmSheet } from './confirm-sheet.jsx'
import { createFolderOptions } from './picker-sheet.jsx'
import { useSheet } from './use-sheet.js'

function FolderSheet ({ release }) {
  const dispatch = useDispatch()
  const folders = useSelector(selectFolders)
  const [folderId, setFolderId] = useState(UNCATEGORIZED_FOLDER_ID)
  return (
    <ConfirmSheet
      title='Add to collection'
      message={`Choose a folder for “${release.title}”.`}
      confirmLabel='Add'
      variant='primary'
      onConfirm={() => dispatch(writeActions.addCopy({ releaseId: release.id, folderId }))}
    >
      <OptionList label='Folder' options={createFolderOptions(folders)} value={folderId} onChange={setFolderId} />
    </ConfirmSheet>
  )
}

export function AddCopySheet ({ release, ownedCount }) {
  const { openSheet } = useSheet()
  if (ownedCount === 0) return <FolderSheet release={release} />
  return (
    <ConfirmSheet
      title={ownedCount === 1 ? 'Add a second copy?' : 'Add another copy?'}
      message={`You already own ${formatCopyCount(ownedCount)} of this pressing of “${release.title}”.`}
      confirmLabel='Add another copy'
      variant='primary'
      onConfirm={() => openSheet(<FolderSheet release={release} />)}
    />
  )
}
