// Sets up the insurer's PDF report: the owner's name, and the whole collection or one folder.

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'
import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectCollectionItems, selectFolders } from '#core/entities/list-selectors.js'
import { selectHasSynced, selectProfile } from '#core/entities/selectors.js'
import { MAX_PART_COPY_COUNT, listReportParts } from '#core/export/report-parts.js'
import { selectIsExporting, selectReportScope } from '#core/export/selectors.js'
import { exportActions } from '#core/export/slice.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { formatMoney } from '#core/text/money.js'
import { Button } from '#views/components/button.jsx'
import { FieldRow, Note, Section } from '#views/components/section.jsx'
import { SelectField } from '#views/components/select-field.jsx'
import { TextField } from '#views/components/text-field.jsx'
import { Text } from '#views/components/text.jsx'
import { describeReportPart } from '#views/documents/report-summary.js'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { formatCopyCount, formatCount } from '#views/text/counts.js'
import { UNSYNCED_LISTS_NOTE } from '#views/text/labels.js'

const OWNER_NAME_KEY = 'reportOwnerName'
const MAX_OWNER_NAME_LENGTH = 100
const PARTS_NOTE = `One PDF lists at most ${formatCopyCount(MAX_PART_COPY_COUNT)}. Each part has the full total.`

/** Returns the props of a SelectField. Its value is the first option when a sync has removed the chosen one. */
function useSelectField (options) {
  const [chosenValue, onChange] = useState()
  const { value } = options.find(option => option.value === chosenValue) ?? options[0]
  return { options, value, onChange }
}

function createPartOptions (copyCount) {
  return listReportParts(copyCount).map(part => ({ value: part.partNumber, label: describeReportPart(part) }))
}

function useFolderOptions () {
  const copyCount = useSelector(state => selectCollectionItems(state).size)
  const folders = useSelector(selectFolders).filter(folder => folder.count > 0)
  return [
    { value: ALL_FOLDER_ID, label: 'Whole collection', count: copyCount },
    ...folders.map(({ id, name, count }) => ({ value: id, label: name, count }))
  ]
}

function ScopeSummary ({ copyCount, valuedCount, unloadedCount, amount, currency }) {
  const hasSynced = useSelector(selectHasSynced)
  const unloadedNote = `This phone has no price yet for ${formatCopyCount(unloadedCount)}. The report says so.`
  return (
    <Section title='In this report'>
      <FieldRow label='Copies' value={formatCount(copyCount)} />
      <FieldRow label={`Valued in ${currency}`} value={valuedCount < copyCount && formatCount(valuedCount)} />
      <FieldRow label='Total value' value={valuedCount > 0 ? formatMoney({ amount, currency }) : 'not known'} />
      {!hasSynced && <Text variant='secondary' color='warning'>{UNSYNCED_LISTS_NOTE}</Text>}
      {unloadedCount > 0 && <Text variant='secondary' color='warning'>{unloadedNote}</Text>}
      <Note>Each copy is listed with its pressing, grades and value. Your notes are left out.</Note>
    </Section>
  )
}

export function ReportPage () {
  const dispatch = useDispatch()
  const { goBack } = useAppNavigation()
  const folderField = useSelectField(useFolderOptions())
  const scope = useSelector(state => selectReportScope(state, folderField.value))
  const partField = useSelectField(createPartOptions(scope.copyCount))
  const hasParts = partField.options.length > 1
  const username = useSelector(state => selectProfile(state)?.username)
  const ownerName = useSelector(state => selectPreference(state, OWNER_NAME_KEY) ?? '')
  const isExporting = useSelector(selectIsExporting)
  const canCreate = scope.copyCount > 0 && !isExporting
  const setOwnerName = value => dispatch(preferenceActions.setPreference({ key: OWNER_NAME_KEY, value }))

  function createReport () {
    Keyboard.dismiss()
    dispatch(exportActions.shareReport({ folderId: folderField.value, partNumber: partField.value, ownerName }))
  }

  useEffect(() => () => { dispatch(exportActions.cancelExport()) }, [dispatch])

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader title='Report' leadingButton={{ icon: 'close', label: 'Close', onPress: goBack }} />
      <ScrollContent>
        <Text color='textSecondary'>A dated valuation for your insurer.</Text>
        <TextField
          label='Owner’s name'
          value={ownerName}
          placeholder={username}
          maxLength={MAX_OWNER_NAME_LENGTH}
          autoCapitalize='words'
          autoComplete='name'
          enterKeyHint='done'
          onChangeText={setOwnerName}
        />
        <SelectField label='Records' {...folderField} />
        {hasParts && <SelectField label='Part' {...partField} />}
        {hasParts && <Note>{PARTS_NOTE}</Note>}
        <ScopeSummary {...scope} />
      </ScrollContent>
      <BottomBar>
        {isExporting && <Note>A long report takes a while. Closing this screen stops it.</Note>}
        <Button
          variant='primary'
          label={isExporting ? 'Creating PDF…' : 'Create PDF'}
          isDisabled={!canCreate}
          onPress={createReport}
        />
      </BottomBar>
    </Screen>
  )
}
