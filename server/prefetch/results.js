// Reads an account's finished prefetch jobs with their cached records. It never calls the catalogue.

import { PAGE_SIZE } from '@sleevecase/common/limits.js'
import { assertAccountAuthorized } from '../auth/accounts.js'
import { isFallbackEntry } from '../cache/freshness.js'
import { getDate } from '../shared/clock.js'
import { getQueueCounts, READ_ACCOUNT_BACKLOGS_SQL, summarizeBacklogs } from './backlogs.js'

/** A cursor is the queue's epoch and the last result number. A cursor of another epoch reads from the start. */
export const CURSOR_PATTERN = '^[0-9a-f-]{1,36}_\\d{1,15}$'
const INITIAL_CURSOR = '0_0'

const READ_QUEUE_SQL = `
  SELECT epoch, backlog.* FROM prefetch_queues, (${READ_ACCOUNT_BACKLOGS_SQL}) backlog WHERE account_id = $1`

// The currency is read with the jobs, because one of them may have set it after this request was authenticated.
const READ_FINISHED_JOBS_SQL = `
  SELECT id, release_id AS "releaseId", resource_type AS "resourceType", status, max_age_ms AS "maxAgeMs",
    result_number AS "resultNumber", (SELECT currency FROM accounts WHERE id = $1)
  FROM prefetch_jobs WHERE account_id = $1 AND result_number > $2 ORDER BY result_number LIMIT ${PAGE_SIZE}`

const REOPEN_JOBS_SQL = `
  WITH queue AS (SELECT account_id FROM prefetch_queues WHERE account_id = $1 FOR NO KEY UPDATE)
  UPDATE prefetch_jobs
  SET status = 'pending', queued_at = $3, failure_count = 0, finished_at = NULL, result_number = NULL
  WHERE account_id = (SELECT account_id FROM queue) AND id = ANY($2) AND status = 'fetched'`

export function createPrefetchResults ({ database, clock, recordCaches, estimator }) {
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

  async function readResults ({ accountId, cursor = INITIAL_CURSOR }) {
    // The counts are read first: when one is 0, the following query sees every result of its jobs.
    const queueRows = await database.query(READ_QUEUE_SQL, [accountId])
    const backlogs = summarizeBacklogs(queueRows)
    const [queue] = queueRows
    if (!queue) {
      // A revocation deletes the queue, and the app stops polling when no job is pending.
      await assertAccountAuthorized({ query: database.query, accountId })
      return { items: [], nextCursor: INITIAL_CURSOR, pendingCount: 0, missingCount: 0, estimatedRemainingSeconds: 0 }
    }
    const [epoch, resultNumber] = cursor.split('_')
    const lastResultNumber = epoch === queue.epoch ? Number(resultNumber) : 0
    const jobs = await database.query(READ_FINISHED_JOBS_SQL, [accountId, lastResultNumber])
    const items = await Promise.all(jobs.map(job => readResult({ accountId, job })))
    const outdatedJobIds = jobs.filter((job, index) => items[index] === null).map(job => job.id)
    if (outdatedJobIds.length > 0) {
      await database.query(REOPEN_JOBS_SQL, [accountId, outdatedJobIds, getDate(clock)])
      return readResults({ accountId, cursor })
    }
    return {
      items,
      nextCursor: `${queue.epoch}_${jobs.at(-1)?.resultNumber ?? lastResultNumber}`,
      ...getQueueCounts(backlogs),
      estimatedRemainingSeconds: estimator.estimateRemainingSeconds({ accountId, backlogs })
    }
  }

  return { readResults }
}
