import assert from 'node:assert/strict'
import { test } from 'node:test'

import { isolateText } from '#core/text/direction.js'
import { formatLabels, formatVariant, joinDistinct, listVariants } from '#core/text/release-text.js'
import { joinParts, quoteText } from '#views/text/labels.js'

const ARABIC_NAME = 'صوت القاهرة'
const HEBREW_NAME = 'הד ארצי'
const addControls = text => `\u200e\u2068${text}\u2069`

test('isolateText returns text without a right-to-left character unchanged', () => {
  for (const text of ['Cœur Électrique', 'Маяк-7', '雨のハイウェイ', '🎷', '']) assert.equal(isolateText(text), text)
})

test('isolateText isolates right-to-left scripts and an unterminated override', () => {
  for (const text of [ARABIC_NAME, HEBREW_NAME, '\ufefb', '\u{1e900}', 'A\u202eB']) {
    assert.equal(isolateText(text), addControls(text))
  }
})

test('isolateText isolates each line separately', () => {
  const expectedText = `${addControls(ARABIC_NAME)}\nSide B\n${addControls(HEBREW_NAME)}`
  assert.equal(isolateText(`${ARABIC_NAME}\nSide B\n${HEBREW_NAME}`), expectedText)
})

test('each displayed field is isolated from the number after it', () => {
  const isolatedName = addControls(ARABIC_NAME)
  assert.equal(formatLabels([{ name: ARABIC_NAME, catno: '31-7405' }]), `${isolatedName} 31-7405`)
  assert.equal(formatVariant([{ text: ARABIC_NAME }, { text: '180 Gram' }]), `${isolatedName} · 180 Gram`)
  assert.equal(joinParts([ARABIC_NAME, null, 1974]), `${isolatedName} · 1974`)
  assert.equal(quoteText(ARABIC_NAME), `“${isolatedName}”`)
})

test('the functions that build exported and stored text add no control character', () => {
  assert.equal(joinDistinct([ARABIC_NAME, '31-7405'], ', '), `${ARABIC_NAME}, 31-7405`)
  assert.deepEqual(listVariants([{ text: ARABIC_NAME }]), [ARABIC_NAME])
})
