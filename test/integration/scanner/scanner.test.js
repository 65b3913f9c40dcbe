import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectOwnership } from '#core/entities/ownership.js'
import { selectDetailStats, selectPrice } from '#core/entities/selectors.js'
import { priceActions } from '#core/releases/price-slice.js'
import { selectPriceStatus } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { selectIsLikelyTypo, selectScan } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { settingsActions } from '#core/settings/slice.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { SEARCH_MATCHER, getIds, startScannerFixture } from './fixture.js'

const OWNED_BARCODE = '0012345678905'
const UNLISTED_BARCODE = '5012093551029'
const createLabels = catno => [{ name: 'Harvest', catno }]
const account = createAccount({
  collection: [1],
  releases: [
    {
      id: 1,
      masterId: 9,
      barcodes: ['0 12345-67890 5', '5099900000001'],
      labels: ['SHVL 804', '6007 1235'].flatMap(createLabels)
    },
    { id: 2, masterId: 9, barcodes: [OWNED_BARCODE], labels: createLabels('SHVL-804') },
    { id: 3, barcodes: [UNLISTED_BARCODE], labels: createLabels('SHVL 8040') },
    { id: 4, barcodes: ['074644540024'], labels: createLabels('9638 5074') },
    { id: 5, barcodes: ['0 7464-45400-2'], labels: createLabels('7822-18405-2') }
  ]
})

let app
const { catalogue, scanBarcode, typeCode, waitForScan, getSearchQueries, getListedCodes } =
  await startScannerFixture({ account, onAppStart: startedApp => { app = startedApp } })

const countAppRequests = pattern => app.network.requests.filter(({ url }) => pattern.test(url)).length
const waitForPriceStatus = (releaseId, status) =>
  app.waitForState(state => selectPriceStatus(state, releaseId) === status)

test('the saved match shows at once, and online matches follow with the first price', async () => {
  app.dispatch(scannerActions.lookUpCode({ barcode: OWNED_BARCODE }))
  const { status, savedReleases } = app.select(selectScan)
  assert.deepEqual([status, getIds(savedReleases)], ['loading', [1]])
  const { catalogueReleases } = await scanBarcode(OWNED_BARCODE)
  assert.deepEqual(getIds(catalogueReleases), [2])
  assert.deepEqual(getIds(app.select(selectOwnership, catalogueReleases[0]).ownedPressings), [1])
  await app.waitForState(state => selectPrice(state, 1) && selectPrice(state, 2))

  app.dispatch(scannerActions.clearScan())
  assert.deepEqual(getIds((await scanBarcode('012345678905')).catalogueReleases), [2])
  assert.equal(getSearchQueries().length, 1)
})

test('a code that no release carries is ready without matches and is not listed', async () => {
  const { status, savedReleases, catalogueReleases } = await scanBarcode('000000000017')
  assert.deepEqual([status, savedReleases, catalogueReleases, getListedCodes()], ['ready', [], [], []])
})

test('an owned release without a saved barcode is unchecked offline and owned after reconnecting', async () => {
  app.setConnected(false)
  app.dispatch(settingsActions.clearCache())
  await app.waitForState(state => selectDetailStats(state).size === 0)
  const { errorCode, savedReleases, uncheckedCount } = await scanBarcode(OWNED_BARCODE)
  assert.deepEqual([errorCode, savedReleases, uncheckedCount], ['offline', [], 1])
  assert.deepEqual(getListedCodes(), [OWNED_BARCODE])

  app.setConnected(true)
  await app.waitForState(state => selectScan(state).status === 'ready')
  const scan = app.select(selectScan)
  assert.deepEqual(getIds([...scan.savedReleases, ...scan.catalogueReleases]), [1, 2])
  assert.equal(countAppRequests(/barcode/), 1)
})

test('offline after a restart, listed and previously opened releases match', async () => {
  app.dispatch(releaseActions.openRelease({ releaseId: 2 }))
  await app.waitForState(state => selectDetailStats(state).has(2))
  app.setConnected(false)
  await app.restart()
  const { savedReleases, uncheckedCount } = await scanBarcode(OWNED_BARCODE)
  assert.deepEqual([getIds(savedReleases), uncheckedCount, getListedCodes()], [[1, 2], 0, []])
})

test('a lookup abandoned for another code is listed as a draft', async () => {
  const hold = catalogue.holdReply(SEARCH_MATCHER)
  app.dispatch(scannerActions.lookUpCode({ barcode: UNLISTED_BARCODE }))
  await hold.received
  const { catalogueReleases } = await scanBarcode(OWNED_BARCODE)
  hold.release()
  assert.deepEqual([getIds(catalogueReleases), getListedCodes()], [[2], [UNLISTED_BARCODE]])
})

test('a catalogue error is a failure, not an empty result, and the same code can be retried', async () => {
  catalogue.addFault({ type: 'serverError', ...SEARCH_MATCHER, count: 1 })
  assert.equal((await scanBarcode(UNLISTED_BARCODE)).errorCode, 'catalogue_unavailable')
  assert.deepEqual(getIds((await scanBarcode(UNLISTED_BARCODE)).catalogueReleases), [3])
})

for (const [faultName, sendFaultyResponse, expectedErrorCode] of [
  ['timed out', () => new Promise(() => {}), 'timeout'],
  ['was dropped', () => Promise.reject(new Error('The connection was reset')), 'unreachable']
]) {
  const failRequests = pattern => {
    app.network.interceptRequest = ({ url }) => pattern.test(url) ? sendFaultyResponse() : undefined
  }

  test(`a scan that ${faultName} runs again after each outage, and then its price does`, async () => {
    failRequests(/barcode/)
    assert.equal((await scanBarcode(UNLISTED_BARCODE)).errorCode, expectedErrorCode)
    await app.passTime(120_000)
    assert.equal(countAppRequests(/barcode/), 2, 'one retry while the health check succeeds')

    failRequests(/./)
    await scanBarcode(UNLISTED_BARCODE)
    await app.passTime(60_000)
    failRequests(/price/)
    await waitForScan(scan => scan.status === 'ready')
    await waitForPriceStatus(3, 'failed')
    app.network.interceptRequest = null
    await waitForPriceStatus(3, 'ready')
    assert.deepEqual([countAppRequests(/barcode/), countAppRequests(/price/)], [4, 2])
  })
}

test('a further price is loaded on request, and not retried after its scan has ended', async () => {
  const [firstId, secondId] = getIds((await scanBarcode('074644540024')).catalogueReleases)
  await waitForPriceStatus(firstId, 'ready')
  assert.equal(app.select(selectPriceStatus, secondId), 'idle')
  app.setConnected(false)
  app.dispatch(priceActions.loadPrice({ releaseId: secondId }))
  await waitForPriceStatus(secondId, 'failed')
  app.dispatch(scannerActions.clearScan())
  app.setConnected(true)
  await app.waitForIdle()
  assert.equal(countAppRequests(/price/), 1)
})

test('a typed catalogue number matches equal numbers and lists longer ones apart, for one search', async () => {
  const { verdict, savedReleases, catalogueReleases, similarReleases } = await typeCode('shvl804')
  assert.deepEqual([savedReleases, catalogueReleases, similarReleases].map(getIds), [[1], [2], [3]])
  assert.deepEqual([verdict, getSearchQueries().map(query => query.catno)], ['owned', ['shvl804']])
})

test('typed digits are searched as a barcode, and as a catalogue number only when no release carries it', async () => {
  for (const [text, expectedIds, expectedParameters] of [
    ['0 7464-45400-2', [4, 5], ['barcode']],
    ['7822-18405-2', [5], ['barcode', 'catno']],
    ['9638 5074', [4], ['barcode', 'barcode', 'catno']],
    ['5012093551029 01', [3], ['barcode']],
    ['5012093551020', [], ['catno']],
    ['4006381333931', [], ['barcode']]
  ]) {
    catalogue.clearRequests()
    assert.deepEqual(getIds((await typeCode(text)).catalogueReleases).sort(), expectedIds, text)
    assert.deepEqual(getSearchQueries().map(query => query.catno ? 'catno' : 'barcode'), expectedParameters, text)
  }
})

test('offline, typed text finds what Search finds, and only an equal code gives a verdict', async () => {
  app.setConnected(false)
  for (const text of ['shvl804', '0 12345-67890', '12345-67890', '60071235', '5099900000001', '012345678905 01']) {
    assert.equal((await typeCode(text)).verdict, 'owned', text)
  }
  const { verdict, similarReleases } = await typeCode('shvl 80')
  assert.deepEqual([verdict, getIds(similarReleases), getListedCodes()], [null, [1], ['shvl 80']])
  const isLikelyTypo = text => app.select(selectIsLikelyTypo, { barcode: null, text, isTyped: true })
  assert.deepEqual(['012345678904', '60071235', 'shvl804'].map(isLikelyTypo), [true, false, false])
})
