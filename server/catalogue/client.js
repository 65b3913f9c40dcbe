// The single path to the catalogue: every call takes a token, and every response updates the bucket.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { getPauseDurations } from '../rate-limit/policy.js'
import { ApiError } from '../shared/errors.js'
import { getTokenRequest } from './call-context.js'
import { findRedirectTarget } from './redirects.js'
import {
  OutageError, parseCredentials, parseJsonResponse, parseRateLimitHeaders, SellerSettingsError
} from './responses.js'

// The wait for tokens ends while this much time remains for the last call that they cover.
const MIN_CALL_DURATION_MS = 3000
const TYPICAL_CALL_DURATION_MS = 500
const MAX_RATE_LIMITED_ATTEMPT_COUNT = 3

export const IDENTITY_PATH = '/oauth/identity'

/** No call was made, so this says nothing about the catalogue. */
export class DeadlineError extends ApiError {
  constructor () {
    super(ERROR_CODES.catalogueTimeout, 'Earlier catalogue calls used the time until the request deadline')
  }
}

export function getUserPath ({ username }) {
  return `/users/${encodeURIComponent(username)}`
}

export function getCallbackUrl ({ publicUrl }) {
  return `${publicUrl}/auth/callback`
}

export function createCatalogueClient ({ config, clock, logger, policy, tokenBucket, transport, cipher, accounts }) {
  async function reserveTokens (context) {
    const { callerId, signal } = context
    const { priority, callCount } = getTokenRequest(context)
    const deadlineMs = context.deadlineMs - MIN_CALL_DURATION_MS - (callCount - 1) * TYPICAL_CALL_DURATION_MS
    if (clock.now() > deadlineMs) throw new DeadlineError()
    context.reservedTokens = await tokenBucket.acquireTokens({ callerId, priority, callCount, deadlineMs, signal })
  }

  function refundReservedTokens (context) {
    context.reservedTokens.splice(0).forEach(tokenBucket.refundToken)
  }

  /** Resolves to `{ status, headers, text }` for any status except 429. */
  async function sendCall ({ context, ...request }) {
    for (let attemptCount = 1; ; attemptCount++) {
      if (context.reservedTokens.length === 0) await reserveTokens(context)
      tokenBucket.recordTokenUse(context.reservedTokens.pop())
      const timeoutMs = Math.min(config.catalogue.timeoutMs, context.deadlineMs - clock.now())
      const response = await transport.sendRequest({ ...request, timeoutMs })
      const rateLimit = parseRateLimitHeaders({ headers: response.headers, nowMs: clock.now() })
      const durations = getPauseDurations({ policy, status: response.status, ...rateLimit })
      tokenBucket.pauseCalls(durations)
      // A reserved token would let the next call ignore the pause.
      if (durations.pauseMs > 0) refundReservedTokens(context)
      if (response.status !== 429) {
        context.callCount++
        return response
      }
      // The app retries a 429 itself, but that would repeat the context's earlier calls, and a web view does not retry.
      const shouldRetry = context.callCount > 0 || context.account === null
      if (!shouldRetry || attemptCount === MAX_RATE_LIMITED_ATTEMPT_COUNT) {
        const retryAfterMs = durations.pauseMs
        throw new ApiError(ERROR_CODES.rateLimited, 'The catalogue answered status=429', { retryAfterMs })
      }
    }
  }

  /** As sendCall, but follows the redirects of a GET. Each takes a token. */
  async function sendRedirectedCall (request, redirectCount = 0) {
    const response = await sendCall(request)
    const target = findRedirectTarget({ apiUrl: config.catalogue.apiUrl, request, response, redirectCount })
    return target ? sendRedirectedCall({ ...request, ...target }, redirectCount + 1) : response
  }

  /** The first OAuth leg, which is signed with the application's credentials alone. */
  async function fetchRequestCredentials ({ context, callbackUrl = getCallbackUrl(config) }) {
    const oauthParameters = { oauth_callback: callbackUrl }
    const response = await sendCall({ context, path: '/oauth/request_token', oauthParameters })
    if (response.status !== 401) return parseCredentials(response)
    const message = 'The catalogue refuses the application; check CATALOGUE_CONSUMER_KEY and CATALOGUE_CONSUMER_SECRET'
    logger.error(message)
    throw new OutageError(ERROR_CODES.catalogueUnavailable, message)
  }

  function decryptCredentials (account) {
    const credentials = cipher.decryptValue({ ciphertext: account.encryptedCredentials, ownerId: account.id })
    if (credentials) return credentials
    const message = "The account's stored credentials do not decrypt with TOKEN_ENCRYPTION_KEY"
    logger.warn(message)
    throw new ApiError(ERROR_CODES.unauthorized, message)
  }

  // A wrong consumer secret gets the same 401 as a revoked token. It can be rotated at any time, so no earlier
  // success counts as proof.
  async function revokeCredentials (context) {
    await fetchRequestCredentials({ context })
    await accounts.revokeCredentials(context.account)
  }

  /**
   * Calls the catalogue as the context's account and resolves to the JSON body. A 401 revokes the stored credentials.
   * A 403, or a 401 with `isUnauthorizedAmbiguous`, does so only when the identity route answers 401 too.
   */
  async function fetchJson ({ context, isUnauthorizedAmbiguous = false, ...request }) {
    const credentials = decryptCredentials(context.account)
    const response = await sendRedirectedCall({ context, credentials, ...request })
    try {
      return parseJsonResponse(response)
    } catch (error) {
      const isUnauthorized = error.code === ERROR_CODES.unauthorized
      const isUnexplainedRefusal = error.code === ERROR_CODES.forbidden && !(error instanceof SellerSettingsError)
      const isAmbiguous = isUnauthorized ? isUnauthorizedAmbiguous : isUnexplainedRefusal
      if (isAmbiguous && request.path !== IDENTITY_PATH) {
        await fetchJson({ context, path: IDENTITY_PATH })
        throw new ApiError(ERROR_CODES.forbidden, error.message)
      }
      if (isUnauthorized) await revokeCredentials(context)
      throw error
    }
  }

  return { reserveTokens, refundReservedTokens, sendCall, fetchRequestCredentials, fetchJson }
}
