import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startFixture } from './support/fixture.js'
import { assertError, createRange, readAllPages } from './support/requests.js'

const JAZZ_FOLDER = { id: 10, name: 'Jazz' }
const { catalogue, addUser } = await startFixture()

test('GET /collection costs one request per 100 items, oldest first', async () => {
  const { sendRequest } = await addUser({ collection: createRange(1, 250) })
  const pages = await readAllPages({ sendRequest, path: '/collection' })
  assert.deepEqual(pages.map(({ items, ...counts }) => ({ ...counts, length: items.length })), [
    { page: 1, pageCount: 3, itemCount: 250, length: 100 },
    { page: 2, pageCount: 3, itemCount: 250, length: 100 },
    { page: 3, pageCount: 3, itemCount: 250, length: 50 }
  ])
  const expectedQueries = ['1', '2', '3'].map(page => ({ page, per_page: '100', sort: 'added', sort_order: 'asc' }))
  assert.deepEqual(catalogue.getRequests().map(({ query }) => query), expectedQueries)
})

test('a collection item keeps an instanceId above 2^31, its field values and its summary', async () => {
  const item = {
    instanceId: 2_180_000_071,
    releaseId: 1001,
    folderId: 10,
    dateAdded: '2024-03-01T02:00:00.000Z',
    rating: 4,
    fieldValues: [{ fieldId: 1, value: 'Mint (M)' }]
  }
  const formats = [{ name: 'Vinyl', qty: '2', descriptions: ['LP'], text: 'Hot Pink' }]
  const { sendRequest } = await addUser({
    folders: [JAZZ_FOLDER],
    collection: [item],
    releases: [{ id: 1001, masterId: 55, artists: [{ name: 'Omen (3)', anv: 'The Omen' }], formats }]
  })
  const { release, ...actualItem } = (await sendRequest('GET', '/collection')).body.items[0]
  assert.deepEqual(actualItem, item)
  assert.deepEqual([release.masterId, release.artists, release.artistCredit], [55, ['Omen'], 'The Omen'])
  assert.deepEqual(release.formats, [{ name: 'Vinyl', qty: 2, descriptions: ['LP'], text: 'Hot Pink' }])
})

test('an empty list is one empty page, and a page past the end is not_found', async () => {
  const { sendRequest } = await addUser()
  for (const path of ['/collection', '/wantlist']) {
    assert.deepEqual((await sendRequest('GET', path)).body, { page: 1, pageCount: 1, itemCount: 0, items: [] })
    assertError(await sendRequest('GET', `${path}?page=2`), 404, 'not_found')
  }
})

test('folders, field definitions and wants are mapped', async () => {
  const { sendRequest } = await addUser({
    folders: [JAZZ_FOLDER],
    collection: [{ releaseId: 1, folderId: 10 }],
    wantlist: [2, { releaseId: 3, notes: 'mono only' }]
  })
  const folders = (await sendRequest('GET', '/folders')).body.items
  assert.deepEqual(folders.find(folder => folder.id === 10), { ...JAZZ_FOLDER, count: 1 })
  const fields = (await sendRequest('GET', '/collection/fields')).body.items
  assert.deepEqual(fields.map(({ name, type, options, lineCount }) => [name, type, options.length, lineCount]), [
    ['Media Condition', 'dropdown', 8, 1],
    ['Sleeve Condition', 'dropdown', 10, 1],
    ['Notes', 'textarea', 0, 3]
  ])
  const wants = (await sendRequest('GET', '/wantlist')).body.items
  assert.deepEqual(wants.map(({ release, notes }) => [release.id, notes]).sort(), [[2, null], [3, 'mono only']])
})

test('the collection is read folder by folder when the catalogue omits folder ids', async t => {
  const { sendRequest, collection } = await addUser({
    folders: [JAZZ_FOLDER, { id: 11, name: 'Empty' }],
    collection: createRange(1, 130).map(releaseId => ({ releaseId, folderId: releaseId <= 110 ? 10 : 1 }))
  })
  catalogue.configure({ isFolderIdOmitted: true })
  t.after(() => catalogue.configure({ isFolderIdOmitted: false }))
  const pages = await readAllPages({ sendRequest, path: '/collection' })
  const getFolderIds = items => new Map(items.map(item => [item.instanceId, item.folderId]))
  assert.deepEqual(pages.map(page => page.itemCount), [130, 130, 130])
  assert.deepEqual(getFolderIds(pages.flatMap(page => page.items)), getFolderIds(collection))
  assert.equal(catalogue.getRequests().length, 5)

  catalogue.configure({ isFolderIdOmitted: false })
  assert.deepEqual((await readAllPages({ sendRequest, path: '/collection' })).map(page => page.items.length), [100, 30])
})

for (const [description, fault] of Object.entries({
  'an empty envelope': { type: 'customBody', body: { pagination: {}, releases: [] } },
  'another page than requested': {
    type: 'customBody',
    body: { pagination: { page: 2, pages: 2, items: 101 }, releases: [] }
  },
  'an item without ids': { type: 'customBody', body: { pagination: { page: 1, pages: 1, items: 1 }, releases: [{}] } },
  HTML: { type: 'html' },
  'status 500': { type: 'serverError' },
  'a closed connection': { type: 'dropReply' }
})) {
  test(`GET /collection answers catalogue_unavailable for ${description}`, async () => {
    const { sendRequest } = await addUser({ collection: [1] })
    catalogue.addFault(fault)
    assertError(await sendRequest('GET', '/collection'), 502, 'catalogue_unavailable')
  })
}

test('a list over 100,000 items is refused with the limit in the message', async () => {
  const { sendRequest } = await addUser()
  catalogue.addFault({ type: 'customBody', body: { pagination: { page: 1, pages: 1001, items: 100_001 }, wants: [] } })
  const response = await sendRequest('GET', '/wantlist')
  assertError(response, 422, 'limit_exceeded')
  assert.match(response.body.message, /limit of 100000/)
})

test("GET /collection/value parses the amounts and takes the profile's currency", async () => {
  const { sendRequest } = await addUser({ currency: 'CAD' })
  catalogue.addFault({ type: 'customBody', body: { minimum: '', median: 'CA$12,345.60', maximum: 'CA$20,000' } })
  const { fetchedAt, ...value } = (await sendRequest('GET', '/collection/value')).body
  assert.deepEqual(value, {
    min: null,
    median: 12345.6,
    max: 20000,
    currency: 'CAD',
    formatted: { min: '', median: 'CA$12,345.60', max: 'CA$20,000' }
  })
  assert.equal(catalogue.getRequests().length, 1)
})

test('GET /search passes the query intact and maps the rows', async () => {
  const title = "Rock & Roll's 100% - Live"
  const { sendRequest } = await addUser({
    releases: [
      {
        id: 1002,
        title,
        artists: ['Omen (3)'],
        year: 1985,
        country: 'UK',
        labels: [{ name: 'Lantern', catno: 'LN 1' }]
      }
    ]
  })
  const text = "rock & roll's 100%"
  const [row] = (await sendRequest('GET', `/search?q=${encodeURIComponent(text)}`)).body.items
  assert.deepEqual(catalogue.getRequests().map(({ query }) => [query.q, query.type]), [[text, 'release']])
  const rowValues = [row.id, row.artistCredit, row.title, row.year, row.country, row.labels]
  assert.deepEqual(rowValues, [1002, 'Omen', title, 1985, 'UK', [{ id: 0, name: 'Lantern', catno: 'LN 1' }]])
})

test('GET /barcode lists each release that carries the code once, with at most 2 requests', async () => {
  const barcodesById = {
    2001: '0 12345-67890 5',
    2002: '0012345678905',
    2003: '042100005264',
    2004: '5 012093 551029',
    2005: '96385074'
  }
  const releases = Object.entries(barcodesById).map(([id, barcode]) => ({ id: Number(id), barcodes: [barcode] }))
  const { sendRequest } = await addUser({ releases })
  for (const [code, expectedIds, expectedRequestCount] of [
    ['012345678905', [2001, 2002], 1],
    ['0012345678905', [2001, 2002], 1],
    ['04252614', [2003], 2],
    ['5012093551029', [2004], 1],
    ['96385074', [2005], 1],
    ['000000000017', [], 2]
  ]) {
    catalogue.clearRequests()
    const { body } = await sendRequest('GET', `/barcode/${code}`)
    assert.deepEqual(body.items.map(row => row.id).sort(), expectedIds, code)
    assert.equal(catalogue.getRequests().length, expectedRequestCount, code)
  }
})

test('GET /barcode fails when one of its queries fails, and refuses a wrong check digit', async () => {
  const { sendRequest } = await addUser()
  catalogue.addFault({ type: 'serverError', query: { barcode: '0000000000017' } })
  assertError(await sendRequest('GET', '/barcode/000000000017'), 502, 'catalogue_unavailable')
  assertError(await sendRequest('GET', '/barcode/012345678904'), 400, 'invalid_request')
})

test("a 429 on a request's first call is passed on, and one on a later call is retried", async () => {
  const { sendRequest } = await addUser()
  catalogue.addFault({ type: 'rateLimit', count: 1 })
  const response = await sendRequest('GET', '/folders')
  assertError(response, 429, 'rate_limited')
  assert.equal(response.headers['retry-after'], '1')

  catalogue.addFault({ type: 'rateLimit', query: { barcode: '0000000000017' }, count: 1 })
  assert.equal((await sendRequest('GET', '/barcode/000000000017')).status, 200)
  assert.deepEqual(catalogue.getRequests().map(({ status }) => status), [429, 200, 429, 200])
})
