// How missing jobs, refreshes and list pages share the real limit, and what the backend says about it.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { enqueueJobs, readResults } from './support/requests.js'
import { startPrefetch } from './support/scenarios.js'
import { MINUTE_MS, runSimulation } from './support/simulation.js'

// The first sign-in pauses refreshes for about this long.
const SIGN_IN_PAUSE_MS = 50_000

let accountCount = 0

function startDisjointPrefetch (options) {
  accountCount++
  return startPrefetch({ username: `collector-${accountCount}`, firstReleaseId: accountCount * 1000, ...options })
}

async function readPagesUntil ({ clock, advanceTime, sendRequest, endMs }) {
  while (clock.now() < endMs) {
    const { status } = await sendRequest('GET', '/wantlist?page=1')
    if (status !== 200) await advanceTime(1000)
  }
}

function assertNear ({ actual, expected, tolerance }) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `actual=${actual}, expected=${expected}, tolerance=${tolerance}`)
}

/** Compares the user's current estimate with the time until `countName` is 0. */
async function assertEstimateHolds ({ clock, advanceTime, user, countName }) {
  const startMs = clock.now()
  const { estimatedRemainingSeconds } = await readResults(user)
  while ((await readResults(user))[countName] > 0) await advanceTime(2000)
  const elapsedSeconds = (clock.now() - startMs) / 1000
  assertNear({ actual: estimatedRemainingSeconds, expected: elapsedSeconds, tolerance: 0.1 * elapsedSeconds })
}

test("three backends give missing jobs 80% of the requests, although a seller's refresh takes two", async () => {
  await runSimulation({}, async ({ catalogue, addUser, advanceTime, query }) => {
    const refreshBatch = { addUser, jobCount: 30, isRefresh: true, resourceType: 'price', hasSellerSettings: true }
    await startDisjointPrefetch(refreshBatch)
    await advanceTime(SIGN_IN_PAUSE_MS)
    const newcomer = await startDisjointPrefetch({ addUser, jobCount: 150 })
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
    const refreshingUser = await startDisjointPrefetch({ addUser, jobCount: 75, isRefresh: true })
    await advanceTime(SIGN_IN_PAUSE_MS)
    await startDisjointPrefetch({ addUser, jobCount: 100 })
    const seller = await startDisjointPrefetch({ addUser, jobCount: 25, hasSellerSettings: true })
    await enqueueJobs({ ...seller, resourceType: 'price' })
    await advanceTime(15_000)
    await assertEstimateHolds({ clock, advanceTime, user: seller, countName: 'missingCount' })

    const { pendingCount, missingCount } = await readResults(refreshingUser)
    assert.deepEqual([pendingCount > 0, missingCount], [true, 0])
    await assertEstimateHolds({ clock, advanceTime, user: refreshingUser, countName: 'pendingCount' })
    assert.equal((await readResults(refreshingUser)).estimatedRemainingSeconds, 0)
  })
})

test('the estimate holds soon after another account has started to page without pause', async () => {
  await runSimulation({ backendCount: 1 }, async ({ clock, addUser, advanceTime }) => {
    const { sendRequest } = await addUser(createAccount({ username: 'pager', wantlist: [1] }))
    const paging = readPagesUntil({ clock, advanceTime, sendRequest, endMs: clock.now() + 3.5 * MINUTE_MS })
    await advanceTime(70_000)
    const user = await startDisjointPrefetch({ addUser, jobCount: 70 })
    await advanceTime(MINUTE_MS)
    await assertEstimateHolds({ clock, advanceTime, user, countName: 'missingCount' }).finally(() => paging)
  })
})

test('prefetch keeps over half of the limit once an account has paged past its limit', async () => {
  await runSimulation({ backendCount: 2 }, async ({ catalogue, clock, addUser, advanceTime }) => {
    await startDisjointPrefetch({ addUser, jobCount: 150, isRefresh: true })
    const { sendRequest } = await addUser(createAccount({ username: 'pager', wantlist: [1] }))
    const endMs = clock.now() + 3 * MINUTE_MS
    await readPagesUntil({ clock, advanceTime, sendRequest, endMs })
    const countLastMinute = path => catalogue.getRequests({ path }).filter(({ timeMs }) => timeMs > endMs - MINUTE_MS)
    assertNear({ actual: countLastMinute('/releases/').length, expected: 34, tolerance: 3 })
    assertNear({ actual: countLastMinute('/wants').length, expected: 17, tolerance: 2 })
  })
})

test('jobs that the cache can answer by their turn cost neither a request nor a turn', async () => {
  await runSimulation({ backendCount: 1 }, async ({ catalogue, addUser, advanceTime }) => {
    await startDisjointPrefetch({ addUser, jobCount: 50 })
    const user = await startDisjointPrefetch({ addUser, jobCount: 21 })
    catalogue.clearRequests()
    await Promise.all(user.releaseIds.slice(0, 20).map(releaseId => user.sendRequest('GET', `/releases/${releaseId}`)))
    await advanceTime(8000)
    assert.equal((await readResults(user)).missingCount, 0)
    assert.equal(catalogue.getRequests({ username: user.username }).length, 21)
  })
})
