// Starts, stops and resumes bulk runs, and passes their actions to the queues of their releases a few at a time.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { all, call, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { connectionActions } from '#core/api/slice.js'
import { selectIsBulkRunActive } from '#core/entities/list-selectors.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { notificationActions } from '#core/notifications/slice.js'
import { waitForState } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import {
  planAddDrafts, planEditCopies, planEditWants, planRemoveCopies, planRemoveWants, planRetries
} from './bulk-plans.js'
import { selectStartableAction, selectStoppedActions, selectUnsentCount } from './bulk-selectors.js'
import { MAX_BULK_ACTION_COUNT, bulkActions, bulkEvents } from './bulk-slice.js'
import { selectOutdatedDraftActions, selectUpdatedDraftAction } from './draft-writes.js'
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
  yield put(bulkEvents.startRuns({ runs: [run], unchangedCount }))
  yield put(pendingActionEvents.addWaitingActions(actions))
  yield call(commitWriteState)
}

// A waiting action is restored as stopped, so neither change of state needs a commit.
function * stopRuns () {
  yield put(pendingActionEvents.changeStates({ previousState: 'waiting', state: 'stopped' }))
}

function * resumeRuns () {
  const runsById = new Map((yield select(selectStoppedActions)).map(({ run }) => [run.id, run]))
  yield put(bulkEvents.startRuns({ runs: [...runsById.values()] }))
  yield put(pendingActionEvents.changeStates({ previousState: 'stopped', state: 'waiting' }))
}

// Signing in again loads the account anew, so the runs could not continue by themselves.
function * stopOnSessionExpiry () {
  yield put(bulkActions.stopRuns({ errorCode: ERROR_CODES.unauthorized }))
}

function * discardStoppedActions () {
  const ids = (yield select(selectStoppedActions)).map(({ id }) => id)
  yield put(pendingActionEvents.removeActions({ ids }))
  yield call(commitWriteState)
}

function * scheduleActions () {
  const selectHasWork = state => selectOutdatedDraftActions(state).length > 0 || selectStartableAction(state)
  while (true) {
    yield call(waitForState, selectHasWork)
    const state = yield select()
    const entries = selectOutdatedDraftActions(state).map(action => [action, selectUpdatedDraftAction(state, action)])
    if (entries.length > 0) yield put(pendingActionEvents.replaceActions(new Map(entries)))
    else yield put(pendingActionEvents.startAction(selectStartableAction(state)))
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
    takeEvery(bulkActions.resumeRuns, resumeRuns),
    takeEvery(bulkActions.discardStoppedActions, runOptionalTask, discardStoppedActions),
    takeEvery(connectionActions.reportSessionExpiry, stopOnSessionExpiry),
    call(scheduleActions)
  ])
}
