// Leases and settles prefetch jobs. A job stays pending while it is leased, so it runs again if its process dies.

import { DAY_MS, MAX_CLOCK_SKEW_MS } from '@sleevecase/common/cache-ages.js'
import { ACCOUNT_COLUMNS } from '../auth/accounts.js'
import { getDate } from '../shared/clock.js'
import { getMaxRetryDelayMs } from './retries.js'

export const JOB_LEASE_MS = 60_000
/** Jobs run for this long after the account's last request. */
export const PREFETCH_MAX_IDLE_MS = 7 * DAY_MS

/** Selects the position after the last pending job of account $1 and class $2. */
export const END_POSITION_SQL = `
  SELECT coalesce(max(position) + 1, 0) AS position FROM prefetch_jobs
  WHERE account_id = $1 AND job_class = $2 AND status = 'pending'`

// No lease or retry delay ends after $4, unless a clock that was ahead has set it.
const NEXT_JOB_SQL = `
  SELECT id FROM prefetch_jobs
  WHERE account_id = backlog.account_id AND job_class = $6 AND status = 'pending'
    AND (available_at <= $1 OR available_at > $4)
  ORDER BY position, id LIMIT 1`

const LEASE_JOB_SQL = `
  WITH backlog AS (
    UPDATE prefetch_backlogs SET turn_number = nextval('prefetch_turn_numbers') WHERE job_class = $6 AND account_id = (
      SELECT backlog.account_id FROM prefetch_backlogs backlog JOIN accounts account ON account.id = backlog.account_id,
        LATERAL (${NEXT_JOB_SQL}) next_job
      WHERE backlog.job_class = $6 AND backlog.job_count > 0
        AND account.last_request_at > $2 AND account.encrypted_credentials <> ALL($5)
      ORDER BY backlog.turn_number LIMIT 1
    ) RETURNING account_id
  )
  UPDATE prefetch_jobs job SET available_at = $3 FROM accounts account
  WHERE job.id = (SELECT next_job.id FROM backlog, LATERAL (${NEXT_JOB_SQL} FOR UPDATE SKIP LOCKED) next_job)
    AND account.id = job.account_id
  RETURNING job.id AS "jobId", job.release_id AS "releaseId", job.resource_type AS "resourceType",
    job.max_age_ms AS "maxAgeMs", job.failure_count AS "failureCount", job.failed_run_count AS "failedRunCount",
    ${ACCOUNT_COLUMNS}`

// A job whose max_age_ms was lowered during the lease stays pending, because its result may be too old.
const FINISH_JOB_SQL = `
  WITH queue AS (
    UPDATE prefetch_queues SET result_count = result_count + 1 WHERE account_id = $1 RETURNING result_count
  )
  UPDATE prefetch_jobs SET status = $3, finished_at = $4, result_number = queue.result_count,
    failed_run_count = $6, available_at = $7
  FROM queue WHERE id = $2 AND finished_at IS NULL AND max_age_ms = $5`

const RETRY_JOB_SQL = `
  UPDATE prefetch_jobs SET position = (${END_POSITION_SQL}), available_at = $4, failure_count = $5 WHERE id = $3`

const END_LEASE_SQL = "UPDATE prefetch_jobs SET available_at = 'epoch' WHERE id = $1"
const RESTORE_TURN_SQL = 'UPDATE prefetch_backlogs SET turn_number = 0 WHERE account_id = $1 AND job_class = $2'

export function createPrefetchJobs ({ database, clock, policy }) {
  const maxDelayMs = Math.max(JOB_LEASE_MS + MAX_CLOCK_SKEW_MS, getMaxRetryDelayMs(policy))
  const excludedCredentialsByAccountId = new Map()

  /** Without a delay, the result is in the past on every clock. */
  function getAvailableDate (delayMs) {
    return delayMs === 0 ? new Date(0) : getDate(clock, delayMs)
  }

  /** Returns the first available job of the account that `jobClass` served longest ago, or null. */
  async function leaseJob (jobClass) {
    const activeSince = getDate(clock, -PREFETCH_MAX_IDLE_MS)
    const leasedUntil = getDate(clock, JOB_LEASE_MS)
    const dates = [getDate(clock), activeSince, leasedUntil, getDate(clock, maxDelayMs)]
    const excludedCredentials = [...excludedCredentialsByAccountId.values()]
    const [row] = await database.query(LEASE_JOB_SQL, [...dates, excludedCredentials, jobClass])
    if (!row) return null
    const { jobId, releaseId, resourceType, maxAgeMs, failureCount, failedRunCount, ...account } = row
    return { id: jobId, jobClass, releaseId, resourceType, maxAgeMs, failureCount, failedRunCount, account }
  }

  /** Leaves the account's jobs to other processes until a sign-in replaces the credentials that failed here. */
  function excludeCredentials ({ id, encryptedCredentials }) {
    excludedCredentialsByAccountId.set(id, encryptedCredentials)
  }

  /** Publishes the job's result. */
  async function finishJob ({ job, status, failedRunCount, rerunDelayMs }) {
    const resultValues = [job.account.id, job.id, status, getDate(clock), job.maxAgeMs]
    await database.query(FINISH_JOB_SQL, [...resultValues, failedRunCount, getAvailableDate(rerunDelayMs)])
  }

  function completeJob (job) {
    return finishJob({ job, status: 'fetched', failedRunCount: 0, rerunDelayMs: 0 })
  }

  function failJob ({ job, rerunDelayMs }) {
    return finishJob({ job, status: 'failed', failedRunCount: job.failedRunCount + 1, rerunDelayMs })
  }

  /** Moves the job behind the account's untried ones, so that an outage does not use up the attempts of a few. */
  async function retryJob ({ job, delayMs, failureCount }) {
    await database.query(RETRY_JOB_SQL, [job.account.id, job.jobClass, job.id, getAvailableDate(delayMs), failureCount])
  }

  /** As retryJob, but starts a new lease and does not count the attempt. */
  function deferJob (job) {
    return retryJob({ job, delayMs: JOB_LEASE_MS, failureCount: job.failureCount })
  }

  async function endLease (job) {
    await database.query(END_LEASE_SQL, [job.id])
  }

  /** Serves the job's account next in the job's class. */
  async function restoreTurn (job) {
    await database.query(RESTORE_TURN_SQL, [job.account.id, job.jobClass])
  }

  return { leaseJob, excludeCredentials, completeJob, failJob, retryJob, deferJob, endLease, restoreTurn }
}
