// Reads a code's matches that are on disk only: other pressings of listed albums, and releases that were opened once.

import { call, put, select, takeLatest } from 'redux-saga/effects'

import { listBarcodeKeys } from '#core/catalogue/codes.js'
import { findPressings } from '#core/entities/master-barcodes.js'
import { selectAreDeferredTablesLoaded } from '#core/entities/selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { repositoryActions } from '#core/repository/actions.js'
import { filterChanges } from '#core/repository/changes.js'
import { findRecords, loadRecords } from '#core/repository/sagas.js'
import { waitForState } from '#core/runtime/effects.js'
import { reportError } from '#core/runtime/supervision.js'
import { selectBarcodeMatchIds, selectLookup } from './selectors.js'
import { scannerActions } from './slice.js'

const TABLE_NAME = 'masterBarcodes'

export function * loadPressings (code) {
  const keys = listBarcodeKeys(code)
  if (keys.length === 0) return []
  const records = yield call(findRecords, TABLE_NAME, [keys.map(key => ` ${key} `)])
  return records.flatMap(record => findPressings(record, keys))
}

// A release that was opened but is on neither list has a stored detail and no summary.
function * loadUnlistedSummaries (code) {
  const releaseIds = yield select(selectBarcodeMatchIds, code)
  const unloadedIds = yield select(state => releaseIds.filter(releaseId => !selectReleaseSummary(state, releaseId)))
  if (unloadedIds.length === 0) return
  const details = yield call(loadRecords, 'details', unloadedIds)
  yield put(releaseActions.receiveCatalogueSummaries(details))
}

function * readStoredMatches () {
  const lookup = yield select(selectLookup)
  if (lookup === null) return
  if (lookup.storageStatus !== 'loading') yield put(scannerActions.startStorageRead())
  try {
    yield call(waitForState, selectAreDeferredTablesLoaded)
    yield call(loadUnlistedSummaries, lookup.code)
    const pressings = yield call(loadPressings, lookup.code)
    // Immer does not traverse a frozen value.
    yield put(scannerActions.receivePressings({ pressings: Object.freeze(pressings) }))
  } catch (error) {
    yield call(reportError, error)
    yield put(scannerActions.failStorageRead())
  }
}

function changesPressings (action) {
  if (!repositoryActions.receiveChanges.match(action)) return false
  return filterChanges(action.payload, tableName => tableName === TABLE_NAME) !== null
}

export function * watchStoredMatches () {
  yield takeLatest([scannerActions.lookUpCode, scannerActions.clearScan, changesPressings], readStoredMatches)
  // A lookup outlives a restart of the sagas.
  const lookup = yield select(selectLookup)
  if (lookup?.storageStatus === 'loading') yield put(scannerActions.lookUpCode(lookup.code))
}
