// Settles actions and attempts by what the catalogue holds, as a sync or a read of one release's copies shows it.

import { call, put, select } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { createItemUpserts } from '#core/entities/action-changes.js'
import { isEditAction, isWantlistAction } from '#core/entities/assignments.js'
import { findCopies } from '#core/entities/copies.js'
import { selectPendingActions, selectQueuedActions } from '#core/entities/list-selectors.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { getRecentWriteId } from '#core/entities/recent-writes.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { createListRemovals } from '#core/entities/summaries.js'
import { applyChanges } from '#core/entities/tables.js'
import { isRecordStored } from '#core/repository/changes.js'
import { getNowMs } from '#core/runtime/effects.js'
import { writeActions } from './actions.js'
import { sendActionRequest } from './attempts.js'
import { returnToRun } from './bulk-outcomes.js'
import { notifySuccess } from './notifications.js'
import { selectAction, selectAttempts, selectReleaseAttempts } from './selectors.js'
import { findSettlement, mayBeApplied } from './settlement.js'
import { commitWriteState } from './storage.js'

/** Follows the confirmation of a target of `action`, whose outcome was unknown. */
function * continueAction (action) {
  const remainingAction = yield select(selectAction, action.id)
  if (!remainingAction) return yield call(notifySuccess, action)
  const hasUnsentValues = action.kind === 'addCollection' && remainingAction.state === 'failed'
  if (!hasUnsentValues || action.isRestored) return
  yield action.run ? call(returnToRun, { id: action.id }) : put(writeActions.retryAction({ id: action.id }))
}

/** Settles the attempts and actions that `isIncluded(action)` accepts, but no queued action except `runningId`. */
function * settleWrites ({ isIncluded, runningId, readTimeMs }) {
  const allAttempts = yield select(selectAttempts)
  const attempts = allAttempts.filter(attempt => isIncluded(attempt.action))
  const attemptedIds = new Set(attempts.map(attempt => attempt.action.id))
  // The rest of a bulk run is compared with the lists when it is sent.
  const isDue = ({ id, state }) => state === 'queued' ? id === runningId : state === 'failed' || attemptedIds.has(id)
  const actions = (yield select(selectPendingActions)).filter(action => isDue(action) && isIncluded(action))
  if (actions.length + attempts.length === 0) return

  const tables = yield select(selectStoredTables)
  const nowMs = yield call(getNowMs)
  const { successors, attemptIds, copiesByDraftId } =
    findSettlement({ actions, attempts, allAttempts, tables, readTimeMs, nowMs })
  if (successors.size > 0) yield put(pendingActionEvents.replaceActions(successors))
  for (const action of successors.keys()) {
    if (action.id !== runningId && mayBeApplied({ attempts: allAttempts, action })) yield call(continueAction, action)
  }
  yield call(commitWriteState, () => ({ remove: { writeAttempts: attemptIds }, copiesByDraftId }))
}

function getItemKey (action) {
  return isWantlistAction(action) ? ['wantItems', action.releaseId] : ['collectionItems', action.instanceId]
}

function isRecentlyWritten ({ tables, action }) {
  return tables.recentWrites.has(getRecentWriteId(...getItemKey(action)))
}

// A damaged database lacks items too, so absence alone does not confirm a removal.
function needsCompleteRead ({ tables, action }) {
  return ['removeCollection', 'removeWant'].includes(action.kind) && !isRecentlyWritten({ tables, action })
}

// A rating belongs to the release, so it outlasts the copy through which it was set.
function transferRating ({ tables: { collectionItems }, action }) {
  const { kind, releaseId, draftId, changes: { rating } } = action
  if (kind !== 'editCollection' || rating === undefined || draftId) return null
  const [copy] = findCopies({ collectionItems, releaseId })
  return copy ? { ...action, instanceId: copy.instanceId, folderId: copy.folderId, changes: { rating } } : null
}

export function * discardEditsOfRemovedItems () {
  const tables = yield select(selectStoredTables)
  const actions = yield select(selectPendingActions)
  function isItemRemoved (action) {
    const [tableName, itemId] = getItemKey(action)
    if (tables[tableName].has(itemId) || !isRecentlyWritten({ tables, action })) return false
    const isUndo = ({ kind, releaseId }) => kind === 'addWant' && releaseId === action.releaseId
    return !isWantlistAction(action) || !actions.some(isUndo)
  }
  const edits = actions.filter(action => action.state !== 'queued' && isEditAction(action) && isItemRemoved(action))
  if (edits.length === 0) return
  const successors = new Map(edits.map(action => [action, transferRating({ tables, action })]))
  yield put(pendingActionEvents.replaceActions(successors))
  yield call(commitWriteState)
}

/** Settles by the stored lists. `readTimeMs` is given after a complete read that shows every earlier change. */
export function * settleByStoredLists ({ readTimeMs = -Infinity } = {}) {
  const tables = yield select(selectStoredTables)
  // A running action may depend on an attempt, so the queue of its release settles that.
  const busyReleaseIds = new Set((yield select(selectQueuedActions)).map(action => action.releaseId))
  const isDecidable = action => readTimeMs > -Infinity || !needsCompleteRead({ tables, action })
  const isIncluded = action => !busyReleaseIds.has(action.releaseId) && isDecidable(action)
  yield call(settleWrites, { isIncluded, readTimeMs })
}

// Only a copy that the user asked to remove is deleted. Any other deletion needs a complete sync.
function createCopyChanges ({ state, action, entries }) {
  const tables = selectStoredTables(state)
  const isAbsent = instanceId => !entries.some(entry => entry.instanceId === instanceId)
  const instanceIds = selectReleaseAttempts(state, action.releaseId)
    .filter(attempt => attempt.action.kind === 'removeCollection')
    .map(attempt => attempt.action.instanceId)
    .filter(isAbsent)
  const remove = createListRemovals({ tables, instanceIds })

  const changedEntries = entries.flatMap(({ release, ...remoteItem }) => {
    const storedItem = tables.collectionItems.get(remoteItem.instanceId)
    const item = { ...remoteItem, folderId: remoteItem.folderId ?? (storedItem ?? action).folderId }
    return isRecordStored({ record: item, storedRecord: storedItem }) ? [] : { ...item, release }
  })
  const remainingTables = applyChanges(tables, { remove })
  const tableName = 'collectionItems'
  return { remove, upsert: createItemUpserts({ tables: remainingTables, action, tableName, entries: changedEntries }) }
}

/** Reads and stores the copies of the release of `action`, and settles that release's collection writes. */
export function * checkCopies ({ action, isRunning = false }) {
  const { releaseId } = action
  const readTimeMs = yield call(getNowMs)
  const { items: entries } = yield call(sendActionRequest, { action, request: api.getCopies({ releaseId }) })
  yield call(commitWriteState, state => createCopyChanges({ state, action, entries }))
  const isIncluded = otherAction => otherAction.releaseId === releaseId && !isWantlistAction(otherAction)
  yield call(settleWrites, { isIncluded, runningId: isRunning ? action.id : null, readTimeMs })
}
