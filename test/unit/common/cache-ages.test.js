import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY_MS, isFresh } from '@sleevecase/common/cache-ages.js'

test('isFresh is true from 5 minutes in the future until maxAgeMs, and false without a time', () => {
  const fetchedAt = new Date(0).toISOString()
  const agesMs = [-365 * DAY_MS, -300_001, -300_000, 0, DAY_MS - 1, DAY_MS]
  const results = agesMs.map(nowMs => isFresh({ fetchedAt, maxAgeMs: DAY_MS, nowMs }))
  assert.deepEqual(results, [false, false, true, true, true, false])
  assert.equal(isFresh({ fetchedAt: null, maxAgeMs: DAY_MS, nowMs: 0 }), false)
})
