import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY_MS } from '@sleevecase/common/cache-ages.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { assertError, createRange } from './support/requests.js'
import { startPrefetch } from './support/scenarios.js'
import { getLimitedRequests, getPeakWindowCount, MINUTE_MS, runSimulation } from './support/simulation.js'

function addSimulationTest ({ title, backendCount }, runScenario) {
  test(title, () => runSimulation({ backendCount }, runScenario))
}

addSimulationTest({
  title: 'three backends share one limit, use 85% of it, and give a late small account an equal share'
}, async ({ catalogue, clock, addUser, advanceTime, latencyMs }) => {
  await startPrefetch({ addUser, username: 'large', jobCount: 1000 })
  await advanceTime(MINUTE_MS)
  catalogue.clearRequests()
  const { sendRequest } = await startPrefetch({ addUser, username: 'small', firstReleaseId: 2001, jobCount: 100 })
  await advanceTime(MINUTE_MS)
  const countDetailRequests = username => catalogue.getRequests({ username, path: '/releases/' }).length
  const [largeCount, smallCount] = ['large', 'small'].map(countDetailRequests)
  assert.ok(Math.abs(largeCount - smallCount) <= 10, `largeCount=${largeCount}, smallCount=${smallCount}`)
  assert.ok(getLimitedRequests(catalogue).length >= 51)

  const searchStartMs = clock.now()
  await Promise.all(createRange(0, 6).map(() => sendRequest('GET', '/search?q=unmatched')))
  const searchDurationMs = clock.now() - searchStartMs
  assert.equal(searchDurationMs, latencyMs, 'searches take reserved tokens without a wait on the virtual clock')

  await Promise.all(createRange(0, 40).map(() => sendRequest('GET', '/folders')))
  assert.ok(getPeakWindowCount(getLimitedRequests(catalogue)) <= 60)
  assert.ok(getLimitedRequests(catalogue).every(({ status }) => status !== 429))
})

addSimulationTest({
  title: 'a request that cannot get a token in time is refused at once, and Retry-After is long enough'
}, async ({ catalogue, addUser, advanceTime }) => {
  const { sendRequest } = await addUser(createAccount({ collection: [1] }))
  catalogue.addFault({ type: 'rateLimit', retryAfterSeconds: 40, count: 1 })
  catalogue.clearRequests()
  assertError(await sendRequest('GET', '/folders'), 429, 'rate_limited')
  await advanceTime(10_000)
  for (const response of await Promise.all(createRange(0, 3).map(() => sendRequest('GET', '/folders')))) {
    assertError(response, 429, 'catalogue_busy')
    assert.equal(response.headers['retry-after'], '30')
  }
  await advanceTime(30_000)
  const responses = await Promise.all(createRange(0, 9).map(() => sendRequest('GET', '/releases/1')))
  assert.ok(responses.every(({ status }) => status === 200))
  const catalogueStatuses = catalogue.getRequests().map(({ status }) => status)
  assert.deepEqual(catalogueStatuses, [429, 200], 'three backends make one call for one release')
})

addSimulationTest({
  title: "an opened release does not wait for its job, and prefetch stops 7 days after the account's last request",
  backendCount: 1
}, async ({ catalogue, clock, addUser, advanceTime, setTime, latencyMs }) => {
  const { sendRequest } = await startPrefetch({ addUser, username: 'collector', jobCount: 30 })
  await advanceTime(100)
  const openStartMs = clock.now()
  await sendRequest('GET', '/releases/3')
  assert.equal(clock.now() - openStartMs, latencyMs)

  setTime(clock.now() + 7 * DAY_MS)
  await advanceTime(MINUTE_MS)
  assert.ok(catalogue.getRequests({ path: '/releases/' }).length <= 4)

  await sendRequest('GET', '/prefetch/results')
  await advanceTime(MINUTE_MS)
  assert.equal((await sendRequest('GET', '/prefetch/results')).body.items.length, 30)
  assert.equal(catalogue.getRequests({ path: '/releases/' }).length, 30)
})
