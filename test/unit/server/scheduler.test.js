import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { parseRateLimitHeaders } from '#server/catalogue/responses.js'
import { createBucketState } from '#server/rate-limit/bucket-state.js'
import { createPolicy, getPauseDurations } from '#server/rate-limit/policy.js'
import { scheduleWaiters } from '#server/rate-limit/scheduler.js'
import { addUsage, createUsage, getPrefetchTokensPerMs } from '#server/rate-limit/usage.js'

const START_MS = 10_000_000

function createWaiter (properties) {
  return { processId: 'local', callerId: 1, tokenCount: 1, queuedAtMs: START_MS, deadlineMs: Infinity, ...properties }
}

function createWaiters (count, properties) {
  return Array.from({ length: count }, (_, index) => createWaiter({ callerId: 100 + index, ...properties }))
}

function createBucket (requestsPerMinute = 60, policyOverrides = {}) {
  const state = createBucketState()
  const policy = { ...createPolicy({ requestsPerMinute }), ...policyOverrides }

  function runSchedule (localWaiters, elapsedMs = 0) {
    const { processId } = localWaiters[0]
    return scheduleWaiters({ state, policy, processId, localWaiters, nowMs: START_MS + elapsedMs })
  }

  /** Returns the tokens that `waiters` get when each asks again at once. */
  function runSaturated (waiters, endMs, startMs = 0) {
    const tokens = []
    for (let elapsedMs = startMs; elapsedMs < endMs;) {
      const { grants, nextRunAtMs } = runSchedule(waiters, elapsedMs)
      tokens.push(...grants.flatMap(grant => grant.tokens))
      if (grants.length === 0) elapsedMs = Math.ceil(nextRunAtMs) - START_MS
    }
    return tokens
  }

  return { state, runSchedule, runSaturated }
}

test('no 60 s window exceeds the limit for any sequence of requests', () => {
  const anyPriority = fc.constantFrom('interactive', 'anonymous', 'list', 'missing', 'refresh')
  const step = fc.record({ delayMs: fc.nat(8000), count: fc.integer({ min: 1, max: 25 }), priority: anyPriority })
  const steps = fc.array(step, { minLength: 20, maxLength: 40 })
  fc.assert(fc.property(fc.integer({ min: 1, max: 80 }), steps, (limit, requestSteps) => {
    const { runSchedule } = createBucket(limit)
    let elapsedMs = 0
    const timesMs = requestSteps.flatMap(({ delayMs, count, priority }) => {
      elapsedMs += delayMs
      const tokenCount = priority === 'list' ? Math.ceil(Math.min(count, limit / 10)) : 1
      const { grants } = runSchedule(createWaiters(count, { priority, tokenCount }), elapsedMs)
      return grants.flatMap(grant => grant.tokens).map(token => token.spentAtMs)
    })
    assert.ok(timesMs.length > 0)
    assert.ok(timesMs.slice(limit).every((timeMs, index) => timeMs - timesMs[index] > 60_000))
  }), { seed: 1, numRuns: 40 })
})

test('list pages burst to 40 tokens, are then spaced, and leave 8 for users', () => {
  const { runSchedule, runSaturated } = createBucket()
  const timesMs = runSaturated([createWaiter({ priority: 'list' })], 30_000).map(token => token.spentAtMs - START_MS)
  assert.equal(timesMs.length, 52)
  assert.deepEqual(timesMs.slice(39, 43), [0, 0, 1169, 2337])
  assert.equal(runSchedule(createWaiters(9, { priority: 'interactive' }), 30_000).grants.length, 8)
})

test('a waiter for 11 tokens gets none in time behind prefetch, and all of them on its retry', () => {
  const { runSchedule, runSaturated } = createBucket()
  const job = createWaiter({ priority: 'missing', callerId: 2 })
  const createWrite = endMs => createWaiter({ priority: 'list', tokenCount: 11, deadlineMs: START_MS + endMs })
  runSaturated([job], 70_000)
  assert.deepEqual(runSaturated([job, createWrite(80_000)], 80_000, 70_000), [])
  const [{ readyAtMs }] = runSchedule([job, createWrite(80_000)], 80_000).rejections
  const retryMs = Math.ceil(readyAtMs) - START_MS
  runSaturated([job], retryMs, 80_000)
  const tokens = runSaturated([job, createWrite(retryMs + 10_000)], retryMs + 10_000, retryMs)
  assert.deepEqual(tokens.map(token => token.priority), Array(11).fill('list'))
})

test('prefetch is evenly spaced and uses 85% of the real limit and 84% of a high one, with a bounded state', () => {
  for (const [limit, expectedShare] of [[60, 0.85], [6000, 0.84]]) {
    const { state, runSaturated } = createBucket(limit)
    const tokens = runSaturated([createWaiter({ priority: 'missing' })], 180_000)
    assert.ok(tokens.length >= 3 * expectedShare * limit, `limit=${limit}, tokenCount=${tokens.length}`)
    assert.ok(tokens[10].spentAtMs - tokens[0].spentAtMs > 10 * 60_000 / limit)
    assert.ok(state.spentEntries.length <= 62)
  }
})

test('list pages precede prefetch, which keeps a tenth of the limit, and accounts take turns', () => {
  const waiters = [
    createWaiter({ priority: 'missing' }),
    ...createWaiters(3, { priority: 'list', callerId: 2 }),
    createWaiter({ priority: 'list', callerId: 3 })
  ]
  const lastWindowTokens = createBucket(60, { accountListLimit: Infinity }).runSaturated(waiters, 1_200_000).slice(-52)
  const countTokens = callerId => lastWindowTokens.filter(token => token.callerId === callerId).length
  const [prefetchCount, ...listCounts] = [1, 2, 3].map(countTokens)
  assert.equal(prefetchCount, 6)
  assert.deepEqual(listCounts, [23, 23])
})

test('missing jobs get 4 tokens for each of a refresh, from the moment that they arrive', () => {
  const { runSaturated } = createBucket()
  const [missingWaiters, refreshWaiters] = ['missing', 'refresh'].map(priority => createWaiters(3, { priority }))
  assert.equal(runSaturated(refreshWaiters, 60_000).length, 52)
  const tokens = runSaturated([...missingWaiters, ...refreshWaiters], 80_000, 60_000)
  assert.equal(tokens.slice(0, 15).map(token => token.priority[0]).join(''), 'mmmmr'.repeat(3))
})

for (const priority of ['missing', 'refresh']) {
  test(`after 60 pages, an account leaves two thirds of the tokens to ${priority} jobs, until it has paused`, () => {
    const { state, runSaturated } = createBucket()
    const waiters = [createWaiter({ priority }), ...createWaiters(4, { priority: 'list', callerId: 2 })]
    const countTokens = (tokens, tokenPriority) => tokens.filter(token => token.priority === tokenPriority).length
    const tokens = runSaturated(waiters, 1_800_000)
    assert.equal(countTokens(tokens, 'list'), 60)
    assert.ok(state.usage.pageEntries.length <= 11)
    assert.deepEqual([priority, 'bulk'].map(name => countTokens(tokens.slice(-51), name)), [34, 17])
    assert.equal(countTokens(runSaturated(waiters, 2_700_000, 2_500_000), 'list'), 60)
  })
}

test("an account past its list limit follows other accounts' pages, and is not slowed without prefetch", () => {
  const { runSaturated } = createBucket()
  const bulkWaiter = createWaiter({ priority: 'list', callerId: 2 })
  assert.equal(runSaturated([bulkWaiter], 180_000).filter(token => token.priority === 'list').length, 3 * 52)
  const waiters = [bulkWaiter, createWaiter({ priority: 'refresh' }), createWaiter({ priority: 'list', callerId: 3 })]
  const tokens = runSaturated(waiters, 240_000, 180_000)
  assert.ok(tokens.filter(token => token.callerId === 3).length >= 43)
})

test('a sign-in pauses refreshes, and list pages take the tokens that returned meanwhile at once', () => {
  const { runSchedule, runSaturated } = createBucket()
  const refreshWaiters = [createWaiter({ priority: 'refresh' })]
  runSaturated(refreshWaiters, 120_000)
  runSchedule([createWaiter({ priority: 'anonymous' })], 120_000)
  assert.equal(runSaturated(refreshWaiters, 150_000, 120_000).length, 0)
  assert.equal(runSchedule([createWaiter({ priority: 'missing' })], 150_000).grants.length, 1)
  assert.equal(runSchedule(createWaiters(40, { priority: 'list' }), 150_000).grants.length, 24)
})

test('a sign-in every 5 minutes costs refreshes less than 5% of their tokens', () => {
  const { runSchedule, runSaturated } = createBucket()
  const [intervalMs, durationMs] = [300_000, 7_500_000]
  let tokenCount = 0
  for (let startMs = 0; startMs < durationMs; startMs += intervalMs) {
    runSchedule([createWaiter({ priority: 'anonymous' })], startMs)
    tokenCount += runSaturated([createWaiter({ priority: 'refresh' })], startMs + intervalMs, startMs).length
  }
  assert.ok(tokenCount > 0.95 * 52 * durationMs / 60_750, `tokenCount=${tokenCount}`)
})

test('getPrefetchTokensPerMs subtracts the recent calls of users, down to the minimum share', () => {
  const policy = createPolicy({ requestsPerMinute: 60 })
  const durationMs = 180 * 60_000
  for (const [priority, callsPerMinute, idleMs, expectedTokensPerMinute] of [
    ['list', 20, 0, 31],
    ['interactive', 50, 0, 6],
    ['refresh', 20, 0, 51],
    ['list', 20, durationMs, 51]
  ]) {
    let usage = createUsage()
    for (let spentAtMs = 0; spentAtMs < durationMs; spentAtMs += 60_000 / callsPerMinute) {
      usage = addUsage({ usage, token: { callerId: 1, priority, spentAtMs }, count: 1 })
    }
    const tokensPerMs = getPrefetchTokensPerMs({ usage, policy, nowMs: durationMs + idleMs })
    assert.equal(Math.round(tokensPerMs * 60_000), expectedTokensPerMinute)
  }
})

test("one account's requests cannot take the reserve of the others", () => {
  const { runSchedule, runSaturated } = createBucket()
  assert.equal(runSaturated([createWaiter({ priority: 'interactive' })], 50_000).length, 52)
  assert.equal(runSchedule(createWaiters(8, { priority: 'interactive' }), 50_000).grants.length, 8)
})

test("a process leaves the last token to another process's earlier waiter until that waiter expires", () => {
  const { state, runSchedule } = createBucket(1)
  state.pausedUntilMs = START_MS + 100
  runSchedule([createWaiter({ priority: 'interactive', processId: 'remote' })])
  const localWaiters = [createWaiter({ priority: 'missing' })]
  assert.deepEqual([100, 3000].map(elapsedMs => runSchedule(localWaiters, elapsedMs).grants.length), [0, 1])
})

test('a waiter is rejected as soon as no token can return before its deadline', () => {
  const { runSchedule } = createBucket()
  const waiters = createWaiters(61, { priority: 'interactive', deadlineMs: START_MS + 15_000 })
  const { grants, rejections, nextRunAtMs } = runSchedule(waiters)
  const retryDelaysMs = rejections.map(({ readyAtMs }) => readyAtMs - START_MS)
  assert.deepEqual([grants.length, retryDelaysMs, nextRunAtMs], [60, [60_750], null])
})

test('a background pause holds list pages and prefetch but not users', () => {
  const { state, runSchedule } = createBucket()
  state.backgroundPausedUntilMs = START_MS + 1000
  const { grants } = runSchedule(['missing', 'list', 'interactive'].map(priority => createWaiter({ priority })))
  assert.deepEqual(grants.map(({ tokens }) => tokens[0].priority), ['interactive'])
})

test('getPauseDurations follows Retry-After and the remaining count, and ignores missing headers', () => {
  const policy = createPolicy({ requestsPerMinute: 60 })
  for (const [status, headers, expectedDurations] of [
    [429, {}, [5000, 0]],
    [429, { 'retry-after': '42' }, [42_000, 0]],
    [429, { 'retry-after': new Date(30_000).toUTCString() }, [30_000, 0]],
    [429, { 'retry-after': '999999' }, [600_000, 0]],
    [200, {}, [0, 0]],
    [200, { 'x-discogs-ratelimit-remaining': '8', 'x-discogs-ratelimit-used': '60' }, [0, 0]],
    [200, { 'x-discogs-ratelimit-remaining': '5' }, [0, 3000]],
    [404, { 'x-discogs-ratelimit-remaining': '0' }, [2000, 8000]]
  ]) {
    const rateLimit = parseRateLimitHeaders({ headers: new Headers(headers), nowMs: 0 })
    const { pauseMs, backgroundPauseMs } = getPauseDurations({ policy, status, ...rateLimit })
    assert.deepEqual([pauseMs, backgroundPauseMs], expectedDurations)
  }
})

test('anonymous calls burst to 3 tokens, then come 8.7 s apart, and a new caller precedes those that flood', () => {
  const { runSchedule, runSaturated } = createBucket()
  const floodWaiters = [1, 2].flatMap(() => createWaiters(30, { priority: 'anonymous' }))
  const timesMs = runSaturated(floodWaiters, 60_000).map(token => token.spentAtMs - START_MS)
  assert.deepEqual([timesMs.length, timesMs.slice(2, 5)], [9, [0, 8679, 17_358]])
  const newWaiter = createWaiter({ priority: 'anonymous', queuedAtMs: START_MS + 60_000 })
  const { grants } = runSchedule([...floodWaiters, newWaiter], 61_000)
  assert.deepEqual(grants.map(grant => grant.waiter), [newWaiter])
})
