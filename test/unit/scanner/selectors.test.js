import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parseBarcode } from '@sleevecase/common/barcodes.js'

import { connectionActions } from '#core/api/slice.js'
import { rootReducer } from '#core/reducers.js'
import { priceActions } from '#core/releases/price-slice.js'
import { selectMatchPriceStatus } from '#core/scanner/price-selectors.js'
import { selectScan } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { addDetails, addPrices, createState, createSummary } from '#test/support/store-state.js'

const listedState = createState([
  { id: 1, want: {} },
  { id: 2 },
  { id: 3, masterId: 30 },
  { id: 4, masterId: 40, want: {} },
  { id: 5 }
])
const initialState = addDetails(listedState, [
  { id: 1, barcodes: ['0012345678905'] },
  { id: 2, barcodes: ['0 12345-67890 5', '12345-67890'] },
  { id: 5, barcodes: ['none', '042100005264'] }
])

const getIds = matches => matches.map(match => match.id)
const startScan = text => rootReducer(initialState, scannerActions.lookUpCode(parseBarcode(text)))

test('saved matches are available before any response, owned first', () => {
  assert.equal(selectScan(initialState), null)
  const { status, savedReleases, uncheckedCount } = selectScan(startScan('012345678905'))
  assert.deepEqual([status, getIds(savedReleases), uncheckedCount], ['loading', [2, 1], 2])
  assert.deepEqual(getIds(selectScan(startScan('04252614')).savedReleases), [5])
})

test('a detail that arrives after the scan joins its result', () => {
  const state = startScan('5012093551029')
  assert.deepEqual(selectScan(state).savedReleases, [])
  assert.equal(selectScan(state), selectScan(addPrices(state, [{ releaseId: 1 }])))
  const { savedReleases, uncheckedCount } = selectScan(addDetails(state, [{ id: 3, barcodes: ['5 012093 551029 >'] }]))
  assert.deepEqual([getIds(savedReleases), uncheckedCount], [[3], 1])
})

test('catalogue matches omit saved ones and list owned, wanted and other pressings first', () => {
  const searchRows = [
    { id: 9 }, { id: 8 }, { id: 7, masterId: 40 }, { id: 6, masterId: 30 }, { id: 4 }, { id: 3 }, { id: 2 }
  ].map(createSummary)
  const state = rootReducer(startScan('012345678905'), scannerActions.receiveMatches({ releases: searchRows }))
  assert.deepEqual(getIds(selectScan(state).catalogueReleases), [3, 4, 6, 7, 9, 8])
})

test('selectMatchPriceStatus measures the age of a price at the time of the answer', () => {
  const fetchedAt = '2020-06-15T12:00:00.000Z'
  const prices = [{ releaseId: 1, fetchedAt }, { releaseId: 2, fetchedAt: '2020-01-01T00:00:00.000Z' }]
  const answer = scannerActions.receiveMatches({ releases: [], answeredAtMs: Date.parse(fetchedAt) })
  function getStatuses (actions) {
    const state = [answer, ...actions].reduce(rootReducer, addPrices(startScan('012345678905'), prices))
    return [1, 2, 3].map(releaseId => selectMatchPriceStatus(state, releaseId))
  }
  const failures = [2, 3].map(releaseId => priceActions.failPriceRequest({ releaseId }))
  const disconnection = connectionActions.setNetworkState({ isConnected: false })
  assert.deepEqual(getStatuses([]), ['ready', 'stale', 'idle'])
  assert.deepEqual(getStatuses(failures), ['ready', 'failedUpdate', 'failed'])
  assert.deepEqual(getStatuses([...failures, disconnection]), ['ready', 'ready', 'offline'])
})
