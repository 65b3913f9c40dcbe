// Error reporting for sagas. An uncaught error would otherwise cancel the whole saga tree.

import { createAction } from '@reduxjs/toolkit'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { call, getContext, put } from 'redux-saga/effects'

import { getBackoffDelayMs, getNowMs, sleep } from './effects.js'
import { AppError, isStorageErrorCode } from './errors.js'

const RESTART_BACKOFF = { baseDelayMs: 500, maxDelayMs: 60_000 }
const STABLE_RUN_DURATION_MS = 60_000

export const reportStorageFailure = createAction('runtime/reportStorageFailure')

/** Sends an unexpected error to diagnostics, reports a storage error to the store, and returns the error's code. */
export function * reportError (error) {
  if (!(error instanceof AppError)) {
    const diagnostics = yield getContext('diagnostics')
    diagnostics.captureError(error)
    return ERROR_CODES.internalError
  }
  if (isStorageErrorCode(error.code)) yield put(reportStorageFailure({ errorCode: error.code }))
  return error.code
}

/** Runs a task whose failure must not stop its caller. Returns undefined after reporting the error. */
export function * runOptionalTask (task, ...parameters) {
  try {
    return yield call(task, ...parameters)
  } catch (error) {
    yield call(reportError, error)
  }
}

/** Returns the error that `task` throws, or undefined. */
export function * catchTaskError (task, ...parameters) {
  try {
    yield call(task, ...parameters)
  } catch (error) {
    return error
  }
}

/** Restarts `saga` when it throws: immediately the first time, with backoff when it keeps failing. */
export function * superviseSaga (saga, ...parameters) {
  for (let retryIndex = 0; ; retryIndex++) {
    const startedAtMs = yield call(getNowMs)
    try {
      return yield call(saga, ...parameters)
    } catch (error) {
      yield call(reportError, error)
    }
    if ((yield call(getNowMs)) - startedAtMs > STABLE_RUN_DURATION_MS) retryIndex = 0
    if (retryIndex > 0) yield call(sleep, getBackoffDelayMs({ ...RESTART_BACKOFF, retryIndex }))
  }
}
