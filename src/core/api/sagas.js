// Follows the device's network and foreground state, and ends the "unreachable" and "busy" statuses.

import { buffers, eventChannel } from 'redux-saga'
import { all, call, getContext, put, race, select, take, takeLatest } from 'redux-saga/effects'

import { getBackoffDelayMs, getNowMs, sleep, waitForState } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { api } from './api.js'
import { sendRequest } from './request.js'
import { selectBusyUntilMs, selectConnectionStatus, selectIsForeground } from './selectors.js'
import { connectionActions } from './slice.js'

const HEALTH_CHECK_BACKOFF = { baseDelayMs: 1000, maxDelayMs: 10_000 }

const selectNeedsHealthCheck = state => selectConnectionStatus(state) === 'unreachable' && selectIsForeground(state)

function * forwardEvents (serviceName, createAction) {
  const service = yield getContext(serviceName)
  const events = eventChannel(emit => service.subscribe(emit), buffers.expanding())
  try {
    while (true) yield put(createAction(yield take(events)))
  } finally {
    events.close()
  }
}

function * pollHealth () {
  for (let retryIndex = 0; ; retryIndex++) {
    yield call(sleep, getBackoffDelayMs({ ...HEALTH_CHECK_BACKOFF, retryIndex }))
    yield call(runOptionalTask, sendRequest, api.getHealth(), { maxRetryCount: 0 })
    // A success has cancelled this saga by now.
    yield put(connectionActions.reportFailedHealthCheck())
  }
}

function * watchReachability () {
  while (true) {
    yield call(waitForState, selectNeedsHealthCheck)
    yield race([call(pollHealth), call(waitForState, state => !selectNeedsHealthCheck(state))])
  }
}

function * expireBusyPeriod () {
  yield call(sleep, (yield select(selectBusyUntilMs)) - (yield call(getNowMs)))
  yield put(connectionActions.endBusyPeriod())
}

export function * watchConnection () {
  yield all([
    call(forwardEvents, 'connectivity', connectionActions.setNetworkState),
    call(forwardEvents, 'appState', connectionActions.setAppState),
    call(watchReachability),
    takeLatest(connectionActions.startBusyPeriod, expireBusyPeriod)
  ])
}
