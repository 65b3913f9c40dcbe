import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { getRarityBand, getRarityScore } from '#core/entities/rarity.js'
import { getCopyValue, getSuggestedValue } from '#core/entities/valuation.js'
import { selectInsights } from '#core/insights/selectors.js'
import { addDetails, addPrices, createPrice, createState, setCurrency } from '#test/support/store-state.js'

const DEFAULT_GRADE = 'Very Good Plus (VG+)'
const MINT_COPY = { fieldValues: [{ fieldId: 7, value: 'Mint (M)' }] }

const describeCounts = counts => counts.map(({ value, count }) => `${value} ${count}`)

test('getRarityBand applies the band limits, and a missing count is unknown', () => {
  assert.deepEqual([1000, 999, 200, 199, 50, 49, 0, null, undefined].map(getRarityBand),
    ['common', 'uncommon', 'uncommon', 'scarce', 'scarce', 'rare', 'rare', 'unknown', 'unknown'])
})

test('getRarityScore is have / (have + want), or null without data', () => {
  const communityCounts = [[30, 10], [0, 4], [0, 0], [null, 4], [4, null]]
  const scores = communityCounts.map(([have, want]) => getRarityScore({ have, want }))
  assert.deepEqual(scores, [0.75, 0, null, null, null])
})

test('the suggested value uses the media condition, or else the default grade', () => {
  const suggestionsByCondition = { 'Mint (M)': 95, [DEFAULT_GRADE]: 65 }
  const price = createPrice({ suggested: 65, suggestionsByCondition, suggestionCurrency: 'GBP' })
  const mintValue = { amount: 95, currency: 'GBP', condition: 'Mint (M)', isDefaultCondition: false }
  const defaultValue = { amount: 65, currency: 'GBP', condition: DEFAULT_GRADE, isDefaultCondition: true }
  assert.deepEqual(getSuggestedValue({ price, mediaCondition: 'Mint (M)' }), mintValue)
  assert.equal(getSuggestedValue({ price, mediaCondition: DEFAULT_GRADE }).isDefaultCondition, false)
  for (const mediaCondition of ['', undefined, 'constructor']) {
    assert.deepEqual(getSuggestedValue({ price, mediaCondition }), defaultValue)
  }
  assert.equal(getSuggestedValue({ price: createPrice({ lowest: 5 }) }), null)
})

test('getCopyValue uses only amounts in the account currency', () => {
  const price = createPrice({ lowest: 5, suggested: 9000, suggestionCurrency: 'JPY' })
  assert.deepEqual(getCopyValue(price, '', 'USD'), { amount: 5, currency: 'USD', basis: 'lowest', condition: null })
  const suggestedValue = { amount: 9000, currency: 'JPY', basis: 'suggested', condition: DEFAULT_GRADE }
  assert.deepEqual(getCopyValue(price, '', 'JPY'), suggestedValue)
  assert.equal(getCopyValue(price, '', 'EUR'), null)
  assert.equal(getCopyValue(null, '', 'USD'), null)
})

test('charts count owned copies and group missing data as unknown', () => {
  const insights = selectInsights(addDetails(createState([
    { id: 1, year: 1959, genres: ['Jazz', 'Blues'], copies: [{}, {}] },
    { id: 2, year: 1980, genres: ['Jazz'] },
    { id: 3, year: 0 },
    { id: 4, year: 2020, genres: ['Pop'], want: {} }
  ]), [{ id: 1, have: 60 }, { id: 3, have: null }, { id: 4, have: 1 }]))
  assert.deepEqual(describeCounts(insights.decades), ['1950 2', '1960 0', '1970 0', '1980 1', 'unknown 1'])
  assert.deepEqual(describeCounts(insights.genres), ['Jazz 3', 'Blues 2', 'unknown 1'])
  assert.deepEqual(describeCounts(insights.rarity), ['common 0', 'uncommon 0', 'scarce 2', 'rare 0', 'unknown 2'])
})

test('coverage counts copies with any PriceInfo and reaches the total', () => {
  const getCoverage = state => ['itemCount', 'pricedCount', 'isProvisional'].map(key => selectInsights(state)[key])
  const unpricedState = createState([{ id: 1, copies: [{}, {}] }, { id: 2 }, { id: 3, want: {} }])
  const partlyPricedState = addPrices(unpricedState, [{ releaseId: 1, lowest: 4 }, { releaseId: 3, lowest: 9 }])
  const pricedState = addPrices(partlyPricedState, [{ releaseId: 2 }])
  assert.deepEqual(getCoverage(partlyPricedState), [3, 2, true])
  assert.deepEqual(getCoverage(pricedState), [3, 3, false])
  const { topReleases } = selectInsights(pricedState)
  assert.deepEqual(topReleases.map(row => [row.release.id, row.basis]), [[1, 'lowest']])
  assert.deepEqual(getCoverage(setCurrency(pricedState, 'EUR')), [3, 3, true])
})

test('an empty collection has empty charts', () => {
  const { itemCount, isProvisional, decades, genres, topReleases } = selectInsights(createState([]))
  assert.deepEqual([itemCount, isProvisional, decades, genres, topReleases], [0, false, [], [], []])
})

test('the top ten equals a full sort with one row per release, valued by its best copy', () => {
  const amountArbitrary = fc.option(fc.integer({ min: 1, max: 30 }))
  const copiesArbitrary = fc.array(fc.constantFrom({}, MINT_COPY), { minLength: 1, maxLength: 3 })
  const releaseArbitrary = fc.record({ lowest: amountArbitrary, suggested: amountArbitrary, copies: copiesArbitrary })
  function getExpectedAmount ({ lowest, suggested, copies }) {
    return suggested ? suggested * (copies.includes(MINT_COPY) ? 2 : 1) : lowest
  }
  fc.assert(fc.property(fc.array(releaseArbitrary, { maxLength: 30, size: 'max' }), generatedReleases => {
    const releases = generatedReleases.map((release, index) => ({ ...release, id: index + 1 }))
    const state = addPrices(createState(releases), releases.map(({ id, lowest, suggested }) =>
      ({ releaseId: id, lowest, suggested, suggestionsByCondition: suggested ? { 'Mint (M)': suggested * 2 } : {} })))
    const expectedRows = releases
      .map(release => ({ id: release.id, amount: getExpectedAmount(release) }))
      .filter(({ amount }) => amount !== null)
      .sort((first, second) => second.amount - first.amount)
    const actualRows = selectInsights(state).topReleases.map(row => ({ id: row.release.id, amount: row.amount }))
    assert.deepEqual(actualRows, expectedRows.slice(0, 10))
  }), { seed: 6, numRuns: 200 })
})
