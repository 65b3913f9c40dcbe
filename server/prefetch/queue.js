// Adds prefetch jobs in the order in which they will run, and finishes those that the cache can answer.
// A transaction locks the account's queue row before its jobs, so result numbers commit in ascending order.
// The cache is read before the transaction, because waiting for a second connection inside it could exhaust the pool.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { PREFETCH_GROUPS } from '@sleevecase/common/prefetch-groups.js'
import { assertAccountAuthorized } from '../auth/accounts.js'
import { getDate } from '../shared/clock.js'
import { ApiError } from '../shared/errors.js'

function findGroup ({ listType, resourceType }) {
  return PREFETCH_GROUPS.find(group => group.listType === listType && group.resourceType === resourceType)
}

/** The stage of owned prices. Its sort key is the rarity score, because rare releases decide the most valuable list. */
export const RARITY_STAGE = findGroup({ listType: 'collection', resourceType: 'price' }).stage
const UNKNOWN_RARITY_SORT_KEY = 2
const PRICE_GROUPS = PREFETCH_GROUPS.filter(group => group.resourceType === 'price')
// Bounds the time for which checking a whole queue against the cache blocks the event loop.
const LOOKUP_BATCH_SIZE = 1000

// A job without a given sort key continues those of its resource type, or starts between the first two of the other
// type, so the types alternate. A pending job changes only to move to an earlier stage, and keeps its lease or delay.
// A failed job keeps its failure_count, which leaves it one attempt.
const INSERT_JOBS_SQL = `
  WITH previous AS (
    SELECT coalesce(max(sort_key) FILTER (WHERE resource_type = $2), min(sort_key) - 0.5, 0) AS sort_key
    FROM prefetch_jobs WHERE account_id = $1 AND status = 'pending' AND stage = $3
  )
  INSERT INTO prefetch_jobs AS job (account_id, resource_type, stage, max_age_ms, available_at, release_id, sort_key)
  SELECT $1, $2, $3, $4, 'epoch', input.release_id, coalesce(input.sort_key, previous.sort_key + input.position)
  FROM previous, unnest($5::bigint[], $6::real[]) WITH ORDINALITY AS input (release_id, sort_key, position)
  ON CONFLICT (account_id, release_id, resource_type) DO UPDATE SET
    stage = excluded.stage, sort_key = excluded.sort_key, max_age_ms = excluded.max_age_ms,
    failure_count = CASE job.status WHEN 'fetched' THEN 0 ELSE job.failure_count END,
    status = 'pending', finished_at = NULL, result_number = NULL
  WHERE job.status <> 'pending' OR excluded.stage < job.stage`

const FIND_DELAYED_FAILURES_SQL = `
  SELECT release_id AS "releaseId" FROM prefetch_jobs
  WHERE account_id = $1 AND resource_type = $2 AND release_id = ANY($3) AND status = 'failed' AND available_at > $4`

// A job that another list queued with a lower max_age_ms stays pending, because the entry may be too old for it.
const FINISH_JOBS_SQL = `
  WITH finished AS (
    SELECT id, row_number() OVER (ORDER BY stage DESC, sort_key DESC) - 1 AS reverse_index FROM prefetch_jobs
    WHERE account_id = $1 AND resource_type = $2 AND release_id = ANY($3) AND status = 'pending' AND max_age_ms >= $4
  ), queue AS (
    UPDATE prefetch_queues SET result_count = result_count + (SELECT count(*) FROM finished)
    WHERE account_id = $1 RETURNING result_count
  )
  UPDATE prefetch_jobs job
  SET status = $6, finished_at = $5, result_number = queue.result_count - finished.reverse_index,
    failed_run_count = CASE $6 WHEN 'failed' THEN failed_run_count ELSE 0 END,
    available_at = CASE $6 WHEN 'failed' THEN available_at ELSE 'epoch' END
  FROM finished, queue WHERE job.id = finished.id`

const COUNT_PENDING_JOBS_SQL = "SELECT count(*) FROM prefetch_jobs WHERE account_id = $1 AND status = 'pending'"

const READ_PENDING_JOBS_SQL = `
  SELECT release_id AS "releaseId" FROM prefetch_jobs
  WHERE account_id = $1 AND status = 'pending' AND resource_type = $2 AND stage = $3`

export function createPrefetchQueue ({ config, database, clock, recordCaches }) {
  function runWithLockedQueue (accountId, runStatements) {
    return database.runTransaction(async ({ query }) => {
      await assertAccountAuthorized({ query, accountId })
      await query('INSERT INTO prefetch_queues (account_id) VALUES ($1) ON CONFLICT DO NOTHING', [accountId])
      await query('SELECT FROM prefetch_queues WHERE account_id = $1 FOR NO KEY UPDATE', [accountId])
      return runStatements(query)
    })
  }

  async function findFreshReleaseIds ({ account, group: { resourceType, maxAgeMs }, releaseIds }) {
    const { hasFreshRecord } = recordCaches[resourceType]
    const checkFreshness = releaseId => hasFreshRecord({ account, releaseId, maxAgeMs })
    const freshFlags = []
    for (let offset = 0; offset < releaseIds.length; offset += LOOKUP_BATCH_SIZE) {
      const batchIds = releaseIds.slice(offset, offset + LOOKUP_BATCH_SIZE)
      freshFlags.push(...await Promise.all(batchIds.map(checkFreshness)))
    }
    return releaseIds.filter((releaseId, index) => freshFlags[index])
  }

  /** Returns no keys for a group that runs in the order of `releaseIds`. */
  async function readSortKeys ({ group, releaseIds }) {
    if (group.stage !== RARITY_STAGE) return []
    const rarityScores = await Promise.all(releaseIds.map(recordCaches.detail.readRarityScore))
    return rarityScores.map(rarityScore => rarityScore ?? UNKNOWN_RARITY_SORT_KEY)
  }

  async function finishJobs ({ query, account, group, releaseIds, status }) {
    if (releaseIds.length === 0) return
    await query(FINISH_JOBS_SQL, [account.id, group.resourceType, releaseIds, group.maxAgeMs, getDate(clock), status])
  }

  /** Returns the releases whose job has failed too recently for another attempt. */
  async function findDelayedReleaseIds ({ query, account, group, releaseIds }) {
    const jobs = await query(FIND_DELAYED_FAILURES_SQL, [account.id, group.resourceType, releaseIds, getDate(clock)])
    return jobs.map(job => job.releaseId)
  }

  function assertWithinJobLimit (pendingCount) {
    if (pendingCount <= config.accountMaxPendingJobs) return
    const message = `pendingCount=${pendingCount} exceeds the limit of ${config.accountMaxPendingJobs} jobs per account`
    throw new ApiError(ERROR_CODES.limitExceeded, message)
  }

  /** Queuing a finished job publishes its result again. Returns the account's number of pending jobs. */
  async function enqueueJobs ({ account, listType, resourceType, releaseIds }) {
    const group = findGroup({ listType, resourceType })
    const batch = { account, group, releaseIds: [...new Set(releaseIds)] }
    const [freshIds, sortKeys] = await Promise.all([findFreshReleaseIds(batch), readSortKeys(batch)])
    return runWithLockedQueue(account.id, async query => {
      const delayedIds = await findDelayedReleaseIds({ query, ...batch })
      await query(INSERT_JOBS_SQL, [account.id, resourceType, group.stage, group.maxAgeMs, batch.releaseIds, sortKeys])
      await finishJobs({ query, account, group, releaseIds: freshIds, status: 'fetched' })
      await finishJobs({ query, account, group, releaseIds: delayedIds, status: 'failed' })
      const [{ count: pendingCount }] = await query(COUNT_PENDING_JOBS_SQL, [account.id])
      assertWithinJobLimit(pendingCount)
      return pendingCount
    })
  }

  /** Finishes the price jobs that lacked only suggestions, once the catalogue has refused those to `account`. */
  async function finishCachedPriceJobs (account) {
    for (const group of PRICE_GROUPS) {
      const jobs = await database.query(READ_PENDING_JOBS_SQL, [account.id, group.resourceType, group.stage])
      const freshIds = await findFreshReleaseIds({ account, group, releaseIds: jobs.map(job => job.releaseId) })
      const batch = { account, group, releaseIds: freshIds, status: 'fetched' }
      await runWithLockedQueue(account.id, query => finishJobs({ query, ...batch }))
    }
  }

  return { enqueueJobs, finishCachedPriceJobs }
}
