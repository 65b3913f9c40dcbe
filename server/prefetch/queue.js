// Adds prefetch jobs in the order in which they will run, and finishes those that the cache can answer.
// A transaction locks the account's queue row before its jobs, so result numbers commit in ascending order.

import { DETAIL_MAX_AGE_MS, OWNED_PRICE_MAX_AGE_MS, PRICE_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { assertAccountAuthorized } from '../auth/accounts.js'
import { getDate } from '../shared/clock.js'
import { ApiError } from '../shared/errors.js'
import { ARE_SUGGESTIONS_REFUSED, JOBS_WITH_ENTRIES } from './job-sql.js'

/** The stage of owned prices. Its sort key is the rarity score, because rare releases decide the most valuable list. */
export const RARITY_STAGE = 2
const UNKNOWN_RARITY_SORT_KEY = 2

const JOB_SETTINGS = {
  collection: { detail: { stage: 0, maxAgeMs: DETAIL_MAX_AGE_MS }, price: { stage: RARITY_STAGE, maxAgeMs: OWNED_PRICE_MAX_AGE_MS } },
  wantlist: { price: { stage: 0, maxAgeMs: PRICE_MAX_AGE_MS }, detail: { stage: 1, maxAgeMs: DETAIL_MAX_AGE_MS } }
}

// Sort keys continue those of the same resource type, or start between the first two of the other type, so the types alternate.
const INSERT_JOBS_SQL = `
  WITH previous AS (
    SELECT coalesce(max(sort_key) FILTER (WHERE resource_type = $2), min(sort_key) - 0.5, 0) AS sort_key
    FROM prefetch_jobs WHERE account_id = $1 AND status = 'pending' AND stage = $4
  )
  INSERT INTO prefetch_jobs AS job (account_id, resource_type, release_id, stage, max_age_ms, available_at, sort_key)
  SELECT $1, $2, input.release_id, $4, $5, $6, CASE WHEN $4 = ${RARITY_STAGE}
    THEN coalesce((SELECT rarity_score FROM cache_entries WHERE release_id = input.release_id AND entry_type = 'detail'), ${UNKNOWN_RARITY_SORT_KEY})
    ELSE previous.sort_key + input.position END
  FROM previous, unnest($3::bigint[]) WITH ORDINALITY AS input (release_id, position)
  ON CONFLICT (account_id, release_id, resource_type) DO UPDATE SET
    stage = excluded.stage, sort_key = excluded.sort_key, max_age_ms = excluded.max_age_ms, available_at = excluded.available_at,
    status = 'pending', failure_count = 0, finished_at = NULL, result_number = NULL
  WHERE job.status <> 'pending' OR excluded.stage < job.stage`

const FINISH_CACHED_JOBS_SQL = `
  WITH cached AS (
    SELECT job.id, row_number() OVER (ORDER BY job.stage DESC, job.sort_key DESC) - 1 AS reverse_index
    FROM ${JOBS_WITH_ENTRIES}, LATERAL (SELECT $3::timestamptz - job.max_age_ms * interval '1 millisecond' AS stale_at) age
    WHERE job.account_id = $1 AND job.status = 'pending' AND ($2::bigint[] IS NULL OR job.release_id = ANY($2))
      AND entry.fetched_at > age.stale_at
      AND (job.resource_type = 'detail' OR entry.data IS NULL OR ${ARE_SUGGESTIONS_REFUSED} OR suggestions.fetched_at > age.stale_at)
  ), queue AS (
    UPDATE prefetch_queues SET result_count = result_count + (SELECT count(*) FROM cached) WHERE account_id = $1 RETURNING result_count
  )
  UPDATE prefetch_jobs job SET status = 'fetched', finished_at = $3, result_number = queue.result_count - cached.reverse_index
  FROM cached, queue WHERE job.id = cached.id`

export function createPrefetchQueue ({ config, database, clock }) {
  function runWithLockedQueue (accountId, runStatements) {
    return database.runTransaction(async ({ query }) => {
      await assertAccountAuthorized({ query, accountId })
      await query('INSERT INTO prefetch_queues (account_id) VALUES ($1) ON CONFLICT DO NOTHING', [accountId])
      await query('SELECT FROM prefetch_queues WHERE account_id = $1 FOR NO KEY UPDATE', [accountId])
      return runStatements(query)
    })
  }

  /** Queuing a finished job publishes its result again. Returns the account's number of pending jobs. */
  function enqueueJobs ({ accountId, listType, resourceType, releaseIds }) {
    const { stage, maxAgeMs } = JOB_SETTINGS[listType][resourceType]
    return runWithLockedQueue(accountId, async query => {
      await query(INSERT_JOBS_SQL, [accountId, resourceType, [...new Set(releaseIds)], stage, maxAgeMs, getDate(clock)])
      await query(FINISH_CACHED_JOBS_SQL, [accountId, releaseIds, getDate(clock)])
      const [{ count: pendingCount }] = await query("SELECT count(*) FROM prefetch_jobs WHERE account_id = $1 AND status = 'pending'", [accountId])
      if (pendingCount > config.accountMaxPendingJobs) {
        throw new ApiError(ERROR_CODES.limitExceeded, `pendingCount=${pendingCount} exceeds the limit of ${config.accountMaxPendingJobs} jobs per account`)
      }
      return pendingCount
    })
  }

  async function finishCachedJobs ({ accountId }) {
    await runWithLockedQueue(accountId, query => query(FINISH_CACHED_JOBS_SQL, [accountId, null, getDate(clock)]))
  }

  return { enqueueJobs, finishCachedJobs }
}
