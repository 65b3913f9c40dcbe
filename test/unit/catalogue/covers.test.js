import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'
import sharp from 'sharp'

import { FONTS } from '#dev/catalogue/covers/fonts.js'
import { renderImage } from '#dev/catalogue/covers/renderer.js'
import { DESIGNS } from '#dev/catalogue/covers/sleeve.js'
import { fitText } from '#dev/catalogue/covers/typography.js'
import { GENRE_PROFILES } from '#dev/catalogue/data/genre-profiles.js'
import { createRelease } from '#dev/catalogue/releases/release-factory.js'

test('fitText keeps any text inside its box', () => {
  const textArbitrary = fc.oneof(fc.lorem({ maxCount: 40 }), fc.string({ unit: 'binary', maxLength: 80, size: 'max' }))
  fc.assert(fc.property(textArbitrary, fc.constantFrom(...Object.keys(FONTS)), (text, fontName) => {
    const { font, size, lines } = fitText({ text, fontName, width: 300, height: 120 })
    return lines.every(line => line.width * size <= 300) && size * font.lineHeight * lines.length <= 120
  }), { seed: 1 })
})

test('each typeface has its own outlines instead of the fallback', () => {
  const fontNames = ['sans', 'bold', 'condensed', 'serif', 'italic', 'display', 'script', 'blackletter']
  assert.equal(new Set(fontNames.map(name => FONTS[name].layOutLine('A').glyphs[0].svg)).size, fontNames.length)
})

test('genre profiles name only existing designs', () => {
  const designNames = Object.values(GENRE_PROFILES).flatMap(profile => profile.designs)
  assert.deepEqual(designNames.filter(name => !(name in DESIGNS)), [])
})

test('every design renders a distinct JPEG for markup, control characters, kanji and empty text', async () => {
  const titles = ['<b> & "龍"\u0000\uffff', '']
  const createReleases = cover => titles.map(title => createRelease({ id: 7, title, artists: [title], cover }))
  const releases = Object.keys(DESIGNS).flatMap(design => createReleases({ design }))
  const images = await Promise.all(releases.map(release => renderImage({ release, imageIndex: 0, size: 150 })))
  assert.equal(new Set(images.map(image => image.toString('base64'))).size, releases.length)
  for (const image of images) {
    const { format, width, height } = await sharp(image).metadata()
    assert.deepEqual([format, width, height], ['jpeg', 150, 150])
  }
})
