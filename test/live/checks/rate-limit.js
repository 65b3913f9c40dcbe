// Checks of the rate-limit headers on the responses that the earlier checks received.

import assert from 'node:assert/strict'
import { parseRateLimitHeaders } from '#server/catalogue/responses.js'
import { WINDOW_MS } from '#server/rate-limit/policy.js'

// The counters are reported to be approximate.
const COUNTER_TOLERANCE = 5

const parseHeaders = ({ headers, timeMs }) => parseRateLimitHeaders({ headers, nowMs: timeMs })

export const RATE_LIMIT_CHECKS = {
  'every response reports the configured limit and a remaining count, errors too' ({ config, responses }) {
    function hasExpectedHeaders (response) {
      const { reportedLimit, remainingCount } = parseHeaders(response)
      return reportedLimit === config.catalogue.requestsPerMinute && remainingCount >= 0
    }
    const otherResponses = responses.filter(response => !hasExpectedHeaders(response))
    assert.deepEqual(otherResponses.map(({ status, path }) => `${status} ${path}`), [])
  },

  "at the rate of prefetch no request is refused, and no other client uses this address's limit" ({ responses }) {
    function countForeignRequests (response, index) {
      const { reportedLimit, remainingCount } = parseHeaders(response)
      const ownCount = responses.slice(0, index + 1).filter(({ timeMs }) => timeMs > response.timeMs - WINDOW_MS).length
      return reportedLimit - remainingCount - ownCount
    }
    const foreignCount = Math.max(0, ...responses.map(countForeignRequests))
    const refusalCount = responses.filter(({ status }) => status === 429).length
    const remark = `requestCount=${responses.length}, refusalCount=${refusalCount}, foreignCount=${foreignCount}`
    assert.ok(refusalCount === 0 && foreignCount <= COUNTER_TOLERANCE, remark)
    return remark
  }
}
