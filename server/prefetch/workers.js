// Runs prefetch jobs in the background, a few at a time. The token bucket sets the pace.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { getRarityScore } from '@sleevecase/common/rarity.js'
import { createCallContext } from '../catalogue/call-context.js'
import { PRIORITIES } from '../rate-limit/policy.js'
import { createBackgroundLoop } from '../shared/background-loop.js'
import { JOB_LEASE_MS } from './jobs.js'

const POLL_INTERVAL_MS = 1000
const JOB_DEADLINE_MS = JOB_LEASE_MS - 5000
const MAX_FAILURE_COUNT = 5
const FIRST_RETRY_INTERVAL_COUNT = 30
const MIN_CONCURRENCY = 3
const MAX_CONCURRENCY = 8
// These errors say nothing about the job, so they do not count toward MAX_FAILURE_COUNT.
const WAIT_ERROR_CODES = [ERROR_CODES.catalogueBusy, ERROR_CODES.rateLimited, ERROR_CODES.databaseUnavailable]

export function createPrefetchWorkers ({ clock, logger, policy, prefetchJobs, recordCaches }) {
  const concurrency = Math.min(Math.max(Math.ceil(1000 / policy.spacingMs), MIN_CONCURRENCY), MAX_CONCURRENCY)
  const activeRuns = new Set()
  const stopController = new AbortController()
  const { signal } = stopController
  const loop = createBackgroundLoop({ clock, runCycle })
  let resumeAtMs = 0

  function logError (error) {
    logger.warn({ err: error }, 'Prefetch failed')
  }

  async function handleJobError ({ job, error }) {
    if (signal.aborted || WAIT_ERROR_CODES.includes(error.code)) {
      resumeAtMs = clock.now() + (error.retryAfterMs ?? POLL_INTERVAL_MS)
      return prefetchJobs.rescheduleJob({ job })
    }
    logError(error)
    const failureCount = job.failureCount + 1
    if (failureCount >= MAX_FAILURE_COUNT) {
      return prefetchJobs.finishJob({ job, status: 'failed', hasCalledCatalogue: true })
    }
    const delayMs = FIRST_RETRY_INTERVAL_COUNT * policy.tokenIntervalMs * 2 ** job.failureCount
    return prefetchJobs.rescheduleJob({ job, delayMs, failureCount })
  }

  async function runJob (job) {
    const { account, releaseId, resourceType, maxAgeMs } = job
    const deadlineMs = clock.now() + JOB_DEADLINE_MS
    const context = createCallContext({ account, priority: PRIORITIES.prefetch, deadlineMs, signal })
    try {
      const record = await recordCaches[resourceType].getFreshRecord({ context, releaseId, maxAgeMs })
      const rarityScore = resourceType === 'detail' && record ? getRarityScore(record) : null
      if (rarityScore !== null) await prefetchJobs.sortPriceJob({ account, releaseId, rarityScore })
      await prefetchJobs.finishJob({ job, status: 'fetched', hasCalledCatalogue: context.callCount > 0 })
    } catch (error) {
      await handleJobError({ job, error })
    }
  }

  async function runCycle () {
    while (activeRuns.size < concurrency && !signal.aborted) {
      if (resumeAtMs > clock.now()) return Math.ceil(resumeAtMs - clock.now())
      const job = await prefetchJobs.leaseJob().catch(logError)
      if (!job) return POLL_INTERVAL_MS
      const activeRun = runJob(job).catch(logError).finally(() => {
        activeRuns.delete(activeRun)
        loop.requestCycle()
      })
      activeRuns.add(activeRun)
    }
    return null
  }

  /** Resolves once every unfinished job of this process is available to the others again. */
  async function stop () {
    stopController.abort()
    await loop.stop()
    await Promise.all(activeRuns)
  }

  return { pollJobs: loop.requestCycle, stop }
}
