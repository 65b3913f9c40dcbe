import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getColumnCount } from '#views/components/list/cell-types.js'
import { INITIAL_TRAVEL, shouldCollapse, updateTravel } from '#views/components/list/collapse-rule.js'

const MAX_OFFSET = 1000

/** Returns the collapsed state after each of `offsets`. */
function followOffsets (offsets) {
  const sizes = { contentSize: { height: MAX_OFFSET + 600 }, layoutMeasurement: { height: 600 } }
  let travel = INITIAL_TRAVEL
  let isCollapsed = false
  return offsets.map(y => {
    travel = updateTravel(travel, { contentOffset: { y }, ...sizes })
    isCollapsed = shouldCollapse({ travel, controlsHeight: 94, isCollapsed })
    return isCollapsed
  })
}

test('the controls collapse only once their space has scrolled out of view', () => {
  assert.deepEqual(followOffsets([-80, 0, 60, 93.7, 90]), [false, false, false, true, false])
})

test('jitter changes nothing, and small steps in one direction accumulate', () => {
  assert.deepEqual(followOffsets([500, 490, 500, 485, 495]), Array(5).fill(true))
  assert.deepEqual(followOffsets([500, 490, 480, 470, 500, 530, 560]), [true, true, true, false, false, false, true])
})

test('the bounce at the end of the list does not expand the controls', () => {
  assert.deepEqual(followOffsets([900, MAX_OFFSET + 120, MAX_OFFSET + 40, MAX_OFFSET]), Array(4).fill(true))
})

test('each cover size has its own column count at any width and font scale', () => {
  const getCounts = size => ['row', 'large', 'medium', 'wall'].map(cellType => getColumnCount({ cellType, ...size }))
  assert.deepEqual(getCounts({ width: 320, fontScale: 1 }), [1, 2, 3, 4])
  assert.deepEqual(getCounts({ width: 440, fontScale: 1.3 }), [1, 2, 3, 4])
  assert.deepEqual(getCounts({ width: 820, fontScale: 1 }), [1, 3, 5, 8])
  assert.deepEqual(getCounts({ width: 390, fontScale: 2 }), [1, 1, 2, 4])
})
