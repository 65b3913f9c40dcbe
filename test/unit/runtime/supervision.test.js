import assert from 'node:assert/strict'
import { test } from 'node:test'

import { runSaga, stdChannel } from 'redux-saga'
import { takeEvery } from 'redux-saga/effects'

import { superviseSaga } from '#core/runtime/supervision.js'
import { createFakeClock } from '#test/fakes/clock.js'

function startSupervisor (saga) {
  const channel = stdChannel()
  const clock = createFakeClock()
  const errorTimesMs = []
  const diagnostics = { captureError: () => errorTimesMs.push(clock.getOffsetMs()) }
  runSaga({ channel, context: { clock, diagnostics } }, superviseSaga, saga)
  return { channel, clock, errorTimesMs }
}

test('a watcher whose worker throws is reported and handles the next action', () => {
  const handledIds = []
  const { channel, errorTimesMs } = startSupervisor(function * () {
    yield takeEvery('run', ({ payload }) => handledIds.push(payload.id))
  })
  channel.put({ type: 'run', payload: null })
  channel.put({ type: 'run', payload: { id: 7 } })
  assert.deepEqual({ handledIds, errorTimesMs }, { handledIds: [7], errorTimesMs: [0] })
})

test('a saga that always throws is restarted with backoff', () => {
  const { clock, errorTimesMs } = startSupervisor(() => { throw new Error('Defect') })
  clock.advanceTime(10_000)
  assert.deepEqual(errorTimesMs, [0, 0, 1000, 3000, 7000])
})
