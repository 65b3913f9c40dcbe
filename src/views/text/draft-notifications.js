// The toasts about the To add list, by notification type.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { selectDraft } from '#core/drafts/selectors.js'
import { draftActions } from '#core/drafts/slice.js'

import { FULL_LIST_NOTICE, formatEntryCount, getDraftTitle } from './drafts.js'
import { getErrorMessage } from './error-messages.js'
import { joinParts } from './labels.js'

const MAX_NAMED_DRAFT_COUNT = 5

function describeKeptDraft ({ draftId }, state) {
  const draft = selectDraft(state, draftId)
  return draft ? { title: 'Kept to add', message: 'Nothing is sent to Discogs until you add it.' } : null
}

function describeRepeatedDraft ({ draftId }, state) {
  const draft = selectDraft(state, draftId)
  if (!draft) return null
  const button = { label: 'Extra copy', actions: [draftActions.duplicateDraft({ id: draftId })] }
  return { title: 'Already in To add', message: getDraftTitle(draft), button }
}

function describeRemovedDrafts ({ items }, state) {
  const draftsById = new Map(items.map(draft => [draft.id, draft]))
  const drafts = [...draftsById.values()].filter(({ id }) => !selectDraft(state, id))
  if (drafts.length === 0) return null
  const subject = drafts.length === 1 ? 'Removed' : `${formatEntryCount(drafts.length)} removed`
  return {
    title: `${subject} from To add`,
    message: drafts.length <= MAX_NAMED_DRAFT_COUNT ? joinParts(drafts.map(getDraftTitle)) : '',
    button: { label: 'Undo', actions: [draftActions.restoreDrafts({ drafts })] }
  }
}

function describeFailedChange ({ errorCode }) {
  if (errorCode === ERROR_CODES.limitExceeded) return { ...FULL_LIST_NOTICE, title: 'Not kept: To add is full' }
  return { title: 'To add wasn’t changed', message: getErrorMessage(errorCode) }
}

export const DRAFT_DESCRIPTION_BUILDERS = {
  draftKept: describeKeptDraft,
  draftRepeated: describeRepeatedDraft,
  draftsRemoved: describeRemovedDrafts,
  draftChangeFailed: describeFailedChange
}
