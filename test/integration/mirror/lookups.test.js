import assert from 'node:assert/strict'
import { test } from 'node:test'
import { importDump } from '#server/mirror/importer.js'
import { createMirror } from '#server/mirror/mirror.js'
import { startFixture } from '../server/support/fixture.js'
import { createRecordXml, writeDump } from './support/dumps.js'

const { backend, addUser } = await startFixture()

test('an imported dump answers the health check and the lookups', async () => {
  const { sendRequest } = await addUser()
  assert.deepEqual((await sendRequest('GET', '/health')).body, { status: 'ok', mirrorDate: null })
  const records = [
    createRecordXml({ id: 1, masterId: 9, released: '1971' }),
    createRecordXml({ id: 2, masterId: 9, released: '2011-03-00', barcodes: ['0 12345 67890 5'] })
  ]
  const summary = await importDump({ databaseUrl: backend.databaseUrl, filePath: writeDump({ records }) })
  assert.equal(summary.releaseCount, 2)
  assert.deepEqual((await sendRequest('GET', '/health')).body, { status: 'ok', mirrorDate: '2026-08-01' })
  const releases = await sendRequest('POST', '/releases/lookup', { body: { releaseIds: [2, 3, 1] } })
  assert.deepEqual(releases.body.items.map(release => release.title), ['Title 2', 'Title 1'])
  const masters = await sendRequest('POST', '/masters/lookup', { body: { masterIds: [9, 10] } })
  const barcodes = [{ key: '012345678905', pressings: [{ id: 2, year: 2011, country: null, formats: [] }] }]
  assert.deepEqual(masters.body.items, [{ id: 9, originalYear: 1971, versionCount: 2, barcodes }])
  const bodies = await createMirror({ database: backend }).findReleasesByBarcodeKeys(['012345678905'])
  assert.deepEqual(bodies.map(body => body.id), [2])
})
