import assert from 'node:assert/strict'
import { test } from 'node:test'

import { connectionActions } from '#core/api/slice.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { rootReducer } from '#core/reducers.js'
import { selectBulkProgress } from '#core/writes/bulk-selectors.js'
import { bulkEvents } from '#core/writes/bulk-slice.js'
import { describeBulkProgress } from '#views/text/bulk-writes.js'

const REMAINING_COUNT = 100
const run = { id: 'run', operation: 'remove' }

/** Returns the estimate per remaining call after calls at `intervalsMs`. Null stands for an hour in the background. */
function estimateIntervalMs (intervalsMs) {
  const createAction = (_, id) => ({ id, kind: 'removeCollection', releaseId: id, instanceId: id, run })
  const events = [pendingActionEvents.addWaitingActions(Array.from({ length: REMAINING_COUNT }, createAction))]
  let timeMs = 0
  for (const intervalMs of intervalsMs) {
    timeMs += intervalMs ?? 3_600_000
    if (intervalMs === null) events.push(connectionActions.setAppState({ isForeground: true }))
    events.push(bulkEvents.recordStep({ callCount: 1, timeMs }))
  }
  return selectBulkProgress(events.reduce(rootReducer, undefined)).remainingSeconds * 1000 / REMAINING_COUNT
}

const BURST = Array(40).fill(100)

for (const [description, intervalsMs, expectedMs] of [
  ['ignores the initial burst', BURST, 1170],
  ['follows the share that prefetch leaves', [...BURST, ...Array(60).fill(3500)], 3500],
  ['follows a higher rate limit', Array(150).fill(100), 100],
  ['ignores a pause', [...Array(90).fill(1170), null, 1170], 1170]
]) {
  test(`the time left ${description}`, () => {
    const estimatedMs = estimateIntervalMs(intervalsMs)
    assert.ok(Math.abs(estimatedMs / expectedMs - 1) <= 0.11, `estimatedMs=${estimatedMs}`)
  })
}

test('a summary counts saved, failed and unchanged records', () => {
  const describeSummary = (savedCount, failedCount, unchangedCount) =>
    describeBulkProgress({ status: 'finished', operation: 'move', savedCount, failedCount, unchangedCount })
  assert.deepEqual(describeSummary(1, 0, 0), { title: '1 record moved', message: '' })
  assert.deepEqual(describeSummary(27, 2, 1), { title: '27 of 29 records moved', message: '1 record needed no change' })
  assert.deepEqual(describeSummary(0, 0, 30), { title: '30 records needed no change', message: '' })
})

test('a summary does not deny an add whose values failed', () => {
  const progress = { status: 'finished', operation: 'add', savedCount: 1, failedCount: 2, unchangedCount: 0 }
  assert.equal(describeBulkProgress(progress).title, '1 of 3 records fully added')
})
