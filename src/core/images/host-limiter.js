// Decides when the next request may go to the image host. The host publishes no limit, so a 429 is used to measure it.
// Prefetch then runs evenly spaced below that limit, which leaves a reserve for visible images.

import { getBackoffDelayMs } from '#core/runtime/effects.js'

const WINDOW_MS = 60_000
const MIN_REQUESTS_PER_MINUTE = 30
const VISIBLE_RESERVE_COUNT = 12
const RATE_LIMIT_BACKOFF = { baseDelayMs: 1000, maxDelayMs: 15_000 }
const FAILURE_BACKOFF = { baseDelayMs: 1000, maxDelayMs: 60_000 }
// This many failures in a row indicate a fault of the host or the disk, not of single images.
const FAILURE_THRESHOLD = 8

export function createHostLimiter ({ clock }) {
  const requestTimesMs = []
  let requestsPerMinute = null
  let rateLimitCount = 0
  let failureCount = 0
  let pausedUntilMs = 0
  let nextPrefetchTimeMs = 0
  let retryTimeMs = 0

  const getPrefetchesPerMinute = () => requestsPerMinute - VISIBLE_RESERVE_COUNT
  const isFailing = () => failureCount >= FAILURE_THRESHOLD

  function clearFailures () {
    failureCount = 0
    retryTimeMs = 0
  }

  function dropExpiredRequests () {
    while (requestTimesMs[0] <= clock.getNowMs() - WINDOW_MS) requestTimesMs.shift()
  }

  function recordRateLimit (startTimeMs) {
    const requestIndex = requestTimesMs.lastIndexOf(startTimeMs)
    if (requestIndex !== -1) requestTimesMs.splice(requestIndex, 1)
    requestsPerMinute = Math.max(MIN_REQUESTS_PER_MINUTE, requestTimesMs.length)
    // Concurrent requests that fail together count as one attempt.
    if (clock.getNowMs() < pausedUntilMs) return
    pausedUntilMs = clock.getNowMs() + getBackoffDelayMs({ ...RATE_LIMIT_BACKOFF, retryIndex: rateLimitCount++ })
  }

  function recordOutcome ({ outcome, startTimeMs }) {
    if (outcome === 'aborted') return
    if (outcome === 'rateLimited') return recordRateLimit(startTimeMs)
    rateLimitCount = 0
    if (outcome === 'stored') return clearFailures()
    failureCount++
    if (!isFailing()) return
    const backoffMs = getBackoffDelayMs({ ...FAILURE_BACKOFF, retryIndex: failureCount - FAILURE_THRESHOLD })
    retryTimeMs = clock.getNowMs() + backoffMs
  }

  /** Returns when the window has room for a request outside the reserve for visible images. */
  function getPrefetchCapacityTimeMs () {
    if (requestsPerMinute === null) return 0
    const blockingRequestTimeMs = requestTimesMs.at(-getPrefetchesPerMinute())
    return blockingRequestTimeMs === undefined ? 0 : blockingRequestTimeMs + WINDOW_MS
  }

  return {
    /** The measured limit, or null before the first 429. */
    getRequestsPerMinute: () => requestsPerMinute,
    setRequestsPerMinute (value) { requestsPerMinute = value },
    isRateLimited: () => rateLimitCount > 0,
    isFailing,
    clearFailures,
    getVisibleStartTimeMs: () => pausedUntilMs,
    getPrefetchStartTimeMs: () => Math.max(pausedUntilMs, retryTimeMs, nextPrefetchTimeMs, getPrefetchCapacityTimeMs()),

    /** Returns the function that records the request's outcome. */
    recordRequest ({ isPrefetch }) {
      const startTimeMs = clock.getNowMs()
      dropExpiredRequests()
      requestTimesMs.push(startTimeMs)
      const isPaced = isPrefetch && requestsPerMinute !== null
      if (isPaced) nextPrefetchTimeMs = startTimeMs + WINDOW_MS / getPrefetchesPerMinute()
      return outcome => recordOutcome({ outcome, startTimeMs })
    }
  }
}
