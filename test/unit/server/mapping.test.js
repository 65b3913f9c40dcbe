import assert from 'node:assert/strict'
import { test } from 'node:test'
import { mapCollectionItem } from '#server/catalogue/map-lists.js'
import { mapRelease, mapSearchRow, mapSuggestions, mapSummary } from '#server/catalogue/map-release.js'
import {
  convertMarkupToText, formatArtistCredit, parseAmount, removeNameSuffix, splitSearchTitle
} from '#server/catalogue/text.js'

function assertConversions (convert, expectedByInput) {
  const actualEntries = Object.keys(expectedByInput).map(input => [input, convert(input)])
  assert.deepEqual(Object.fromEntries(actualEntries), expectedByInput)
}

test('mapSuggestions rounds amounts to two decimals', () => {
  const suggestions = mapSuggestions({ 'Mint (M)': { currency: 'EUR', value: 19.409230769230767 } })
  assert.deepEqual(suggestions, { amountsByCondition: { 'Mint (M)': 19.41 }, currency: 'EUR' })
  assert.deepEqual(mapSuggestions({}), { amountsByCondition: {}, currency: null })
})

test('parseAmount accepts any currency prefix or suffix and returns null rather than a guess', () => {
  assertConversions(parseAmount, {
    'CA$12,345.60': 12345.6,
    '¥1,234,567': 1234567,
    '€71.20': 71.2,
    '$0.00': 0,
    'CHF 1’234.50': 1234.5,
    '1.458,87 €': 1458.87,
    '12 345 SEK': 12345,
    'DKK1234.5': 1234.5,
    '': null,
    $: null,
    '$1 - $2': null,
    '$1.2345': null
  })
})

test('removeNameSuffix removes only a namesake number or a variation mark', () => {
  assertConversions(removeNameSuffix, {
    'Omen (3)': 'Omen',
    'Strauß*': 'Strauß',
    'Sunn O)))': 'Sunn O)))',
    '*NSYNC': '*NSYNC',
    '***': '***',
    'Band (UK)': 'Band (UK)'
  })
})

test('formatArtistCredit uses printed names and joins, and ignores a trailing join', () => {
  const artists = [
    { name: 'Alpha (2)', anv: '', join: ',' },
    { name: 'Beta', anv: 'DJ Beta', join: 'Feat.' },
    { name: 'Gamma', join: ',' }
  ]
  assert.equal(formatArtistCredit(artists), 'Alpha, DJ Beta Feat. Gamma')
})

test('splitSearchTitle splits at the first separator and removes the marks of every name', () => {
  assertConversions(splitSearchTitle, {
    'Alpha (2), Beta* & Gamma* - Live - Part (2)': { artistCredit: 'Alpha, Beta & Gamma', title: 'Live - Part (2)' },
    Untitled: { artistCredit: '', title: 'Untitled' }
  })
})

test('convertMarkupToText removes markup and keeps other brackets', () => {
  assertConversions(convertMarkupToText, {
    'See [r123], [r=124], [m=5] and [l77].': 'See release 123, release 124, master release 5 and label 77.',
    '[a=Omen (3)] and [a=999] on [l=Lantern]': 'Omen and 999 on Lantern',
    '[url=https://example.com/a?b=c]the [b]first[/b] press[/url]\r\n[I]only[/I]': 'the first press\nonly',
    '[sic] [A1] [B] [...] <b>': '[sic] [A1] [B] [...] <b>'
  })
})

test('mapSummary maps missing values and the spacer image to empty ones', () => {
  const summary = mapSummary({
    id: 1,
    title: 'Title ',
    year: 0,
    master_id: null,
    artists: null,
    thumb: '',
    cover_image: 'https://st.example/abc/images/spacer.gif'
  })
  assert.deepEqual(summary, {
    id: 1,
    masterId: 0,
    title: 'Title',
    artists: [],
    artistIds: [],
    artistCredit: '',
    year: null,
    labels: [],
    formats: [],
    genres: [],
    styles: [],
    coverUrl: ''
  })
})

test('mapRelease flattens works, puts the primary image first and omits the price', () => {
  const release = mapRelease({
    id: 1,
    title: 'Title',
    lowest_price: 55.59,
    community: { have: 0, want: 0 },
    images: [
      { type: 'secondary', uri: 'https://i.example/back' },
      { type: 'secondary', uri: '' },
      { type: 'primary', uri: 'https://i.example/front' }
    ],
    identifiers: [
      { type: 'Barcode', value: '0 12345-67890 5' },
      { type: 'Matrix / Runout', value: 'A-1', description: 'Side A' }
    ],
    tracklist: [
      { type_: 'heading', title: 'Side One' },
      { type_: 'index', title: 'Symphony', sub_tracks: [{ type_: 'track', position: 'A1.a', title: 'Allegro' }] },
      { type_: 'track', position: 'B', title: 'Encore', artists: [{ name: 'Guest (2)' }] }
    ]
  })
  assert.deepEqual(release.tracklist.map(({ type, position, artistCredit }) => [type, position, artistCredit]), [
    ['heading', '', ''],
    ['work', '', ''],
    ['subTrack', 'A1.a', ''],
    ['track', 'B', 'Guest']
  ])
  assert.equal(release.coverUrl, 'https://i.example/front')
  assert.deepEqual(release.images, ['https://i.example/front', 'https://i.example/back'])
  assert.deepEqual([release.barcodes, release.identifiers.length], [['0 12345-67890 5'], 2])
  assert.deepEqual([release.have, release.country, release.notes], [0, null, null])
  assert.doesNotMatch(JSON.stringify(release), /55\.59/)
})

test('mapSearchRow parses the year, keeps the first label and real barcodes, and falls back to the flat format', () => {
  const row = mapSearchRow({
    id: 1,
    title: 'Artist - Title',
    year: '1987',
    label: ['Lantern (2)', 'Studio'],
    catno: 'LN 1',
    format: ['Vinyl', 'LP'],
    barcode: ['BIEM', 'LN-1-A', '042285129120']
  })
  assert.deepEqual([row.year, row.barcodes, row.have], [1987, ['042285129120'], null])
  assert.deepEqual([row.artistIds, row.labels], [[0], [{ id: 0, name: 'Lantern', catno: 'LN 1' }]])
  assert.deepEqual(row.formats, [{ name: 'Vinyl', qty: 1, descriptions: ['LP'], text: null }])
})

test('mapCollectionItem converts the date to UTC and rejects an impossible one', () => {
  const item = { id: 1, instance_id: 2, basic_information: { title: 'Title' } }
  const mapDate = text => mapCollectionItem({ ...item, date_added: text }).dateAdded
  assert.equal(mapDate('2024-12-31T20:00:00-08:00'), '2025-01-01T04:00:00.000Z')
  assert.throws(() => mapDate('2024-13-45T00:00:00Z'), { code: 'catalogue_unavailable' })
})
