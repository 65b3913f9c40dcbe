import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createGeneratedAccount } from '#dev/catalogue/accounts/generated-account.js'

import { ALL_ITEMS_PATH, COLLECTION_PATH, startClient } from './client.js'

const JAZZ_ACCOUNT = {
  folders: [{ id: 10, name: 'Jazz' }],
  collection: [{ releaseId: 7, instanceId: 70, folderId: 10, rating: 4 }]
}

const getInstancePath = folderId => `${COLLECTION_PATH}/folders/${folderId}/releases/7/instances/70`

test('pages are clamped to 100 rows, ordered by label by default, and end with 404', async t => {
  const account = createGeneratedAccount({ username: 'collector', itemCount: 250 })
  const { getBody } = await startClient(t, { accounts: [account] })
  const { pagination, releases } = await getBody(`${ALL_ITEMS_PATH}?per_page=500&page=3&sort=added&sort_order=asc`)
  const expectedPagination = { page: 3, pages: 3, per_page: 100, items: 250, urls: ['first', 'prev'] }
  assert.deepEqual({ ...pagination, urls: Object.keys(pagination.urls) }, expectedPagination)
  assert.deepEqual(
    releases.map(row => [row.instance_id, new Date(row.date_added).toISOString()]),
    account.collection.slice(200).map(item => [item.instanceId, item.dateAdded])
  )

  const defaultPage = await getBody(ALL_ITEMS_PATH)
  const labelNames = defaultPage.releases.map(row => row.basic_information.labels[0].name.toLowerCase())
  assert.deepEqual(labelNames, labelNames.toSorted())
  const errorBody = await getBody(`${ALL_ITEMS_PATH}?per_page=100&page=4`)
  assert.deepEqual(errorBody, { message: 'Page 4 is outside of valid range [1, 3].' })
})

test('isFolderIdOmitted affects only folder 0', async t => {
  const { getBody } = await startClient(t, { account: JAZZ_ACCOUNT, isFolderIdOmitted: true })
  assert.equal((await getBody(ALL_ITEMS_PATH)).releases[0].folder_id, undefined)
  assert.equal((await getBody(`${COLLECTION_PATH}/folders/10/releases`)).releases[0].folder_id, 10)
})

test('every add creates a copy and leaves the account definition unchanged', async t => {
  const account = createAccount(JAZZ_ACCOUNT)
  const { sendRequest, getBody, getStatus } = await startClient(t, { accounts: [account] })
  await sendRequest('POST', `${COLLECTION_PATH}/folders/1/releases/7`)
  const { status, body } = await sendRequest('POST', `${COLLECTION_PATH}/folders/1/releases/7`)

  assert.deepEqual([status, body.rating, body.basic_information.genres], [201, 4, undefined])
  assert.ok(body.instance_id > 2 ** 31)
  const { folders } = await getBody(`${COLLECTION_PATH}/folders`)
  assert.deepEqual(folders.map(({ name, count }) => [name, count]), [['All', 3], ['Jazz', 1], ['Uncategorized', 2]])
  assert.equal(await getStatus('POST', `${COLLECTION_PATH}/folders/0/releases/7`), 404)
  assert.equal(await getStatus('POST', `${COLLECTION_PATH}/folders/1/releases/8`), 404)
  assert.equal(account.collection.length, 1)
})

test('edits are validated, and a stale folder id gives 404', async t => {
  const { catalogue, getBody, getStatus } = await startClient(t, { account: JAZZ_ACCOUNT })
  assert.equal(await getStatus('POST', getInstancePath(10), { body: { folder_id: 99 } }), 422)
  assert.equal(await getStatus('POST', getInstancePath(10), { body: { rating: 6 } }), 422)
  assert.equal(await getStatus('POST', `${getInstancePath(10)}/fields/1`, { body: { value: 'Shiny' } }), 422)
  assert.equal(await getStatus('POST', `${getInstancePath(10)}/fields/1`, { body: { value: 'Mint (M)' } }), 204)
  assert.equal(await getStatus('POST', getInstancePath(10), { body: { folder_id: 1, rating: 2 } }), 204)

  const [row] = (await getBody(`${COLLECTION_PATH}/releases/7`)).releases
  assert.deepEqual([row.folder_id, row.rating, row.notes], [1, 2, [{ field_id: 1, value: 'Mint (M)' }]])
  assert.equal(await getStatus('DELETE', getInstancePath(10)), 404)
  assert.equal(await getStatus('DELETE', getInstancePath(1)), 204)
  assert.deepEqual(catalogue.getAccount('collector').collection, [])
})

test('PUT of a want is idempotent and only POST stores notes', async t => {
  const { sendRequest, getBody, getStatus } = await startClient(t, { releases: [9] })
  const wantPath = '/users/collector/wants/9'
  assert.equal((await sendRequest('PUT', wantPath, { body: { notes: 'mono' } })).body.notes, '')
  await sendRequest('POST', wantPath, { body: { notes: 'mono' } })
  assert.equal(await getStatus('PUT', wantPath), 201)
  assert.deepEqual((await getBody('/users/collector/wants')).wants.map(({ id, notes }) => [id, notes]), [[9, 'mono']])
  assert.deepEqual([await getStatus('DELETE', wantPath), await getStatus('DELETE', wantPath)], [204, 404])
})

test('prices follow the buyer currency, the seller currency and website edits', async t => {
  const account = { currency: 'CAD', collection: [7], releases: [{ id: 7, lowestPrice: 10, suggestedPrice: 1000 }] }
  const { catalogue: { website }, getBody, getStatus } = await startClient(t, { account })
  assert.deepEqual((await getBody('/marketplace/stats/7')).lowest_price, { value: 13.5, currency: 'CAD' })
  assert.deepEqual((await getBody('/marketplace/stats/7?curr_abbr=GBP')).lowest_price, { value: 8, currency: 'GBP' })
  assert.equal((await getBody(`${COLLECTION_PATH}/value`)).median, 'CA$1,350.00')
  const errorBody = await getBody('/marketplace/price_suggestions/7')
  assert.deepEqual(errorBody, { message: 'You must fill out your seller settings first.' })

  website.updateAccount({ username: 'collector', currency: 'JPY', hasSellerSettings: true, sellerCurrency: 'EUR' })
  assert.equal((await getBody(`${COLLECTION_PATH}/value`)).median, '¥150,000')
  const suggestions = await getBody('/marketplace/price_suggestions/7')
  assert.deepEqual(suggestions['Very Good Plus (VG+)'], { currency: 'EUR', value: 900 })

  website.updateRelease({ releaseId: 7, lowestPrice: null })
  const stats = await getBody('/marketplace/stats/7')
  assert.deepEqual(stats, { num_for_sale: null, lowest_price: null, blocked_from_sale: false })
  website.removeRelease({ releaseId: 7 })
  assert.equal(await getStatus('GET', '/releases/7'), 404)
  assert.equal((await getBody(ALL_ITEMS_PATH)).releases[0].id, 7)
})

test('text search keeps the artist marks and includes masters unless type=release', async t => {
  const artists = [{ name: 'Björn Ek (2)', join: '&' }, { name: 'The Lamps', anv: 'Lamps' }]
  const { getBody } = await startClient(t, { releases: [{ id: 7, title: 'North - South', year: 1971, artists }, 8] })
  const { results } = await getBody('/database/search?q=bjorn+sou&type=release')
  assert.deepEqual(results.map(({ title, year }) => [title, year]), [['Björn Ek (2) & Lamps* - North - South', '1971']])
  assert.deepEqual((await getBody('/database/search?q=bjorn+sou')).results.map(row => row.type), ['master', 'release'])
})

test('barcode search appends unrelated rows, and 12 digits find a stored leading zero', async t => {
  const matchingReleases = [
    { id: 7, barcodes: ['0 12345-67890 5'] },
    { id: 8, barcodes: ['0012345678905'] },
    { id: 9, barcodes: ['12345-67890'] }
  ]
  const { getBody } = await startClient(t, { releases: [1, 2, 3, 4, ...matchingReleases] })
  async function searchIds (barcode) {
    const { results } = await getBody(`/database/search?type=release&barcode=${barcode}`)
    return results.map(row => row.id)
  }

  assert.deepEqual(await searchIds('012345678905'), [7, 8, 9, 1, 2, 3])
  assert.deepEqual(await searchIds('0012345678905'), [8, 9, 1, 2, 3])
  assert.deepEqual(await searchIds('000000000017'), [1, 2, 3])
})

test('catno search ignores separators and puts longer numbers before the exact one', async t => {
  const catalogueNumbers = ['SUB-15', 'SUB 150', 'SUB 1', 'XSUB 15']
  const releases = catalogueNumbers.map((catno, index) => ({ id: index + 1, labels: [{ name: 'Subway', catno }] }))
  const { getBody } = await startClient(t, { releases })
  for (const [catno, expectedIds] of [['SUB+15', [2, 1]], ['sub15', [2, 1]], ['SUB+16', []], ['-', []]]) {
    const { results } = await getBody(`/database/search?type=release&catno=${catno}`)
    assert.deepEqual(results.map(row => row.id), expectedIds, catno)
  }
})

test("the search and release routes find a generated album's unlisted pressings", async t => {
  const account = createGeneratedAccount({ username: 'collector', itemCount: 10 })
  const { getBody } = await startClient(t, { accounts: [account] })
  const { results } = await getBody('/database/search?type=release')
  const row = results.findLast(({ user_data: userData }) => !userData.in_collection)
  const { master_id: masterId, identifiers } = await getBody(`/releases/${row.id}`)
  assert.ok(results.some(otherRow => otherRow.user_data.in_collection && otherRow.master_id === masterId))
  const barcodePage = await getBody(`/database/search?type=release&barcode=${identifiers[0].value}`)
  assert.ok(barcodePage.results.some(({ id }) => id === row.id))
})
