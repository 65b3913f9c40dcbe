import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectLocalMatches } from '#core/lists/search-results.js'
import { addDetails, createState } from '#test/support/store-state.js'

const state = createState([
  { id: 1, artists: ['Miles Davis'], title: 'Kind Of Blue', copies: [{}, {}] },
  { id: 2, artists: ['Joni Mitchell'], title: 'Blue', want: {} },
  { id: 3, artists: ['The Beatles'], title: 'Abbey Road', copies: [{}], want: {} },
  { id: 5, artists: ['John Coltrane'], title: 'Blue Train' }
])

test('selectLocalMatches lists owned and wanted releases separately, once each, in artist order', () => {
  const { owned, wanted } = selectLocalMatches(state, 'blue')
  assert.deepEqual([owned.map(({ id }) => id), wanted.map(({ id }) => id)], [[5, 1], [2]])
  assert.deepEqual(selectLocalMatches(state, '  '), { owned: [], wanted: [] })
})

test('matches keep their identity when an unrelated detail arrives', () => {
  const nextState = addDetails(state, [{ id: 5, barcodes: ['012345678905'] }])
  assert.equal(selectLocalMatches(state, 'blue'), selectLocalMatches(nextState, 'blue'))
})
