import assert from 'node:assert/strict'
import { test } from 'node:test'

import { formatMoney } from '#core/text/money.js'

test('formatMoney rounds a half up, although the platform rounds it to the even neighbour', t => {
  const { NumberFormat } = Intl
  t.mock.method(Intl, 'NumberFormat', function (locale, options) {
    return new NumberFormat('en-US', { ...options, roundingMode: 'halfEven' })
  })
  assert.equal(formatMoney({ amount: 12.5, currency: 'USD', isRounded: true }), '$13')
  assert.equal(formatMoney({ amount: 12.125, currency: 'USD' }), '$12.13')
  assert.equal(formatMoney({ amount: 1250.5, currency: 'JPY' }), '¥1,251')
})
