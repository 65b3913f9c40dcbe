import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createPriceRecords } from '#core/entities/prices.js'

function createPrice ({ day, lowest, currency = 'USD' }) {
  const fetchedAt = `2027-01-0${day}T00:00:00.000Z`
  return { releaseId: 1, lowest, currency, suggested: null, suggestionsByCondition: {}, fetchedAt }
}

const STORED_PRICE = { ...createPrice({ day: 2, lowest: 20 }), previousLowest: 25 }

function listPreviousLowest ({ accountCurrency = 'USD', ...price }) {
  const tables = { prices: new Map([[1, STORED_PRICE]]) }
  const state = { preferences: { profile: { currency: accountCurrency } }, tables }
  return createPriceRecords(state, [createPrice(price)]).map(record => record.previousLowest)
}

test('a newer price records the stored lowest as previousLowest', () => {
  assert.deepEqual(listPreviousLowest({ day: 3, lowest: 15 }), [20])
})

test('receiving the same price twice keeps previousLowest', () => {
  assert.deepEqual(listPreviousLowest({ day: 2, lowest: 20 }), [25])
})

test('an older price, or one in the former currency, replaces nothing', () => {
  assert.deepEqual(listPreviousLowest({ day: 1, lowest: 15 }), [])
  assert.deepEqual(listPreviousLowest({ day: 3, lowest: 15, currency: 'EUR' }), [])
})

test('a price in the new currency replaces the stored one even when it is older', () => {
  assert.deepEqual(listPreviousLowest({ day: 1, lowest: 15, currency: 'EUR', accountCurrency: 'EUR' }), [null])
})
