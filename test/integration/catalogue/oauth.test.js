import assert from 'node:assert/strict'
import { createHmac } from 'node:crypto'
import { test } from 'node:test'

import { createAccount } from '#dev/catalogue/accounts/custom-account.js'

import { ALL_ITEMS_PATH, startClient } from './client.js'

const CALLBACK_URL = 'http://127.0.0.1/auth/callback?state=abc'

function parseToken (body) {
  const parameters = new URLSearchParams(body)
  return { token: parameters.get('oauth_token'), tokenSecret: parameters.get('oauth_token_secret') }
}

async function startAuthorization ({ catalogue, sendRequest }) {
  const options = { credentials: {}, oauthParameters: { oauth_callback: CALLBACK_URL } }
  const { body } = await sendRequest('GET', '/oauth/request_token', options)
  const requestToken = parseToken(body)
  const authorizeUrl = `${catalogue.authorizeUrl}?oauth_token=${requestToken.token}`

  async function submitForm (fields) {
    const form = new URLSearchParams(fields)
    const response = await fetch(authorizeUrl, { method: 'POST', body: form, redirect: 'manual' })
    return response.headers.get('location')
  }

  function exchangeToken (callbackUrl, credentials = requestToken) {
    const verifier = new URL(callbackUrl).searchParams.get('oauth_verifier')
    return sendRequest('POST', '/oauth/access_token', { credentials, oauthParameters: { oauth_verifier: verifier } })
  }

  return { requestToken, authorizeUrl, submitForm, exchangeToken }
}

test('approval yields an access token for the chosen account, once', async t => {
  const client = await startClient(t, { accounts: [createAccount(), createAccount({ username: '<b>second' })] })
  const { authorizeUrl, submitForm, exchangeToken } = await startAuthorization(client)
  assert.match(await (await fetch(authorizeUrl)).text(), /value="&lt;b&gt;second"/)

  const callbackUrl = await submitForm({ decision: 'approve', username: '<b>second' })
  const credentials = parseToken((await exchangeToken(callbackUrl)).body)
  assert.equal((await client.sendRequest('GET', '/oauth/identity', { credentials })).body.username, '<b>second')
  assert.equal((await exchangeToken(callbackUrl)).status, 400)
})

test('denial redirects with `denied` and invalidates the request token', async t => {
  const { requestToken, authorizeUrl, submitForm } = await startAuthorization(await startClient(t))
  assert.equal(await submitForm({ decision: 'deny' }), `${CALLBACK_URL}&denied=${requestToken.token}`)
  assert.equal((await fetch(authorizeUrl)).status, 400)
})

test('the exchange requires the request token secret, the verifier and a token younger than 15 minutes', async t => {
  let nowMs = 0
  const client = await startClient(t, { getNowMs: () => nowMs })
  const { requestToken, authorizeUrl, exchangeToken } = await startAuthorization(client)
  const callbackUrl = client.catalogue.approveAuthorization({ authorizeUrl, username: 'collector' })

  assert.equal((await exchangeToken(callbackUrl, { token: requestToken.token })).body, 'Invalid signature.')
  assert.equal((await exchangeToken(`${CALLBACK_URL}&oauth_verifier=other`)).body, 'Invalid verifier.')
  nowMs = 15 * 60_000
  assert.equal((await exchangeToken(callbackUrl)).status, 400)
})

test('an invalid consumer, signature, timestamp or nonce gives 401', async t => {
  const { getStatus } = await startClient(t)
  assert.equal(await getStatus('GET', '/oauth/identity', { oauthParameters: { oauth_nonce: 'used' } }), 200)
  const invalidParameters = [
    { oauth_consumer_key: 'other' }, { oauth_signature: 'other&' }, { oauth_signature_method: 'RSA-SHA1' },
    { oauth_timestamp: Date.now() }, { oauth_nonce: 'used' }, { oauth_nonce: 'n'.repeat(65) }
  ]
  for (const oauthParameters of invalidParameters) {
    assert.equal(await getStatus('GET', '/oauth/identity', { oauthParameters }), 401, JSON.stringify(oauthParameters))
  }
})

test('an HMAC-SHA1 signature covers the query', async t => {
  const { catalogue, accessToken, getStatus } = await startClient(t)
  const parameterText = `oauth_consumer_key=${catalogue.consumerKey}` +
    '&oauth_nonce=n&oauth_signature_method=HMAC-SHA1&oauth_timestamp=1800000000' +
    `&oauth_token=${accessToken.token}&q=roll%27s%20100%25`
  const baseString = ['GET', `${catalogue.url}/database/search`, parameterText].map(encodeURIComponent).join('&')
  const signingKey = `${catalogue.consumerSecret}&${accessToken.tokenSecret}`
  const oauthParameters = {
    oauth_nonce: 'n',
    oauth_timestamp: 1_800_000_000,
    oauth_signature_method: 'HMAC-SHA1',
    oauth_signature: createHmac('sha1', signingKey).update(baseString).digest('base64')
  }
  assert.equal(await getStatus('GET', '/database/search?q=other', { oauthParameters }), 401)
  assert.equal(await getStatus('GET', "/database/search?q=roll's+100%25", { oauthParameters }), 200)
})

test('a missing, library or browser User-Agent gives 403 with HTML', async t => {
  const { sendRequest } = await startClient(t)
  for (const userAgent of ['', 'node', 'axios/1.7.0', 'Mozilla/5.0']) {
    const { status, body } = await sendRequest('GET', '/oauth/identity', { headers: { 'user-agent': userAgent } })
    assert.equal(status, 403)
    assert.match(body, /^<!DOCTYPE html>/)
  }
})

test('a revoked token gives 403 on lists and 401 on identity, and a new token works', async t => {
  const { catalogue, getStatus } = await startClient(t)
  catalogue.website.revokeTokens({ username: 'collector' })
  assert.equal(await getStatus('GET', ALL_ITEMS_PATH), 403)
  assert.equal(await getStatus('GET', '/oauth/identity'), 401)
  assert.equal(await getStatus('GET', ALL_ITEMS_PATH, { credentials: catalogue.issueAccessToken('collector') }), 200)
})

test('an access token stays valid after a restart and gives no access to another account', async t => {
  const { accessToken: credentials } = await startClient(t)
  const { getStatus } = await startClient(t, { accounts: [createAccount({ username: 'other' }), createAccount()] })
  assert.equal(await getStatus('GET', ALL_ITEMS_PATH, { credentials }), 200)
  assert.equal(await getStatus('GET', '/users/other/wants', { credentials }), 403)
})
