import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MISSING_SWATCH_COLOR, selectPalette } from '#platform/palette-selection.js'

const SWATCH_NAMES = [
  'background', 'primary', 'secondary', 'detail',
  'dominant', 'vibrant', 'lightVibrant', 'darkVibrant', 'muted', 'lightMuted', 'darkMuted'
]
const MISSING_SWATCHES = Object.fromEntries(SWATCH_NAMES.map(name => [name, MISSING_SWATCH_COLOR]))

test('selectPalette gives the same palette for the swatch names of each platform', () => {
  const sharedSwatches = { darkVibrant: '#12355B', vibrant: '#F2C14E', lightMuted: '#DDE4EA' }
  const results = [
    { platform: 'ios', background: '#12355B', primary: '#FFFFFF', secondary: '#F2C14E', detail: '#8899AA' },
    { platform: 'android', dominant: '#12355B', average: '#445566', ...sharedSwatches },
    { platform: 'web', dominant: '#DDE4EA', ...sharedSwatches }
  ]
  const expectedPalette = { bg: '#12355b', accent: '#f2c14e' }
  for (const result of results) assert.deepEqual(selectPalette({ ...MISSING_SWATCHES, ...result }), expectedPalette)
})

test('selectPalette throws when the library found no background', () => {
  assert.throws(() => selectPalette({ ...MISSING_SWATCHES, platform: 'ios' }), /no background swatch/)
  const whiteCoverSwatches = { ...MISSING_SWATCHES, platform: 'android', average: '#4C4C4C' }
  assert.throws(() => selectPalette(whiteCoverSwatches), /no background swatch/)
})
