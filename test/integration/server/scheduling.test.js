import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY_MS } from '@sleevecase/common/cache-ages.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { assertError, createRange, enqueueJobs } from './support/requests.js'
import { getLimitedRequests, getPeakWindowCount, MINUTE_MS, runSimulation } from './support/simulation.js'

async function startPrefetch ({ addUser, username, releaseIds }) {
  const user = await addUser(createAccount({ username, collection: releaseIds }))
  await enqueueJobs({ ...user, releaseIds })
  return user
}

function addSimulationTest ({ title, backendCount }, runScenario) {
  test(title, () => runSimulation({ backendCount }, runScenario))
}

addSimulationTest({
  title: 'three backends share one limit, use 85% of it, and give a late small account an equal share'
}, async ({ catalogue, clock, addUser, advanceTime, latencyMs }) => {
  await startPrefetch({ addUser, username: 'large', releaseIds: createRange(1, 1000) })
  await advanceTime(MINUTE_MS)
  catalogue.clearRequests()
  const { sendRequest } = await startPrefetch({ addUser, username: 'small', releaseIds: createRange(2001, 100) })
  await advanceTime(MINUTE_MS)
  const countDetailRequests = username => catalogue.getRequests({ username, path: '/releases/' }).length
  const [largeCount, smallCount] = ['large', 'small'].map(countDetailRequests)
  assert.ok(Math.abs(largeCount - smallCount) <= 10, `largeCount=${largeCount}, smallCount=${smallCount}`)
  assert.ok(getLimitedRequests(catalogue).length >= 51)

  const { pendingCount, estimatedRemainingSeconds } = (await sendRequest('GET', '/prefetch/results')).body
  assert.equal(estimatedRemainingSeconds, Math.ceil(2 * pendingCount * (60_750 / 52) / 1000))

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
  title: 'jobs run as owned details alternating with wanted prices, wanted details, then owned prices by rarity',
  backendCount: 1
}, async ({ catalogue, addUser, advanceTime }) => {
  const releases = [[1, 90], [2, 10], [3, 50], [4, 30]].map(([id, have]) => ({ id, have, want: 100 - have }))
  const [collection, wantlist, earlierIds] = [[1, 2, 3, 4], [11, 12, 13, 14], [21, 22, 23, 24]]
  const { sendRequest } = await addUser(createAccount({ collection, wantlist, releases: [...releases, ...earlierIds] }))
  await sendRequest('GET', '/releases/4')
  await sendRequest('GET', '/releases/21/price')
  // These jobs occupy the workers while the others are queued.
  await enqueueJobs({ sendRequest, listType: 'wantlist', releaseIds: earlierIds.slice(1) })
  const groups = [['collection', 'price'], ['wantlist', 'detail'], ['collection', 'detail'], ['wantlist', 'price']]
  for (const [listType, resourceType] of groups) {
    await enqueueJobs({ sendRequest, listType, resourceType, releaseIds: { collection, wantlist }[listType] })
  }
  catalogue.clearRequests()
  await advanceTime(MINUTE_MS)
  const getJobName = ({ path }) => path.replace('/releases/', 'detail ').replace('/marketplace/stats/', 'price ')
  assert.deepEqual(catalogue.getRequests().slice(3).map(getJobName), [
    'detail 1', 'price 11', 'detail 2', 'price 12', 'detail 3', 'price 13', 'price 14',
    'detail 11', 'detail 12', 'detail 13', 'detail 14',
    'price 2', 'price 4', 'price 3', 'price 1'
  ])
})

addSimulationTest({
  title: "an opened release does not wait for its job, and prefetch stops 7 days after the account's last request",
  backendCount: 1
}, async ({ catalogue, clock, addUser, advanceTime, setTime, latencyMs }) => {
  const { sendRequest } = await startPrefetch({ addUser, username: 'collector', releaseIds: createRange(1, 30) })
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
