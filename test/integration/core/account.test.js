import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectLocalDataCounts } from '#core/account/local-data.js'
import { selectAccountStatus, selectCanWrite, selectSignIn } from '#core/account/selectors.js'
import { accountActions } from '#core/account/slice.js'
import { selectCollectionItems, selectFailedActions } from '#core/entities/list-selectors.js'
import { selectDetailStats, selectProfile } from '#core/entities/selectors.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { selectIsDiagnosticsOn } from '#core/settings/selectors.js'
import { settingsActions } from '#core/settings/slice.js'
import { syncActions } from '#core/sync/slice.js'
import { targetActions } from '#core/targets/actions.js'
import { writeActions } from '#core/writes/actions.js'
import {
  COLLECTION_PAGES, assertDeviceWiped, assertListsMatchCatalogue, createAppFixture, listStoredSessionHashes
} from '#test/support/app-fixture.js'
import { waitUntil } from '#test/support/wait-until.js'

const CLEANUP_SERVICE_NAMES = ['clearRendererCaches', 'clearAuthStorage']

const startApp = createAppFixture()
const ACCOUNT = { collection: [1, 2], wantlist: [3] }

function waitForNoAccountRows (backend) {
  return waitUntil(async () => (await backend.query('SELECT FROM accounts')).length === 0)
}

const waitForRevocations = app => app.waitForState(() => listStoredSessionHashes(app).length === 0)

/** Starts an app that has data in every store. */
async function startUsedApp (testContext) {
  const context = await startApp(testContext, { ...ACCOUNT, isForeground: true })
  const { app } = context
  app.dispatch(preferenceActions.setPreference({ key: 'sortField', value: 'year' }))
  await app.services.fileSharing.shareTextFile({ fileName: 'collection.csv' })
  assert.ok(await app.imageCache.loadImage('https://images.test/cover.jpeg'))
  return context
}

async function expireSession ({ app, website, username }) {
  website.revokeTokens({ username })
  await app.syncNow()
  assert.equal(app.select(selectAccountStatus), 'expired')
}

test('a sign-in whose profile request fails deletes its session', async t => {
  const { app, backend, catalogue, username } = await startApp(t, { isSignedIn: false })
  catalogue.addFault({ path: /^\/users\/[^/]+$/, type: 'serverError' })
  await app.authorize({ username })
  assert.equal(app.select(selectSignIn).status, 'failed')
  await waitForNoAccountRows(backend)
})

test('the session token is only in the keychain', async t => {
  const { app } = await startApp(t, ACCOUNT)
  const sessionToken = await app.services.secureStore.getItem('sessionToken')
  await app.stop()
  assert.ok(sessionToken)
  const stateAndPreferences = JSON.stringify([app.store.getState(), ...app.services.preferences.entries])
  assert.equal(stateAndPreferences.includes(sessionToken), false)
  assert.equal(Buffer.from(app.sqlDriver.fileBytes).includes(sessionToken), false)
})

test('a 401 clears the session and keeps the cache, also for the next sign-in of the same user', async t => {
  const context = await startUsedApp(t)
  const { app } = context
  await expireSession(context)
  await waitForRevocations(app)
  app.network.requests.length = 0
  await app.restart()
  assert.equal(app.select(selectAccountStatus), 'expired')
  assert.equal(app.services.secureStore.entries.size, 0)
  assert.equal(app.select(selectCanWrite), false)
  assert.deepEqual(app.network.requests, [])
  assertListsMatchCatalogue(context)

  await app.authorize(context)
  assert.equal(app.select(selectDetailStats).size, 3)
  assert.equal(app.select(selectPreference, 'sortField'), 'year')
})

test('a 403 is not an expired sign-in', async t => {
  const { app, catalogue } = await startApp(t, ACCOUNT)
  catalogue.addFault({ ...COLLECTION_PAGES, type: 'customBody', status: 403, body: { message: 'Forbidden' } })
  assert.equal((await app.syncNow()).errorCode, 'forbidden')
  assert.equal(app.select(selectAccountStatus), 'signedIn')
})

test('a keychain that cannot be read allows browsing and a new sign-in', async t => {
  const context = await startApp(t, ACCOUNT)
  const { app } = context
  t.mock.method(app.services.secureStore, 'getItem', async () => { throw new Error('Decryption failed') }, { times: 1 })
  await app.restart()
  assert.equal(app.select(selectAccountStatus), 'expired')
  assertListsMatchCatalogue(context)
  await app.signIn(context)
})

test('the previous data is wiped before a different user is signed in', async t => {
  const context = await startUsedApp(t)
  const { app, catalogue, addAccount } = context
  await expireSession(context)
  app.dispatch(writeActions.removeWant({ releaseId: 3 }))
  const username = addAccount({ collection: [20] })
  const hold = catalogue.holdReply(COLLECTION_PAGES)
  await app.authorize({ username })

  assert.equal(app.select(selectProfile).username, username)
  for (const selectRecords of [selectCollectionItems, selectDetailStats, selectFailedActions]) {
    assert.deepEqual([...app.select(selectRecords)], [])
  }
  assert.equal(app.select(selectPreference, 'sortField'), undefined)
  assert.equal(await app.imageCache.getByteCount(), 0)
  await hold.received
  hold.release()
  await app.waitForSync()
  assertListsMatchCatalogue({ app, catalogue, username })
})

for (const [description, leaveQuestion] of Object.entries({
  declined: app => app.dispatch(accountActions.declineAccountSwitch()),
  'interrupted by a restart': app => app.restart()
})) {
  test(`a switch of accounts that is ${description} loses nothing and ends the new session`, async t => {
    const context = await startApp(t, ACCOUNT)
    const { app, backend, addAccount } = context
    app.dispatch(targetActions.setTargetPrice({ releaseId: 3, amount: 10, currency: 'USD' }))
    await expireSession(context)
    const username = addAccount({ collection: [20] })
    await app.authorize({ username, confirmsSwitch: false })
    const signIn = app.select(selectSignIn)
    assert.deepEqual([signIn.status, signIn.username], ['confirmingSwitch', username])

    await leaveQuestion(app)
    await waitForRevocations(app)
    assert.deepEqual(await backend.query('SELECT FROM sessions'), [])
    assert.deepEqual([app.select(selectSignIn).status, app.select(selectAccountStatus)], ['idle', 'expired'])
    assert.equal(app.services.secureStore.entries.size, 0)
    assertListsMatchCatalogue(context)

    await app.signIn({ username: context.username, confirmsSwitch: false })
    assert.equal(app.select(selectLocalDataCounts).targetPriceCount, 1)
  })
}

test('sign-out leaves only the diagnostics opt-out, on the device and on the backend', async t => {
  const { app, backend } = await startUsedApp(t)
  const cleanups = CLEANUP_SERVICE_NAMES.map(serviceName => t.mock.method(app.services, serviceName))
  await app.restart()
  app.dispatch(settingsActions.setDiagnostics({ isEnabled: false }))
  await app.signOut()

  assertDeviceWiped(app)
  assert.deepEqual(cleanups.map(cleanup => cleanup.mock.callCount()), [1, 1])
  await waitForNoAccountRows(backend)
  await waitForRevocations(app)
  await app.restart()
  assert.equal(app.select(selectAccountStatus), 'signedOut')
  assert.equal(app.select(selectIsDiagnosticsOn), false)
  assertDeviceWiped(app)
})

test('sign-out works offline and on a full disk', async t => {
  const { app } = await startUsedApp(t)
  app.setConnected(false)
  app.setDiskFull(true)
  await app.signOut()
  assertDeviceWiped(app)
})

test('responses that arrive after a sign-out in the middle of a sync write nothing', async t => {
  const { app, catalogue } = await startUsedApp(t)
  const holds = [catalogue.holdReply(COLLECTION_PAGES), catalogue.holdReply({ method: 'DELETE' })]
  app.dispatch(syncActions.requestSync())
  app.dispatch(writeActions.removeWant({ releaseId: 3 }))
  await Promise.all(holds.map(hold => hold.received))
  app.dispatch(preferenceActions.setPreference({ key: 'viewMode', value: 'list' }))
  await app.signOut()

  holds.forEach(hold => hold.release())
  await app.waitForIdle()
  app.clock.advanceTime(120_000)
  await app.waitForIdle()
  assertDeviceWiped(app)
})

const WIPE_STEPS = {
  'the keychain entry': app => [app.services.secureStore, 'removeItem'],
  'the database': app => [app.services.repository, 'destroy'],
  'the images': app => [app.imageCache, 'clear'],
  'the renderer caches': app => [app.services, 'clearRendererCaches'],
  'the exported files': app => [app.services.fileSharing, 'deleteSharedFiles'],
  'the printed files': app => [app.services.printer, 'deletePrintedFiles'],
  'the web view storage': app => [app.services, 'clearAuthStorage'],
  'the preferences': app => [app.services.preferences, 'getAllKeys']
}

for (const [description, getTarget] of Object.entries(WIPE_STEPS)) {
  async function signOutWithStep (testContext, implementation) {
    const { app } = await startUsedApp(testContext)
    // The saga context copies function services at launch, so they are wrapped before a restart.
    for (const serviceName of CLEANUP_SERVICE_NAMES) testContext.mock.method(app.services, serviceName)
    await app.restart()
    const [target, methodName] = getTarget(app)
    const mock = target[methodName].mock ?? testContext.mock.method(target, methodName).mock
    mock.mockImplementationOnce(implementation)
    app.dispatch(accountActions.signOut())
    await app.waitForState(() => mock.callCount() === 1)
    return app
  }

  test(`a wipe that is killed before removing ${description} finishes at the next launch`, async t => {
    const app = await signOutWithStep(t, () => new Promise(() => {}))
    assert.equal(app.select(selectAccountStatus), 'signingOut')
    await app.restart()
    assert.equal(app.select(selectAccountStatus), 'signedOut')
    assertDeviceWiped(app)
  })

  test(`a wipe that fails to remove ${description} reports it and can be retried`, async t => {
    const app = await signOutWithStep(t, async () => { throw new Error('Input/output error') })
    await app.waitForState(state => selectAccountStatus(state) === 'signOutFailed')
    app.dispatch(accountActions.retryLaunch())
    await app.waitForState(state => selectAccountStatus(state) === 'signedOut')
    assertDeviceWiped(app)
  })
}

test('a keychain entry from an earlier install is discarded', async t => {
  const { app, backend } = await startApp(t, ACCOUNT)
  await app.stop()
  app.services.preferences.entries.clear()
  await app.sqlDriver.deleteDatabase()
  await app.start()

  assert.equal(app.select(selectAccountStatus), 'signedOut')
  assertDeviceWiped(app)
  await waitForNoAccountRows(backend)
})
