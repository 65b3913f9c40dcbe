import assert from 'node:assert/strict'
import { test } from 'node:test'

import { OUT_OF_VIEW_TIMEOUT_MS, createReadFilter } from '#core/scanner/read-filter.js'

const FRAME_INTERVAL_MS = 33

function createReports ({ barcodes, startMs = 0, frameCount }) {
  const frameTimesMs = Array.from({ length: frameCount }, (_, index) => startMs + index * FRAME_INTERVAL_MS)
  return frameTimesMs.flatMap(nowMs => barcodes.map(barcode => ({ barcode, nowMs })))
}

const listReads = reports => reports.filter(createReadFilter()).map(({ barcode }) => barcode)

test('each of two codes that stay in view for a minute is read once', () => {
  assert.deepEqual(listReads(createReports({ barcodes: ['A', 'B'], frameCount: 1800 })), ['A', 'B'])
})

test('a code in a single frame is not read', () => {
  assert.deepEqual(listReads(createReports({ barcodes: ['A'], frameCount: 1 })), [])
})

test('a code is read again only after a gap of OUT_OF_VIEW_TIMEOUT_MS', () => {
  const listReadsWithGap = gapMs => listReads([0, FRAME_INTERVAL_MS + gapMs]
    .flatMap(startMs => createReports({ barcodes: ['A'], startMs, frameCount: 2 })))
  assert.deepEqual(listReadsWithGap(OUT_OF_VIEW_TIMEOUT_MS - 1), ['A'])
  assert.deepEqual(listReadsWithGap(OUT_OF_VIEW_TIMEOUT_MS), ['A', 'A'])
})
