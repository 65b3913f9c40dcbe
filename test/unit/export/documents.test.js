import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_PART_COPY_COUNT } from '#core/export/report-parts.js'
import { buildReport } from '#core/export/report.js'
import { selectExportEntries, selectReportScope } from '#core/export/selectors.js'
import { finishSteps } from '#test/support/steps.js'
import { addDetails, addPrices, applyTableChanges, createState, setCurrency } from '#test/support/store-state.js'
import { estimateLineCount } from '#views/documents/line-count.js'
import { renderReport } from '#views/documents/report.js'
import { renderWantlistText } from '#views/documents/wantlist-text.js'

const NOW = new Date(2026, 5, 20, 12)
const MINT_VALUES = [{ fieldId: 7, value: 'Mint (M)' }, { fieldId: 8, value: 'No Cover' }]
const ESTIMATE = { min: 50, median: 90, max: null, currency: 'USD', fetchedAt: NOW.toISOString() }

const createReport = (state, options) =>
  finishSteps(buildReport(state, { folderId: 0, ownerName: '', nowMs: NOW.getTime(), ...options }))
const renderHtml = (report, locale = 'en-GB') => finishSteps(renderReport(report, { locale })).html
const renderText = report => renderHtml(report).replace(/(?:\s*<[^>]+>\s*)+/g, '|')

function assertIncludes (text, expectedTexts) {
  assert.deepEqual(expectedTexts.filter(expectedText => !text.includes(expectedText)), [])
}

const listState = createState([
  { id: 1, labels: [{ name: 'Lantern', catno: 'LN-12' }], copies: [{ folderId: 10, fieldValues: MINT_VALUES }, {}] },
  { id: 2, copies: [{ folderId: 10 }] },
  { id: 3 },
  { id: 4 },
  { id: 5 },
  { id: 6 }
])
const pricedState = addPrices(addDetails(listState, [{ id: 1, country: 'UK' }]), [
  { releaseId: 1, suggested: 20.004, suggestionsByCondition: { 'Mint (M)': 30.004 } },
  { releaseId: 2, lowest: 8, fetchedAt: new Date(2026, 0, 5, 12).toISOString() },
  { releaseId: 3, lowest: 7, currency: 'GBP' },
  { releaseId: 4, suggested: 6, suggestionCurrency: 'EUR' },
  { releaseId: 5 }
].map(price => ({ fetchedAt: NOW.toISOString(), ...price })))
const state = applyTableChanges(pricedState, { upsert: { valuePoints: [{ id: 'today', value: ESTIMATE }] } })

test('the summary gives the owner, the date, the sum of the rounded rows and everything that it leaves out', () => {
  assertIncludes(renderText(createReport(state, { ownerName: ' Ada Okonkwo ' })), [
    'Owner|Ada Okonkwo (Discogs user collector)|Date|20 Jun 2026|Records|The whole collection, 7 copies',
    'Total value in USD|$58.00|This covers 3 of 7 copies. It leaves out 4 with no value in USD.',
    'media grade|1|$30.00',
    'or no price for it)|1|$20.00',
    'in any condition|1|$8.00|Total|3|$58.00',
    'another currency|1|£7.00',
    'another currency|1|€6.00',
    'No price found on Discogs|1|–',
    'not on the phone|1|–',
    'minimum $50.00, median $90.00, maximum unknown',
    'between 5 Jan 2026 and 20 Jun 2026. 1 value is over 30 days old'
  ])
})

test('each copy has a row with its pressing, grades, value and basis', () => {
  assertIncludes(renderText(createReport(state)), [
    '|1|Artist|Title 1|Lantern LN-12 · UK · 1970|Vinyl|1|M|No Cover|$30.00|suggested, M|',
    '|2|Artist|Title 1|Lantern LN-12 · UK · 1970|Vinyl|1|–|–|$20.00|VG+ assumed|',
    '|2|–|–|$8.00|lowest listed|5 Jan 2026|',
    '|5|–|–|–|no price found|',
    '|6|–|–|–|not looked up|Total|3 copies with a value in USD|$58.00|'
  ])
})

test('a folder’s report has only its copies, and not the estimate of the whole collection', () => {
  const text = renderText(createReport(state, { folderId: 10 }))
  assertIncludes(text, ['The folder “Jazz”, 2 copies', '$38.00|Every copy in this report has a value.'])
  assert.doesNotMatch(text, /median|Not in the total|Title 3/)
})

test('a report without prices states no total of zero', () => {
  const text = renderText(createReport(listState))
  assert.match(text, /Total value in USD\|Not known/)
  assert.doesNotMatch(text, /\$0|Prices were read/)
})

test('a total in a currency without a minor unit is the sum of whole amounts', () => {
  const prices = [1, 2].map(releaseId => ({ releaseId, suggested: 100.4, suggestionCurrency: 'JPY' }))
  assert.equal(createReport(addPrices(setCurrency(listState, 'JPY'), prices)).total.amount, 300)
})

test('the report names an unfinished first sync, an unfinished later sync and unconfirmed changes', () => {
  const findCaveats = changes => renderText({ ...createReport(state), ...changes }).match(/first sync|later sync|sent/g)
  const lastSyncAt = NOW.toISOString()
  assert.deepEqual(findCaveats({}), ['first sync'])
  assert.deepEqual(findCaveats({ lastSyncAt }), null)
  assert.deepEqual(findCaveats({ lastSyncAt, isSyncUnfinished: true }), ['later sync'])
  assert.deepEqual(findCaveats({ lastSyncAt, hasUnconfirmedChanges: true }), ['sent'])
})

test('markup stays text in every field of the report', () => {
  const text = '<img src=x>'
  const release = {
    id: 1,
    artists: [text],
    title: text,
    labels: [{ name: text, catno: text }],
    formats: [{ name: text, qty: 1, descriptions: [], text }],
    copies: [{ fieldValues: [{ fieldId: 7, value: text }, { fieldId: 8, value: text }] }]
  }
  const report = createReport(addDetails(createState([release]), [{ id: 1, country: text }]), { ownerName: text })
  const html = renderHtml({ ...report, folderName: text, username: text })
  assert.match(html, /&lt;img src=x&gt;/)
  assert.doesNotMatch(html, /<img/)
})

test('every page of the list has the header and its number, and every copy is on one page', () => {
  const releases = Array.from({ length: 100 }, (_, index) =>
    ({ id: index + 1, title: 'Long title '.repeat(index % 9) }))
  const pages = renderHtml(createReport(createState(releases))).split('<section>').slice(2)
  const rowNumbers = Array.from(pages.join('').matchAll(/<tr><td><small>(\d+)/g), match => Number(match[1]))
  assert.deepEqual(rowNumbers, releases.map(release => release.id))
  assert.equal(pages.length, 5)
  pages.forEach((page, index) => assertIncludes(page, ['Artist and title</th>', `Page ${index + 2} of 6`]))
})

test('the paper is Letter in the United States and A4 elsewhere', () => {
  const report = createReport(state)
  const pageSizes = ['en-US', 'de-DE'].map(locale => finishSteps(renderReport(report, { locale })).pageSize)
  assert.deepEqual(pageSizes, [{ width: 612, height: 792 }, { width: 595, height: 842 }])
})

test('estimateLineCount wraps at spaces, and inside a word that fits on no line', () => {
  const texts = ['aaaa aaaa', 'aaaaaa aaaaaa aaaaaa', 'a'.repeat(25), '坂'.repeat(9)]
  assert.deepEqual(texts.map(text => estimateLineCount({ text, lineWidth: 6 })), [1, 3, 3, 3])
})

test('a long report has parts with continuous numbers, each with the full total', () => {
  const copies = Array(MAX_PART_COPY_COUNT + 2).fill({})
  const largeState = addPrices(createState([{ id: 1, copies }]), [{ releaseId: 1, lowest: 2 }])
  const [firstText, lastText] = [1, 2].map(partNumber => renderText(createReport(largeState, { partNumber })))
  assertIncludes(firstText, ['Part|1 of 2: copies 1 to 2,000.', 'Total value in USD|$4,004.00'])
  assertIncludes(lastText, ['Part|2 of 2: copies 2,001 to 2,002.', '2,002 copies with a value in USD|$4,004.00'])
  const copyNumbers = (firstText + lastText).match(/\d+(?=\|Artist\|)/g).map(Number)
  assert.deepEqual(copyNumbers, copies.map((_, index) => index + 1))
})

test('selectReportScope previews the report’s total', () => {
  const expectedCounts = { copyCount: 7, valuedCount: 3, unloadedCount: 1 }
  assert.deepEqual(selectReportScope(state, 0), { ...expectedCounts, amount: 58, currency: 'USD' })
})

test('the wantlist text has each pressing and its link, no notes, and direction controls only for Arabic', () => {
  const wantState = createState([
    { id: 8, artists: ['فيروز'], labels: [{ name: 'صوت لبنان', catno: 'VDL 31' }], want: { notes: 'Pay up to 40' } },
    { id: 7, artists: ['Can'], year: null, labels: [{ name: 'Spoon', catno: 'none' }], want: {} }
  ])
  const entries = selectExportEntries(wantState, { listType: 'wantlist' })
  const createText = isComplete =>
    finishSteps(renderWantlistText({ entries, username: 'ada', isComplete, createdAt: NOW.toISOString() }))
  const paragraphs = createText(true).split('\n\n')
  const [arabicWant] = paragraphs.splice(2, 1)
  assert.match(arabicWant, /\u2068صوت لبنان\u2069 VDL 31\W*\nhttps:\/\/www.discogs.com\/release\/8$/)
  assert.deepEqual(paragraphs, [
    'Wantlist of ada: 2 records, 20 Jun 2026',
    'Can – Title 7\nVinyl · Spoon\nhttps://www.discogs.com/release/7',
    'Data provided by Discogs.'
  ])
  assert.match(createText(false), /^Part of the wantlist of ada/)
})
