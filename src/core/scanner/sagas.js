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
  const updatedBarcodes = scannedAt ? [{ barcode, scannedAt }, ...otherBarcodes] : otherBarcodes
  const value = updatedBarcodes.slice(0, MAX_DEFERRED_BARCODE_COUNT)
  yield put(preferenceActions.setPreference({ key: DEFERRED_BARCODES_KEY, value }))
}

function * loadFirstPrice ([firstMatch]) {
  if (firstMatch) yield put(priceActions.loadPrice({ releaseId: firstMatch.id }))
}

// A release that was opened but is on neither list has a stored detail and no summary.
function * loadSavedMatches (barcode) {
  const savedIds = yield select(selectSavedReleaseIds, barcode)
  const unloadedIds = yield select(state => savedIds.filter(releaseId => !selectReleaseSummary(state, releaseId)))
  if (unloadedIds.length > 0) {
    const details = yield call(loadRecords, 'details', unloadedIds)
    yield put(releaseActions.receiveCatalogueSummaries(details))
  }
  yield call(loadFirstPrice, (yield select(selectScan)).savedReleases)
}

/** Returns `{ searchRows }` or `{ errorCode }`. */
function * findMatches ({ barcode, responseCache }) {
  yield call(waitForState, selectAreDeferredTablesLoaded)
  yield call(runOptionalTask, loadSavedMatches, barcode)
  const cachedResponse = responseCache.get(barcode)
  if (cachedResponse) return { searchRows: cachedResponse.items }
  try {
    const response = yield call(sendRequest, api.lookUpBarcode({ barcode }))
    responseCache.set(barcode, response)
    return { searchRows: response.items }
  } catch (error) {
    return { errorCode: yield call(reportError, error) }
  }
}

function selectHasListedMatch (state, barcode) {
  const summaries = selectSummaries(state)
  return selectSavedReleaseIds(state, barcode).some(releaseId => summaries.has(releaseId))
}

// A lookup that the user abandons on a slow connection is deferred like one that failed.
function * lookUpBarcode ({ barcode, responseCache }) {
  const [outcome] = yield race([
    call(findMatches, { barcode, responseCache }),
    call(waitForState, state => selectLookup(state)?.barcode !== barcode)
  ])
  if (outcome?.searchRows) {
    yield put(releaseActions.receiveCatalogueSummaries(outcome.searchRows))
    yield put(scannerActions.receiveMatches({ releases: outcome.searchRows }))
    yield call(loadFirstPrice, (yield select(selectScan)).catalogueReleases)
  } else if (outcome) {
    yield put(scannerActions.failLookup(outcome))
  }
  const hasListedMatch = yield select(selectHasListedMatch, barcode)
  const isAnswered = Boolean(outcome?.searchRows) || hasListedMatch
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
    call(retryOnReconnect, {
      selectLookup,
      getInput: ({ barcode }) => barcode,
      createRetryAction: ({ barcode }) => scannerActions.lookUpBarcode({ barcode })
    }),
    takeEvery(scannerActions.dismissDeferredBarcode, ({ payload: { barcode } }) => updateDeferredBarcodes({ barcode }))
  ])
}
