// The lines that describe a draft: what it is waiting for, and the values that its copy will have.

import { useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectDraftRelation } from '#core/drafts/entries.js'
import { getFieldValue, partitionFields } from '#core/entities/fields.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { selectHasSynced } from '#core/entities/selectors.js'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'
import { describeDraftStatus } from '#views/text/drafts.js'
import { joinParts } from '#views/text/labels.js'
import { describeCopies } from '#views/text/pressings.js'

/** Takes a DraftEntry, and returns the result of `describeStatus`. */
export function useDraftStatusLine ({ draft, status, errorCode }, describeStatus = describeDraftStatus) {
  const relation = useSelector(state => selectDraftRelation(state, draft))
  const isOnline = useSelector(selectCanWrite)
  const hasSynced = useSelector(selectHasSynced)
  return describeStatus({ draft, status, errorCode, relation, isOnline, hasSynced })
}

export function useDraftValuesText (draft) {
  const { otherFields } = partitionFields(useSelector(selectFields))
  const [folderAndGrades] = describeCopies(useCopyDetails([draft]))
  const fieldTexts = otherFields
    .filter(field => getFieldValue(draft, field) !== '')
    .map(field => joinParts([field.name, getFieldValue(draft, field)], ' '))
  return joinParts([folderAndGrades, draft.rating > 0 && `Rated ${draft.rating}`, ...fieldTexts])
}
