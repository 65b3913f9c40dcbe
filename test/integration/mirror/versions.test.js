// The mirror's side of GET /masters/:id/versions.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { importDump } from '#server/mirror/importer.js'
import { MAX_ITEMS_BYTE_COUNT } from '#server/mirror/lookups.js'
import { startFixture } from '../server/support/fixture.js'
import { assertError, createRange, readAllPages } from '../server/support/requests.js'
import { createRecordXml, writeDump } from './support/dumps.js'

const UPC = '0 12345-67890 5'
const PRESSING_XML = '<country>UK</country><labels><label id="5" name="Lantern (2)" catno="LN 1"/></labels><formats>' +
  '<format name="Vinyl" qty="2" text="Red"><descriptions><description>LP</description></descriptions>' +
  '</format></formats>'
const TYPICAL_IDS = createRange(1001, 1500)
const LARGE_IDS = createRange(5001, 30)

const createRunouts = count => createRange(1, count).map(number => `LN-4012-A${number} RKM STEADY AS SHE GOES ▽420`)

function createVersions ({ releaseIds, masterId, runoutCount }) {
  const values = { masterId, released: '1973', barcodes: [UPC], runouts: createRunouts(runoutCount) }
  return releaseIds.map(id => createRecordXml({ id, ...values, childXml: PRESSING_XML }))
}

const records = [
  createRecordXml({ id: 1, masterId: 9, title: 'Night Ferry' }),
  createRecordXml({ id: 2, masterId: 9, title: 'Night Ferry', released: '2011-03-27' }),
  createRecordXml({ id: 3, masterId: 9, title: 'Ferry De Nuit', released: '1971' }),
  createRecordXml({
    id: 4,
    masterId: 9,
    title: 'Night Ferry',
    released: '1971',
    barcodes: [UPC, 'none'],
    runouts: ['LN 1 A-1 ', 'LN 1 B-1', 'LN 1 A-1', ''],
    childXml: PRESSING_XML
  }),
  createRecordXml({ id: 5 }),
  ...createVersions({ releaseIds: TYPICAL_IDS, masterId: 10, runoutCount: 6 }),
  ...createVersions({ releaseIds: LARGE_IDS, masterId: 11, runoutCount: 2000 })
]

const { backend, catalogue, addUser } = await startFixture()
await importDump({ databaseUrl: backend.databaseUrl, filePath: writeDump({ records }) })

test('the mirror lists every version, oldest first, with its barcodes and runouts and at no request', async () => {
  const { sendRequest } = await addUser()
  const { body: { items, ...page } } = await sendRequest('GET', '/masters/9/versions')
  assert.deepEqual(page, {
    page: 1,
    pageCount: 1,
    itemCount: 4,
    master: { id: 9, title: 'Night Ferry', artistCredit: 'Vela Quartet', originalYear: 1971 },
    source: 'mirror',
    mirrorDate: '2026-08-01',
    fetchedAt: '2026-08-01T00:00:00.000Z'
  })
  assert.deepEqual(items.map(({ id, year }) => [id, year]), [[3, 1971], [4, 1971], [2, 2011], [1, null]])
  assert.deepEqual([items[0].barcodes, items[0].runouts], [[], []])
  assert.deepEqual(items[1], {
    id: 4,
    title: 'Night Ferry',
    year: 1971,
    country: 'UK',
    formats: [{ name: 'Vinyl', qty: 2, descriptions: ['LP'], text: 'Red' }],
    labels: [{ id: 5, name: 'Lantern', catno: 'LN 1' }],
    thumbUrl: '',
    barcodes: [UPC],
    runouts: ['LN 1 A-1', 'LN 1 B-1']
  })
  assertError(await sendRequest('GET', '/masters/9/versions?page=2'), 404, 'not_found')
  assert.deepEqual(catalogue.getRequests(), [])
})

test('1,500 typical versions are one page, and larger ones are split at the size bound without a loss', async () => {
  const { sendRequest } = await addUser()
  for (const [masterId, expectedIds, expectedPageCount] of [[10, TYPICAL_IDS, 1], [11, LARGE_IDS, 3]]) {
    const pages = await readAllPages({ sendRequest, path: `/masters/${masterId}/versions` })
    assert.equal(pages.length, expectedPageCount)
    assert.deepEqual(pages.flatMap(({ items }) => items.map(item => item.id)), expectedIds)
    assert.ok(pages.every(({ items }) => Buffer.byteLength(JSON.stringify(items)) <= MAX_ITEMS_BYTE_COUNT))
  }
  assert.deepEqual(catalogue.getRequests(), [])
})

test('source=api, and a master that the mirror lacks, ask the catalogue', async () => {
  const { sendRequest } = await addUser({ releases: [{ id: 6, masterId: 9 }, { id: 7, masterId: 12 }] })
  for (const [path, expectedId] of [['/masters/9/versions?source=api', 6], ['/masters/12/versions', 7]]) {
    catalogue.clearRequests()
    const { body: { source, mirrorDate, items } } = await sendRequest('GET', path)
    assert.deepEqual([source, mirrorDate, items.map(item => item.id)], ['api', '2026-08-01', [expectedId]])
    assert.equal(catalogue.getRequests().length, 2)
  }
  assertError(await sendRequest('GET', `/masters/${Number.MAX_SAFE_INTEGER}/versions`), 404, 'not_found')
})
