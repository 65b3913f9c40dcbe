import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { parseAmount } from '#core/text/parse-amount.js'

test('parseAmount reads common notations', () => {
  for (const [text, amount, currency = 'USD'] of [
    ['12', 12], [' 12.5 ', 12.5], ['12,50', 12.5], ['12.', 12], ['.99', 0.99], ['$ 12', 12], ['US$12', 12],
    ['12 usd', 12], ['1,200', 1200], ['1.200,50', 1200.5], ['1 200', 1200], ['1’200.50', 1200.5], ['１２', 12],
    ['١٢٫٥', 12.5], ['12,50 €', 12.5, 'EUR'], ['¥1,500', 1500, 'JPY'], ['$20', 20, 'CAD'], ['', null], [' \u200b', null]
  ]) {
    assert.deepEqual(parseAmount({ text, currency }), { amount }, text)
  }
})

test('parseAmount names the cause of a refusal', () => {
  for (const [error, texts] of Object.entries({
    format: ['cheap', '-5', '1e3', '10-20', '1,2,3', '0.505', '12.5050', '1,200.500', '20k'],
    currency: ['£12', '12 EUR', 'CA$12'],
    range: ['0', '0,00', '100000001', '9'.repeat(400)]
  })) {
    for (const text of texts) assert.deepEqual(parseAmount({ text, currency: 'USD' }), { error }, text)
  }
})

test('parseAmount reads back an amount that any of six locales printed', () => {
  const localeArbitrary = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'pt-BR', 'ar-EG')
  fc.assert(fc.property(fc.integer({ min: 1, max: 1e9 }), localeArbitrary, (centCount, locale) => {
    const amount = centCount / 100
    assert.deepEqual(parseAmount({ text: amount.toLocaleString(locale), currency: 'EUR' }), { amount })
  }), { seed: 20, numRuns: 200 })
})
