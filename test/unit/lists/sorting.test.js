import assert from 'node:assert/strict'
import { test } from 'node:test'

import { LIST_TABLES } from '#core/lists/list-tables.js'
import { createListSelector } from '#core/lists/selectors.js'
import { createSortOrder } from '#core/lists/sorting.js'
import { addPrices, applyTableChanges, createState, createView } from '#test/support/store-state.js'

const selectRows = (state, view) => createListSelector()(state, createView(view)).rows
const selectReleaseIds = (state, view) => selectRows(state, view).map(row => row.release.id)
const selectTitles = (state, view) => selectRows(state, view).map(row => row.release.title)

test('createSortOrder keeps ties in tie-break order and null last in both directions', () => {
  const keys = [1979, null, 1959, 1979]
  const getIndexes = sortDirection => [...createSortOrder(keys, sortDirection, [3, 1, 0, 2]).indexes]
  assert.deepEqual(getIndexes('asc'), [2, 3, 0, 1])
  assert.deepEqual(getIndexes('desc'), [3, 0, 2, 1])
})

test('the copy links chain the copies of a release in storage order', () => {
  const collectionItems = [7, 9, 7, 7].map((releaseId, instanceId) => ({ instanceId, releaseId }))
  const stateWithoutCopies = createState([{ id: 7, copies: [] }, { id: 9, copies: [] }])
  const state = applyTableChanges(stateWithoutCopies, { upsert: { collectionItems } })
  assert.deepEqual(LIST_TABLES.collection.selectCopyLinks(state), {
    firstIndexesByReleaseId: new Map([[7, 0], [9, 1]]),
    nextCopyIndexes: Int32Array.of(2, -1, 3, -1)
  })
})

for (const [description, expectedNames] of [
  ['ignores a leading "The"', ['The Beatles', 'Can', 'Tesla', 'The The', 'Theatre Of Hate', 'THE Who']],
  [
    'compares digit runs as numbers',
    ['9 Lazy 9', '10cc', '808 State', 'Vol. 1', 'Vol. 2', 'Vol.03', 'Vol. 10', 'Vol. 99999999999999999999']
  ],
  [
    'folds case and diacritics',
    ['abba', 'Ælfric', 'Air', 'Édith', 'ELO', 'İlhan', 'Irma', 'Łza', 'Mina', 'Øystein', 'Ozric', 'Ｚappa']
  ],
  [
    'ignores leading and joining punctuation',
    ['!!!', '...And Justice', '“Heroes”', 'Radiohead', 'R.E.M.', 'Ride', '(What’s The Story)']
  ],
  ['orders word by word', ['New Order', 'New York Dolls', 'Newcleus']],
  ['orders other scripts after Latin', ['Zappa', 'Аквариум', 'кино', '가나', '각', 'アイ', 'うた', 'エコー', '坂本']]
]) {
  test(`sorting ${description}`, () => {
    const summaries = expectedNames.map((name, index) =>
      ({ id: 100 - index, artists: [name], title: name, labels: [{ name, catno: 'none' }] }))
    const state = createState(summaries.reverse())
    for (const sortField of ['artist', 'title', 'label']) {
      assert.deepEqual(selectTitles(state, { sortField }), expectedNames)
      assert.deepEqual(selectTitles(state, { sortField, sortDirection: 'desc' }), expectedNames.toReversed())
    }
  })
}

test('sorting by artist uses the canonical name and keeps collaborations next to the artist', () => {
  const state = createState([
    { id: 1, artists: ['Miles Davis Quintet'] },
    { id: 2, artists: ['Miles Davis', 'Sonny Rollins'] },
    { id: 3, artists: ['Miles Davis'] },
    { id: 4, artists: ['Aphex Twin'], artistCredit: 'Polygon Window' }
  ])
  assert.deepEqual(selectReleaseIds(state, {}), [4, 3, 2, 1])
})

test('unknown values are last in both directions', () => {
  const state = addPrices(createState([
    { id: 1, artists: [], title: '', year: null },
    { id: 2, artists: ['B'], title: 'B', year: 1999, labels: [{ name: 'B', catno: '' }] },
    { id: 3, artists: ['A'], title: 'A', year: 1959, labels: [{ name: 'A', catno: '' }] }
  ]), [{ releaseId: 1 }, { releaseId: 2, lowest: 100 }, { releaseId: 3, lowest: 9.5 }])
  for (const sortField of ['artist', 'title', 'year', 'label', 'value']) {
    assert.deepEqual(selectReleaseIds(state, { sortField }), [3, 2, 1], sortField)
    assert.deepEqual(selectReleaseIds(state, { sortField, sortDirection: 'desc' }), [2, 3, 1], sortField)
  }
})

test('ties break by artist, year, title and instance in both directions', () => {
  const state = createState([
    { id: 1, artists: ['B'], year: 1950 },
    { id: 2, artists: ['A'], year: 0, title: 'A' },
    { id: 3, artists: ['A'], year: 1980, title: 'B', copies: [{ instanceId: 2_180_000_071 }, { instanceId: 70 }] },
    { id: 4, artists: ['A'], year: 1980, title: 'A' },
    { id: 5, artists: ['A'], year: 1960, title: 'Z' }
  ])
  for (const sortDirection of ['asc', 'desc']) {
    const instanceIds = selectRows(state, { sortField: 'dateAdded', sortDirection }).map(row => row.key)
    assert.deepEqual(instanceIds, [50, 40, 70, 2_180_000_071, 20, 10])
  }
})

test('sorting by date added compares instants', () => {
  const state = createState([
    { id: 1, copies: [{ dateAdded: '2020-11-01T01:10:00-08:00' }] },
    { id: 2, copies: [{ dateAdded: '2020-11-01T01:50:00-07:00' }] }
  ])
  assert.deepEqual(selectReleaseIds(state, { sortField: 'dateAdded' }), [2, 1])
})

test('the wantlist sorts by lowest price in the account currency', () => {
  const state = addPrices(createState([1, 2, 3, 4].map(id => ({ id, want: {} }))), [
    { releaseId: 1, lowest: 1, currency: 'EUR' },
    { releaseId: 3, lowest: 30, suggested: 1 },
    { releaseId: 4, lowest: 4 }
  ])
  assert.deepEqual(selectReleaseIds(state, { listType: 'wantlist', sortField: 'price' }), [4, 3, 1, 2])
})

test('sorting by folder adds one header per folder with its visible count', () => {
  const state = applyTableChanges(createState([
    { id: 1, artists: ['Can'], copies: [{ folderId: 11 }, { folderId: 1 }, { folderId: 99 }] },
    { id: 2, artists: ['Sun Ra'], copies: [{ folderId: 10 }, { folderId: 12 }] },
    { id: 3, artists: ['Coltrane'], copies: [{ folderId: 10 }, { folderId: 12 }] }
  ]), { upsert: { folders: [{ id: 12, name: 'Jazz.' }] } })
  const describeRow = row => row.isHeader ? `${row.title} ${row.count}` : row.release.id
  const describeRows = view => selectRows(state, { sortField: 'folder', ...view }).map(describeRow)
  assert.deepEqual(describeRows({}), ['Jazz 2', 3, 2, 'Jazz. 2', 3, 2, 'Rock 1', 1, 'Uncategorized 1', 1, 'null 1', 1])
  const descendingMatches = describeRows({ sortDirection: 'desc', query: 'can' })
  assert.deepEqual(descendingMatches, ['Uncategorized 1', 1, 'Rock 1', 1, 'null 1', 1])
  assert.deepEqual(describeRows({ folderId: 10 }), ['Jazz 2', 3, 2])
  const { entryCount, headerIndexes } = createListSelector()(state, createView({ sortField: 'folder' }))
  assert.deepEqual({ entryCount, headerIndexes }, { entryCount: 7, headerIndexes: [0, 3, 6, 8, 10] })
})
