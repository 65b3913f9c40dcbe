// When sessions and catalogue tokens end without a sign-out, and when they must not.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createRequestFunction, fetchSessionToken } from '#test/support/backend.js'
import { waitUntil } from '#test/support/wait-until.js'
import { startFixture } from './support/fixture.js'
import { assertError, collectResults, createRange, enqueueJobs } from './support/requests.js'
import { MINUTE_MS } from './support/simulation.js'

const OTHER_KEY_ENVIRONMENT = { TOKEN_ENCRYPTION_KEY: Buffer.alloc(32).toString('base64') }
const logLines = []
let isSecretWrong = false

const { backend, catalogue, addUser, countRows, advanceClock, pruneAfter, startSecondBackend } = await startFixture({
  logStream: { write: line => logLines.push(line) },
  fetch (url, options) {
    const { headers } = options
    if (isSecretWrong) headers.Authorization = headers.Authorization.replace(catalogue.consumerSecret, 'wrong')
    return fetch(url, options)
  }
})

const countTokens = () => countRows('accounts WHERE encrypted_credentials IS NOT NULL')

test('a session that is not used within 10 minutes ends, and one that was used lasts', async () => {
  const user = await addUser()
  const [usedSession, unusedSession] = [await backend.signIn(user), await backend.signIn(user)]
  advanceClock(9 * MINUTE_MS)
  assert.equal((await usedSession.sendRequest('GET', '/me')).status, 200)
  advanceClock(MINUTE_MS)
  assertError(await unusedSession.sendRequest('GET', '/me'), 401, 'unauthorized')
  assert.equal((await usedSession.sendRequest('GET', '/me')).status, 200)
  advanceClock(-10 * MINUTE_MS)
  assertError(await unusedSession.sendRequest('GET', '/me'), 401, 'unauthorized')
})

test('an unused session keeps the token and the jobs for at most 10 minutes after a sign-out', async () => {
  const user = await addUser({ collection: [1] })
  await backend.signIn(user)
  await enqueueJobs({ ...user, releaseIds: [1] })
  await user.sendRequest('DELETE', '/auth/session')
  await pruneAfter(10 * MINUTE_MS)
  assert.deepEqual([await countTokens(), await countRows('sessions'), await countRows('prefetch_jobs')], [0, 0, 0])
  await pruneAfter(0)
  assert.equal(await countRows('accounts'), 0)
})

test('an expired session does not keep the account at a sign-out', async () => {
  const user = await addUser()
  await backend.signIn(user)
  advanceClock(10 * MINUTE_MS)
  await user.sendRequest('DELETE', '/auth/session')
  assert.equal(await countRows('accounts'), 0)
})

test('a session that was rejected after a change of the encryption key stays ended after a new sign-in', async t => {
  const user = await addUser()
  const sendRequest = await startSecondBackend(t, { ...user, environment: OTHER_KEY_ENVIRONMENT })
  assertError(await sendRequest('GET', '/me'), 401, 'unauthorized')
  assert.equal(await countTokens(), 0)
  const sessionToken = await fetchSessionToken({ sendRequest, catalogue, username: user.username })
  assertError(await sendRequest('GET', '/me'), 401, 'unauthorized')
  await createRequestFunction({ ...backend, sessionToken })('DELETE', '/auth/session')
  assert.equal(await countRows('accounts'), 0)
})

test('a mistyped encryption key is logged, ends only the sessions that it rejects, and fails no job', async t => {
  const releaseIds = createRange(1, 20)
  const user = await addUser({ collection: releaseIds })
  const secondDevice = await backend.signIn(user)
  const hold = catalogue.holdReply({ count: Infinity })
  await enqueueJobs({ ...user, releaseIds })
  const logStream = { write: line => logLines.push(line) }
  const sendRequest = await startSecondBackend(t, { ...secondDevice, environment: OTHER_KEY_ENVIRONMENT, logStream })
  await waitUntil(() => logLines.some(line => line.includes('TOKEN_ENCRYPTION_KEY')))
  assertError(await sendRequest('GET', '/me'), 401, 'unauthorized')

  hold.release()
  assertError(await secondDevice.sendRequest('GET', '/me'), 401, 'unauthorized')
  assert.deepEqual((await collectResults(user)).items.map(item => item.status), Array(20).fill('ready'))
  assert.equal(await countRows('prefetch_jobs WHERE failure_count > 0'), 0)
})

test('a consumer secret that becomes wrong is logged, answers 502, and deletes or fails nothing', async t => {
  const user = await addUser({ collection: [1, 2], hasSellerSettings: true })
  isSecretWrong = true
  t.after(() => { isSecretWrong = false })
  const startPath = `/auth/start?state=${'a'.repeat(32)}`
  for (const path of ['/me', '/collection', '/releases/1', '/me/seller-settings?releaseId=1', startPath]) {
    assertError(await user.sendRequest('GET', path), 502, 'catalogue_unavailable')
  }
  logLines.length = 0
  await enqueueJobs({ ...user, releaseIds: [1, 2] })
  await waitUntil(() => catalogue.getRequests({ path: '/releases/' }).length > 12)
  assert.match(logLines[0], /CATALOGUE_CONSUMER_SECRET/)

  // A real correction restarts the process, so no check of the application follows an earlier 401.
  catalogue.addFault({ type: 'unauthorized', kind: 'token' })
  isSecretWrong = false
  assert.deepEqual((await collectResults(user)).items.map(item => item.status), ['ready', 'ready'])
  assert.equal((await user.sendRequest('GET', '/releases/1/price')).body.hasSellerSettings, true)
})

test("a revoked token is deleted only once a request has shown that the application's credentials work", async () => {
  const user = await addUser()
  catalogue.website.revokeTokens(user)
  catalogue.addFault({ type: 'serverError', kind: 'token', count: 1 })
  assertError(await user.sendRequest('GET', '/me'), 502, 'catalogue_unavailable')
  assert.equal(await countTokens(), 1)
  assertError(await user.sendRequest('GET', '/me'), 401, 'unauthorized')
  assert.deepEqual([await countTokens(), catalogue.getRequests({ kind: 'token' }).length], [0, 2])
})

test('a revoked token, which gets 403 on collection routes, deletes every session and the credentials', async () => {
  const user = await addUser()
  await backend.signIn(user)
  catalogue.website.revokeTokens(user)
  assertError(await user.sendRequest('GET', '/collection'), 401, 'unauthorized')
  assert.equal(await countRows('sessions'), 0)
  assert.equal(await countRows('accounts WHERE encrypted_credentials IS NOT NULL'), 0)
})

test('a 403 with a valid token, or an HTML page with status 401 or 403, keeps the session', async () => {
  const { sendRequest } = await addUser()
  catalogue.addFault({ type: 'customBody', status: 403, body: { message: 'Not allowed.' }, count: 1 })
  assertError(await sendRequest('GET', '/folders'), 403, 'forbidden')
  for (const status of [401, 403]) {
    catalogue.addFault({ type: 'html', status, count: 1 })
    assertError(await sendRequest('GET', '/folders'), 502, 'catalogue_unavailable')
  }
  assert.equal((await sendRequest('GET', '/folders')).status, 200)
})

test('a late 401 for replaced credentials does not end the new session', async () => {
  const user = await addUser({ collection: [1] })
  catalogue.website.revokeTokens(user)
  const hold = catalogue.holdReply({ path: '/releases/1' })
  const lateResponse = user.sendRequest('GET', '/releases/1')
  await hold.received
  const { sendRequest } = await backend.signIn(user)
  hold.release()
  assertError(await lateResponse, 401, 'unauthorized')
  assert.equal((await sendRequest('GET', '/me')).status, 200)
})
