// Verifies OAuth 1.0a signatures (RFC 5849).
// It shares no code with the backend's signer, so that it can detect a signing fault.

import { createHmac } from 'node:crypto'
import querystring from 'node:querystring'

import { createApiError } from '../errors.js'
import { CONSUMER_KEY, CONSUMER_SECRET, getTokenSecret } from './token-store.js'

const MAX_NONCE_LENGTH = 64
const TIMESTAMP_IN_SECONDS_PATTERN = /^\d{1,10}$/

function encodeParameter (text) {
  const encodeCharacter = character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`
  return encodeURIComponent(text).replace(/[!'()*]/g, encodeCharacter)
}

function parseAuthorizationHeader (header = '') {
  const matches = header.startsWith('OAuth ') ? [...header.matchAll(/(oauth_\w+)="([^"]*)"/g)] : []
  return Object.fromEntries(matches.map(([, name, value]) => [name, querystring.unescape(value)]))
}

function createBaseString ({ request, parameters }) {
  const isFormBody = request.headers['content-type']?.startsWith('application/x-www-form-urlencoded')
  const parameterText = Object.entries({ ...request.query, ...(isFormBody && request.body), ...parameters })
    .filter(([name]) => name !== 'oauth_signature')
    .sort(([leftName], [rightName]) => leftName < rightName ? -1 : 1)
    .map(entry => entry.map(encodeParameter).join('='))
    .join('&')
  const baseUrl = `http://${request.host}${request.url.split('?')[0]}`
  return [request.method, baseUrl, parameterText].map(encodeParameter).join('&')
}

function hasValidSignature ({ request, parameters }) {
  const signingKey = `${CONSUMER_SECRET}&${parameters.oauth_token ? getTokenSecret(parameters.oauth_token) : ''}`
  if (parameters.oauth_signature_method === 'PLAINTEXT') return parameters.oauth_signature === signingKey
  if (parameters.oauth_signature_method !== 'HMAC-SHA1') return false
  const baseString = createBaseString({ request, parameters })
  return parameters.oauth_signature === createHmac('sha1', signingKey).update(baseString).digest('base64')
}

function findFailure ({ request, parameters, tokenStore }) {
  const { oauth_nonce: nonce, oauth_timestamp: timestamp } = parameters
  if (parameters.oauth_consumer_key !== CONSUMER_KEY) return 'Invalid consumer.'
  if (!hasValidSignature({ request, parameters })) return 'Invalid signature.'
  if (!TIMESTAMP_IN_SECONDS_PATTERN.test(timestamp)) return 'Invalid timestamp.'
  if (!nonce || nonce.length > MAX_NONCE_LENGTH || !tokenStore.consumeNonce(nonce)) return 'Invalid nonce.'
  return null
}

/**
 * Returns `{ parameters, failure, account }`.
 * `account` is set only for a valid signature with an unrevoked access token.
 */
export function authenticateRequest ({ request, tokenStore }) {
  const parameters = parseAuthorizationHeader(request.headers.authorization)
  const failure = findFailure({ request, parameters, tokenStore })
  const account = failure ? undefined : tokenStore.findAccountByAccessToken(parameters.oauth_token ?? '')
  return { parameters, failure, account }
}

export function requireAccount (request) {
  if (!request.credentials.account) throw createApiError('unauthenticated')
  return request.credentials.account
}

/** Collection and wantlist routes answer 403, not 401, to missing credentials. */
export function requireOwner ({ request, store }) {
  const account = store.getAccount(request.params.username)
  if (account !== request.credentials.account) throw createApiError('notOwner')
  return account
}
