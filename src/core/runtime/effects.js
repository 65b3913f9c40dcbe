// General saga helpers for time, state and deduplication.

import { call, cps, getContext, select, take, takeEvery } from 'redux-saga/effects'

export function * getNowMs () {
  const clock = yield getContext('clock')
  return clock.getNowMs()
}

export function * getTimestamp () {
  return new Date(yield call(getNowMs)).toISOString()
}

export function * sleep (delayMs) {
  const clock = yield getContext('clock')
  yield cps(resume => {
    const timerId = clock.setTimeout(() => resume(null), delayMs)
    resume.cancel = () => clock.clearTimeout(timerId)
  })
}

/** Lets input and rendering run, without waiting for a frame. */
export function * yieldToEventLoop () {
  const clock = yield getContext('clock')
  yield cps(resume => clock.scheduleTask(() => resume(null)))
}

export function getBackoffDelayMs ({ baseDelayMs, retryIndex, maxDelayMs = Infinity }) {
  return Math.min(baseDelayMs * 2 ** retryIndex, maxDelayMs)
}

/** Blocks until `selector(state, ...parameters)` is truthy. */
export function * waitForState (selector, ...parameters) {
  while (!(yield select(selector, ...parameters))) yield take('*')
}

/** Blocks until `selector(state)` changes from falsy to truthy. */
export function * waitForTransition (selector) {
  yield call(waitForState, state => !selector(state))
  yield call(waitForState, selector)
}

/** Like takeLeading, per `payload.releaseId`: calls `worker(releaseId)` unless it is already running for that id. */
export function takeLeadingPerRelease (pattern, worker) {
  const activeReleaseIds = new Set()
  return takeEvery(pattern, function * ({ payload: { releaseId } }) {
    if (activeReleaseIds.has(releaseId)) return
    activeReleaseIds.add(releaseId)
    try {
      yield call(worker, releaseId)
    } finally {
      activeReleaseIds.delete(releaseId)
    }
  })
}
