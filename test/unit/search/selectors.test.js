import assert from 'node:assert/strict'
import { test } from 'node:test'

import { VALUE_COLUMN_SELECTORS } from '#core/lists/entry-values.js'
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

test('an arriving detail replaces only the value indexes whose values it changes', () => {
  let currentState = state
  const selectColumns = () => VALUE_COLUMN_SELECTORS.map(selectColumn => selectColumn(currentState, 'collection'))
  for (const [detail, expectedLineTypes] of [
    [{ id: 1, have: 5 }, []],
    [{ id: 1, country: 'US' }, ['country']],
    [{ id: 1, country: 'US', have: 6 }, []],
    [{ id: 1, country: 'US', styles: ['Modal'] }, ['style']],
    [{ id: 2, country: 'Canada' }, []]
  ]) {
    const previousColumns = selectColumns()
    currentState = addDetails(currentState, [detail])
    const columns = selectColumns().filter(column => !previousColumns.includes(column))
    assert.deepEqual(columns.map(column => column.listEntryValues(0)[0].lineType), expectedLineTypes)
  }
})
