// Runs a lookup with its first prices, and keeps the codes that got no answer in a short stored list.

import { all, call, getContext, put, race, select, takeEvery } from 'redux-saga/effects'

import { retryOnReconnect } from '#core/account/reconnect-retry.js'
import { getBackendNowMs } from '#core/api/request.js'
import { createResponseCache } from '#core/catalogue/response-cache.js'
import { selectOwnership } from '#core/entities/ownership.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { selectPressingsDate, selectScannableCount } from '#core/prefetch/selectors.js'
import { priceActions } from '#core/releases/price-slice.js'
import { selectPriceStatus } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { getTimestamp, waitForState, yieldToEventLoop } from '#core/runtime/effects.js'
import { reportError } from '#core/runtime/supervision.js'
import { updateOnReleaseChanges } from '#core/search/sagas.js'
import { fetchCatalogueMatches } from '#core/catalogue/code-matches.js'
import { getCodeKey } from '#core/catalogue/codes.js'
import {
  DEFERRED_BARCODES_KEY, selectBarcodeIndex, selectDeferredBarcodes, selectLookup, selectScan
} from './selectors.js'
import { scannerActions } from './slice.js'
import { watchStoredMatches } from './stored-matches.js'

const MAX_DEFERRED_BARCODE_COUNT = 20

/** Removes `code` from the list. With `scannedAt`, it is inserted again at the start. */
function * updateDeferredBarcodes ({ code, scannedAt }) {
  const deferredBarcodes = yield select(selectDeferredBarcodes)
  const otherBarcodes = deferredBarcodes.filter(deferred => getCodeKey(deferred) !== getCodeKey(code))
  if (!scannedAt && otherBarcodes.length === deferredBarcodes.length) return
  const updatedBarcodes = scannedAt ? [{ ...code, scannedAt }, ...otherBarcodes] : otherBarcodes
  const value = updatedBarcodes.slice(0, MAX_DEFERRED_BARCODE_COUNT)
  yield put(preferenceActions.setPreference({ key: DEFERRED_BARCODES_KEY, value }))
}

function * loadFirstPrice ([firstMatch]) {
  if (firstMatch) yield put(priceActions.loadPrice({ releaseId: firstMatch.id }))
}

/** Returns `{ matches }` or `{ errorCode }`. */
function * requestMatches ({ code, responseCache }) {
  try {
    return { matches: yield call(fetchCatalogueMatches, { code, responseCache }) }
  } catch (error) {
    return { errorCode: yield call(reportError, error) }
  }
}

// A lookup that the user abandons on a slow connection is deferred like one that failed.
function * lookUpCode ({ code, responseCache }) {
  const storedScan = yield select(selectScan)
  yield call(loadFirstPrice, storedScan.savedReleases)
  const [outcome] = yield race([
    call(requestMatches, { code, responseCache }),
    call(waitForState, state => selectLookup(state)?.code !== code)
  ])
  if (outcome?.matches) {
    const { releases, similarReleases } = outcome.matches
    yield put(releaseActions.receiveCatalogueSummaries([...releases, ...similarReleases]))
    yield put(scannerActions.receiveMatches({ releases, similarReleases, answeredAtMs: yield call(getBackendNowMs) }))
    yield call(loadFirstPrice, (yield select(selectScan)).catalogueReleases)
  } else if (outcome) {
    yield put(scannerActions.failLookup(outcome))
  }
  const isAnswered = Boolean(outcome?.matches || storedScan.verdict)
  yield call(updateDeferredBarcodes, { code, scannedAt: isAnswered ? null : yield call(getTimestamp) })
}

function selectIsRequestDue (state) {
  const lookup = selectLookup(state)
  return lookup?.status === 'loading' && lookup.storageStatus !== 'loading'
}

function * watchLookups () {
  const responseCache = createResponseCache({ clock: yield getContext('clock') })
  while (true) {
    yield call(waitForState, selectIsRequestDue)
    const { code } = yield select(selectLookup)
    yield call(lookUpCode, { code, responseCache })
  }
}

/** Computes what a scan derives from whole lists, so that the first scan is as quick as the next. */
function * prepareSelectors () {
  const selectAnyOwnership = state => selectOwnership(state, { masterId: 1 })
  for (const selector of [selectBarcodeIndex, selectAnyOwnership, selectScannableCount, selectPressingsDate]) {
    yield select(selector)
    yield call(yieldToEventLoop)
  }
}

function selectLookupRetries (state) {
  const { status, code } = selectLookup(state) ?? {}
  return status === 'failed' ? [{ key: code, action: scannerActions.lookUpCode(code) }] : []
}

// The prices of earlier scans are no longer on screen, so they are not worth a request.
function selectPriceRetries (state) {
  const { savedReleases = [], catalogueReleases = [] } = selectScan(state) ?? {}
  return [...savedReleases, ...catalogueReleases]
    .filter(({ id }) => selectPriceStatus(state, id) === 'failed')
    .map(({ id }) => ({ key: id, action: priceActions.loadPrice({ releaseId: id }) }))
}

export function * watchScanner () {
  yield all([
    call(watchStoredMatches),
    call(watchLookups),
    call(updateOnReleaseChanges, prepareSelectors),
    call(retryOnReconnect, { selectRetries: selectLookupRetries, resetAction: scannerActions.receiveMatches }),
    call(retryOnReconnect, { selectRetries: selectPriceRetries, resetAction: priceActions.finishPriceRequest }),
    takeEvery(scannerActions.dismissDeferredBarcode, ({ payload: code }) => updateDeferredBarcodes({ code }))
  ])
}
