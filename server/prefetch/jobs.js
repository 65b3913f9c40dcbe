// Leases and settles prefetch jobs. A job stays pending while it is leased, so it runs again if its process dies.

import { DAY_MS } from '@sleevecase/common/cache-ages.js'
import { ACCOUNT_COLUMNS } from '../auth/accounts.js'
import { getDate } from '../shared/clock.js'
import { RARITY_STAGE } from './queue.js'

export const JOB_LEASE_MS = 60_000
/** Jobs run for this long after the account's last request. */
export const PREFETCH_MAX_IDLE_MS = 7 * DAY_MS

const NEXT_JOB_SQL = `
  SELECT id FROM prefetch_jobs WHERE account_id = queue.account_id AND status = 'pending' AND available_at <= $1
  ORDER BY stage, sort_key LIMIT 1`

const LEASE_JOB_SQL = `
  WITH queue AS (
    UPDATE prefetch_queues SET turn_number = nextval('prefetch_turn_numbers') WHERE account_id = (
      SELECT queue.account_id FROM prefetch_queues queue JOIN accounts account ON account.id = queue.account_id,
        LATERAL (${NEXT_JOB_SQL}) next_job
      WHERE account.last_request_at > $2 ORDER BY queue.turn_number LIMIT 1
    ) RETURNING account_id
  )
  UPDATE prefetch_jobs job SET available_at = $3 FROM accounts account
  WHERE job.id = (SELECT next_job.id FROM queue, LATERAL (${NEXT_JOB_SQL} FOR UPDATE SKIP LOCKED) next_job)
    AND account.id = job.account_id
  RETURNING job.id AS "jobId", job.release_id AS "releaseId", job.resource_type AS "resourceType",
    job.max_age_ms AS "maxAgeMs", job.failure_count AS "failureCount", ${ACCOUNT_COLUMNS}`

// A job whose max_age_ms was lowered during the lease stays pending, because its result may be too old.
const FINISH_JOB_SQL = `
  WITH queue AS (
    UPDATE prefetch_queues SET result_count = result_count + 1, turn_number = CASE WHEN $5 THEN turn_number ELSE 0 END
    WHERE account_id = $1 RETURNING result_count
  )
  UPDATE prefetch_jobs SET status = $3, finished_at = $4, result_number = queue.result_count
  FROM queue WHERE id = $2 AND finished_at IS NULL AND max_age_ms = $6`

const SORT_PRICE_JOB_SQL = `
  UPDATE prefetch_jobs SET sort_key = $3::real
  WHERE account_id = $1 AND release_id = $2 AND resource_type = 'price' AND stage = ${RARITY_STAGE}`

const RESCHEDULE_JOB_SQL = 'UPDATE prefetch_jobs SET available_at = $2, failure_count = $3 WHERE id = $1'

export function createPrefetchJobs ({ database, clock }) {
  /** Returns the first available job of the account that was served longest ago, or null. */
  async function leaseJob () {
    const activeSince = getDate(clock, -PREFETCH_MAX_IDLE_MS)
    const leasedUntil = getDate(clock, JOB_LEASE_MS)
    const [row] = await database.query(LEASE_JOB_SQL, [getDate(clock), activeSince, leasedUntil])
    if (!row) return null
    const { jobId, releaseId, resourceType, maxAgeMs, failureCount, ...account } = row
    return { id: jobId, releaseId, resourceType, maxAgeMs, failureCount, account }
  }

  /** Publishes the job's result. An account whose job cost no catalogue call is served again next. */
  async function finishJob ({ job, status, hasCalledCatalogue }) {
    const finishedAt = getDate(clock)
    await database.query(FINISH_JOB_SQL, [job.account.id, job.id, status, finishedAt, hasCalledCatalogue, job.maxAgeMs])
  }

  /** Moves the release's owned price job, if there is one, to its position in the rarity order. */
  async function sortPriceJob ({ account, releaseId, rarityScore }) {
    await database.query(SORT_PRICE_JOB_SQL, [account.id, releaseId, rarityScore])
  }

  async function rescheduleJob ({ job, delayMs = 0, failureCount = job.failureCount }) {
    await database.query(RESCHEDULE_JOB_SQL, [job.id, getDate(clock, delayMs), failureCount])
  }

  return { leaseJob, finishJob, sortPriceJob, rescheduleJob }
}
