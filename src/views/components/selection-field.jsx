// The input for one property of several records. Below it stands how they differ, or what saving would change.

import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectFolders } from '#core/entities/list-selectors.js'
import { isMixed, resolveInput } from '#core/lists/selection-edits.js'
import { MIN_TOUCH_SIZE, spacing } from '#styles/metrics.js'
import { SHARED_RATING_NOTE } from '#views/text/forms.js'
import { describeEdit, describeMixedValues } from '#views/text/selections.js'

import { Chip } from './chip.jsx'
import { CollectionField, NotesField } from './collection-field.jsx'
import { GradeField } from './grade-fields.jsx'
import { RatingField } from './rating-field.jsx'
import { FolderField } from './select-field.jsx'
import { Text } from './text.jsx'

const PROPERTY_LABELS = { folderId: 'Folder', rating: 'Rating', notes: 'Notes' }

/** `value` is null while the records keep their different values. */
function ColumnInput ({ listType, column: { key, field, isGrade }, value, onChange }) {
  const inputProps = { value, placeholder: value === null ? 'Unchanged' : undefined, onChange }
  if (key === 'folderId') return <FolderField {...inputProps} />
  if (key === 'rating') {
    const note = listType === 'collection' && SHARED_RATING_NOTE
    return <RatingField value={value ?? 0} note={note} isClearable={false} onChange={onChange} />
  }
  if (key === 'notes') return <NotesField {...inputProps} label={PROPERTY_LABELS.notes} value={value ?? ''} />
  return isGrade ? <GradeField field={field} {...inputProps} /> : <CollectionField field={field} {...inputProps} />
}

function CurrentValues ({ column }) {
  const folders = useSelector(selectFolders)
  const text = useMemo(
    () => isMixed(column) ? describeMixedValues({ column, folders }) : 'The same on all',
    [column, folders]
  )
  return <Text variant='caption' color='textTertiary' style={styles.text}>{text}</Text>
}

/** `input` is what the user has entered, or undefined. `edit` is the resulting Edit, if it changes a record. */
export function SelectionField ({ listType, column, input, edit, onChange }) {
  const { emptyValue } = column
  const label = column.field?.name ?? PROPERTY_LABELS[column.key]
  const currentValue = isMixed(column) ? null : column.values[0]
  const canClear = !edit && emptyValue !== undefined && currentValue !== emptyValue
  const changeInput = value => onChange(resolveInput({ column, value }))
  return (
    <View role='group' aria-label={label}>
      <ColumnInput listType={listType} column={column} value={input ?? currentValue} onChange={changeInput} />
      <View style={styles.status}>
        {edit
          ? <Text variant='captionBold' style={styles.text}>{describeEdit(edit)}</Text>
          : <CurrentValues column={column} />}
        {canClear && <Chip aria-label={`Clear ${label}`} label='Clear' onPress={() => onChange(emptyValue)} />}
        {edit && <Chip aria-label={`Undo ${label}`} label='Undo' onPress={() => onChange(undefined)} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // The height is constant, so that an edit does not move the next input under the finger.
  status: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 }
})
