import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectDraftRelation } from '#core/drafts/entries.js'
import { selectDraftCount } from '#core/drafts/selectors.js'
import { draftActions } from '#core/drafts/slice.js'
import { scannerActions } from '#core/scanner/slice.js'
import { createIdRange } from '#test/support/app-fixture.js'
import { createTestBarcode } from '#test/support/barcodes.js'
import { SEARCH_MATCHER } from '../scanner/fixture.js'
import {
  OWNED_BARCODE, REISSUE_BARCODE, SHARED_BARCODE, UNKNOWN_BARCODE, UNLISTED_BARCODE, startDraftFixture
} from './fixture.js'

const UNAVAILABLE_RESPONSE = { status: 502, data: { code: 'catalogue_unavailable' } }
const BUSY_RESPONSE = { status: 429, data: { code: 'catalogue_busy' } }

let app
const {
  catalogue, addToStack, getDrafts, getEntries, getListedCodes, getRequests, scanBarcode, startLookup, waitForEntries,
  waitForScan, waitForStatuses, waitForStoredCount
} = await startDraftFixture({ onAppStart: startedApp => { app = startedApp } })

const waitForAnswers = () => waitForEntries(({ draft }) => draft.isLookedUp)

function answerLookups (response, code = '') {
  app.network.interceptRequest = ({ url }) => url.startsWith(`/barcode/${code}`) ? response : undefined
}

test('a scan is stored before its request, and deleted when the user leaves its answer', async () => {
  const hold = catalogue.holdReply(SEARCH_MATCHER)
  startLookup(UNLISTED_BARCODE)
  await hold.received
  assert.equal((await app.services.repository.loadRecords('drafts')).length, 1)
  hold.release()
  await waitForScan(scan => scan.status === 'ready')
  assert.equal(app.select(selectDraftCount), 0)
  app.dispatch(scannerActions.clearScan())
  await waitForStoredCount(0)
  assert.deepEqual(getRequests(/barcode/).map(({ params }) => params), [undefined])
})

test('a code survives the app closing during its lookup, and is answered after the restart', async () => {
  const hold = catalogue.holdReply(SEARCH_MATCHER)
  startLookup(UNLISTED_BARCODE)
  await hold.received
  await app.stop()
  hold.release()
  await app.start()
  await waitForAnswers()
  assert.deepEqual(getEntries().map(({ draft, status }) => [status, draft.release.id]), [['scanned', 3]])
})

test('a failed scan that is answered on screen costs one request and stays listed', async () => {
  app.setConnected(false)
  await scanBarcode(REISSUE_BARCODE)
  app.setConnected(true)
  await waitForAnswers()
  app.dispatch(scannerActions.closeScanner())
  await app.passTime(1000)
  assert.deepEqual(getDrafts().map(draft => app.select(selectDraftRelation, draft)), ['otherPressingOwned'])
  assert.equal(getRequests(/barcode/).length, 1)
})

test('25 codes scanned offline survive a restart, and each costs one lookup at list priority', async () => {
  const barcodes = createIdRange(100, 25).map(createTestBarcode)
  app.setConnected(false)
  for (const barcode of [...barcodes, barcodes[0]]) await scanBarcode(barcode)
  await app.restart()
  assert.deepEqual(getListedCodes().sort(), [...barcodes].sort())
  app.setConnected(true)
  await waitForAnswers()
  await app.restart()
  await app.passTime(1000)
  assert.deepEqual(getRequests(/barcode/).map(({ params }) => params.priority), barcodes.map(() => 'list'))
  assert.deepEqual([app.select(selectDraftCount), getRequests(/price/)], [25, []])
})

test('keeping a scan, before or after its answer, costs no second request', async () => {
  const hold = catalogue.holdReply(SEARCH_MATCHER)
  startLookup(UNLISTED_BARCODE)
  await hold.received
  app.dispatch(scannerActions.keepScan())
  app.dispatch(scannerActions.keepScan())
  hold.release()
  await waitForStatuses(['ready'])
  for (const barcode of [OWNED_BARCODE, SHARED_BARCODE]) {
    await scanBarcode(barcode)
    app.dispatch(scannerActions.keepScan())
  }
  app.dispatch(scannerActions.closeScanner())
  await app.passTime(1000)
  await waitForStatuses(['ready', 'owned', 'ambiguous'])
  assert.equal(getRequests(/barcode/).length, 3)
})

test('a failed lookup is not a miss, does not block other codes, and runs again on Retry', async () => {
  answerLookups(UNAVAILABLE_RESPONSE, UNLISTED_BARCODE)
  addToStack([UNLISTED_BARCODE, UNKNOWN_BARCODE])
  await waitForStatuses(['lookupDue', 'unmatched'])
  assert.equal(getEntries()[0].errorCode, 'catalogue_unavailable')
  app.network.interceptRequest = null
  app.dispatch(draftActions.retryLookups())
  await app.waitForState(() => getEntries()[0].status === 'ready', { isTimeFrozen: true })
})

test('an outage of 10 minutes costs under 40 requests for 50 codes, which are answered afterwards', async () => {
  answerLookups(UNAVAILABLE_RESPONSE)
  addToStack(createIdRange(100, 50).map(createTestBarcode))
  await waitForStoredCount(50)
  await app.passTime(600_000)
  const requestCount = getRequests(/barcode/).length
  assert.ok(requestCount < 40, `requestCount=${requestCount}`)
  answerLookups({ data: { items: [] } })
  await waitForAnswers()
})

test('a busy catalogue is a wait, not a failure', async () => {
  answerLookups(BUSY_RESPONSE)
  addToStack([UNLISTED_BARCODE])
  await waitForStoredCount(1)
  await app.passTime(100_000)
  assert.deepEqual(getEntries().map(({ status, errorCode }) => [status, errorCode]), [['lookupDue', null]])
  app.network.interceptRequest = null
  await waitForStatuses(['ready'])
})

test('a draft that is removed during its lookup stays removed', async () => {
  const hold = catalogue.holdReply(SEARCH_MATCHER)
  addToStack([UNLISTED_BARCODE])
  await hold.received
  app.dispatch(draftActions.removeDrafts({ draftIds: [getDrafts()[0].id] }))
  hold.release()
  await app.passTime(1000)
  assert.deepEqual(await app.services.repository.loadRecords('drafts'), [])
})
