import assert from 'node:assert/strict'
import { test } from 'node:test'
import { runMaintenanceStatement } from '#dev/database.js'
import { createRequestFunction } from '#test/support/backend.js'
import { blockConnections, createTestDatabase } from '#test/support/database.js'
import { waitUntil } from '#test/support/wait-until.js'
import { startFixture } from './support/fixture.js'
import { assertError, collectResults, createRange, enqueueJobs } from './support/requests.js'
import { startServerProcess } from './support/server-process.js'

const START_PATH = `/auth/start?state=${'a'.repeat(32)}`
const logLines = []
const authorizationHeaders = []
const { backend, catalogue, clock, addUser, advanceClock, startSecondBackend } = await startFixture({
  environment: { LOG_LEVEL: 'debug' },
  logStream: { write: line => logLines.push(line) },
  fetch (url, options) {
    authorizationHeaders.push(options.headers.Authorization)
    return fetch(url, options)
  }
})

async function startBackendProcess (t, { sessionToken }) {
  const child = await startServerProcess({ environment: backend.environment })
  t.after(() => child.stop('SIGKILL'))
  return { ...child, sendRequest: createRequestFunction({ backendUrl: child.url, sessionToken }) }
}

async function getStatuses (requestCount, sendRequest) {
  const statuses = []
  while (statuses.length < requestCount) statuses.push((await sendRequest(statuses.length)).status)
  return statuses
}

async function startStalledPrefetch ({ sendRequest, releaseIds }) {
  const fault = catalogue.addFault({ type: 'timeout' })
  await enqueueJobs({ sendRequest, releaseIds })
  await waitUntil(() => catalogue.getRequests().length >= 8)
  return fault
}

async function assertJobsFinishAfterLease ({ sendRequest, releaseIds }) {
  advanceClock(61_000)
  const { items } = await collectResults({ sendRequest })
  const statusesByReleaseId = new Map(items.map(item => [item.releaseId, item.status]))
  assert.deepEqual(statusesByReleaseId, new Map(releaseIds.map(releaseId => [releaseId, 'ready'])))
}

test('the entry point exits with status 1 and names an invalid variable without its value', async () => {
  const environment = { ...backend.environment, TOKEN_ENCRYPTION_KEY: 'too-short' }
  const { exited, getOutput } = await startServerProcess({ environment })
  assert.equal(await exited, 1)
  assert.equal(getOutput(), 'The backend did not start: env/TOKEN_ENCRYPTION_KEY must be 32 bytes in base64\n')
})

test('SIGTERM lets a request in flight finish, then exits with status 0', async t => {
  const child = await startBackendProcess(t, await addUser())
  const hold = catalogue.holdReply({ path: '/folders' })
  const response = child.sendRequest('GET', '/folders')
  await hold.received
  child.stop()
  await waitUntil(() => child.getOutput().includes('Shutting down'))
  hold.release()
  assert.equal((await response).status, 200)
  assert.equal(await child.exited, 0)
})

test('a backend that is killed during its jobs loses none of them', async t => {
  const releaseIds = createRange(1, 20)
  const user = await addUser({ collection: releaseIds })
  const child = await startBackendProcess(t, user)
  const fault = await startStalledPrefetch({ ...child, releaseIds })
  await child.stop('SIGKILL')
  fault.remove()
  await assertJobsFinishAfterLease({ ...user, releaseIds })
})

test('the backend answers 503 while PostgreSQL refuses connections, then recovers with its jobs', async () => {
  const releaseIds = createRange(1, 20)
  const { sendRequest } = await addUser({ collection: releaseIds })
  const fault = await startStalledPrefetch({ sendRequest, releaseIds })
  await blockConnections(backend.databaseName)
  fault.remove()
  await waitUntil(async () => (await sendRequest('GET', '/health')).status === 503)
  assertError(await sendRequest('GET', '/me'), 503, 'database_unavailable')
  const startResponse = await sendRequest('GET', START_PATH, { headers: { accept: 'text/html' } })
  assert.equal(startResponse.headers.location, `${backend.backendUrl}/auth/callback?error=database_unavailable`)

  await runMaintenanceStatement(`ALTER DATABASE ${backend.databaseName} ALLOW_CONNECTIONS true`)
  await waitUntil(async () => (await sendRequest('GET', '/health')).status === 200)
  await assertJobsFinishAfterLease({ sendRequest, releaseIds })
})

test('backends that start together on an empty database all start', async t => {
  const { databaseUrl, drop } = await createTestDatabase()
  const environment = { DATABASE_URL: databaseUrl }
  const requestFunctions = await Promise.all(createRange(0, 3).map(() => startSecondBackend(t, { environment })))
    .finally(() => t.after(drop))
  assert.deepEqual(await getStatuses(3, index => requestFunctions[index]('GET', '/health')), [200, 200, 200])
})

test("every response's Date header comes from the injected clock", async t => {
  const nowMs = clock.now() + 120_000
  t.mock.method(clock, 'now', () => nowMs)
  for (const path of ['/health', '/me', '/unknown', '/releases/%E0%A4%A']) {
    assert.equal((await backend.sendRequest('GET', path)).headers.date, new Date(nowMs).toUTCString(), path)
  }
})

test('a catalogue that does not answer gives catalogue_timeout', async t => {
  const sendRequest = await startSecondBackend(t, { ...await addUser(), environment: { CATALOGUE_TIMEOUT_MS: 20 } })
  catalogue.addFault({ type: 'timeout' })
  assertError(await sendRequest('GET', '/folders'), 504, 'catalogue_timeout')
})

test('a search whose client disconnects while it waits for a token is never sent', async () => {
  const { sendRequest } = await addUser()
  const countWaiters = async () => (await backend.query('SELECT state FROM token_bucket'))[0].state.waiters.length
  catalogue.addFault({ type: 'rateLimit', retryAfterSeconds: 14, count: 1 })
  await sendRequest('GET', '/folders')
  const controller = new AbortController()
  const response = sendRequest('GET', '/search?q=outdated', { signal: controller.signal })
  await waitUntil(async () => await countWaiters() === 1)
  controller.abort()
  await assert.rejects(response)
  await waitUntil(async () => await countWaiters() === 0)
  advanceClock(14_000)
  await sendRequest('GET', '/search?q=current')
  assert.deepEqual(catalogue.getRequests({ path: '/search' }).map(({ query }) => query.q), ['current'])
})

test("the limit per account covers all of its routes and no other account's", async t => {
  const [user, otherUser] = [await addUser(), await addUser()]
  const sendRequest = await startSecondBackend(t, { ...user, environment: { ACCOUNT_REQUESTS_PER_MINUTE: 2 } })
  assert.deepEqual(await getStatuses(2, () => sendRequest('GET', '/folders')), [200, 200])
  const response = await sendRequest('GET', '/me')
  assertError(response, 429, 'rate_limited')
  assert.match(response.headers['retry-after'], /^\d+$/)
  const otherUserHeaders = { authorization: `Bearer ${otherUser.sessionToken}` }
  assert.equal((await sendRequest('GET', '/me', { headers: otherUserHeaders })).status, 200)
})

test('the limit per address uses X-Forwarded-For only from a trusted proxy', async t => {
  for (const [trustProxy, expectedStatuses] of [['false', [200, 429]], ['loopback', [200, 200]]]) {
    const environment = { ADDRESS_REQUESTS_PER_MINUTE: 1, TRUST_PROXY: trustProxy }
    const sendRequest = await startSecondBackend(t, { environment })
    const checkHealth = index => sendRequest('GET', '/health', { headers: { 'x-forwarded-for': `192.0.2.${index}` } })
    assert.deepEqual(await getStatuses(2, checkHealth), expectedStatuses)
  }
})

test('by default, one client behind a loopback proxy uses up only its own sign-in limit', async t => {
  const sendRequest = await startSecondBackend(t, { environment: { CATALOGUE_REQUESTS_PER_MINUTE: 60 } })
  const headers = { 'x-forwarded-for': '192.0.2.1' }
  const sendInvalidStart = () => sendRequest('GET', '/auth/start', { headers })
  assert.deepEqual(await getStatuses(21, sendInvalidStart), [...Array(20).fill(400), 429])
  const limitedResponse = await sendRequest('GET', START_PATH, { headers: { ...headers, accept: 'text/html' } })
  assert.equal(new URL(limitedResponse.headers.location).search, '?error=rate_limited')
  const otherResponse = await sendRequest('GET', START_PATH, { headers: { 'x-forwarded-for': '192.0.2.2' } })
  assert.ok(otherResponse.headers.location.startsWith(catalogue.authorizeUrl))
})

test('logs hold no token, verifier, username, search text or notes', async () => {
  const { sendRequest, sessionToken } = await addUser({ username: 'private-name' })
  await sendRequest('GET', '/auth/callback?oauth_verifier=private-verifier')
  await sendRequest('GET', '/private-path')
  await sendRequest('GET', '/releases/%private')
  for (const type of ['dropReply', 'customBody']) {
    catalogue.addFault({ type, status: 500, body: { message: 'private-echo' }, count: 3 })
    await sendRequest('GET', '/search?q=private-text')
    await sendRequest('GET', '/barcode/5012093551029')
    await sendRequest('POST', '/wantlist', { body: { releaseId: 1, notes: 'private-notes' } })
  }
  const oauthMatches = [...authorizationHeaders.join().matchAll(/oauth_(?:token|verifier|signature)="(.+?)"/g)]
  const oauthSecrets = oauthMatches.flatMap(match => match[1].split('%26')).filter(Boolean)
  const log = logLines.join('')
  assert.match(log, /"route":"\/barcode\/:code"/)
  assert.ok(oauthSecrets.length > 0)
  const privateTexts = ['private-', '%private', '5012093551029', sessionToken, ...oauthSecrets]
  assert.deepEqual(privateTexts.filter(text => log.includes(text)), [])
})
