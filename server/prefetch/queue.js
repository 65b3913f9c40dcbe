// Adds prefetch jobs in the order that the app chose, and finishes those that the cache can answer.
// A transaction locks the account's queue row before its jobs, so result numbers commit in ascending order.
// The cache is read before the transaction, because waiting for a second connection inside it could exhaust the pool.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { assertAccountAuthorized } from '../auth/accounts.js'
import { JOB_CLASSES, PRIORITIES } from '../rate-limit/policy.js'
import { getDate } from '../shared/clock.js'
import { ApiError } from '../shared/errors.js'
import { getQueueCounts, READ_ACCOUNT_BACKLOGS_SQL, summarizeBacklogs } from './backlogs.js'
import { PREFETCH_GROUPS } from './groups.js'
import { END_POSITION_SQL } from './jobs.js'

const PRICE_GROUPS = PREFETCH_GROUPS.filter(group => group.resourceType === 'price')
// Bounds the time for which checking a whole queue against the cache blocks the event loop.
const LOOKUP_BATCH_SIZE = 1000

const CREATE_QUEUE_SQL = `
  WITH queue AS (INSERT INTO prefetch_queues (account_id) VALUES ($1) ON CONFLICT DO NOTHING RETURNING account_id)
  INSERT INTO prefetch_backlogs (account_id, job_class) SELECT account_id, unnest($2::prefetch_job_class[]) FROM queue`

// A pending job keeps its lease or delay. It moves to a position that the app gave ($8), or from refresh to missing.
// A failed job keeps its failure_count, which leaves it one attempt.
const INSERT_JOBS_SQL = `
  INSERT INTO prefetch_jobs AS job
    (account_id, job_class, resource_type, max_age_ms, queued_at, available_at, release_id, position)
  SELECT $1, $2, $3, $4, $5, 'epoch', release_id, min(position)
  FROM unnest($6::bigint[], $7::bigint[]) AS input (release_id, position) GROUP BY release_id
  ON CONFLICT (account_id, release_id, resource_type) DO UPDATE SET
    job_class = $2, position = excluded.position, status = 'pending', finished_at = NULL, result_number = NULL,
    max_age_ms = CASE job.status WHEN 'pending' THEN job.max_age_ms ELSE $4 END,
    queued_at = CASE WHEN job.status = 'pending' AND job.job_class = $2 THEN job.queued_at ELSE $5 END,
    failure_count = CASE job.status WHEN 'fetched' THEN 0 ELSE job.failure_count END
  WHERE job.status <> 'pending'
    OR CASE job.job_class WHEN $2 THEN $8 AND job.position <> excluded.position ELSE $2 = 'missing' END`

const LOWER_MAX_AGE_SQL = `
  UPDATE prefetch_jobs SET max_age_ms = $4
  WHERE account_id = $1 AND resource_type = $2 AND release_id = ANY($3) AND max_age_ms > $4`

const FIND_REFRESHABLE_JOBS_SQL = `
  SELECT release_id AS "releaseId" FROM prefetch_jobs
  WHERE account_id = $1 AND resource_type = $2 AND release_id = ANY($3)
    AND (status = 'fetched' OR (status = 'pending' AND job_class = 'refresh'))`

const FIND_DELAYED_FAILURES_SQL = `
  SELECT release_id AS "releaseId" FROM prefetch_jobs
  WHERE account_id = $1 AND resource_type = $2 AND release_id = ANY($3) AND status = 'failed' AND available_at > $4`

// A job that another list queued with a lower max_age_ms stays pending, because the entry may be too old for it.
const FINISH_JOBS_SQL = `
  WITH finished AS (
    SELECT id, row_number() OVER (ORDER BY position DESC) - 1 AS reverse_index FROM prefetch_jobs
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

// The first price shows whether the account is a seller. That decides the cost of the others, and so the estimate.
const ADVANCE_FIRST_PRICE_SQL = `
  UPDATE prefetch_jobs SET position = -1
  WHERE (SELECT seller_status_fetched_at IS NULL FROM accounts WHERE id = $1) AND id = (
    SELECT id FROM prefetch_jobs
    WHERE account_id = $1 AND job_class = 'missing' AND status = 'pending' AND resource_type = 'price'
    ORDER BY position, id LIMIT 1
  )`

const DELETE_LAST_REFRESHES_SQL = `
  DELETE FROM prefetch_jobs WHERE id IN (
    SELECT id FROM prefetch_jobs WHERE account_id = $1 AND job_class = 'refresh' AND status = 'pending'
    ORDER BY position DESC LIMIT $2
  )`

const READ_PENDING_JOBS_SQL = `
  SELECT release_id AS "releaseId" FROM prefetch_jobs
  WHERE account_id = $1 AND status = 'pending' AND resource_type = $2 AND max_age_ms = $3`

function findGroup ({ listType, resourceType }) {
  return PREFETCH_GROUPS.find(group => group.listType === listType && group.resourceType === resourceType)
}

export function createPrefetchQueue ({ config, database, clock, recordCaches }) {
  function runWithLockedQueue (accountId, runStatements) {
    return database.runTransaction(async ({ query }) => {
      await assertAccountAuthorized({ query, accountId })
      await query(CREATE_QUEUE_SQL, [accountId, JOB_CLASSES])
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

  /** Returns the releases whose job has failed too recently for another attempt. */
  async function findDelayedReleaseIds ({ query, account, group, releaseIds }) {
    const jobs = await query(FIND_DELAYED_FAILURES_SQL, [account.id, group.resourceType, releaseIds, getDate(clock)])
    return jobs.map(job => job.releaseId)
  }

  /** Without `jobClass`, a release is a refresh if it has a fetched job or a pending refresh. Missing comes first. */
  async function splitBatchByClass (batch) {
    const { query, account, group, releaseIds, positions } = batch
    if (batch.jobClass || releaseIds.length === 0) return [batch]
    const jobs = await query(FIND_REFRESHABLE_JOBS_SQL, [account.id, group.resourceType, releaseIds])
    const refreshIds = new Set(jobs.map(job => job.releaseId))
    return JOB_CLASSES.map(jobClass => {
      const isInClass = (value, index) => refreshIds.has(releaseIds[index]) === (jobClass === PRIORITIES.refresh)
      return { ...batch, jobClass, releaseIds: releaseIds.filter(isInClass), positions: positions?.filter(isInClass) }
    }).filter(classBatch => classBatch.releaseIds.length > 0)
  }

  async function createEndPositions ({ query, account, jobClass, releaseIds }) {
    const [{ position }] = await query(END_POSITION_SQL, [account.id, jobClass])
    return releaseIds.map((releaseId, index) => position + index)
  }

  async function insertJobs (batch) {
    const { query, account, jobClass, group: { resourceType, maxAgeMs }, releaseIds } = batch
    const positions = batch.positions ?? await createEndPositions(batch)
    const sharedValues = [account.id, jobClass, resourceType, maxAgeMs, getDate(clock)]
    await query(INSERT_JOBS_SQL, [...sharedValues, releaseIds, positions, Boolean(batch.positions)])
    await query(LOWER_MAX_AGE_SQL, [account.id, resourceType, releaseIds, maxAgeMs])
  }

  async function finishJobs ({ query, account, group, releaseIds, status }) {
    if (releaseIds.length === 0) return
    await query(FINISH_JOBS_SQL, [account.id, group.resourceType, releaseIds, group.maxAgeMs, getDate(clock), status])
  }

  /** Missing jobs displace the account's last refreshes. Returns the counts that remain. */
  async function enforceJobLimit ({ query, account, jobClass }) {
    const maxCount = config.accountMaxPendingJobs
    const backlogs = summarizeBacklogs(await query(READ_ACCOUNT_BACKLOGS_SQL, [account.id]))
    const { pendingCount, missingCount } = getQueueCounts(backlogs)
    if (pendingCount <= maxCount) return { pendingCount, missingCount }
    if (jobClass === PRIORITIES.refresh || missingCount > maxCount) {
      const message = `pendingCount=${pendingCount} exceeds the limit of ${maxCount} jobs per account`
      throw new ApiError(ERROR_CODES.limitExceeded, message)
    }
    await query(DELETE_LAST_REFRESHES_SQL, [account.id, pendingCount - maxCount])
    return { pendingCount: maxCount, missingCount }
  }

  /**
   * `positions` is parallel to `releaseIds`. Without it, new jobs follow the account's others of `jobClass`.
   * Queuing a finished job publishes its result again. Returns `{ pendingCount, missingCount }`.
   */
  async function enqueueJobs ({ account, jobClass, listType, resourceType, releaseIds, positions }) {
    const group = findGroup({ listType, resourceType })
    const freshIds = await findFreshReleaseIds({ account, group, releaseIds })
    return runWithLockedQueue(account.id, async query => {
      const batch = { query, account, jobClass, group, releaseIds, positions }
      const delayedIds = await findDelayedReleaseIds(batch)
      const classBatches = await splitBatchByClass(batch)
      for (const classBatch of classBatches) await insertJobs(classBatch)
      await finishJobs({ ...batch, releaseIds: freshIds, status: 'fetched' })
      await finishJobs({ ...batch, releaseIds: delayedIds, status: 'failed' })
      if (resourceType === 'price') await query(ADVANCE_FIRST_PRICE_SQL, [account.id])
      return enforceJobLimit(classBatches[0])
    })
  }

  /** Finishes the price jobs that lacked only suggestions, once the catalogue has refused those to `account`. */
  async function finishCachedPriceJobs (account) {
    for (const group of PRICE_GROUPS) {
      const jobs = await database.query(READ_PENDING_JOBS_SQL, [account.id, group.resourceType, group.maxAgeMs])
      const freshIds = await findFreshReleaseIds({ account, group, releaseIds: jobs.map(job => job.releaseId) })
      const batch = { account, group, releaseIds: freshIds, status: 'fetched' }
      await runWithLockedQueue(account.id, query => finishJobs({ query, ...batch }))
    }
  }

  return { enqueueJobs, finishCachedPriceJobs }
}
