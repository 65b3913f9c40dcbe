// Compares the fake catalogue's responses with recorded Discogs responses.

import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'

import { createMainAccount } from '#dev/catalogue/accounts/main-account.js'
import { loadRecordedAccount } from '#dev/catalogue/accounts/recorded-account.js'
import { EXAMPLE_ARTIST, EXAMPLE_MASTER, EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'
import { ALL_ITEMS_PATH, COLLECTION_PATH, startClient } from '#test/integration/catalogue/client.js'

const IMAGE_KEYS = ['thumb', 'cover_image', 'images', 'thumbnail_url']

const directory = process.env.RECORDED_RESPONSES_DIRECTORY
const mainAccount = { ...createMainAccount(), username: 'collector' }
const releaseId = EXAMPLE_RELEASES.owned.id

function readBodies (relativePath) {
  if (relativePath.endsWith('.json')) return [JSON.parse(readFileSync(path.join(directory, relativePath), 'utf8'))]
  const fileNames = readdirSync(path.join(directory, relativePath))
  return fileNames.flatMap(fileName => readBodies(path.join(relativePath, fileName)))
}

/** Returns entries such as `.releases[].id: number`. */
function listTypedPaths (value, prefix = '') {
  if (Array.isArray(value)) return value.flatMap(element => listTypedPaths(element, `${prefix}[]`))
  if (value === null) return []
  if (typeof value !== 'object') return [`${prefix}: ${typeof value}`]
  return Object.entries(value).flatMap(([key, child]) => listTypedPaths(child, `${prefix}.${key}`))
}

function findExtraPaths (bodies, referenceBodies) {
  const referencePaths = new Set(listTypedPaths(referenceBodies))
  return [...new Set(listTypedPaths(bodies))].filter(typedPath => !referencePaths.has(typedPath))
}

function removeImageUrls (value) {
  return JSON.parse(JSON.stringify(value, (key, child) => IMAGE_KEYS.includes(key) ? undefined : child))
}

function normalizeRow (row) {
  return removeImageUrls({ ...row, resource_url: undefined, date_added: Date.parse(row.date_added) })
}

function indexRows (pages) {
  const rows = pages.flatMap(page => page.releases ?? page.wants ?? [])
  return new Map(rows.map(row => [row.instance_id ?? row.id, normalizeRow(row)]))
}

test('responses have exactly the recorded keys and types', async t => {
  const { sendRequest } = await startClient(t, { accounts: [mainAccount] })
  const requests = [
    ['GET', '/oauth/identity', 'identity'],
    ['GET', `${COLLECTION_PATH}/folders`, 'folders/list.json'],
    ['GET', `${COLLECTION_PATH}/fields`, 'collection-fields'],
    ['GET', `${COLLECTION_PATH}/value`, 'collection-value'],
    ['GET', `${COLLECTION_PATH}/releases/${EXAMPLE_RELEASES.upcE.id}`, 'collection-by-folder/owner-with-notes.json'],
    ['GET', `/marketplace/stats/${releaseId}`, 'marketplace-stats'],
    ['GET', `/marketplace/price_suggestions/${releaseId}`, 'price-suggestions'],
    ['GET', '/database/search?type=release', 'search/q-type-release.json'],
    ['POST', `${COLLECTION_PATH}/folders/1/releases/${EXAMPLE_RELEASES.unlisted.id}`, 'collection-add/201.json'],
    ['PUT', `/users/collector/wants/${EXAMPLE_RELEASES.unlisted.id}`, 'wantlist/put-201.json'],
    ['POST', `${COLLECTION_PATH}/folders`, 'folders/create-201.json', { name: 'Dub' }],
    ['POST', `${COLLECTION_PATH}/folders/${mainAccount.folders[0].id}`, 'folders/rename-200.json', { name: 'Ska' }]
  ]
  for (const [method, requestPath, recordingPath, body] of requests) {
    const bodies = [(await sendRequest(method, requestPath, { body })).body]
    const recordedBodies = readBodies(`recorded/${recordingPath}`)
    const extraPaths = findExtraPaths(bodies, recordedBodies)
    const missingPaths = findExtraPaths(recordedBodies, bodies)
    assert.deepEqual([requestPath, extraPaths, missingPaths], [requestPath, [], []])
  }
})

test('profiles and release details have only recorded keys and types', async t => {
  const { getBody } = await startClient(t, { accounts: [mainAccount] })
  const details = await Promise.all(mainAccount.releases.slice(0, 100).map(({ id }) => getBody(`/releases/${id}`)))
  assert.deepEqual(findExtraPaths(details, readBodies('recorded/releases')), [])
  assert.deepEqual(findExtraPaths([await getBody('/users/collector')], readBodies('recorded/profile')), [])
})

test("masters, versions and artists' releases have the recorded keys and types, except those not served", async t => {
  const { getBody } = await startClient(t, { accounts: [mainAccount] })
  const unservedPattern = /\.(filters|filter_facets|videos|notes|thumbnail_url|urls|trackinfo|extraartists)\b/
  for (const [requestPath, recordingPath] of [
    [`/masters/${EXAMPLE_MASTER.id}`, 'masters'],
    [`/masters/${EXAMPLE_MASTER.id}/versions`, 'master-versions'],
    [`/artists/${EXAMPLE_ARTIST.id}/releases`, 'artist-releases']
  ]) {
    const bodies = [await getBody(requestPath)]
    const recordedBodies = readBodies(`recorded/${recordingPath}`)
    const missingPaths = findExtraPaths(recordedBodies, bodies).filter(typedPath => !unservedPattern.test(typedPath))
    assert.deepEqual([requestPath, findExtraPaths(bodies, recordedBodies), missingPaths], [requestPath, [], []])
  }
})

test('errors have the recorded status and wording', async t => {
  const { sendRequest } = await startClient(t, { account: { collection: [{ releaseId: 7, instanceId: 70 }] } })
  const instancePath = `${COLLECTION_PATH}/folders/1/releases/7/instances/70`
  const requestsByRecording = {
    '401-must-authenticate': ['GET', '/oauth/identity', { credentials: {} }],
    '403-not-owner': ['GET', `${COLLECTION_PATH}/folders`, { credentials: {} }],
    '404-artist': ['GET', '/artists/2147483647/releases'],
    '404-folder': ['POST', `${COLLECTION_PATH}/folders/999/releases/7`],
    '404-instance': ['DELETE', `${COLLECTION_PATH}/folders/999/releases/7/instances/999`],
    '404-master': ['GET', '/masters/2147483647'],
    '404-release': ['GET', '/releases/2147483647'],
    '404-search-page-out-of-range': ['GET', '/database/search?page=2147483647'],
    '404-user': ['GET', '/users/unknown/collection/fields'],
    '404-want-unknown-release': ['PUT', '/users/collector/wants/2147483647'],
    '422-move-to-unknown-folder': ['POST', instancePath, { body: { folder_id: 999 } }]
  }
  for (const [name, request] of Object.entries(requestsByRecording)) {
    const { status, body } = await sendRequest(...request)
    assert.deepEqual([status, body], [Number(name.slice(0, 3)), ...readBodies(`recorded/errors/${name}.json`)])
  }
})

test('the recorded account serves every recorded row and detail, with only the image URLs changed', async t => {
  const recordedAccount = await loadRecordedAccount({ directory })
  const { getBody } = await startClient(t, { accounts: [{ ...recordedAccount, username: 'collector' }] })
  function getPages (listPath, pageCount) {
    const pagePaths = Array.from({ length: pageCount }, (_, index) => `${listPath}?per_page=100&page=${index + 1}`)
    return Promise.all(pagePaths.map(getBody))
  }

  const pages = [...await getPages(ALL_ITEMS_PATH, 32), ...await getPages('/users/collector/wants', 3)]
  const recordedDetails = readBodies('recorded/releases')
  const details = await Promise.all(recordedDetails.map(({ id }) => getBody(`/releases/${id}`)))

  const rowsById = indexRows(pages)
  assert.equal(rowsById.size, 3104 + 286)
  assert.deepEqual(rowsById, indexRows(['collection-3104', 'wantlist-286'].flatMap(readBodies)))
  assert.deepEqual(removeImageUrls(details), removeImageUrls(recordedDetails))
  assert.equal(JSON.stringify([pages, details]).match(/\/\/(i|img|st|api-img)\.discogs\.com[^"]*/), null)
})
