// Edits one copy: its folder, rating and every collection field of the account.
// Leaving with unsaved changes asks first.

import { useState } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'
import { useParams } from 'react-router-native'

import { MAX_NOTES_LENGTH } from '@sleevecase/common/limits.js'

import { selectCanWrite } from '#core/account/selectors.js'
import { omitEmptyChanges } from '#core/entities/assignments.js'
import { selectCollectionItems, selectFields, selectFolders } from '#core/entities/list-selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { selectUnsavedChanges } from '#core/writes/selectors.js'
import { Button } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { RatingField } from '#views/components/rating-field.jsx'
import { SelectField } from '#views/components/select-field.jsx'
import { Text } from '#views/components/text.jsx'
import { TextField } from '#views/components/text-field.jsx'
import { useFailureToastDismissal } from '#views/hooks/use-failure-toast-dismissal.js'
import { useHardwareBack } from '#views/hooks/use-hardware-back.js'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { useAppNavigation, useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import { ConfirmSheet } from '#views/sheets/confirm-sheet.jsx'
import { createFolderOptions } from '#views/sheets/picker-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatCount } from '#views/text/counts.js'

const RESTORED_MESSAGE = 'Discogs hasn’t confirmed it, so it is filled in again here.'

function createDraft ({ item, unsavedChanges: { folderId = item.folderId, rating = item.rating, fieldValues = [] } }) {
  const entries = [...item.fieldValues, ...fieldValues].map(({ fieldId, value }) => [fieldId, value])
  return { folderId, rating, valuesByFieldId: Object.fromEntries(entries) }
}

const getDraftValue = (draft, field) => draft.valuesByFieldId[field.id] ?? ''

/** Returns the values of `draft` that differ from any of `baseDrafts`. Each field costs one catalogue request. */
function getChanges ({ fields, draft, baseDrafts }) {
  const isChanged = getValue => baseDrafts.some(baseDraft => getValue(baseDraft) !== getValue(draft))
  const changedFields = fields.filter(field => isChanged(values => getDraftValue(values, field)))
  return omitEmptyChanges({
    folderId: isChanged(values => values.folderId) ? draft.folderId : undefined,
    rating: isChanged(values => values.rating) ? draft.rating : undefined,
    fieldValues: changedFields.map(field => ({ fieldId: field.id, value: getDraftValue(draft, field) }))
  })
}

const hasChanges = changes => Object.keys(changes).length > 0

function getLengthError (value) {
  if (value.length <= MAX_NOTES_LENGTH) return null
  return `This is ${formatCount(value.length)} characters long; the limit is ${formatCount(MAX_NOTES_LENGTH)}.`
}

function CollectionField ({ field, value, onChange }) {
  if (field.type !== 'dropdown') {
    const errorMessage = getLengthError(value)
    return <TextField multiline label={field.name} value={value} errorMessage={errorMessage} onChangeText={onChange} />
  }
  const options = [{ value: '', label: 'Not set' }, ...field.options.map(option => ({ value: option, label: option }))]
  return <SelectField label={field.name} options={options} value={value} onChange={onChange} />
}

function DiscardChangesSheet ({ onConfirm }) {
  return (
    <ConfirmSheet
      title='Discard your changes?'
      message='They haven’t been saved to Discogs.'
      cancelLabel='Keep editing'
      confirmLabel='Discard'
      onConfirm={onConfirm}
    />
  )
}

export function EditCopyPage () {
  const dispatch = useDispatch()
  const { goBack } = useAppNavigation()
  const { openSheet } = useSheet()
  const isFocused = useIsScreenFocused()
  const instanceId = Number(useParams().instanceId)
  const storedItem = useSelector(state => selectCollectionItems(state).get(instanceId))
  // The form compares against the item as it was opened, so it does not revert what a sync changes meanwhile.
  const [item] = useState(storedItem)
  const release = useSelector(state => selectReleaseSummary(state, item.releaseId))
  const folders = useSelector(selectFolders)
  const fields = useSelector(selectFields)
  const canWrite = useSelector(selectCanWrite)
  const store = useStore()
  const [unsavedChanges] = useState(() => selectUnsavedChanges(store.getState(), instanceId))
  const initialDraft = createDraft({ item, unsavedChanges })
  const storedDraft = createDraft({ item, unsavedChanges: {} })
  const isRestored = hasChanges(getChanges({ fields, draft: initialDraft, baseDrafts: [storedDraft] }))
  const [draft, setDraft] = useState(initialDraft)
  // An unsaved value that the user has reset is sent too, because the catalogue may hold the unsaved one.
  const changes = getChanges({ fields, draft, baseDrafts: [storedDraft, initialDraft] })
  const hasLengthError = changes.fieldValues?.some(({ value }) => getLengthError(value))
  const canSave = hasChanges(changes) && canWrite && Boolean(storedItem) && !hasLengthError

  function requestClose () {
    if (!hasChanges(getChanges({ fields, draft, baseDrafts: [initialDraft] }))) return goBack()
    openSheet(<DiscardChangesSheet onConfirm={goBack} />)
  }
  function saveChanges () {
    dispatch(writeActions.editCopy({ instanceId, changes }))
    goBack()
  }
  useHardwareBack(() => isFocused && requestClose())
  useFailureToastDismissal()

  return (
    <Screen avoidsKeyboard>
      <ConnectivityNotice />
      <ScreenHeader
        title='Edit copy'
        leadingButton={{ icon: 'close', label: 'Cancel editing', onPress: requestClose }}
      />
      <ScrollContent>
        {release && (
          <Text variant='secondary' color='textSecondary' numberOfLines={3}>
            {`${release.title} · ${release.artistCredit}`}
          </Text>
        )}
        {!storedItem && <Notice title='This copy is gone' message='It was removed from your collection on Discogs.' />}
        {isRestored && <Notice color='warning' title='Your last edit' message={RESTORED_MESSAGE} />}
        <SelectField
          label='Folder'
          options={createFolderOptions(folders)}
          value={draft.folderId}
          onChange={folderId => setDraft({ ...draft, folderId })}
        />
        <RatingField value={draft.rating} onChange={rating => setDraft({ ...draft, rating })} />
        {fields.map(field => (
          <CollectionField
            key={field.id}
            field={field}
            value={getDraftValue(draft, field)}
            onChange={value => setDraft({ ...draft, valuesByFieldId: { ...draft.valuesByFieldId, [field.id]: value } })}
          />
        ))}
      </ScrollContent>
      <BottomBar><Button variant='primary' label='Save' isDisabled={!canSave} onPress={saveChanges} /></BottomBar>
    </Screen>
  )
}
