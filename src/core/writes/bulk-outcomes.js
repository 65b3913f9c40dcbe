// What the outcome of one action means for its bulk run.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { call, put, select } from 'redux-saga/effects'

import { CATALOGUE_ERROR_CODES, RATE_LIMIT_ERROR_CODES } from '#core/api/request.js'
import { connectionActions } from '#core/api/slice.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { getBackoffDelayMs, getNowMs, waitForState } from '#core/runtime/effects.js'
import { APP_ERROR_CODES, AppError, isStorageErrorCode } from '#core/runtime/errors.js'
import { selectBulkWrites } from './bulk-selectors.js'
import { bulkActions, bulkEvents } from './bulk-slice.js'
import { countCatalogueCalls } from './steps.js'

const BUSY_BACKOFF = { baseDelayMs: 2000, maxDelayMs: 60_000 }
const MAX_RETRY_COUNT = 2
// The cause is then likely to fail every other action too, as a deleted folder or an outage does.
const MAX_CONSECUTIVE_FAILURE_COUNT = 5

const selectIsStopped = state => selectBulkWrites(state).isStopped

export function * recordBulkStep (step) {
  yield put(bulkEvents.recordStep({ callCount: countCatalogueCalls(step), timeMs: yield call(getNowMs) }))
}

/** A late confirmation can belong to a run whose summary is gone. */
export function * recordBulkSuccess ({ run }) {
  const { runs } = yield select(selectBulkWrites)
  if (runs.some(({ id }) => id === run.id)) yield put(bulkEvents.recordSuccess())
}

export function * throwWhenStopped () {
  yield call(waitForState, selectIsStopped)
  throw new AppError('The bulk run was stopped', { code: APP_ERROR_CODES.interrupted })
}

/** `properties` are the action's `id` and any to change. */
export function * returnToRun (properties) {
  const state = (yield select(selectIsStopped)) ? 'stopped' : 'waiting'
  yield put(pendingActionEvents.updateAction({ ...properties, state, error: null }))
}

function * startBusyPeriod (retryAfterMs) {
  const { consecutiveBusyCount: retryIndex } = yield select(selectBulkWrites)
  const delayMs = Math.max(retryAfterMs, getBackoffDelayMs({ ...BUSY_BACKOFF, retryIndex }))
  yield put(connectionActions.startBusyPeriod({ untilMs: (yield call(getNowMs)) + delayMs }))
  yield put(bulkEvents.recordBusyResponse())
}

function * failAction ({ id, errorCode }) {
  // A refused duplicate says nothing about the other actions.
  if (errorCode !== APP_ERROR_CODES.alreadyOwned) yield put(bulkEvents.recordFailure())
  const { consecutiveFailureCount } = yield select(selectBulkWrites)
  if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) yield put(bulkActions.stopRuns({ errorCode }))
  yield put(pendingActionEvents.updateAction({ id, state: 'failed', error: errorCode }))
}

/** An error that concerns every action pauses or stops the runs. Only another one counts against `action`. */
export function * handleBulkError ({ action: { id, retryCount = 0 }, errorCode, isTransient, retryAfterMs }) {
  const isBusy = RATE_LIMIT_ERROR_CODES.includes(errorCode)
  const needsUser = errorCode === ERROR_CODES.unauthorized || isStorageErrorCode(errorCode)
  const isInterrupted = errorCode === APP_ERROR_CODES.offline || errorCode === APP_ERROR_CODES.interrupted
  const canRetry = isTransient && retryCount < MAX_RETRY_COUNT
  if (isBusy || (canRetry && CATALOGUE_ERROR_CODES.includes(errorCode))) yield call(startBusyPeriod, retryAfterMs)
  if (needsUser) yield put(bulkActions.stopRuns({ errorCode }))

  if (isBusy || needsUser || isInterrupted) yield call(returnToRun, { id })
  else if (canRetry) yield call(returnToRun, { id, retryCount: retryCount + 1 })
  else yield call(failAction, { id, errorCode })
}
