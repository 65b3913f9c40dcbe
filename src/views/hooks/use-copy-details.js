// Resolves the folder and the field values of collection items for display.

import { useSelector } from 'react-redux'

import { getFieldValue } from '#core/entities/fields.js'
import { selectCopyFields, selectFolders } from '#core/entities/list-selectors.js'
import { getFolderName } from '#views/text/labels.js'

export function useCopyDetails (copies) {
  const folders = useSelector(selectFolders)
  const copyFields = useSelector(selectCopyFields)
  return copies.map(item => ({
    ...item,
    folderName: getFolderName({ folders, folderId: item.folderId }),
    mediaCondition: getFieldValue(item, copyFields.mediaCondition),
    sleeveCondition: getFieldValue(item, copyFields.sleeveCondition),
    notes: getFieldValue(item, copyFields.notes)
  }))
}
