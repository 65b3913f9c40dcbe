// Estimates how many lines a text wraps to in Helvetica, Arial or Roboto. The estimate errs toward more lines.

// Upper bounds of glyph widths, in em.
const WIDTH_GROUPS = [
  [0, '\u200e\u2068\u2069'],
  [0.28, ' \u00a0ijlI.,:;!\'’|·'],
  [0.36, 'frt()[]-'],
  [0.53, 'cksvxyz/"*'],
  [0.58, 'abdeghnopquJL0123456789$£€#?×'],
  [0.68, 'ABEFKPSTVXYZ&+'],
  [0.78, 'wCDGHNOQRU'],
  [1.02, 'mMW@%—…ÆŒæœЖШЩЮЫМФжшщюф']
]
const WIDTHS_BY_CHARACTER = new Map(WIDTH_GROUPS.flatMap(([width, characters]) =>
  Array.from(characters, character => [character, width])))
// Latin, Greek, Cyrillic, Hebrew and Arabic come before this character.
const FIRST_WIDE_CHARACTER = '\u0900'
const ALPHABET_WIDTH = 0.78
const MAX_WIDTH = 1.3
const BOLD_SCALE = 1.1

function getCharacterWidth (character) {
  return WIDTHS_BY_CHARACTER.get(character) ?? (character < FIRST_WIDE_CHARACTER ? ALPHABET_WIDTH : MAX_WIDTH)
}

/** `lineWidth` is in em. A line breaks at a space, or inside a word that fits on no line. */
export function estimateLineCount ({ text, lineWidth, isBold = false }) {
  const availableWidth = isBold ? lineWidth / BOLD_SCALE : lineWidth
  let lineCount = 1
  let usedWidth = 0
  let wordWidth = 0
  for (const character of text) {
    const width = getCharacterWidth(character)
    usedWidth += width
    wordWidth = character === ' ' ? 0 : wordWidth + width
    if (usedWidth <= availableWidth || wordWidth === 0) continue
    if (wordWidth > availableWidth) wordWidth = width
    usedWidth = wordWidth
    lineCount++
  }
  return lineCount
}
