// A row of the To add list, with the control that settles what its draft is waiting for.

import { memo } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { needsLookup } from '#core/drafts/records.js'
import { draftActions } from '#core/drafts/slice.js'
import { Chip } from '#views/components/chip.jsx'
import { Icon } from '#views/components/icon.jsx'
import { FolderPickerSheet } from '#views/sheets/folder-picker-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { getDraftTitle } from '#views/text/drafts.js'

import { DraftRow, RemoveDraftButton } from './draft-row.jsx'
import { useDraftActions } from './use-draft-actions.js'
import { useDraftStatusLine } from './use-draft-text.js'

/** Returns `{ label, onPress }`, or undefined when the draft needs nothing from the user. */
function useNextStep ({ draft, status, errorCode }) {
  const dispatch = useDispatch()
  const isOnline = useSelector(selectCanWrite)
  const { openSheet } = useSheet()
  const { editDraft, findRelease } = useDraftActions(draft.id)
  const hasLookupFailed = isOnline && errorCode !== null && needsLookup(draft)
  if (hasLookupFailed) return { label: 'Retry', onPress: () => dispatch(draftActions.retryLookups()) }

  const findStep = { label: 'Find', onPress: () => findRelease(draft.text) }
  const confirmStep = { label: 'Add anyway', onPress: () => editDraft({ isDuplicateConfirmed: true }) }
  const pickFolder = () => openSheet(<FolderPickerSheet onChange={folderId => editDraft({ folderId })} />)
  const keepDraft = () => dispatch(draftActions.keepDraft({ code: draft.code, createdAt: draft.createdAt }))
  const stepsByStatus = {
    text: findStep,
    unmatched: findStep,
    ambiguous: { ...findStep, label: 'Choose' },
    owned: confirmStep,
    repeated: confirmStep,
    folderMissing: { label: 'Folder', onPress: pickFolder },
    scanned: { label: 'Keep', onPress: keepDraft }
  }
  return stepsByStatus[status]
}

export const DraftListRow = memo(function DraftListRow (entry) {
  const { draft } = entry
  const statusLine = useDraftStatusLine(entry)
  const nextStep = useNextStep(entry)
  if (!nextStep) {
    const chevron = <Icon name='chevronRight' color='textTertiary' size={14} />
    return <DraftRow draft={draft} statusLine={statusLine} trailingIcon={chevron} />
  }
  const controls = (
    <>
      <Chip aria-label={`${nextStep.label}: ${getDraftTitle(draft)}`} {...nextStep} />
      {!draft.isKept && <RemoveDraftButton draft={draft} />}
    </>
  )
  return <DraftRow draft={draft} statusLine={statusLine} controls={controls} />
})
