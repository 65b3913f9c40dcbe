// A format 1 detail, converted by its migration, maps to the same Release.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { readRelease } from '#dev/catalogue/accounts/account-reader.js'
import { createGeneratedAccount } from '#dev/catalogue/accounts/generated-account.js'
import { createMainAccount } from '#dev/catalogue/accounts/main-account.js'
import { convertDetail } from '#server/migrations/1799366400001_convert-cached-records.js'
import { mapFormat1Release } from '#test/support/format-1-release.js'

function assertRoundTrip (body) {
  const release = mapFormat1Release(body)
  const storedBody = JSON.parse(JSON.stringify(convertDetail(release)))
  assert.deepEqual(mapFormat1Release(storedBody), release)
}

function generateText (fragments) {
  return fc.array(fc.constantFrom(...fragments), { maxLength: 6 }).map(parts => parts.join(''))
}

function generateRecords (model) {
  return fc.array(fc.record(model), { maxLength: 4 })
}

test("every release of the fake catalogue's accounts survives the conversion", () => {
  for (const account of [createMainAccount(), createGeneratedAccount({ itemCount: 1000 })]) {
    for (const { releaseId } of [...account.collection, ...account.wantlist]) {
      assertRoundTrip(readRelease({ account, releaseId }).detail)
    }
  }
})

test('names, joins, markup and track trees that the mapper changes survive the conversion', () => {
  const name = generateText(['B', ' ', ',', ', ', ' & ', ' (2)', '*']).map(text => `A${text}`)
  const join = fc.constantFrom('', ',', '&', 'Feat.', ', And', 'And  His', '*')
  const artists = generateRecords({ name, anv: fc.oneof(fc.constant(''), name), join })
  const markup = generateText(['[', ']', '[b]', 'b]', 'r1]', 'a=', '[B]', '[/B]', '[I]', '[/I]', '[a=X (2)]', '\r\n'])
  const trackModel = { type_: fc.constantFrom('track', 'heading', 'index', undefined), title: name, artists }
  const imageUrl = fc.constantFrom('', 'https://i.example/1', 'https://i.example/2', 'https://i.example/spacer.gif')
  const body = fc.record({
    id: fc.constant(1),
    title: name,
    artists,
    year: fc.constantFrom(0, 1987),
    labels: generateRecords({ name, catno: name }),
    formats: generateRecords({ name, qty: fc.constantFrom('0', '2'), text: fc.option(name) }),
    notes: markup,
    identifiers: generateRecords({ type: fc.constantFrom('Barcode', 'Other'), value: name, description: markup }),
    thumb: imageUrl,
    images: generateRecords({ type: fc.constantFrom('primary', 'secondary'), uri: imageUrl }),
    tracklist: generateRecords({ ...trackModel, sub_tracks: generateRecords(trackModel) })
  }, { requiredKeys: ['id', 'title'] })
  fc.assert(fc.property(body, assertRoundTrip), { seed: 12, numRuns: 1000 })
})
