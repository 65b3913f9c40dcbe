// Glyph outlines from fonts in node_modules, so that text is measured exactly and looks the same on every machine.

import { existsSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

import escapeHtml from 'escape-html'
import opentype from 'opentype.js'

export const UNITS_PER_EM = 1000

const require = createRequire(import.meta.url)
const SUBSET_NAMES = ['latin', 'latin-ext', 'cyrillic']

function loadSubsets (packageEntryPath, variant = '400-normal') {
  const directory = path.dirname(packageEntryPath)
  return SUBSET_NAMES
    .map(subsetName => path.join(directory, 'files', `${path.basename(directory)}-${subsetName}-${variant}.woff`))
    .filter(existsSync)
    .map(filePath => opentype.parse(new Uint8Array(readFileSync(filePath)).buffer))
}

const FALLBACK_SUBSETS = loadSubsets(require.resolve('@fontsource/jost'), '700-normal')

// A character outside every subset, such as a kanji, is left to the machine's fonts in a cell of one em.
function createSystemGlyph (character) {
  const attributeText = `font-family="sans-serif" font-weight="700" font-size="${UNITS_PER_EM * 0.94}"`
  return { advance: UNITS_PER_EM, svg: `<text ${attributeText}>${escapeHtml(character)}</text>` }
}

function loadGlyph ({ subsets, character }) {
  const subset = [...subsets, ...FALLBACK_SUBSETS].find(candidate => candidate.charToGlyphIndex(character) > 0)
  if (!subset) return createSystemGlyph(character)
  const glyph = subset.charToGlyph(character)
  const pathData = glyph.getPath(0, 0, UNITS_PER_EM).toPathData({ decimalPlaces: 0, flipY: false, optimize: false })
  const advance = glyph.advanceWidth * UNITS_PER_EM / subset.unitsPerEm
  return { subset, index: glyph.index, advance, svg: `<path d="${pathData}"/>` }
}

function getKerning (left, right) {
  const subset = left?.subset
  if (!subset || subset !== right.subset) return 0
  return subset.getKerningValue(left.index, right.index) * UNITS_PER_EM / subset.unitsPerEm
}

/** `capHeight`, `lineHeight` and `tracking` are fractions of the font size. */
function createFont (subsets, { capHeight = 0.7, lineHeight = 1.1, tracking = 0, isUpperCase = false } = {}) {
  const glyphsByCharacter = new Map()

  /** Returns the glyphs of one line with their offsets in font units, and its width in em. */
  function layOutLine (text) {
    let width = 0
    let previousGlyph
    const glyphs = [...(isUpperCase ? text.toUpperCase() : text)].map(character => {
      if (!glyphsByCharacter.has(character)) glyphsByCharacter.set(character, loadGlyph({ subsets, character }))
      const glyph = glyphsByCharacter.get(character)
      const offset = width + getKerning(previousGlyph, glyph) + (previousGlyph ? tracking * UNITS_PER_EM : 0)
      width = offset + glyph.advance
      previousGlyph = glyph
      return { offset, svg: glyph.svg }
    })
    return { glyphs, width: width / UNITS_PER_EM }
  }

  return { capHeight, lineHeight, layOutLine }
}

const SANS_SUBSETS = loadSubsets(require.resolve('@fontsource/jost'), '500-normal')
const CONDENSED_SUBSETS = loadSubsets(require.resolve('@fontsource/anton'))

export const FONTS = {
  sans: createFont(SANS_SUBSETS),
  spacedCapitals: createFont(SANS_SUBSETS, { isUpperCase: true, tracking: 0.16, lineHeight: 1.25 }),
  bold: createFont(FALLBACK_SUBSETS, { tracking: -0.02, lineHeight: 1.02 }),
  boldCapitals: createFont(FALLBACK_SUBSETS, { isUpperCase: true, lineHeight: 1 }),
  condensed: createFont(CONDENSED_SUBSETS, { isUpperCase: true, capHeight: 0.86, lineHeight: 1.04 }),
  serif: createFont(loadSubsets(require.resolve('@fontsource/playfair-display'), '700-normal')),
  italic: createFont(loadSubsets(require.resolve('@fontsource/playfair-display'), '500-italic')),
  display: createFont(loadSubsets(require.resolve('@fontsource/shrikhand')), { lineHeight: 1.02 }),
  script: createFont(loadSubsets(require.resolve('@fontsource/yellowtail'))),
  blackletter: createFont(loadSubsets(require.resolve('@fontsource/pirata-one')), { lineHeight: 1 })
}
