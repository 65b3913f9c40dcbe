import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createRandomPicker } from '#core/lists/random-picker.js'

const createRows = releaseIds => [{ isHeader: true }, ...releaseIds.map(id => ({ release: { id } }))]

test('every release is picked once per cycle, and never twice in a row', () => {
  const pickEntry = createRandomPicker()
  const rows = createRows([1, 2, 2, 3])
  const pickedIds = Array.from({ length: 300 }, () => pickEntry(rows).release.id)
  for (let start = 0; start < pickedIds.length; start += 3) {
    const cycleIds = pickedIds.slice(start, start + 3)
    assert.deepEqual(cycleIds.sort(), [1, 2, 3])
  }
  assert.ok(pickedIds.every((releaseId, index) => releaseId !== pickedIds[index + 1]))
})

test('the pick depends on the random number, and its history persists across views', context => {
  context.mock.method(Math, 'random', () => 0.99)
  const pickEntry = createRandomPicker()
  const pickedIds = [[1, 2, 3], [2, 3], [1, 2, 3]].map(releaseIds => pickEntry(createRows(releaseIds)).release.id)
  assert.deepEqual(pickedIds, [3, 2, 1])
})

test('a single release is picked repeatedly, and an empty view gives null', () => {
  const pickEntry = createRandomPicker()
  const pickedEntries = [[1], [1], []].map(releaseIds => pickEntry(createRows(releaseIds)))
  assert.deepEqual(pickedEntries, [{ release: { id: 1 } }, { release: { id: 1 } }, null])
})
