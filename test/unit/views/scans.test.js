import assert from 'node:assert/strict'
import { test } from 'node:test'

import { describeCopies } from '#views/text/pressings.js'
import { describeScan } from '#views/text/scans.js'

const OFFLINE_MISS = {
  code: { barcode: '5012093551029' },
  status: 'failed',
  errorCode: 'offline',
  storageStatus: 'ready',
  verdict: null,
  matchCount: 0,
  uncheckedCount: 0,
  pressingsDate: null
}

function getHeadline ({ hasSynced = true, ...overrides }) {
  const { title, lines } = describeScan({ scan: { ...OFFLINE_MISS, ...overrides }, hasSynced })
  return [title, ...lines].join(' | ')
}

for (const [overrides, expectedPattern] of [
  [{}, /^No saved barcode matches \| All your records were checked\. \| Other pressings .* need a signal\./],
  [{ pressingsDate: '2027-01-01' }, /Other pressings of your albums were checked, as listed on 1 Jan 2027\./],
  [{ pressingsDate: '2027-01-01', code: { barcode: null } }, /^No saved number matches .* need a signal\./],
  [{ errorCode: 'catalogue_timeout' }, /need an answer from Discogs\./],
  [{ uncheckedCount: 2 }, /\| 2 records of yours are not checked yet/],
  [{ hasSynced: false }, /\| Your first sync isn’t finished/],
  [{ status: 'loading' }, /^Checking Discogs…/],
  [{ status: 'ready' }, /^No release found for this barcode/],
  [{ status: 'ready', matchCount: 1, uncheckedCount: 2 }, /^Found on Discogs \| Neither/],
  [{ matchCount: 1, uncheckedCount: 1 }, /^Found on Discogs \| 1 record of yours is not checked yet/]
]) {
  test(`the headline of a scan without a verdict, with ${JSON.stringify(overrides)}`, () => {
    assert.match(getHeadline(overrides), expectedPattern)
  })
}

test('no headline reports a miss while the disk read is pending or has failed', () => {
  for (const storageStatus of ['loading', 'failed']) {
    for (const status of ['loading', 'ready', 'failed']) {
      assert.doesNotMatch(getHeadline({ status, storageStatus }), /No |Nothing|were checked/)
    }
  }
})

test('describeCopies abbreviates grades and counts the copies past its limit', () => {
  const ungraded = { folderName: 'Jazz', mediaCondition: '', sleeveCondition: '' }
  const graded = { ...ungraded, mediaCondition: 'Near Mint (NM or M-)', sleeveCondition: 'No Cover' }
  const sleeveOnly = { ...ungraded, sleeveCondition: 'Good Plus (G+)' }
  assert.deepEqual(describeCopies([graded, sleeveOnly, ungraded]), ['Jazz · NM / No Cover', 'Jazz · sleeve G+', 'Jazz'])
  assert.deepEqual(describeCopies(Array(5).fill(ungraded)), ['Jazz', 'Jazz', 'and 3 more copies'])
})
