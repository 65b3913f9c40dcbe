// Splits stored text and queries into tokens by the same rules.

import { createCharacterReplacer, foldText } from './fold-text.js'

const UNSPACED_RANGES = {
  thaiLaoTibetanMyanmar: '\u0e00-\u109f',
  hangul: '\u1100-\u11ff',
  khmer: '\u1780-\u17ff',
  kana: '\u3041-\u309f\u30fc',
  han: '\u3005-\u3007\u3400-\u9fff\u{20000}-\u{323af}'
}
const UNSPACED_CHARACTER = `[${Object.values(UNSPACED_RANGES).join('')}]`
const UNSPACED_CHARACTER_PATTERN = new RegExp(UNSPACED_CHARACTER, 'u')
const UNSPACED_RUN_PATTERN = new RegExp(`${UNSPACED_CHARACTER}+`, 'gu')
const CONTRACTION_PATTERN = /\b['`](?=(?:[stdm]|ll|re|ve)\b)/g
const STYLIZED_S_PATTERN = /\$(?=[a-z])|(?<=[a-z])\$/g
const TOKEN_PATTERN = /\S+/g
// Most tokens match it, which is much quicker than the Unicode classes.
const PLAIN_WORD_PATTERN = /^[a-z]+$/
const SEGMENT_PATTERN = /[\p{L}\p{M}]+|\p{N}+/gu
// Keeps the search text of a long runout linear in its length.
const MAX_JOINED_SEGMENT_COUNT = 8

const FINAL_CONSONANT_KEYSTROKES = 'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'
const COMPOUND_VOWEL_KEYSTROKES = 'ㅗㅏ ㅗㅐ ㅗㅣ ㅜㅓ ㅜㅔ ㅜㅣ ㅡㅣ'

// A Korean keyboard shows a consonant as the end of a syllable until the next vowel is typed. Reducing final consonants
// and compound vowels to their keystrokes makes every intermediate state a prefix of the finished word.
const convertJamoToKeystrokes = createCharacterReplacer({
  characters: 'ᆨᆩᆪᆫᆬᆭᆮᆯᆰᆱᆲᆳᆴᆵᆶᆷᆸᆹᆺᆻᆼᆽᆾᆿᇀᇁᇂᅪᅫᅬᅯᅰᅱᅴ',
  replacements: `${FINAL_CONSONANT_KEYSTROKES} ${COMPOUND_VOWEL_KEYSTROKES}`.normalize('NFKD').split(' ')
})

export function hasUnspacedScript (text) {
  return UNSPACED_CHARACTER_PATTERN.test(text)
}

// Each character of a script without spaces becomes a word, so a word prefix match finds any substring.
function splitToken (token) {
  if (PLAIN_WORD_PATTERN.test(token)) return [token]
  return hasUnspacedScript(token) ? [[...token].join(' ')] : token.match(SEGMENT_PATTERN)
}

/**
 * Returns one array of segments per whitespace-separated token. Segments end at punctuation and between letters and
 * digits: "AC/DC Don’t UB40" gives [['ac', 'dc'], ['dont'], ['ub', '40']].
 */
export function tokenizeText (text) {
  const tokens = convertJamoToKeystrokes(foldText(text))
    .replace(CONTRACTION_PATTERN, '')
    .replace(STYLIZED_S_PATTERN, 's')
    .replace(UNSPACED_RUN_PATTERN, ' $& ')
    .match(TOKEN_PATTERN)
  return tokens ? tokens.map(splitToken).filter(Boolean) : []
}

/** Joins the segments from `startIndex` on into one word. */
export function joinSegments (segments, startIndex) {
  return segments.slice(startIndex, startIndex + MAX_JOINED_SEGMENT_COUNT).join('')
}

/** Returns the single word that represents text without tokens, such as the name "!!!". */
export function getSymbolWord (text) {
  return foldText(text).replace(/\s/g, '')
}
