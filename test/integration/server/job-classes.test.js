// How missing jobs, refreshes and list pages share the real limit, and what the backend says about it.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createRange, enqueueJobs } from './support/requests.js'
import { MINUTE_MS, runSimulation } from './support/simulation.js'

// The first sign-in pauses refreshes for about this long.
const SIGN_IN_PAUSE_MS = 50_000

let accountCount = 0

async function startPrefetch ({ addUser, jobCount, hasSellerSettings, ...batch }) {
  const releaseIds = createRange(++accountCount * 1000, jobCount)
  const account = createAccount({ username: `collector-${accountCount}`, collection: releaseIds, hasSellerSettings })
  const user = await addUser(account)
  await enqueueJobs({ ...user, ...batch, releaseIds })
  return { ...user, releaseIds }
}

async function readResults ({ sendRequest }) {
  return (await sendRequest('GET', '/prefetch/results')).body
}

function assertNear ({ actual, expected, tolerance }) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `actual=${actual}, expected=${expected}, tolerance=${tolerance}`)
}

test("three backends give missing jobs 80% of the requests, although a seller's refresh takes two", async () => {
  await runSimulation({}, async ({ catalogue, addUser, advanceTime, query }) => {
    const refreshBatch = { addUser, jobCount: 30, isRefresh: true, resourceType: 'price', hasSellerSettings: true }
    await startPrefetch(refreshBatch)
    await advanceTime(SIGN_IN_PAUSE_MS)
    const newcomer = await startPrefetch({ addUser, jobCount: 150 })
    catalogue.clearRequests()
    await advanceTime(2 * MINUTE_MS)
    const usernames = catalogue.getRequests().slice(0, 100).map(request => request.username)
    assertNear({ actual: usernames.filter(name => name === newcomer.username).length, expected: 80, tolerance: 1 })
    const paths = catalogue.getRequests().map(request => request.path)
    assert.equal(new Set(paths).size, paths.length, 'a refresh that runs out of time repeats no request')
    assert.deepEqual(await query('SELECT FROM prefetch_jobs WHERE failure_count > 0'), [])
  })
})

test("a seller's estimate holds from before its details, with another newcomer and refreshes", async () => {
  await runSimulation({ backendCount: 1 }, async ({ clock, addUser, advanceTime }) => {
    const refreshingUser = await startPrefetch({ addUser, jobCount: 100, isRefresh: true })
    await advanceTime(SIGN_IN_PAUSE_MS)
    await startPrefetch({ addUser, jobCount: 100 })
    const seller = await startPrefetch({ addUser, jobCount: 25, hasSellerSettings: true })
    await enqueueJobs({ ...seller, resourceType: 'price' })
    await advanceTime(15_000)
    const startMs = clock.now()
    const { estimatedRemainingSeconds } = await readResults(seller)
    while ((await readResults(seller)).missingCount > 0) await advanceTime(5000)
    const elapsedSeconds = (clock.now() - startMs) / 1000
    assertNear({ actual: estimatedRemainingSeconds, expected: elapsedSeconds, tolerance: 0.1 * elapsedSeconds })

    const refreshResults = await readResults(refreshingUser)
    assert.ok(refreshResults.pendingCount > 0)
    assert.deepEqual([refreshResults.missingCount, refreshResults.estimatedRemainingSeconds], [0, 0])
  })
})

test('prefetch keeps over half of the limit once an account has paged past its limit', async () => {
  await runSimulation({ backendCount: 2 }, async ({ catalogue, clock, addUser, advanceTime }) => {
    await startPrefetch({ addUser, jobCount: 150, isRefresh: true })
    const { sendRequest } = await addUser(createAccount({ username: 'pager', wantlist: [1] }))
    const endMs = clock.now() + 3 * MINUTE_MS
    while (clock.now() < endMs) {
      const { status } = await sendRequest('GET', '/wantlist?page=1')
      if (status !== 200) await advanceTime(1000)
    }
    const countLastMinute = path => catalogue.getRequests({ path }).filter(({ timeMs }) => timeMs > endMs - MINUTE_MS)
    assertNear({ actual: countLastMinute('/releases/').length, expected: 34, tolerance: 3 })
    assertNear({ actual: countLastMinute('/wants').length, expected: 17, tolerance: 2 })
  })
})

test('jobs that the cache can answer by their turn cost neither a request nor a turn', async () => {
  await runSimulation({ backendCount: 1 }, async ({ catalogue, addUser, advanceTime }) => {
    await startPrefetch({ addUser, jobCount: 50 })
    const user = await startPrefetch({ addUser, jobCount: 21 })
    catalogue.clearRequests()
    await Promise.all(user.releaseIds.slice(0, 20).map(releaseId => user.sendRequest('GET', `/releases/${releaseId}`)))
    await advanceTime(8000)
    assert.equal((await readResults(user)).missingCount, 0)
    assert.equal(catalogue.getRequests({ username: user.username }).length, 21)
  })
})
