// An add creates one copy per idempotency key, whatever fails.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY_MS, HOUR_MS } from '@sleevecase/common/cache-ages.js'
import { createRequestFunction } from '#test/support/backend.js'
import { waitUntil } from '#test/support/wait-until.js'
import { startFixture } from './support/fixture.js'
import { assertError } from './support/requests.js'
import { startServerProcess } from './support/server-process.js'

const CATALOGUE_TIMEOUT_MS = 10_000
const environment = { CATALOGUE_TIMEOUT_MS }
const { backend, catalogue, clock, addUser, advanceClock, pruneAfter } = await startFixture({ environment })

async function addOwner () {
  const user = await addUser({
    folders: [{ id: 10, name: 'Jazz' }],
    collection: [{ releaseId: 7, instanceId: 70 }],
    releases: [{ id: 8, genres: ['Jazz'] }]
  })
  return { ...user, getCopies: () => catalogue.getAccount(user.username).collection }
}

function addCopy ({ sendRequest }, { key = 'first-key', releaseId = 7, folderId = 10 } = {}) {
  return sendRequest('POST', '/collection', { body: { releaseId, folderId }, headers: { 'idempotency-key': key } })
}

async function addCopyWithFault (user, type) {
  catalogue.addFault({ type, method: 'POST', count: 1 })
  assertError(await addCopy(user), 502, 'catalogue_unavailable')
}

/** Times out an add before the catalogue applies it, and returns the function that lets it be applied. */
async function addCopyWithTimeout (t, user) {
  const { mock: timerMock } = t.mock.method(clock, 'setTimeout')
  let applyAdd
  catalogue.beforeRequest({ method: 'POST', count: 1 }, () => new Promise(resolve => {
    applyAdd = resolve
    const timerArguments = timerMock.calls.map(call => call.arguments)
    const [abortRequest] = timerArguments.findLast(([, delayMs]) => delayMs === CATALOGUE_TIMEOUT_MS)
    abortRequest()
  }))
  assertError(await addCopy(user), 504, 'catalogue_timeout')
  return applyAdd
}

// The child process reads the system's clock, so this test precedes those that advance the fixture's.
test('a retry after the backend was killed during the POST gives one copy', async t => {
  const user = await addOwner()
  const child = await startServerProcess({ environment: backend.environment })
  t.after(() => child.stop('SIGKILL'))
  catalogue.beforeRequest({ method: 'POST', count: 1 }, () => child.stop('SIGKILL'))
  catalogue.addFault({ type: 'lateApply', method: 'POST', count: 1, delayMs: 45_000 })
  await assert.rejects(addCopy({ sendRequest: createRequestFunction({ ...user, backendUrl: child.url }) }))
  await waitUntil(() => catalogue.getRequests({ method: 'POST' })[0].status)

  // The killed process's lock expires within this time.
  advanceClock(20_000)
  assertError(await addCopy(user), 502, 'catalogue_unavailable')
  advanceClock(25_000)
  const { body } = await addCopy(user)
  assert.deepEqual(user.getCopies().map(copy => copy.instanceId), [70, body.instanceId])
})

test('an add costs 2 requests and returns the item with the genres of the cached detail', async () => {
  const user = await addOwner()
  await user.sendRequest('GET', '/releases/8')
  const { status, body } = await addCopy(user, { releaseId: 8 })
  const { instanceId } = user.getCopies()[1]
  assert.deepEqual([status, body.instanceId, body.folderId, body.release.genres], [201, instanceId, 10, ['Jazz']])
  assert.equal(catalogue.getRequests({ path: '/collection' }).length, 2)
})

test('a retry after a lost reply returns the copy that the first attempt created', async () => {
  const user = await addOwner()
  await addCopyWithFault(user, 'dropReply')
  const { body } = await addCopy(user)
  assert.deepEqual(user.getCopies().map(copy => copy.instanceId), [70, body.instanceId])
})

test('a retry after a lost reply, an expired sign-in and a new sign-in adds no second copy', async () => {
  const user = await addOwner()
  await addCopyWithFault(user, 'dropReply')
  catalogue.website.revokeTokens(user)
  assertError(await addCopy(user), 502, 'catalogue_unavailable')
  assertError(await addCopy(user), 401, 'unauthorized')
  assert.equal((await addCopy(await backend.signIn(user))).status, 201)
  assert.equal(user.getCopies().length, 2)
})

test('a retry does not post while a timed-out add may still be applied', async t => {
  const user = await addOwner()
  const applyAdd = await addCopyWithTimeout(t, user)
  assertError(await addCopy(user), 502, 'catalogue_unavailable')
  applyAdd()
  await waitUntil(() => user.getCopies().length === 2)
  const { body } = await addCopy(user)
  assert.deepEqual(user.getCopies().map(copy => copy.instanceId), [70, body.instanceId])
})

test('a timed-out add that was never applied is posted again after Retry-After', async t => {
  const user = await addOwner()
  await addCopyWithTimeout(t, user)
  advanceClock((await addCopy(user)).headers['retry-after'] * 1000)
  const { body } = await addCopy(user)
  assert.deepEqual(user.getCopies().map(copy => copy.instanceId), [70, body.instanceId])
})

test('a retry gives one copy when the POST is applied 3 s after a 502, a 504 or a dropped connection', async () => {
  for (const [status, isConnectionDropped] of [[502, false], [504, false], [504, true]]) {
    const user = await addOwner()
    if (isConnectionDropped) catalogue.addFault({ type: 'dropReply', method: 'POST', count: 1 })
    catalogue.addFault({ type: 'lateApply', method: 'POST', count: 1, status, delayMs: 3000 })
    assertError(await addCopy(user), 502, 'catalogue_unavailable')
    await addCopy(user)
    advanceClock(3000)
    const { body } = await addCopy(user)
    assert.deepEqual(user.getCopies().map(copy => copy.instanceId), [70, body.instanceId])
  }
})

test('an unresolved attempt holds back other keys for its release only, until its copy appears', async () => {
  const user = await addOwner()
  catalogue.addFault({ type: 'lateApply', method: 'POST', count: 1, delayMs: 30_000 })
  await addCopy(user)
  assertError(await addCopy(user, { key: 'second-key' }), 429, 'catalogue_busy')
  assert.equal((await addCopy(user, { key: 'third-key', releaseId: 8 })).status, 201)
  advanceClock(30_000)
  const [secondResponse, firstResponse] = [await addCopy(user, { key: 'second-key' }), await addCopy(user)]
  const addedInstanceIds = user.getCopies().slice(2).map(copy => copy.instanceId)
  assert.deepEqual(addedInstanceIds, [firstResponse.body.instanceId, secondResponse.body.instanceId])
})

test('an attempt that a clock ahead by an hour has recorded holds back a retry for 60 s', async () => {
  const user = await addOwner()
  advanceClock(HOUR_MS)
  await addCopyWithFault(user, 'serverError')
  advanceClock(-HOUR_MS)
  assertError(await addCopy(user), 502, 'catalogue_unavailable')
  advanceClock(60_000)
  assert.equal((await addCopy(user)).status, 201)
})

test('a rejected POST holds back nothing', async () => {
  const user = await addOwner()
  assertError(await addCopy(user, { key: 'other-key', folderId: 99 }), 404, 'not_found')
  catalogue.addFault({ type: 'rateLimit', method: 'POST', count: 3 })
  assertError(await addCopy(user), 429, 'rate_limited')
  assert.equal((await addCopy(user)).status, 201)
  assert.equal(user.getCopies().length, 2)
})

test('a check that fails after a POST has succeeded, or may have, is not reported as a rejection', async () => {
  for (const postFault of [{ type: 'dropReply' }, { type: 'customBody', status: 201, body: { instance_id: 71 } }]) {
    for (const readFault of [{ type: 'rateLimit' }, { type: 'serverError', status: 403 }]) {
      const user = await addOwner()
      const failReads = () => catalogue.addFault({ ...readFault, method: 'GET', path: '/collection/releases' })
      catalogue.beforeRequest({ method: 'POST' }, failReads)
      catalogue.addFault({ ...postFault, method: 'POST' })
      for (let index = 0; index < 2; index++) assertError(await addCopy(user), 502, 'catalogue_unavailable')
      catalogue.clearFaults()
    }
  }
})

test('a retry of an add that was not applied does not take the copy of another key', async () => {
  const user = await addOwner()
  await addCopyWithFault(user, 'serverError')
  advanceClock(60_000)
  const otherResponse = await addCopy(user, { key: 'second-key' })
  const retryResponse = await addCopy(user)
  const expectedInstanceIds = [70, otherResponse.body.instanceId, retryResponse.body.instanceId]
  assert.deepEqual(user.getCopies().map(copy => copy.instanceId), expectedInstanceIds)
})

test('concurrent adds create one copy per key', async () => {
  const user = await addOwner()
  const responses = await Promise.all(['a', 'a', 'a', 'b', 'b'].map(key => addCopy(user, { key })))
  const instanceIds = responses.map(({ body }) => body.instanceId)
  assert.deepEqual(instanceIds.map(instanceId => instanceIds.indexOf(instanceId)), [0, 0, 0, 3, 3])
  assert.equal(user.getCopies().length, 3)
})

test('a key is bound to its account and release, and does not restore a removed copy', async () => {
  const [user, otherUser] = [await addOwner(), await addOwner()]
  const { body: { instanceId } } = await addCopy(user)
  assert.equal((await addCopy(otherUser, { releaseId: 8 })).status, 201)
  assertError(await addCopy(user, { releaseId: 8 }), 400, 'invalid_request')
  catalogue.website.removeCopy({ username: user.username, instanceId })
  assertError(await addCopy(user), 404, 'not_found')
  assert.equal(user.getCopies().length, 1)
})

test('an add reads the item when the catalogue answers with the instance id only', async () => {
  const user = await addOwner()
  const websiteCopy = { username: user.username, releaseId: 7, folderId: 10, instanceId: 71 }
  catalogue.beforeRequest({ method: 'POST' }, () => catalogue.website.addCopy(websiteCopy))
  catalogue.addFault({ type: 'customBody', method: 'POST', status: 201, body: { instance_id: 71 } })
  const { body } = await addCopy(user)
  assert.deepEqual([body.instanceId, body.release.id], [71, 7])
})

test('an add of an unknown release, to "All" or without a key is refused', async () => {
  const user = await addOwner()
  assertError(await addCopy(user, { releaseId: 999 }), 404, 'not_found')
  assertError(await addCopy(user, { folderId: 0 }), 400, 'invalid_request')
  const keylessResponse = await user.sendRequest('POST', '/collection', { body: { releaseId: 7, folderId: 1 } })
  assertError(keylessResponse, 400, 'invalid_request')
})

test('after 90 days, pruning keeps only the keys whose outcome is unknown', async () => {
  const user = await addOwner()
  await addCopy(user, { key: 'applied-key' })
  await addCopy(user, { key: 'rejected-key', folderId: 99 })
  await addCopyWithFault(user, 'serverError')
  for (const expectedKeys of [['applied-key', 'first-key', 'rejected-key'], ['first-key']]) {
    await user.sendRequest('GET', '/me')
    await pruneAfter(45 * DAY_MS)
    const rows = await backend.query('SELECT idempotency_key AS key FROM add_requests ORDER BY 1')
    assert.deepEqual(rows.map(row => row.key), expectedKeys)
  }
})
