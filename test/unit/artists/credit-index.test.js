import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { gunzipSync } from 'node:zlib'

import { findCreditedReleaseIds } from '#core/artists/appearances.js'
import { createCreditedIds } from '#core/entities/credited-ids.js'
import { createWasmRepository, createWasmSqlDriver } from '#test/fakes/sql-driver.js'

const FORMAT_2_URL = new URL('../../fixtures/format-2/sleevecase.db.gz', import.meta.url)

test('the upgrade from format 2 indexes the credits of the stored details', async () => {
  const fileBytes = new Uint8Array(gunzipSync(readFileSync(FORMAT_2_URL)))
  const repository = createWasmRepository({ sqlDriver: Object.assign(createWasmSqlDriver(), { fileBytes }) })
  const findReleaseIds = reader => findCreditedReleaseIds({ reader, artistId: 968578141 })
  assert.deepEqual(await repository.readConcurrently(findReleaseIds), [1])
})

// Phones store this text, so a change needs a migration.
test('the indexed text has each known id once, and is empty for a detail of version 1', () => {
  const credits = [{ artistId: 1 }, { artistId: 0 }, { artistId: 3 }]
  const tracklist = [{ artistIds: [2] }]
  const detail = { artistIds: [1], tracklist, credits, labels: [{ id: 1 }], companies: [{ id: 4 }] }
  assert.equal(createCreditedIds(detail).searchText, ' a1  a2  a3  c1  c4 ')
  assert.equal(createCreditedIds({ tracklist: [{}], labels: [{ name: 'Lantern' }] }).searchText, '')
})
