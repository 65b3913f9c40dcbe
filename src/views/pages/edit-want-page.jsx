// Edits one want. Its note and rating go to the catalogue; its target price is local and needs no connection.

import { useState } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectCanWrite } from '#core/account/selectors.js'
import { hasChanges } from '#core/entities/assignments.js'
import { isTextTooLong } from '#core/entities/copy-values.js'
import { selectWantItems } from '#core/entities/list-selectors.js'
import { selectCurrency, selectTargetPrices } from '#core/entities/selectors.js'
import { findWantChanges, pickWantValues } from '#core/entities/want-values.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { targetActions } from '#core/targets/actions.js'
import { parseAmount } from '#core/text/parse-amount.js'
import { writeActions } from '#core/writes/actions.js'
import { selectUnsavedWantChanges } from '#core/writes/selectors.js'
import { NotesField } from '#views/components/collection-field.jsx'
import { Notice } from '#views/components/notice.jsx'
import { RatingField } from '#views/components/rating-field.jsx'
import { TargetPriceField } from '#views/components/target-price-field.jsx'
import { EditScreen } from '#views/layouts/edit-screen.jsx'

const BLOCKED_TARGET_WARNING = 'To save the target now, put the note and rating back as they were.'

// The form compares against the want as it was opened, so it does not revert what a sync changes meanwhile.
function selectInitialForm (state, releaseId) {
  const item = selectWantItems(state).get(releaseId)
  const { amount = null, currency = selectCurrency(state) } = selectTargetPrices(state).get(releaseId) ?? {}
  return {
    storedValues: pickWantValues({ ...item }),
    values: pickWantValues({ ...item, ...selectUnsavedWantChanges(state, releaseId) }),
    target: { amount, currency, text: amount?.toFixed(2).replace('.00', '') ?? '' }
  }
}

export function EditWantPage () {
  const dispatch = useDispatch()
  const store = useStore()
  const releaseId = Number(useParams().releaseId)
  const release = useSelector(state => selectReleaseSummary(state, releaseId))
  const isWanted = useSelector(state => selectWantItems(state).has(releaseId))
  const canWrite = useSelector(selectCanWrite)
  const [initialForm] = useState(() => selectInitialForm(store.getState(), releaseId))
  const [values, setValues] = useState(initialForm.values)
  const [target, setTarget] = useState(initialForm.target)

  const { amount, error: targetError } = parseAmount(target)
  const { currency } = target
  const isTargetChanged = amount !== initialForm.target.amount || currency !== initialForm.target.currency
  const restoredChanges = findWantChanges({ values: initialForm.values, baselines: [initialForm.storedValues] })
  const areValuesEdited = hasChanges(findWantChanges({ values, baselines: [initialForm.values] }))
  // An unsaved value that the user has reset is sent too, because the catalogue may hold the unsaved one.
  const changes = findWantChanges({ values, baselines: [initialForm.storedValues, initialForm.values] })
  const sendsChanges = canWrite && hasChanges(changes)
  const needsConnection = areValuesEdited && !canWrite
  const isValid = !targetError && !isTextTooLong(changes.notes ?? '')
  const canSave = isWanted && isValid && !needsConnection && (isTargetChanged || sendsChanges)

  function saveChanges () {
    if (isTargetChanged) dispatch(targetActions.setTargetPrice({ releaseId, amount, currency }))
    if (sendsChanges) dispatch(writeActions.editWant({ releaseId, changes }))
  }
  return (
    <EditScreen
      title='Edit want'
      release={release}
      offlineEffect='only the target price can be saved'
      isEdited={isTargetChanged || areValuesEdited}
      isRestored={hasChanges(restoredChanges)}
      saveWarning={needsConnection && isTargetChanged && BLOCKED_TARGET_WARNING}
      canSave={canSave}
      onSave={saveChanges}
    >
      {!isWanted && <Notice title='This want is gone' message='It is no longer on your wantlist.' />}
      <TargetPriceField releaseId={releaseId} value={target} onChange={setTarget} />
      <RatingField value={values.rating} onChange={rating => setValues({ ...values, rating })} />
      <NotesField label='Note' value={values.notes} onChange={notes => setValues({ ...values, notes })} />
    </EditScreen>
  )
}
