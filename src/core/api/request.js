// The one saga through which every backend request passes: token bucket, timeout, retries, connection status and 401.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { REQUEST_TIMEOUT_MS } from '@sleevecase/common/limits.js'
import { call, getContext, put, race, select } from 'redux-saga/effects'

import { runWithAbortSignal } from '#core/runtime/abort-signal.js'
import { getBackoffDelayMs, getNowMs, sleep } from '#core/runtime/effects.js'
import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'
import { selectIsConnected, selectIsReachable } from './selectors.js'
import { connectionActions } from './slice.js'

// Five retries wait 2 + 4 + 8 + 16 + 32 = 62 s, which exceeds the catalogue's 60 s window.
const BASE_RETRY_DELAY_MS = 2000
const MAX_RETRY_COUNT = 5
const MAX_TRANSIENT_RETRY_COUNT = 2

export const UNREACHABLE_ERROR_CODES = [
  APP_ERROR_CODES.unreachable,
  APP_ERROR_CODES.timeout,
  ERROR_CODES.databaseUnavailable
]
export const CATALOGUE_ERROR_CODES = [ERROR_CODES.catalogueUnavailable, ERROR_CODES.catalogueTimeout]
const TRANSIENT_ERROR_CODES = [...UNREACHABLE_ERROR_CODES, ...CATALOGUE_ERROR_CODES]
export const RATE_LIMIT_ERROR_CODES = [ERROR_CODES.rateLimited, ERROR_CODES.catalogueBusy]

export function * assertConnected () {
  if (yield select(selectIsConnected)) return
  throw new AppError('The device has no network connection', { code: APP_ERROR_CODES.offline })
}

/** The backend dates details and prices, so their age is measured on its clock. The phone's may be wrong. */
export function * getBackendNowMs () {
  const apiClient = yield getContext('apiClient')
  return apiClient.getBackendNowMs()
}

function * updateReachability (isReachable) {
  if (isReachable !== (yield select(selectIsReachable))) yield put(connectionActions.setReachability({ isReachable }))
}

function * sendWithTimeout ({ request, sessionToken }) {
  const apiClient = yield getContext('apiClient')
  const outcome = yield race({
    body: call(runWithAbortSignal, signal => apiClient.sendHttpRequest({ request, sessionToken, signal })),
    timeout: call(sleep, REQUEST_TIMEOUT_MS)
  })
  if ('body' in outcome) return outcome.body
  throw new AppError(`Request exceeded REQUEST_TIMEOUT_MS=${REQUEST_TIMEOUT_MS}`, { code: APP_ERROR_CODES.timeout })
}

function * sendAttempt ({ request, sessionToken }) {
  yield call(assertConnected)
  const tokenBucket = yield getContext('tokenBucket')
  const tokenDelayMs = tokenBucket.reserveToken(yield call(getNowMs))
  if (tokenDelayMs > 0) yield call(sleep, tokenDelayMs)

  try {
    const body = yield call(sendWithTimeout, { request, sessionToken })
    yield call(updateReachability, true)
    return body
  } catch (error) {
    const apiClient = yield getContext('apiClient')
    if (error.code === ERROR_CODES.unauthorized && sessionToken && sessionToken === apiClient.getSessionToken()) {
      yield put(connectionActions.reportSessionExpiry())
    }
    yield call(assertConnected)
    yield call(updateReachability, !UNREACHABLE_ERROR_CODES.includes(error.code))
    throw error
  }
}

/**
 * Returns the response body, or throws an AppError. A 429 is retried up to `maxRetryCount` times.
 * With `isBackground`, catalogue_busy is a wait that counts as no retry, and transient failures are retried too.
 * `sessionToken` replaces the current session's token.
 */
export function * sendRequest (request, options = {}) {
  let { isBackground = false, maxRetryCount = MAX_RETRY_COUNT, sessionToken } = options
  if (!request.isPublic) {
    sessionToken ??= (yield getContext('apiClient')).getSessionToken()
    if (!sessionToken) throw new AppError('The request requires a sessionToken', { code: ERROR_CODES.unauthorized })
  }
  let rateLimitRetryCount = 0
  let transientRetryCount = 0

  while (true) {
    try {
      return yield call(sendAttempt, { request, sessionToken })
    } catch (error) {
      const isRateLimited = RATE_LIMIT_ERROR_CODES.includes(error.code)
      const isTransient = TRANSIENT_ERROR_CODES.includes(error.code)
      let retryIndex
      if (isBackground && error.code === ERROR_CODES.catalogueBusy) {
        retryIndex = 0
      } else if (isRateLimited && rateLimitRetryCount < maxRetryCount) {
        retryIndex = rateLimitRetryCount++
      } else if (isBackground && isTransient && transientRetryCount < MAX_TRANSIENT_RETRY_COUNT) {
        retryIndex = transientRetryCount++
      } else {
        throw error
      }
      const backoffDelayMs = getBackoffDelayMs({ baseDelayMs: BASE_RETRY_DELAY_MS, retryIndex })
      const delayMs = Math.max(error.retryAfterMs, backoffDelayMs)
      if (isRateLimited) yield put(connectionActions.startBusyPeriod({ untilMs: (yield call(getNowMs)) + delayMs }))
      yield call(sleep, delayMs)
    }
  }
}
