// Decides what follows a job's failed attempt. Only a failure that concerns the job itself can end it as `failed`.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { DeadlineError } from '../catalogue/client.js'
import { OutageError } from '../catalogue/responses.js'

const MAX_FAILURE_COUNT = 5
// Delays are counted in token intervals, which are seconds at the catalogue's real limit.
const FIRST_RETRY_INTERVAL_COUNT = 30
const FIRST_RERUN_INTERVAL_COUNT = 60
const MAX_RERUN_INTERVAL_COUNT = 24 * 60 * 60
const DEFAULT_WAIT_MS = 1000
const WAIT_ERROR_CODES = [ERROR_CODES.catalogueBusy, ERROR_CODES.rateLimited, ERROR_CODES.databaseUnavailable]

function getRetryDelayMs ({ policy, failureCount }) {
  return FIRST_RETRY_INTERVAL_COUNT * 2 ** (failureCount - 1) * policy.tokenIntervalMs
}

export function getMaxRetryDelayMs (policy) {
  return getRetryDelayMs({ policy, failureCount: MAX_FAILURE_COUNT - 1 })
}

/** Returns for how long queuing `job` makes no attempt after its current run has failed. */
function getRerunDelayMs ({ policy, job: { failedRunCount } }) {
  if (failedRunCount === 0) return 0
  const intervalCount = Math.min(FIRST_RERUN_INTERVAL_COUNT * 4 ** (failedRunCount - 1), MAX_RERUN_INTERVAL_COUNT)
  return intervalCount * policy.tokenIntervalMs
}

export function createRetries ({ logger, policy, backoff, prefetchJobs, profileApi, createJobContext }) {
  function countFailure (job) {
    const failureCount = job.failureCount + 1
    if (failureCount >= MAX_FAILURE_COUNT) {
      return prefetchJobs.failJob({ job, rerunDelayMs: getRerunDelayMs({ policy, job }) })
    }
    return prefetchJobs.retryJob({ job, failureCount, delayMs: getRetryDelayMs({ policy, failureCount }) })
  }

  // The check has its own deadline, because the job may have spent most of its own waiting for a token.
  function isCatalogueAvailable (job) {
    return profileApi.fetchIdentity({ context: createJobContext(job) }).then(() => true, () => false)
  }

  // Consecutive first failures suggest an outage. A repeated failure does so only when another route fails too.
  async function handleCatalogueFailure ({ job, error }) {
    const isFirstFailure = job.failureCount === 0
    if (isFirstFailure) backoff.recordFailure()
    if (isFirstFailure || !(error instanceof OutageError)) return countFailure(job)
    await prefetchJobs.deferJob(job)
    if (await isCatalogueAvailable(job)) return countFailure(job)
    backoff.recordFailure()
    return prefetchJobs.endLease(job)
  }

  async function handleJobError ({ context, job, error }) {
    if (context.signal.aborted || error instanceof DeadlineError || WAIT_ERROR_CODES.includes(error.code)) {
      backoff.pauseJobs(error.retryAfterMs ?? DEFAULT_WAIT_MS)
      await prefetchJobs.endLease(job)
      return prefetchJobs.restoreTurn(job)
    }
    if (error.code === ERROR_CODES.unauthorized) {
      prefetchJobs.excludeCredentials(job.account)
      return prefetchJobs.endLease(job)
    }
    logger.warn({ err: error }, 'Prefetch attempt failed')
    return handleCatalogueFailure({ job, error })
  }

  return { handleJobError }
}
