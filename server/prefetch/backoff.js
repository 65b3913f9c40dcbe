// Pauses one set of workers: for a time that the token bucket names, or increasingly while jobs keep failing.

// A few failures in a row can be a coincidence.
const TOLERATED_FAILURE_COUNT = 3
const MAX_PAUSE_INTERVAL_COUNT = 60

export function createBackoff ({ clock, policy }) {
  let failureCount = 0
  let pause = { startMs: 0, endMs: 0 }

  /** A pause that began in the future is over, because the clock has been set back since. */
  function getRemainingMs () {
    const nowMs = clock.now()
    return nowMs < pause.startMs ? 0 : Math.max(Math.ceil(pause.endMs - nowMs), 0)
  }

  function pauseJobs (durationMs) {
    const startMs = clock.now()
    pause = { startMs, endMs: startMs + Math.max(durationMs, getRemainingMs()) }
  }

  function isFailing () {
    return failureCount > TOLERATED_FAILURE_COUNT
  }

  function recordFailure () {
    failureCount++
    if (!isFailing()) return
    const intervalCount = Math.min(2 ** (failureCount - TOLERATED_FAILURE_COUNT), MAX_PAUSE_INTERVAL_COUNT)
    pauseJobs(intervalCount * policy.tokenIntervalMs)
  }

  function recordSuccess () {
    failureCount = 0
  }

  return { getRemainingMs, pauseJobs, isFailing, recordFailure, recordSuccess }
}
