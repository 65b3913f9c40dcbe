// Turns a user's write into the properties of a PendingAction, or into null when the lists already reflect it,
// as after the first tap of a double tap. A plan with an `errorCode` is refused.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { hasChanges, omitEmptyChanges } from '#core/entities/assignments.js'
import { findCopies } from '#core/entities/copies.js'
import {
  selectCollectionItems, selectFailedActions, selectPendingActions, selectQueuedActions, selectWantItems
} from '#core/entities/list-selectors.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { selectReleaseAttempts } from './selectors.js'
import { pickFilledValues } from './steps.js'

function findAction (actions, { kind, releaseId }) {
  return actions.find(action => action.kind === kind && action.releaseId === releaseId)
}

export function planAddCopy (state, { releaseId, folderId = UNCATEGORIZED_FOLDER_ID, changes = {} }) {
  const plan = { kind: 'addCollection', releaseId, folderId, changes: pickFilledValues(changes) }
  if (findAction(selectQueuedActions(state), plan)) return null
  const copies = findCopies({ collectionItems: selectStoredTables(state).collectionItems, releaseId })
  const attemptedActions = selectReleaseAttempts(state, releaseId).map(attempt => attempt.action)
  const attemptedFolderIds = attemptedActions.filter(({ kind }) => kind === plan.kind).map(action => action.folderId)
  const earlierAdd = findAction(selectPendingActions(state).filter(({ draftId }) => !draftId), plan)
  const isRetry = attemptedFolderIds.length > 0 || earlierAdd !== undefined
  return { ...plan, knownInstanceIds: copies.map(item => item.instanceId), attemptedFolderIds, isRetry }
}

function planCopyWrite (state, { kind, instanceId }) {
  const item = selectCollectionItems(state).get(instanceId)
  if (instanceId < 0) return { kind, releaseId: -instanceId, errorCode: APP_ERROR_CODES.writePending }
  return item ? { kind, instanceId, releaseId: item.releaseId, folderId: item.folderId } : null
}

export function planRemoveCopy (state, { instanceId }) {
  return planCopyWrite(state, { kind: 'removeCollection', instanceId })
}

export function planEditCopy (state, { instanceId, changes: requestedChanges }) {
  const kind = 'editCollection'
  const changes = omitEmptyChanges(requestedChanges)
  if (!hasChanges(changes)) return null
  const plan = planCopyWrite(state, { kind, instanceId })
  return plan ? { ...plan, changes } : { kind, releaseId: null, errorCode: ERROR_CODES.notFound }
}

export function planAddWant (state, { releaseId, ...values }) {
  if (selectWantItems(state).has(releaseId)) return null
  const plan = { kind: 'addWant', releaseId }
  // A failed Undo holds the only copy of the want's note and rating.
  const { notes = null, rating = 0 } = { ...findAction(selectFailedActions(state), plan), ...values }
  return { ...plan, notes, rating }
}

export function planEditWant (state, { releaseId, changes: { notes, rating } }) {
  const changes = omitEmptyChanges({ notes: notes === null ? '' : notes?.trim(), rating })
  if (!hasChanges(changes)) return null
  const plan = { kind: 'editWant', releaseId, changes }
  return selectWantItems(state).has(releaseId) ? plan : { ...plan, errorCode: ERROR_CODES.notFound }
}

export function planRemoveWant (state, { releaseId }) {
  const item = selectWantItems(state).get(releaseId)
  return item ? { kind: 'removeWant', releaseId, notes: item.notes, rating: item.rating } : null
}
