// Keeps a draft and the action that sends it in step. The action has the draft's id, and is planned from the draft.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { hasChanges } from '#core/entities/assignments.js'
import { selectPendingActions } from '#core/entities/list-selectors.js'
import { selectDrafts, selectHasSynced, selectStoredTables } from '#core/entities/selectors.js'
import { addToGroup } from '#core/runtime/arrays.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { findMissingValues, pickFilledValues } from './steps.js'

const getDraftVersion = weakMapMemoize(({ release, isDuplicateConfirmed, folderId, rating, fieldValues, instanceId }) =>
  JSON.stringify([release?.id, isDuplicateConfirmed, folderId, rating, fieldValues, instanceId]))

// The backend answers a key with any copy that has appeared since its first use, so a further copy needs another key.
function getIdempotencyKey ({ id, release, isDuplicateConfirmed }) {
  return `${id}:${release.id}${isDuplicateConfirmed ? ':duplicate' : ''}`
}

// The value of a field that was deleted on the website could be neither saved nor edited.
function selectDraftValues (state, { rating, fieldValues }) {
  const isDeleted = ({ fieldId }) => selectHasSynced(state) && !selectStoredTables(state).fields.has(fieldId)
  return pickFilledValues({ rating, fieldValues: fieldValues.filter(fieldValue => !isDeleted(fieldValue)) })
}

/** Returns the CopyChanges that `copy` needs to match `draft`. Without `copy`, those are all values. */
function selectMissingValues (state, { draft, copy }) {
  const changes = { ...selectDraftValues(state, draft), folderId: draft.folderId }
  return copy ? findMissingValues({ copy, changes }) : changes
}

/** Returns the plan of what remains to be sent of `draft`, which has a release, or null. */
export function planDraft (state, draft) {
  const { id, release, isDuplicateConfirmed, folderId, instanceId = null } = draft
  const origin = { draftId: id, draftVersion: getDraftVersion(draft), idempotencyKey: getIdempotencyKey(draft) }
  const plan = { ...origin, id, releaseId: release.id, isDuplicateConfirmed, folderId, instanceId }
  if (instanceId === null) return { ...plan, kind: 'addCollection', changes: selectDraftValues(state, draft) }
  const copy = selectStoredTables(state).collectionItems.get(instanceId)
  const changes = selectMissingValues(state, { draft, copy })
  return hasChanges(changes) ? { ...plan, kind: 'editCollection', changes, isPartOfAdd: true } : null
}

/** The actions whose draft was changed or removed after they were planned, except those that are being sent. */
export const selectOutdatedDraftActions = createAccountSelector(
  [selectPendingActions, selectDrafts],
  (actions, drafts) => actions.filter(({ draftId, draftVersion, state }) => {
    if (!draftId || state === 'queued') return false
    return !drafts.has(draftId) || getDraftVersion(drafts.get(draftId)) !== draftVersion
  })
)

/** Returns `action` with the current values of its draft, or null. Another key needs the user's request again. */
function selectUpdatedDraftAction (state, action) {
  const draft = selectDrafts(state).get(action.draftId)
  const plan = draft?.release && planDraft(state, draft)
  return plan?.idempotencyKey === action.idempotencyKey ? { ...action, ...plan } : null
}

export function selectDraftActionSuccessors (state) {
  return new Map(selectOutdatedDraftActions(state).map(action => [action, selectUpdatedDraftAction(state, action)]))
}

/** Like an action, a draft that was sent loses the values that a later write assigns. */
function omitSupersededValues (draft, { instanceId, changes }) {
  const rating = changes.rating === undefined ? draft.rating : 0
  const isSameCopy = instanceId !== null && instanceId === draft.instanceId
  if (!isSameCopy) return rating === draft.rating ? draft : { ...draft, rating }
  const assignedFieldIds = (changes.fieldValues ?? []).map(({ fieldId }) => fieldId)
  const fieldValues = draft.fieldValues.filter(({ fieldId }) => !assignedFieldIds.includes(fieldId))
  return { ...draft, rating, fieldValues, folderId: changes.folderId ?? draft.folderId }
}

function groupNewCopyWrites (state) {
  const { pendingActions: storedActions } = selectStoredTables(state)
  const writesByReleaseId = new Map()
  for (const action of selectPendingActions(state)) {
    const { id, kind, changes, draftId, createdAt, instanceId } = action
    const hasCopyChanges = kind === 'editCollection' || (kind === 'addCollection' && changes !== undefined && !draftId)
    // An add becomes a write to a copy when it gets its instanceId.
    const isNew = storedActions.get(id)?.createdAt !== createdAt || storedActions.get(id).instanceId !== instanceId
    if (hasCopyChanges && isNew) addToGroup(writesByReleaseId, action.releaseId, action)
  }
  return writesByReleaseId
}

function linkCopy (draft, { releaseId, instanceId } = {}) {
  const isNewLink = Boolean(instanceId) && !draft.instanceId && releaseId === draft.release.id
  return isNewLink ? { ...draft, instanceId } : draft
}

function updateSentDrafts (state, copiesByDraftId) {
  const actionsByDraftId = new Map(selectPendingActions(state).map(action => [action.draftId, action]))
  const isSent = ({ id, instanceId }) => Boolean(instanceId) || actionsByDraftId.has(id) || copiesByDraftId.has(id)
  const writesByReleaseId = groupNewCopyWrites(state)
  return [...selectDrafts(state).values()].filter(draft => draft.release && isSent(draft)).map(draft => {
    const action = actionsByDraftId.get(draft.id)
    // Only the action has the instanceId if the commit of the check that found the copy has failed.
    const linkedDraft = linkCopy(draft, copiesByDraftId.get(draft.id) ?? action)
    const isLater = write => !action || write.createdAt > action.createdAt
    return (writesByReleaseId.get(draft.release.id) ?? []).filter(isLater).reduce(omitSupersededValues, linkedDraft)
  })
}

/**
 * Returns what the commit of `changes` does to the drafts. `copiesByDraftId` has the copies that it confirms as added.
 * A draft ends when its copy holds all its values, or when the user removes that copy.
 */
export function createDraftChanges ({ state, changes: { remove = {}, upsert = {} }, copiesByDraftId = new Map() }) {
  const { drafts: storedDrafts, collectionItems } = selectStoredTables(state)
  function hasEnded (draft) {
    const upsertedCopy = upsert.collectionItems?.find(item => item.instanceId === draft.instanceId)
    const copy = upsertedCopy ?? collectionItems.get(draft.instanceId)
    if (!copy) return false
    return remove.collectionItems?.includes(copy.instanceId) || !hasChanges(selectMissingValues(state, { draft, copy }))
  }
  const drafts = storedDrafts.size > 0 ? updateSentDrafts(state, copiesByDraftId) : []
  const removedIds = drafts.filter(hasEnded).map(({ id }) => id)
  const changedDrafts = drafts.filter(draft => draft !== storedDrafts.get(draft.id) && !removedIds.includes(draft.id))
  return { removedIds, changedDrafts }
}
