// The catalogue's sign-in calls, made before an account exists. The token legs answer with form-encoded text.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ApiError } from '../shared/errors.js'
import { checkUser } from './body-checks.js'
import { IDENTITY_PATH } from './client.js'
import { createInvalidResponseError, parseJsonResponse } from './responses.js'

function parseCredentials ({ status, text }) {
  const fields = new URLSearchParams(text.trim())
  const credentials = { key: fields.get('oauth_token'), secret: fields.get('oauth_token_secret') }
  const hasCredentials = status === 200 && credentials.key && credentials.secret
  if (!hasCredentials) throw createInvalidResponseError(`status=${status} without OAuth credentials`)
  return credentials
}

export function createOauthApi ({ client }) {
  async function sendExchangeCall (request) {
    const response = await client.sendCall(request)
    if ([400, 401].includes(response.status)) {
      throw new ApiError(ERROR_CODES.signInFailed, `The catalogue refused the exchange with status=${response.status}`)
    }
    return response
  }

  async function fetchRequestCredentials ({ context, callbackUrl }) {
    const oauthParameters = { oauth_callback: callbackUrl }
    const response = await client.sendCall({ context, path: '/oauth/request_token', oauthParameters })
    if (response.status === 401) {
      throw createInvalidResponseError('status=401; check CATALOGUE_CONSUMER_KEY and CATALOGUE_CONSUMER_SECRET')
    }
    return parseCredentials(response)
  }

  async function fetchAccessCredentials ({ context, credentials, oauthVerifier }) {
    const oauthParameters = { oauth_verifier: oauthVerifier }
    const request = { context, credentials, method: 'POST', path: '/oauth/access_token', oauthParameters }
    return parseCredentials(await sendExchangeCall(request))
  }

  async function fetchIdentity ({ context, credentials }) {
    const response = await sendExchangeCall({ context, credentials, path: IDENTITY_PATH })
    const { id, username } = checkUser(parseJsonResponse(response))
    return { userId: id, username }
  }

  return { fetchRequestCredentials, fetchAccessCredentials, fetchIdentity }
}
