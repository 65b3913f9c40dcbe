// The token bucket's thresholds, in proportion to the catalogue's limit.

export const WINDOW_MS = 60_000
/** Allowance for the time between a grant and the call's arrival, and for clock skew between hosts. */
export const WINDOW_MARGIN_MS = 750

export const PRIORITIES = Object.freeze({
  interactive: 'interactive',
  /** Sign-in calls that anyone can cause without an account. */
  anonymous: 'anonymous',
  /** List pages, and the requests that ask for it: bulk writes and background lookups. */
  list: 'list',
  /** List calls of an account that has made many of them recently. Only the scheduler assigns this priority. */
  bulk: 'bulk',
  /** Prefetch of a value that the phone lacks. */
  missing: 'missing',
  /** Prefetch of a value of which the phone holds an older version. */
  refresh: 'refresh'
})

/** The class of a prefetch job is also the priority of its calls. */
export const JOB_CLASSES = Object.freeze([PRIORITIES.missing, PRIORITIES.refresh])

// These ratios hold while both sides have calls waiting.
export const MISSING_TOKENS_PER_REFRESH = 4
export const PREFETCH_TOKENS_PER_BULK_TURN = 2

const RESERVE_SHARE = 8 / 60
const BURST_SHARE = 40 / 60
const ANONYMOUS_SHARE = 9 / 60
const RATE_LIMITED_PAUSE_INTERVAL_COUNT = 5
const EXHAUSTED_PAUSE_INTERVAL_COUNT = 2
const MAX_PAUSE_MS = 10 * WINDOW_MS
// The requests of a first sync of about 3,000 items.
const SIGN_IN_PAUSE_TOKEN_COUNT = 40
const MAX_SIGN_IN_PAUSE_SHARE = 0.04

export function isPrefetchPriority (priority) {
  return JOB_CLASSES.includes(priority)
}

export function createPolicy ({ requestsPerMinute }) {
  const backgroundLimit = requestsPerMinute - Math.round(requestsPerMinute * RESERVE_SHARE)
  const anonymousLimit = Math.max(Math.floor(requestsPerMinute * ANONYMOUS_SHARE), 1)
  const anonymousBurstLimit = Math.ceil(anonymousLimit / 3)
  const spacingMs = (WINDOW_MS + WINDOW_MARGIN_MS) / backgroundLimit
  const signInPauseMs = SIGN_IN_PAUSE_TOKEN_COUNT * spacingMs
  return {
    limit: requestsPerMinute,
    backgroundLimit,
    burstLimit: Math.round(requestsPerMinute * BURST_SHARE),
    accountInteractiveLimit: Math.ceil(requestsPerMinute / 2),
    accountListLimit: requestsPerMinute,
    anonymousLimit,
    anonymousBurstLimit,
    // After a burst, the remaining tokens last for the whole window, so a new caller never finds them all spent.
    anonymousSpacingMs: (WINDOW_MS + WINDOW_MARGIN_MS) / (anonymousLimit - anonymousBurstLimit + 1),
    prefetchMinimum: Math.ceil(requestsPerMinute / 10),
    tokenIntervalMs: WINDOW_MS / requestsPerMinute,
    spacingMs,
    signInPauseMs,
    signInPauseIntervalMs: signInPauseMs / MAX_SIGN_IN_PAUSE_SHARE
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
