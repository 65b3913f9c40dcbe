// OAuth 1.0a tokens and nonces.
// An access token encodes its account and serial number, so it stays valid after a restart.

import { createHmac, randomBytes } from 'node:crypto'

import { createApiError } from '../errors.js'

export const CONSUMER_KEY = 'fake-catalogue-consumer-key'
export const CONSUMER_SECRET = 'fake-catalogue-consumer-secret'

const REQUEST_TOKEN_MAX_AGE_MS = 15 * 60_000

const createRandomToken = () => randomBytes(20).toString('hex')

export function getTokenSecret (token) {
  return createHmac('sha1', CONSUMER_SECRET).update(token).digest('hex')
}

function appendQuery (baseUrl, parameters) {
  const url = new URL(baseUrl)
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value)
  return url.href
}

export function createTokenStore ({ store, getNowMs }) {
  const authorizationsByToken = new Map()
  const revokedSerialsByUsername = new Map()
  const usedNonces = new Set()
  // Starts above the serial numbers that an earlier process issued.
  let lastSerial = Date.now()

  /** Returns false when `nonce` was already used. */
  function consumeNonce (nonce) {
    const isUnused = !usedNonces.has(nonce)
    usedNonces.add(nonce)
    return isUnused
  }

  function issueRequestToken (callbackUrl) {
    if (!URL.canParse(callbackUrl)) throw createApiError('invalidCallback')
    const token = createRandomToken()
    authorizationsByToken.set(token, { callbackUrl, expiresAtMs: getNowMs() + REQUEST_TOKEN_MAX_AGE_MS })
    return { token, tokenSecret: getTokenSecret(token) }
  }

  function getAuthorization (token) {
    const authorization = authorizationsByToken.get(token)
    if (!authorization || authorization.expiresAtMs <= getNowMs()) throw createApiError('invalidRequestToken')
    return authorization
  }

  function approveRequestToken ({ token, username }) {
    const authorization = getAuthorization(token)
    authorization.username = store.getAccount(username).username
    authorization.verifier = createRandomToken()
    return appendQuery(authorization.callbackUrl, { oauth_token: token, oauth_verifier: authorization.verifier })
  }

  function denyRequestToken (token) {
    const { callbackUrl } = getAuthorization(token)
    authorizationsByToken.delete(token)
    return appendQuery(callbackUrl, { denied: token })
  }

  function issueAccessToken (username) {
    const token = Buffer.from(`${store.getAccount(username).userId}:${++lastSerial}`).toString('hex')
    return { token, tokenSecret: getTokenSecret(token) }
  }

  function exchangeRequestToken ({ token, verifier }) {
    const authorization = getAuthorization(token)
    if (!verifier || verifier !== authorization.verifier) throw createApiError('invalidVerifier')
    authorizationsByToken.delete(token)
    return issueAccessToken(authorization.username)
  }

  function findAccountByAccessToken (token) {
    const [userId, serial] = Buffer.from(token, 'hex').toString().split(':').map(Number)
    const getRevokedSerial = account => revokedSerialsByUsername.get(account.username) ?? 0
    return store.getAccounts().find(account => account.userId === userId && serial > getRevokedSerial(account))
  }

  function revokeTokens ({ username }) {
    revokedSerialsByUsername.set(store.getAccount(username).username, lastSerial)
  }

  return {
    consumeNonce,
    issueRequestToken,
    getAuthorization,
    approveRequestToken,
    denyRequestToken,
    issueAccessToken,
    exchangeRequestToken,
    findAccountByAccessToken,
    revokeTokens
  }
}
