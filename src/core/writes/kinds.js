// What each kind of PendingAction sends.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { api } from '#core/api/api.js'

function listEditedProperties ({ fieldValues = [], ...properties }) {
  return [...Object.keys(properties), ...fieldValues.map(({ fieldId }) => fieldId)]
}

export function isEditOverwritten (failedAction, { instanceId, changes }) {
  return failedAction.kind === 'editCollection' && failedAction.instanceId === instanceId &&
    listEditedProperties(failedAction.changes).every(property => listEditedProperties(changes).includes(property))
}

const isWantlistAction = ({ kind }) => kind === 'addWant' || kind === 'removeWant'

/** `isObsolete(failedAction, action)` tells whether the success of `action` settles a failed one on its release. */
export const WRITE_KINDS = {
  addCollection: {
    createRequest: ({ id, releaseId, folderId }) => api.addCopy({ idempotencyKey: id, releaseId, folderId }),
    isObsolete: ({ kind, error }) => kind === 'addCollection' && error === ERROR_CODES.notFound,
    successNotificationType: 'copyAdded'
  },
  removeCollection: {
    createRequest: api.removeCopy,
    // A copy that a failed add did not know is the one that it created.
    isObsolete: (failedAction, { instanceId }) =>
      failedAction.kind === 'addCollection'
        ? !failedAction.knownInstanceIds.includes(instanceId)
        : failedAction.instanceId === instanceId,
    successNotificationType: 'copyRemoved'
  },
  editCollection: {
    createRequest: api.editCopy,
    isObsolete: isEditOverwritten,
    successNotificationType: 'copyEdited'
  },
  addWant: {
    createRequest: api.addWant,
    isObsolete: isWantlistAction,
    successNotificationType: 'wantAdded'
  },
  removeWant: {
    createRequest: api.removeWant,
    isObsolete: isWantlistAction,
    // Its notification carries Undo and is shown with the optimistic update.
    successNotificationType: null
  }
}
