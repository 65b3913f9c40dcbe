// The read of a release's copies, by which the app and the backend settle writes.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startFixture } from './support/fixture.js'
import { assertError, GENERIC_404_FAULT } from './support/requests.js'

const { catalogue, addUser } = await startFixture()

test('the copies of a release cost one request and equal the items of the collection page', async () => {
  const { sendRequest } = await addUser({ collection: [7, 8, { releaseId: 7, rating: 4 }] })
  const { body } = await sendRequest('GET', '/collection/releases/7')
  assert.equal(catalogue.getRequests().length, 1)
  const { body: page } = await sendRequest('GET', '/collection')
  assert.deepEqual(body, { items: [page.items[0], page.items[2]] })
  assert.deepEqual((await sendRequest('GET', '/collection/releases/9')).body, { items: [] })
})

test('the copies come from every page, and with a null folderId when the catalogue omits it', async () => {
  const { sendRequest } = await addUser({ collection: Array(101).fill(7) })
  assert.equal((await sendRequest('GET', '/collection/releases/7')).body.items.length, 101)
  const releases = [{ id: 7, instance_id: 70, date_added: '2024-01-01T00:00:00Z', basic_information: { title: '' } }]
  catalogue.addFault({ type: 'customBody', body: { pagination: { page: 1, pages: 1, items: 1 }, releases } })
  assert.equal((await sendRequest('GET', '/collection/releases/7')).body.items[0].folderId, null)
})

test('a generic 404 or a page without its rows fails a read, an add and the removal of a moved copy', async () => {
  const { username, sendRequest } = await addUser({ collection: [{ releaseId: 7, instanceId: 70 }] })
  const emptyPageFault = { type: 'customBody', body: { pagination: { page: 1, pages: 1, items: 1 }, releases: [] } }
  for (const faultOptions of [GENERIC_404_FAULT, emptyPageFault]) {
    const fault = catalogue.addFault({ ...faultOptions, path: '/collection/releases/7' })
    for (const request of [
      ['GET', '/collection/releases/7'],
      ['POST', '/collection', { body: { releaseId: 7, folderId: 1 }, headers: { 'idempotency-key': 'key' } }],
      ['DELETE', '/collection/70?releaseId=7&folderId=10']
    ]) {
      assertError(await sendRequest(...request), 502, 'catalogue_unavailable')
    }
    fault.remove()
  }
  assert.equal(catalogue.getAccount(username).collection.length, 1)
})
