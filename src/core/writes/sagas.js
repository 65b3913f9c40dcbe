// Turns the user's writes into queued actions. Each release has its own queue, so releases do not wait for each other.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { all, call, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { selectPendingActions } from '#core/entities/list-selectors.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { LIST_LAG_MS } from '#core/entities/recent-writes.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { createSummaryRecord } from '#core/entities/summaries.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { areArraysEqual } from '#core/runtime/arrays.js'
import { getNowMs, takeLeadingPerRelease, waitForState } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from './actions.js'
import { discardEditsOfRemovedCopies, settleByStoredLists } from './checks.js'
import { notifyFailure, offerUndo } from './notifications.js'
import { planAddCopy, planAddWant, planEditCopy, planRemoveCopy, planRemoveWant } from './plans.js'
import { runReleaseQueue } from './release-queue.js'
import { selectAction, selectAttempts } from './selectors.js'
import { commitWriteState } from './storage.js'

function * queueAction (properties) {
  // Restored actions are ordered by this time, so it must rise even if the clock does not.
  const laterTimesMs = (yield select(selectPendingActions)).map(({ createdAt }) => Date.parse(createdAt) + 1)
  const createdAt = new Date(Math.max(yield call(getNowMs), ...laterTimesMs)).toISOString()
  const action = { ...properties, createdAt }
  yield put(releaseActions.receiveCatalogueSummaries([action.release]))
  yield put(pendingActionEvents.queueAction(action))
  if (action.kind === 'removeWant') yield call(offerUndo, action)
  yield call(commitWriteState)
}

function * startWrite (planWrite, { payload }) {
  const plan = yield select(planWrite, payload)
  if (!plan) return
  const summary = yield select(selectReleaseSummary, plan.releaseId)
  if (plan.errorCode || !summary) return yield call(notifyFailure, { errorCode: ERROR_CODES.notFound, ...plan })

  const createRandomId = yield getContext('createRandomId')
  const release = createSummaryRecord(summary)
  yield call(queueAction, { id: createRandomId(), folderId: null, instanceId: null, ...plan, release })
}

function * retryAction ({ payload: { id } }) {
  const action = yield select(selectAction, id)
  if (action?.state === 'failed') yield call(queueAction, { ...action, isRetry: true })
}

// The action's attempts remain, so a later write still waits for their outcome.
function * dismissAction ({ payload: { id } }) {
  if ((yield select(selectAction, id))?.state !== 'failed') return
  yield put(pendingActionEvents.removeAction({ id }))
  yield call(commitWriteState)
}

function * resumeChecks () {
  for (const { action } of yield select(selectAttempts)) yield put(writeActions.resumeChecks(action))
}

function * settleOnListChanges () {
  const selectLists = state => [selectStoredTables(state).collectionItems, selectStoredTables(state).wantItems]
  while (true) {
    const lists = yield select(selectLists)
    yield call(discardEditsOfRemovedCopies)
    yield call(runOptionalTask, settleByStoredLists)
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
    takeEvery(writeActions.removeWant, runOptionalTask, startWrite, planRemoveWant),
    takeEvery(writeActions.retryAction, runOptionalTask, retryAction),
    takeEvery(writeActions.dismissAction, runOptionalTask, dismissAction),
    takeEvery(syncActions.finishListRead, runOptionalTask, settleAfterListRead),
    takeLeadingPerRelease([pendingActionEvents.queueAction, writeActions.resumeChecks], runReleaseQueue),
    call(settleOnListChanges),
    call(resumeChecks)
  ])
}
