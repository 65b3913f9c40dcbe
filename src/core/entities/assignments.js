// Describes a PendingAction as assignments of values to targets, such as one field of one copy. The rules for
// superseding, ordering and settling writes compare assignments, so they are the same for every kind of action.

import { findCopies } from './copies.js'
import { getFieldValue } from './fields.js'

/** @typedef {{ target: string, value: *, isApplied: (tables: object) => boolean }} Assignment */

const getNewCopyTarget = ({ draftId, releaseId }) => draftId ? `draft ${draftId}` : `release ${releaseId} new copy`
const getFolderTarget = ({ instanceId }) => `copy ${instanceId} folder`
const getFieldTarget = ({ instanceId }, { fieldId }) => `copy ${instanceId} field ${fieldId}`
const getRatingTarget = ({ releaseId }) => `release ${releaseId} rating`
const getWantTarget = ({ releaseId }) => `release ${releaseId} want`
const getWantNotesTarget = action => `${getWantTarget(action)} notes`
const getWantRatingTarget = action => `${getWantTarget(action)} rating`

const normalizeText = text => (text ?? '').replaceAll('\r\n', '\n').trim()

/** The catalogue may trim a text or change its line breaks. */
export function areTextsEqual (firstText, secondText) {
  return normalizeText(firstText) === normalizeText(secondText)
}

export function hasFieldValue (item, { fieldId, value }) {
  return areTextsEqual(getFieldValue(item, { id: fieldId }), value)
}

export const isWantlistAction = ({ kind }) => kind === 'addWant' || kind === 'editWant' || kind === 'removeWant'
export const isEditAction = ({ kind }) => kind === 'editCollection' || kind === 'editWant'

/** Returns the copy that the add `action` has most likely created, among those that its `knownInstanceIds` lack. */
export function findNewCopy ({ tables: { collectionItems }, action }) {
  const { releaseId, folderId, knownInstanceIds, draftId } = action
  if (!knownInstanceIds) return undefined
  // The values of a draft would overwrite those of a copy from the website.
  const canBeClaimed = item => !draftId || item.fieldValues.length === 0
  const newCopies = findCopies({ collectionItems, releaseId })
    .filter(item => !knownInstanceIds.includes(item.instanceId) && canBeClaimed(item))
    .sort((first, second) => second.instanceId - first.instanceId)
  return newCopies.find(item => item.folderId === folderId) ?? newCopies[0]
}

/** Each of `values` is `{ target, value, hasValue }`, where `hasValue` receives the result of `findItem(tables)`. */
function listValueAssignments (findItem, values) {
  return values.filter(({ value }) => value !== undefined).map(({ target, value, hasValue }) => ({
    target,
    value,
    isApplied (tables) {
      const item = findItem(tables)
      return item !== undefined && hasValue(item)
    }
  }))
}

function listCopyAssignments (action, { folderId, rating, fieldValues = [] }) {
  return listValueAssignments(tables => tables.collectionItems.get(action.instanceId), [
    { target: getFolderTarget(action), value: folderId, hasValue: item => item.folderId === folderId },
    { target: getRatingTarget(action), value: rating, hasValue: item => item.rating === rating },
    ...fieldValues.map(entry =>
      ({ target: getFieldTarget(action, entry), value: entry.value, hasValue: item => hasFieldValue(item, entry) }))
  ])
}

/** An add sends only the values that are not empty. */
export function getWantChanges ({ changes, notes, rating }) {
  return changes ?? omitEmptyChanges({ notes: notes || undefined, rating: rating || undefined })
}

function listWantAssignments (action) {
  const { notes, rating } = getWantChanges(action)
  return listValueAssignments(tables => tables.wantItems.get(action.releaseId), [
    { target: getWantNotesTarget(action), value: notes, hasValue: item => areTextsEqual(item.notes, notes) },
    { target: getWantRatingTarget(action), value: rating, hasValue: item => item.rating === rating }
  ])
}

const ASSIGNMENT_BUILDERS = {
  addCollection: action => [
    { target: getNewCopyTarget(action), value: true, isApplied: tables => Boolean(findNewCopy({ tables, action })) },
    // The other values have no target until the copy exists. A later rating is removed from a draft itself.
    ...listCopyAssignments(action, { rating: action.draftId ? undefined : action.changes?.rating })
  ],
  removeCollection: ({ instanceId }) =>
    [{ target: `copy ${instanceId}`, value: false, isApplied: tables => !tables.collectionItems.has(instanceId) }],
  editCollection: action => listCopyAssignments(action, action.changes),
  addWant: action => [
    { target: getWantTarget(action), value: true, isApplied: tables => tables.wantItems.has(action.releaseId) },
    ...listWantAssignments(action)
  ],
  editWant: listWantAssignments,
  removeWant: action =>
    [{ target: getWantTarget(action), value: false, isApplied: tables => !tables.wantItems.has(action.releaseId) }]
}

/** @returns {Assignment[]} The first one of an add or a removal is the existence of its item. */
export function listAssignments (action) {
  return ASSIGNMENT_BUILDERS[action.kind](action)
}

export const getTargets = assignments => new Set(assignments.map(({ target }) => target))

function omitCopyTargets (action, targets) {
  if (action.kind === 'addCollection' && targets.has(getNewCopyTarget(action))) return null
  const { folderId, rating, fieldValues } = action.changes
  const changes = omitEmptyChanges({
    folderId: targets.has(getFolderTarget(action)) ? undefined : folderId,
    rating: targets.has(getRatingTarget(action)) ? undefined : rating,
    fieldValues: fieldValues?.filter(fieldValue => !targets.has(getFieldTarget(action, fieldValue)))
  })
  return { ...action, changes }
}

// What remains of an add without its want is an edit.
function omitWantTargets (action, targets) {
  const { notes, rating } = getWantChanges(action)
  const changes = omitEmptyChanges({
    notes: targets.has(getWantNotesTarget(action)) ? undefined : notes,
    rating: targets.has(getWantRatingTarget(action)) ? undefined : rating
  })
  const isAdd = action.kind === 'addWant' && !targets.has(getWantTarget(action))
  return { ...action, notes: null, rating: 0, ...(isAdd ? changes : { kind: 'editWant', changes }) }
}

/** Returns `action` without its assignments to `targets`, a Set: itself if it has none, or null if none remains. */
export function omitTargets (action, targets) {
  const assignments = listAssignments(action)
  const remainingCount = assignments.filter(({ target }) => !targets.has(target)).length
  if (remainingCount === assignments.length) return action
  if (remainingCount === 0) return null
  return isWantlistAction(action) ? omitWantTargets(action, targets) : omitCopyTargets(action, targets)
}

/** Accepts CopyChanges or WantChanges. An empty text is a change, because it clears a value. */
export function omitEmptyChanges ({ folderId, rating, fieldValues, notes }) {
  const changes = {}
  if (folderId !== undefined) changes.folderId = folderId
  if (rating !== undefined) changes.rating = rating
  if (fieldValues?.length > 0) changes.fieldValues = fieldValues
  if (notes !== undefined) changes.notes = notes
  return changes
}

export const hasChanges = changes => Object.keys(changes).length > 0
