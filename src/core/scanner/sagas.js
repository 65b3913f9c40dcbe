// Looks a barcode up in the catalogue, and keeps the codes that got no answer in a short stored list.

import { all, call, getContext, put, race, select, takeEvery } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { retryOnReconnect } from '#core/catalogue/reconnect-retry.js'
import { createResponseCache } from '#core/catalogue/response-cache.js'
import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectAreDeferredTablesLoaded } from '#core/entities/selectors.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { priceActions } from '#core/releases/price-slice.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { loadRecords } from '#core/repository/sagas.js'
import { getTimestamp, waitForState } from '#core/runtime/effects.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { updateOnReleaseChanges } from '#core/search/sagas.js'
import {
  DEFERRED_BARCODES_KEY, selectBarcodeIndex, selectDeferredBarcodes, selectLookup, selectSavedReleaseIds, selectScan
} from './selectors.js'
import { scannerActions } from './slice.js'

const MAX_DEFERRED_BARCODE_COUNT = 20

/** Removes `barcode` from the list. With `scannedAt`, it is inserted again at the start. */
function * updateDeferredBarcodes ({ barcode, scannedAt }) {
  const deferredBarcodes = yield select(selectDeferredBarcodes)
  const otherBarcodes = deferredBarcodes.filter(deferred => deferred.barcode !== barcode)
  if (!scannedAt && otherBarcodes.length === deferredBarcodes.length) return
  const value = scannedAt ? [{ barcode, scannedAt }, ...otherBarcodes].slice(0, MAX_DEFERRED_BARCODE_COUNT) : otherBarcodes
  yield put(preferenceActions.setPreference({ key: DEFERRED_BARCODES_KEY, value }))
}

function * loadFirstPrice ([release]) {
  if (release) yield put(priceActions.loadPrice({ releaseId: release.id }))
}

// A release that was opened but is on neither list has a stored detail and no summary.
function * loadSavedMatches (barcode) {
  const releaseIds = yield select(state => selectSavedReleaseIds(state, barcode).filter(releaseId => !selectReleaseSummary(state, releaseId)))
  if (releaseIds.length > 0) yield put(releaseActions.receiveCatalogueSummaries(yield call(loadRecords, 'details', releaseIds)))
  yield call(loadFirstPrice, (yield select(selectScan)).savedReleases)
}

/** Returns `{ releases }` or `{ errorCode }`. */
function * findMatches ({ barcode, responseCache }) {
  yield call(waitForState, selectAreDeferredTablesLoaded)
  yield call(runOptionalTask, loadSavedMatches, barcode)
  const cachedResponse = responseCache.get(barcode)
  if (cachedResponse) return { releases: cachedResponse.items }
  try {
    const response = yield call(sendRequest, api.lookUpBarcode({ barcode }))
    responseCache.set(barcode, response)
    return { releases: response.items }
  } catch (error) {
    return { errorCode: yield call(reportError, error) }
  }
}

// A lookup that the user abandons on a slow connection is deferred like one that failed.
function * lookUpBarcode ({ barcode, responseCache }) {
  const [outcome] = yield race([
    call(findMatches, { barcode, responseCache }),
    call(waitForState, state => selectLookup(state)?.barcode !== barcode)
  ])
  if (outcome?.releases) {
    yield put(releaseActions.receiveCatalogueSummaries(outcome.releases))
    yield put(scannerActions.receiveMatches(outcome))
    yield call(loadFirstPrice, (yield select(selectScan)).catalogueReleases)
  } else if (outcome) {
    yield put(scannerActions.failLookup(outcome))
  }
  const hasListedMatch = yield select(state => selectSavedReleaseIds(state, barcode).some(releaseId => selectSummaries(state).has(releaseId)))
  const isAnswered = Boolean(outcome?.releases) || hasListedMatch
  yield call(updateDeferredBarcodes, { barcode, scannedAt: isAnswered ? null : yield call(getTimestamp) })
}

function * watchLookups () {
  const responseCache = createResponseCache({ clock: yield getContext('clock') })
  while (true) {
    yield call(waitForState, state => selectLookup(state)?.status === 'loading')
    const { barcode } = yield select(selectLookup)
    yield call(lookUpBarcode, { barcode, responseCache })
  }
}

function * updateBarcodeIndex () {
  yield select(selectBarcodeIndex)
}

export function * watchScanner () {
  yield all([
    call(watchLookups),
    call(updateOnReleaseChanges, updateBarcodeIndex),
    call(retryOnReconnect, { selectLookup, getInput: ({ barcode }) => barcode, createRetryAction: ({ barcode }) => scannerActions.lookUpBarcode({ barcode }) }),
    takeEvery(scannerActions.dismissDeferredBarcode, ({ payload: { barcode } }) => updateDeferredBarcodes({ barcode }))
  ])
}
