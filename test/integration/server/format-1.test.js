// A format 1 database opens whole after every migration. These tests use only routes, and so depend on no schema.

import assert from 'node:assert/strict'
import { hash } from 'node:crypto'
import { test } from 'node:test'
import { DAY_MS } from '@sleevecase/common/cache-ages.js'
import { waitUntil } from '#test/support/wait-until.js'
import { assertFormat1Fields, MANIFEST, openFormat1Database } from './support/format-1.js'
import { assertError } from './support/requests.js'

// The stored token bucket is paused for 10 minutes, and the pending sign-in expires after 15.
const PAUSE_SECONDS = 600
const AFTER_PAUSE = { elapsedMs: PAUSE_SECONDS * 1000 }

function getResourcePath ({ releaseId, resourceType }) {
  return resourceType === 'detail' ? `/releases/${releaseId}` : `/releases/${releaseId}/price`
}

for (const [condition, options] of [['rate limited', {}], ['unreachable', AFTER_PAUSE]]) {
  test(`stored sessions read every detail, price and 404 while the catalogue is ${condition}`, async t => {
    const { seller, buyer } = await openFormat1Database(t, options)
    for (const { sendRequest, responses } of [seller, buyer]) {
      for (const [path, expectedResponse] of Object.entries(responses)) {
        assertFormat1Fields(await sendRequest('GET', path), expectedResponse)
      }
    }
  })
}

test('finished and failed jobs deliver their results, and a stored cursor continues after them', async t => {
  const { seller, buyer } = await openFormat1Database(t)
  for (const { sendRequest, responses, results, cursor, pendingCount } of [seller, buyer]) {
    const items = results.map(result => {
      const response = responses[getResourcePath(result)]
      return { ...result, data: response?.status === 200 ? response.body : null }
    })
    const firstPoll = await sendRequest('GET', '/prefetch/results')
    assertFormat1Fields(firstPoll.body, { items, pendingCount })
    const nextPoll = await sendRequest('GET', `/prefetch/results?cursor=${cursor}`)
    assertFormat1Fields(nextPoll.body, { items: [], pendingCount })
  }
})

test('pending jobs call the catalogue with the stored credentials', async t => {
  const environment = { CATALOGUE_REQUESTS_PER_MINUTE: 1200 }
  const { catalogueRequests } = await openFormat1Database(t, { ...AFTER_PAUSE, environment })
  for (const path of ['/releases/106', '/releases/107', '/marketplace/stats/104', '/marketplace/stats/106']) {
    const findRequest = () => catalogueRequests.find(entry => entry.path === path)
    const { authorization } = await waitUntil(findRequest, { description: path })
    assert.match(authorization, /oauth_token="\w+"/)
  }
})

test('a pending job is a refresh until the app queues it as missing', async t => {
  const { seller: { sendRequest, pendingCount } } = await openFormat1Database(t)
  assertFormat1Fields((await sendRequest('GET', '/prefetch/results')).body, { pendingCount, missingCount: 0 })
  for (const [isRefresh, missingCount] of [[undefined, 0], [false, 1]]) {
    const body = { listType: 'collection', resourceType: 'detail', releaseIds: [106], isRefresh }
    assert.deepEqual((await sendRequest('POST', '/prefetch', { body })).body, { pendingCount, missingCount })
  }
})

test('the token bucket keeps its pause', async t => {
  const { seller, catalogueRequests } = await openFormat1Database(t)
  const response = await seller.sendRequest('GET', '/folders')
  assertError(response, 429, 'catalogue_busy')
  assert.ok(Number(response.headers['retry-after']) > PAUSE_SECONDS / 2)
  assert.deepEqual(catalogueRequests, [])
})

test('the pending sign-in continues with its request token, and only with its state', async t => {
  const { sendRequest, catalogueRequests } = await openFormat1Database(t, AFTER_PAUSE)
  const body = { ...MANIFEST.pendingSignIn, oauthVerifier: 'verifier' }
  const otherStateBody = { ...body, state: 'a'.repeat(32) }
  assertError(await sendRequest('POST', '/auth/session', { body: otherStateBody }), 400, 'sign_in_failed')
  assertError(await sendRequest('POST', '/auth/session', { body }), 502, 'catalogue_unavailable')
  const exchange = catalogueRequests.find(({ path }) => path === '/oauth/access_token')
  assert.ok(exchange.authorization.includes(`oauth_token="${body.oauthToken}"`))
})

test('the idempotency key stays bound to its release and to its copy', async t => {
  const { idempotencyKey, releaseId, instanceId } = MANIFEST.addedCopy
  const copy = { id: releaseId, folder_id: 1, date_added: MANIFEST.savedAt, basic_information: { title: 'Title' } }
  const releases = [instanceId + 1, instanceId].map(id => ({ ...copy, instance_id: id }))
  const fetchResponse = async () => Response.json({ pagination: { page: 1, pages: 1, items: 2 }, releases })
  const { seller, catalogueRequests } = await openFormat1Database(t, { ...AFTER_PAUSE, fetchResponse })
  const headers = { 'idempotency-key': idempotencyKey }
  const addCopy = id => seller.sendRequest('POST', '/collection', { body: { releaseId: id, folderId: 1 }, headers })

  assertError(await addCopy(releaseId + 1), 400, 'invalid_request')
  assertFormat1Fields(await addCopy(releaseId), { status: 201, body: { instanceId } })
  assert.deepEqual(catalogueRequests.filter(({ method }) => method === 'POST'), [])
})

test('a stored session lasts for 90 idle days, and a revocation by its hash ends it', async t => {
  const { sendRequest, seller, buyer } = await openFormat1Database(t, { elapsedMs: 89 * DAY_MS })
  await sendRequest('POST', '/auth/revocations', { body: { sessionTokenHash: hash('sha256', seller.sessionToken) } })
  assertError(await seller.sendRequest('GET', '/prefetch/results'), 401, 'unauthorized')
  assert.equal((await buyer.sendRequest('GET', '/prefetch/results')).status, 200)
})

test('a stored 404 is requested again after a day', async t => {
  const fetchResponse = async () => Response.json({ id: 999, title: 'Restored' })
  const { seller } = await openFormat1Database(t, { elapsedMs: DAY_MS, fetchResponse })
  assert.equal((await seller.sendRequest('GET', '/releases/999')).body.title, 'Restored')
})
