import assert from 'node:assert/strict'
import { test } from 'node:test'
import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'
import { connectionActions } from '#core/api/slice.js'
import { addSummaryKeys } from '#core/entities/stored-keys.js'
import { createImageCache } from '#core/images/image-cache.js'
import { watchImages } from '#core/images/sagas.js'
import { selectAreCoversComplete, selectCoverProgress } from '#core/images/selectors.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { rootReducer } from '#core/reducers.js'
import { repositoryActions } from '#core/repository/actions.js'
import { syncActions } from '#core/sync/slice.js'
import { createImageHost, createImageUrls } from '#test/support/image-host.js'
import { createSummary } from '#test/support/store-state.js'

const MINUTE_MS = 60_000

// Artists sort in the order of `coverUrls`, while the tables hold them in reverse.
// The first release is wanted, the rest are owned.
function createTables (coverUrls) {
  const summaries = coverUrls
    .map((coverUrl, id) => createSummary({ id, artists: [`Artist ${id}`], coverUrl }))
    .map(summary => addSummaryKeys(summary))
  const [wantItem, ...collectionItems] = summaries.map(({ id }) => ({ instanceId: id, releaseId: id }))
  return { summaries: summaries.reverse(), collectionItems: collectionItems.reverse(), wantItems: [wantItem] }
}

function startSaga ({ coverUrls, host = createImageHost(), isMetered = false, freeByteCount = 1e10, preloadedState }) {
  const imageCache = createImageCache(host)
  const deviceInfo = { getFreeByteCount: async () => freeByteCount }
  const context = { imageCache, deviceInfo, clock: host.clock, diagnostics: { captureError: assert.ifError } }
  const sagaMiddleware = createSagaMiddleware({ context })
  const store = configureStore({ reducer: rootReducer, middleware: () => [sagaMiddleware], preloadedState })
  store.dispatch(connectionActions.setNetworkState({ isConnected: true, isMetered }))
  store.dispatch(repositoryActions.receiveChanges({ upsert: createTables(coverUrls) }))
  store.dispatch(preferenceActions.receiveStoredValues({ [PREFERENCE_KEYS.lastSyncAt]: '2027-01-01T00:00:00.000Z' }))
  const task = sagaMiddleware.run(watchImages)

  async function getProgressAfter (durationMs) {
    await host.advanceTime(durationMs)
    return selectCoverProgress(store.getState())
  }
  return { host, store, task, imageCache, deviceInfo, getProgressAfter }
}

test('watchImages prefetches the collection by artist, then the wantlist, and skips releases without art', async () => {
  const [wantedUrl, ...ownedUrls] = createImageUrls(12)
  const { host, getProgressAfter } = startSaga({ coverUrls: [wantedUrl, ...ownedUrls, ''] })
  const progress = await getProgressAfter(MINUTE_MS)
  assert.deepEqual(progress, { savedCount: 12, totalCount: 12, isDownloading: false, pauseReason: null })
  assert.deepEqual(host.fileSystem.requestedUrls, [...ownedUrls, wantedUrl])
  assert.equal(host.countTimers(), 0)
})

test('a metered connection loads only visible covers, and prefetch resumes on an unmetered one', async () => {
  const coverUrls = createImageUrls(12)
  const { store, imageCache, getProgressAfter } = startSaga({ coverUrls, isMetered: true })
  imageCache.subscribe(coverUrls[5], () => {})
  const progress = await getProgressAfter(MINUTE_MS)
  assert.deepEqual(progress, { savedCount: 1, totalCount: 12, isDownloading: false, pauseReason: 'metered' })
  store.dispatch(connectionActions.setNetworkState({ isConnected: false, isMetered: false }))
  assert.equal((await getProgressAfter(MINUTE_MS)).pauseReason, 'offline')
  store.dispatch(connectionActions.setNetworkState({ isConnected: true, isMetered: false }))
  assert.equal((await getProgressAfter(MINUTE_MS)).savedCount, 12)
})

test('prefetch pauses in the background', async () => {
  const { store, getProgressAfter } = startSaga({ coverUrls: createImageUrls(12) })
  store.dispatch(connectionActions.setAppState({ isForeground: false }))
  assert.equal((await getProgressAfter(MINUTE_MS)).savedCount, 0)
  store.dispatch(connectionActions.setAppState({ isForeground: true }))
  assert.equal((await getProgressAfter(MINUTE_MS)).savedCount, 12)
})

test('prefetch pauses with 150 MB free, and continues at the next sync after space is freed', async () => {
  const { store, deviceInfo, getProgressAfter } = startSaga({ coverUrls: createImageUrls(12), freeByteCount: 150e6 })
  const progress = await getProgressAfter(MINUTE_MS)
  assert.deepEqual(progress, { savedCount: 0, totalCount: 12, isDownloading: false, pauseReason: 'diskLow' })
  store.dispatch(connectionActions.setNetworkState({ isConnected: false, isMetered: false }))
  assert.equal((await getProgressAfter(MINUTE_MS)).pauseReason, 'diskLow')
  store.dispatch(connectionActions.setNetworkState({ isConnected: true, isMetered: false }))
  deviceInfo.getFreeByteCount = async () => 1e10
  store.dispatch(syncActions.startSync())
  assert.equal((await getProgressAfter(MINUTE_MS)).savedCount, 12)
})

test('downloads that fail because the disk has filled up since the last check report diskLow', async () => {
  const { host, deviceInfo, getProgressAfter } = startSaga({ coverUrls: createImageUrls(12) })
  host.createResponse = () => {
    deviceInfo.getFreeByteCount = async () => 0
    throw new Error('ENOSPC')
  }
  assert.equal((await getProgressAfter(MINUTE_MS)).pauseReason, 'diskLow')
})

test('covers are not complete before their list is known, and an empty list is complete', async () => {
  const { store, getProgressAfter } = startSaga({ coverUrls: [''] })
  assert.equal(selectAreCoversComplete(store.getState()), false)
  assert.equal((await getProgressAfter(900)).totalCount, null)
  assert.equal(selectAreCoversComplete(store.getState()), false)
  assert.equal((await getProgressAfter(MINUTE_MS)).totalCount, 0)
  assert.equal(selectAreCoversComplete(store.getState()), true)
})

const RECOVERIES = {
  unaided: ({ getProgressAfter }) => getProgressAfter(10 * MINUTE_MS),
  'at once on requestSync': ({ store, getProgressAfter }) => {
    store.dispatch(syncActions.requestSync())
    return getProgressAfter(3000)
  }
}

for (const savedCount of [21, 0]) {
  for (const [name, recoverCovers] of Object.entries(RECOVERIES)) {
    test(`${42 - savedCount} refused covers of 42 count as missing, and are retried ${name}`, async () => {
      const coverUrls = createImageUrls(42)
      const saga = startSaga({ coverUrls })
      saga.host.createResponse = url => ({ statusCode: coverUrls.indexOf(url) < savedCount ? 200 : 403 })
      const progress = await saga.getProgressAfter(5 * MINUTE_MS)
      assert.deepEqual(progress, { savedCount, totalCount: 42, isDownloading: false, pauseReason: 'failed' })
      assert.equal(selectAreCoversComplete(saga.store.getState()), false)
      saga.host.createResponse = () => ({})
      assert.equal((await recoverCovers(saga)).savedCount, 42)
      assert.equal(selectAreCoversComplete(saga.store.getState()), true)
    })
  }
}

for (const [statusCode, pauseReason] of [[403, 'failed'], [503, 'failed'], [429, 'rateLimited']]) {
  test(`progress never reports a download while every attempt gets status ${statusCode}`, async () => {
    const { host, getProgressAfter } = startSaga({ coverUrls: createImageUrls(42) })
    const expectedProgress = { savedCount: 0, totalCount: 42, isDownloading: false, pauseReason }
    host.createResponse = () => ({ statusCode })
    await host.advanceTime(2000)
    for (let index = 0; index < 300; index++) assert.deepEqual(await getProgressAfter(500), expectedProgress)
  })
}

test('after clear, a sync that changes nothing resumes prefetch', async () => {
  const { store, imageCache, getProgressAfter } = startSaga({ coverUrls: createImageUrls(12) })
  await getProgressAfter(MINUTE_MS)
  await imageCache.clear()
  const progress = await getProgressAfter(MINUTE_MS)
  assert.deepEqual(progress, { savedCount: 0, totalCount: 12, isDownloading: false, pauseReason: 'cleared' })
  store.dispatch(syncActions.startSync())
  store.dispatch(syncActions.finishSync({ errorCode: null }))
  assert.equal((await getProgressAfter(MINUTE_MS)).savedCount, 12)
})

test('the measured host limit survives a restart, so the next launch gets no 429', async () => {
  const options = { coverUrls: createImageUrls(200), host: createImageHost({ requestsPerMinute: 40 }) }
  const { host, store, task } = startSaga(options)
  await host.advanceTime(2 * MINUTE_MS)
  task.cancel()
  await host.advanceTime(MINUTE_MS)
  host.refusedCount = 0
  const { getProgressAfter } = startSaga({ ...options, preloadedState: { preferences: store.getState().preferences } })
  assert.equal((await getProgressAfter(10 * MINUTE_MS)).savedCount, 200)
  assert.equal(host.refusedCount, 0)
})

test('cancelling watchImages stops every download and timer, and leaves no cover for the next account', async () => {
  const host = createImageHost({ requestsPerMinute: 40 })
  const { task, imageCache } = startSaga({ coverUrls: createImageUrls(200), host })
  await host.advanceTime(5000)
  task.cancel()
  const requestCount = host.fileSystem.requestedUrls.length
  await host.advanceTime(100)
  assert.equal(host.countTimers(), 0)
  assert.equal(host.fileSystem.requestedUrls.length, requestCount)
  assert.equal(imageCache.getCoverProgress().totalCount, null)
})
