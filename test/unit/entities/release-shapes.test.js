import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createDetailChanges, createDetailRecords, isDetailFresh } from '#core/entities/details.js'
import { mergeRelease } from '#core/entities/release-shapes.js'
import { createDetail, createSummary } from '#test/support/store-state.js'

const [JANUARY, FEBRUARY, MARCH] = ['01', '02', '03'].map(month => `2027-${month}-01T00:00:00.000Z`)

function createApiDetail (overrides) {
  return createDetail({ ...createSummary({ id: 1 }), have: 9, want: 3, images: ['front.jpeg'], ...overrides })
}

function createMirrorDetail (overrides) {
  return createApiDetail({ have: null, want: null, images: [], isFromMirror: true, ...overrides })
}

test('the summary owns its fields, empty values included, except empty genres and styles', () => {
  const summary = createSummary({ id: 1, title: 'New', artists: ['New Artist'], year: null, styles: ['Modal'] })
  const labels = [{ name: 'Old Label', catno: '1' }]
  const detail = createApiDetail({ title: 'Old', labels, genres: ['Jazz'], styles: ['Bop'], country: 'US' })
  assert.deepEqual(mergeRelease({ summary, details: [detail] }), { ...detail, ...summary, genres: ['Jazz'] })
})

test('a release without a source is null, and one with a single source is that source', () => {
  const [summary, detail] = [createSummary({ id: 1 }), createApiDetail()]
  assert.equal(mergeRelease({ details: [null] }), null)
  assert.equal(mergeRelease({ summary, details: [null] }), summary)
  assert.equal(mergeRelease({ details: [undefined, detail] }), detail)
})

test('the newer detail owns the identifiers and the API the images, counts and fetch time, in either order', () => {
  const apiDetail = createApiDetail({ barcodes: ['1'], detailCachedAt: FEBRUARY })
  for (const [mirrorDate, expectedBarcodes] of [[JANUARY, ['1']], [MARCH, []]]) {
    const mirrorDetail = createMirrorDetail({ barcodes: [], detailCachedAt: mirrorDate })
    for (const details of [[apiDetail, mirrorDetail], [mirrorDetail, apiDetail]]) {
      const { barcodes, images, have, detailCachedAt, isFromMirror } = mergeRelease({ details })
      assert.deepEqual(barcodes, expectedBarcodes)
      assert.deepEqual([images, have, detailCachedAt, isFromMirror], [['front.jpeg'], 9, FEBRUARY, false])
    }
  }
})

test('a merged detail keeps the date of its content', () => {
  const mirrorDetail = createMirrorDetail({ barcodes: ['3'], detailCachedAt: MARCH })
  const storedDetail = mergeRelease({ details: [createApiDetail({ detailCachedAt: JANUARY }), mirrorDetail] })
  const receivedDetail = createApiDetail({ barcodes: ['2'], have: 10, detailCachedAt: FEBRUARY })
  const { barcodes, have } = mergeRelease({ details: [storedDetail, receivedDetail] })
  assert.deepEqual([barcodes, have], [['3'], 10])
})

test('a richer detail is stored although its timestamp is not newer', async () => {
  const loadRecords = async () => [createApiDetail({ recordVersion: 1, detailCachedAt: FEBRUARY })]
  for (const detailCachedAt of [JANUARY, FEBRUARY]) {
    const credits = [{ name: 'Wendell Pike', role: 'Bass' }]
    const results = [{ releaseId: 1, detail: createApiDetail({ recordVersion: 2, credits, detailCachedAt }) }]
    const { upsert: { details, detailStats } } = await createDetailChanges({ results, loadRecords })
    assert.deepEqual([details[0].credits, details[0].detailCachedAt], [credits, FEBRUARY])
    assert.equal(detailStats[0].recordVersion, 2)
  }
})

test('only an API detail of the current recordVersion is fresh', () => {
  const details = [createApiDetail(), createMirrorDetail(), createApiDetail({ recordVersion: 1 })]
  const nowMs = Date.parse(details[0].detailCachedAt)
  const isStoredFresh = detail => isDetailFresh({ stats: createDetailRecords(detail).detailStats, nowMs })
  assert.deepEqual(details.map(isStoredFresh), [true, false, false])
})
