import assert from 'node:assert/strict'
import { test } from 'node:test'

import { mergeTargetPrices, mergeValueHistory } from '#core/backup/merge.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { selectValueHistory } from '#core/entities/value-selectors.js'
import { finishSteps } from '#test/support/steps.js'
import { applyTableChanges, createState } from '#test/support/store-state.js'

const createTimestamp = (day, hour = 12) => new Date(2026, 2, day, hour).toISOString()

function createValue ({ day, hour, median, currency = 'USD' }) {
  return { fetchedAt: createTimestamp(day, hour), currency, min: null, median, max: null }
}

function restoreValues (state, valueHistory) {
  const storedPoints = selectStoredTables(state).valuePoints
  const { points, dayCount } = finishSteps(mergeValueHistory({ storedPoints, valueHistory }))
  return { state: applyTableChanges(state, { upsert: { valuePoints: points } }), dayCount }
}

const createValueState = valuePoints => applyTableChanges(createState([]), { upsert: { valuePoints } })
const listMedians = state => selectValueHistory(state).map(point => point.median)

test('the later value of a day wins, and a second restore changes nothing', () => {
  const storedState = createValueState([
    { id: '2026-03-02:USD', value: createValue({ day: 2, hour: 15, median: 20 }) },
    { id: '2026-03-03:USD', value: createValue({ day: 3, hour: 9, median: 30 }) },
    { id: '2026-03-04:USD', value: createValue({ day: 4, median: 40 }) }
  ])
  const valueHistory = [1, 2, 3].map(day => createValue({ day, median: day }))
  valueHistory.push(createValue({ day: 1, median: 9, currency: 'EUR' }))
  const { state, dayCount } = restoreValues(storedState, valueHistory)
  assert.deepEqual([listMedians(state), dayCount], [[1, 20, 3, 40], 2])
  assert.deepEqual(restoreValues(state, valueHistory), { state, dayCount: 0 })
})

test('a restored day does not replace a point that got the same date in another time zone', () => {
  const storedState = createValueState([{ id: '2026-03-01:USD', value: createValue({ day: 2, hour: 1, median: 20 }) }])
  assert.deepEqual(listMedians(restoreValues(storedState, [createValue({ day: 1, median: 10 })]).state), [10, 20])
})

test('the later target wins, and a stored one that differs is counted as kept', () => {
  const createTarget = (releaseId, day, currency) =>
    ({ releaseId, amount: 5, currency, updatedAt: createTimestamp(day) })
  const stored = [createTarget(1, 1, 'USD'), createTarget(2, 3, 'USD'), createTarget(3, 2, 'EUR')]
  const storedTargets = new Map(stored.map(target => [target.releaseId, target]))
  const targetPrices = [1, 2, 3, 4].map(releaseId => createTarget(releaseId, 2, 'EUR'))
  const expectedResult = { targets: [targetPrices[0], targetPrices[3]], keptCount: 1 }
  assert.deepEqual(mergeTargetPrices({ storedTargets, targetPrices }), expectedResult)
})
