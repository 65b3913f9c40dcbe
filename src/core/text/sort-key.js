// Sort keys that order correctly under plain string comparison, so sorting needs no collator.

import { foldText } from './fold-text.js'

const DIGIT_RUN_PATTERN = /0*(\d+)/g
const JOINING_PUNCTUATION_PATTERN = /['`.]/g
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu
const SYMBOL_KEY_PREFIX = '!'

// The length prefix makes 2 sort before 10.
function encodeDigitRun (digitRun, significantDigits) {
  return ` ${String(significantDigits.length).padStart(2, '0')}${significantDigits} `
}

/** Returns '' for blank `text`. Text without letters or digits sorts before all other text. */
export function createSortKey (text) {
  const foldedText = foldText(text).trim()
  const encodedText = foldedText.replace(DIGIT_RUN_PATTERN, encodeDigitRun)
  const words = encodedText.replace(JOINING_PUNCTUATION_PATTERN, '').match(WORD_PATTERN)
  if (!words) return foldedText && SYMBOL_KEY_PREFIX + foldedText
  return (words.length > 1 && words[0] === 'the' ? words.slice(1) : words).join(' ')
}
