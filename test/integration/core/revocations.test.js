import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAccountStatus, selectSignIn } from '#core/account/selectors.js'
import { accountActions } from '#core/account/slice.js'
import { selectDetailStats } from '#core/entities/selectors.js'
import { assertDeviceWiped, createAppFixture, listStoredSessionHashes } from '#test/support/app-fixture.js'

const REVOCATION_URL = '/auth/revocations'
const PROFILE_REQUEST = { path: /^\/users\/[^/]+$/ }
const HOUR_MS = 60 * 60_000

const startApp = createAppFixture()
const rejectOperation = async () => { throw new Error('Input/output error') }
const listRevocations = app => app.network.requests.filter(request => request.url === REVOCATION_URL)

async function listBackendHashes (backend) {
  const rows = await backend.query("SELECT encode(token_hash, 'hex') AS hash FROM sessions")
  return rows.map(row => row.hash)
}

async function listKeychainHashes ({ services }) {
  return Promise.all([...services.secureStore.entries.values()].map(services.computeSha256))
}

/** Waits for the revocations, then asserts that the backend has no session or account but that of the keychain. */
async function assertOnlyHeldSessionRemains ({ app, backend }) {
  const heldHashes = await listKeychainHashes(app)
  const isSettled = () => listStoredSessionHashes(app).length <= heldHashes.length && !app.network.activeRequestCount
  await app.waitForState(() => listRevocations(app).length > 0 && isSettled())
  assert.deepEqual(await listBackendHashes(backend), heldHashes)
  assert.equal((await backend.query('SELECT FROM accounts')).length, heldHashes.length)
}

/** Resolves when the app holds a new session token and waits for its profile. */
async function startExchange ({ app, backend, catalogue, username }) {
  const hold = catalogue.holdReply(PROFILE_REQUEST)
  app.dispatch(accountActions.startSignIn())
  const url = await backend.authorize({ startUrl: app.select(selectSignIn).startUrl, username })
  app.dispatch(accountActions.completeSignIn({ url }))
  await hold.received
  return hold
}

async function answerWithProxy401 (app) {
  app.network.interceptRequest = ({ url }) => url === '/me' ? { status: 401, data: 'Unauthorized' } : undefined
  await app.syncNow()
  app.network.interceptRequest = null
  assert.equal(app.select(selectAccountStatus), 'expired')
}

test('an offline sign-out keeps only the hash, which ends the session with one request when online', async t => {
  const context = await startApp(t)
  const { app, backend, catalogue } = context
  const [sessionTokenHash] = await listBackendHashes(backend)
  app.setConnected(false)
  await app.signOut()
  assertDeviceWiped(app)
  await app.restart()
  assert.deepEqual([...app.services.preferences.entries], [[`sessionTokenHash:${sessionTokenHash}`, 'true']])
  const headers = { authorization: `Bearer ${sessionTokenHash}` }
  assert.equal((await backend.sendRequest('GET', '/me', { headers })).status, 401)

  app.setConnected(true)
  await assertOnlyHeldSessionRemains(context)
  assert.deepEqual(app.network.requests.map(request => request.body), [{ sessionTokenHash }])
  assert.equal(app.network.requests[0].headers.Authorization, undefined)
  assert.deepEqual(catalogue.getRequests(), [])
})

test('revocations survive the sign-in and sign-out of other users, and spare the current session', async t => {
  const context = await startApp(t)
  const { app, backend, addAccount } = context
  app.network.interceptRequest = ({ url }) => url === REVOCATION_URL ? rejectOperation() : undefined
  for (const username of [addAccount(), context.username]) {
    await app.signOut()
    await app.signIn({ username })
  }
  assert.equal((await listBackendHashes(backend)).length, 3)
  await app.restart()
  app.network.interceptRequest = null
  await assertOnlyHeldSessionRemains(context)
  assert.equal((await app.syncNow()).syncState, 'idle')
})

for (const [description, createResponse] of Object.entries({
  'no response': rejectOperation,
  'a captive portal page': () => ({ status: 200, data: '<html>Sign in to this network</html>' }),
  'status 429': () => ({ status: 429, data: { code: 'rate_limited' } }),
  'status 404 from an older backend': () => ({ status: 404, data: { code: 'not_found' } })
})) {
  test(`a revocation that gets ${description} is retried with backoff`, async t => {
    const context = await startApp(t)
    const { app } = context
    app.network.interceptRequest = createResponse
    const endOffsetMs = app.clock.getOffsetMs() + HOUR_MS
    await app.signOut()
    await app.waitForState(() => app.clock.getOffsetMs() >= endOffsetMs)
    assert.equal(listRevocations(app).length, 20)
    app.network.interceptRequest = null
    await assertOnlyHeldSessionRemains(context)
  })
}

test('an offline sign-out on a disk that stays full ends the session after a restart', async t => {
  const context = await startApp(t)
  const { app } = context
  app.setConnected(false)
  app.setDiskFull(true)
  await app.signOut()
  await app.restart()
  app.setConnected(true)
  await assertOnlyHeldSessionRemains(context)
})

test('a hash that a full disk has always refused is stored once the wipe has freed space', async t => {
  const context = await startApp(t)
  const { app } = context
  const [sessionTokenHash] = listStoredSessionHashes(app)
  app.services.preferences.entries.delete(`sessionTokenHash:${sessionTokenHash}`)
  app.setConnected(false)
  app.setDiskFull(true)
  await app.restart()
  t.mock.method(app.services.fileSystem, 'deleteDirectory', async () => app.setDiskFull(false))
  await app.signOut()
  await app.restart()
  app.setConnected(true)
  await assertOnlyHeldSessionRemains(context)
})

const INTERRUPTIONS = {
  'closing the app': app => app.restart(),
  cancelling: app => app.dispatch(accountActions.cancelSignIn())
}

for (const [description, interruptSignIn] of Object.entries(INTERRUPTIONS)) {
  for (const isExpired of [false, true]) {
    test(`${description} during "Signing in" ends the new session, isExpired=${isExpired}`, async t => {
      const context = await startApp(t, { isSignedIn: isExpired })
      const { app, backend } = context
      if (isExpired) await answerWithProxy401(app)
      await app.waitForIdle()
      const hold = await startExchange(context)
      assert.equal((await listBackendHashes(backend)).length, 1)
      await interruptSignIn(app)
      hold.release()
      await assertOnlyHeldSessionRemains(context)
    })
  }
}

test('a sign-in that loses the connection at its profile request ends its session when online', async t => {
  const context = await startApp(t, { isSignedIn: false })
  const { app } = context
  app.network.interceptRequest = ({ url }) => {
    if (url !== '/me') return
    app.setConnected(false)
    return rejectOperation()
  }
  await app.authorize(context)
  assert.equal(app.select(selectSignIn).errorCode, 'offline')
  app.setConnected(true)
  await assertOnlyHeldSessionRemains(context)
})

test('a sign-in that a full disk cannot store ends its session', async t => {
  const context = await startApp(t, { isSignedIn: false })
  const { app } = context
  app.setDiskFull(true)
  app.services.secureStore.isFull = true
  await app.authorize(context)
  assert.equal(app.select(selectAccountStatus), 'storageFailed')
  app.dispatch(accountActions.retryLaunch())
  await assertOnlyHeldSessionRemains(context)
})

test('a 401 from a proxy ends the session, and prefetch works after the next sign-in', async t => {
  const context = await startApp(t, { collection: [1, 2], releases: [1, 2, 3], isForeground: true })
  const { app, website, username } = context
  await answerWithProxy401(app)
  await assertOnlyHeldSessionRemains(context)
  website.addWant({ username, releaseId: 3 })
  await app.signIn(context)
  await app.waitForPrefetch()
  assert.equal(app.select(selectDetailStats).size, 3)
})

test('an unreadable keychain keeps its session until a new sign-in replaces the token', async t => {
  const context = await startApp(t)
  const { app } = context
  t.mock.method(app.services.secureStore, 'getItem', rejectOperation, { times: 1 })
  await app.restart()
  await app.waitForIdle()
  assert.equal(app.select(selectAccountStatus), 'expired')
  assert.deepEqual(listRevocations(app), [])
  await app.signIn(context)
  await assertOnlyHeldSessionRemains(context)
})

test('a sign-out ends the session of a keychain that cannot be read', async t => {
  const context = await startApp(t)
  const { app } = context
  t.mock.method(app.services.secureStore, 'getItem', rejectOperation)
  await app.restart()
  await app.signOut()
  await assertOnlyHeldSessionRemains(context)
})
