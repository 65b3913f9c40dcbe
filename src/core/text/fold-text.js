// Removes the differences that search and sorting ignore: case, diacritics, compatibility forms and kana type.

const NON_ASCII_PATTERN = /[^ -~]/
// NFKD would turn these symbols into letters or digits and attach them to the adjacent word.
const TRADEMARK_PATTERN = /[™℠]/g
const FRACTION_PATTERN = /[¼-¾⅐-⅞]/g
const APOSTROPHE_PATTERN = /[´ʹʻʼʾʿ‘’‛′]/g
// Indic and Thai vowel signs are kept.
const IGNORED_RANGES = {
  accents: '\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe20-\ufe2f',
  hebrewPoints: '\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7',
  arabicPointsAndTatweel: '\u0640\u064b-\u065f\u0670',
  kanaVoicingMarks: '\u3099\u309a',
  invisibleCharacters: '\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff'
}
// eslint-disable-next-line no-misleading-character-class
const IGNORED_CHARACTER_PATTERN = new RegExp(`[${Object.values(IGNORED_RANGES).join('')}]`, 'g')
const KATAKANA_PATTERN = /[ァ-ヶ]/g
const KATAKANA_TO_HIRAGANA_OFFSET = 'ぁ'.charCodeAt(0) - 'ァ'.charCodeAt(0)

/** Returns a function that replaces each of `characters` with the element of `replacements` at the same index. */
export function createCharacterReplacer ({ characters, replacements }) {
  const pattern = new RegExp(`[${characters}]`, 'g')
  return text => text.replace(pattern, character => replacements[characters.indexOf(character)])
}

// Unicode defines no decomposition for these letters.
const replaceVariantLetters = createCharacterReplacer({
  characters: 'æœßþøłđðħŧıŋəɛɔƒςぁぃぅぇぉっゃゅょゎゕゖ',
  replacements: ['ae', 'oe', 'ss', 'th', ...'olddhtineeofσあいうえおつやゆよわかけ']
})

function convertToHiragana (katakana) {
  return String.fromCharCode(katakana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET)
}

export function foldText (text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase()
  return replaceVariantLetters(text
    .replace(TRADEMARK_PATTERN, '')
    .replace(FRACTION_PATTERN, ' $&')
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(KATAKANA_PATTERN, convertToHiragana))
}
