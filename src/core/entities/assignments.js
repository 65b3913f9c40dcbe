// Describes a PendingAction as assignments of values to targets, such as one field of one copy. The rules for
// superseding, ordering and settling writes compare assignments, so they are the same for every kind of action.

import { findCopies } from './copies.js'
import { getFieldValue } from './fields.js'

/** @typedef {{ target: string, value: *, isApplied: (tables: object) => boolean }} Assignment */

const getFolderTarget = ({ instanceId }) => `copy ${instanceId} folder`
const getFieldTarget = ({ instanceId }, { fieldId }) => `copy ${instanceId} field ${fieldId}`
const getRatingTarget = ({ releaseId }) => `release ${releaseId} rating`
const getWantTarget = ({ releaseId }) => `release ${releaseId} want`

const normalizeText = text => (text ?? '').replaceAll('\r\n', '\n').trim()

/** The catalogue may trim a text or change its line breaks. */
export function areTextsEqual (firstText, secondText) {
  return normalizeText(firstText) === normalizeText(secondText)
}

export function isWantlistAction ({ kind }) {
  return kind === 'addWant' || kind === 'removeWant'
}

/** Returns the copies of the release that have appeared since the user asked for the add `action`. */
export function findNewCopies ({ tables: { collectionItems }, action: { releaseId, knownInstanceIds } }) {
  return findCopies({ collectionItems, releaseId }).filter(item => !knownInstanceIds.includes(item.instanceId))
}

function isWantStored ({ tables, action: { releaseId, notes, rating } }) {
  const item = tables.wantItems.get(releaseId)
  return item !== undefined && (!notes || areTextsEqual(item.notes, notes)) && (!rating || item.rating === rating)
}

function listEditAssignments (action) {
  const { folderId, rating, fieldValues = [] } = action.changes
  const createAssignment = (target, value, hasValue) => ({
    target,
    value,
    isApplied ({ collectionItems }) {
      const item = collectionItems.get(action.instanceId)
      return item !== undefined && hasValue(item)
    }
  })
  const createFieldAssignment = ({ fieldId, value }) => {
    const hasValue = item => areTextsEqual(getFieldValue(item, { id: fieldId }), value)
    return createAssignment(getFieldTarget(action, { fieldId }), value, hasValue)
  }
  return [
    createAssignment(getFolderTarget(action), folderId, item => item.folderId === folderId),
    createAssignment(getRatingTarget(action), rating, item => item.rating === rating),
    ...fieldValues.map(createFieldAssignment)
  ].filter(({ value }) => value !== undefined)
}

const ASSIGNMENT_BUILDERS = {
  addCollection: action => [{
    target: `release ${action.releaseId} new copy`,
    value: true,
    isApplied: tables => findNewCopies({ tables, action }).length > 0
  }],
  removeCollection: ({ instanceId }) =>
    [{ target: `copy ${instanceId}`, value: false, isApplied: tables => !tables.collectionItems.has(instanceId) }],
  editCollection: listEditAssignments,
  addWant: action =>
    [{ target: getWantTarget(action), value: true, isApplied: tables => isWantStored({ tables, action }) }],
  removeWant: action =>
    [{ target: getWantTarget(action), value: false, isApplied: tables => !tables.wantItems.has(action.releaseId) }]
}

/** @returns {Assignment[]} */
export function listAssignments (action) {
  return ASSIGNMENT_BUILDERS[action.kind](action)
}

/** Returns `action` without its assignments to `targets`, a Set: itself if it has none, or null if none remains. */
export function omitTargets (action, targets) {
  const assignments = listAssignments(action)
  const remainingCount = assignments.filter(({ target }) => !targets.has(target)).length
  if (remainingCount === assignments.length) return action
  if (remainingCount === 0) return null

  const { folderId, rating, fieldValues } = action.changes
  const changes = omitEmptyChanges({
    folderId: targets.has(getFolderTarget(action)) ? undefined : folderId,
    rating: targets.has(getRatingTarget(action)) ? undefined : rating,
    fieldValues: fieldValues?.filter(fieldValue => !targets.has(getFieldTarget(action, fieldValue)))
  })
  return { ...action, changes }
}

export function omitEmptyChanges ({ folderId, rating, fieldValues }) {
  const entries = Object.entries({ folderId, rating, fieldValues })
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined && value.length !== 0))
}
