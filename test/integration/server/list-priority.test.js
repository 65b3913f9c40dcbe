// Bulk writes and background lookups at the real limit, on the virtual clock.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { addRetries, editCopies, runScansDuring } from './support/bulk-writes.js'
import { assertError, createRange, enqueueJobs } from './support/requests.js'
import { getLimitedRequests, getPeakWindowCount, MINUTE_MS, runSimulation } from './support/simulation.js'

const FOLDERS = [{ id: 10, name: 'CDs' }, { id: 11, name: 'Empty' }]
const GRADES = [1, 2].map(fieldId => ({ fieldId, value: 'Mint (M)' }))
const BARCODE = '012345678905'

function addSimulationTest (title, runScenario) {
  test(title, () => runSimulation({ backendCount: 1 }, runScenario))
}

/** The jobs' releases do not exist, which costs the same tokens and less computation. */
async function startPrefetch ({ addUser, advanceTime }) {
  const user = await addUser(createAccount({ username: 'newcomer' }))
  await enqueueJobs({ ...user, releaseIds: createRange(10_001, 1000) })
  await advanceTime(MINUTE_MS)
  return user
}

// The edit outlasts the bucket's 10 minutes of history, so a longer one reaches no other state.
addSimulationTest("another user's scan waits for no token during a bulk edit with prefetch", async simulation => {
  const { catalogue, clock, addUser, advanceTime, latencyMs } = simulation
  const itemCount = 120
  const editor = await addUser(createAccount({ folders: FOLDERS, collection: Array(itemCount).fill(1) }))
  const scanner = await addUser(createAccount({ username: 'scanner', releases: [{ id: 2, barcodes: [BARCODE] }] }))
  const newcomer = await startPrefetch(simulation)

  const startMs = clock.now()
  const changes = { folderId: 10, fieldValues: GRADES }
  const edit = editCopies({ ...editor, advanceTime, copies: editor.collection, changes })
  const scans = await runScansDuring({ ...scanner, task: edit, barcode: BARCODE, clock, advanceTime })

  assert.deepEqual(await edit, Array(itemCount).fill(204))
  assert.ok(clock.now() - startMs > 11 * MINUTE_MS)
  for (const scan of scans) assert.deepEqual(scan, { itemCount: 1, durationMs: latencyMs })
  assert.equal(catalogue.getRequests({ method: 'POST' }).length, 3 * itemCount, 'no call is repeated')
  assert.ok(catalogue.getRequests({ username: 'newcomer' }).length > 2 * itemCount)
  assert.ok((await newcomer.sendRequest('GET', '/prefetch/results')).body.pendingCount > 0)
  assert.ok(getPeakWindowCount(getLimitedRequests(catalogue)) <= 55)
})

addSimulationTest('edits of 10 fields, and of copies that moved, finish with no repeated call', async simulation => {
  const { catalogue, addUser, advanceTime } = simulation
  const fields = createRange(1, 10).map(id => ({ id, name: `Field ${id}`, type: 'textarea' }))
  const editor = await addUser(createAccount({ folders: FOLDERS, fields, collection: createRange(1, 12) }))
  await startPrefetch(simulation)
  const changes = { folderId: 10, fieldValues: fields.map(({ id }) => ({ fieldId: id, value: 'Text' })) }
  // The second edit addresses each copy by its previous folder, which costs a refused write and a lookup.
  for (const [expectedCallCount, maxWindowCount] of [[11, 52], [13, 56]]) {
    catalogue.clearRequests()
    const statuses = await editCopies({ ...editor, advanceTime, copies: editor.collection, changes, concurrency: 4 })
    assert.deepEqual(statuses, Array(12).fill(204))
    assert.equal(catalogue.getRequests({ username: editor.username }).length, 12 * expectedCallCount)
    assert.ok(getPeakWindowCount(catalogue.getRequests()) <= maxWindowCount)
  }
})

addSimulationTest('with only the reserve left, priority=list is refused before any call', async simulation => {
  const { catalogue, addUser, advanceTime } = simulation
  const collection = [{ releaseId: 1, instanceId: 70 }]
  const { sendRequest } = await addUser(createAccount({ folders: FOLDERS, collection }))
  const headers = { 'idempotency-key': 'key' }
  const requests = [
    ['GET', '/collection/releases/1?'],
    ['GET', `/barcode/${BARCODE}?`],
    ['GET', '/search?q=ferry&'],
    ['POST', '/collection?', { releaseId: 1, folderId: 1 }],
    ['PATCH', '/collection/70?releaseId=1&folderId=1&', { rating: 5 }],
    ['DELETE', '/collection/70?releaseId=1&folderId=1&'],
    ['POST', '/wantlist?', { releaseId: 1, rating: 4 }],
    ['PATCH', '/wantlist/1?', { rating: 5 }],
    ['DELETE', '/wantlist/1?'],
    ['POST', '/folders?', { name: 'Dub' }],
    ['PATCH', '/folders/11?', { name: 'Ska' }],
    ['DELETE', '/folders/11?']
  ].map(([method, pathPrefix, body]) => [method, `${pathPrefix}priority=list`, { body, headers }])

  while ((await sendRequest('GET', '/wantlist')).status === 200);
  catalogue.clearRequests()
  for (const request of requests) assertError(await sendRequest(...request), 429, 'catalogue_busy')
  assert.deepEqual(catalogue.getRequests(), [])
  assert.equal((await sendRequest('GET', '/search?q=ferry')).status, 200)

  const sendWithRetries = addRetries({ sendRequest, advanceTime })
  for (const request of requests) assert.ok((await sendWithRetries(...request)).status < 300, request.join(' '))
})

addSimulationTest('a write returns its unused tokens, and its reserved ones do not skip a pause', async simulation => {
  const { catalogue, addUser, advanceTime, query } = simulation
  const editor = await addUser(createAccount({ collection: [1] }))
  const editCopy = changes => editCopies({ ...editor, advanceTime, copies: editor.collection, changes })
  assert.deepEqual(await editCopy({ rating: 5, fieldValues: [{ fieldId: 1, value: 'Shiny' }, GRADES[1]] }), [422])
  await advanceTime(1)
  const [{ state }] = await query('SELECT state FROM token_bucket')
  assert.equal(state.usage.totalCounts.list, 1)

  catalogue.clearRequests()
  catalogue.addFault({ type: 'rateLimit', path: '/fields/2', retryAfterSeconds: 4, count: 1 })
  assert.deepEqual(await editCopy({ rating: 5, fieldValues: GRADES }), [204])
  const requests = catalogue.getRequests()
  assert.deepEqual(requests.map(({ status }) => status), [204, 429, 204, 204])
  assert.ok(requests[2].timeMs - requests[1].timeMs >= 4000)
})
