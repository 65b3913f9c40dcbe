// Repeats a search or scan that failed for lack of a connection.

import { call, put, select } from 'redux-saga/effects'

import { selectCanWrite } from '#core/account/selectors.js'
import { waitForTransition } from '#core/runtime/effects.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'

/**
 * `selectLookup` returns null or an object with `errorCode`, and `getInput` returns its query or barcode.
 * An unreachable backend causes one retry per input: a route can keep failing while the health check succeeds.
 */
export function * retryOnReconnect ({ selectLookup, getInput, createRetryAction }) {
  let retriedInput = null
  while (true) {
    yield call(waitForTransition, selectCanWrite)
    const lookup = yield select(selectLookup)
    const isFirstUnreachable = lookup?.errorCode === APP_ERROR_CODES.unreachable && getInput(lookup) !== retriedInput
    if (isFirstUnreachable) retriedInput = getInput(lookup)
    if (isFirstUnreachable || lookup?.errorCode === APP_ERROR_CODES.offline) yield put(createRetryAction(lookup))
  }
}
