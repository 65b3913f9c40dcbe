// The token bucket's thresholds, in proportion to the catalogue's limit.

export const WINDOW_MS = 60_000
/** Allowance for the time between a grant and the call's arrival, and for clock skew between hosts. */
export const WINDOW_MARGIN_MS = 750

export const PRIORITIES = Object.freeze({
  interactive: 'interactive',
  /** Sign-in calls that anyone can cause without an account. */
  anonymous: 'anonymous',
  list: 'list',
  prefetch: 'prefetch'
})

const RESERVE_SHARE = 8 / 60
const BURST_SHARE = 40 / 60
const ANONYMOUS_SHARE = 9 / 60
const RATE_LIMITED_PAUSE_INTERVAL_COUNT = 5
const EXHAUSTED_PAUSE_INTERVAL_COUNT = 2
const MAX_PAUSE_MS = 10 * WINDOW_MS

export function createPolicy ({ requestsPerMinute }) {
  const backgroundLimit = requestsPerMinute - Math.round(requestsPerMinute * RESERVE_SHARE)
  const anonymousLimit = Math.max(Math.floor(requestsPerMinute * ANONYMOUS_SHARE), 1)
  const anonymousBurstLimit = Math.ceil(anonymousLimit / 3)
  return {
    limit: requestsPerMinute,
    backgroundLimit,
    burstLimit: Math.round(requestsPerMinute * BURST_SHARE),
    accountInteractiveLimit: Math.ceil(requestsPerMinute / 2),
    anonymousLimit,
    anonymousBurstLimit,
    // After a burst, the remaining tokens last for the whole window, so a new caller never finds them all spent.
    anonymousSpacingMs: (WINDOW_MS + WINDOW_MARGIN_MS) / (anonymousLimit - anonymousBurstLimit + 1),
    prefetchMinimum: Math.ceil(requestsPerMinute / 10),
    tokenIntervalMs: WINDOW_MS / requestsPerMinute,
    spacingMs: (WINDOW_MS + WINDOW_MARGIN_MS) / backgroundLimit
  }
}

/**
 * Returns how long a catalogue response stops all calls (`pauseMs`) and background calls (`backgroundPauseMs`).
 * The three header values are NaN when absent. `remainingCount` can lag by one.
 */
export function getPauseDurations ({ policy, status, retryAfterMs, remainingCount, reportedLimit }) {
  if (status === 429) {
    const defaultPauseMs = RATE_LIMITED_PAUSE_INTERVAL_COUNT * policy.tokenIntervalMs
    const pauseMs = retryAfterMs >= 0 ? Math.min(retryAfterMs, MAX_PAUSE_MS) : defaultPauseMs
    return { pauseMs, backgroundPauseMs: 0 }
  }
  const missingShare = RESERVE_SHARE - Math.max(remainingCount, 0) / (reportedLimit || policy.limit)
  return {
    pauseMs: remainingCount <= 1 ? EXHAUSTED_PAUSE_INTERVAL_COUNT * policy.tokenIntervalMs : 0,
    backgroundPauseMs: missingShare > 0 ? Math.round(missingShare * WINDOW_MS) : 0
  }
}
