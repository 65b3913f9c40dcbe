// The app queues whatever it lacks at every launch, so queuing again must be cheap and bounded.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createRange, enqueueJobs } from './support/requests.js'
import { MINUTE_MS, runSimulation } from './support/simulation.js'

function addSimulationTest (title, runScenario) {
  test(title, () => runSimulation({ backendCount: 1 }, runScenario))
}

/** Returns the user, with `requeueJob()`, which resolves to the statuses that it publishes and its request count. */
async function createFailedJob ({ catalogue, addUser, advanceTime }) {
  const user = await addUser(createAccount({ collection: [1] }))
  catalogue.addFault({ type: 'serverError' })
  let cursor = '0_0'

  async function requeueJob (durationMs = 3000) {
    catalogue.clearRequests()
    await enqueueJobs({ ...user, releaseIds: [1] })
    await advanceTime(durationMs)
    const { body } = await user.sendRequest('GET', `/prefetch/results?cursor=${cursor}`)
    cursor = body.nextCursor
    return [...body.items.map(item => item.status), catalogue.getRequests().length]
  }

  assert.deepEqual(await requeueJob(8 * MINUTE_MS), ['failed', 5])
  return { ...user, requeueJob }
}

addSimulationTest('the first re-queue after a recovery fetches', async simulation => {
  const { requeueJob } = await createFailedJob(simulation)
  simulation.catalogue.clearFaults()
  assert.deepEqual(await requeueJob(), ['ready', 1])
})

addSimulationTest('a failed job gets one attempt per re-queue, at intervals that grow to a day', async simulation => {
  const { catalogue, clock, setTime } = simulation
  const { requeueJob, sendRequest } = await createFailedJob(simulation)
  assert.deepEqual(await requeueJob(), ['failed', 1])
  for (const minuteCount of [1, 4, 16, 64, 256, 1024, 1440, 1440]) {
    setTime(clock.now() + minuteCount * MINUTE_MS - 10_000)
    assert.deepEqual(await requeueJob(), ['failed', 0])
    setTime(clock.now() + 10_000)
    assert.deepEqual(await requeueJob(), ['failed', 1])
  }
  catalogue.clearFaults()
  await sendRequest('GET', '/releases/1')
  assert.deepEqual(await requeueJob(), ['ready', 0])
})

addSimulationTest('without isRefresh, only a fetched job or a pending refresh is a refresh', async simulation => {
  const { catalogue, addUser, advanceTime, query } = simulation
  const user = await addUser(createAccount({ collection: createRange(1, 5) }))
  await enqueueJobs({ ...user, releaseIds: [1, 2] })
  await advanceTime(5000)
  await query("UPDATE cache_entries SET fetched_at = 'epoch'")
  catalogue.addFault({ type: 'serverError' })
  await enqueueJobs({ ...user, releaseIds: [2], isRefresh: false })
  await enqueueJobs({ ...user, releaseIds: [3], isRefresh: true })
  await enqueueJobs({ ...user, releaseIds: [1, 2, 3, 4] })
  const jobs = await query('SELECT job_class AS "jobClass" FROM prefetch_jobs ORDER BY release_id')
  assert.deepEqual(jobs.map(job => job.jobClass), ['refresh', 'missing', 'refresh', 'missing'])
})

test('re-queuing pending jobs from both lists changes neither their order nor their retries', async () => {
  function recordRequests (isRequeued) {
    return runSimulation({ backendCount: 1 }, async ({ catalogue, addUser, advanceTime }) => {
      const releaseIds = createRange(1, 10)
      const batch = { ...await addUser(createAccount({ collection: releaseIds })), releaseIds }
      catalogue.addFault({ type: 'serverError', path: /releases\/5$/ })
      await enqueueJobs(batch)
      // These 120 s end between the third attempt and the fourth.
      for (const listType of Array(12).fill(['wantlist', 'collection']).flat()) {
        await advanceTime(5000)
        if (isRequeued) await enqueueJobs({ ...batch, listType, releaseIds: releaseIds.toReversed() })
      }
      return catalogue.getRequests().map(({ path }) => path)
    })
  }
  assert.deepEqual(await recordRequests(true), await recordRequests(false))
})
