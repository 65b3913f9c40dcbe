// One fault must not stall every account. These scenarios run at the real limit, on the virtual clock.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR_MS } from '@sleevecase/common/cache-ages.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createRange, enqueueJobs, readResults } from './support/requests.js'
import { getLimitedRequests, getPeakWindowCount, MINUTE_MS, runSimulation } from './support/simulation.js'

const RELEASE_REQUESTS = { path: '/releases/' }

async function startPrefetch ({ addUser, jobCount }) {
  const releaseIds = createRange(1, jobCount)
  const user = await addUser(createAccount({ collection: releaseIds }))
  await enqueueJobs({ ...user, releaseIds })
  return user
}

function assertBetween (actual, minimum, maximum) {
  assert.ok(actual >= minimum && actual <= maximum, `actual=${actual}, minimum=${minimum}, maximum=${maximum}`)
}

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

for (const backendCount of [1, 3]) {
  const title = `requests and jobs continue when one of ${backendCount} clocks is an hour ahead for 2 minutes`
  test(title, () => runSimulation({ backendCount }, async ({ catalogue, addUser, advanceTime, hostClockOffsetsMs }) => {
    const user = await startPrefetch({ addUser, jobCount: 400 })
    const otherUser = await addUser(createAccount({ username: 'other', collection: createRange(1001, 6) }))
    const getStatus = async () => (await user.sendRequest('GET', '/folders')).status
    const readFolders = () => Promise.all(createRange(0, 3).map(getStatus))
    await advanceTime(MINUTE_MS)
    hostClockOffsetsMs[0] = HOUR_MS
    await advanceTime(2 * MINUTE_MS - 10_000)
    catalogue.addFault({ type: 'serverError', username: 'other', count: 3 })
    for (const releaseId of createRange(1001, 6)) await enqueueJobs({ ...otherUser, releaseIds: [releaseId] })
    await advanceTime(8000)
    catalogue.addFault({ type: 'rateLimit', path: '/folders', count: 3 })
    assert.deepEqual(await readFolders(), [429, 429, 429])
    await advanceTime(2000)

    hostClockOffsetsMs[0] = 0
    catalogue.clearRequests()
    const statuses = readFolders()
    await advanceTime(MINUTE_MS)
    assert.deepEqual(await statuses, [200, 200, 200])
    assertBetween(catalogue.getRequests().length, 45, 60)
    await advanceTime(MINUTE_MS)
    assert.equal((await readResults(otherUser)).pendingCount, 0)
    assertBetween(getPeakWindowCount(getLimitedRequests(catalogue)), 50, 60)
  }))
}

test('100 abandoned sign-ins a minute from 5 addresses take at most 15%, and real sign-ins succeed', async t => {
  await runSimulation({}, async ({ catalogue, clock, addUser, advanceTime, sendAnonymousRequest }) => {
    // The limits per address read Date.now.
    t.mock.method(Date, 'now', clock.now)
    await startPrefetch({ addUser, jobCount: 400 })
    await advanceTime(MINUTE_MS)
    catalogue.clearRequests()
    const minuteCount = 5

    async function abandonSignIn (index) {
      await advanceTime(index * MINUTE_MS / 100)
      const headers = { 'x-forwarded-for': `192.0.2.${index % 5}` }
      const { status } = await sendAnonymousRequest('GET', `/auth/start?state=${'a'.repeat(32)}`, { headers })
      return { addressIndex: index % 5, status }
    }

    async function completeSignIn (index) {
      await advanceTime(3000 + index * MINUTE_MS / 2)
      const { sendRequest } = await addUser(createAccount({ username: `real-${index}` }))
      return (await sendRequest('GET', '/prefetch/results')).status
    }

    const abandonedStarts = Promise.all(createRange(0, 100 * minuteCount).map(abandonSignIn))
    assert.deepEqual(await Promise.all(createRange(0, 10).map(completeSignIn)), Array(10).fill(200))
    const servedStarts = (await abandonedStarts).filter(({ status }) => status === 302)
    const countServedStarts = index => servedStarts.filter(start => start.addressIndex === index).length
    const servedCounts = createRange(0, 5).map(countServedStarts)
    const jobsPerMinute = catalogue.getRequests(RELEASE_REQUESTS).length / minuteCount
    t.diagnostic(`servedCounts=${servedCounts}, jobsPerMinute=${jobsPerMinute}`)
    assertBetween(Math.max(...servedCounts) - Math.min(...servedCounts), 0, 1)
    assertBetween(getPeakWindowCount(catalogue.getRequests({ kind: 'token', path: '/request_token' })), 1, 9)
    assertBetween(jobsPerMinute, 37, 52)
  })
})

test('exchanges with wrong verifiers share the 15% after the first one', () => {
  return runSimulation({}, async ({ catalogue, sendAnonymousRequest }) => {
    const state = 'a'.repeat(32)
    const { headers } = await sendAnonymousRequest('GET', `/auth/start?state=${state}`)
    const oauthToken = new URL(headers.location).searchParams.get('oauth_token')
    const body = { state, oauthToken, oauthVerifier: 'wrong' }
    await Promise.all(createRange(0, 40).map(() => sendAnonymousRequest('POST', '/auth/session', { body })))
    assert.equal(catalogue.getRequests({ kind: 'token', path: '/access_token' }).length, 4)
  })
})
