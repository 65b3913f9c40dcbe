import assert from 'node:assert/strict'
import { test } from 'node:test'

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { formatBarcode } from '#views/text/barcodes.js'
import { formatByteCount, formatCopyCount, formatRemainingTime } from '#views/text/counts.js'
import { formatDate } from '#views/text/dates.js'
import { getErrorMessage } from '#views/text/error-messages.js'
import { getPriceBasisLabel } from '#views/text/labels.js'

test('formatBarcode groups the digits as the scanned sleeve prints them', () => {
  assert.equal(formatBarcode('0000096385074', '96385074'), '9638 5074')
  assert.equal(formatBarcode('0000096385074'), '9638 5074')
  assert.equal(formatBarcode('0042100005264', '04252614'), '0 425261 4')
  assert.equal(formatBarcode('0000000000017', '000000000017'), '0 00000 00001 7')
  assert.equal(formatBarcode('0012345678905'), '0 12345 67890 5')
  assert.equal(formatBarcode('5012093551029'), '5 012093 551029')
})

test('formatCopyCount pluralizes and groups digits', () => {
  assert.deepEqual([1, 2, 3104].map(formatCopyCount), ['1 copy', '2 copies', '3,104 copies'])
})

test('formatRemainingTime chooses the unit by magnitude', () => {
  const expectedTexts = ['under a minute', 'about 3 min', 'about 98 min', 'about 2 hours']
  assert.deepEqual([59, 170, 5900, 7200].map(formatRemainingTime), expectedTexts)
})

test('formatByteCount uses decimal units, as phone settings do', () => {
  assert.deepEqual([0, 12_340_000, 1e9].map(formatByteCount), ['0.0 MB', '12.3 MB', '1.0 GB'])
})

test('formatDate keeps the day of a date without a time in a zone behind UTC', t => {
  const { TZ } = process.env
  t.after(() => TZ === undefined ? delete process.env.TZ : Object.assign(process.env, { TZ }))
  process.env.TZ = 'America/Los_Angeles'
  assert.equal(formatDate('2027-01-07'), '7 Jan 2027')
})

test('getPriceBasisLabel abbreviates the condition of a suggested price', () => {
  assert.equal(getPriceBasisLabel({ basis: 'suggested', condition: 'Near Mint (NM or M-)' }), 'suggested, NM')
  assert.equal(getPriceBasisLabel({ basis: 'lowest', condition: null }), 'lowest listed')
})

test('getErrorMessage names a cause for every error code except internal_error', () => {
  const errorCodes = Object.values({ ...ERROR_CODES, ...APP_ERROR_CODES })
  const genericCodes = errorCodes.filter(code => getErrorMessage(code) === 'Something went wrong.')
  assert.deepEqual(new Set(genericCodes), new Set(['internal_error']))
})
