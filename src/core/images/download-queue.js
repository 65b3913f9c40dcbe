// Runs image downloads within the host's limit: visible images first, then prefetch. Each failed URL has a backoff.

import { getBackoffDelayMs } from '#core/runtime/effects.js'

const MAX_DOWNLOAD_COUNT = 5
// Lower, so that a visible image never waits for a stalled prefetch.
const MAX_PREFETCH_DOWNLOAD_COUNT = 3
const RETRY_BACKOFFS_BY_OUTCOME = {
  failed: { baseDelayMs: 1000, maxDelayMs: 60_000 },
  rejected: { baseDelayMs: 60_000, maxDelayMs: 60 * 60_000 }
}

/** `getVisibleUrls` and `getPrefetchUrls` return the uncached URLs that may be downloaded now, most urgent first. */
export function createDownloadQueue ({ clock, hostLimiter, getVisibleUrls, getPrefetchUrls, downloadImage, onSettle }) {
  const abortControllers = new Map()
  const failures = new Map()
  let timer

  /** Returns the first URL that can start now, or else the one that can start soonest. */
  function findCandidate ({ urls, earliestTimeMs, maxDownloadCount }) {
    let candidate = { startTimeMs: Infinity }
    if (abortControllers.size >= (hostLimiter.isRateLimited() ? 1 : maxDownloadCount)) return candidate
    const bestTimeMs = Math.max(earliestTimeMs, clock.getNowMs())
    for (const url of urls) {
      if (abortControllers.has(url)) continue
      const startTimeMs = Math.max(bestTimeMs, failures.get(url)?.retryTimeMs ?? 0)
      if (startTimeMs < candidate.startTimeMs) candidate = { url, startTimeMs }
      if (startTimeMs === bestTimeMs) break
    }
    return candidate
  }

  function recordFailure ({ url, outcome }) {
    const retryIndex = failures.get(url)?.attemptCount ?? 0
    const delayMs = getBackoffDelayMs({ ...RETRY_BACKOFFS_BY_OUTCOME[outcome], retryIndex })
    failures.set(url, { attemptCount: retryIndex + 1, retryTimeMs: clock.getNowMs() + delayMs })
  }

  async function runDownload ({ url, isPrefetch }) {
    const abortController = new AbortController()
    abortControllers.set(url, abortController)
    const recordOutcome = hostLimiter.recordRequest({ isPrefetch })
    const outcome = await downloadImage({ url, signal: abortController.signal })
    abortControllers.delete(url)
    recordOutcome(outcome)
    if (outcome === 'stored') failures.delete(url)
    if (outcome in RETRY_BACKOFFS_BY_OUTCOME) recordFailure({ url, outcome })
    onSettle(url)
    startDownloads()
  }

  function startDownloads () {
    clock.clearTimeout(timer)
    const visible = findCandidate({
      urls: getVisibleUrls(),
      earliestTimeMs: hostLimiter.getVisibleStartTimeMs(),
      maxDownloadCount: MAX_DOWNLOAD_COUNT
    })
    const prefetch = findCandidate({
      urls: getPrefetchUrls(),
      earliestTimeMs: hostLimiter.getPrefetchStartTimeMs(),
      maxDownloadCount: MAX_PREFETCH_DOWNLOAD_COUNT
    })
    const isPrefetch = prefetch.startTimeMs < visible.startTimeMs
    const { url, startTimeMs } = isPrefetch ? prefetch : visible
    if (startTimeMs <= clock.getNowMs()) {
      runDownload({ url, isPrefetch })
      startDownloads()
    } else if (startTimeMs !== Infinity) {
      timer = clock.setTimeout(startDownloads, Math.ceil(startTimeMs - clock.getNowMs()))
    }
  }

  return {
    startDownloads,
    hasFailed: url => failures.has(url),

    /** Returns 'rateLimited' or 'failed' when a backoff applies to every URL of the Set `urls`, and otherwise null. */
    getBackoffReason (urls) {
      if (hostLimiter.isRateLimited()) return 'rateLimited'
      const hasEveryUrlFailed = urls.size <= failures.size && [...urls].every(url => failures.has(url))
      return hasEveryUrlFailed || hostLimiter.isFailing() ? 'failed' : null
    },

    clearFailures () {
      failures.clear()
      hostLimiter.clearFailures()
    },

    /** An aborted download counts as running until it settles, so that two downloads never write the same file. */
    abortDownloads () {
      for (const abortController of abortControllers.values()) abortController.abort()
    }
  }
}
