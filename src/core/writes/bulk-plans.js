// Turns a bulk command into `{ operation, plans, unchangedCount }`, with one plan for each item that needs a request.

import { hasChanges, omitEmptyChanges } from '#core/entities/assignments.js'
import {
  selectCollectionItems, selectFailedActions, selectPendingActions, selectSummaries, selectWantItems
} from '#core/entities/list-selectors.js'
import { selectDrafts } from '#core/entities/selectors.js'
import { createSummaryRecord } from '#core/entities/summaries.js'
import { addToGroup } from '#core/runtime/arrays.js'
import { planDraft } from './draft-writes.js'
import { planRetry } from './new-actions.js'
import { planEditCopy, planEditWant, planRemoveCopy, planRemoveWant } from './plans.js'
import { selectAttempts, selectDraftWriteStates } from './selectors.js'
import { omitHeldValues } from './settlement.js'

/** Leaves out the items that have left the list, or whose add is not confirmed. */
function planListedItems (state, { itemIds, planItem }) {
  const summaries = selectSummaries(state)
  return Array.from(new Set(itemIds), planItem)
    .filter(plan => plan && !plan.errorCode && summaries.has(plan.releaseId))
    .map(plan => ({ ...plan, release: summaries.get(plan.releaseId) }))
}

// A value that an unsettled write would change stays in the plan, so that it supersedes that write.
function omitUnchangedValues (state, allPlans) {
  const tables = { collectionItems: selectCollectionItems(state), wantItems: selectWantItems(state) }
  const unsettledActions = selectPendingActions(state).concat(selectAttempts(state).map(attempt => attempt.action))
  const actionsByReleaseId = new Map()
  // Without its draftId, the add of a draft assigns its rating too.
  for (const { draftId, ...action } of unsettledActions) addToGroup(actionsByReleaseId, action.releaseId, action)
  const plans = allPlans
    .map(plan => omitHeldValues({ action: plan, tables, otherActions: actionsByReleaseId.get(plan.releaseId) ?? [] }))
    .filter(Boolean)
  return { plans, unchangedCount: allPlans.length - plans.length }
}

export function planEditCopies (state, { instanceIds, changes }) {
  const planItem = instanceId => planEditCopy(state, { instanceId, changes })
  const plans = planListedItems(state, { itemIds: instanceIds, planItem })
  const isMove = !hasChanges(omitEmptyChanges({ ...changes, folderId: undefined }))
  return { operation: isMove ? 'move' : 'edit', ...omitUnchangedValues(state, plans) }
}

export function planEditWants (state, { releaseIds, changes }) {
  const planItem = releaseId => planEditWant(state, { releaseId, changes })
  return { operation: 'edit', ...omitUnchangedValues(state, planListedItems(state, { itemIds: releaseIds, planItem })) }
}

export function planRemoveCopies (state, { instanceIds }) {
  const planItem = instanceId => planRemoveCopy(state, { instanceId })
  return { operation: 'remove', plans: planListedItems(state, { itemIds: instanceIds, planItem }) }
}

export function planRemoveWants (state, { releaseIds }) {
  const planItem = releaseId => planRemoveWant(state, { releaseId })
  return { operation: 'remove', plans: planListedItems(state, { itemIds: releaseIds, planItem }) }
}

export function planAddDrafts (state, { draftIds }) {
  const writeStates = selectDraftWriteStates(state)
  const canBeSent = draft => draft?.release && writeStates.get(draft.id)?.state !== 'queued'
  const drafts = Array.from(new Set(draftIds), draftId => selectDrafts(state).get(draftId)).filter(canBeSent)
  const plans = drafts.flatMap(draft => {
    const plan = planDraft(state, draft)
    return plan ? { ...plan, release: createSummaryRecord(draft.release), isRetry: writeStates.has(draft.id) } : []
  })
  return { operation: 'add', plans }
}

export function planRetries (state, { ids }) {
  const retriedIds = new Set(ids)
  return { operation: 'mixed', plans: selectFailedActions(state).filter(({ id }) => retriedIds.has(id)).map(planRetry) }
}
