// Outdated data must be replaced without the user's help, and be reported as outdated until then.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS } from '@sleevecase/common/cache-ages.js'

import { selectCurrency, selectHasSynced, selectPrice, selectProfile } from '#core/entities/selectors.js'
import { selectCollectionValue, selectIsValueOutdated, selectValueHistory } from '#core/entities/value-selectors.js'
import { selectInsights } from '#core/insights/selectors.js'
import { selectAwaitedData, selectUnloadableCount } from '#core/prefetch/selectors.js'
import { selectScan } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { selectSync } from '#core/sync/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { startTestApp } from '#test/support/app.js'
import {
  COLLECTION_PAGES, WANTLIST_PAGES, assertListsMatchCatalogue, createAppFixture, createIdRange
} from '#test/support/app-fixture.js'

const startApp = createAppFixture()
const ONE_COPY = { collection: [{ releaseId: 1, instanceId: 70 }], isForeground: true }

const countRequests = (app, url) => app.network.requests.filter(request => request.url === url).length

async function syncAndPrefetch (app) {
  await app.syncNow()
  await app.waitForPrefetch()
}

for (const isRestarted of [false, true]) {
  test(`"Sync now" while offline reads all pages once online, isRestarted=${isRestarted}`, async t => {
    const context = await startApp(t, ONE_COPY)
    const { app, website, username } = context
    website.editCopy({ username, instanceId: 70, rating: 4 })
    app.setConnected(false)
    await app.syncNow()
    if (isRestarted) await app.restart()
    app.setConnected(true)
    await app.waitForSync()
    assertListsMatchCatalogue(context)

    await app.restart()
    await app.waitForSync()
    assert.equal(countRequests(app, '/collection'), 1)
  })
}

test('a pull late in an automatic sync reads all pages again', async t => {
  const context = await startApp(t, ONE_COPY)
  const { app, catalogue, website, username } = context
  website.addWant({ username, releaseId: 2 })
  const hold = catalogue.holdReply(WANTLIST_PAGES)
  await app.restart()
  await hold.received
  website.editCopy({ username, instanceId: 70, rating: 4 })
  const sync = app.syncNow()
  hold.release()
  await sync
  assertListsMatchCatalogue(context)
})

test('a sync that the catalogue fails is repeated without the user', async t => {
  const context = await startApp(t, ONE_COPY)
  const { app, catalogue, website, username } = context
  website.editCopy({ username, instanceId: 70, rating: 4 })
  const fault = catalogue.addFault({ type: 'serverError', status: 503 })
  assert.equal((await app.syncNow()).errorCode, 'catalogue_unavailable')
  fault.remove()
  await app.waitForState(state => selectSync(state).syncState === 'idle')
  assertListsMatchCatalogue(context)
})

for (const [listType, pages, rowsName] of [
  ['collection', COLLECTION_PAGES, 'releases'],
  ['wantlist', WANTLIST_PAGES, 'wants']
]) {
  const body = { pagination: { page: 1, pages: 1, per_page: 100, items: 0 }, [rowsName]: [] }

  test(`a sync fails and deletes nothing when ${listType} pages are empty while the profile counts 30`, async t => {
    const context = await startApp(t, { [listType]: createIdRange(1, 30) })
    context.catalogue.addFault({ ...pages, type: 'customBody', body })
    assert.equal((await context.app.syncNow()).errorCode, 'incompleteSync')
    assertListsMatchCatalogue(context)
  })

  test(`a first sync does not end with empty ${listType} pages while the profile counts 30`, async t => {
    const context = await startApp(t, { [listType]: createIdRange(1, 30), isSignedIn: false })
    context.catalogue.addFault({ ...pages, type: 'customBody', body })
    await context.app.signIn(context)
    assert.equal(context.app.select(selectHasSynced), false)
  })
}

test('a list that is emptied on the website after the profile was read still syncs', async t => {
  const context = await startApp(t, ONE_COPY)
  const { app, catalogue, website, username } = context
  catalogue.beforeRequest({ ...COLLECTION_PAGES, count: 1 }, () => website.removeCopy({ username, instanceId: 70 }))
  assert.equal((await app.syncNow()).syncState, 'idle')
  assertListsMatchCatalogue(context)
})

test('"Sync now" brings suggestions after the user has filled in seller settings', async t => {
  const { app, website, username } = await startApp(t, { ...ONE_COPY, wantlist: [2] })
  await syncAndPrefetch(app)
  assert.deepEqual([app.select(selectPrice, 1).hasSellerSettings, countRequests(app, '/prefetch')], [false, 0])

  website.updateAccount({ username, hasSellerSettings: true })
  await syncAndPrefetch(app)
  for (const releaseId of [1, 2]) assert.ok(app.select(selectPrice, releaseId).suggested > 0)
  await syncAndPrefetch(app)
  assert.equal(countRequests(app, '/me/seller-settings'), 2)
})

test("after a seller's change of currency, nothing is ready or final until the new suggestions arrive", async t => {
  const { app, website, username } = await startApp(t, { ...ONE_COPY, hasSellerSettings: true })
  const readStatus = () => [app.select(selectInsights).isProvisional, app.select(selectAwaitedData) === 'prices']
  website.updateAccount({ username, currency: 'JPY', sellerCurrency: 'JPY' })
  app.setForeground(false)
  await app.syncNow()
  assert.deepEqual(readStatus(), [true, true])

  app.setForeground(true)
  await app.waitForPrefetch()
  assert.deepEqual(readStatus(), [false, false])
  const [{ basis, currency }] = app.select(selectInsights).topReleases
  assert.deepEqual([basis, currency], ['suggested', 'JPY'])
})

for (const isRestarted of [false, true]) {
  test(`the collection value follows a removal within seconds, isRestarted=${isRestarted}`, async t => {
    const collection = [1, { releaseId: 40, instanceId: 80 }]
    const releases = [{ id: 40, lowestPrice: 12_345, suggestedPrice: 12_345 }]
    const { app } = await startApp(t, { collection, releases, isForeground: true })
    assert.ok(app.select(selectCollectionValue).median > 12_345)
    app.dispatch(writeActions.removeCopy({ instanceId: 80 }))
    await app.waitForWrites()
    assert.equal(app.select(selectIsValueOutdated), true)
    if (isRestarted) await app.restart()

    await app.passTime(4000)
    assert.ok(app.select(selectCollectionValue).median < 1000)
    await app.passTime(60 * 60_000)
    assert.equal(app.select(selectIsValueOutdated), false)
    assert.equal(countRequests(app, '/collection/value'), isRestarted ? 3 : 2)
  })
}

test('a value that lags behind a removal is requested again, and an edit requests none', async t => {
  const { app } = await startApp(t, { collection: [2, { releaseId: 1, instanceId: 70 }], isForeground: true })
  app.dispatch(writeActions.editCopy({ instanceId: 70, changes: { rating: 3 } }))
  await app.passTime(5 * 60_000)
  assert.equal(countRequests(app, '/collection/value'), 0)

  const storedValue = app.select(selectCollectionValue)
  const previousValue = { ...storedValue, median: storedValue.median - 0.5 }
  const isFirstValueRequest = ({ url }) => url === '/collection/value' && countRequests(app, url) === 1
  app.network.interceptRequest = request => isFirstValueRequest(request) ? { data: previousValue } : undefined
  app.dispatch(writeActions.removeCopy({ instanceId: 70 }))
  await app.passTime(5 * 60_000)
  assert.ok(app.select(selectCollectionValue).median < previousValue.median)
})

test('a release that is not found counts as not checked by a scan, and is requested again after a day', async t => {
  const { app, website } = await startApp(t, { collection: [1, 41] })
  website.removeRelease({ releaseId: 41 })
  app.setForeground(true)
  await app.waitForPrefetch()
  app.dispatch(scannerActions.lookUpCode({ barcode: '0000000000017' }))
  assert.deepEqual([app.select(selectScan).uncheckedCount, app.select(selectUnloadableCount)], [1, 1])

  website.updateRelease({ releaseId: 41, isRemoved: false, lowestPrice: 9 })
  await app.passTime(DAY_MS)
  await syncAndPrefetch(app)
  assert.deepEqual([app.select(selectScan).uncheckedCount, app.select(selectPrice, 41).lowest], [0, 9])
})

for (const [releaseId, dayCount] of [[42, -365], [43, 365]]) {
  test(`prices and value history follow the backend while the phone's clock is off by ${dayCount} days`, async t => {
    const context = await startApp(t, { collection: [1], wantlist: [releaseId], isSignedIn: false })
    const { backend, website, app: { clock } } = context
    const wrongClock = { ...clock, getNowMs: () => clock.getNowMs() + dayCount * DAY_MS }
    const app = await startTestApp({ backend, clock: wrongClock })
    t.after(app.stop)
    clock.advanceTime(new Date(clock.getNowMs() + DAY_MS).setHours(12) - clock.getNowMs())
    const getDate = () => new Date(clock.getNowMs()).toLocaleDateString('sv')
    const firstDate = getDate()
    await app.signIn(context)
    await app.waitForPrefetch()
    app.network.requests.length = 0
    await syncAndPrefetch(app)
    assert.equal(countRequests(app, '/prefetch'), 0)

    website.updateRelease({ releaseId, lowestPrice: 77 })
    clock.advanceTime(1.1 * DAY_MS)
    await syncAndPrefetch(app)
    assert.equal(app.select(selectPrice, releaseId).lowest, 77)
    assert.deepEqual(app.select(selectValueHistory).map(point => point.date), [firstDate, getDate()])
  })
}

test('a profile count that is one too high does not stop a deletion', async t => {
  const context = await startApp(t, { collection: [{ releaseId: 1, instanceId: 70 }, 2, 3] })
  const { app, website, username } = context
  website.removeCopy({ username, instanceId: 70 })
  const profile = { ...app.select(selectProfile), collectionCount: 3, wantlistCount: 0 }
  app.network.interceptRequest = ({ url }) => url === '/me' ? { data: profile } : undefined
  assert.equal((await app.syncNow()).syncState, 'idle')
  assertListsMatchCatalogue(context)
})

test('a sync that waits out the lag accepts a later change to a written item', async t => {
  const context = await startApp(t, { collection: [1], wantlist: [2, 3] })
  const { app, website, username } = context
  app.dispatch(writeActions.addWant({ releaseId: 1 }))
  await app.waitForWrites()
  for (const releaseId of [1, 2]) website.removeWant({ username, releaseId })
  assert.equal((await app.syncNow()).syncState, 'idle')
  assertListsMatchCatalogue(context)
})

test('a value in a new currency starts a sync instead of being polled', async t => {
  const { app, website, username } = await startApp(t, ONE_COPY)
  website.updateAccount({ username, currency: 'EUR' })
  app.dispatch(writeActions.removeCopy({ instanceId: 70 }))
  await app.passTime(2 * 60 * 60_000)
  assert.deepEqual([app.select(selectCurrency), app.select(selectIsValueOutdated)], ['EUR', false])
})
