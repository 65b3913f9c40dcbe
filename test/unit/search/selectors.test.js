import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectLocalMatches, selectTextMatches } from '#core/lists/search-results.js'
import { addDetails, createState } from '#test/support/store-state.js'

const createTracklist = titles => titles.map(title => ({ title }))

const state = addDetails(createState([
  { id: 1, artists: ['Miles Davis'], title: 'Kind Of Blue', copies: [{}, {}] },
  { id: 2, artists: ['Joni Mitchell'], title: 'Blue', want: {} },
  { id: 3, artists: ['The Beatles'], title: 'Abbey Road', copies: [{}], want: {} },
  { id: 4, artists: ['Bill Evans'], title: 'Portrait In Jazz' },
  { id: 5, artists: ['John Coltrane'], title: 'Blue Train' }
]), [
  { id: 1, tracklist: createTracklist(['So What', 'Blue In Green']) },
  { id: 2, tracklist: createTracklist(['Little Green']) },
  {
    id: 3,
    tracklist: createTracklist(['', 'Come Together', 'Octopus’s\nGarden']),
    identifiers: [{ type: 'Rights Society', value: 'NCB' }, { type: 'Matrix / Runout', value: 'YEX 749-2' }]
  },
  { id: 4, tracklist: createTracklist(['Autumn Leaves', 'Blue In Green']) },
  { id: 99, tracklist: createTracklist(['Green Onions']) }
])

const describeMatch = match => `${match.release.id} ${match.lineType} ${match.line}`
const describeTextMatches = query => selectTextMatches(state, query).map(describeMatch)

test('selectLocalMatches lists owned and wanted releases separately, once each, in artist order', () => {
  const { owned, wanted } = selectLocalMatches(state, 'blue')
  assert.deepEqual([owned.map(({ id }) => id), wanted.map(({ id }) => id)], [[5, 1], [2]])
  assert.deepEqual(selectLocalMatches(state, '  '), { owned: [], wanted: [] })
})

test('selectTextMatches returns the matching track of listed releases, owned first', () => {
  const expectedMatches = ['4 track Blue In Green', '1 track Blue In Green', '2 track Little Green']
  assert.deepEqual(describeTextMatches('green'), expectedMatches)
  assert.deepEqual(describeTextMatches("octopus's gar"), ['3 track Octopus’s Garden'])
})

test('selectTextMatches omits releases that match by their own fields', () => {
  assert.deepEqual(describeTextMatches('blue'), ['4 track Blue In Green'])
})

test('a runout matches in any spacing, and other identifiers do not', () => {
  const queries = ['YEX 749-2', 'yex749', 'yex-749', '749']
  for (const query of queries) assert.deepEqual(describeTextMatches(query), ['3 runout YEX 749-2'], query)
  assert.deepEqual(describeTextMatches('ncb'), [])
})

test('query words may come from the release and one line, but not from two lines', () => {
  assert.deepEqual(describeTextMatches('miles so what'), ['1 track So What'])
  assert.deepEqual(describeTextMatches('autumn green'), [])
})

test('text matches need two characters and stop at 100', () => {
  const tracklist = createTracklist(['Overture'])
  const releases = Array.from({ length: 120 }, (_, index) => ({ id: index + 1, tracklist }))
  const largeState = addDetails(createState(releases), releases)
  assert.deepEqual([selectTextMatches(largeState, 'o').length, selectTextMatches(largeState, 'ov').length], [0, 100])
})

test('matches keep their identity when an unrelated detail arrives', () => {
  const detail = { id: 5, barcodes: ['012345678905'], tracklist: createTracklist(['Locomotion']) }
  const nextState = addDetails(state, [detail])
  assert.equal(selectLocalMatches(state, 'blue'), selectLocalMatches(nextState, 'blue'))
  assert.equal(selectTextMatches(state, 'green'), selectTextMatches(nextState, 'green'))
})
