// Repeats a failed request when the connection returns.

import { call, put, select, takeEvery } from 'redux-saga/effects'

import { OUTAGE_ACTIONS } from '#core/api/slice.js'
import { waitForTransition } from '#core/runtime/effects.js'
import { selectCanRunBackgroundRequests } from './selectors.js'

/**
 * `selectRetries` returns `{ key, action }` for each failed request. A route can keep failing while the health check
 * succeeds, so a key is retried again only after `resetAction`, a network change or a failed health check.
 */
export function * retryOnReconnect ({ selectRetries, resetAction }) {
  const retriedKeys = new Set()
  yield takeEvery([resetAction, ...OUTAGE_ACTIONS], () => retriedKeys.clear())
  while (true) {
    yield call(waitForTransition, selectCanRunBackgroundRequests)
    const retries = yield select(selectRetries)
    for (const { key, action } of retries.filter(retry => !retriedKeys.has(retry.key))) {
      retriedKeys.add(key)
      yield put(action)
    }
  }
}
