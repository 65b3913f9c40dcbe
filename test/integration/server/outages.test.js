// One fault must not stall every account. These scenarios run at the real limit, on the virtual clock.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createRange, enqueueJobs, readResults } from './support/requests.js'
import { assertBetween, startPrefetch } from './support/scenarios.js'
import { MINUTE_MS, runSimulation } from './support/simulation.js'

// Few jobs would use up their attempts within 10 minutes. Among many, each job is attempted less often.
for (const { fault, minuteCount, jobCount, backendCount = 1, maxRequestCount } of [
  { fault: { type: 'serverError', status: 503 }, minuteCount: 60, jobCount: 550, maxRequestCount: 70 },
  { fault: { type: 'serverError', status: 503 }, minuteCount: 20, jobCount: 1, maxRequestCount: 55 },
  { fault: { type: 'html' }, minuteCount: 20, jobCount: 5, backendCount: 3, maxRequestCount: 160 },
  { fault: { type: 'serverError', status: 500 }, minuteCount: 60, jobCount: 550, maxRequestCount: 70 }
]) {
  const title = `${minuteCount} minutes of ${JSON.stringify(fault)} fail none of ${jobCount} jobs, which then resume`
  test(title, t => runSimulation({ backendCount }, async ({ catalogue, addUser, advanceTime }) => {
    const user = await startPrefetch({ addUser, jobCount })
    catalogue.addFault(fault)
    catalogue.clearRequests()
    await advanceTime(minuteCount * MINUTE_MS)
    t.diagnostic(`requestCount=${catalogue.getRequests().length}`)
    assertBetween(catalogue.getRequests().length, 1, maxRequestCount)
    assert.equal((await readResults(user)).pendingCount, jobCount)

    catalogue.clearFaults()
    await advanceTime(2 * MINUTE_MS)
    const { items } = await readResults(user)
    assertBetween(items.length, Math.min(jobCount, 50), jobCount)
    assert.ok(items.every(item => item.status === 'ready'))
  }))
}

for (const [status, expectedIdentityCount] of [[500, 0], [504, 4]]) {
  const title = `a release that always answers ${status} fails after 5 attempts and delays no other job`
  test(title, () => runSimulation({ backendCount: 1 }, async ({ catalogue, addUser, advanceTime }) => {
    const user = await startPrefetch({ addUser, jobCount: 45 })
    catalogue.addFault({ type: 'serverError', status, path: /releases\/1$/ })
    catalogue.clearRequests()
    await advanceTime(MINUTE_MS)
    assert.equal((await readResults(user)).pendingCount, 1)
    await advanceTime(8 * MINUTE_MS)
    const { items, pendingCount } = await readResults(user)
    assert.deepEqual([items.at(-1).status, pendingCount], ['failed', 0])
    const requestCounts = [/releases\/1$/, '/identity'].map(path => catalogue.getRequests({ path }).length)
    assert.deepEqual(requestCounts, [5, expectedIdentityCount])
  }))
}

test('a refresh that fails after a long token wait gets its identity check, and the attempt is counted', async () => {
  await runSimulation({ backendCount: 2 }, async ({ catalogue, addUser, advanceTime, query }) => {
    const releaseIds = createRange(1001, 40)
    const user = await addUser(createAccount({ username: 'other', collection: releaseIds }))
    await advanceTime(MINUTE_MS)
    await startPrefetch({ addUser, jobCount: 100 })
    catalogue.addFault({ type: 'serverError', status: 502, path: '/releases/1007' })
    await enqueueJobs({ ...user, releaseIds, isRefresh: true })
    await query('UPDATE prefetch_jobs SET failure_count = 1 WHERE release_id = 1007')
    catalogue.clearRequests()
    await advanceTime(2 * MINUTE_MS)
    assert.deepEqual(['/releases/1007', '/identity'].map(path => catalogue.getRequests({ path }).length), [1, 1])
    const [job] = await query('SELECT failure_count AS "failureCount" FROM prefetch_jobs WHERE release_id = 1007')
    assert.equal(job.failureCount, 2)
  })
})

test('an attempt that is not counted still moves its job behind the others', async () => {
  await runSimulation({ backendCount: 1 }, async ({ catalogue, addUser, advanceTime, query }) => {
    const user = await startPrefetch({ addUser, jobCount: 15 })
    catalogue.addFault({ type: 'serverError', status: 502, path: /releases\/[456]$|identity/ })
    await query('UPDATE prefetch_jobs SET failure_count = 1')
    await advanceTime(30_000)
    assert.equal((await readResults(user)).pendingCount, 3)
  })
})
