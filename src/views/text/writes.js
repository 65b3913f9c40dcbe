// Describes a write that is not settled: what is known of it, which copy it concerns and what Retry would write.

import { MAX_RATING } from '@sleevecase/common/limits.js'

import { getWantChanges, isEditAction, isWantlistAction } from '#core/entities/assignments.js'
import { getFieldValue } from '#core/entities/fields.js'
import { selectCopyFields, selectFields, selectFolders } from '#core/entities/list-selectors.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { isolateText } from '#core/text/direction.js'
import { SAFE_TEXT_LENGTH } from '#core/writes/attempts.js'

import { formatQuantity } from './counts.js'
import { formatDate } from './dates.js'
import { getErrorMessage } from './error-messages.js'
import { DELETED_FIELD_NAME, getFolderName, joinParts } from './labels.js'

const TITLES = {
  addCollection: { rejected: 'Not added to your collection', unconfirmed: 'Add to collection not confirmed' },
  removeCollection: { rejected: 'Not removed from your collection', unconfirmed: 'Removal of copy not confirmed' },
  editCollection: { rejected: 'Changes to your copy not saved', unconfirmed: 'Changes to your copy not confirmed' },
  addWant: { rejected: 'Not added to your wantlist', unconfirmed: 'Add to wantlist not confirmed' },
  editWant: { rejected: 'Changes to your want not saved', unconfirmed: 'Changes to your want not confirmed' },
  removeWant: { rejected: 'Not removed from your wantlist', unconfirmed: 'Removal from wantlist not confirmed' }
}
const CLEARED_VALUE = 'Cleared'
const UNKNOWN_OUTCOME_MESSAGE = 'Discogs may or may not have the change.'
export const CHECKING_MESSAGE = 'Checking with Discogs. This can take a minute.'
export const WAITING_MESSAGE = `${UNKNOWN_OUTCOME_MESSAGE} Sleevecase checks when it can.`

const formatRating = rating => rating > 0 ? `${rating} of ${MAX_RATING}` : CLEARED_VALUE

function getWrittenChanges (action) {
  if (action.kind === 'addWant') return getWantChanges(action)
  return action.kind === 'addCollection' ? { ...action.changes, folderId: action.folderId } : action.changes ?? {}
}

/** Returns a `{ label, value }` row for each value that `action` writes. */
export function selectWrittenValues (state, action) {
  const { folderId, notes, rating, fieldValues = [] } = getWrittenChanges(action)
  const getFieldName = fieldId => selectFields(state).find(({ id }) => id === fieldId)?.name ?? DELETED_FIELD_NAME
  return [
    folderId !== undefined && { label: 'Folder', value: getFolderName({ folders: selectFolders(state), folderId }) },
    notes !== undefined && { label: 'Notes', value: notes || CLEARED_VALUE },
    rating !== undefined && { label: 'Rating', value: formatRating(rating) },
    ...fieldValues.map(({ fieldId, value }) => ({ label: getFieldName(fieldId), value: value || CLEARED_VALUE }))
  ].filter(Boolean)
}

/** Tells the copy of `action` from the others of its release. Returns '' for an action without a copy. */
export function selectCopyDescription (state, { instanceId }) {
  if (instanceId === null) return ''
  const item = selectStoredTables(state).collectionItems.get(instanceId)
  if (!item) return 'This copy is no longer in your collection.'
  const folderName = getFolderName({ folders: selectFolders(state), folderId: item.folderId })
  const mediaCondition = getFieldValue(item, selectCopyFields(state).mediaCondition)
  return joinParts([`The copy in ${isolateText(folderName)}`, mediaCondition, `added ${formatDate(item.dateAdded)}`])
}

// Part of an edit may be saved already, so the title names only what is not.
function selectTitle (state, action) {
  const { kind, changes, isUnconfirmed } = action
  const labels = isEditAction(action) && changes ? selectWrittenValues(state, action).map(({ label }) => label) : []
  if (labels.length === 0) return TITLES[kind][isUnconfirmed ? 'unconfirmed' : 'rejected']
  return `${joinParts(labels, ', ')} not ${isUnconfirmed ? 'confirmed' : 'saved'}`
}

function getUnconfirmedMessage (action) {
  if (action.state === 'queued') return CHECKING_MESSAGE
  return isWantlistAction(action) ? `${UNKNOWN_OUTCOME_MESSAGE} It is safe to retry.` : WAITING_MESSAGE
}

// After a lost reply, the action's own error does not explain why its text is not saved.
function selectHasCutText (state, { instanceId, changes }) {
  const item = selectStoredTables(state).collectionItems.get(instanceId)
  return item && changes?.fieldValues?.some(({ fieldId, value }) =>
    value.length > SAFE_TEXT_LENGTH && getFieldValue(item, { id: fieldId }) === value.slice(0, SAFE_TEXT_LENGTH))
}

/** `action` is an entry of selectUnsettledActions, or the `{ kind, error }` of a write that was refused. */
export function selectOutcomeText (state, action) {
  const errorCode = selectHasCutText(state, action) ? APP_ERROR_CODES.textChanged : action.error
  const message = action.isUnconfirmed ? getUnconfirmedMessage(action) : getErrorMessage(errorCode)
  return { title: selectTitle(state, action), message }
}

/** Returns, for example, "1 change not saved · 2 not confirmed". */
export function summarizeUnsettledActions (actions) {
  const unconfirmedCount = actions.filter(action => action.isUnconfirmed).length
  const rejectedCount = actions.length - unconfirmedCount
  if (rejectedCount === 0) return `${formatQuantity(unconfirmedCount, 'change')} not confirmed`
  const rejectedText = `${formatQuantity(rejectedCount, 'change')} not saved`
  return joinParts([rejectedText, unconfirmedCount > 0 && `${unconfirmedCount} not confirmed`])
}
