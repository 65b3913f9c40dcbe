// The backend's own request limits, counted in each process's memory by @fastify/rate-limit.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ApiError } from '../shared/errors.js'

/** Returns an onRequest hook. Without a `keyGenerator` option it counts per address. */
export function createRequestLimitHook ({ app, subject, requestsPerMinute, ...options }) {
  const countRequest = app.createRateLimit({ max: requestsPerMinute, timeWindow: 60_000, ...options })
  return async function enforceRequestLimit (request) {
    const { isExceeded, ttl } = await countRequest(request)
    if (isExceeded) {
      const message = `Exceeded the limit of ${requestsPerMinute} ${subject} per minute`
      throw new ApiError(ERROR_CODES.rateLimited, message, { retryAfterMs: ttl })
    }
  }
}
