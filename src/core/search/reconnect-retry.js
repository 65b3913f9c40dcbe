// Repeats a search or scan that failed for lack of a connection.

import { call, put, select } from 'redux-saga/effects'

import { selectCanWrite } from '#core/connection/selectors.js'
import { waitForTransition } from '#core/runtime/effects.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'

// A timeout is excluded: the request may have reached the catalogue, and a slow query would be repeated without end.
const RETRIED_ERROR_CODES = [APP_ERROR_CODES.offline, APP_ERROR_CODES.unreachable]

/** `selectLookup` returns null or an object with `errorCode`, which is passed to `createRetryAction`. */
export function * retryOnReconnect ({ selectLookup, createRetryAction }) {
  while (true) {
    yield call(waitForTransition, selectCanWrite)
    const lookup = yield select(selectLookup)
    if (RETRIED_ERROR_CODES.includes(lookup?.errorCode)) yield put(createRetryAction(lookup))
  }
}
