// Stores the collection's value as one point per local day and currency, and keeps it in step with the copies.

import { call, put, race, select } from 'redux-saga/effects'

import { selectCanRunBackgroundRequests } from '#core/account/selectors.js'
import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { selectIsBulkRunActive, selectQueuedActions } from '#core/entities/list-selectors.js'
import { LIST_LAG_MS, isNewerThanRead } from '#core/entities/recent-writes.js'
import { selectCurrency, selectHasSynced, selectStoredTables } from '#core/entities/selectors.js'
import {
  getValueDate, selectCollectionChecksum, selectIsValueOutdated, selectLatestValuePoint
} from '#core/entities/value-selectors.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getBackoffDelayMs, getNowMs, sleep, waitForState } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { selectIsSyncing } from './selectors.js'
import { syncActions } from './slice.js'

// Lets several adds or removals share one request.
const REFRESH_DELAY_MS = 3000
const RETRY_BACKOFF = { baseDelayMs: LIST_LAG_MS, maxDelayMs: 30 * 60_000 }

function selectCanRefresh (state) {
  const isWriting = selectQueuedActions(state).length > 0 || selectIsBulkRunActive(state)
  return !isWriting && !selectIsSyncing(state) && selectHasSynced(state) && selectCanRunBackgroundRequests(state)
}

// A value that may predate a write is shown, but keeps the previous checksum, so that it is requested again.
function selectCoveredChecksum (state, nowMs) {
  const isPossiblyMissed = recentWrite =>
    recentWrite.tableName === 'collectionItems' && isNewerThanRead({ recentWrite, readTimeMs: nowMs, nowMs })
  const mayLag = [...selectStoredTables(state).recentWrites.values()].some(isPossiblyMissed)
  return mayLag ? selectLatestValuePoint(state)?.collectionChecksum : selectCollectionChecksum(state)
}

export function * refreshCollectionValue () {
  const collectionChecksum = yield select(selectCoveredChecksum, yield call(getNowMs))
  const value = yield call(sendRequest, api.getCollectionValue())
  const point = { id: `${getValueDate(value)}:${value.currency}`, value, collectionChecksum }
  yield call(commitChanges, () => ({ upsert: { valuePoints: [point] } }))
  // The user has changed the currency on the website.
  if (value.currency !== (yield select(selectCurrency))) yield put(syncActions.resumeSync())
}

function * refreshAfter (delayMs) {
  yield call(sleep, delayMs)
  yield call(waitForState, selectCanRefresh)
  yield call(runOptionalTask, refreshCollectionValue)
}

function * refreshRepeatedly () {
  yield call(refreshAfter, REFRESH_DELAY_MS)
  for (let retryIndex = 0; ; retryIndex++) yield call(refreshAfter, getBackoffDelayMs({ ...RETRY_BACKOFF, retryIndex }))
}

export function * watchCollectionValue () {
  while (true) {
    yield call(waitForState, state => selectCanRefresh(state) && selectIsValueOutdated(state))
    const checksum = yield select(selectCollectionChecksum)
    const selectIsSuperseded = state => !selectIsValueOutdated(state) || selectCollectionChecksum(state) !== checksum
    yield race([call(refreshRepeatedly), call(waitForState, selectIsSuperseded)])
  }
}
