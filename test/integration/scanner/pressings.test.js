import assert from 'node:assert/strict'
import { test } from 'node:test'

import { repositoryActions } from '#core/repository/actions.js'
import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'
import { selectScan } from '#core/scanner/selectors.js'
import { settingsActions } from '#core/settings/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { SEARCH_MATCHER, getIds, startScannerFixture } from './fixture.js'

const OWNED_BARCODE = '012345678905'
const REISSUE_BARCODE = '8718469540167'
const SHARED_BARCODE = '074644540024'
const WANTED_ALBUM_BARCODE = '7033662019045'
const account = createAccount({
  collection: [1],
  wantlist: [2, 7],
  releases: [
    { id: 1, masterId: 10, barcodes: [OWNED_BARCODE] },
    { id: 2, masterId: 10, barcodes: [] },
    { id: 3, masterId: 10, barcodes: [REISSUE_BARCODE, '8 718469 54016'], year: 2016, country: 'Europe' },
    { id: 4, masterId: 10, barcodes: [SHARED_BARCODE] },
    { id: 5, masterId: 10, barcodes: ['0 7464-45400-2'] },
    { id: 6, masterId: 10, barcodes: [OWNED_BARCODE] },
    { id: 7, masterId: 20, barcodes: [] },
    { id: 8, masterId: 20, barcodes: [WANTED_ALBUM_BARCODE] }
  ]
})

let app
const { catalogue, startLookup, scanBarcode, typeCode, waitForScan, getSearchQueries, getListedCodes } =
  await startScannerFixture({ account, hasMirror: true, onAppStart: startedApp => { app = startedApp } })

test('offline, the only pressing with a barcode is identified, beside the listed ones', async () => {
  app.setConnected(false)
  await app.restart()
  const scan = await scanBarcode(REISSUE_BARCODE)
  const { id, year, country } = scan.closestMatch
  assert.deepEqual([scan.verdict, scan.isPressingIdentified], ['otherPressingOwned', true])
  assert.deepEqual([id, year, country], [3, 2016, 'Europe'])
  assert.deepEqual([getIds(scan.ownedPressings), getIds(scan.wantedPressings), getListedCodes()], [[1], [2], []])
})

test('offline, pressings that share a scanned or partly typed barcode are candidates', async () => {
  app.setConnected(false)
  for (const scan of [await scanBarcode(SHARED_BARCODE), await typeCode('7464-45400-2')]) {
    assert.deepEqual([scan.isPressingIdentified, getIds(scan.storedPressings).sort()], [false, [4, 5]])
  }
})

test('offline, an owned match stays owned when another pressing shares its barcode', async () => {
  app.setConnected(false)
  const { verdict, savedReleases, storedPressings, isPressingIdentified } = await scanBarcode(OWNED_BARCODE)
  assert.deepEqual([verdict, isPressingIdentified], ['owned', false])
  assert.deepEqual([savedReleases, storedPressings].map(getIds), [[1], [6]])
})

test('offline, a miss has the date of the pressings that were checked', async () => {
  app.setConnected(false)
  const { verdict, uncheckedCount, pressingsDate } = await scanBarcode('4006381333931')
  assert.deepEqual([verdict, uncheckedCount, getListedCodes()], [null, 0, ['4006381333931']])
  assert.match(pressingsDate, /^\d{4}-\d\d-\d\d$/)
})

test('online, the verdict precedes the reply of the one search', async () => {
  const hold = catalogue.holdReply(SEARCH_MATCHER)
  startLookup(REISSUE_BARCODE)
  const { status, verdict } = await waitForScan(scan => scan.storageStatus === 'ready', { isTimeFrozen: true })
  assert.deepEqual([status, verdict], ['loading', 'otherPressingOwned'])
  await hold.received
  hold.release()
  const scan = await waitForScan(scan => scan.status === 'ready')
  assert.deepEqual([scan.verdict, getIds(scan.catalogueReleases), scan.storedPressings], [verdict, [3], []])
  assert.equal(getSearchQueries().length, 1)
})

test('an owned release without a stored detail matches through its master', async () => {
  app.setConnected(false)
  app.dispatch(repositoryActions.receiveChanges({ remove: { detailStats: [1] } }))
  const { verdict, savedReleases } = await scanBarcode(OWNED_BARCODE)
  assert.deepEqual([verdict, getIds(savedReleases)], ['owned', [1]])
})

test('an open scan follows the stored pressings as they are cleared and arrive again', async () => {
  app.setConnected(false)
  await scanBarcode(REISSUE_BARCODE)
  app.dispatch(settingsActions.clearCache())
  const { pressingsDate } = await waitForScan(scan => scan.verdict === null)
  assert.equal(pressingsDate, null)
  const failure = { status: 502, data: { code: 'catalogue_unavailable' } }
  app.network.interceptRequest = ({ url }) => url.startsWith('/barcode') ? failure : undefined
  app.setConnected(true)
  await app.syncNow()
  assert.deepEqual(getIds((await waitForScan(scan => scan.verdict !== null)).storedPressings), [3])
})

test('a pending or failed disk read is not a finished one, and a retry repeats it', async t => {
  app.setConnected(false)
  const error = new AppError('SQLITE_IOERR', { code: APP_ERROR_CODES.storageFailed })
  t.mock.method(app.services.repository, 'findRecords', () => Promise.reject(error), { times: 1 })
  startLookup(REISSUE_BARCODE)
  assert.equal(app.select(selectScan).storageStatus, 'loading')
  assert.equal((await waitForScan(scan => scan.status === 'failed')).storageStatus, 'failed')
  const { verdict } = await scanBarcode(REISSUE_BARCODE)
  assert.equal(verdict, 'otherPressingOwned')
})

test('a stored master that is no longer listed is no match', async () => {
  app.setConnected(false)
  assert.equal((await scanBarcode(WANTED_ALBUM_BARCODE)).verdict, 'otherPressingWanted')
  await scanBarcode(OWNED_BARCODE)
  app.setConnected(true)
  const masterBarcodes = await app.services.repository.loadRecords('masterBarcodes', [20])
  app.dispatch(writeActions.removeWant({ releaseId: 7 }))
  await app.waitForIdle()
  await app.waitForWrites()
  app.setConnected(false)
  // A lookup may have pruned the record by now.
  await app.services.repository.saveChanges({ upsert: { masterBarcodes } })
  const { verdict, matchCount, storedPressings } = await scanBarcode(WANTED_ALBUM_BARCODE)
  assert.deepEqual([verdict, matchCount, storedPressings], [null, 0, []])
})
