// Settles actions and attempts by what the catalogue holds, as a sync or a read of one release's copies shows it.

import { call, put, select } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { createItemUpserts } from '#core/entities/action-changes.js'
import { isWantlistAction } from '#core/entities/assignments.js'
import { selectFailedActions, selectQueuedActions } from '#core/entities/list-selectors.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { getRecentWriteId } from '#core/entities/recent-writes.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { createListRemovals } from '#core/entities/summaries.js'
import { applyChanges } from '#core/entities/tables.js'
import { isRecordStored } from '#core/repository/changes.js'
import { getNowMs } from '#core/runtime/effects.js'
import { writeActions } from './actions.js'
import { notifySuccess } from './notifications.js'
import { selectAction, selectAttempts, selectReleaseAttempts, selectUnsettledActions } from './selectors.js'
import { findSettlement } from './settlement.js'
import { commitWriteState } from './storage.js'

/** Settles the failed actions and the attempts that `isIncluded(action)` accepts, and the queued `runningAction`. */
function * settleWrites ({ isIncluded, runningAction, readTimeMs }) {
  const failedActions = (yield select(selectUnsettledActions)).filter(action => action.state === 'failed')
  const actions = [...failedActions.filter(isIncluded), ...(runningAction ? [runningAction] : [])]
  const allAttempts = yield select(selectAttempts)
  const attempts = allAttempts.filter(attempt => isIncluded(attempt.action))
  if (actions.length + attempts.length === 0) return

  const tables = yield select(selectStoredTables)
  const nowMs = yield call(getNowMs)
  const settlement = findSettlement({ actions, attempts, allAttempts, tables, readTimeMs, nowMs })
  yield put(pendingActionEvents.confirmTargets(settlement.targetsByActionId))
  for (const action of failedActions.filter(({ isUnconfirmed }) => isUnconfirmed)) {
    if (!(yield select(selectAction, action.id))) yield call(notifySuccess, action)
  }
  yield call(commitWriteState, () => ({ remove: { writeAttempts: settlement.attemptIds } }))
}

function isRecentlyWritten ({ tables, action }) {
  const itemKey = isWantlistAction(action) ? ['wantItems', action.releaseId] : ['collectionItems', action.instanceId]
  return tables.recentWrites.has(getRecentWriteId(...itemKey))
}

// A damaged database lacks items too, so absence alone does not confirm a removal.
function needsCompleteRead ({ tables, action }) {
  return ['removeCollection', 'removeWant'].includes(action.kind) && !isRecentlyWritten({ tables, action })
}

export function * discardEditsOfRemovedCopies () {
  const tables = yield select(selectStoredTables)
  const isRemoved = action => !tables.collectionItems.has(action.instanceId) && isRecentlyWritten({ tables, action })
  const edits = (yield select(selectFailedActions)).filter(({ kind }) => kind === 'editCollection').filter(isRemoved)
  for (const { id } of edits) yield put(writeActions.dismissAction({ id }))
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
  const { items: entries } = yield call(sendRequest, api.getCopies({ releaseId }))
  yield call(commitWriteState, state => createCopyChanges({ state, action, entries }))
  const isIncluded = otherAction => otherAction.releaseId === releaseId && !isWantlistAction(otherAction)
  yield call(settleWrites, { isIncluded, runningAction: isRunning ? action : null, readTimeMs })
}
