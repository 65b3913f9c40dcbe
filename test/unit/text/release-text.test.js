import assert from 'node:assert/strict'
import { test } from 'node:test'

import { formatMoney } from '#core/text/money.js'
import { formatFormats, formatLabels, formatVariant, mergeEqualFormats } from '#core/text/release-text.js'

const createFormat = (name, qty, descriptions = [], text = null) => ({ name, qty, descriptions, text })

test('formatFormats shows the media inside a wrapper', () => {
  const boxSet = [createFormat('Box Set', 1), createFormat('Vinyl', 3, ['LP', 'Album'], 'Red')]
  assert.equal(formatFormats(boxSet), 'Box Set, 3×Vinyl, LP, Album')
  const allMedia = createFormat('All Media', 2, ['Limited Edition'])
  const mixedMedia = [createFormat('Vinyl', 1, ['LP']), createFormat('CD', 1), allMedia]
  assert.equal(formatFormats(mixedMedia), 'Vinyl, LP, CD, Limited Edition')
  assert.equal(formatFormats([]), '')
})

test('discs that differ only in colour are counted together and keep each colour', () => {
  const formats = ['Hot Pink [Opaque]', 'Blue', 'Blue'].map(colour => createFormat('Vinyl', 1, ['LP'], colour))
  assert.equal(formatFormats(formats), '3×Vinyl, LP')
  assert.equal(formatVariant(formats), 'Hot Pink [Opaque] · Blue')
  assert.equal(formatVariant([createFormat('CD', 1)]), '')
})

test('mergeEqualFormats adds up equal entries, keeps variants apart and lists each medium together', () => {
  const formats = [
    createFormat('CD', 1, ['Album', 'Stereo']),
    createFormat('Vinyl', 1, ['7"'], 'Red'),
    createFormat('CD', 2, ['Stereo', 'Album']),
    createFormat('Vinyl', 1, ['7"']),
    createFormat('CD', 1, ['Mono']),
    createFormat('Vinyl', 1, ['7"'], 'Red')
  ]
  assert.deepEqual(mergeEqualFormats(formats), [
    createFormat('CD', 3, ['Album', 'Stereo']),
    createFormat('CD', 1, ['Mono']),
    createFormat('Vinyl', 2, ['7"'], 'Red'),
    createFormat('Vinyl', 1, ['7"'])
  ])
})

test('formatLabels lists each label once with all its catalogue numbers and omits "none"', () => {
  const labels = [
    { name: 'Lantern', catno: 'LN 4012' },
    { name: 'Other', catno: 'none' },
    { name: 'Lantern', catno: 'LN 4012' },
    { name: 'Lantern', catno: '4012-1' },
    { name: 'Third', catno: 'None' }
  ]
  assert.equal(formatLabels(labels), 'Lantern LN\u00a04012, 4012-1 · Other · Third')
})

test('formatMoney uses the precision of the currency unless isRounded', () => {
  const getDigits = options => formatMoney({ amount: 1234.56, ...options }).replace(/\D/g, '')
  assert.equal(getDigits({ currency: 'EUR' }), '123456')
  assert.equal(getDigits({ currency: 'EUR', isRounded: true }), '1235')
  assert.equal(getDigits({ currency: 'JPY' }), '1235')
  assert.match(formatMoney({ amount: 1, currency: 'GBP' }), /£/)
})
