// Chooses the folder and grades of a stack. A change applies to the next records, and to earlier ones on request.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { draftActions } from '#core/drafts/slice.js'
import { selectCopyFields } from '#core/entities/list-selectors.js'
import { folderActions } from '#core/folders/slice.js'
import { scannerActions } from '#core/scanner/slice.js'
import { selectDifferingStackDraftIds, selectStackValues } from '#core/scanner/stack-selectors.js'
import { spacing } from '#styles/metrics.js'
import { Chip, ChipGroup } from '#views/components/chip.jsx'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'
import { GradesSheet } from '#views/pages/drafts/grades-sheet.jsx'
import { FolderPickerSheet } from '#views/sheets/folder-picker-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatCount } from '#views/text/counts.js'
import { describeCopies } from '#views/text/pressings.js'

export function StackChips () {
  const dispatch = useDispatch()
  const { openSheet } = useSheet()
  const values = useSelector(selectStackValues)
  const draftIds = useSelector(selectDifferingStackDraftIds)
  const { mediaCondition, sleeveCondition } = useSelector(selectCopyFields)
  const [{ folderName, ...copyDetails }] = useCopyDetails([values])
  const [grades] = describeCopies([copyDetails])

  const setFolder = folderId => dispatch(folderActions.rememberFolder({ folderId }))
  const pickFolder = () => openSheet(<FolderPickerSheet value={values.folderId} onChange={setFolder} />)
  const pickGrades = () => openSheet(
    <GradesSheet
      message='For each record that you scan from now on.'
      initialFieldValues={values.fieldValues}
      onConfirm={fieldValues => dispatch(scannerActions.setStackGrades({ fieldValues }))}
    />
  )
  const applyLabel = `Apply to ${formatCount(draftIds.length)} earlier`
  const applyValues = () => dispatch(draftActions.editDrafts({ draftIds, changes: values }))

  return (
    <View style={styles.chips}>
      <ChipGroup>
        <Chip label={folderName} aria-label={`Folder: ${folderName}`} icon='chevronDown' onPress={pickFolder} />
        {(mediaCondition || sleeveCondition) && (
          <Chip
            label={grades || 'Grades'}
            aria-label={`Grades: ${grades || 'not set'}`}
            icon='chevronDown'
            onPress={pickGrades}
          />
        )}
        {draftIds.length > 0 && <Chip label={applyLabel} onPress={applyValues} />}
      </ChipGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs }
})
