// Turns the user's writes into queued actions. Each release has its own queue, so releases do not wait for each other.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { all, call, put, select, takeEvery } from 'redux-saga/effects'

import { selectFailedActions } from '#core/entities/list-selectors.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { LIST_LAG_MS } from '#core/entities/recent-writes.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { createSummaryRecord } from '#core/entities/summaries.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { areArraysEqual } from '#core/runtime/arrays.js'
import { takeLeadingPerRelease, waitForState } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from './actions.js'
import { watchBulkWrites } from './bulk-sagas.js'
import { discardEditsOfRemovedItems, settleByStoredLists } from './checks.js'
import { createActions, planRetry } from './new-actions.js'
import { notifyFailure, offerUndo } from './notifications.js'
import { planAddCopy, planAddWant, planEditCopy, planEditWant, planRemoveCopy, planRemoveWant } from './plans.js'
import { runReleaseQueue } from './release-queue.js'
import { selectAction, selectAttempts } from './selectors.js'
import { commitWriteState } from './storage.js'

const QUEUE_EVENTS = [pendingActionEvents.queueAction, pendingActionEvents.startAction, writeActions.resumeChecks]

function * queueAction (plan) {
  const [action] = yield call(createActions, [plan])
  yield put(pendingActionEvents.queueAction(action))
  if (action.kind === 'removeWant') yield call(offerUndo, action)
  yield call(commitWriteState)
}

function * startWrite (planWrite, { payload }) {
  const plan = yield select(planWrite, payload)
  if (!plan) return
  const summary = yield select(selectReleaseSummary, plan.releaseId)
  if (plan.errorCode || !summary) return yield call(notifyFailure, { errorCode: ERROR_CODES.notFound, ...plan })
  yield call(queueAction, { ...plan, release: createSummaryRecord(summary) })
}

function * retryAction ({ payload: { id } }) {
  const action = yield select(selectAction, id)
  if (action?.state === 'failed') yield call(queueAction, planRetry(action))
}

// The actions' attempts remain, so a later write still waits for their outcome.
function * dismissActions ({ payload: { ids } }) {
  const failedIds = new Set((yield select(selectFailedActions)).map(action => action.id))
  yield put(pendingActionEvents.removeActions({ ids: ids.filter(id => failedIds.has(id)) }))
  yield call(commitWriteState)
}

function * resumeChecks () {
  for (const { action } of yield select(selectAttempts)) yield put(writeActions.resumeChecks(action))
}

function * settleOnListChanges () {
  const selectLists = state => [selectStoredTables(state).collectionItems, selectStoredTables(state).wantItems]
  while (true) {
    const lists = yield select(selectLists)
    yield all([call(runOptionalTask, discardEditsOfRemovedItems), call(runOptionalTask, settleByStoredLists)])
    yield call(waitForState, state => !areArraysEqual(selectLists(state), lists))
  }
}

function * settleAfterListRead ({ payload: { readTimeMs } }) {
  yield call(settleByStoredLists, { readTimeMs: readTimeMs - LIST_LAG_MS })
}

export function * watchWrites () {
  yield all([
    takeEvery(writeActions.addCopy, runOptionalTask, startWrite, planAddCopy),
    takeEvery(writeActions.removeCopy, runOptionalTask, startWrite, planRemoveCopy),
    takeEvery(writeActions.editCopy, runOptionalTask, startWrite, planEditCopy),
    takeEvery(writeActions.addWant, runOptionalTask, startWrite, planAddWant),
    takeEvery(writeActions.editWant, runOptionalTask, startWrite, planEditWant),
    takeEvery(writeActions.removeWant, runOptionalTask, startWrite, planRemoveWant),
    takeEvery(writeActions.retryAction, runOptionalTask, retryAction),
    takeEvery(writeActions.dismissActions, runOptionalTask, dismissActions),
    takeEvery(syncActions.finishListRead, runOptionalTask, settleAfterListRead),
    takeLeadingPerRelease(QUEUE_EVENTS, runReleaseQueue),
    call(watchBulkWrites),
    call(settleOnListChanges),
    call(resumeChecks)
  ])
}
