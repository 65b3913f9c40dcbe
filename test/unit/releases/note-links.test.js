import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { splitNotes } from '#core/releases/note-links.js'
import { convertMarkupToText } from '#server/catalogue/text.js'

function listLinks (notes) {
  return splitNotes(notes).filter(({ type }) => type !== 'text').map(({ type, id, text }) => [type, id ?? text])
}

test('splitNotes finds each reference that the backend has rewritten', () => {
  const notes = convertMarkupToText('From [r=372000], [r730165] 7" and ([r=3059]). See [m=2013], [a12345] or [l678].')
  assert.deepEqual(listLinks(notes), [
    ['release', 372000], ['release', 730165], ['release', 3059], ['master', 2013], ['artist', 12345], ['label', 678]
  ])
})

test('splitNotes links no year, date, size, catalogue number or edition', () => {
  for (const notes of [
    'Original release 1973.', 'release 2004-03-01', 'A white label 12"', 'release 180g', 'release 2383 123',
    'label 6360-050', 'Limited release 500 copies', 'release 100,000', 'prerelease 372000', 'release 5012093551029'
  ]) assert.deepEqual(listLinks(notes), [], notes)
})

test('splitNotes ends a URL before the punctuation around it, and accepts only http and https', () => {
  const notes = 'See https://a.example/x?y=1. (http://b.example/z), https://c.example/A_(B) or javascript:alert(1)'
  const expectedUrls = ['https://a.example/x?y=1', 'http://b.example/z', 'https://c.example/A_(B)']
  assert.deepEqual(listLinks(notes), expectedUrls.map(url => ['url', url]))
})

test('splitNotes treats the address of a release or a master as a reference', () => {
  assert.deepEqual(listLinks('http://www.discogs.com/A-Title/release/33 https://www.discogs.com/master/20-A-Title'), [
    ['release', 33], ['master', 20]
  ])
  for (const url of ['https://www.discogs.com/sell/release/33', 'https://discogs.com.example/release/33']) {
    assert.deepEqual(listLinks(url), [['url', url]])
  }
})

test('the segments of any notes, joined, equal the notes', () => {
  const fragment = fc.constantFrom('release ', 'master ', '372000', '1973', 'https://', 'a.example', '(', ')', '.', ' ')
  fc.assert(fc.property(fc.array(fragment, { size: 'medium' }), fragments => {
    const notes = fragments.join('')
    assert.equal(splitNotes(notes).map(segment => segment.text).join(''), notes)
  }), { seed: 1, numRuns: 300 })
})
