// Turns a user's write into the properties of a PendingAction, or into null when the lists already reflect it,
// as after the first tap of a double tap. A plan with an `id` replaces that failed action.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { findCopies } from '#core/entities/copies.js'
import {
  selectCollectionItems, selectFailedActions, selectQueuedActions, selectWantItems
} from '#core/entities/list-selectors.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { isEditOverwritten } from './kinds.js'

function findFailedActions (state, { kind, releaseId, instanceId = null }) {
  return selectFailedActions(state)
    .filter(action => action.kind === kind && action.releaseId === releaseId && action.instanceId === instanceId)
}

export function planAddCopy (state, { releaseId, folderId = UNCATEGORIZED_FOLDER_ID }) {
  const kind = 'addCollection'
  if (selectQueuedActions(state).some(action => action.kind === kind && action.releaseId === releaseId)) return null
  const copies = findCopies({ collectionItems: selectCollectionItems(state), releaseId })
  const knownInstanceIds = copies.map(item => item.instanceId)
  // A failed add may have been applied. Until the user has seen a new copy, adding again reuses its idempotency key.
  const hasNewCopy = action => knownInstanceIds.some(instanceId => !action.knownInstanceIds.includes(instanceId))
  const failedAction = findFailedActions(state, { kind, releaseId })
    .find(action => action.error !== ERROR_CODES.notFound && !hasNewCopy(action))
  return { id: failedAction?.id, kind, releaseId, folderId, knownInstanceIds }
}

function planCopyWrite (state, { kind, instanceId }) {
  const item = selectCollectionItems(state).get(instanceId)
  if (instanceId < 0) return { kind, releaseId: -instanceId, errorCode: APP_ERROR_CODES.writePending }
  return item ? { kind, instanceId, releaseId: item.releaseId, folderId: item.folderId } : null
}

export function planRemoveCopy (state, { instanceId }) {
  const plan = planCopyWrite(state, { kind: 'removeCollection', instanceId })
  return plan && { ...plan, id: findFailedActions(state, plan)[0]?.id }
}

export function planEditCopy (state, { instanceId, changes: { folderId, rating, fieldValues } }) {
  const kind = 'editCollection'
  const entries = Object.entries({ folderId, rating, fieldValues })
    .filter(([, value]) => value !== undefined && value.length !== 0)
  if (entries.length === 0) return null
  const plan = planCopyWrite(state, { kind, instanceId })
  if (!plan) return { kind, releaseId: null, errorCode: ERROR_CODES.notFound }
  const changes = Object.fromEntries(entries)
  const failedAction = selectFailedActions(state).find(action => isEditOverwritten(action, { instanceId, changes }))
  return { ...plan, changes, id: failedAction?.id }
}

export function planAddWant (state, { releaseId, notes }) {
  if (selectWantItems(state).has(releaseId)) return null
  const [failedAction] = findFailedActions(state, { kind: 'addWant', releaseId })
  return { id: failedAction?.id, kind: 'addWant', releaseId, notes: notes ?? failedAction?.notes ?? null }
}

export function planRemoveWant (state, { releaseId }) {
  const item = selectWantItems(state).get(releaseId)
  if (!item) return null
  const [failedAction] = findFailedActions(state, { kind: 'removeWant', releaseId })
  return { id: failedAction?.id, kind: 'removeWant', releaseId, notes: item.notes }
}
