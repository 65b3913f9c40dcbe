// Sets text inside a box of `[x, y, width, height]`. Text wraps at spaces and shrinks until it fits.

import { FONTS, UNITS_PER_EM } from './fonts.js'
import { drawElement, drawGroup } from './svg.js'

/** The options that center text in its box on both axes. */
export const CENTERED = { align: 'center', verticalAlign: 'center' }

const SHRINK_FACTOR = 0.94
const BALANCED_WIDTH_RATIOS = [0.6, 0.7, 0.8, 0.9]
const ALIGNMENT_RATIOS = { start: 0, center: 0.5, end: 1 }

function wrapWords ({ words, font, maxWidth }) {
  const lines = []
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`
    if (lines.length > 0 && font.layOutLine(extendedLine).width <= maxWidth) lines[lines.length - 1] = extendedLine
    else lines.push(word)
  }
  return lines.map(font.layOutLine)
}

// Narrows the lines while their count stays the same, so that no short word is left alone on the last one.
function balanceLines ({ words, font, maxWidth }) {
  const lines = wrapWords({ words, font, maxWidth })
  if (lines.length <= 1) return lines
  const narrowedLayouts = BALANCED_WIDTH_RATIOS.map(ratio => wrapWords({ words, font, maxWidth: maxWidth * ratio }))
  return narrowedLayouts.find(narrowedLines => narrowedLines.length === lines.length) ?? lines
}

export function fitText ({ text, fontName, width, height, maxSize = height }) {
  const font = FONTS[fontName]
  // Control characters and unpaired surrogates are not valid in XML.
  const words = text.normalize('NFC').match(/[^\s\p{C}]+/gu) ?? []
  for (let size = maxSize; ; size *= SHRINK_FACTOR) {
    const lines = balanceLines({ words, font, maxWidth: width / size })
    const widthEm = Math.max(0, ...lines.map(line => line.width))
    const block = { font, size, lines, width: size * widthEm, height: size * font.lineHeight * lines.length }
    if (block.width <= width && block.height <= height) return block
  }
}

export function drawBlock ({ block: { font, size, lines }, x, y, width = 0, align = 'start', fill }) {
  return drawElement('g', { fill }, lines.map((line, index) => {
    const left = x + (width - line.width * size) * ALIGNMENT_RATIOS[align]
    const baseline = y + size * (font.lineHeight * (index + 0.5) + font.capHeight / 2)
    const glyphs = line.glyphs.map(({ offset, svg }) => drawGroup(`translate(${offset})`, svg))
    return drawGroup(`translate(${left} ${baseline}) scale(${size / UNITS_PER_EM})`, glyphs)
  }))
}

export function drawText ({ text, fontName, box, maxSize, fill, align, verticalAlign = 'center' }) {
  const [x, y, width, height] = box
  const block = fitText({ text, fontName, width, height, maxSize })
  return drawBlock({ block, x, y: y + (height - block.height) * ALIGNMENT_RATIOS[verticalAlign], width, align, fill })
}

/** Draws the title with the artist below it. */
export function drawHeading ({ title, artist, palette }, options) {
  const { box: [x, y, width, height], align, verticalAlign = 'start' } = options
  const { fontName, artistFontName = 'spacedCapitals', maxSize = 66 } = options
  const { fill = palette.foreground, artistFill = fill } = options
  const gap = 8
  const artistLimits = { width, height: height * 0.3, maxSize: Math.min(26, maxSize * 0.62) }
  const artistBlock = fitText({ text: artist, fontName: artistFontName, ...artistLimits })
  const titleBlock = fitText({ text: title, fontName, width, height: height - artistBlock.height - gap, maxSize })
  const top = y + (height - titleBlock.height - gap - artistBlock.height) * ALIGNMENT_RATIOS[verticalAlign]
  return [
    drawBlock({ block: titleBlock, x, y: top, width, align, fill }),
    drawBlock({ block: artistBlock, x, y: top + titleBlock.height + gap, width, align, fill: artistFill })
  ]
}
