// The routes that the phone's browser opens: its sign-in, and the privacy policy.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { APP_CALLBACK_URL } from '@sleevecase/common/sign-in.js'
import { startFixture } from './support/fixture.js'
import { assertError } from './support/requests.js'

const STATE = 'a'.repeat(32)
const START_PATH = `/auth/start?state=${STATE}&via=browser`
const { backend, catalogue, addUser } = await startFixture()

function openPage (url) {
  return backend.sendRequest('GET', url.replace(backend.backendUrl, ''), { headers: { accept: 'text/html' } })
}

async function readRedirectTarget (url) {
  const { status, headers } = await openPage(url)
  assert.equal(status, 302)
  return headers.location
}

async function readAppParameters (url) {
  const [targetUrl, query] = (await readRedirectTarget(url)).split('?')
  assert.equal(targetUrl, APP_CALLBACK_URL)
  return Object.fromEntries(new URLSearchParams(query))
}

test('an approval returns to the app only the token and verifier, which are useless without state', async () => {
  const { username } = await addUser()
  const callbackUrl = catalogue.approveAuthorization({ authorizeUrl: await readRedirectTarget(START_PATH), username })
  const { oauth_token: oauthToken, oauth_verifier: oauthVerifier, ...others } = await readAppParameters(callbackUrl)
  assert.deepEqual([others, callbackUrl.includes(STATE)], [{}, false])

  function postExchange (state) {
    return backend.sendRequest('POST', '/auth/session', { body: { state, oauthToken, oauthVerifier } })
  }
  assertError(await postExchange(undefined), 400, 'invalid_request')
  assertError(await postExchange('b'.repeat(32)), 400, 'sign_in_failed')
  assert.equal(catalogue.getRequests({ kind: 'token', method: 'POST' }).length, 0)
  assert.equal((await postExchange(STATE)).status, 200)
})

test('a denial and a failed start return to the app too', async () => {
  const authorizeUrl = await readRedirectTarget(START_PATH)
  const denied = new URL(authorizeUrl).searchParams.get('oauth_token')
  assert.deepEqual(await readAppParameters(catalogue.denyAuthorization({ authorizeUrl })), { denied })
  assert.deepEqual(await readAppParameters('/auth/start?state=short&via=browser'), { error: 'invalid_request' })
  catalogue.addFault({ type: 'serverError', kind: 'token' })
  assert.deepEqual(await readAppParameters(START_PATH), { error: 'catalogue_unavailable' })
})

test('the browser callback has a fixed target, and passes on only valid values of its own parameters', async () => {
  const verifier = 'v&state=1#?//+%'
  for (const [query, expectedParameters] of [
    [{ oauth_token: 't', oauth_verifier: verifier, state: STATE }, { oauth_token: 't', oauth_verifier: verifier }],
    [{ oauth_token: 't', redirect_uri: 'other.scheme://callback', error: 'forged' }, { error: 'sign_in_failed' }],
    [{ oauth_token: 't', oauth_verifier: 'two\r\nlines' }, { error: 'invalid_request' }],
    [{ denied: 'x'.repeat(257) }, { error: 'invalid_request' }]
  ]) {
    const parameters = await readAppParameters(`/auth/browser-callback?${new URLSearchParams(query)}`)
    assert.deepEqual(parameters, expectedParameters)
  }
})

test('GET /privacy needs no session, has every heading of its source, and links to nothing relative', async () => {
  const { status, headers, body } = await openPage('/privacy')
  assert.deepEqual([status, headers['content-type']], [200, 'text/html; charset=utf-8'])
  assert.match(headers['content-security-policy'], /style-src [^;]*'unsafe-inline'/)
  const source = readFileSync(new URL('../../../docs/privacy.md', import.meta.url), 'utf8')
  assert.equal(body.match(/<h\d>/g).length, source.match(/^#+ /gm).length)
  assert.match(body, /<h1>Privacy[^]*<table>/)
  assert.equal(body.match(/<a href="(?!https:|mailto:)[^"]*"/g), null)
})
