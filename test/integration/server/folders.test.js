import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR_MS } from '@sleevecase/common/cache-ages.js'
import { MAX_FOLDER_NAME_LENGTH } from '@sleevecase/common/limits.js'
import { startFixture } from './support/fixture.js'
import { assertError, createRange } from './support/requests.js'

const CREATE_MATCHER = { method: 'POST', path: /\/folders$/ }
const { backend, catalogue, addUser, countRows, advanceClock, pruneAfter, startSecondBackend } = await startFixture()

const getMethods = () => catalogue.getRequests().map(({ method }) => method)

async function addOwner () {
  const folders = [{ id: 10, name: 'Jazz' }, { id: 11, name: 'Café Music' }]
  const user = await addUser({ folders, collection: [{ releaseId: 7, instanceId: 70, folderId: 10 }] })
  return {
    ...user,
    createFolder: (name, options) => user.sendRequest('POST', '/folders', { body: { name }, ...options }),
    renameFolder: (folderId, name) => user.sendRequest('PATCH', `/folders/${folderId}`, { body: { name } }),
    getNames: () => catalogue.getAccount(user.username).folders.map(folder => folder.name)
  }
}

test('a create costs 2 requests, and a repeat in any case or spacing returns that folder for 1', async () => {
  const { createFolder, getNames } = await addOwner()
  const { status, body: folder } = await createFolder('  Dub \n Plates\u00a0')
  assert.deepEqual([status, folder], [201, { id: folder.id, name: 'Dub Plates', count: 0 }])
  const repeatedResponse = await createFolder('dub  PLATES')
  assert.deepEqual([repeatedResponse.status, repeatedResponse.body], [200, folder])
  assert.equal((await createFolder('Cafe\u0301 Music')).body.id, 11)
  assert.deepEqual(getMethods(), ['GET', 'POST', 'GET', 'GET'])
  assert.deepEqual(getNames(), ['Jazz', 'Café Music', 'Dub Plates'])
  assert.equal(await countRows('folder_attempts'), 0)
})

test('concurrent creates on two backends give one folder', async t => {
  const { sendRequest, sessionToken, getNames } = await addOwner()
  const requestFunctions = [sendRequest, await startSecondBackend(t, { sessionToken })]
  const sendCreate = index => requestFunctions[index % 2]('POST', '/folders', { body: { name: 'Dub' } })
  const responses = await Promise.all(createRange(0, 6).map(sendCreate))
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 200, 200, 200, 201])
  assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1)
  assert.deepEqual(getNames().slice(2), ['Dub'])
})

test('a create whose client disconnects gives one folder with its repeat', async () => {
  const { createFolder, getNames } = await addOwner()
  const hold = catalogue.holdReply(CREATE_MATCHER)
  const controller = new AbortController()
  const abortedRequest = createFolder('Dub', { signal: controller.signal })
  await hold.received
  controller.abort()
  await assert.rejects(abortedRequest, { name: 'AbortError' })
  const repeatedRequest = createFolder('Dub')
  hold.release()
  assert.equal((await repeatedRequest).status, 200)
  assert.deepEqual(getNames().slice(2), ['Dub'])
})

test("after the catalogue's reply is lost, a repeat returns the folder at once", async () => {
  const { createFolder, getNames } = await addOwner()
  catalogue.addFault({ type: 'dropReply', ...CREATE_MATCHER, count: 1 })
  assertError(await createFolder('Dub'), 502, 'catalogue_unavailable')
  assert.equal((await createFolder('Dub')).status, 200)
  assert.deepEqual(getNames().slice(2), ['Dub'])
  assert.equal(await countRows('folder_attempts'), 0)
})

test('a create that the catalogue applies late is not repeated, and delays no other name', async () => {
  const { createFolder, getNames } = await addOwner()
  catalogue.addFault({ type: 'lateApply', delayMs: 50_000, ...CREATE_MATCHER, count: 1 })
  assertError(await createFolder('Dub'), 502, 'catalogue_unavailable')
  assert.doesNotMatch(JSON.stringify(await backend.query('SELECT * FROM folder_attempts')), /dub/i)
  advanceClock(20_000)
  const earlyResponse = await createFolder('dub')
  assertError(earlyResponse, 502, 'catalogue_unavailable')
  assert.ok(Number(earlyResponse.headers['retry-after']) <= 40)
  assert.equal((await createFolder('Ska')).status, 201)
  advanceClock(30_000)
  assert.equal((await createFolder('Dub')).status, 200)
  assert.deepEqual(getNames().slice(2), ['Ska', 'Dub'])
})

test('a create is sent again at once after a refusal, and 60 s after a failure that applied nothing', async () => {
  const { createFolder, getNames } = await addOwner()
  catalogue.addFault({ type: 'rejection', ...CREATE_MATCHER, count: 1 })
  assertError(await createFolder('Dub'), 422, 'catalogue_rejected')
  catalogue.addFault({ type: 'serverError', ...CREATE_MATCHER, count: 2 })
  for (const name of ['Dub', 'Ska']) assertError(await createFolder(name), 502, 'catalogue_unavailable')
  assert.equal(catalogue.getRequests(CREATE_MATCHER).length, 3)
  advanceClock(60_000)
  assert.equal((await createFolder('Dub')).status, 201)
  assert.deepEqual(getNames().slice(2), ['Dub'])
  assert.equal(await countRows('folder_attempts'), 1)
  await pruneAfter(HOUR_MS)
  assert.equal(await countRows('folder_attempts'), 0)
})

test('signing out deletes an unresolved create', async () => {
  const { sendRequest, createFolder } = await addOwner()
  catalogue.addFault({ type: 'serverError', ...CREATE_MATCHER })
  await createFolder('Dub')
  assert.equal(await countRows('folder_attempts'), 1)
  await sendRequest('DELETE', '/auth/session')
  assert.equal(await countRows('folder_attempts'), 0)
})

test('a rename returns the folder, is safe to repeat, and may change only the case', async () => {
  const { renameFolder, getNames } = await addOwner()
  for (const name of [' Bop ', 'Bop', 'BOP']) {
    const { status, body } = await renameFolder(10, name)
    assert.deepEqual([status, body], [200, { id: 10, name: name.trim(), count: 1 }])
  }
  assert.deepEqual(getMethods(), ['GET', 'POST', 'GET', 'GET', 'POST'])
  assert.deepEqual(getNames(), ['BOP', 'Café Music'])
})

test('a delete costs 2 requests, and succeeds when the folder is already gone', async () => {
  const { username, sendRequest, getNames } = await addOwner()
  const deleteFolder = async folderId => (await sendRequest('DELETE', `/folders/${folderId}`)).status
  assert.deepEqual([await deleteFolder(11), await deleteFolder(11)], [204, 204])
  assert.deepEqual([getMethods(), getNames()], [['GET', 'DELETE', 'GET'], ['Jazz']])

  const { id: folderId } = catalogue.website.addFolder({ username, name: 'Dub' })
  catalogue.beforeRequest({ method: 'DELETE' }, () => catalogue.website.removeFolder({ username, folderId }))
  assert.equal(await deleteFolder(folderId), 204)
})

test('each refusal names its cause, and sends no write', async () => {
  const { sendRequest, createFolder, renameFolder } = await addOwner()
  const longName = '🎷'.repeat(MAX_FOLDER_NAME_LENGTH + 1)
  for (const [response, expectedStatus, expectedCode, expectedPattern] of [
    [await createFolder(' \u200b'), 400, 'invalid_request', /blank/],
    [await renameFolder(10, ''), 400, 'invalid_request', /blank/],
    [await createFolder(longName), 422, 'limit_exceeded', /60 characters/],
    [await renameFolder(10, longName), 422, 'limit_exceeded', /60 characters/],
    [await createFolder('all'), 409, 'folder_name_taken', /folderId=0/],
    [await createFolder('Uncategorized'), 409, 'folder_name_taken', /folderId=1/],
    [await renameFolder(11, 'JAZZ'), 409, 'folder_name_taken', /folderId=10/],
    [await renameFolder(0, 'Dub'), 400, 'invalid_request', /permanent/],
    [await sendRequest('DELETE', '/folders/1'), 400, 'invalid_request', /permanent/],
    [await renameFolder(99, 'Dub'), 404, 'not_found', /folderId=99/],
    [await sendRequest('DELETE', '/folders/10'), 409, 'folder_not_empty', /count=1/]
  ]) {
    assertError(response, expectedStatus, expectedCode)
    assert.match(response.body.message, expectedPattern)
  }
  assert.deepEqual(getMethods(), Array(5).fill('GET'))
  assert.equal((await createFolder(` ${'🎷'.repeat(MAX_FOLDER_NAME_LENGTH)} `)).status, 201)
})

test('a very long name is refused before its normalization, which takes quadratic time', async t => {
  const { createFolder } = await addOwner()
  const { mock: normalizeMock } = t.mock.method(String.prototype, 'normalize')
  assertError(await createFolder('\u0301\u0323'.repeat(5000)), 422, 'limit_exceeded')
  assert.equal(normalizeMock.callCount(), 0)
})
