import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createActionChanges } from '#core/entities/action-changes.js'
import {
  selectCollectionItems, selectPendingActions, selectSummaries, selectWantItems
} from '#core/entities/list-selectors.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { createSummaryRecord } from '#core/entities/summaries.js'
import { applyChanges } from '#core/entities/tables.js'
import { rootReducer } from '#core/reducers.js'
import { addReleases, applyTableChanges, createState, createSummary } from '#test/support/store-state.js'

const RELEASES = [{ id: 1, copies: [{}, {}] }, { id: 2, copies: [{}], want: {} }, { id: 3, want: { rating: 0 } }]
const KINDS = ['addCollection', 'editCollection', 'removeCollection', 'addWant', 'editWant', 'removeWant']

const selectShownTables = state =>
  [selectCollectionItems, selectWantItems, selectSummaries].map(selector => selector(state))

function queueAction (state, { id, kind, releaseId, value }) {
  const release = createSummaryRecord(createSummary({ id: releaseId }))
  const instanceId = releaseId * 10 + value % 2
  const values = { folderId: 1, notes: null, rating: 0, changes: { rating: value }, createdAt: '2026-01-01T00:00:00Z' }
  return rootReducer(state, pendingActionEvents.queueAction({ id, kind, releaseId, release, instanceId, ...values }))
}

function confirmFirstAction (state) {
  const [action] = selectPendingActions(state)
  if (!action) return state
  const changes = createActionChanges({ tables: selectStoredTables(state), action })
  return applyTableChanges(state, { ...changes, confirmation: { id: action.id, remainingAction: null } })
}

const OPERATIONS = {
  queueAction,
  confirmFirstAction,
  removeAction: (state, { value }) =>
    rootReducer(state, pendingActionEvents.removeActions({ ids: [selectPendingActions(state)[value]?.id] })),
  syncRelease: (state, { releaseId, value }) => addReleases(state, [{ id: releaseId, copies: [{ folderId: value }] }]),
  syncRemoval: (state, { releaseId }) => applyTableChanges(state, { remove: { collectionItems: [releaseId * 10] } })
}

test('the incremental tables equal the stored ones with every action applied in order', () => {
  const step = fc.record({
    name: fc.constantFrom('queueAction', 'queueAction', ...Object.keys(OPERATIONS)),
    kind: fc.constantFrom(...KINDS),
    releaseId: fc.integer({ min: 1, max: 4 }),
    value: fc.nat(3)
  })
  const applyAction = (tables, action) => applyChanges(tables, createActionChanges({ tables, action }))
  fc.assert(fc.property(fc.array(step, { maxLength: 20, size: 'max' }), steps => {
    let state = createState(RELEASES)
    for (const [id, { name, ...values }] of steps.entries()) {
      state = OPERATIONS[name](state, { id, ...values })
      const expected = selectPendingActions(state).reduce(applyAction, selectStoredTables(state))
      assert.deepEqual(selectShownTables(state), [expected.collectionItems, expected.wantItems, expected.summaries])
    }
  }), { seed: 1, numRuns: 200 })
})

for (const kind of ['editCollection', 'removeCollection', 'editWant', 'removeWant']) {
  test(`the confirmation of ${kind} keeps the identity of every table while another action is active`, () => {
    const firstState = queueAction(createState(RELEASES), { id: 1, kind, releaseId: 2, value: 2 })
    const state = queueAction(firstState, { id: 2, kind: 'editCollection', releaseId: 1, value: 3 })
    const previousTables = selectShownTables(state)
    selectShownTables(confirmFirstAction(state)).forEach((table, index) => assert.equal(table, previousTables[index]))
  })
}
