// The screen that edits a draft's text, folder, grades and fields. It closes only once they are on disk.

import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useSelector } from 'react-redux'

import { MAX_QUERY_LENGTH } from '@sleevecase/common/limits.js'

import { includesChanges } from '#core/drafts/records.js'
import { selectDraft } from '#core/drafts/selectors.js'
import { findCopyChanges, hasFieldErrors } from '#core/entities/copy-values.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { Button } from '#views/components/button.jsx'
import { CopyForm } from '#views/components/copy-form.jsx'
import { TextField } from '#views/components/text-field.jsx'
import { useDiscardGuard } from '#views/hooks/use-discard-guard.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { useAppNavigation, useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import { describeExcessLength } from '#views/text/forms.js'

// The text becomes a catalogue query, so it has the same limit.
function getTextError (text) {
  const { length } = text.trim()
  if (length === 0) return 'Type an artist, a title or anything else to find the record by.'
  return length > MAX_QUERY_LENGTH ? describeExcessLength({ length, maxLength: MAX_QUERY_LENGTH }) : null
}

function selectIsStored (state, { draftId, changes }) {
  const storedDraft = selectDraft(state, draftId)
  return changes !== null && storedDraft !== undefined && includesChanges(storedDraft, changes)
}

/** `onSave` receives the changes of applyDraftChanges. `renderHeading(text)` precedes the fields. */
export function DraftForm ({ title, draft, hasTextField, renderHeading, headerButton, isDisabled, onSave }) {
  const { goBack } = useAppNavigation()
  const isFocused = useIsScreenFocused()
  const fields = useSelector(selectFields)
  const textInputRef = useRef(null)
  const [text, setText] = useState(draft.text ?? '')
  const [values, setValues] = useState(draft)
  const [showsTextError, setShowsTextError] = useState(false)
  const [submittedChanges, setSubmittedChanges] = useState(null)
  const isSaved = useSelector(state => selectIsStored(state, { draftId: draft.id, changes: submittedChanges }))

  const changes = { ...(hasTextField && { text }), ...findCopyChanges({ fields, values, baselines: [draft] }) }
  const textError = hasTextField ? getTextError(text) : null
  const requestClose = useDiscardGuard({ hasChanges: !includesChanges(draft, changes) })

  useEffect(() => {
    if (isSaved && isFocused) goBack()
  }, [goBack, isFocused, isSaved])

  function saveChanges () {
    setShowsTextError(true)
    if (textError) return textInputRef.current.focus()
    // The keyboard would cover the toast of a failure.
    Keyboard.dismiss()
    const keptChanges = { ...changes, isKept: true }
    setSubmittedChanges(keptChanges)
    onSave(keptChanges)
  }

  return (
    <Screen avoidsKeyboard testID='draft-form'>
      <ScreenHeader title={title} leadingButton={{ icon: 'close', label: 'Cancel editing', onPress: requestClose }}>
        {headerButton}
      </ScreenHeader>
      <ScrollContent>
        {hasTextField && (
          <TextField
            ref={textInputRef}
            label='Record'
            placeholder='Artist, title, label…'
            value={text}
            errorMessage={showsTextError ? textError : null}
            autoFocus={draft.text === null}
            autoCorrect={false}
            enterKeyHint='done'
            onChangeText={setText}
          />
        )}
        {renderHeading(text)}
        <CopyForm values={values} onChange={setValues} />
      </ScrollContent>
      <BottomBar>
        <Button
          variant='primary'
          label={draft.isKept ? 'Save' : 'Keep to add'}
          isDisabled={isDisabled || hasFieldErrors(values)}
          onPress={saveChanges}
        />
      </BottomBar>
    </Screen>
  )
}
