import assert from 'node:assert/strict'
import { test } from 'node:test'

import { formatMoney } from '#core/text/money.js'
import { formatFormats, formatLabels, formatVariant } from '#core/text/release-text.js'

const createFormat = (name, qty, descriptions = [], text = null) => ({ name, qty, descriptions, text })

test('formatFormats shows the media inside a wrapper', () => {
  assert.equal(formatFormats([createFormat('Box Set', 1), createFormat('Vinyl', 3, ['LP', 'Album'], 'Red')]), 'Box Set, 3×Vinyl, LP, Album')
  assert.equal(formatFormats([createFormat('Vinyl', 1, ['LP']), createFormat('CD', 1), createFormat('All Media', 2, ['Limited Edition'])]), 'Vinyl, LP, CD, Limited Edition')
  assert.equal(formatFormats([]), '')
})

test('discs that differ only in colour are counted together and keep each colour', () => {
  const formats = [createFormat('Vinyl', 1, ['LP'], 'Hot Pink [Opaque]'), createFormat('Vinyl', 1, ['LP'], 'Blue'), createFormat('Vinyl', 1, ['LP'], 'Blue')]
  assert.equal(formatFormats(formats), '3×Vinyl, LP')
  assert.equal(formatVariant(formats), 'Hot Pink [Opaque] · Blue')
  assert.equal(formatVariant([createFormat('CD', 1)]), '')
})

test('formatLabels lists each label once with all its catalogue numbers and omits "none"', () => {
  const labels = [['Lantern', 'LN 4012'], ['Other', 'none'], ['Lantern', 'LN 4012'], ['Lantern', '4012-1'], ['Third', 'None']].map(([name, catno]) => ({ name, catno }))
  assert.equal(formatLabels(labels), 'Lantern LN\u00a04012, 4012-1 · Other · Third')
})

test('formatMoney uses the precision of the currency unless isRounded', () => {
  const getDigits = options => formatMoney({ amount: 1234.56, ...options }).replace(/\D/g, '')
  assert.deepEqual([getDigits({ currency: 'EUR' }), getDigits({ currency: 'EUR', isRounded: true }), getDigits({ currency: 'JPY' })], ['123456', '1235', '1235'])
  assert.match(formatMoney({ amount: 1, currency: 'GBP' }), /£/)
})
