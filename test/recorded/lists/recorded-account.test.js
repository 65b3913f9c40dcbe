// The recorded account through the real backend and sync, compared with counts taken directly from the recorded files.

import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { before, test } from 'node:test'

import { computeCheckDigit, parseBarcode } from '@sleevecase/common/barcodes.js'
import Papa from 'papaparse'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { generateCsvChunks } from '#core/export/csv.js'
import { selectInsights } from '#core/insights/selectors.js'
import { createListSelector } from '#core/lists/selectors.js'
import { selectSavedReleaseIds } from '#core/scanner/selectors.js'
import { createSearchIndex, searchReleases } from '#core/search/search-index.js'
import { readRelease } from '#dev/catalogue/accounts/account-reader.js'
import { loadRecordedAccount } from '#dev/catalogue/accounts/recorded-account.js'
import { mapRelease } from '#server/catalogue/map-release.js'
import { startTestApp } from '#test/support/app.js'
import { startTestBackend } from '#test/support/backend.js'
import { createLocalSearch } from '#test/support/local-search.js'
import { addDetails, addPrices, createState, createView } from '#test/support/store-state.js'

const directory = process.env.RECORDED_RESPONSES_DIRECTORY

function readBodies (subdirectory) {
  const readBody = fileName => JSON.parse(readFileSync(path.join(directory, subdirectory, fileName), 'utf8'))
  return readdirSync(path.join(directory, subdirectory)).map(readBody)
}

function countValues (values) {
  return Object.fromEntries([...new Set(values)].map(value => [value, values.filter(other => other === value).length]))
}

const account = await loadRecordedAccount({ directory })
// The fake catalogue generates the details and prices that were not recorded.
const recordedRows = readBodies('collection-3104')
  .flatMap(body => body.releases ?? [])
  .map(row => ({ ...row, ...readRelease({ account, releaseId: row.id }) }))

let state

before(async () => {
  const backend = await startTestBackend({ catalogueOptions: { accounts: [account] } })
  const app = await startTestApp({ backend })
  try {
    await app.signIn({ username: account.username })
    const prices = recordedRows.map(({ id, stats }) => ({ releaseId: id, lowest: stats.lowest_price?.value ?? null }))
    state = addPrices(addDetails(app.store.getState(), recordedRows.map(row => mapRelease(row.detail))), prices)
  } finally {
    await app.stop().finally(backend.stop)
  }
})

test('the 177 items without a year sort last in both directions', () => {
  const ascendingYears = recordedRows.map(row => row.basic_information.year).filter(Boolean).sort()
  for (const [sortDirection, expectedYears] of [['asc', ascendingYears], ['desc', ascendingYears.toReversed()]]) {
    const { rows } = createListSelector()(state, createView({ sortField: 'year', sortDirection }))
    assert.deepEqual(rows.map(row => row.release.year), [...expectedYears, ...new Array(177).fill(null)])
  }
})

test('every release is found by its credit and title, and by each catalogue number with or without spaces', () => {
  const summaries = [...selectSummaries(state).values()]
  const searchIndex = createSearchIndex(summaries)
  for (const { id, artistCredit, title, labels } of summaries) {
    const catalogueNumbers = labels.map(label => label.catno).filter(catno => /\d/.test(catno))
    const codeQueries = catalogueNumbers.flatMap(catno => [catno, catno.replace(/[ -]/g, '')])
    for (const query of [title, `${artistCredit} ${title}`, ...codeQueries]) {
      assert.ok(searchReleases(searchIndex, query).includes(id), `query=${query}`)
    }
  }
})

test('insights equal an independent count', () => {
  const { itemCount, pricedCount, decades, genres, rarity, topReleases } = selectInsights(state)
  function convertCounts (counts) {
    const positiveCounts = counts.filter(({ count }) => count > 0)
    return Object.fromEntries(positiveCounts.map(({ value, count }) => [value, count]))
  }
  const summaries = recordedRows.map(row => row.basic_information)
  const getDecadeName = ({ year }) => year ? `${String(year).slice(0, 3)}0` : 'unknown'
  const bandNames = ['rare', 'scarce', 'uncommon', 'common']
  const getBandName = ({ detail }) => bandNames[[50, 200, 1000].filter(limit => detail.community.have >= limit).length]
  const lowestPrices = [...new Map(recordedRows.map(({ id, stats }) => [id, stats.lowest_price?.value ?? 0])).values()]
  assert.deepEqual([itemCount, pricedCount], [3104, 3104])
  assert.deepEqual(convertCounts(decades), countValues(summaries.map(getDecadeName)))
  assert.deepEqual(convertCounts(genres), countValues(recordedRows.flatMap(({ detail }) => detail.genres)))
  assert.deepEqual(convertCounts(rarity), countValues(recordedRows.map(getBandName)))
  const expectedAmounts = lowestPrices.sort((first, second) => second - first).slice(0, 10)
  assert.deepEqual(topReleases.map(({ amount }) => amount), expectedAmounts)
})

test('the export has 3,104 rows that parse back to the same values', () => {
  const csvText = [...generateCsvChunks(state, 'collection')].join('')
  const unescapeFormula = cell => cell.replace(/^'(?=\s*[=+\-@])/, '')
  const { data, errors } = Papa.parse(csvText, { header: true, transform: unescapeFormula })
  const folders = readBodies('collection-3104').flatMap(body => body.folders ?? [])
  const folderNames = new Map(folders.map(({ id, name }) => [id, name]))
  const expectedRows = recordedRows.map(row => {
    const { title, year, labels } = row.basic_information
    const { artistCredit } = selectSummaries(state).get(row.id)
    const folderName = folderNames.get(row.folder_id)
    const dateAdded = new Date(row.date_added).toLocaleString('sv')
    const catalogueNumbers = [...new Set(labels.map(label => label.catno.trim()))].filter(Boolean).join(', ')
    return [row.id, artistCredit, title.trim(), year, row.rating, folderName, dateAdded, catalogueNumbers]
  })
  const actualRows = data.map(row => [
    Number(row.release_id), row.Artist, row.Title, Number(row.Released), Number(row.Rating), row.CollectionFolder,
    row['Date Added'], row['Catalog#']
  ])
  assert.deepEqual([errors, data.length], [[], 3104])
  assert.deepEqual(actualRows.sort(), expectedRows.sort())
})

test('every recorded barcode, track title and runout finds its release', async () => {
  const details = readBodies('recorded/releases').map(mapRelease)
  const detailedState = addDetails(createState(details.map(({ want, ...summary }) => summary)), details)
  const search = await createLocalSearch({ state: detailedState, details })
  let barcodeCount = 0
  for (const { id, barcodes, tracklist, identifiers } of details) {
    for (const digits of barcodes.filter(text => !/[a-z]/i.test(text)).map(text => text.replace(/\D/g, ''))) {
      const { barcode } = parseBarcode(digits.length === 11 ? digits + computeCheckDigit(digits) : digits)
      assert.deepEqual(selectSavedReleaseIds(detailedState, barcode), [id], `digits=${digits}`)
      barcodeCount++
    }
    const runouts = identifiers.filter(({ type }) => type === 'Matrix / Runout').map(({ value }) => value)
    const lines = [...tracklist.map(track => track.title), ...runouts]
    for (const query of lines.filter(line => /\w\w/.test(line))) {
      assert.ok((await search(query)).allIds.includes(id), `query=${query}`)
    }
  }
  assert.equal(barcodeCount, 31)
})
