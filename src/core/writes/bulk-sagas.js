// Starts, stops and resumes bulk runs, and passes their actions to the queues of their releases a few at a time.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { all, call, fork, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { connectionActions } from '#core/api/slice.js'
import { selectIsBulkRunActive } from '#core/entities/list-selectors.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { notificationActions } from '#core/notifications/slice.js'
import { waitForState } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import {
  planAddDrafts, planEditCopies, planEditWants, planRemoveCopies, planRemoveWants, planRetries
} from './bulk-plans.js'
import {
  selectStartableAction, selectStoppedRun, selectStoppedRunActions, selectUnsentCount
} from './bulk-selectors.js'
import { MAX_BULK_ACTION_COUNT, bulkActions, bulkEvents } from './bulk-slice.js'
import { selectDraftActionSuccessors, selectOutdatedDraftActions } from './draft-writes.js'
import { createActions } from './new-actions.js'
import { commitWriteState } from './storage.js'

const countItems = ({ instanceIds, releaseIds, draftIds, ids }) => (instanceIds ?? releaseIds ?? draftIds ?? ids).length

function * startRun (planRun, { payload }) {
  const itemCount = countItems(payload)
  const unsentCount = yield select(selectUnsentCount)
  if (itemCount + unsentCount > MAX_BULK_ACTION_COUNT) {
    const errorCode = ERROR_CODES.limitExceeded
    return yield put(notificationActions.showNotification({ type: 'bulkRefused', itemCount, unsentCount, errorCode }))
  }
  const { operation, plans, unchangedCount } = yield select(planRun, payload)
  const isRunActive = yield select(selectIsBulkRunActive)
  // The second tap of a double tap.
  if (isRunActive && plans.length === 0) return

  const run = { id: (yield getContext('createRandomId'))(), operation }
  const actions = yield call(createActions, plans, { run })
  if (!isRunActive) yield put(bulkActions.dismissSummary())
  yield put(bulkEvents.startRun({ run, unchangedCount }))
  yield put(pendingActionEvents.addWaitingActions(actions))
  yield call(commitWriteState)
}

// A waiting action is restored as stopped, so neither change of state needs a commit.
function * stopRuns () {
  yield put(pendingActionEvents.stopWaitingActions())
}

function * resumeStoppedRun () {
  const run = yield select(selectStoppedRun)
  // The second tap of a double tap would resume an older run.
  if (!run || (yield select(selectIsBulkRunActive))) return
  yield put(bulkEvents.startRun({ run }))
  yield put(pendingActionEvents.resumeActions({ runId: run.id }))
}

// Signing in again loads the account anew, so the runs could not continue by themselves.
function * stopOnSessionExpiry () {
  yield put(bulkActions.stopRuns({ errorCode: ERROR_CODES.unauthorized }))
}

function * discardStoppedRun () {
  const ids = (yield select(selectStoppedRunActions)).map(({ id }) => id)
  yield put(pendingActionEvents.removeActions({ ids }))
  yield call(commitWriteState)
}

function * scheduleActions () {
  while (true) {
    yield call(waitForState, state => selectOutdatedDraftActions(state).length > 0 || selectStartableAction(state))
    const successors = yield select(selectDraftActionSuccessors)
    if (successors.size === 0) {
      yield put(pendingActionEvents.startAction(yield select(selectStartableAction)))
    } else {
      yield put(pendingActionEvents.replaceActions(successors))
      // Removes a draft whose copy holds all its remaining values.
      yield fork(runOptionalTask, commitWriteState)
    }
  }
}

export function * watchBulkWrites () {
  yield all([
    takeEvery(bulkActions.editCopies, runOptionalTask, startRun, planEditCopies),
    takeEvery(bulkActions.removeCopies, runOptionalTask, startRun, planRemoveCopies),
    takeEvery(bulkActions.editWants, runOptionalTask, startRun, planEditWants),
    takeEvery(bulkActions.removeWants, runOptionalTask, startRun, planRemoveWants),
    takeEvery(bulkActions.addDrafts, runOptionalTask, startRun, planAddDrafts),
    takeEvery(bulkActions.retryActions, runOptionalTask, startRun, planRetries),
    takeEvery(bulkActions.stopRuns, stopRuns),
    takeEvery(bulkActions.resumeStoppedRun, resumeStoppedRun),
    takeEvery(bulkActions.discardStoppedRun, runOptionalTask, discardStoppedRun),
    takeEvery(connectionActions.reportSessionExpiry, stopOnSessionExpiry),
    call(scheduleActions)
  ])
}
