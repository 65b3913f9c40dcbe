// Runs the recorded masters, versions, artists' releases, folders and fields through the real backend.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { startFixture } from '#test/integration/server/support/fixture.js'
import { assertError } from '#test/integration/server/support/requests.js'

const { backend, catalogue, addUser } = await startFixture()

function replayFile (name, faultOptions) {
  const body = JSON.parse(readFileSync(join(process.env.RECORDED_RESPONSES_DIRECTORY, `recorded/${name}.json`)))
  catalogue.addFault({ type: 'customBody', body, count: 1, ...faultOptions })
  return body
}

const countItems = (items, matchesItem) => items.filter(matchesItem).length

test('the 70 recorded versions map with their years, media and numbers, and are cached without stats', async () => {
  const { sendRequest } = await addUser()
  const { title, artists: [{ name: artistCredit }], year: originalYear } = replayFile('masters/156551')
  const { versions: rows } = replayFile('master-versions/156551-all-70')
  const { body: { master, items, itemCount, pageCount } } = await sendRequest('GET', '/masters/156551/versions')
  assert.deepEqual([master, itemCount, pageCount], [{ id: 156551, title, artistCredit, originalYear }, 70, 1])
  assert.deepEqual(
    items.map(({ id, year, formats, labels, thumbUrl }) => (
      [id, String(year ?? 0), formats[0].name, formats[0].descriptions.join(', '), labels[0].catno, thumbUrl]
    )),
    rows.map(row => [row.id, row.released, ...row.major_formats, row.format, row.catno, row.thumb])
  )
  assert.equal(countItems(items, item => item.year === null), 12)
  assert.equal(countItems(items, item => item.country === null), countItems(rows, row => row.country === ''))
  assert.equal(countItems(items, item => /\(\d+\)/.test(item.labels[0].name)), 0)
  const cachedText = JSON.stringify(await backend.query('SELECT body FROM cache_entries'))
  assert.doesNotMatch(cachedText, /"(stats|user|lowest_price|videos|filter_facets)"/)
})

test("the recorded 404s and an unknown master's 8 million versions are not_found", async () => {
  const { sendRequest } = await addUser()
  replayFile('errors/404-master', { status: 404 })
  assertError(await sendRequest('GET', '/masters/1/versions'), 404, 'not_found')
  replayFile('errors/404-artist', { status: 404 })
  assertError(await sendRequest('GET', '/artists/1/releases'), 404, 'not_found')
  replayFile('masters/2163')
  replayFile('master-versions/unknown-master-200')
  assertError(await sendRequest('GET', '/masters/2163/versions'), 404, 'not_found')
  assert.equal(catalogue.getRequests().length, 4)
})

test("the recorded artists' pages end with their own releases", async () => {
  const { sendRequest } = await addUser()
  for (const [artistId, expectedCounts] of [[287459, [59, 34, 2]], [24152, [3, 2, 1]]]) {
    const { releases: rows } = replayFile(`artist-releases/${artistId}`)
    const { body: { items, hasMore } } = await sendRequest('GET', `/artists/${artistId}/releases`)
    const counts = [items.length, countItems(items, item => item.masterId), countItems(items, item => !item.year)]
    assert.deepEqual([counts, hasMore], [expectedCounts, false])
    const expectedIds = rows.slice(0, items.length).map(row => row.main_release ?? row.id)
    assert.deepEqual(items.map(item => item.releaseId), expectedIds)
    assert.equal(countItems(items, item => /\(\d+\)/.test(item.artistCredit)), 0)
  }
})

test('the recorded folder writes and line counts map', async () => {
  const { sendRequest } = await addUser({ folders: [{ id: 1003, name: 'Jazz' }] })
  for (const [method, path, file] of [['POST', '/folders', 'create-201'], ['PATCH', '/folders/1003', 'rename-200']]) {
    const { id, name, count } = replayFile(`folders/${file}`, { method: 'POST' })
    assert.deepEqual((await sendRequest(method, path, { body: { name } })).body, { id, name, count })
  }
  for (const [file, expectedCounts] of [['default', [1, 1, 3]], ['custom', [1, 1]]]) {
    replayFile(`collection-fields/${file}`)
    const { body } = await sendRequest('GET', '/collection/fields')
    assert.deepEqual(body.items.map(field => field.lineCount), expectedCounts)
  }
})
