import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectOwnership } from '#core/entities/ownership.js'
import { addPrices, applyTableChanges, createState } from '#test/support/store-state.js'

const initialState = createState([
  { id: 1, masterId: 5, copies: [{}, {}] },
  { id: 2, masterId: 5, want: {} },
  { id: 3, masterId: 0 }
])

function describeOwnership (state, summary) {
  const { copies, wantItem, ownedPressings, wantedPressings } = selectOwnership(state, summary)
  return [copies.length, wantItem !== null, ownedPressings.map(({ id }) => id), wantedPressings.map(({ id }) => id)]
}

test('other pressings are the other listed releases of the same master', () => {
  assert.deepEqual(describeOwnership(initialState, { id: 1, masterId: 5 }), [2, false, [], [2]])
  assert.deepEqual(describeOwnership(initialState, { id: 2, masterId: 5 }), [0, true, [1], []])
  assert.deepEqual(describeOwnership(initialState, { id: 9, masterId: 5 }), [0, false, [1], [2]])
})

test('masterId 0 relates no releases', () => {
  assert.deepEqual(describeOwnership(initialState, { id: 9, masterId: 0 }), [0, false, [], []])
})

test('ownership ends with the last copy', () => {
  const removeCopies = instanceIds => applyTableChanges(initialState, { remove: { collectionItems: instanceIds } })
  assert.deepEqual(describeOwnership(removeCopies([10]), { id: 1, masterId: 5 }), [1, false, [], [2]])
  assert.deepEqual(describeOwnership(removeCopies([10, 11]), { id: 1, masterId: 5 }), [0, false, [], [2]])
  assert.deepEqual(describeOwnership(removeCopies([10, 11]), { id: 2, masterId: 5 }), [0, true, [], []])
})

test('each field keeps its identity when a price arrives', () => {
  const summary = { id: 1, masterId: 5 }
  const nextOwnership = selectOwnership(addPrices(initialState, [{ releaseId: 1 }]), summary)
  const ownership = selectOwnership(initialState, { ...summary })
  for (const [key, value] of Object.entries(ownership)) assert.equal(nextOwnership[key], value, key)
})
