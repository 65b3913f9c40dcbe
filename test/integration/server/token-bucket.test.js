import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createPolicy } from '#server/rate-limit/policy.js'
import { createTokenBucket } from '#server/rate-limit/token-bucket.js'
import { systemClock } from '#server/shared/clock.js'
import { startFixture } from './support/fixture.js'
import { createRange } from './support/requests.js'

const { backend } = await startFixture()
let nowMs = Date.UTC(2027, 0, 1)

function createBucket (t, requestsPerMinute) {
  const clock = { ...systemClock, now: () => nowMs }
  const bucket = createTokenBucket({ database: backend, clock, policy: createPolicy({ requestsPerMinute }) })
  t.after(bucket.stop)
  return bucket
}

async function acquireWithoutWait (bucket, callerId = 1) {
  const { signal } = new AbortController()
  const request = { callerId, priority: 'interactive', callCount: 1, deadlineMs: nowMs, signal }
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
  nowMs += 5000
  bucket.recordTokenUse(token)
  await assert.rejects(acquireWithoutWait(bucket), { retryAfterMs: 60_750 })
})
