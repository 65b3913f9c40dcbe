// Repeats a failed search, scan or price request when the connection returns.

import { call, put, select, takeEvery } from 'redux-saga/effects'

import { selectCanWrite } from '#core/account/selectors.js'
import { connectionActions } from '#core/api/slice.js'
import { waitForTransition } from '#core/runtime/effects.js'

const OUTAGE_ACTIONS = [connectionActions.setNetworkState, connectionActions.reportFailedHealthCheck]

/**
 * `selectRetries` returns `{ key, action }` for each failed request. A route can keep failing while the health check
 * succeeds, so a key is retried again only after `successAction`, a network change or a failed health check.
 */
export function * retryOnReconnect ({ selectRetries, successAction }) {
  const retriedKeys = new Set()
  yield takeEvery([successAction, ...OUTAGE_ACTIONS], () => retriedKeys.clear())
  while (true) {
    yield call(waitForTransition, selectCanWrite)
    const retries = yield select(selectRetries)
    for (const { key, action } of retries.filter(retry => !retriedKeys.has(retry.key))) {
      retriedKeys.add(key)
      yield put(action)
    }
  }
}
