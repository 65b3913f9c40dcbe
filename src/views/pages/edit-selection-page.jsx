// Edits the selected copies or wants together. Only the values that the user sets or clears are written.

import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector, useStore } from 'react-redux'
import { useLocation } from 'react-router-native'

import { selectCanWrite } from '#core/account/selectors.js'
import { isTextTooLong } from '#core/entities/copy-values.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { selectHasFolder } from '#core/folders/selectors.js'
import { createChanges, createColumns, listEdits, measureEdits, selectItemsByIds } from '#core/lists/selection-edits.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { SelectionField } from '#views/components/selection-field.jsx'
import { Text } from '#views/components/text.jsx'
import { useDiscardGuard } from '#views/hooks/use-discard-guard.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { describeLongRun, formatRecordCount } from '#views/text/selections.js'

export function EditSelectionPage () {
  const store = useStore()
  const { goBack } = useAppNavigation()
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
  const durationMessage = describeLongRun({ requestCount })
  const canSave = changedCount > 0 && canWrite && !edits.some(({ value }) => isTextTooLong(String(value)))
  const requestClose = useDiscardGuard({ hasChanges: changedCount > 0 })

  function saveChanges () {
    const changes = createChanges(edits)
    if (listType === 'wantlist') store.dispatch(bulkActions.editWants({ releaseIds: itemIds, changes }))
    else store.dispatch(bulkActions.editCopies({ instanceIds: itemIds, changes }))
    onSave()
    goBack()
  }
  return (
    <Screen avoidsKeyboard>
      <ConnectivityNotice />
      <ScreenHeader
        title={`Edit ${formatRecordCount(items.length)}`}
        leadingButton={{ icon: 'close', label: 'Cancel editing', onPress: requestClose }}
      />
      <ScrollContent style={styles.content}>
        {columns.map(column => (
          <SelectionField
            key={column.key}
            column={column}
            input={inputsByKey[column.key]}
            edit={edits.find(edit => edit.column === column)}
            onChange={input => setEnteredInputs(inputs => ({ ...inputs, [column.key]: input }))}
          />
        ))}
      </ScrollContent>
      <BottomBar>
        {durationMessage && <Text role='status' variant='caption' color='warning'>{durationMessage}</Text>}
        <Button
          variant='primary'
          label={changedCount > 0 ? `Save ${formatRecordCount(changedCount)}` : 'Save'}
          isDisabled={!canSave}
          onPress={saveChanges}
        />
      </BottomBar>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm }
})
