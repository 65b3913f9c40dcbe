import assert from 'node:assert/strict'
import { after, afterEach, before, beforeEach, test } from 'node:test'

import { computeCheckDigit, parseBarcode } from '@sleevecase/common/barcodes.js'

import { selectOwnership } from '#core/entities/ownership.js'
import { selectDetailStats, selectPrice } from '#core/entities/selectors.js'
import { selectCacheProgress } from '#core/prefetch/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { selectDeferredBarcodes, selectScan } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { settingsActions } from '#core/settings/slice.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { startTestApp } from '#test/support/app.js'
import { startTestBackend } from '#test/support/backend.js'

const SEARCH_MATCHER = { path: '/database/search' }
const OWNED_BARCODE = '0012345678905'
const UNLISTED_BARCODE = '5012093551029'
const account = createAccount({
  collection: [1],
  releases: [
    { id: 1, masterId: 9, barcodes: ['0 12345-67890 5'] },
    { id: 2, masterId: 9, barcodes: [OWNED_BARCODE] },
    { id: 3, barcodes: [UNLISTED_BARCODE] }
  ]
})

let backend, app

const getIds = matches => matches.map(match => match.id)
const getSearchRequestCount = () => backend.catalogue.getRequests(SEARCH_MATCHER).length
const getDeferredBarcodes = () => app.select(selectDeferredBarcodes).map(({ barcode }) => barcode)

async function scanBarcode (text) {
  app.dispatch(scannerActions.lookUpBarcode(parseBarcode(text)))
  await app.waitForState(state => selectScan(state).status !== 'loading')
  return app.select(selectScan)
}

before(async () => {
  backend = await startTestBackend({ catalogueOptions: { accounts: [account] } })
})

beforeEach(async () => {
  app = await startTestApp({ backend })
  await app.signIn()
  await app.waitForState(state => selectCacheProgress(state).detailCount === 1)
  backend.catalogue.clearRequests()
})

afterEach(() => app.stop())
after(() => backend.stop())

test('the saved match shows at once, and online matches follow with the first price', async () => {
  app.dispatch(scannerActions.lookUpBarcode({ barcode: OWNED_BARCODE }))
  const { status, savedReleases } = app.select(selectScan)
  assert.deepEqual([status, getIds(savedReleases)], ['loading', [1]])
  const { catalogueReleases } = await scanBarcode(OWNED_BARCODE)
  assert.deepEqual(getIds(catalogueReleases), [2])
  assert.deepEqual(getIds(app.select(selectOwnership, catalogueReleases[0]).ownedPressings), [1])
  await app.waitForState(state => selectPrice(state, 1) && selectPrice(state, 2))

  app.dispatch(scannerActions.clearScan())
  assert.deepEqual(getIds((await scanBarcode('012345678905')).catalogueReleases), [2])
  assert.equal(getSearchRequestCount(), 2)
})

test('a code that no release carries is ready without matches and is not deferred', async () => {
  const { status, savedReleases, catalogueReleases } = await scanBarcode('000000000017')
  assert.deepEqual([status, savedReleases, catalogueReleases, getDeferredBarcodes()], ['ready', [], [], []])
})

test('an owned release without a saved barcode is unchecked offline and owned after reconnecting', async () => {
  app.setConnected(false)
  app.dispatch(settingsActions.clearCache())
  await app.waitForState(state => selectDetailStats(state).size === 0)
  const { errorCode, savedReleases, uncheckedCount } = await scanBarcode(OWNED_BARCODE)
  assert.deepEqual([errorCode, savedReleases, uncheckedCount], ['offline', [], 1])
  assert.deepEqual(getDeferredBarcodes(), [OWNED_BARCODE])

  app.setConnected(true)
  await app.waitForState(state => selectScan(state).status === 'ready')
  const scan = app.select(selectScan)
  assert.deepEqual([getIds([...scan.savedReleases, ...scan.catalogueReleases]), getDeferredBarcodes()], [[1, 2], []])
})

test('offline after a restart, listed and previously opened releases match', async () => {
  app.dispatch(releaseActions.openRelease({ releaseId: 2 }))
  await app.waitForState(state => selectDetailStats(state).has(2))
  app.setConnected(false)
  await app.restart()
  const { savedReleases, uncheckedCount } = await scanBarcode(OWNED_BARCODE)
  assert.deepEqual([getIds(savedReleases), uncheckedCount, getDeferredBarcodes()], [[1, 2], 0, []])
})

test('the 20 newest deferred codes survive a restart until they are dismissed', async () => {
  const payloads = Array.from({ length: 22 }, (_, index) => String(400_000_000_000 + index))
  const barcodes = payloads.map(payload => payload + computeCheckDigit(payload))
  app.setConnected(false)
  for (const barcode of [barcodes[21], ...barcodes, barcodes[21]]) await scanBarcode(barcode)
  await app.restart()
  assert.deepEqual(getDeferredBarcodes(), barcodes.slice(2).reverse())
  app.dispatch(scannerActions.dismissDeferredBarcode({ barcode: barcodes[2] }))
  assert.deepEqual(getDeferredBarcodes(), barcodes.slice(3).reverse())
})

test('a lookup abandoned for another code is deferred', async () => {
  const hold = backend.catalogue.holdReply(SEARCH_MATCHER)
  app.dispatch(scannerActions.lookUpBarcode({ barcode: UNLISTED_BARCODE }))
  await hold.received
  const { catalogueReleases } = await scanBarcode(OWNED_BARCODE)
  hold.release()
  assert.deepEqual([getIds(catalogueReleases), getDeferredBarcodes()], [[2], [UNLISTED_BARCODE]])
})

test('a catalogue error is a failure, not an empty result, and the same code can be retried', async () => {
  backend.catalogue.addFault({ type: 'serverError', ...SEARCH_MATCHER, count: 1 })
  assert.equal((await scanBarcode(UNLISTED_BARCODE)).errorCode, 'catalogue_unavailable')
  assert.deepEqual(getIds((await scanBarcode(UNLISTED_BARCODE)).catalogueReleases), [3])
})
