import assert from 'node:assert/strict'
import { test } from 'node:test'

import Papa from 'papaparse'

import { generateCsvChunks } from '#core/export/csv.js'
import { addPrices, applyTableChanges, createState } from '#test/support/store-state.js'

const HEADER = '\ufeffCatalog#,Artist,Title,Label,Format,Rating,Released,release_id,CollectionFolder,Date Added,' +
  'Collection Media Condition,Collection Sleeve Condition,Collection Notes,Price,Price Basis,Currency,Price Date'
const LOCAL_TIME = new Date(2020, 10, 12, 12, 24, 52).toISOString()

const createCsv = (state, listType = 'collection') => [...generateCsvChunks(state, listType)].join('')

const state = addPrices(createState([
  {
    id: 1,
    artists: ['坂本龍一'],
    title: 'Say "Cœur"',
    year: 1984,
    labels: [{ name: 'School', catno: 'MIL-1001' }, { name: 'Midi', catno: 'none' }],
    formats: [{ name: 'Vinyl', qty: 2, descriptions: ['LP'], text: 'Red' }],
    copies: [
      {
        folderId: 10,
        rating: 4,
        dateAdded: LOCAL_TIME,
        fieldValues: [
          { fieldId: 7, value: 'Mint (M)' },
          { fieldId: 8, value: 'No Cover' },
          { fieldId: 9, value: 'Obi\nInsert' }
        ]
      },
      { dateAdded: LOCAL_TIME }
    ]
  },
  { id: 2, artists: ['Кино'], year: null, want: { dateAdded: LOCAL_TIME, notes: 'Mono only', rating: 3 } }
]), [
  { releaseId: 1, lowest: 8, suggested: 20, suggestionsByCondition: { 'Mint (M)': 29.2307 }, fetchedAt: LOCAL_TIME },
  { releaseId: 2, lowest: 5.5, suggested: 12, fetchedAt: LOCAL_TIME }
])

test('the collection export has a byte order mark and one row per copy', () => {
  const releaseCells = '"MIL-1001, none",坂本龍一,"Say ""Cœur""","School, Midi","2×Vinyl, LP, Red"'
  const gradedCopyCells = '4,1984,1,Jazz,2020-11-12 12:24:52,Mint (M),No Cover,"Obi\nInsert"'
  assert.deepEqual(createCsv(state).split('\r\n'), [
    HEADER,
    `${releaseCells},${gradedCopyCells},29.23,suggested,USD,2020-11-12 12:24:52`,
    `${releaseCells},,1984,1,Uncategorized,2020-11-12 12:24:52,,,,20.00,suggested,USD,2020-11-12 12:24:52`
  ])
})

test('the wantlist export has the rating, the notes, the lowest price and the target in its own currency', () => {
  const targetPrices = [{ releaseId: 2, amount: 4, currency: 'EUR', updatedAt: LOCAL_TIME }]
  assert.deepEqual(createCsv(applyTableChanges(state, { upsert: { targetPrices } }), 'wantlist').split('\r\n'), [
    `${HEADER},Target Price,Target Currency`,
    ',Кино,Title 2,,Vinyl,3,,2,,2020-11-12 12:24:52,,,Mono only,5.50,lowest,USD,2020-11-12 12:24:52,4.00,EUR'
  ])
})

/** Returns the title and the cell of each column that holds a field of `namesById`. */
function exportFields (namesById) {
  const fields = Object.entries(namesById)
    .map(([id, name]) => ({ id: Number(id), name, type: 'textarea', position: Number(id), options: [] }))
  const copies = [{ fieldValues: fields.map(({ id }) => ({ fieldId: id, value: `value ${id}` })) }]
  const csvText = createCsv(applyTableChanges(createState([{ id: 1, copies }]), { upsert: { fields } }))
  assert.ok(csvText.startsWith(HEADER))
  const [titles, cells] = Papa.parse(csvText).data
  return titles.map((title, index) => [title, cells[index]]).filter(([, cell]) => cell.startsWith('value'))
}

test('a renamed Notes field and custom fields follow the existing columns', () => {
  assert.deepEqual(exportFields({ 9: 'Remarks', 10: 'Price Paid', 11: ' Shelf, "row" ' }), [
    ['Collection Remarks', 'value 9'], ['Collection Price Paid', 'value 10'], ['Collection Shelf, "row"', 'value 11']
  ])
})

test('a field that is named like another column or like a formula gets a distinct text title', () => {
  const namesById = { 10: 'notes', 11: 'Notes (2)', 12: 'Media Condition', 13: 'Price', 14: 'Price', 15: '=1+1' }
  assert.deepEqual(exportFields(namesById), [
    ['Collection notes (2)', 'value 10'],
    ['Collection Notes (2) (2)', 'value 11'],
    ['Collection Media Condition (2)', 'value 12'],
    ['Collection Price', 'value 13'],
    ['Collection Price (2)', 'value 14'],
    ['Collection =1+1', 'value 15']
  ])
})

test('a cell with a semicolon or a tab is quoted, so that no delimiter exposes a formula', () => {
  for (const title of ['a;=1+1', 'a\t=1+1']) {
    assert.ok(createCsv(createState([{ id: 1, title }])).includes(`"${title}"`))
  }
})

test('right-to-left text gets no direction control, and a catalogue number no no-break space', () => {
  const formats = [{ name: 'Vinyl', qty: 1, descriptions: [], text: 'أحمر' }]
  const release = { id: 1, artists: ['فيروز'], labels: [{ name: 'صوت لبنان', catno: 'VDL 31-7405' }], formats }
  const [row] = Papa.parse(createCsv(createState([release])), { header: true }).data
  const expectedCells = ['VDL 31-7405', 'فيروز', 'صوت لبنان', 'Vinyl, أحمر']
  assert.deepEqual([row['Catalog#'], row.Artist, row.Label, row.Format], expectedCells)
})

test('an empty list exports only the header', () => {
  assert.equal(createCsv(createState([])), HEADER)
})

test('a cell that a spreadsheet would evaluate gets a leading apostrophe', () => {
  for (const text of ['=1+1', '+/-', '-273', '@home', '=SUM(A1)\nsecond line', ' =1+1', '\t1', '＝1+1']) {
    const copies = [{ fieldValues: [{ fieldId: 9, value: text }] }]
    const formulaState = createState([{ id: 1, artists: [text], title: text, copies }])
    const [row] = Papa.parse(createCsv(formulaState), { header: true }).data
    const cells = [row.Artist, row.Title, row['Collection Notes'], row.Price]
    assert.deepEqual(cells, [`'${text}`, `'${text}`, `'${text}`, ''])
  }
})
