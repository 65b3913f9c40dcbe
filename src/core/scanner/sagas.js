// Runs a lookup with its first prices. A code stays in the drafts until the user has seen its answer.

import { all, call, fork, getContext, put, race, select, takeEvery } from 'redux-saga/effects'

import { retryOnReconnect } from '#core/account/reconnect-retry.js'
import { getBackendNowMs } from '#core/api/request.js'
import { fetchCatalogueMatches } from '#core/catalogue/code-matches.js'
import { getCodeKey } from '#core/catalogue/codes.js'
import { createResponseCache } from '#core/catalogue/response-cache.js'
import { draftActions } from '#core/drafts/slice.js'
import { createDraftDefaults, deleteProvisionalDraft, saveMatches, saveScannedDraft } from '#core/drafts/storage.js'
import { selectOwnership } from '#core/entities/ownership.js'
import { selectPressingsDate, selectScannableCount } from '#core/prefetch/selectors.js'
import { priceActions } from '#core/releases/price-slice.js'
import { selectPriceStatus } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { waitForState, yieldToEventLoop } from '#core/runtime/effects.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { updateOnReleaseChanges } from '#core/search/sagas.js'
import { selectBarcodeIndex, selectLookup, selectMatchingReleases, selectScan } from './selectors.js'
import { scannerActions } from './slice.js'
import { watchStack } from './stack-sagas.js'
import { watchStoredMatches } from './stored-matches.js'

const selectHasScanEnded = (state, code) => selectLookup(state)?.code !== code
const selectScanReleases = state => selectMatchingReleases(state, selectLookup(state))

function selectIsRequestDue (state) {
  const lookup = selectLookup(state)
  return lookup?.status === 'loading' && lookup.storageStatus !== 'loading'
}

function * waitForStoredScan () {
  yield call(waitForState, selectIsRequestDue)
  return yield select(selectScan)
}

function * loadFirstPrice ([firstMatch]) {
  if (firstMatch) yield put(priceActions.loadPrice({ releaseId: firstMatch.id }))
}

function * lookUpCode ({ code, responseCache }) {
  yield call(loadFirstPrice, (yield call(waitForStoredScan)).savedReleases)
  const { releases, similarReleases } = yield call(fetchCatalogueMatches, { code, responseCache })
  yield put(releaseActions.receiveCatalogueSummaries([...releases, ...similarReleases]))
  yield put(scannerActions.receiveMatches({ releases, similarReleases, answeredAtMs: yield call(getBackendNowMs) }))
  yield call(loadFirstPrice, (yield select(selectScan)).catalogueReleases)
}

/** Returns the matching releases. After a failure, the draft `id` is listed, and remains whatever a retry answers. */
function * waitForAnswer ({ id, code, responseCache }) {
  while (true) {
    try {
      yield call(lookUpCode, { code, responseCache })
      return yield select(selectScanReleases)
    } catch (error) {
      yield put(draftActions.listScan({ id }))
      yield put(scannerActions.failLookup({ errorCode: yield call(reportError, error) }))
    }
  }
}

/** Runs for as long as `code` is on the screen. */
function * runScan ({ code, responseCache }) {
  const draftDefaults = yield call(createDraftDefaults)
  const { id } = draftDefaults
  const scanEnd = call(waitForState, selectHasScanEnded, code)
  yield put(draftActions.openScan({ id, codeKey: getCodeKey(code) }))
  try {
    const { storedScan } = yield race({ scanEnd, storedScan: call(waitForStoredScan) })
    if (!storedScan?.verdict) yield call(runOptionalTask, saveScannedDraft, { ...draftDefaults, code })
    const { matches } = yield race({ scanEnd, matches: call(waitForAnswer, { id, code, responseCache }) })
    if (!matches) return
    yield call(runOptionalTask, saveMatches, { code, matches })
    yield scanEnd
    yield call(runOptionalTask, deleteProvisionalDraft, id)
  } finally {
    yield put(draftActions.closeScan({ id }))
  }
}

function * watchScans () {
  const responseCache = createResponseCache({ clock: yield getContext('clock') })
  while (true) {
    yield call(waitForState, selectLookup)
    const { code } = yield select(selectLookup)
    yield fork(runScan, { code, responseCache })
    yield call(waitForState, selectHasScanEnded, code)
  }
}

function * keepScan () {
  const lookup = yield select(selectLookup)
  if (lookup === null) return
  const matches = yield select(selectScanReleases)
  yield put(draftActions.keepDraft({ code: lookup.code, matches, isLookedUp: lookup.status === 'ready' }))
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
    call(watchScans),
    call(watchStack),
    call(updateOnReleaseChanges, prepareSelectors),
    call(retryOnReconnect, { selectRetries: selectLookupRetries, resetAction: scannerActions.receiveMatches }),
    call(retryOnReconnect, { selectRetries: selectPriceRetries, resetAction: priceActions.finishPriceRequest }),
    takeEvery(scannerActions.keepScan, keepScan)
  ])
}
