// Edits the selected copies or wants together. Only the values that the user sets or clears are written.

import { useMemo, useState } from 'react'
import { useSelector, useStore } from 'react-redux'
import { useLocation } from 'react-router-native'

import { selectCanWrite } from '#core/account/selectors.js'
import { isTextTooLong } from '#core/entities/copy-values.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { selectHasFolder } from '#core/folders/selectors.js'
import { createChanges, createColumns, listEdits, measureEdits, selectItemsByIds } from '#core/lists/selection-edits.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { SelectionField } from '#views/components/selection-field.jsx'
import { useBulkDispatch } from '#views/hooks/use-bulk-dispatch.js'
import { EditScreen } from '#views/layouts/edit-screen.jsx'
import { describeLongRun, formatRecordCount } from '#views/text/selections.js'

export function EditSelectionPage () {
  const store = useStore()
  const dispatchBulkAction = useBulkDispatch()
  const { listType, itemIds, onSave } = useLocation().state
  const fields = useSelector(selectFields)
  const canWrite = useSelector(selectCanWrite)
  // The items are read once. The run compares each of them again before it writes.
  const [items] = useState(() => selectItemsByIds(store.getState(), { listType, itemIds }))
  const columns = useMemo(() => createColumns({ listType, items, fields }), [fields, items, listType])

  const [enteredInputs, setEnteredInputs] = useState({})
  const hasFolder = useSelector(state => selectHasFolder(state, enteredInputs.folderId))
  const inputsByKey = hasFolder ? enteredInputs : { ...enteredInputs, folderId: undefined }
  const edits = listEdits({ columns, inputsByKey })
  const { changedCount, requestCount } = measureEdits(edits)
  const canSave = changedCount > 0 && canWrite && !edits.some(({ value }) => isTextTooLong(String(value)))

  function saveChanges () {
    const changes = createChanges(edits)
    if (listType === 'wantlist') dispatchBulkAction(bulkActions.editWants({ releaseIds: itemIds, changes }))
    else dispatchBulkAction(bulkActions.editCopies({ instanceIds: itemIds, changes }))
    onSave()
  }
  return (
    <EditScreen
      title={`Edit ${formatRecordCount(items.length)}`}
      isEdited={changedCount > 0}
      saveLabel={changedCount > 0 ? `Save ${formatRecordCount(changedCount)}` : undefined}
      saveWarning={describeLongRun({ requestCount })}
      canSave={canSave}
      onSave={saveChanges}
    >
      {columns.map(column => (
        <SelectionField
          key={column.key}
          listType={listType}
          column={column}
          input={inputsByKey[column.key]}
          edit={edits.find(edit => edit.column === column)}
          onChange={input => setEnteredInputs(inputs => ({ ...inputs, [column.key]: input }))}
        />
      ))}
    </EditScreen>
  )
}
