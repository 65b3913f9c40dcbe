import assert from 'node:assert/strict'
import { test } from 'node:test'

import Papa from 'papaparse'

import { generateCsvChunks } from '#core/export/csv.js'
import { addPrices, createState } from '#test/support/store-state.js'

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
  { id: 2, artists: ['Кино'], year: null, want: { dateAdded: LOCAL_TIME, notes: 'Mono only' } }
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

test('the wantlist export has the notes and the lowest price', () => {
  const expectedRow = ',Кино,Title 2,,Vinyl,,,2,,2020-11-12 12:24:52,,,Mono only,5.50,lowest,USD,2020-11-12 12:24:52'
  assert.equal(createCsv(state, 'wantlist'), `${HEADER}\r\n${expectedRow}`)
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
