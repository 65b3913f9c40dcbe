// The catalogue's sign-in calls, made before an account exists.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ApiError } from '../shared/errors.js'
import { checkUser } from './body-checks.js'
import { IDENTITY_PATH } from './client.js'
import { parseCredentials, parseJsonResponse } from './responses.js'

export function createOauthApi ({ client }) {
  async function sendExchangeCall (request) {
    const response = await client.sendCall(request)
    if ([400, 401].includes(response.status)) {
      throw new ApiError(ERROR_CODES.signInFailed, `The catalogue refused the exchange with status=${response.status}`)
    }
    return response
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

  return { fetchRequestCredentials: client.fetchRequestCredentials, fetchAccessCredentials, fetchIdentity }
}
