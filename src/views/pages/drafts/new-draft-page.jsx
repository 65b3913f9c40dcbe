// Writes down a record as a line of text, to be found later.

import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { createDraft } from '#core/drafts/records.js'
import { selectDraft, selectIsDraftListFull } from '#core/drafts/selectors.js'
import { draftActions } from '#core/drafts/slice.js'
import { selectLastFolderId } from '#core/folders/selectors.js'
import { folderActions } from '#core/folders/slice.js'
import { Notice } from '#views/components/notice.jsx'
import { useServices } from '#views/hooks/use-services.js'
import { FULL_LIST_NOTICE } from '#views/text/drafts.js'

import { DraftForm } from './draft-form.jsx'

export function NewDraftPage () {
  const dispatch = useDispatch()
  const { createRandomId } = useServices()
  const folderId = useSelector(selectLastFolderId)
  const [draft] = useState(() => createDraft({ id: createRandomId(), folderId, isKept: false }))
  const isListFull = useSelector(state => selectIsDraftListFull(state) && !selectDraft(state, draft.id))

  function saveDraft (changes) {
    if (changes.folderId) dispatch(folderActions.rememberFolder(changes))
    dispatch(draftActions.createDraft({ ...draft, ...changes }))
  }
  return (
    <DraftForm
      hasTextField
      title='Write down'
      draft={draft}
      renderHeading={() => isListFull && <Notice {...FULL_LIST_NOTICE} />}
      isDisabled={isListFull}
      onSave={saveDraft}
    />
  )
}
