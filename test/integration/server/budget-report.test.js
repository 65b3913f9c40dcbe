import assert from 'node:assert/strict'
import { test } from 'node:test'
import FakeTimers from '@sinonjs/fake-timers'
import { HOUR_MS } from '@sleevecase/common/cache-ages.js'
import { createBudgetReport } from '#server/prefetch/budget-report.js'
import { createPolicy } from '#server/rate-limit/policy.js'
import { createTokenBucket } from '#server/rate-limit/token-bucket.js'
import { waitUntil } from '#test/support/wait-until.js'
import { startFixture } from './support/fixture.js'
import { collectResults, enqueueJobs } from './support/requests.js'

// The jobs are delayed for 5 minutes of the backend's time, so none runs.
const INSERT_DELAYED_JOBS_SQL = `
  INSERT INTO prefetch_jobs
    (account_id, release_id, position, job_class, resource_type, max_age_ms, queued_at, available_at)
  SELECT $1, id, id, $3, 'detail', 1, $4, now() + interval '5 minutes' FROM unnest($2::bigint[]) id`

const { backend, addUser } = await startFixture()

/** Reports as another process would. `advanceHour()` resolves to the lines that the hour's end logs. */
async function startReport (t) {
  const timers = FakeTimers.createClock(Date.now())
  const clock = { now: () => timers.now, setTimeout: timers.setTimeout, clearTimeout: timers.clearTimeout }
  const lines = []
  const logger = { info: report => lines.push(['info', report]), warn: report => lines.push(['warn', report]) }
  const dependencies = { database: backend, clock, logger, policy: createPolicy({ requestsPerMinute: 60 }) }
  const report = createBudgetReport({ ...dependencies, tokenBucket: createTokenBucket(dependencies) })
  const waitForCycle = () => waitUntil(() => timers.countTimers() === 1)
  t.after(report.stop)
  report.start()
  await waitForCycle()

  async function advanceHour () {
    timers.tick(HOUR_MS)
    await waitForCycle()
    return lines.splice(0)
  }

  return { timers, advanceHour }
}

test("the hourly line counts that hour's requests by priority", async t => {
  const { sendRequest } = await addUser({ collection: [1, 2, 3, 4, 5] })
  const { advanceHour } = await startReport(t)
  await enqueueJobs({ sendRequest, releaseIds: [1, 2, 3] })
  await enqueueJobs({ sendRequest, releaseIds: [4, 5], isRefresh: true })
  for (const path of ['/folders', '/wantlist?page=1']) await sendRequest('GET', path)
  await collectResults({ sendRequest })
  assert.deepEqual(await advanceHour(), [['info', {
    periodSeconds: 3600,
    requestLimit: 3600,
    requestCounts: { interactive: 1, anonymous: 0, list: 1, bulk: 0, missing: 3, refresh: 2 },
    backlog: { missing: { jobCount: 0, accountCount: 0 }, refresh: { jobCount: 0, accountCount: 0 } },
    oldestMissingJobSeconds: 0
  }]])
})

test('a warning follows when missing jobs wait for an hour without progress, or for a day', async t => {
  const { sendRequest, userId } = await addUser()
  await enqueueJobs({ sendRequest, releaseIds: [] })
  const { timers, advanceHour } = await startReport(t)
  const readNextLevels = async () => (await advanceHour()).map(([level]) => level)
  const deleteJob = releaseId => backend.query('DELETE FROM prefetch_jobs WHERE release_id = $1', [releaseId])
  await backend.query(INSERT_DELAYED_JOBS_SQL, [userId, [1, 2, 3], 'missing', new Date(timers.now)])
  await backend.query(INSERT_DELAYED_JOBS_SQL, [userId, [4], 'refresh', new Date(0)])

  assert.deepEqual(await readNextLevels(), ['info'])
  const [, [level, { backlog, oldestMissingJobSeconds }]] = await advanceHour()
  assert.deepEqual([level, oldestMissingJobSeconds], ['warn', 7200])
  assert.deepEqual(backlog, { missing: { jobCount: 3, accountCount: 1 }, refresh: { jobCount: 1, accountCount: 1 } })
  await deleteJob(1)
  assert.deepEqual(await readNextLevels(), ['info'])
  await deleteJob(2)
  timers.setSystemTime(timers.now + 21 * HOUR_MS)
  assert.deepEqual(await readNextLevels(), ['info', 'warn'])
  await deleteJob(3)
  assert.deepEqual(await readNextLevels(), ['info'])
})
