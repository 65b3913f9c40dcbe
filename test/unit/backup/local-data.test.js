import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCanBackUp, selectLocalDataCounts } from '#core/account/local-data.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { rootReducer } from '#core/reducers.js'
import { applyTableChanges, createState } from '#test/support/store-state.js'
import { describeBackupOutcome, listLocalData } from '#views/text/local-data.js'

const TIMESTAMP = '2026-03-01T12:00:00.000Z'

const createLocalState = upsert => applyTableChanges(createState([{ id: 1, want: {} }]), { upsert })
const describeState = state => listLocalData(selectLocalDataCounts(state))
const createPoint = (currency, median) => ({ id: currency, value: { fetchedAt: TIMESTAMP, currency, median } })

test('a value without an estimate is nothing to lose or to back up', () => {
  const state = createLocalState({ valuePoints: [createPoint('USD', null)] })
  assert.deepEqual([describeState(state), selectCanBackUp(state)], [[], false])
})

test('a day with two currencies counts once', () => {
  const state = createLocalState({ valuePoints: [createPoint('USD', 10), createPoint('EUR', 9)] })
  assert.deepEqual([describeState(state), selectCanBackUp(state)], [['1 day of value history'], true])
})

test('drafts and scanned codes are listed, although no backup holds them', () => {
  const drafts = [true, true, false].map((isKept, index) => ({ id: String(index), isKept }))
  const state = createLocalState({ drafts })
  assert.deepEqual([describeState(state), selectCanBackUp(state)], [['2 records in To add', '1 scanned code'], false])
})

test('the pending add of a draft is not counted twice', () => {
  const pendingActions = [{ kind: 'addCollection', draftId: '1' }, { kind: 'addWant' }]
  const state = { ...createLocalState({ drafts: [{ id: '1', isKept: true }] }), pendingActions }
  assert.deepEqual(describeState(state), ['1 record in To add', '1 unsaved or unconfirmed change'])
})

test('a target without a want counts only until the wantlist is known', () => {
  const state = createLocalState({ targetPrices: [{ releaseId: 1 }, { releaseId: 2 }] })
  const syncedState = rootReducer(state, preferenceActions.receiveStoredValues({ lastSyncAt: TIMESTAMP }))
  assert.deepEqual([describeState(state), describeState(syncedState)], [['2 target prices'], ['1 target price']])
})

test('a restore says which targets of the phone it kept', () => {
  const outcome = { valueDayCount: 1200, targetPriceCount: 0, keptTargetCount: 2 }
  const expectedMessage = 'Restored 1,200 days of value history. Kept 2 newer target prices from this phone.'
  assert.equal(describeBackupOutcome({ operation: 'restore', outcome }).message, expectedMessage)
})
