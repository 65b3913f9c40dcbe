// Redirects, values of a wrong type and oversized bodies from the catalogue.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readAccountItems, readRelease } from '#dev/catalogue/accounts/account-reader.js'
import { startFixture } from './support/fixture.js'
import { assertError } from './support/requests.js'

const WRONG_VALUES = ['many', 1.5, null, [{}]]
const { backend, catalogue, addUser, countRows } = await startFixture()

function addRedirect ({ location, ...matcher }) {
  const headers = location && { location }
  return catalogue.addFault({ type: 'customBody', status: 301, body: '', headers, ...matcher })
}

/** Yields copies of `value` in which one value, at any depth, is replaced. Only an array's first element varies. */
function * listMutations (value) {
  if (!(value instanceof Object)) return
  const keys = Array.isArray(value) ? Object.keys(value).slice(0, 1) : Object.keys(value)
  for (const key of keys) {
    for (const replacement of [...WRONG_VALUES, ...listMutations(value[key])]) {
      yield Object.assign(structuredClone(value), { [key]: replacement })
    }
  }
}

test('a redirect within the API is followed, with the query, and cached under the requested id', async () => {
  const { sendRequest } = await addUser({ releases: [{ id: 2, title: 'Merged', lowestPrice: 7 }] })
  addRedirect({ path: '/releases/1', location: `${catalogue.url}/releases/2` })
  addRedirect({ path: '/stats/1', location: '/marketplace/stats/2' })
  for (let index = 0; index < 2; index++) {
    const { body: release } = await sendRequest('GET', '/releases/1')
    assert.deepEqual([release.id, release.title, catalogue.getRequests().length], [1, 'Merged', 2])
  }
  assert.equal((await sendRequest('GET', '/releases/1/price')).body.lowest, 7)
  assert.deepEqual(catalogue.getRequests({ path: '/stats/2' })[0].query, { curr_abbr: 'USD' })
})

test('a redirect is refused when it leaves the API, has no target, loops or answers a write', async () => {
  const { sendRequest } = await addUser({ releases: [2] })
  const otherOriginUrl = `${catalogue.url.replace('127.0.0.1', 'localhost')}/releases/2`
  for (const [request, location, expectedRequestCount] of [
    [['GET', '/releases/1'], otherOriginUrl, 1],
    [['GET', '/releases/1'], undefined, 1],
    [['GET', '/releases/1'], '/releases/1', 3],
    [['DELETE', '/wantlist/1'], '/releases/2', 1]
  ]) {
    catalogue.clearRequests()
    const fault = addRedirect({ path: /\/1$/, location })
    assertError(await sendRequest(...request), 502, 'catalogue_unavailable')
    assert.equal(catalogue.getRequests().length, expectedRequestCount)
    fault.remove()
  }
})

test('a non-numeric have or a 50 MB body is refused and not cached', async () => {
  const { sendRequest } = await addUser({ collection: [1] })
  for (const values of [{ community: { have: 'many', want: 1 } }, { notes: 'x'.repeat(50_000_000) }]) {
    catalogue.addFault({ type: 'customBody', body: { id: 1, title: 'Title', ...values }, count: 1 })
    assertError(await sendRequest('GET', '/releases/1'), 502, 'catalogue_unavailable')
    assert.equal(await countRows('cache_entries WHERE fetched_at IS NOT NULL'), 0)
  }
  assert.equal((await sendRequest('GET', '/releases/1')).status, 200)
})

test('a wrong value anywhere in a body is converted or refused, and never an internal error', async () => {
  const fieldValues = [{ fieldId: 3, value: 'note' }]
  const account = await addUser({ collection: [{ releaseId: 1, fieldValues }], wantlist: [2] })
  const { collection, wantlist, fields } = readAccountItems(account)
  const { userId: id, username } = account
  const pagination = { page: 1, pages: 1, items: 1 }
  const searchRow = { id: 1, type: 'release', title: 'A - B', master_id: 1, genre: ['Jazz'], community: { have: 1 } }
  for (const [path, validBody] of Object.entries({
    '/releases/1': readRelease({ account, releaseId: 1 }).detail,
    '/collection/releases/1': { pagination, releases: collection },
    '/collection/fields': { fields },
    '/wantlist': { pagination, wants: wantlist },
    '/search?q=text': { pagination, results: [searchRow] },
    '/me': { id, username, curr_abbr: 'USD', num_collection: 1, num_wantlist: 1 }
  })) {
    for (const body of listMutations(validBody)) {
      const fault = catalogue.addFault({ type: 'customBody', body })
      const { status } = await account.sendRequest('GET', path)
      fault.remove()
      const cachedRows = await backend.query('DELETE FROM cache_entries WHERE fetched_at IS NOT NULL RETURNING 1')
      const isRefused = status === 502 && cachedRows.length === 0
      assert.ok(status === 200 || isRefused, `status=${status}, body=${JSON.stringify(body)}`)
    }
  }
})
