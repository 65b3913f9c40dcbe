// Reads an account's finished prefetch jobs with their cached data. It never calls the catalogue.

import { PAGE_SIZE } from '@sleevecase/common/limits.js'
import { assertAccountAuthorized } from '../auth/accounts.js'
import { buildRelease } from '../cache/details.js'
import { buildPriceInfo } from '../cache/prices.js'
import { getDate } from '../shared/clock.js'
import { ARE_SUGGESTIONS_REFUSED, JOBS_WITH_ENTRIES } from './job-sql.js'
import { PREFETCH_MAX_IDLE_MS } from './jobs.js'

/** A cursor is the queue's epoch and the last result number. A cursor of another epoch reads from the start. */
export const CURSOR_PATTERN = '^[0-9a-f-]{1,36}_\\d{1,15}$'
const INITIAL_CURSOR = '0_0'

const READ_QUEUE_SQL = `
  SELECT epoch, pending.*,
    EXISTS (SELECT FROM cache_entries WHERE release_id = 0 AND entry_type = 'sellerSettings' AND scope = queue.account_id::text AND data IS NOT NULL) AS "isSeller"
  FROM prefetch_queues queue, (
    SELECT count(*) AS "pendingCount", count(*) FILTER (WHERE resource_type = 'price') AS "pendingPriceCount"
    FROM prefetch_jobs WHERE account_id = $1 AND status = 'pending'
  ) pending WHERE queue.account_id = $1`

// Accounts take turns, so each other account runs at most as many jobs as this one has left.
const COUNT_COMPETING_JOBS_SQL = `
  SELECT count(*) FROM accounts account, LATERAL (SELECT FROM prefetch_jobs WHERE account_id = account.id AND status = 'pending' LIMIT $2) job
  WHERE account.id <> $1 AND account.last_request_at > $3`

const READ_RESULTS_SQL = `
  SELECT job.release_id AS "releaseId", job.resource_type AS "resourceType", job.status, job.result_number AS "resultNumber", account.currency,
    entry.data, entry.fetched_at AS "fetchedAt", suggestions.data AS suggestions, ${ARE_SUGGESTIONS_REFUSED} AS "isRefused"
  FROM ${JOBS_WITH_ENTRIES}
  WHERE job.id = ANY(ARRAY(SELECT id FROM prefetch_jobs WHERE account_id = $1 AND result_number > $2 ORDER BY result_number LIMIT ${PAGE_SIZE}))
  ORDER BY job.result_number`

function buildResult ({ releaseId, resourceType, status, currency, data, fetchedAt, suggestions, isRefused }) {
  // A fetched job has no entry after the account's currency changed.
  if (status === 'failed' || fetchedAt === null) return { releaseId, resourceType, status: 'failed', data: null }
  const entry = { data, fetchedAt }
  return {
    releaseId,
    resourceType,
    status: data ? 'ready' : 'notFound',
    data: resourceType === 'detail' ? buildRelease(entry) : buildPriceInfo({ releaseId, currency, lowestEntry: entry, suggestions: data && suggestions, isRefused })
  }
}

export function createPrefetchResults ({ database, clock, policy }) {
  async function estimateRemainingSeconds ({ accountId, queue: { pendingCount, pendingPriceCount, isSeller } }) {
    if (pendingCount === 0) return 0
    const [{ count: competingCount }] = await database.query(COUNT_COMPETING_JOBS_SQL, [accountId, pendingCount, getDate(clock, -PREFETCH_MAX_IDLE_MS)])
    const requestCount = pendingCount + (isSeller ? pendingPriceCount : 0) + competingCount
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
    const rows = await database.query(READ_RESULTS_SQL, [accountId, lastResultNumber])
    return {
      items: rows.map(buildResult),
      nextCursor: `${queue.epoch}_${rows.at(-1)?.resultNumber ?? lastResultNumber}`,
      pendingCount: queue.pendingCount,
      estimatedRemainingSeconds: await estimateRemainingSeconds({ accountId, queue })
    }
  }

  return { readResults }
}
