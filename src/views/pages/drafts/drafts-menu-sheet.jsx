// The actions on the whole To add list.

import { useDispatch, useSelector } from 'react-redux'

import { selectUnlockedDrafts } from '#core/drafts/entries.js'
import { draftActions } from '#core/drafts/slice.js'
import { selectCopyFields } from '#core/entities/list-selectors.js'
import { ConfirmSheet } from '#views/sheets/confirm-sheet.jsx'
import { FolderPickerSheet } from '#views/sheets/folder-picker-sheet.jsx'
import { MenuSheet } from '#views/sheets/menu-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatEntryCount } from '#views/text/drafts.js'

import { GradesSheet } from './grades-sheet.jsx'

const getIds = drafts => drafts.map(draft => draft.id)

export function DraftsMenuSheet () {
  const dispatch = useDispatch()
  const { openSheet } = useSheet()
  const drafts = useSelector(selectUnlockedDrafts)
  const { mediaCondition, sleeveCondition } = useSelector(selectCopyFields)
  const keptIds = getIds(drafts.filter(draft => draft.isKept))
  const scannedIds = getIds(drafts.filter(draft => !draft.isKept))
  const editKeptDrafts = changes => dispatch(draftActions.editDrafts({ draftIds: keptIds, changes }))
  const removeDrafts = draftIds => dispatch(draftActions.removeDrafts({ draftIds }))

  const folderSheet = <FolderPickerSheet title='Folder for all' onChange={folderId => editKeptDrafts({ folderId })} />
  const gradesSheet = (
    <GradesSheet
      message={`For ${formatEntryCount(keptIds.length)}. A grade that you don’t choose stays as it is.`}
      onConfirm={fieldValues => editKeptDrafts({ fieldValues })}
    />
  )
  const removalSheet = (
    <ConfirmSheet
      title={`Remove ${formatEntryCount(drafts.length)}?`}
      message='Your collection doesn’t change.'
      confirmLabel='Remove'
      onConfirm={() => removeDrafts(getIds(drafts))}
    />
  )
  const createSheetItem = (sheet, draftCount) => ({ isDisabled: draftCount === 0, onPress: () => openSheet(sheet) })
  const hasGradeFields = Boolean(mediaCondition || sleeveCondition)
  const items = [
    { label: 'Set the folder for all', icon: 'folder', ...createSheetItem(folderSheet, keptIds.length) },
    hasGradeFields && { label: 'Set grades for all', icon: 'edit', ...createSheetItem(gradesSheet, keptIds.length) },
    scannedIds.length > 0 && {
      label: 'Remove those only scanned',
      icon: 'scan',
      onPress: () => removeDrafts(scannedIds)
    },
    { label: 'Remove all', icon: 'close', isDestructive: true, ...createSheetItem(removalSheet, drafts.length) }
  ]
  return <MenuSheet title='To add' items={items} />
}
