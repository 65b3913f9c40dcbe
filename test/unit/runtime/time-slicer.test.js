import assert from 'node:assert/strict'
import { test } from 'node:test'

import { systemClock } from '#core/runtime/clock.js'
import { createTimeSlicer } from '#core/runtime/time-slicer.js'

test('pause lets a pending task run after each slice, and starts no timer', async t => {
  const { mock: timerMock } = t.mock.method(globalThis, 'setTimeout')
  let nowMs = 0
  const { pause } = createTimeSlicer({ ...systemClock, getNowMs: () => nowMs })
  const events = []
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    if (stepIndex % 2 === 0) setImmediate(() => events.push('input'))
    events.push('step')
    nowMs++
    await pause()
  }
  assert.deepEqual(events, ['step', 'step', 'input', 'step', 'step', 'input'])
  assert.equal(timerMock.callCount(), 0)
})
