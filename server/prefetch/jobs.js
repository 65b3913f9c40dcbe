// Leases and settles prefetch jobs. A job stays pending while it is leased, so it runs again if its process dies.

import { DAY_MS, MAX_CLOCK_SKEW_MS } from '@sleevecase/common/cache-ages.js'
import { ACCOUNT_COLUMNS } from '../auth/accounts.js'
import { getDate } from '../shared/clock.js'
import { RARITY_STAGE } from './queue.js'
import { getMaxRetryDelayMs } from './retries.js'

export const JOB_LEASE_MS = 60_000
/** Jobs run for this long after the account's last request. */
export const PREFETCH_MAX_IDLE_MS = 7 * DAY_MS

// No lease or retry delay ends after $4, unless a clock that was ahead has set it.
const NEXT_JOB_SQL = `
  SELECT id FROM prefetch_jobs
  WHERE account_id = queue.account_id AND status = 'pending' AND (available_at <= $1 OR available_at > $4)
  ORDER BY stage, failure_count, sort_key LIMIT 1`

const LEASE_JOB_SQL = `
  WITH queue AS (
    UPDATE prefetch_queues SET turn_number = nextval('prefetch_turn_numbers') WHERE account_id = (
      SELECT queue.account_id FROM prefetch_queues queue JOIN accounts account ON account.id = queue.account_id,
        LATERAL (${NEXT_JOB_SQL}) next_job
      WHERE account.last_request_at > $2 AND account.encrypted_credentials <> ALL($5)
      ORDER BY queue.turn_number LIMIT 1
    ) RETURNING account_id
  )
  UPDATE prefetch_jobs job SET available_at = $3 FROM accounts account
  WHERE job.id = (SELECT next_job.id FROM queue, LATERAL (${NEXT_JOB_SQL} FOR UPDATE SKIP LOCKED) next_job)
    AND account.id = job.account_id
  RETURNING job.id AS "jobId", job.release_id AS "releaseId", job.resource_type AS "resourceType",
    job.max_age_ms AS "maxAgeMs", job.failure_count AS "failureCount", job.failed_run_count AS "failedRunCount",
    ${ACCOUNT_COLUMNS}`

// A job whose max_age_ms was lowered during the lease stays pending, because its result may be too old.
const FINISH_JOB_SQL = `
  WITH queue AS (
    UPDATE prefetch_queues SET result_count = result_count + 1, turn_number = CASE WHEN $5 THEN turn_number ELSE 0 END
    WHERE account_id = $1 RETURNING result_count
  )
  UPDATE prefetch_jobs SET status = $3, finished_at = $4, result_number = queue.result_count,
    failed_run_count = $7, available_at = $8
  FROM queue WHERE id = $2 AND finished_at IS NULL AND max_age_ms = $6`

const SORT_PRICE_JOB_SQL = `
  UPDATE prefetch_jobs SET sort_key = $3::real
  WHERE account_id = $1 AND release_id = $2 AND resource_type = 'price' AND stage = ${RARITY_STAGE}`

const RESCHEDULE_JOB_SQL = 'UPDATE prefetch_jobs SET available_at = $2, failure_count = $3 WHERE id = $1'

export function createPrefetchJobs ({ database, clock, policy }) {
  const maxDelayMs = Math.max(JOB_LEASE_MS + MAX_CLOCK_SKEW_MS, getMaxRetryDelayMs(policy))
  const excludedCredentialsByAccountId = new Map()

  /** Without a delay, the result is in the past on every clock. */
  function getAvailableDate (delayMs) {
    return delayMs === 0 ? new Date(0) : getDate(clock, delayMs)
  }

  /** Returns the first available job of the account that was served longest ago, or null. */
  async function leaseJob () {
    const activeSince = getDate(clock, -PREFETCH_MAX_IDLE_MS)
    const leasedUntil = getDate(clock, JOB_LEASE_MS)
    const excludedCredentials = [...excludedCredentialsByAccountId.values()]
    const parameters = [getDate(clock), activeSince, leasedUntil, getDate(clock, maxDelayMs), excludedCredentials]
    const [row] = await database.query(LEASE_JOB_SQL, parameters)
    if (!row) return null
    const { jobId, releaseId, resourceType, maxAgeMs, failureCount, failedRunCount, ...account } = row
    return { id: jobId, releaseId, resourceType, maxAgeMs, failureCount, failedRunCount, account }
  }

  /** Leaves the account's jobs to other processes until a sign-in replaces the credentials that failed here. */
  function excludeCredentials ({ id, encryptedCredentials }) {
    excludedCredentialsByAccountId.set(id, encryptedCredentials)
  }

  /** Publishes the job's result. An account whose job cost no catalogue call is served again next. */
  async function finishJob ({ job, status, hasCalledCatalogue, failedRunCount, rerunDelayMs }) {
    const resultValues = [job.account.id, job.id, status, getDate(clock), hasCalledCatalogue, job.maxAgeMs]
    await database.query(FINISH_JOB_SQL, [...resultValues, failedRunCount, getAvailableDate(rerunDelayMs)])
  }

  function completeJob ({ job, hasCalledCatalogue }) {
    return finishJob({ job, status: 'fetched', hasCalledCatalogue, failedRunCount: 0, rerunDelayMs: 0 })
  }

  function failJob ({ job, rerunDelayMs }) {
    const failedRunCount = job.failedRunCount + 1
    return finishJob({ job, status: 'failed', hasCalledCatalogue: true, failedRunCount, rerunDelayMs })
  }

  /** Moves the release's owned price job, if there is one, to its position in the rarity order. */
  async function sortPriceJob ({ account, releaseId, rarityScore }) {
    await database.query(SORT_PRICE_JOB_SQL, [account.id, releaseId, rarityScore])
  }

  async function rescheduleJob ({ job, delayMs = 0, failureCount = job.failureCount }) {
    await database.query(RESCHEDULE_JOB_SQL, [job.id, getAvailableDate(delayMs), failureCount])
  }

  return { leaseJob, excludeCredentials, completeJob, failJob, sortPriceJob, rescheduleJob }
}
