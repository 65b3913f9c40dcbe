// Reads an account's finished prefetch jobs with their cached records. It never calls the catalogue.

import { PAGE_SIZE } from '@sleevecase/common/limits.js'
import { assertAccountAuthorized } from '../auth/accounts.js'
import { isFallbackEntry } from '../cache/freshness.js'
import { getDate } from '../shared/clock.js'
import { PREFETCH_MAX_IDLE_MS } from './jobs.js'

/** A cursor is the queue's epoch and the last result number. A cursor of another epoch reads from the start. */
export const CURSOR_PATTERN = '^[0-9a-f-]{1,36}_\\d{1,15}$'
const INITIAL_CURSOR = '0_0'

const READ_QUEUE_SQL = `
  SELECT epoch, pending.*, account.has_seller_settings AS "hasSellerSettings"
  FROM prefetch_queues queue JOIN accounts account ON account.id = queue.account_id, (
    SELECT count(*) AS "pendingCount", count(*) FILTER (WHERE resource_type = 'price') AS "pendingPriceCount"
    FROM prefetch_jobs WHERE account_id = $1 AND status = 'pending'
  ) pending WHERE queue.account_id = $1`

// Accounts take turns, so each other account runs at most as many jobs as this one has left.
const COUNT_COMPETING_JOBS_SQL = `
  SELECT count(*) FROM accounts account,
    LATERAL (SELECT FROM prefetch_jobs WHERE account_id = account.id AND status = 'pending' LIMIT $2) job
  WHERE account.id <> $1 AND account.last_request_at > $3`

// The currency is read with the jobs, because one of them may have set it after this request was authenticated.
const READ_FINISHED_JOBS_SQL = `
  SELECT id, release_id AS "releaseId", resource_type AS "resourceType", status, max_age_ms AS "maxAgeMs",
    result_number AS "resultNumber", (SELECT currency FROM accounts WHERE id = $1)
  FROM prefetch_jobs WHERE account_id = $1 AND result_number > $2 ORDER BY result_number LIMIT ${PAGE_SIZE}`

const REOPEN_JOBS_SQL = `
  WITH queue AS (SELECT account_id FROM prefetch_queues WHERE account_id = $1 FOR NO KEY UPDATE)
  UPDATE prefetch_jobs SET status = 'pending', failure_count = 0, finished_at = NULL, result_number = NULL
  WHERE account_id = (SELECT account_id FROM queue) AND id = ANY($2) AND status = 'fetched'`

export function createPrefetchResults ({ database, clock, policy, recordCaches }) {
  /** Returns null for a job that was fetched before the account's currency or seller status changed. */
  async function readResult ({ accountId, job: { releaseId, resourceType, status, maxAgeMs, currency } }) {
    const account = { id: accountId, currency }
    const { entry, isCached, record } = await recordCaches[resourceType].readCachedRecord({ account, releaseId })
    const isFetched = status === 'fetched'
    if (isFetched && !isCached) return null
    const hasResult = isFetched || isFallbackEntry({ entry, maxAgeMs, nowMs: clock.now() })
    if (!hasResult) return { releaseId, resourceType, status: 'failed', data: null }
    return { releaseId, resourceType, status: entry.body ? 'ready' : 'notFound', data: record }
  }

  async function estimateRemainingSeconds ({ accountId, queue }) {
    const { pendingCount, pendingPriceCount, hasSellerSettings } = queue
    if (pendingCount === 0) return 0
    const activeSince = getDate(clock, -PREFETCH_MAX_IDLE_MS)
    const [competingJobs] = await database.query(COUNT_COMPETING_JOBS_SQL, [accountId, pendingCount, activeSince])
    const requestCount = pendingCount + (hasSellerSettings ? pendingPriceCount : 0) + competingJobs.count
    return Math.ceil(requestCount * policy.spacingMs / 1000)
  }

  async function readResults ({ accountId, cursor = INITIAL_CURSOR }) {
    // The count is read first: when it is 0, the following query sees every result.
    const [queue] = await database.query(READ_QUEUE_SQL, [accountId])
    if (!queue) {
      // A revocation deletes the queue, and the app stops polling when no job is pending.
      await assertAccountAuthorized({ query: database.query, accountId })
      return { items: [], nextCursor: INITIAL_CURSOR, pendingCount: 0, estimatedRemainingSeconds: 0 }
    }
    const [epoch, resultNumber] = cursor.split('_')
    const lastResultNumber = epoch === queue.epoch ? Number(resultNumber) : 0
    const jobs = await database.query(READ_FINISHED_JOBS_SQL, [accountId, lastResultNumber])
    const items = await Promise.all(jobs.map(job => readResult({ accountId, job })))
    const outdatedJobIds = jobs.filter((job, index) => items[index] === null).map(job => job.id)
    if (outdatedJobIds.length > 0) {
      await database.query(REOPEN_JOBS_SQL, [accountId, outdatedJobIds])
      return readResults({ accountId, cursor })
    }
    return {
      items,
      nextCursor: `${queue.epoch}_${jobs.at(-1)?.resultNumber ?? lastResultNumber}`,
      pendingCount: queue.pendingCount,
      estimatedRemainingSeconds: await estimateRemainingSeconds({ accountId, queue })
    }
  }

  return { readResults }
}
