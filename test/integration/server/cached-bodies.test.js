// The cache holds the catalogue's bodies, and replaces those that were converted from format 1.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DETAIL_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'
import { RELEASE_RECORD_VERSION } from '@sleevecase/common/record-versions.js'
import { createRecordCaches } from '#server/cache/record-caches.js'
import { createEstimator } from '#server/prefetch/estimator.js'
import { createPrefetchResults } from '#server/prefetch/results.js'
import { createPolicy } from '#server/rate-limit/policy.js'
import { waitUntil } from '#test/support/wait-until.js'
import { startFixture } from './support/fixture.js'
import { assertFormat1Fields, openFormat1Database } from './support/format-1.js'
import { assertError, collectResults, createRange, enqueueJobs } from './support/requests.js'

const { backend, catalogue, clock, addUser, advanceClock } = await startFixture()

async function addUserWithConvertedDetail () {
  const user = await addUser({ collection: [1] })
  const { body: release } = await user.sendRequest('GET', '/releases/1')
  await backend.query('UPDATE cache_entries SET converted_record_version = 1')
  catalogue.clearRequests()
  return { ...user, convertedRelease: { ...release, recordVersion: 1 } }
}

test('a stored body keeps credits, companies, series and ids, and no contributor, video, link or price', async () => {
  const createBody = links => ({
    id: 1,
    title: 'Title',
    artists: [{ id: 2, name: 'Omen (3)', ...links }],
    extraartists: [{ id: 3, name: 'Ines Marlowe', role: 'Producer', tracks: 'A', ...links }],
    labels: [{ id: 4, name: 'Lantern', catno: 'LN 1', ...links }],
    companies: [{ id: 5, name: 'Quay', entity_type_name: 'Pressed By', ...links }],
    series: [{ id: 6, name: 'Harbour Sessions', ...links }],
    tracklist: [{ title: 'Low Tide', extraartists: [{ id: 7, name: 'Mira Oduya', role: 'Cello', ...links }] }],
    images: [{ type: 'primary', uri: 'https://i.example/1', ...links }]
  })
  const url = 'https://example.com'
  const body = {
    ...createBody({ resource_url: url, thumbnail_url: url }),
    uri: url,
    master_url: url,
    videos: [{ uri: url }],
    lowest_price: 5,
    num_for_sale: 1,
    community: { have: 1, want: 3, submitter: { username: 'user' }, contributors: [{ username: 'user' }] }
  }
  const { sendRequest } = await addUser()
  catalogue.addFault({ type: 'customBody', body, count: 1 })
  assert.equal((await sendRequest('GET', '/releases/1')).body.recordVersion, RELEASE_RECORD_VERSION)
  const expectedRow = { body: { ...createBody(), community: { have: 1, want: 3 } } }
  assert.deepEqual(await backend.query('SELECT body FROM cache_entries'), [expectedRow])
})

test('the migration converts every batch of details, and each reports recordVersion 1', async t => {
  const setupSql = `
    INSERT INTO cache_entries (release_id, entry_type, scope, data, fetched_at)
    SELECT generate_series(1001, 3500), entry_type, scope, data, fetched_at FROM cache_entries WHERE release_id = 104`
  const { seller } = await openFormat1Database(t, { setupSql })
  const expectedRelease = { ...seller.responses['/releases/104'].body, recordVersion: 1 }
  for (const releaseId of [104, 2000, 3500]) {
    assertFormat1Fields((await seller.sendRequest('GET', `/releases/${releaseId}`)).body, expectedRelease)
  }
})

test('a format 1 detail is fetched again once, and its prices and 404s are not', async t => {
  const fetchResponse = async () => Response.json({ id: 101, title: 'Corrected' })
  const { seller, buyer, catalogueRequests } = await openFormat1Database(t, { elapsedMs: 600_000, fetchResponse })
  for (const { sendRequest } of [seller, buyer]) {
    const { body: release } = await sendRequest('GET', '/releases/101')
    assert.deepEqual([release.title, release.recordVersion], ['Corrected', RELEASE_RECORD_VERSION])
    for (const path of ['/releases/101/price', '/releases/999']) await sendRequest('GET', path)
  }
  const paths = catalogueRequests.map(({ path }) => path)
  assert.deepEqual(paths.filter(path => /101|999/.test(path)), ['/releases/101'])
})

test('the migration drops a format 1 detail with a non-numeric have, and a price in another currency', async t => {
  const setupSql = `
    UPDATE cache_entries SET data = (data::jsonb || '{"have": "many", "currency": "JPY"}')::json
    WHERE release_id = 101 AND entry_type IN ('detail', 'lowestPrice')`
  const { seller } = await openFormat1Database(t, { elapsedMs: 600_000, setupSql })
  for (const path of ['/releases/101', '/releases/101/price']) {
    assertError(await seller.sendRequest('GET', path), 502, 'catalogue_unavailable')
  }
})

test('a job fetches a converted detail again', async () => {
  const { sendRequest } = await addUserWithConvertedDetail()
  assert.equal(await enqueueJobs({ sendRequest, releaseIds: [1] }), 1)
  assert.equal((await collectResults({ sendRequest })).items[0].data.recordVersion, RELEASE_RECORD_VERSION)
  assert.equal(await enqueueJobs({ sendRequest, releaseIds: [1] }), 0)
  assert.equal(catalogue.getRequests().length, 1)
})

test('a job that fails every attempt delivers the converted detail', async () => {
  const { sendRequest, convertedRelease } = await addUserWithConvertedDetail()
  catalogue.addFault({ type: 'serverError' })
  await enqueueJobs({ sendRequest, releaseIds: [1] })
  // An empty batch makes the workers poll at once instead of after their idle interval.
  await waitUntil(async () => await enqueueJobs({ sendRequest, releaseIds: [] }) === 0)
  const { items } = await collectResults({ sendRequest })
  assert.deepEqual(items, [{ releaseId: 1, resourceType: 'detail', status: 'ready', data: convertedRelease }])
})

test('a converted detail answers a failed fetch until it is 30 days old', async () => {
  const { sendRequest, convertedRelease } = await addUserWithConvertedDetail()
  catalogue.addFault({ type: 'serverError' })
  assert.deepEqual((await sendRequest('GET', '/releases/1')).body, convertedRelease)
  advanceClock(DETAIL_MAX_AGE_MS)
  assertError(await sendRequest('GET', '/releases/1'), 502, 'catalogue_unavailable')
})

test('a converted detail does not hide a revoked token, and the revocation clears the seller status', async () => {
  const user = await addUserWithConvertedDetail()
  const readSellerStatuses = () => backend.query('SELECT has_seller_settings FROM accounts')
  await user.sendRequest('GET', '/releases/1/price')
  assert.deepEqual(await readSellerStatuses(), [{ has_seller_settings: false }])
  catalogue.website.revokeTokens(user)
  assertError(await user.sendRequest('GET', '/releases/1'), 401, 'unauthorized')
  assert.deepEqual(await readSellerStatuses(), [{ has_seller_settings: null }])
})

test('a poll reads 100 results with four queries', async t => {
  const releaseIds = createRange(1, 50)
  const { sendRequest, userId } = await addUser({ hasSellerSettings: true, collection: releaseIds })
  for (const resourceType of ['detail', 'price']) await enqueueJobs({ sendRequest, resourceType, releaseIds })
  await collectResults({ sendRequest })
  const database = { query: t.mock.fn(backend.query) }
  const recordCaches = createRecordCaches({ database, clock })
  const estimator = createEstimator({ database, clock, policy: createPolicy({ requestsPerMinute: 60 }) })
  const { readResults } = createPrefetchResults({ database, clock, recordCaches, estimator })
  const { items } = await readResults({ accountId: userId })
  assert.deepEqual([items.length, database.query.mock.callCount()], [100, 4])
})
