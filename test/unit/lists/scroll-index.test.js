import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createScrollIndex } from '#core/lists/scroll-index.js'
import { createListSelector } from '#core/lists/selectors.js'
import { createState, createView } from '#test/support/store-state.js'

function describeScrollIndex (summaries, overrides) {
  const view = createView(overrides)
  const state = createState(summaries.map((summary, index) => ({ id: index + 1, ...summary })))
  const { rows } = createListSelector()(state, view)
  return createScrollIndex({ rows, sortField: view.sortField }).map(({ label, rowIndex }) => `${label} ${rowIndex}`)
}

test('a text sort is indexed by the initial of its sort key', () => {
  const artistNames = ['!!!', '10cc', 'The Beatles', 'Björk', 'Édith', 'кино', '김광석', 'サザン', 'ゆず', '坂本', '細野']
  const summaries = [...artistNames.map(name => ({ artists: [name] })), { artists: [] }]
  assert.deepEqual(describeScrollIndex(summaries), ['# 0', 'B 2', 'E 4', 'К 5', '가 6', 'あ 7', '漢 9', '? 11'])
})

test('the year sort is indexed by decade in the sort direction', () => {
  const summaries = [1959, 1970, 1979, null].map(year => ({ year }))
  const view = { sortField: 'year', sortDirection: 'desc' }
  assert.deepEqual(describeScrollIndex(summaries, view), ['1970s 0', '1950s 2', '? 3'])
})

test('the folder sort is indexed by header and the date sort by year', () => {
  const copies = [{ folderId: 10, dateAdded: '2019-06-01T00:00:00Z' }, { folderId: 11 }, { folderId: 10 }]
  const summaries = [{ copies }]
  assert.deepEqual(describeScrollIndex(summaries, { sortField: 'folder' }), ['Jazz 0', 'Rock 3'])
  assert.deepEqual(describeScrollIndex(summaries, { sortField: 'dateAdded' }), ['2019 0', '2026 1'])
  assert.deepEqual(describeScrollIndex(summaries, { sortField: 'value' }), [])
})

test('the sort by original year is indexed by the master\'s decade, and each entry counts its rows', () => {
  const masters = new Map([[5, { originalYear: 1959 }]])
  const rows = [{ masterId: 5, year: 2015 }, { year: 1970 }, { year: 1979 }].map(release => ({ release }))
  assert.deepEqual(createScrollIndex({ rows, sortField: 'originalYear', masters }), [
    { label: '1950s', rowIndex: 0, rowCount: 1 },
    { label: '1970s', rowIndex: 1, rowCount: 2 }
  ])
})
