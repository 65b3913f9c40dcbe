import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAccountStatus } from '#core/account/selectors.js'
import { accountActions } from '#core/account/slice.js'
import { selectFailedActions } from '#core/entities/list-selectors.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { selectCacheProgress } from '#core/prefetch/selectors.js'
import { selectDetailStatus } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { selectIsDiagnosticsOn, selectStorageUsage } from '#core/settings/selectors.js'
import { settingsActions } from '#core/settings/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { assertListsMatchCatalogue, createAppFixture, createIdRange, readAppLists } from '#test/support/app-fixture.js'

const startApp = createAppFixture()
const ACCOUNT = { collection: [1, 2], wantlist: [3] }

for (const hasProfile of [true, false]) {
  test(`a newer version's database is left untouched ${hasProfile ? 'with' : 'without'} a stored profile`, async t => {
    const { app } = await startApp(t, ACCOUNT)
    await app.stop()
    const connection = await app.sqlDriver.openDatabase()
    for (const sql of ['BEGIN', 'PRAGMA user_version = 999', 'COMMIT']) await connection.execute(sql)
    await connection.close()
    if (!hasProfile) app.services.preferences.entries.clear()
    const expectedBytes = app.sqlDriver.fileBytes.slice()

    await app.start()
    assert.equal(app.select(selectAccountStatus), 'newerDatabase')
    await app.stop()
    assert.deepEqual(app.sqlDriver.fileBytes, expectedBytes)
    assert.equal(app.services.secureStore.entries.size, 1)
    assert.deepEqual(app.network.requests, [])
  })
}

test('a database that cannot be opened is kept, and the launch can be retried', async t => {
  const context = await startApp(t, ACCOUNT)
  const { app } = context
  app.setConnected(false)
  t.mock.method(app.sqlDriver, 'openDatabase', async () => { throw new Error('disk I/O error') })
  await app.restart()
  assert.equal(app.select(selectAccountStatus), 'storageFailed')

  t.mock.restoreAll()
  app.dispatch(accountActions.retryLaunch())
  await app.waitForState(state => selectAccountStatus(state) === 'signedIn')
  assertListsMatchCatalogue(context)
})

test('a full disk fails syncs and writes, loses nothing, and still shows a fetched detail', async t => {
  const context = await startApp(t, ACCOUNT)
  const { app, catalogue, website, username } = context
  const expectedLists = readAppLists(app)
  website.addCopy({ username, releaseId: 4 })
  app.setDiskFull(true)

  assert.equal((await app.syncNow()).errorCode, 'storageFull')
  app.dispatch(writeActions.removeWant({ releaseId: 3 }))
  await app.waitForWrites()
  assert.equal(app.select(selectFailedActions)[0].error, 'storageFull')
  assert.equal(app.store.getState().notifications.at(-1).type, 'writeFailed')
  assert.deepEqual(catalogue.getRequests({ method: 'DELETE' }), [])
  app.dispatch(releaseActions.openRelease({ releaseId: 1 }))
  await app.waitForIdle()
  assert.equal(app.select(selectDetailStatus, 1), 'ready')

  await app.restart()
  await app.waitForSync()
  assert.deepEqual(readAppLists(app), expectedLists)
  app.setDiskFull(false)
  await app.syncNow()
  assertListsMatchCatalogue(context)
})

test('prefetch results that a full disk refused are collected after the next sync', async t => {
  const { app } = await startApp(t, ACCOUNT)
  app.sqlDriver.isFull = true
  app.setForeground(true)
  await app.waitForState(state => selectCurrentNotification(state)?.errorCode === 'storageFull')

  app.sqlDriver.isFull = false
  await app.syncNow()
  await app.waitForPrefetch()
  const { detailCount, priceCount } = app.select(selectCacheProgress)
  assert.deepEqual([detailCount, priceCount], [3, 3])
})

test('"Clear cache" removes images, details and prices, and keeps the lists; the next launch refills it', async t => {
  const context = await startApp(t, { collection: createIdRange(1, 20), isForeground: true })
  const { app } = context
  await app.imageCache.loadImage('https://images.test/cover.jpeg')
  app.dispatch(settingsActions.measureStorage())
  const previousUsage = await app.waitForState(selectStorageUsage)
  assert.ok(previousUsage.imageByteCount > 0)

  app.dispatch(settingsActions.clearCache())
  await app.waitForState(state => selectStorageUsage(state) !== previousUsage)
  assert.equal(app.select(selectCurrentNotification).type, 'cacheCleared')
  assert.equal(app.select(selectStorageUsage).imageByteCount, 0)
  assert.ok(app.select(selectStorageUsage).databaseByteCount < previousUsage.databaseByteCount)

  app.setConnected(false)
  await app.restart()
  assertListsMatchCatalogue(context)
  const { detailCount, priceCount } = app.select(selectCacheProgress)
  assert.deepEqual([detailCount, priceCount, await app.services.repository.loadRecords('textLines')], [0, 0, []])
  app.setConnected(true)
  await app.restart()
  await app.waitForPrefetch()
  assert.equal(app.select(selectCacheProgress).detailCount, 20)
})

test('a preference survives a restart', async t => {
  const { app } = await startApp(t)
  app.dispatch(preferenceActions.setPreference({ key: 'view', value: { sortField: 'year' } }))
  await app.waitForIdle()
  await app.restart()
  assert.deepEqual(app.select(selectPreference, 'view'), { sortField: 'year' })
})

test('diagnostics are never enabled after an opt-out', async t => {
  const { app } = await startApp(t)
  assert.equal(app.select(selectIsDiagnosticsOn), true)
  const setEnabled = t.mock.method(app.services.diagnostics, 'setEnabled')
  app.dispatch(settingsActions.setDiagnostics({ isEnabled: false }))
  await app.waitForIdle()
  await app.restart()
  assert.deepEqual(setEnabled.mock.calls.map(call => call.arguments), [[false], [false]])
})

test('an unexpected error in a sync reaches diagnostics, and the next sync works', async t => {
  const { app } = await startApp(t, ACCOUNT)
  app.network.interceptRequest = ({ url }) => url === '/folders' ? { data: {} } : undefined
  assert.equal((await app.syncNow()).errorCode, 'internal_error')
  assert.deepEqual(app.services.diagnostics.errors.splice(0).map(error => error.name), ['TypeError'])

  app.network.interceptRequest = null
  assert.equal((await app.syncNow()).syncState, 'idle')
})
