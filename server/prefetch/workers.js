// Runs the prefetch jobs of one class, a few at a time. The token bucket sets the pace and the share of each class.

import { createCallContext } from '../catalogue/call-context.js'
import { createBackgroundLoop } from '../shared/background-loop.js'
import { createBackoff } from './backoff.js'
import { JOB_LEASE_MS } from './jobs.js'
import { createRetries } from './retries.js'

// Queuing starts the workers at once. A poll finds the rest, such as due retries and the jobs of other processes.
const TOKEN_INTERVALS_PER_POLL = 5
const MIN_POLL_INTERVAL_MS = 1000
const JOB_DEADLINE_MS = JOB_LEASE_MS - 5000
const MIN_CONCURRENCY = 3
const MAX_CONCURRENCY = 8

export function createPrefetchWorkers ({ clock, logger, policy, prefetchJobs, recordCaches, profileApi, jobClass }) {
  const concurrency = Math.min(Math.max(Math.ceil(1000 / policy.spacingMs), MIN_CONCURRENCY), MAX_CONCURRENCY)
  const pollIntervalMs = Math.max(TOKEN_INTERVALS_PER_POLL * policy.tokenIntervalMs, MIN_POLL_INTERVAL_MS)
  const activeRuns = new Set()
  const stopController = new AbortController()
  const { signal } = stopController
  const loop = createBackgroundLoop({ clock, runCycle })
  const backoff = createBackoff({ clock, policy })
  const { handleJobError } = createRetries({ logger, policy, backoff, prefetchJobs, profileApi, createJobContext })
  const hasCapacity = () => activeRuns.size < (backoff.isFailing() ? 1 : concurrency)

  function logError (error) {
    logger.warn({ err: error }, 'Prefetch failed')
  }

  function createJobContext ({ account }) {
    const deadlineMs = clock.now() + JOB_DEADLINE_MS
    // Accounts took turns for the lease, so all jobs are one caller to the bucket, which serves them as they arrive.
    return createCallContext({ account, callerId: jobClass, priority: jobClass, deadlineMs, signal })
  }

  async function runJob (job) {
    const { releaseId, resourceType, maxAgeMs } = job
    const context = createJobContext(job)
    try {
      await recordCaches[resourceType].getFreshRecord({ context, releaseId, maxAgeMs })
      if (context.callCount > 0) backoff.recordSuccess()
      else await prefetchJobs.restoreTurn(job)
      await prefetchJobs.completeJob(job)
    } catch (error) {
      await handleJobError({ context, job, error })
    }
  }

  async function runCycle () {
    while (hasCapacity() && !signal.aborted) {
      const pauseMs = backoff.getRemainingMs()
      if (pauseMs > 0) return pauseMs
      const job = await prefetchJobs.leaseJob(jobClass).catch(logError)
      if (!job) return pollIntervalMs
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
