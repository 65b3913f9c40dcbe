import assert from 'node:assert/strict'
import { hash } from 'node:crypto'
import { test } from 'node:test'
import { DAY_MS } from '@sleevecase/common/cache-ages.js'
import { startFixture } from './support/fixture.js'
import { assertError, collectResults, enqueueJobs } from './support/requests.js'

const STATE = 'a'.repeat(32)
const ACCOUNT_TABLES = ['accounts', 'sessions', 'prefetch_queues', 'prefetch_jobs', 'add_requests', 'write_locks']
const { backend, catalogue, addUser, countRows, advanceClock } = await startFixture()

async function createExchange ({ username }) {
  const startUrl = `${backend.backendUrl}/auth/start?state=${STATE}`
  const { searchParams } = new URL(await backend.authorize({ startUrl, username }))
  return {
    state: STATE,
    oauthToken: searchParams.get('oauth_token'),
    oauthVerifier: searchParams.get('oauth_verifier')
  }
}

function postExchange (body) {
  return backend.sendRequest('POST', '/auth/session', { body })
}

test('sign-in costs the two token requests and one identity request, and GET /me one more', async () => {
  const user = await addUser({ username: 'Ada.Love_lace-1', currency: 'EUR', collection: [1, 2], wantlist: [3] })
  const { sendRequest } = await backend.signIn(user)
  assert.deepEqual((await sendRequest('GET', '/me')).body, {
    userId: user.userId,
    username: user.username,
    currency: 'EUR',
    collectionCount: 2,
    wantlistCount: 1
  })
  assert.equal(catalogue.getRequests({ kind: 'token' }).length, 2)
  assert.deepEqual(catalogue.getRequests().map(({ path }) => path), ['/oauth/identity', `/users/${user.username}`])
})

test('an exchange succeeds once, also when it is sent twice concurrently', async () => {
  const exchange = await createExchange(await addUser())
  const responses = await Promise.all([postExchange(exchange), postExchange(exchange)])
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400])
  assertError(await postExchange(exchange), 400, 'sign_in_failed')
})

test('an exchange fails with another state, a wrong verifier or an expired request token', async () => {
  const user = await addUser()
  assertError(await postExchange({ ...await createExchange(user), state: 'b'.repeat(32) }), 400, 'sign_in_failed')
  assertError(await postExchange({ ...await createExchange(user), oauthVerifier: 'wrong' }), 400, 'sign_in_failed')
  const exchange = await createExchange(user)
  advanceClock(16 * 60_000)
  assertError(await postExchange(exchange), 400, 'sign_in_failed')
})

test('an exchange can be retried with the same verifier after the identity call failed', async () => {
  const exchange = await createExchange(await addUser())
  catalogue.addFault({ type: 'serverError', path: '/oauth/identity', count: 1 })
  assertError(await postExchange(exchange), 502, 'catalogue_unavailable')
  assertError(await postExchange({ ...exchange, oauthVerifier: 'wrong' }), 400, 'sign_in_failed')
  assert.equal((await postExchange(exchange)).status, 200)
})

test('sign-in completes although a token leg and the identity call answer 429', async () => {
  const user = await addUser()
  catalogue.addFault({ type: 'rateLimit', kind: 'token', count: 1 })
  catalogue.addFault({ type: 'rateLimit', count: 1 })
  assert.equal((await postExchange(await createExchange(user))).status, 200)
})

test('the callback page reflects nothing from its URL and is not cacheable', async () => {
  const path = '/auth/callback?oauth_verifier=<script>marker</script>'
  const { status, headers, body } = await backend.sendRequest('GET', path)
  assert.deepEqual([status, headers['cache-control'], headers['referrer-policy']], [200, 'no-store', 'no-referrer'])
  assert.doesNotMatch(body, /marker/)
})

test('a failed start redirects a web view to the callback page with the cause, and gives others JSON', async () => {
  const headers = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' }
  for (const [state, faultType, expectedStatus, expectedCode] of [
    ['short', 'serverError', 400, 'invalid_request'],
    [STATE, 'serverError', 502, 'catalogue_unavailable'],
    [STATE, 'rateLimit', 429, 'rate_limited']
  ]) {
    const fault = catalogue.addFault({ type: faultType, kind: 'token' })
    const path = `/auth/start?state=${state}`
    const response = await backend.sendRequest('GET', path, { headers })
    const expectedUrl = `${backend.backendUrl}/auth/callback?error=${expectedCode}`
    assert.deepEqual([response.status, response.headers.location], [302, expectedUrl])
    assertError(await backend.sendRequest('GET', path), expectedStatus, expectedCode)
    fault.remove()
  }
})

test('the database holds neither the session token nor readable credentials', async () => {
  const { sessionToken } = await addUser()
  const readSecretsSql = 'SELECT token_hash, encrypted_credentials FROM sessions JOIN accounts ON id = account_id'
  const [row] = await backend.query(readSecretsSql)
  assert.notEqual(row.token_hash.toString('base64url'), sessionToken)
  assert.equal(row.token_hash.includes(sessionToken), false)
  assert.equal(row.encrypted_credentials.includes('secret'), false)
})

test('a missing, malformed or unknown session token gets 401', async () => {
  for (const headers of [{}, { authorization: 'Basic abc' }, { authorization: 'Bearer unknown' }]) {
    assertError(await backend.sendRequest('GET', '/me', { headers }), 401, 'unauthorized')
  }
})

test('a session expires after 90 days without a request, and a request extends it', async () => {
  const { sendRequest } = await addUser()
  for (const [idleDayCount, expectedStatus] of [[89, 200], [89, 200], [90, 401]]) {
    advanceClock(idleDayCount * DAY_MS)
    assert.equal((await sendRequest('GET', '/me')).status, expectedStatus)
  }
})

test("the account's rows are deleted with its last session, and the shared cache stays", async () => {
  const user = await addUser({ hasSellerSettings: true, collection: [1] })
  const secondDevice = await backend.signIn(user)
  await enqueueJobs({ ...user, resourceType: 'price', releaseIds: [1] })
  await collectResults(user)
  const headers = { 'idempotency-key': 'key' }
  await user.sendRequest('POST', '/collection', { body: { releaseId: 1, folderId: 1 }, headers })

  assert.equal((await user.sendRequest('DELETE', '/auth/session')).status, 204)
  assertError(await user.sendRequest('GET', '/me'), 401, 'unauthorized')
  assert.equal((await collectResults(secondDevice)).items.length, 1)

  await secondDevice.sendRequest('DELETE', '/auth/session')
  for (const table of ACCOUNT_TABLES) assert.equal(await countRows(table), 0, table)
  assert.deepEqual(await backend.query('SELECT entry_type FROM cache_entries'), [{ entry_type: 'lowestPrice' }])
})

test("a token's hash grants no access, and a revocation by it ends that session as a sign-out does", async () => {
  const user = await addUser({ collection: [1] })
  const secondDevice = await backend.signIn(user)
  await enqueueJobs({ ...user, releaseIds: [1] })
  async function revokeSession ({ sessionToken }) {
    const body = { sessionTokenHash: hash('sha256', sessionToken) }
    assert.equal((await backend.sendRequest('POST', '/auth/revocations', { body })).status, 204)
  }
  const headers = { authorization: `Bearer ${hash('sha256', user.sessionToken)}` }
  assertError(await backend.sendRequest('GET', '/me', { headers }), 401, 'unauthorized')

  for (const session of [user, user, { sessionToken: 'unknown' }]) await revokeSession(session)
  assertError(await user.sendRequest('GET', '/me'), 401, 'unauthorized')
  assert.equal((await collectResults(secondDevice)).items.length, 1)
  await revokeSession(secondDevice)
  for (const table of ACCOUNT_TABLES) assert.equal(await countRows(table), 0, table)
})

test('a catalogue response that arrives after sign-out recreates no row', async () => {
  const { sendRequest } = await addUser({ hasSellerSettings: true, collection: [1] })
  const hold = catalogue.holdReply({ path: '/price_suggestions' })
  const priceResponse = sendRequest('GET', '/releases/1/price')
  await hold.received
  await sendRequest('DELETE', '/auth/session')
  hold.release()
  assertError(await priceResponse, 401, 'unauthorized')
  assert.equal(await countRows('cache_entries WHERE account_id IS NOT NULL'), 0)
})

test('GET /me follows a changed username, also when another user has taken the old one', async () => {
  const otherUser = await addUser()
  const { userId, username, sendRequest } = await addUser({ wantlist: [1] })
  for (const previousUsername of ['previous-name', otherUser.username]) {
    await backend.query('UPDATE accounts SET username = $2 WHERE id = $1', [userId, previousUsername])
    assert.notEqual((await sendRequest('DELETE', '/wantlist/1')).status, 204)
    assert.equal((await sendRequest('GET', '/me')).body.username, username)
    assert.equal((await sendRequest('GET', '/wantlist')).body.itemCount, 1)
  }
})

test('a profile without a currency takes the currency of the marketplace, asking once', async () => {
  const releases = [{ id: 249504, lowestPrice: 1 }]
  const { userId, username, sendRequest } = await addUser({ currency: 'GBP', releases })
  await backend.query('UPDATE accounts SET currency = NULL')
  catalogue.addFault({ type: 'customBody', path: `/users/${username}`, body: { id: userId, username, curr_abbr: '' } })
  await sendRequest('GET', '/me')
  const { body: profile } = await sendRequest('GET', '/me')
  assert.deepEqual(profile, { userId, username, currency: 'GBP', collectionCount: null, wantlistCount: null })
  assert.equal(catalogue.getRequests({ path: '/marketplace/stats' }).length, 1)
})
