import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS } from '@sleevecase/common/cache-ages.js'

import { selectAccountStatus } from '#core/account/selectors.js'
import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectDetailStats, selectPrice, selectPrices } from '#core/entities/selectors.js'
import { selectCollectionValue, selectValueHistory } from '#core/entities/value-selectors.js'
import {
  selectAwaitedData, selectCacheProgress, selectDueChecks, selectIsFetchingMissingData, selectUnloadableCount
} from '#core/prefetch/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { createAppFixture, createIdRange } from '#test/support/app-fixture.js'
import { hasPendingJobs } from '#test/support/app.js'
import { waitUntil } from '#test/support/wait-until.js'

const startApp = createAppFixture()

const listQueuedJobs = app => app.network.requests.filter(({ url }) => url === '/prefetch')
  .flatMap(({ body }) => body.releaseIds.map(releaseId => `${body.listType} ${body.resourceType} ${releaseId}`))

async function syncAfter ({ app, dayCount }) {
  app.clock.advanceTime(dayCount * DAY_MS)
  app.network.requests.length = 0
  await app.syncNow()
  await app.waitForPrefetch()
}

test('prefetch stores a detail and a price for every listed release without touching the summaries', async t => {
  const { app } = await startApp(t, { collection: [1, 1, 2], wantlist: [2, 3] })
  const summaries = app.select(selectSummaries)
  const progress = { releaseCount: 3, missingCount: 0, estimatedRemainingSeconds: null }
  assert.deepEqual(app.select(selectCacheProgress), { ...progress, detailCount: 0, communityCount: 0, priceCount: 0 })
  app.setForeground(true)
  await app.waitForPrefetch()

  assert.deepEqual(listQueuedJobs(app).sort(), [
    'collection detail 1', 'collection detail 2', 'collection price 1',
    'wantlist detail 3', 'wantlist price 2', 'wantlist price 3'
  ])
  assert.equal(app.select(selectSummaries), summaries)
  app.setConnected(false)
  await app.restart()
  assert.deepEqual(app.select(selectCacheProgress), { ...progress, detailCount: 3, communityCount: 3, priceCount: 3 })
})

test('polling stops when no job is pending', async t => {
  const { app } = await startApp(t, { isForeground: true, collection: [1] })
  app.clock.advanceTime(60_000)
  await app.waitForIdle()
  assert.deepEqual(app.network.requests, [])
})

test('a phone that waits only for refreshes polls twice a minute, and reports no missing data', async t => {
  const { app, catalogue } = await startApp(t, { isForeground: true, wantlist: [2] })
  const hold = catalogue.holdReply({ path: '/marketplace/stats' })
  app.clock.advanceTime(2 * DAY_MS)
  await app.syncNow()
  await app.waitForState(state => selectDueChecks(state).length === 0)
  await Promise.all([hold.received, app.waitForIdle()])
  const queueRequests = app.network.requests.filter(({ url }) => url === '/prefetch')
  assert.deepEqual(queueRequests.map(({ body }) => body.isRefresh), [true])

  app.network.requests.length = 0
  await app.passTime(59_000)
  assert.deepEqual(app.network.requests.map(({ url }) => url), ['/prefetch/results'])
  assert.deepEqual([app.select(selectAwaitedData), app.select(selectIsFetchingMissingData)], [null, false])
  hold.release()
})

test('a killed prefetch resumes without fetching or downloading a stored detail again', async t => {
  const { app, backend, catalogue } = await startApp(t, { collection: createIdRange(100, 60) })
  let receivedCount = 0
  app.network.interceptRequest = async ({ url }, forwardRequest) => {
    const response = await forwardRequest()
    if (url === '/prefetch/results') receivedCount += JSON.parse(response.data).items.length
    return response
  }
  const hold = catalogue.holdReply({ path: /^\/releases\/130$/ })
  app.setForeground(true)
  await hold.received
  await app.waitForState(state => selectCacheProgress(state).detailCount > 0 && app.network.activeRequestCount === 0)
  await app.stop()
  hold.release()
  await waitUntil(async () => !(await hasPendingJobs(backend)))

  await app.start()
  await app.waitForPrefetch()
  assert.deepEqual([app.select(selectDetailStats).size, app.select(selectPrices).size, receivedCount], [60, 60, 120])
  assert.equal(catalogue.getRequests({ path: /^\/releases\// }).length, 60)
})

for (const setterName of ['setForeground', 'setConnected']) {
  test(`polling pauses after ${setterName}(false) and resumes after ${setterName}(true)`, async t => {
    const { app, catalogue } = await startApp(t, { collection: [1] })
    const hold = catalogue.holdReply({ path: /^\/releases\/1$/ })
    app.setForeground(true)
    await hold.received
    app[setterName](false)
    await app.waitForIdle()
    hold.release()
    app.network.requests.length = 0
    app.clock.advanceTime(30_000)
    await app.waitForIdle()
    assert.deepEqual(app.network.requests, [])

    app[setterName](true)
    await app.waitForPrefetch()
    assert.equal(app.select(selectCacheProgress).detailCount, 1)
  })
}

test('a sync queues wanted prices after a day, owned prices after a week and details after 30 days', async t => {
  const { app } = await startApp(t, { isForeground: true, collection: [1], wantlist: [2] })
  for (const [dayCount, expectedJobs] of [
    [0.9, []],
    [0.2, ['wantlist price 2']],
    [6, ['wantlist price 2', 'collection price 1']],
    [23, ['wantlist price 2', 'collection price 1', 'collection detail 1', 'wantlist detail 2']]
  ]) {
    await syncAfter({ app, dayCount })
    assert.deepEqual(listQueuedJobs(app), expectedJobs)
  }
})

test('a release that answers 404 or has nothing for sale gets a final, empty price', async t => {
  const { app, website } = await startApp(t, { collection: [11, 12], releases: [{ id: 12, lowestPrice: null }] })
  website.removeRelease({ releaseId: 11 })
  app.setForeground(true)
  await app.waitForPrefetch()

  const prices = [...app.select(selectPrices).values()]
  assert.deepEqual(prices.map(({ lowest, numForSale }) => [lowest, numForSale]), [[null, 0], [null, 0]])
  const { have, isNotFound } = app.select(selectDetailStats).get(11)
  assert.deepEqual({ have, isNotFound }, { have: null, isNotFound: true })
  await syncAfter({ app, dayCount: 0 })
  assert.deepEqual(listQueuedJobs(app), [])
})

test('a failed price is counted and not stored, and is queued again at the next launch', async t => {
  const { app, backend, catalogue } = await startApp(t, { collection: [13], releases: [{ id: 13, lowestPrice: 20 }] })
  // The backend's retries wait on real timers, so the job starts at its last attempt.
  await backend.query('ALTER TABLE prefetch_jobs ALTER failure_count SET DEFAULT 100')
  t.after(() => backend.query('ALTER TABLE prefetch_jobs ALTER failure_count SET DEFAULT 0'))
  const fault = catalogue.addFault({ path: '/marketplace/stats', type: 'serverError' })
  app.setForeground(true)
  await app.waitForPrefetch()
  assert.equal(app.select(selectPrice, 13), null)

  app.setConnected(false)
  await app.restart()
  assert.deepEqual([app.select(selectAwaitedData), app.select(selectUnloadableCount)], [null, 1])

  fault.remove()
  app.setConnected(true)
  await app.restart()
  await app.waitForPrefetch()
  assert.deepEqual([app.select(selectPrice, 13).lowest, app.select(selectUnloadableCount)], [20, 0])
})

test('an added release is prefetched without a sync', async t => {
  const { app } = await startApp(t, { isForeground: true, collection: [1], releases: [14] })
  app.dispatch(releaseActions.receiveCatalogueSummaries([{ ...app.select(selectSummaries).get(1), id: 14 }]))
  app.dispatch(writeActions.addWant({ releaseId: 14 }))
  await app.waitForPrefetch()
  assert.ok(app.select(selectPrice, 14) && app.select(selectDetailStats).has(14))
  assert.deepEqual(listQueuedJobs(app), ['wantlist detail 14', 'wantlist price 14'])
})

test('a refreshed price keeps the previous lowest, and the value history gains one point a day', async t => {
  const releases = [{ id: 15, lowestPrice: 30 }]
  const { app, website } = await startApp(t, { isForeground: true, collection: [1], wantlist: [15], releases })
  assert.equal(app.select(selectPrice, 15).previousLowest, null)
  website.updateRelease({ releaseId: 15, lowestPrice: 24 })
  const noonInTwoDaysMs = new Date(app.clock.getNowMs() + 2 * DAY_MS).setHours(12)
  await syncAfter({ app, dayCount: (noonInTwoDaysMs - app.clock.getNowMs()) / DAY_MS })
  await syncAfter({ app, dayCount: 0.1 })

  const { lowest, previousLowest } = app.select(selectPrice, 15)
  assert.deepEqual({ lowest, previousLowest }, { lowest: 24, previousLowest: 30 })
  const [firstPoint, secondPoint, ...otherPoints] = app.select(selectValueHistory)
  assert.ok(firstPoint.date < secondPoint.date)
  assert.equal(secondPoint.median, app.select(selectCollectionValue).median)
  assert.deepEqual(otherPoints, [])
})

test('a change of currency replaces every price and the value, and compares nothing across currencies', async t => {
  const { app, website, username } = await startApp(t, { isForeground: true, collection: [1], wantlist: [2] })
  await syncAfter({ app, dayCount: 2 })
  website.updateAccount({ username, currency: 'EUR' })
  await app.restart()
  await app.waitForSync()
  await app.waitForPrefetch()

  const prices = [...app.select(selectPrices).values()]
  assert.deepEqual(prices.map(price => [price.currency, price.previousLowest]), [['EUR', null], ['EUR', null]])
  assert.equal(app.select(selectCollectionValue).currency, 'EUR')
  assert.equal(app.select(selectValueHistory).length, 1)
})

test('a new sign-in queues the jobs that the backend dropped with the revoked token', async t => {
  const context = await startApp(t, { collection: [1] })
  const { app, catalogue, website, username } = context
  const hasQueuedJobs = () => app.select(selectDueChecks).length === 0
  catalogue.beforeRequest({ path: /^\/releases\/1$/, count: 1 }, async () => {
    await waitUntil(hasQueuedJobs)
    website.revokeTokens({ username })
  })
  app.setForeground(true)
  await app.waitForState(state => selectAccountStatus(state) === 'expired')

  await app.signIn(context)
  await app.waitForPrefetch()
  assert.equal(app.select(selectCacheProgress).detailCount, 1)
})
