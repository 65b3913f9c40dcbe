// The fake's write quirks: values that are ignored or cut, lists that lag, and writes that are applied late.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { ALL_ITEMS_PATH, COLLECTION_PATH, startClient } from './client.js'

const username = 'collector'
const WANTS_PATH = '/users/collector/wants'
const COPY_PATH = `${COLLECTION_PATH}/folders/10/releases/7/instances/70`
const account = {
  folders: [{ id: 10, name: 'Jazz' }],
  collection: [{ releaseId: 7, instanceId: 70, folderId: 10 }],
  wantlist: [{ releaseId: 9, notes: 'mono', rating: 3 }],
  releases: [8]
}

test('only POST changes a want, an omitted key keeps its value, and a blank note clears nothing', async t => {
  const { sendRequest, getStatus } = await startClient(t, { account })
  for (const [method, body, expectedValues] of [
    ['PUT', { notes: 'stereo', rating: 5 }, ['mono', 3]],
    ['POST', { rating: 0 }, ['mono', 0]],
    ['POST', { notes: '', rating: 4 }, ['mono', 4]],
    ['POST', { notes: ' ' }, ['mono', 4]],
    ['POST', { notes: null }, ['mono', 4]],
    ['POST', { notes: '\u200b' }, ['\u200b', 4]]
  ]) {
    const { body: want } = await sendRequest(method, `${WANTS_PATH}/9`, { body })
    assert.deepEqual([want.notes, want.rating], expectedValues)
  }
  assert.equal(await getStatus('POST', `${WANTS_PATH}/9?rating=6`), 422)
  assert.equal(await getStatus('DELETE', `${WANTS_PATH}/999`), 204)
})

test('under a deleted folder a field write is 422 and a rating write 404', async t => {
  const { catalogue, sendRequest, getStatus } = await startClient(t, { account })
  async function writeField (fieldId) {
    const { status, body } = await sendRequest('POST', `${COPY_PATH}/fields/${fieldId}`, { body: { value: 'text' } })
    return [status, body.detail[0].loc]
  }
  assert.deepEqual(await writeField(99), [422, ['body', 'value']])
  catalogue.website.removeFolder({ username, folderId: 10 })
  assert.deepEqual(await writeField(3), [422, ['path', 'folder_id']])
  assert.equal(await getStatus('POST', COPY_PATH, { body: { rating: 1 } }), 404)
  assert.equal(catalogue.getAccount(username).collection[0].folderId, 1)
})

test('maxNotesLength cuts collection and want notes, and no dropdown value', async t => {
  const { catalogue, sendRequest } = await startClient(t, { account, maxNotesLength: 4 })
  await sendRequest('POST', `${COPY_PATH}/fields/1`, { body: { value: 'Mint (M)' } })
  await sendRequest('POST', `${COPY_PATH}/fields/3`, { body: { value: 'signed' } })
  const [{ fieldValues }] = catalogue.getAccount(username).collection
  assert.deepEqual(fieldValues.map(({ value }) => value), ['Mint (M)', 'sign'])
  assert.equal((await sendRequest('POST', `${WANTS_PATH}/9`, { body: { notes: 'stereo' } })).body.notes, 'ster')
})

test('listLagMs delays the rows of list pages, but not their counts or the read by release', async t => {
  let nowMs = 0
  const { catalogue, getBody } = await startClient(t, { account, getNowMs: () => nowMs })
  catalogue.configure({ listLagMs: 40_000 })
  catalogue.website.addCopy({ username, releaseId: 8 })
  nowMs = 10_000
  catalogue.website.removeWant({ username, releaseId: 9 })
  assert.equal((await getBody(`${COLLECTION_PATH}/releases/8`)).releases.length, 1)
  for (const [timeMs, expectedRowCounts] of [[39_999, [1, 1]], [40_000, [2, 1]], [50_000, [2, 0]]]) {
    nowMs = timeMs
    const [itemPage, wantPage] = [await getBody(ALL_ITEMS_PATH), await getBody(WANTS_PATH)]
    assert.deepEqual([itemPage.releases.length, wantPage.wants.length], expectedRowCounts)
    assert.deepEqual([itemPage.pagination.items, wantPage.pagination.items], [2, 0])
  }
})

test('lateApply answers with a gateway error and applies the write once, after delayMs', async t => {
  let nowMs = 0
  const { catalogue, getBody, getStatus } = await startClient(t, { account, getNowMs: () => nowMs })
  catalogue.addFault({ type: 'lateApply', method: 'POST', delayMs: 3000 })
  catalogue.addFault({ type: 'lateApply', method: 'DELETE', status: 502, delayMs: 5000 })
  assert.equal(await getStatus('POST', `${COLLECTION_PATH}/folders/1/releases/8`), 504)
  assert.equal(await getStatus('POST', `${COLLECTION_PATH}/folders/1/releases/999`), 504)
  assert.equal(await getStatus('DELETE', `${WANTS_PATH}/9`), 502)
  catalogue.clearFaults()
  for (const [timeMs, expectedCopyCount] of [[2999, 1], [3000, 2], [4000, 2]]) {
    nowMs = timeMs
    assert.equal(catalogue.getAccount(username).collection.length, expectedCopyCount)
  }
  nowMs = 5000
  assert.deepEqual((await getBody(WANTS_PATH)).wants, [])
})
