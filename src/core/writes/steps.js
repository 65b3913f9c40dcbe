// Divides an action into steps. A step is the part that one request sends, and has the shape of an action.

import { MAX_FIELD_VALUE_COUNT } from '@sleevecase/common/limits.js'

import { hasChanges, hasFieldValue, omitEmptyChanges } from '#core/entities/assignments.js'
import { findCopies } from '#core/entities/copies.js'

function countEditCalls ({ folderId, rating, fieldValues = [] } = {}) {
  return fieldValues.length + Number(folderId !== undefined || rating !== undefined)
}

/** The backend reads a release's copies before it adds one. */
const CALL_COUNTERS = {
  addCollection: ({ changes }) => 2 + countEditCalls(changes),
  editCollection: ({ changes }) => countEditCalls(changes),
  addWant: ({ notes, rating }) => notes || rating ? 2 : 1
}

export function countCatalogueCalls (action) {
  return CALL_COUNTERS[action.kind]?.(action) ?? 1
}

/** A rejection of such a step can follow an applied part. */
export function hasSeveralWrites (step) {
  return step.kind !== 'addCollection' && countCatalogueCalls(step) > 1
}

/** An add is sent without its values. */
function createAddStep ({ tables: { collectionItems }, action: { changes, ...step } }) {
  if (!step.draftId) return step
  // Another draft of the release may have added a copy since this one was planned.
  const copies = findCopies({ collectionItems, releaseId: step.releaseId })
  return { ...step, knownInstanceIds: copies.map(item => item.instanceId) }
}

export function createNextStep ({ tables, action }) {
  if (action.kind === 'addCollection') return createAddStep({ tables, action })
  const fieldValues = action.changes?.fieldValues ?? []
  if (fieldValues.length <= MAX_FIELD_VALUE_COUNT) return action
  return { ...action, changes: { fieldValues: fieldValues.slice(0, MAX_FIELD_VALUE_COUNT) } }
}

/** Returns the CopyChanges of a new copy. A rating of 0 would clear that of the release's other copies. */
export function pickFilledValues ({ rating, fieldValues = [] }) {
  const filledValues = fieldValues.filter(({ value }) => value.trim() !== '')
  return omitEmptyChanges({ rating: rating || undefined, fieldValues: filledValues })
}

export function findMissingValues ({ copy, changes: { folderId, rating, fieldValues } }) {
  return omitEmptyChanges({
    folderId: folderId === copy.folderId ? undefined : folderId,
    rating: rating === copy.rating ? undefined : rating,
    fieldValues: fieldValues?.filter(fieldValue => !hasFieldValue(copy, fieldValue))
  })
}

function getAddedValues ({ action: { draftId, folderId, attemptedFolderIds = [], changes = {} }, copy }) {
  if (draftId) return { ...changes, folderId }
  // An earlier attempt used the folder that was chosen then. A copy from the website keeps its folder and values.
  return {
    folderId: attemptedFolderIds.includes(copy.folderId) ? folderId : undefined,
    rating: changes.rating,
    fieldValues: changes.fieldValues?.filter(({ fieldId }) => hasFieldValue(copy, { fieldId, value: '' }))
  }
}

/** Returns the edit that remains of the add `action` once its `copy` is known, or null. */
export function createFollowUpEdit ({ action, copy }) {
  const changes = findMissingValues({ copy, changes: getAddedValues({ action, copy }) })
  if (!hasChanges(changes)) return null
  const { instanceId, folderId } = copy
  return { ...action, kind: 'editCollection', instanceId, folderId, changes, isPartOfAdd: true }
}
