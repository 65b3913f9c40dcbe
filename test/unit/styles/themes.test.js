import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createCoverTheme } from '#styles/cover-theme.js'
import { darkTheme, lightTheme, statusTheme, TEXT_ROLES } from '#styles/themes.js'

// WCAG 2 relative luminance, computed here so that the assertion does not depend on the library under test.
function computeLuminance (hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => parseInt(digits, 16) / 255)
    .map(channel => channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrast (firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(color => computeLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

function assertTextContrast (theme) {
  for (const role of [...TEXT_ROLES, 'selection']) {
    for (const surfaceRole of ['surface', 'surfaceSecondary']) {
      const contrast = computeContrast(theme[role], theme[surfaceRole])
      const colorPair = `${role}=${theme[role]} on ${surfaceRole}=${theme[surfaceRole]}`
      assert.ok(contrast >= 4.5, `${colorPair} has contrast ${contrast}`)
    }
  }
}

for (const [name, theme] of Object.entries({ lightTheme, darkTheme, statusTheme })) {
  test(`${name} gives every text role 4.5:1 on both surfaces`, () => assertTextContrast(theme))
}

test('text has 4.5:1 on the highlight of a match', () => {
  for (const { text, highlight } of [lightTheme, darkTheme]) assert.ok(computeContrast(text, highlight) >= 4.5)
})

test('createCoverTheme gives every text role 4.5:1 on both surfaces for any palette', () => {
  const color = fc.uint8Array({ minLength: 3, maxLength: 3 }).map(bytes => `#${Buffer.from(bytes).toString('hex')}`)
  const extremeColors = ['#ffffff', '#000000', '#808080', '#ffff00', '#0000ff']
  const examples = extremeColors.flatMap(value => [[value, value, false], [value, value, true]])
  const contrastProperty = fc.property(color, color, fc.boolean(), (bg, accent, prefersDark) => {
    assertTextContrast(createCoverTheme({ coverPalette: { bg, accent }, prefersDark }))
  })
  fc.assert(contrastProperty, { seed: 4501, numRuns: 2000, examples })
})

test('createCoverTheme keeps colours that already have enough contrast', () => {
  const coverPalette = { bg: '#14365c', accent: '#f2c14e' }
  const { surface, accent } = createCoverTheme({ coverPalette, prefersDark: false })
  assert.deepEqual({ surface, accent }, { surface: '#14365c', accent: '#f2c14e' })
})

test('createCoverTheme gives a white cover a dark surface only when prefersDark is true', () => {
  const coverPalette = { bg: '#ffffff', accent: '#c22e15' }
  assert.equal(createCoverTheme({ coverPalette, prefersDark: false }).surface, '#ffffff')
  assert.ok(computeLuminance(createCoverTheme({ coverPalette, prefersDark: true }).surface) < 0.06)
})
