import assert from 'node:assert/strict'
import { test } from 'node:test'

import { listSuggestions } from '#core/entities/valuation.js'
import { describeOwnership, describeSuggestions } from '#views/text/release-detail.js'

const COPY = { folderName: 'Jazz', mediaCondition: 'Mint (M)', sleeveCondition: 'Good (G)' }
const PRESSING = { year: 1974, formats: [{ name: 'CD', qty: 1, descriptions: [] }] }
const NO_OWNERSHIP = { copies: [], wantItem: null, ownedPressings: [], wantedPressings: [] }

function listTexts (ownership, options) {
  const summary = describeOwnership({ ownership: { ...NO_OWNERSHIP, ...ownership }, hasSynced: true, ...options })
  return [summary.title, ...summary.lines]
}

test('describeOwnership names the closest relation and lists the others', () => {
  assert.deepEqual(listTexts({ copies: [COPY] }), ['You own this', 'Jazz · M / G'])
  assert.deepEqual(listTexts({ copies: Array(5).fill(COPY), wantItem: {} }), [
    'You own 5 copies', 'Jazz · M / G', 'Jazz · M / G', 'and 3 more copies', 'Also on your wantlist'
  ])
  assert.deepEqual(listTexts({ wantItem: {}, ownedPressings: [PRESSING] }), [
    'On your wantlist', 'You own another pressing'
  ])
  assert.deepEqual(listTexts({ ownedPressings: [PRESSING, PRESSING] }), [
    'You own another pressing', 'Yours: 1974 · CD, and 1 more'
  ])
  assert.deepEqual(listTexts({ wantedPressings: [PRESSING] }), ['You want another pressing', 'Wanted: 1974 · CD'])
})

test('describeOwnership denies ownership only after the first sync', () => {
  assert.deepEqual(listTexts({}), ['Not in your collection'])
  assert.deepEqual(listTexts({}, { hasSynced: false }), ['Not checked yet', 'Your first sync isn’t finished.'])
})

test('describeOwnership shows the target of a want, and marks it as met only in its own currency', () => {
  const targetPrice = { amount: 25, currency: 'USD' }
  const getTargetLine = price => listTexts({ wantItem: {} }, { price, targetPrice })[1]
  assert.match(getTargetLine({ lowest: 25, currency: 'USD' }), /^Target .*25.* met$/)
  for (const price of [null, { lowest: 26, currency: 'USD' }, { lowest: 20, currency: 'GBP' }]) {
    assert.doesNotMatch(getTargetLine(price), /met$/)
  }
  assert.deepEqual(listTexts({ copies: [COPY] }, { targetPrice }), ['You own this', 'Jazz · M / G'])
})

test('describeSuggestions names the grades of the copies', () => {
  const getSuffix = conditions => describeSuggestions(conditions).replace('Discogs’ estimate for each grade.', '')
  assert.equal(getSuffix([]), '')
  assert.equal(getSuffix(['Mint (M)']), ' Your copy is M.')
  assert.equal(getSuffix(['Mint (M)', 'Good (G)', 'Mint (M)']), ' Your copies are M, G.')
  assert.equal(getSuffix(['Mint (M)', '']), ' One copy is M. A copy without a grade counts as VG+.')
})

test('listSuggestions orders the grades that have an amount from best to worst', () => {
  const price = { suggestionsByCondition: { 'Poor (P)': 0, 'Mint (M)': 9 }, suggestionCurrency: 'EUR' }
  assert.deepEqual(listSuggestions(price), [
    { condition: 'Mint (M)', amount: 9, currency: 'EUR' },
    { condition: 'Poor (P)', amount: 0, currency: 'EUR' }
  ])
})
