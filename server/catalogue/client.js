// The single path to the catalogue: every call takes a token, and every response updates the bucket.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { getPauseDurations } from '../rate-limit/policy.js'
import { ApiError } from '../shared/errors.js'
import { parseJsonResponse, parseRateLimitHeaders, SellerSettingsError } from './responses.js'

// A call starts only when this much time remains before the context's deadline.
const MIN_CALL_DURATION_MS = 3000
const MAX_RATE_LIMITED_ATTEMPT_COUNT = 3

export const IDENTITY_PATH = '/oauth/identity'

export function getUserPath ({ username }) {
  return `/users/${encodeURIComponent(username)}`
}

export function createCatalogueClient ({ config, clock, policy, tokenBucket, transport, cipher, accounts }) {
  async function reserveToken (context) {
    const { account, priority, signal } = context
    const deadlineMs = context.deadlineMs - MIN_CALL_DURATION_MS
    if (clock.now() > deadlineMs) {
      const message = 'Earlier catalogue calls used the time until the request deadline'
      throw new ApiError(ERROR_CODES.catalogueTimeout, message)
    }
    const accountId = account?.id ?? null
    context.reservedToken = await tokenBucket.acquireToken({ accountId, priority, deadlineMs, signal })
  }

  function refundReservedToken (context) {
    if (context.reservedToken) tokenBucket.refundToken(context.reservedToken)
    context.reservedToken = null
  }

  /** Resolves to `{ status, headers, text }` for any status except 429. */
  async function sendCall ({ context, ...request }) {
    for (let attemptCount = 1; ; attemptCount++) {
      if (!context.reservedToken) await reserveToken(context)
      tokenBucket.recordTokenUse(context.reservedToken)
      context.reservedToken = null
      const timeoutMs = Math.min(config.catalogue.timeoutMs, context.deadlineMs - clock.now())
      const response = await transport.sendRequest({ ...request, timeoutMs })
      const rateLimit = parseRateLimitHeaders({ headers: response.headers, nowMs: clock.now() })
      const durations = getPauseDurations({ policy, status: response.status, ...rateLimit })
      tokenBucket.pauseCalls(durations)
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

  /**
   * Calls the catalogue as the context's account and resolves to the JSON body. A 401 revokes the stored credentials.
   * A 403, or a 401 with `isUnauthorizedAmbiguous`, does so only when the identity route answers 401 too.
   */
  async function fetchJson ({ context, isUnauthorizedAmbiguous = false, ...request }) {
    const { account } = context
    const credentials = cipher.decryptValue({ ciphertext: account.encryptedCredentials, ownerId: account.id })
    if (!credentials) {
      throw new ApiError(ERROR_CODES.unauthorized, 'The stored credentials do not decrypt with the current key')
    }
    const response = await sendCall({ context, credentials, ...request })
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
      if (isUnauthorized) await accounts.revokeCredentials(account)
      throw error
    }
  }

  return { reserveToken, refundReservedToken, sendCall, fetchJson }
}
