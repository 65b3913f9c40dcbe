import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { beforeEach, test } from 'node:test'
import { DETAIL_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'
import { RELEASE_RECORD_VERSION } from '@sleevecase/common/record-versions.js'
import { importDump } from '#server/mirror/importer.js'
import { MAX_ITEMS_BYTE_COUNT } from '#server/mirror/lookups.js'
import { createMirror } from '#server/mirror/mirror.js'
import { startFixture } from '../server/support/fixture.js'
import { assertError, createRange } from '../server/support/requests.js'
import { createRecords, createRecordXml, writeDump } from './support/dumps.js'

const { backend, catalogue, clock, addUser } = await startFixture()
const mirror = createMirror({ database: backend })
const UPC = '012345678905'
const EAN = '4006381333931'
let user

beforeEach(async () => {
  await backend.query('DROP SCHEMA IF EXISTS mirror CASCADE')
  user = await addUser()
})

function importRecords (records, dumpDate) {
  return importDump({ databaseUrl: backend.databaseUrl, filePath: writeDump({ records, dumpDate }) })
}

/** `itemType` is 'release' or 'master'. */
function sendLookup ({ sendRequest }, itemType, ids) {
  return sendRequest('POST', `/${itemType}s/lookup`, { body: { [`${itemType}Ids`]: ids } })
}

async function lookUpItems (itemType, ids) {
  const { status, body } = await sendLookup(user, itemType, ids)
  assert.equal(status, 200)
  return body
}

/** Repeats the lookup with `remainingIds`, and returns the item ids of each response. */
async function collectIdsByResponse (itemType, ids) {
  if (ids.length === 0) return []
  const { items, remainingIds } = await lookUpItems(itemType, ids)
  assert.notEqual(items.length, 0)
  if (items.length > 1) assert.ok(Buffer.byteLength(JSON.stringify(items)) <= MAX_ITEMS_BYTE_COUNT)
  return [items.map(item => item.id), ...await collectIdsByResponse(itemType, remainingIds)]
}

function writeCacheEntry ({ id, body = { id, title: 'Cached' }, ageMs = 0, convertedRecordVersion }) {
  const sql = `INSERT INTO cache_entries (resource_id, entry_type, scope, body, fetched_at, converted_record_version)
    VALUES ($1, 'detail', '', $2, $3, $4)`
  return backend.query(sql, [id, body, new Date(clock.now() - ageMs), convertedRecordVersion])
}

test('without a mirror, lookups answer from the cache alone', async () => {
  await writeCacheEntry({ id: 1 })
  assert.deepEqual((await backend.sendRequest('GET', '/health')).body, { status: 'ok', mirrorDate: null })
  const { body: cachedRelease } = await user.sendRequest('GET', '/releases/1')
  const items = [{ ...cachedRelease, isFromMirror: false }]
  assert.deepEqual(await lookUpItems('release', [1, 2]), { items, remainingIds: [], mirrorDate: null })
  assert.deepEqual(await lookUpItems('master', [1]), { items: [], remainingIds: [], mirrorDate: null })
  assert.deepEqual(await mirror.findReleasesByBarcodeKeys([UPC]), [])
  assert.deepEqual(catalogue.getRequests(), [])
})

test("a mirror release has the dump's date as its age and no API-only data, and costs no request", async () => {
  await importRecords(createRecords(2, { masterId: 9, released: '1971-03-00', barcodes: [UPC] }))
  assert.deepEqual((await backend.sendRequest('GET', '/health')).body, { status: 'ok', mirrorDate: '2026-08-01' })
  const { items, ...response } = await lookUpItems('release', [2, Number.MAX_SAFE_INTEGER, 3, 1, 2])
  assert.deepEqual(response, { remainingIds: [], mirrorDate: '2026-08-01' })
  assert.deepEqual(items.map(release => release.title), ['Title 2', 'Title 1'])
  assert.deepEqual(items[0], {
    ...items[0],
    masterId: 9,
    year: 1971,
    barcodes: [UPC],
    have: null,
    want: null,
    coverUrl: '',
    images: [],
    isFromMirror: true,
    recordVersion: RELEASE_RECORD_VERSION,
    detailCachedAt: '2026-08-01T00:00:00.000Z'
  })
  assert.deepEqual(catalogue.getRequests(), [])
})

test('a cached body of any age precedes the mirror, and a converted one follows it', async () => {
  await importRecords(createRecords(4, { title: 'Mirrored' }))
  const entries = [{}, { convertedRecordVersion: 1 }, { body: null }, { ageMs: DETAIL_MAX_AGE_MS }]
  for (const [index, entry] of [...entries, ...entries].entries()) await writeCacheEntry({ id: index + 1, ...entry })
  const { items } = await lookUpItems('release', createRange(1, 8))
  assert.deepEqual(items.map(release => [release.id, release.title, release.isFromMirror, release.recordVersion]), [
    [1, 'Cached', false, RELEASE_RECORD_VERSION],
    [2, 'Mirrored', true, RELEASE_RECORD_VERSION],
    [3, 'Mirrored', true, RELEASE_RECORD_VERSION],
    [4, 'Cached', false, RELEASE_RECORD_VERSION],
    [5, 'Cached', false, RELEASE_RECORD_VERSION],
    [6, 'Cached', false, 1],
    [8, 'Cached', false, RELEASE_RECORD_VERSION]
  ])
})

test('a master counts every version, and lists each barcode key with every pressing that carries it', async () => {
  const childXml = '<country>Curaçao</country><formats>' +
    `<format name="Vinyl" qty="${'9'.repeat(52)}" text="Red \\N &quot;Blue&quot;&#9;\\">` +
    '<descriptions><description>12"</description></descriptions></format></formats>'
  await importRecords([
    createRecordXml({ id: 4, masterId: 9, barcodes: [UPC, EAN, 'none'] }),
    createRecordXml({ id: 1, masterId: 9, released: '1971' }),
    createRecordXml({ id: 2, masterId: 9, released: '2011-03-27', barcodes: ['0 12345 67890 5', UPC], childXml }),
    createRecordXml({ id: 5, masterId: 10, released: '200?' }),
    createRecordXml({ id: 6, barcodes: [UPC] })
  ])
  const formats = [{ name: 'Vinyl', qty: 1, descriptions: ['12"'], text: 'Red \\N "Blue"\t\\' }]
  const reissue = { id: 2, year: 2011, country: 'Curaçao', formats }
  const undatedPressing = { id: 4, year: null, country: null, formats: [] }
  const barcodes = [{ key: UPC, pressings: [reissue, undatedPressing] }, { key: EAN, pressings: [undatedPressing] }]
  assert.deepEqual((await lookUpItems('master', [10, 11, 9, 10, Number.MAX_SAFE_INTEGER])).items, [
    { id: 10, originalYear: null, versionCount: 1, barcodes: [] },
    { id: 9, originalYear: 1971, versionCount: 3, barcodes }
  ])
  assert.deepEqual((await mirror.findReleasesByBarcodeKeys([EAN, UPC])).map(body => body.id), [2, 4, 6])
  assert.deepEqual(catalogue.getRequests(), [])
})

test('a release lookup stays within its size bound and always makes progress', async () => {
  // Incompressible notes also reach the bound on the stored bytes that one query reads.
  const createNotes = length => createHash('shake128', { outputLength: length * 0.75 }).digest('base64')
  const records = [400_000, 400_000, 400_000, 1_600_000, 4, 4].map((length, index) => (
    createRecordXml({ id: index + 1, childXml: `<notes>${createNotes(length)}</notes>` })
  ))
  await importRecords(records)
  assert.deepEqual(await collectIdsByResponse('release', createRange(1, 7)), [[1, 2], [3], [4], [5, 6]])
})

test('a lookup of masters with 1,500 versions stays within its size bound and reads no release body', async () => {
  const childXml = `<formats><format name="Vinyl" qty="1" text="${'x'.repeat(150)}"/></formats>`
  const createVersion = id => createRecordXml({ id, masterId: id % 3 + 1, barcodes: [String(1e11 + id)], childXml })
  await importRecords(createRange(1, 4500).map(createVersion))
  await backend.query('DROP TABLE mirror.releases')
  assert.deepEqual(await collectIdsByResponse('master', [3, 4, 2, 1]), [[3, 2], [1]])
  const { items: [master] } = await lookUpItems('master', [1])
  assert.deepEqual([master.versionCount, master.barcodes.length], [1500, 1500])
})

test('a lookup takes 0 to 200 ids, needs a session, and is compressed', async () => {
  await importRecords(createRange(1, 201).map(id => createRecordXml({ id, masterId: id, barcodes: [UPC] })))
  for (const itemType of ['release', 'master']) {
    assert.deepEqual(await lookUpItems(itemType, []), { items: [], remainingIds: [], mirrorDate: '2026-08-01' })
    const { body, headers } = await sendLookup(user, itemType, createRange(1, 200))
    assert.deepEqual([body.items.length, headers['content-encoding']], [200, 'gzip'])
    assertError(await sendLookup(user, itemType, createRange(1, 201)), 422, 'limit_exceeded')
    assertError(await sendLookup(backend, itemType, [1]), 401, 'unauthorized')
  }
  assert.equal((await mirror.findReleasesByBarcodeKeys([UPC])).length, 200)
})

test('no request fails or mixes two mirrors during swaps', async () => {
  const importsEnd = new AbortController()
  const dumpDates = ['2024-08-01', '2025-08-01', '2026-08-01']

  async function runImports () {
    for (const date of dumpDates) await importRecords(createRecords(2, { masterId: 1, released: date }), date)
  }

  async function repeatLookup (itemType) {
    const isLastRequest = importsEnd.signal.aborted
    const { items, mirrorDate } = await lookUpItems(itemType, [1])
    assert.deepEqual(items.map(item => item.year ?? item.originalYear), mirrorDate ? [parseInt(mirrorDate)] : [])
    return isLastRequest ? mirrorDate : repeatLookup(itemType)
  }

  const importTask = runImports().finally(() => importsEnd.abort())
  const [, ...lastDates] = await Promise.all([importTask, repeatLookup('release'), repeatLookup('master')])
  assert.deepEqual(lastDates, ['2026-08-01', '2026-08-01'])
})
