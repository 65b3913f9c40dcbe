import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import http from 'node:http'
import { json } from 'node:stream/consumers'
import { test } from 'node:test'
import fc from 'fast-check'
import { startFixture } from './support/fixture.js'
import { assertError, createRange } from './support/requests.js'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 }
const { paths } = JSON.parse(readFileSync(new URL('../../../docs/openapi.json', import.meta.url)))
const { backend, catalogue, addUser } = await startFixture()

const UNUSUAL_TEXTS = ['', '\0', '\ud800', "'; DROP TABLE accounts; --", '../..', '%', '__proto__', 'x'.repeat(2000)]
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...UNUSUAL_TEXTS))
const anyObject = fc.dictionary(fc.string(), fc.jsonValue())
const nonString = fc.oneof(fc.integer(), fc.boolean(), fc.array(fc.jsonValue()), anyObject)
const nonNumericText = anyText.map(text => `x${text}`)
const invalidNumber = fc.oneof(fc.integer({ max: -1 }), fc.constantFrom(1.5, 2 ** 53, 1e300), nonNumericText)
const numberLikeText = fc.constantFrom('Infinity', '1e999', 'NaN', 'null', '1,2')
const urlNumber = { valid: 1, invalid: fc.oneof(invalidNumber, numberLikeText) }
const bodyNumber = { valid: 1, invalid: fc.oneof(invalidNumber, fc.constantFrom('1', true, null, [1], {})) }
const state = { valid: 'a'.repeat(32), invalid: fc.oneof(anyText, anyText.map(text => `${'a'.repeat(32)} ${text}`)) }
const notes = { valid: 'notes', invalid: fc.oneof(nonString, fc.constant('x'.repeat(10_001))) }
const createTokenInput = valid => ({ valid, invalid: fc.oneof(nonString, anyText.map(text => `${text} `)) })
const createArrayInput = ({ valid, invalid }) => ({
  valid: [valid],
  invalid: fc.oneof(anyText, invalid.map(value => [valid, value]))
})
const idempotencyKey = { valid: 'key', invalid: fc.constantFrom('', 'a b', 'é', 'k'.repeat(129)) }
const searchText = { valid: 'text', invalid: fc.oneof(fc.constantFrom('', ' \n'), fc.string({ minLength: 201 })) }
const cursor = { valid: '0_0', invalid: fc.oneof(urlNumber.invalid, fc.constant(`0_${'9'.repeat(30)}`)) }
const priority = { valid: 'list', invalid: fc.oneof(nonNumericText, fc.constantFrom('', 'interactive', 'missing')) }
const urlToken = { valid: 'token', invalid: anyText.map(text => `${text} `) }
const source = { valid: 'api', invalid: nonNumericText }
const urlId = { valid: 2, invalid: fc.oneof(urlNumber.invalid, fc.constant(0)) }
const folderId = { valid: 2, invalid: fc.oneof(urlId.invalid, fc.constant(1)) }
const folderName = { valid: 'Jazz', invalid: fc.oneof(nonString, fc.constantFrom('', ' \n\u200b', 'x'.repeat(61))) }
const copyAddress = { path: { instanceId: urlNumber }, query: { releaseId: urlNumber, folderId: urlNumber, priority } }

const INPUTS_BY_OPERATION = {
  startSignIn: { query: { state, via: { valid: 'browser', invalid: nonNumericText } } },
  returnToApp: { query: { oauth_token: urlToken, oauth_verifier: urlToken, denied: urlToken } },
  createSession: {
    body: { state, oauthToken: createTokenInput('token'), oauthVerifier: createTokenInput('verifier') }
  },
  revokeSession: { body: { sessionTokenHash: createTokenInput('a'.repeat(64)) } },
  getSellerSettings: { query: { releaseId: urlNumber } },
  getCopies: { path: { releaseId: urlNumber } },
  getCollectionPage: { query: { page: urlNumber } },
  addCopy: { headers: { 'idempotency-key': idempotencyKey }, body: { releaseId: bodyNumber, folderId: bodyNumber } },
  editCopy: {
    ...copyAddress,
    body: {
      rating: bodyNumber,
      folderId: bodyNumber,
      fieldValues: createArrayInput({
        valid: { fieldId: 3, value: '' },
        invalid: fc.oneof(nonString, fc.record({ fieldId: fc.constant(3), value: notes.invalid }))
      })
    }
  },
  removeCopy: copyAddress,
  createFolder: { query: { priority }, body: { name: folderName } },
  renameFolder: { path: { id: folderId }, body: { name: folderName } },
  deleteFolder: { path: { id: folderId } },
  getWantlistPage: { query: { page: urlNumber } },
  addWant: { body: { releaseId: bodyNumber, notes, rating: bodyNumber } },
  editWant: { path: { releaseId: urlNumber }, query: { priority }, body: { notes, rating: bodyNumber } },
  lookUpReleases: { body: { releaseIds: createArrayInput(bodyNumber) } },
  lookUpMasters: { body: { masterIds: createArrayInput(bodyNumber) } },
  removeWant: { path: { releaseId: urlNumber } },
  getRelease: { path: { id: urlNumber } },
  getPrice: { path: { id: urlNumber } },
  getVersionPage: { path: { id: urlId }, query: { page: urlId, source } },
  getArtistReleasePage: { path: { id: urlId }, query: { page: urlId } },
  searchReleases: { query: { q: searchText, page: urlNumber, priority } },
  searchBarcode: { path: { code: { valid: '012345678905', invalid: urlNumber.invalid } } },
  enqueuePrefetchJobs: {
    body: {
      listType: createTokenInput('wantlist'),
      resourceType: createTokenInput('price'),
      releaseIds: createArrayInput(bodyNumber)
    }
  },
  getPrefetchResults: { query: { cursor } }
}

/** Generates requests in which exactly one input is invalid. */
function createInvalidRequests ({ pathTemplate, inputs }) {
  const mutations = Object.entries(inputs).flatMap(([part, fields]) => {
    const createMutation = ([name, { invalid }]) => invalid.map(value => ({ part, name, value }))
    return Object.entries(fields).map(createMutation)
  })
  return fc.oneof(...mutations).map(mutation => {
    function getValues (part) {
      if (!inputs[part]) return undefined
      const validValues = Object.fromEntries(Object.entries(inputs[part]).map(([name, { valid }]) => [name, valid]))
      return part === mutation.part ? { ...validValues, [mutation.name]: mutation.value } : validValues
    }
    const encodeParameter = (match, name) => encodeURIComponent(String(getValues('path')[name]).toWellFormed())
    const path = pathTemplate.replace(/\{(\w+)\}/, encodeParameter)
    const query = new URLSearchParams(getValues('query'))
    return { path: `${path}?${query}`, body: getValues('body'), headers: getValues('headers') }
  })
}

function assertRefused ({ status, body }) {
  assert.ok(status >= 400 && status < 500, `status=${status}`)
  assert.match(body.code, /^(invalid_request|limit_exceeded)$/)
}

const operations = Object.entries(paths).flatMap(([pathTemplate, operationsByMethod]) => {
  const describeOperation = ([method, operation]) => ({ ...operation, method: method.toUpperCase(), pathTemplate })
  return Object.entries(operationsByMethod).map(describeOperation)
})
const operationsWithInput = operations.filter(operation => operation.parameters || operation.requestBody)

for (const { method, pathTemplate, operationId } of operationsWithInput) {
  test(`${method} ${pathTemplate} refuses generated invalid input without a catalogue request`, async () => {
    const { sendRequest } = await addUser()
    const invalidRequests = createInvalidRequests({ pathTemplate, inputs: INPUTS_BY_OPERATION[operationId] })
    const assertRequestRefused = async ({ path, ...options }) => assertRefused(await sendRequest(method, path, options))
    await fc.assert(fc.asyncProperty(invalidRequests, assertRequestRefused), PROPERTY_OPTIONS)
    assert.deepEqual(catalogue.getRequests(), [])
  })
}

test('every route except health, sign-in and revocation requires a session', async () => {
  const publicOperationIds = []
  for (const { method, pathTemplate, operationId } of operations) {
    const { status } = await backend.sendRequest(method, pathTemplate.replace(/\{\w+\}/, '1'))
    if (status !== 401) publicOperationIds.push(operationId)
  }
  const expectedIds = [
    'getHealth', 'getPrivacyPage', 'startSignIn', 'returnToApp', 'getCallbackPage', 'createSession', 'revokeSession'
  ]
  assert.deepEqual(publicOperationIds, expectedIds)
})

test('a malformed URL, malformed JSON or another content type is refused', async () => {
  const { sendRequest, sessionToken } = await addUser()
  assertRefused(await sendRequest('GET', '/releases/%E0%A4%A'))
  assertRefused(await sendRequest('GET', '/collection?page=1&page=2'))
  const jsonBodies = ['', '{', 'null', '[]', '{"__proto__":{"releaseId":1}}'].map(body => ['application/json', body])
  const bodies = [...jsonBodies, ['text/plain', 'text'], ['application/xml', '<a/>']]
  for (const { method, pathTemplate } of operations.filter(operation => operation.requestBody)) {
    for (const [contentType, body] of bodies) {
      const url = `${backend.backendUrl}${pathTemplate.replace(/\{\w+\}/, '1')}?releaseId=1&folderId=1`
      const headers = { authorization: `Bearer ${sessionToken}`, 'content-type': contentType, 'idempotency-key': 'key' }
      const response = await fetch(url, { method, body, headers })
      assertRefused({ status: response.status, body: await response.json() })
    }
  }
})

test('a refusal past a limit names the limit', async () => {
  const { sendRequest } = await addUser()
  const oversizedBatch = { listType: 'wantlist', resourceType: 'price', releaseIds: createRange(1, 1001) }
  for (const [response, expectedPattern] of [
    [await sendRequest('GET', `/search?q=${'x'.repeat(201)}`), /200 characters/],
    [await sendRequest('GET', `/search?catno=${'x'.repeat(201)}`), /200 characters/],
    [await sendRequest('POST', '/prefetch', { body: oversizedBatch }), /1000 items/]
  ]) {
    assertError(response, 422, 'limit_exceeded')
    assert.match(response.body.message, expectedPattern)
  }
})

test('a body over 1 MB is refused before it is sent', async t => {
  const headers = { 'content-type': 'application/json', 'content-length': 1024 * 1024 + 1 }
  const clientRequest = http.request(`${backend.backendUrl}/auth/session`, { method: 'POST', headers })
  t.after(() => clientRequest.destroy())
  clientRequest.flushHeaders()
  const [response] = await once(clientRequest, 'response')
  assert.equal(response.statusCode, 413)
  const message = 'The body exceeds the limit of 1048576 bytes (1 MB)'
  assert.deepEqual(await json(response), { code: 'limit_exceeded', message })
})

test('any text in a query or in notes reaches the catalogue unchanged', async () => {
  const { sendRequest } = await addUser({ releases: [1] })
  await fc.assert(fc.asyncProperty(anyText.map(text => `x${text.slice(0, 100).toWellFormed()}`), async text => {
    assert.equal((await sendRequest('GET', `/search?q=${encodeURIComponent(text)}`)).status, 200)
    assert.equal(catalogue.getRequests().at(-1).query.q, text)
    assert.equal((await sendRequest('POST', '/wantlist', { body: { releaseId: 1, notes: text } })).status, 201)
    assert.equal(catalogue.getRequests({ method: 'POST' }).at(-1).body.notes, text)
  }), PROPERTY_OPTIONS)
})
