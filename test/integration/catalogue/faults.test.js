import assert from 'node:assert/strict'
import { test } from 'node:test'

import { ALL_ITEMS_PATH, COLLECTION_PATH, startClient } from './client.js'

const ADD_PATH = `${COLLECTION_PATH}/folders/1/releases/7`

async function collectStatuses ({ getStatus }, requestCount) {
  const statuses = []
  while (statuses.length < requestCount) statuses.push(await getStatus('GET', '/oauth/identity'))
  return statuses
}

test('the rate limit is a moving 60-second window with headers on errors too', async t => {
  let nowMs = 0
  const client = await startClient(t, { requestsPerMinute: 3, getNowMs: () => nowMs })
  assert.equal((await client.sendRequest('GET', '/releases/1')).headers.get('x-discogs-ratelimit-remaining'), '3')
  nowMs = 59_999
  assert.deepEqual(await collectStatuses(client, 3), [200, 200, 429])
  nowMs = 60_000
  assert.deepEqual(await collectStatuses(client, 1), [200])

  const { headers, body } = await client.sendRequest('GET', '/oauth/identity')
  assert.deepEqual(body, { message: 'You are making requests too quickly.' })
  const headerNames = [
    'x-discogs-ratelimit', 'x-discogs-ratelimit-used', 'x-discogs-ratelimit-remaining', 'retry-after'
  ]
  assert.deepEqual(headerNames.map(name => headers.get(name)), ['3', '3', '0', null])
})

test('a fault applies to every Nth match, `count` times, and is logged', async t => {
  const client = await startClient(t)
  client.catalogue.addFault({ type: 'rateLimit', every: 2, count: 2 })
  const expectedStatuses = [200, 429, 200, 429, 200, 200]
  assert.deepEqual(await collectStatuses(client, 6), expectedStatuses)
  assert.deepEqual(client.catalogue.getRequests({ username: 'collector' }).map(entry => entry.status), expectedStatuses)
})

test('a fault matches by method, path and query until it is removed', async t => {
  const { catalogue, getBody, getStatus } = await startClient(t)
  const body = { pagination: {}, releases: [] }
  const fault = catalogue.addFault({ type: 'customBody', body, method: 'GET', path: /releases$/, query: { page: 2 } })
  assert.equal((await getBody(`${ALL_ITEMS_PATH}?page=1`)).pagination.pages, 1)
  assert.deepEqual(await getBody(`${ALL_ITEMS_PATH}?page=2`), body)
  fault.remove()
  assert.equal(await getStatus('GET', `${ALL_ITEMS_PATH}?page=2`), 404)
  assert.throws(() => catalogue.addFault({ type: 'other' }), /Unknown fault type=other/)
})

test('a fault that answers a write does not apply it', async t => {
  const { catalogue, getStatus } = await startClient(t, { releases: [7] })
  catalogue.addFault({ type: 'latency', delayMs: 1 })
  const expectedStatusesByType = { unauthorized: 401, serverError: 500, html: 200, customBody: 200, rateLimit: 429 }
  for (const [type, expectedStatus] of Object.entries(expectedStatusesByType)) {
    catalogue.addFault({ type, count: 1, body: {} })
    assert.equal(await getStatus('POST', ADD_PATH), expectedStatus)
  }
  assert.deepEqual(catalogue.getAccount('collector').collection, [])
})

test('dropReply applies the write and timeout does not', async t => {
  const { catalogue, sendRequest } = await startClient(t, { releases: [7] })
  catalogue.addFault({ type: 'dropReply', count: 1 })
  await assert.rejects(sendRequest('POST', ADD_PATH))

  const fault = catalogue.addFault({ type: 'timeout' })
  const rejection = assert.rejects(sendRequest('POST', ADD_PATH))
  while (catalogue.getRequests().length < 2) await new Promise(resolve => setImmediate(resolve))
  fault.remove()
  await rejection
  assert.equal(catalogue.getAccount('collector').collection.length, 1)
})

test('beforeRequest runs before the page is computed and holdReply after', async t => {
  const { catalogue, getBody } = await startClient(t)
  catalogue.beforeRequest({ count: 1 }, () => catalogue.website.addCopy({ username: 'collector', releaseId: 7 }))
  const hold = catalogue.holdReply({ path: '/releases' })
  const pendingBody = getBody(ALL_ITEMS_PATH)
  assert.equal((await hold.received).status, null)
  catalogue.website.addCopy({ username: 'collector', releaseId: 8 })
  hold.release()
  assert.deepEqual((await pendingBody).releases.map(row => row.id), [7])
})
