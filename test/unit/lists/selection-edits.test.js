import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectFields, selectFolders } from '#core/entities/list-selectors.js'
import {
  createChanges, createColumns, listEdits, measureEdits, resolveInput, selectItemsByIds
} from '#core/lists/selection-edits.js'
import { createState } from '#test/support/store-state.js'
import { describeEdit, describeLongRun, describeMixedValues } from '#views/text/selections.js'

const MINT = 'Mint (M)'
const createGrade = value => ({ fieldId: 7, value })
const createNotes = value => ({ fieldId: 9, value })
const state = createState([
  { id: 1, copies: [{ folderId: 10, rating: 4, fieldValues: [createGrade(MINT), createNotes('Gift')] }] },
  { id: 2, copies: [{ folderId: 10, fieldValues: [createGrade(MINT), createNotes(`Signed\n${'🎷'.repeat(30)}`)] }] },
  { id: 3, copies: [{ fieldValues: [createGrade('Good (G)'), createNotes('Warped')] }] },
  { id: 4 },
  { id: 5, want: { notes: 'Mono only', rating: 3 } },
  { id: 6, want: {} }
])

function selectColumns ({ listType, itemIds }) {
  return createColumns({ listType, items: selectItemsByIds(state, { listType, itemIds }), fields: selectFields(state) })
}

// The id 99 stands for a copy that was removed after it was selected.
const columns = selectColumns({ listType: 'collection', itemIds: [10, 20, 30, 40, 99] })
const createEdits = inputsByKey => listEdits({ columns, inputsByKey })

test('describeMixedValues lists the most frequent values with their counts', () => {
  function describeColumn (key) {
    const column = columns.find(column => column.key === key)
    return describeMixedValues({ column, folders: selectFolders(state) }).replaceAll('\u00a0', ' ')
  }
  assert.equal(describeColumn('folderId'), 'Differs: Jazz (2) · Uncategorized (2)')
  assert.equal(describeColumn('field 7'), 'Differs: M (2) · G (1) · not set (1)')
  assert.equal(describeColumn('rating'), 'Differs: not set (3) · 4 stars (1)')
  const expectedExcerpt = `“Signed ${'🎷'.repeat(17)}…”`
  assert.equal(describeColumn('field 9'), `Differs: “Gift” (1) · ${expectedExcerpt} (1) · “Warped” (1) · 1 more`)
})

test('an emptied control leaves differing values unchanged, but the option "Not set" clears them', () => {
  const [, gradeColumn, , , notesColumn] = columns
  const [, singleGradeColumn] = selectColumns({ listType: 'collection', itemIds: [10, 20] })
  assert.equal(resolveInput({ column: notesColumn, value: ' ' }), undefined)
  assert.equal(resolveInput({ column: gradeColumn, value: '' }), undefined)
  assert.equal(resolveInput({ column: singleGradeColumn, value: '' }), '')
  assert.equal(resolveInput({ column: { ...gradeColumn, isGrade: false }, value: '' }), '')
})

test('the changes have only the inputs that change a record, with texts trimmed', () => {
  const edits = createEdits({ rating: 0, 'field 7': undefined, 'field 8': '', 'field 9': ' Shelf B ' })
  assert.deepEqual(createChanges(edits), { rating: 0, fieldValues: [createNotes('Shelf B')] })
})

test('measureEdits counts one request per changed field, and one for folder and rating together', () => {
  assert.deepEqual(measureEdits(createEdits({})), { changedCount: 0, requestCount: 0 })
  assert.deepEqual(measureEdits(createEdits({ folderId: 10, 'field 7': MINT })), { changedCount: 2, requestCount: 4 })
  assert.deepEqual(measureEdits(createEdits({ folderId: 10, rating: 4 })), { changedCount: 3, requestCount: 3 })
})

test('describeEdit says how many values are replaced or cleared', () => {
  const descriptions = createEdits({ folderId: 11, 'field 7': MINT, 'field 8': MINT, 'field 9': '' }).map(describeEdit)
  const expectedDescriptions =
    ['Moves 4 records', 'Sets it on 2 records, replacing 1', 'Sets it on 4 records', 'Clears it on 3 records']
  assert.deepEqual(descriptions, expectedDescriptions)
})

test('wants have a rating and notes, which share one request', () => {
  const wantColumns = selectColumns({ listType: 'wantlist', itemIds: [5, 6] })
  const edits = listEdits({ columns: wantColumns, inputsByKey: { rating: 0, notes: '' } })
  assert.deepEqual(createChanges(edits), { rating: 0, notes: '' })
  assert.deepEqual(measureEdits(edits), { changedCount: 1, requestCount: 1 })
})

test('describeLongRun gives the duration from one minute on', () => {
  assert.equal(describeLongRun({ requestCount: 30 }), null)
  assert.equal(describeLongRun({ requestCount: 500 }), 'This takes about 10 min with Sleevecase open.')
})
