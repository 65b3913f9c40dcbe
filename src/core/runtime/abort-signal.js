// Passes a saga's cancellation on to a service.

import { call } from 'redux-saga/effects'

/** Returns the result of `startOperation(signal)`. `signal` is aborted when this saga ends or is cancelled. */
export function * runWithAbortSignal (startOperation) {
  const abortController = new AbortController()
  try {
    return yield call(startOperation, abortController.signal)
  } finally {
    abortController.abort()
  }
}
