import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

import { runSaga } from 'redux-saga'

import { api } from '#core/api/api.js'
import { createApiClient } from '#core/api/client.js'
import { sendRequest } from '#core/api/request.js'
import { selectConnectionStatus } from '#core/api/selectors.js'
import { connectionActions, connectionReducer } from '#core/api/slice.js'
import { createTokenBucket } from '#core/api/token-bucket.js'
import { createFakeClock } from '#test/fakes/clock.js'
import { createFakeNetwork } from '#test/fakes/network.js'

const SUCCESS = { data: { userId: 1 } }
const createFailure = (status, code, headers = {}) => ({ status, headers, data: { code } })

/**
 * Answers the attempts with `responses`, repeating the last.
 * Returns the outcome and each attempt's time in seconds.
 */
async function runRequest ({ responses, options, tokenBucket = { reserveToken: () => 0 } }) {
  const clock = createFakeClock()
  const network = createFakeNetwork()
  const apiClient = network.connectClient(() => createApiClient({ backendUrl: 'http://backend.test', clock }))
  apiClient.setSessionToken('current-token')
  const attemptTimes = []
  network.interceptRequest = () => responses[attemptTimes.push(clock.getOffsetMs() / 1000) - 1] ?? responses.at(-1)

  const actions = [{ type: 'init' }]
  const getState = () => ({ connection: actions.reduce(connectionReducer, undefined) })
  const dispatch = action => actions.push(action)
  const environment = { context: { apiClient, clock, tokenBucket }, getState, dispatch, onError () {} }
  const task = runSaga(environment, sendRequest, api.getProfile(), options)
  do await yieldToEventLoop(); while (task.isRunning() && clock.fireNextTimer())
  const status = selectConnectionStatus(getState())
  return { body: task.result(), errorCode: task.error()?.code, status, attemptTimes, actions, network, clock }
}

test('a request waits for a token, carries the session token and leaves no timer', async () => {
  const tokenBucket = { reserveToken: () => 3000 }
  const { body, attemptTimes, network, clock } = await runRequest({ responses: [SUCCESS], tokenBucket })
  assert.deepEqual({ body, attemptTimes }, { body: SUCCESS.data, attemptTimes: [3] })
  assert.equal(network.requests[0].headers.Authorization, 'Bearer current-token')
  assert.equal(clock.fireNextTimer(), false)
})

test('a 429 is retried 5 times over more than 60 s', async () => {
  const responses = [createFailure(429, 'rate_limited')]
  const { errorCode, attemptTimes, status } = await runRequest({ responses, options: { isBackground: true } })
  assert.deepEqual({ errorCode, status }, { errorCode: 'rate_limited', status: 'busy' })
  assert.deepEqual(attemptTimes, [0, 2, 6, 14, 30, 62])
})

test('Retry-After lengthens a delay and never shortens it', async () => {
  const createRateLimit = retryAfter => createFailure(429, 'rate_limited', { 'retry-after': retryAfter })
  const responses = [createRateLimit('10'), createRateLimit('1'), SUCCESS]
  assert.deepEqual((await runRequest({ responses })).attemptTimes, [0, 10, 14])
})

test('catalogue_busy counts as a retry only for a request that a user waits for', async () => {
  const responses = [...Array(9).fill(createFailure(429, 'catalogue_busy')), SUCCESS]
  assert.deepEqual((await runRequest({ responses, options: { isBackground: true } })).body, SUCCESS.data)
  assert.equal((await runRequest({ responses })).errorCode, 'catalogue_busy')
})

test('a transient failure is retried twice in the background and not at all otherwise', async () => {
  const responses = [createFailure(502, 'catalogue_unavailable')]
  assert.deepEqual((await runRequest({ responses, options: { isBackground: true } })).attemptTimes, [0, 2, 6])
  assert.deepEqual((await runRequest({ responses })).attemptTimes, [0])
})

test('a request times out after 20 s', async () => {
  const { errorCode, status, clock } = await runRequest({ responses: [new Promise(() => {})] })
  assert.deepEqual([errorCode, status, clock.getOffsetMs()], ['timeout', 'unreachable', 20_000])
})

test('a body that is not JSON from the backend means that it is unreachable', async () => {
  const responses = [
    { status: 200, data: '<html>' },
    { status: 200, data: '' },
    { status: 404, data: '<html>' },
    { status: 502, data: { code: 'other' } }
  ]
  for (const response of responses) {
    assert.equal((await runRequest({ responses: [response] })).errorCode, 'unreachable')
  }
})

test('a 401 expires the session only when it refers to the current token', async () => {
  const responses = [createFailure(401, 'unauthorized')]
  for (const [sessionToken, isExpiryExpected] of [[undefined, true], ['earlier-token', false]]) {
    const { actions } = await runRequest({ responses, options: { sessionToken } })
    assert.equal(actions.some(connectionActions.reportSessionExpiry.match), isExpiryExpected)
  }
})

test('the token bucket allows a burst, spaces the rest, and refills up to its capacity', () => {
  const tokenBucket = createTokenBucket({ capacity: 2, tokensPerSecond: 10 })
  const delaysMs = [0, 0, 0, 0, 60_000, 60_000, 60_000].map(nowMs => tokenBucket.reserveToken(nowMs))
  assert.deepEqual(delaysMs, [0, 0, 100, 200, 0, 0, 100])
  assert.equal(tokenBucket.reserveToken(0), 200, 'A clock that is set back must not add a delay')
})
