// The order of an account's jobs, and the counts of its two classes. No worker runs, so the tests lease every job.

import assert from 'node:assert/strict'
import { after, beforeEach, test } from 'node:test'
import fc from 'fast-check'
import { OWNED_PRICE_MAX_AGE_MS, PRICE_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'
import { createSessions } from '#server/auth/sessions.js'
import { createRecordCaches } from '#server/cache/record-caches.js'
import { createDatabase, createPool } from '#server/database/database.js'
import { applyMigrations } from '#server/database/migrate.js'
import { createPrefetchJobs } from '#server/prefetch/jobs.js'
import { createPrefetchQueue } from '#server/prefetch/queue.js'
import { createPruning } from '#server/pruning.js'
import { createPolicy } from '#server/rate-limit/policy.js'
import { systemClock } from '#server/shared/clock.js'
import { createTestDatabase } from '#test/support/database.js'
import { createRange } from './support/requests.js'

const MAX_PENDING_COUNT = 10

const CREATE_ACCOUNTS_SQL = `
  INSERT INTO accounts (id, username, currency, encrypted_credentials, last_request_at, seller_status_fetched_at)
  SELECT id, id, 'USD', '', now(), now() FROM generate_series(1, 2) id`

const READ_BACKLOGS_SQL = `
  SELECT account_id, job_class, job_count, price_count FROM prefetch_backlogs
  WHERE job_count <> 0 OR price_count <> 0 ORDER BY 1, 2`

const COUNT_JOBS_SQL = `
  SELECT account_id, job_class, count(*) AS job_count, count(*) FILTER (WHERE resource_type = 'price') AS price_count
  FROM prefetch_jobs WHERE status = 'pending' GROUP BY 1, 2 ORDER BY 1, 2`

const { databaseUrl, drop } = await createTestDatabase()
await applyMigrations({ databaseUrl, logger: { ...console, debug () {}, info () {} } })
const pool = createPool({ databaseUrl, databasePoolSize: 1 })
const database = createDatabase({ pool })
const policy = createPolicy({ requestsPerMinute: 60 })
const dependencies = { config: { accountMaxPendingJobs: MAX_PENDING_COUNT }, database, clock: systemClock, policy }
const queue = createPrefetchQueue({ ...dependencies, recordCaches: createRecordCaches(dependencies) })
const prefetchJobs = createPrefetchJobs(dependencies)

beforeEach(async () => {
  await database.query('DELETE FROM accounts')
  await database.query(CREATE_ACCOUNTS_SQL)
})
after(() => pool.end().then(drop))

function enqueueJobs ({ accountId = 1, ...batch }) {
  const account = { id: accountId, currency: 'USD' }
  return queue.enqueueJobs({ account, jobClass: 'missing', listType: 'collection', resourceType: 'detail', ...batch })
}

async function leaseAllJobs (jobClass) {
  const job = await prefetchJobs.leaseJob(jobClass)
  return job ? [job, ...await leaseAllJobs(jobClass)] : []
}

async function leaseReleaseIds (jobClass = 'missing') {
  return (await leaseAllJobs(jobClass)).map(job => job.releaseId)
}

test('positions interleave list and resource types, and jobs without one follow in the order sent', async () => {
  await enqueueJobs({ releaseIds: [9, 7], positions: [1, 3] })
  await enqueueJobs({ listType: 'wantlist', resourceType: 'price', releaseIds: [8, 6, 8], positions: [0, 2, 4] })
  await enqueueJobs({ releaseIds: [5, 9, 3, 4, 5] })
  assert.deepEqual(await leaseReleaseIds(), [8, 9, 6, 7, 5, 3, 4])
})

test('a position moves a pending job, and does not end its lease', async () => {
  await enqueueJobs({ releaseIds: [1, 2, 3, 4] })
  await prefetchJobs.leaseJob('missing')
  await enqueueJobs({ releaseIds: [4, 3, 1, 2], positions: [0, 1, 2, 3] })
  assert.deepEqual(await leaseReleaseIds(), [4, 3, 2])
})

test('a pending refresh becomes missing, and a missing job keeps its class and position', async () => {
  await enqueueJobs({ releaseIds: [1, 2] })
  const refreshBatch = { jobClass: 'refresh', releaseIds: [3, 4, 1], positions: [0, 1, 9] }
  assert.deepEqual(await enqueueJobs(refreshBatch), { pendingCount: 4, missingCount: 2 })
  assert.deepEqual(await enqueueJobs({ releaseIds: [3] }), { pendingCount: 4, missingCount: 3 })
  assert.deepEqual([await leaseReleaseIds(), await leaseReleaseIds('refresh')], [[1, 2, 3], [4]])
})

test('without jobClass, each class keeps its positions, and refreshes alone are refused at the job limit', async () => {
  await enqueueJobs({ releaseIds: [1, 2, 3] })
  for (const job of await leaseAllJobs('missing')) await prefetchJobs.completeJob(job)
  await enqueueJobs({ jobClass: undefined, releaseIds: [1, 4, 2, 5], positions: [3, 2, 1, 0] })
  assert.deepEqual([await leaseReleaseIds(), await leaseReleaseIds('refresh')], [[5, 4], [2, 1]])
  await enqueueJobs({ releaseIds: createRange(21, MAX_PENDING_COUNT - 4) })
  await assert.rejects(enqueueJobs({ jobClass: undefined, releaseIds: [3] }), { code: 'limit_exceeded' })
})

test('a pending job has the lowest maxAgeMs of its lists, and a finished one takes the new class and age', async () => {
  const batch = { resourceType: 'price', releaseIds: [1] }
  for (const [position, listType] of ['collection', 'wantlist', 'collection'].entries()) {
    await enqueueJobs({ ...batch, listType, positions: [position] })
  }
  const job = await prefetchJobs.leaseJob('missing')
  assert.equal(job.maxAgeMs, PRICE_MAX_AGE_MS)
  await prefetchJobs.completeJob(job)
  assert.deepEqual(await enqueueJobs({ ...batch, jobClass: 'refresh' }), { pendingCount: 1, missingCount: 0 })
  assert.equal((await prefetchJobs.leaseJob('refresh')).maxAgeMs, OWNED_PRICE_MAX_AGE_MS)
})

test('accounts take turns in each class separately', async () => {
  await enqueueJobs({ releaseIds: [1, 2, 3, 4] })
  await enqueueJobs({ jobClass: 'refresh', releaseIds: [5, 6] })
  await prefetchJobs.leaseJob('missing')
  await prefetchJobs.leaseJob('refresh')
  await enqueueJobs({ accountId: 2, releaseIds: [11, 12] })
  await enqueueJobs({ accountId: 2, jobClass: 'refresh', releaseIds: [15, 16] })
  assert.deepEqual(await leaseReleaseIds('refresh'), [15, 6, 16])
  assert.deepEqual(await leaseReleaseIds(), [11, 2, 12, 3, 4])
})

test('a retry follows the untried jobs until the app gives it a position again', async () => {
  const batch = { jobClass: 'refresh', releaseIds: [1, 2, 3], positions: [0, 1, 2] }
  await enqueueJobs(batch)
  await prefetchJobs.retryJob({ job: await prefetchJobs.leaseJob('refresh'), delayMs: 0, failureCount: 1 })
  assert.equal((await prefetchJobs.leaseJob('refresh')).releaseId, 2)
  await enqueueJobs(batch)
  assert.deepEqual(await leaseReleaseIds('refresh'), [1, 3])
})

test('one price runs first while the seller status is unknown', async () => {
  await database.query('UPDATE accounts SET seller_status_fetched_at = NULL')
  await enqueueJobs({ releaseIds: [1, 2] })
  await enqueueJobs({ resourceType: 'price', releaseIds: [3, 4] })
  await enqueueJobs({ resourceType: 'price', releaseIds: [5] })
  assert.deepEqual(await leaseReleaseIds(), [3, 1, 2, 4, 5])
})

test('at the job limit, missing jobs displace the last refreshes, and any other batch is refused whole', async () => {
  await enqueueJobs({ jobClass: 'refresh', releaseIds: createRange(1, MAX_PENDING_COUNT) })
  assert.deepEqual(await enqueueJobs({ releaseIds: createRange(21, 7) }), { pendingCount: 10, missingCount: 7 })
  await assert.rejects(enqueueJobs({ jobClass: 'refresh', releaseIds: [30] }), { code: 'limit_exceeded' })
  await assert.rejects(enqueueJobs({ releaseIds: createRange(31, 4) }), { code: 'limit_exceeded' })
  assert.deepEqual([await leaseReleaseIds(), await leaseReleaseIds('refresh')], [createRange(21, 7), [1, 2, 3]])
})

test('the stored counts equal the pending jobs after any sequence of changes', async () => {
  const anyStep = fc.record({
    accountId: fc.constantFrom(1, 2),
    jobClass: fc.constantFrom('missing', 'refresh'),
    resourceType: fc.constantFrom('detail', 'price'),
    releaseIds: fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 3 }),
    settleJob: fc.constantFrom(
      prefetchJobs.completeJob,
      job => prefetchJobs.failJob({ job, rerunDelayMs: 60_000 }),
      job => prefetchJobs.retryJob({ job, delayMs: 0, failureCount: 1 }),
      job => database.query('DELETE FROM prefetch_jobs WHERE release_id = $1', [job.releaseId])
    )
  })
  await fc.assert(fc.asyncProperty(anyStep, async ({ settleJob, ...batch }) => {
    await enqueueJobs(batch)
    const job = await prefetchJobs.leaseJob(batch.jobClass)
    if (job) await settleJob(job)
    assert.deepEqual(await database.query(READ_BACKLOGS_SQL), await database.query(COUNT_JOBS_SQL))
  }), { seed: 1, numRuns: 60, endOnFailure: true })
})

test("deleting an account's jobs does not wait for its queue, which a sign-out locks first", async t => {
  for (const resourceType of ['detail', 'price']) await enqueueJobs({ resourceType, releaseIds: [1] })
  const otherPool = createPool({ databaseUrl, databasePoolSize: 1 })
  t.after(() => otherPool.end())
  await createDatabase({ pool: otherPool }).runTransaction(async ({ query }) => {
    await query('SELECT FROM prefetch_queues FOR UPDATE')
    await database.query('DELETE FROM prefetch_jobs')
  })
  assert.deepEqual(await database.query(READ_BACKLOGS_SQL), [])
})

test('pruning skips a locked result and the pending jobs of a locked queue, and deletes the others', async t => {
  for (const accountId of [1, 2]) await enqueueJobs({ accountId, releaseIds: createRange(accountId * 10, 3) })
  await database.query("UPDATE prefetch_jobs SET status = 'fetched', finished_at = 'epoch' WHERE position < 2")
  await database.query("UPDATE accounts SET last_request_at = now() - interval '8 days'")
  const logger = { warn: t.mock.fn() }
  const pruning = createPruning({ ...dependencies, logger, sessions: createSessions(dependencies) })
  const otherPool = createPool({ databaseUrl, databasePoolSize: 1 })
  t.after(() => otherPool.end())
  await createDatabase({ pool: otherPool }).runTransaction(async ({ query }) => {
    await query('SELECT FROM prefetch_queues JOIN prefetch_jobs USING (account_id) WHERE release_id = 10 FOR UPDATE')
    pruning.start()
    await pruning.stop()
  })
  const jobs = await database.query('SELECT release_id AS "releaseId" FROM prefetch_jobs ORDER BY 1')
  assert.deepEqual(jobs.map(job => job.releaseId), [10, 12])
  assert.equal(logger.warn.mock.callCount(), 0)
})
