// Runs the actions of one release in order, and between them checks its attempts until none is left.

import { call, put, race, select, take } from 'redux-saga/effects'

import { selectCanWrite } from '#core/account/selectors.js'
import { getTargets, isWantlistAction, listAssignments } from '#core/entities/assignments.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { getBackoffDelayMs, getNowMs, sleep, waitForState } from '#core/runtime/effects.js'
import { isStorageErrorCode } from '#core/runtime/errors.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { syncActions } from '#core/sync/slice.js'
import { confirmUnchangedValues, isRejection, sendStep } from './attempts.js'
import { handleBulkError, recordBulkStep, throwWhenStopped } from './bulk-outcomes.js'
import { checkCopies, settleByStoredLists } from './checks.js'
import { notifyFailure, notifySuccess } from './notifications.js'
import { selectAction, selectAttempts, selectNextAction, selectReleaseAttempts } from './selectors.js'
import { findConflictingAttempts, getExpiryTimeMs, isAttemptApplied } from './settlement.js'
import { createNextStep } from './steps.js'
import { commitWriteState, endAbandonedAttempts } from './storage.js'

// A gateway's error often precedes the write by seconds, so one check comes early.
const EARLY_CHECK_DELAY_MS = 5000
const CHECK_BACKOFF = { baseDelayMs: 1000, maxDelayMs: 30 * 60_000 }

function selectConflictingAttempts (state, action) {
  return findConflictingAttempts({ attempts: selectAttempts(state), action })
}

function selectCollectionAttempts (state, releaseId) {
  return selectReleaseAttempts(state, releaseId).filter(attempt => !isWantlistAction(attempt.action))
}

const selectHasAttempt = (state, { id }) => selectAttempts(state).some(attempt => attempt.action.id === id)
const selectIsUnchanged = (state, action) => selectAction(state, action.id) === action

function selectIsStepConfirmed (state, step) {
  const remainingAction = selectAction(state, step.id)
  const stepTargets = getTargets(listAssignments(step))
  return !remainingAction || !listAssignments(remainingAction).some(({ target }) => stepTargets.has(target))
}

/** Returns when no earlier attempt can still duplicate or overwrite `action`, or when a check has changed it. */
function * waitForEarlierAttempts (action) {
  // The user may have added the copy on the website after the add failed.
  const isRetriedAdd = action.kind === 'addCollection' && action.isRetry
  if (!isRetriedAdd && (yield select(selectConflictingAttempts, action)).length === 0) return
  while (true) {
    yield call(endAbandonedAttempts, action.releaseId)
    const startTimeMs = yield call(getNowMs)
    if (!isWantlistAction(action)) yield call(checkCopies, { action, isRunning: true })
    const expiryTimeMs = getExpiryTimeMs(yield select(selectConflictingAttempts, action))
    if (expiryTimeMs <= startTimeMs || !(yield select(selectIsUnchanged, action))) return
    yield race([call(sleep, expiryTimeMs - startTimeMs), ...(action.run ? [call(throwWhenStopped)] : [])])
  }
}

/** A want cannot be read by itself, but its writes are safe to repeat. */
function * sendAndCheck (action) {
  const step = createNextStep({ tables: yield select(selectStoredTables), action })
  try {
    yield call(sendStep, { action, step })
  } catch (error) {
    const isUnknown = yield select(selectHasAttempt, action)
    if (isUnknown && !isWantlistAction(action)) yield call(runOptionalTask, checkCopies, { action, isRunning: true })
    else if (isUnknown && !isRejection(error)) yield call(runOptionalTask, sendStep, { action, step })
    if (!(yield select(selectIsStepConfirmed, step))) throw error
  }
  if (action.run) yield call(recordBulkStep, step)
}

/** Confirms at least one target of `action`, or throws. */
function * advanceAction (action) {
  yield call(waitForEarlierAttempts, action)
  if (yield select(selectIsUnchanged, action)) yield call(confirmUnchangedValues, action)
  if (yield select(selectIsUnchanged, action)) yield call(sendAndCheck, action)
}

function * handleError ({ action, error }) {
  const errorCode = yield call(reportError, error)
  if (action.run) {
    const isTransient = !isRejection(error) || (yield select(selectHasAttempt, action))
    yield call(handleBulkError, { action, errorCode, isTransient, retryAfterMs: error.retryAfterMs })
  } else {
    yield put(pendingActionEvents.updateAction({ id: action.id, state: 'failed', error: errorCode }))
  }
  yield call(runOptionalTask, commitWriteState)
  if (!action.run) yield call(notifyFailure, { ...action, errorCode })
}

function * runAction (firstAction) {
  let action = firstAction
  try {
    while (true) {
      yield call(advanceAction, action)
      const remainingAction = yield select(selectAction, action.id)
      if (!remainingAction) return yield call(notifySuccess, action)
      action = remainingAction
    }
  } catch (error) {
    yield call(handleError, { action, error })
  }
}

function * waitForNextCheck ({ attempts, checkIndex }) {
  const remainingMs = getExpiryTimeMs(attempts) - (yield call(getNowMs))
  const backoffMs = getBackoffDelayMs({ ...CHECK_BACKOFF, retryIndex: checkIndex })
  if (checkIndex > 0) yield call(sleep, checkIndex === 1 ? EARLY_CHECK_DELAY_MS : Math.max(remainingMs, backoffMs))
  yield call(waitForState, selectCanWrite)
}

function * checkAttempts (releaseId) {
  const tables = yield select(selectStoredTables)
  const attempts = yield select(selectCollectionAttempts, releaseId)
  const unseenAttempt = attempts.find(attempt => !isAttemptApplied({ attempt, tables }))
  if (unseenAttempt) yield call(checkCopies, { action: unseenAttempt.action })
  else yield call(settleByStoredLists)
}

function * checkUntilSettled ({ releaseId, firstCheckIndex }) {
  for (let checkIndex = firstCheckIndex; ; checkIndex++) {
    try {
      yield call(endAbandonedAttempts, releaseId)
      const attempts = yield select(selectCollectionAttempts, releaseId)
      if (attempts.length === 0) return
      yield call(waitForNextCheck, { attempts, checkIndex })
      yield call(checkAttempts, releaseId)
    } catch (error) {
      // Retrying on a timer would repeat the request and the notification while the disk is full.
      if (isStorageErrorCode(error.code)) yield take(syncActions.finishSync)
      else yield call(reportError, error)
    }
  }
}

export function * runReleaseQueue (releaseId) {
  let firstCheckIndex = 0
  do {
    while (yield select(selectNextAction, releaseId)) {
      yield call(runAction, yield select(selectNextAction, releaseId))
      // Running an action includes its first check.
      firstCheckIndex = 1
    }
    const checks = call(checkUntilSettled, { releaseId, firstCheckIndex })
    yield race([checks, call(waitForState, selectNextAction, releaseId)])
  } while (yield select(selectNextAction, releaseId))
}
