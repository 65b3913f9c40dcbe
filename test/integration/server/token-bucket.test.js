import assert from 'node:assert/strict'
import { test } from 'node:test'
import FakeTimers from '@sinonjs/fake-timers'
import { createPolicy } from '#server/rate-limit/policy.js'
import { createTokenBucket } from '#server/rate-limit/token-bucket.js'
import { waitUntil } from '#test/support/wait-until.js'
import { startFixture } from './support/fixture.js'
import { createRange } from './support/requests.js'

const { backend } = await startFixture()
const timers = FakeTimers.createClock(Date.UTC(2027, 0, 1))
const clock = { now: () => timers.now, setTimeout: timers.setTimeout, clearTimeout: timers.clearTimeout }

function createBucket (t, requestsPerMinute) {
  const bucket = createTokenBucket({ database: backend, clock, policy: createPolicy({ requestsPerMinute }) })
  t.after(bucket.stop)
  return bucket
}

async function acquireWithoutWait (bucket, callerId = 1, priority = 'interactive') {
  const { signal } = new AbortController()
  const request = { callerId, priority, callCount: 1, deadlineMs: clock.now(), signal }
  const [token] = await bucket.acquireTokens(request)
  return token
}

test('buckets that race for one row grant exactly the limit', async t => {
  const buckets = createRange(0, 5).map(() => createBucket(t, 60))
  const acquisitions = createRange(0, 100).map(index => acquireWithoutWait(buckets[index % 5], index))
  const rejections = (await Promise.allSettled(acquisitions)).filter(({ reason }) => reason)
  assert.deepEqual(rejections.map(({ reason }) => reason.code), Array(40).fill('catalogue_busy'))
})

test('a refunded token is available again at once', async t => {
  const bucket = createBucket(t, 1)
  const token = await acquireWithoutWait(bucket)
  await assert.rejects(acquireWithoutWait(bucket), { code: 'catalogue_busy' })
  bucket.refundToken(token)
  assert.deepEqual(await acquireWithoutWait(bucket), token)
})

test('a token that is used late returns a whole window after its use', async t => {
  const bucket = createBucket(t, 1)
  const token = await acquireWithoutWait(bucket)
  timers.tick(5000)
  bucket.recordTokenUse(token)
  await assert.rejects(acquireWithoutWait(bucket), { retryAfterMs: 60_750 })
})

test("a caller's id leaves the stored state within 11 minutes, although no other call follows", async t => {
  const isCallerStored = async () => /pseudonym/.test(JSON.stringify(await backend.query('SELECT * FROM token_bucket')))
  await acquireWithoutWait(createBucket(t, 60), 'pseudonym', 'list')
  assert.ok(await isCallerStored())
  timers.tick(11 * 60_000)
  await waitUntil(async () => !await isCallerStored())
})
