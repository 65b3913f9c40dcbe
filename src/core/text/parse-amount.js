// Reads an amount of money as people type it, in any common notation.

import { formatMoney } from './money.js'

export const MAX_AMOUNT = 100_000_000

// The zero of each script has a code point that is a multiple of 16.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g
const PARTS_PATTERN = /^([^\d.,]*)([\d.,]+)([^\d.,]*)$/
// A separator before three digits groups thousands. One before at most two digits is the decimal separator.
const NUMBER_PATTERN = /^(\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?:\.\d{3})+))(?:[.,](\d{0,2}))?$/
const CURRENCY_MARK_PATTERN = /^(?:[A-Z]{3}|[A-Z]{0,2}\p{Sc})$/u

function normalizeAmountText (text) {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, digit => digit.charCodeAt(0) % 16)
    .replace('\u066b', '.')
    .replace(/[\s\p{Cf}'’\u066c]/gu, '')
    .toUpperCase()
}

function isMarkOfCurrency ({ mark, currency }) {
  const localSymbol = normalizeAmountText(formatMoney({ amount: 0, currency })).replace(/[\d.,]/g, '')
  const countrySymbol = currency.slice(0, 2) + localSymbol.at(-1)
  return ['', currency, localSymbol, localSymbol.at(-1), countrySymbol].includes(mark)
}

/** Returns `{ amount }`, where `amount` is null for blank text, or `{ error }`: 'format', 'currency' or 'range'. */
export function parseAmount ({ text, currency }) {
  const normalizedText = normalizeAmountText(text)
  if (normalizedText === '') return { amount: null }
  const [, prefix, numberText, suffix] = PARTS_PATTERN.exec(normalizedText) ?? []
  const numberMatch = numberText && NUMBER_PATTERN.exec(numberText)
  if (!numberMatch) return { error: 'format' }

  const otherMark = [prefix, suffix].find(mark => !isMarkOfCurrency({ mark, currency }))
  if (otherMark) return { error: CURRENCY_MARK_PATTERN.test(otherMark) ? 'currency' : 'format' }

  const [, integerText, fractionText = ''] = numberMatch
  const amount = Number(`0${integerText.replace(/[.,]/g, '')}.${fractionText}`)
  return amount > 0 && amount <= MAX_AMOUNT ? { amount } : { error: 'range' }
}
