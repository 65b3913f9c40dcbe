import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_STORED_VERSION_COUNT, createVersionChanges } from '#core/pressings/storage.js'
import { createVersionEntries } from '#core/pressings/version-index.js'
import { appendPage, getBaseList, isListComplete } from '#core/pressings/version-lists.js'
import { createFakeRepository } from '#test/fakes/repository.js'
import { createSummary } from '#test/support/store-state.js'
import { applyFirstPage } from '#test/support/versions.js'
import { describeSource } from '#views/text/versions.js'

const createApiVersions = ids => ids.map(id => ({ id, runouts: null, barcodes: null }))
const mirrorRecord = applyFirstPage({ versions: [{ id: 1, runouts: ['A-1'] }, { id: 2 }] })
const mergedRecord = applyFirstPage({ record: mirrorRecord, source: 'api', versions: createApiVersions([1, 2, 3]) })

function describeEntries (record) {
  const entries = createVersionEntries({ record, leadingIds: [] })
  return entries.map(({ version, isNewer }) => [version.id, version.runouts, isNewer])
}

test('an API list adds only the versions that the mirror lacks, and they come first', () => {
  assert.deepEqual(describeEntries(mergedRecord), [[3, null, true], [1, ['A-1'], false], [2, [], false]])
  assert.match(describeSource(mergedRecord), /data of 1 Dec 2025\. Discogs had 1 newer pressing on \d Jan 2026\.$/)
})

test('a known pressing that is newer than the dump is listed once, without asking the API', () => {
  const knownReleases = [9, 9, 1].map(id => createSummary({ id }))
  const entries = createVersionEntries({ record: mirrorRecord, leadingIds: [9, 9, 1], knownReleases })
  assert.deepEqual(entries.map(({ key, isNewer }) => [key, isNewer]), [[9, true], [1, false], [2, false]])
})

test('a known pressing keeps its variant in an API list, unless its formats are unknown', () => {
  const record = applyFirstPage({ source: 'api', versions: createApiVersions([1, 2]) })
  const formats = [{ name: 'Vinyl', qty: 2, descriptions: ['LP'], text: 'Clear' }]
  const knownReleases = [{ id: 1, formats }, { id: 2, formats: [] }].map(createSummary)
  const entries = createVersionEntries({ record, leadingIds: [], knownReleases })
  assert.deepEqual(entries.map(({ version }) => version.formats[0].text), ['Clear', null])
})

test('an unfinished API list never claims that there is no newer version', () => {
  const record = applyFirstPage({ record: mirrorRecord, source: 'api', pageCount: 2, versions: createApiVersions([1]) })
  assert.match(describeSource(record), /The check for newer pressings isn’t finished\.$/)
})

test('a dump replaces an API list only if it is newer', () => {
  const applyDump = mirrorDate => applyFirstPage({ record: mergedRecord, mirrorDate, versions: [{ id: 1 }] })
  assert.deepEqual(Object.keys(applyDump('2026-01-01').lists), ['mirror', 'api'])
  assert.deepEqual(Object.keys(applyDump('2026-02-01').lists), ['mirror'])
})

test('a stored list is kept while its date is current, and until its replacement is as long', () => {
  assert.equal(applyFirstPage({ record: mirrorRecord, versions: [{ id: 1 }] }), mirrorRecord)
  const newerPage = { mirrorDate: '2026-02-01', pageCount: 2, versions: [{ id: 1 }] }
  assert.equal(applyFirstPage({ record: mirrorRecord, ...newerPage }), mirrorRecord)
})

test('a version that two pages have is listed once', () => {
  const firstList = getBaseList(applyFirstPage({ source: 'api', pageCount: 2, versions: createApiVersions([1, 2]) }))
  const list = appendPage(firstList, createApiVersions([2, 3]))
  assert.deepEqual(list.versions.map(version => version.id), [1, 2, 3])
  assert.deepEqual([firstList, list].map(isListComplete), [false, true])
})

test('the least recently opened masters are evicted beyond MAX_STORED_VERSION_COUNT', async () => {
  const repository = createFakeRepository()
  const { loadRecords } = repository
  const lists = { mirror: { versions: new Array(Math.floor(MAX_STORED_VERSION_COUNT / 3)).fill(0) } }
  for (const [masterId, hasChanged] of [[1, true], [2, true], [3, true], [1, false], [4, true]]) {
    await repository.saveChanges(await createVersionChanges({ loadRecords, record: { masterId, lists }, hasChanged }))
  }
  for (const tableName of ['masterVersions', 'masterVersionUsage']) {
    assert.deepEqual((await loadRecords(tableName)).map(record => record.masterId), [1, 3, 4], tableName)
  }
})
