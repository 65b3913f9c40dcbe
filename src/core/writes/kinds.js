// What each kind of PendingAction sends and changes. The same createChanges builds the optimistic view, without
// a `response`, and the change set that is stored once the backend has confirmed the write.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { api } from '#core/api/api.js'
import { findCopies } from '#core/collection/copies.js'
import { mergeFieldValues } from '#core/collection/fields.js'
import { createListRemovals, createSummaryRecord } from '#core/releases/changes.js'

function createAdditionChanges ({ tables, action, tableName, entry: { release, ...item } }) {
  if (tables.summaries.has(action.releaseId)) return { upsert: { [tableName]: [item] } }
  // The catalogue's response to an add lacks genres and styles.
  const { genres, styles } = release?.genres.length > 0 ? release : action.release
  const summary = release ? createSummaryRecord({ ...release, genres, styles }) : action.release
  return { upsert: { [tableName]: [item], summaries: [summary] } }
}

function createEditChanges ({ tables: { collectionItems }, action: { instanceId, releaseId, changes } }) {
  const editedItems = findCopies({ collectionItems, releaseId }).flatMap(item => {
    // The catalogue keeps one rating per release, so a rating applies to every copy.
    const rating = changes.rating ?? item.rating
    if (item.instanceId !== instanceId) return rating === item.rating ? [] : { ...item, rating }
    const fieldValues = mergeFieldValues({ fieldValues: item.fieldValues, changedValues: changes.fieldValues ?? [] })
    return { ...item, rating, fieldValues, folderId: changes.folderId ?? item.folderId }
  })
  return { upsert: { collectionItems: editedItems } }
}

function listEditedProperties ({ fieldValues = [], ...properties }) {
  return [...Object.keys(properties), ...fieldValues.map(({ fieldId }) => fieldId)]
}

export function isEditOverwritten (failedAction, { instanceId, changes }) {
  return failedAction.kind === 'editCollection' && failedAction.instanceId === instanceId &&
    listEditedProperties(failedAction.changes).every(property => listEditedProperties(changes).includes(property))
}

const isWantlistAction = ({ kind }) => kind === 'addWant' || kind === 'removeWant'

/** `isObsolete(failedAction, action)` tells whether the success of `action` settles a failed action on the same release. */
export const WRITE_KINDS = {
  addCollection: {
    createRequest: ({ id, releaseId, folderId }) => api.addCopy({ idempotencyKey: id, releaseId, folderId }),
    createChanges ({ tables, action, response }) {
      const { releaseId, folderId, createdAt } = action
      const entry = response ?? { instanceId: -releaseId, releaseId, folderId, dateAdded: createdAt, rating: 0, fieldValues: [] }
      return createAdditionChanges({ tables, action, tableName: 'collectionItems', entry })
    },
    isObsolete: ({ kind, error }) => kind === 'addCollection' && error === ERROR_CODES.notFound,
    successNotificationType: 'copyAdded'
  },
  removeCollection: {
    createRequest: api.removeCopy,
    createChanges: ({ tables, action }) => ({ remove: createListRemovals({ tables, instanceIds: [action.instanceId] }) }),
    // A copy that a failed add did not know is the one that it created.
    isObsolete: (failedAction, { instanceId }) =>
      failedAction.kind === 'addCollection' ? !failedAction.knownInstanceIds.includes(instanceId) : failedAction.instanceId === instanceId,
    successNotificationType: 'copyRemoved'
  },
  editCollection: {
    createRequest: api.editCopy,
    createChanges: createEditChanges,
    isObsolete: isEditOverwritten,
    successNotificationType: 'copyEdited'
  },
  addWant: {
    createRequest: api.addWant,
    createChanges ({ tables, action, response }) {
      const entry = response ?? { releaseId: action.releaseId, dateAdded: action.createdAt, notes: action.notes }
      return createAdditionChanges({ tables, action, tableName: 'wantItems', entry })
    },
    isObsolete: isWantlistAction,
    successNotificationType: 'wantAdded'
  },
  removeWant: {
    createRequest: api.removeWant,
    createChanges: ({ tables, action }) => ({ remove: createListRemovals({ tables, wantedReleaseIds: [action.releaseId] }) }),
    isObsolete: isWantlistAction,
    // Its notification carries Undo and is shown with the optimistic update.
    successNotificationType: null
  }
}
