import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY_MS } from '@sleevecase/common/cache-ages.js'
import { createRecordCaches } from '#server/cache/record-caches.js'
import { createPrefetchQueue } from '#server/prefetch/queue.js'
import { createPrefetchResults } from '#server/prefetch/results.js'
import { waitUntil } from '#test/support/wait-until.js'
import { startFixture } from './support/fixture.js'
import { assertError, collectResults, createRange, enqueueJobs } from './support/requests.js'

const environment = { ACCOUNT_MAX_PENDING_JOBS: 500 }
const { backend, catalogue, clock, addUser, countRows, advanceClock, pruneAfter } = await startFixture({ environment })

async function prefetchReleases ({ sendRequest, releaseIds, listType, cursor }) {
  for (const resourceType of ['detail', 'price']) await enqueueJobs({ sendRequest, listType, resourceType, releaseIds })
  return collectResults({ sendRequest, cursor })
}

test('a cold release costs 2 requests, 3 for a seller, and only suggestions after another account', async () => {
  for (const [firstReleaseId, hasSellerSettings, expectedRequestCount] of [
    [1, false, 21],
    [11, true, 30],
    [1, true, 10],
    [11, false, 1]
  ]) {
    const releaseIds = createRange(firstReleaseId, 10)
    const { sendRequest } = await addUser({ hasSellerSettings, collection: releaseIds })
    const { items } = await prefetchReleases({ sendRequest, releaseIds })
    assert.deepEqual(items.map(item => item.status), Array(20).fill('ready'))
    assert.equal(catalogue.getRequests().length, expectedRequestCount)
  }
})

test('results equal the responses of the release routes, and an unknown release is notFound', async () => {
  for (const hasSellerSettings of [true, false]) {
    const { sendRequest } = await addUser({ hasSellerSettings, collection: [1] })
    await prefetchReleases({ sendRequest, releaseIds: [1, 999] })
    const { items } = await collectResults({ sendRequest })
    assert.equal(items.length, 4)
    for (const { releaseId, resourceType, status, data } of items) {
      const response = await sendRequest('GET', `/releases/${releaseId}${resourceType === 'price' ? '/price' : ''}`)
      const expectedData = response.status === 200 ? response.body : null
      assert.deepEqual([status, data], [releaseId === 1 ? 'ready' : 'notFound', expectedData])
    }
  }
})

test('results come 100 at a time, and queuing a finished job publishes it again without a request', async () => {
  const releaseIds = createRange(1, 120)
  const { sendRequest } = await addUser({ collection: releaseIds })
  await enqueueJobs({ sendRequest, releaseIds: [...releaseIds, 1] })
  const { items, cursor } = await collectResults({ sendRequest })
  assert.deepEqual(items.map(item => item.releaseId).sort((left, right) => left - right), releaseIds)
  assert.equal((await sendRequest('GET', '/prefetch/results')).body.items.length, 100)

  assert.equal(await enqueueJobs({ sendRequest, releaseIds: [5, 3] }), 0)
  assert.deepEqual((await collectResults({ sendRequest, cursor })).items.map(item => item.releaseId), [5, 3])
  assert.equal(catalogue.getRequests().length, 120)
})

test('a cursor of another account or an earlier sign-in reads only the current results, from the start', async () => {
  const [user, otherUser] = [await addUser({ collection: [1, 2, 3] }), await addUser()]
  const { cursor } = await prefetchReleases({ ...user, releaseIds: [1, 2] })
  assert.deepEqual((await collectResults({ ...otherUser, cursor })).items, [])
  await user.sendRequest('DELETE', '/auth/session')
  const { sendRequest } = await backend.signIn(user)
  const { items } = await prefetchReleases({ sendRequest, releaseIds: [3], cursor })
  assert.deepEqual(items.map(item => item.releaseId), [3, 3])
})

test('an owned price is refreshed after a week and a wanted price after a day', async () => {
  const { sendRequest } = await addUser({ collection: [1] })
  for (const [elapsedDayCount, listType, expectedRequestCount] of [
    [0, 'collection', 1],
    [6, 'collection', 1],
    [1, 'collection', 2],
    [1, 'wantlist', 3]
  ]) {
    advanceClock(elapsedDayCount * DAY_MS)
    await prefetchReleases({ sendRequest, listType, releaseIds: [1] })
    assert.equal(catalogue.getRequests({ path: '/stats' }).length, expectedRequestCount)
  }
})

test('a refresh that finished while the phone was away is delivered after it has expired, at no request', async () => {
  const { sendRequest } = await addUser({ wantlist: [1] })
  await enqueueJobs({ sendRequest, listType: 'wantlist', resourceType: 'price', releaseIds: [1], isRefresh: true })
  await waitUntil(async () => await countRows("prefetch_jobs WHERE status = 'fetched'") === 1)
  advanceClock(10 * DAY_MS)
  catalogue.clearRequests()
  const { items } = await collectResults({ sendRequest })
  assert.deepEqual([items.map(item => item.status), catalogue.getRequests()], [['ready'], []])
})

test('a job fails after 5 attempts, 429s not counted, and runs again when it is queued again', async () => {
  const { sendRequest } = await addUser({ collection: [1] })
  catalogue.addFault({ type: 'rateLimit', count: 6 })
  const fault = catalogue.addFault({ type: 'serverError' })
  await enqueueJobs({ sendRequest, releaseIds: [1] })
  // An empty batch makes the workers poll at once instead of after their idle interval.
  await waitUntil(async () => await enqueueJobs({ sendRequest, releaseIds: [] }) === 0)
  const { items, cursor } = await collectResults({ sendRequest })
  assert.deepEqual(items, [{ releaseId: 1, resourceType: 'detail', status: 'failed', data: null }])
  assert.deepEqual(catalogue.getRequests().map(({ status }) => status), [...Array(6).fill(429), ...Array(5).fill(500)])

  fault.remove()
  await enqueueJobs({ sendRequest, releaseIds: [1] })
  assert.equal((await collectResults({ sendRequest, cursor })).items[0].status, 'ready')
})

test("a revoked token drops the account's jobs", async () => {
  const releaseIds = createRange(1, 100)
  const user = await addUser({ collection: releaseIds })
  catalogue.website.revokeTokens(user)
  await enqueueJobs({ ...user, releaseIds })
  await waitUntil(async () => await countRows('prefetch_jobs') === 0)
  assert.ok(catalogue.getRequests().length <= 8)
  assertError(await user.sendRequest('GET', '/prefetch/results'), 401, 'unauthorized')
})

test('a poll or a batch authenticated just before a revocation is unauthorized, and queues nothing', async () => {
  const user = await addUser({ collection: [1] })
  catalogue.website.revokeTokens(user)
  assertError(await user.sendRequest('GET', '/me'), 401, 'unauthorized')
  const dependencies = { config: { accountMaxPendingJobs: 1 }, database: backend, clock }
  dependencies.recordCaches = createRecordCaches(dependencies)
  const accountId = user.userId
  const batch = { account: { id: accountId }, listType: 'collection', resourceType: 'detail', releaseIds: [1] }
  await assert.rejects(createPrefetchResults(dependencies).readResults({ accountId }), { code: 'unauthorized' })
  await assert.rejects(createPrefetchQueue(dependencies).enqueueJobs(batch), { code: 'unauthorized' })
  assert.deepEqual(await Promise.all(['accounts', 'prefetch_queues'].map(countRows)), [1, 0])
})

test('a batch that exceeds the job limit is refused whole', async () => {
  const { sendRequest } = await addUser()
  const body = { listType: 'wantlist', resourceType: 'detail', releaseIds: createRange(1, 501) }
  const response = await sendRequest('POST', '/prefetch', { body })
  assertError(response, 422, 'limit_exceeded')
  assert.match(response.body.message, /limit of 500/)
  assert.equal(await countRows('prefetch_jobs'), 0)
})

test('a batch with invalid positions or an invalid class is refused whole', async () => {
  const { sendRequest } = await addUser()
  const invalidPositions = [[], [0], [0, 1, 2], [0, -1], [0, 0.5], [0, 2 ** 31], [0, null]]
  for (const invalidFields of [...invalidPositions.map(positions => ({ positions })), { isRefresh: 'yes' }]) {
    const body = { listType: 'wantlist', resourceType: 'price', releaseIds: [1, 2], ...invalidFields }
    assertError(await sendRequest('POST', '/prefetch', { body }), 400, 'invalid_request')
  }
  assert.equal(await countRows('prefetch_jobs'), 0)
})

test('pruning deletes results, then prices, then details, then the idle account', async () => {
  const { sendRequest } = await addUser({ hasSellerSettings: true, collection: [1] })
  await prefetchReleases({ sendRequest, releaseIds: [1] })
  await backend.sendRequest('GET', `/auth/start?state=${'a'.repeat(32)}`)
  const sellerStatuses = 'SELECT FROM accounts WHERE has_seller_settings IS NOT NULL'
  const cachedValues = `(SELECT FROM cache_entries UNION ALL ${sellerStatuses}) cached_values`
  const tables = ['pending_sign_ins', 'prefetch_jobs', cachedValues, 'sessions', 'accounts']
  for (const [elapsedDayCount, expectedCounts] of [
    [13, [0, 2, 4, 1, 1]],
    [2, [0, 0, 4, 1, 1]],
    [7, [0, 0, 1, 1, 1]],
    [23, [0, 0, 0, 1, 1]],
    [45, [0, 0, 0, 0, 0]]
  ]) {
    await pruneAfter(elapsedDayCount * DAY_MS)
    assert.deepEqual(await Promise.all(tables.map(countRows)), expectedCounts)
  }
})
