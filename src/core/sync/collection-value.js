// Stores the collection's value as one point per local day and currency, and keeps it in step with the copies.

import { call, race, select } from 'redux-saga/effects'

import { selectCanRunBackgroundRequests } from '#core/account/selectors.js'
import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { selectQueuedActions } from '#core/entities/list-selectors.js'
import { LIST_LAG_MS } from '#core/entities/recent-writes.js'
import { selectHasSynced } from '#core/entities/selectors.js'
import {
  getValueDate, selectCollectionChecksum, selectCollectionValue, selectIsValueOutdated
} from '#core/entities/value-selectors.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getBackoffDelayMs, sleep, waitForState } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { selectSync } from './selectors.js'

// Lets several adds or removals share one request.
const REFRESH_DELAY_MS = 3000
const RETRY_BACKOFF = { baseDelayMs: LIST_LAG_MS, maxDelayMs: 30 * 60_000 }

function selectCanRefresh (state) {
  const isIdle = selectSync(state).syncState !== 'syncing' && selectQueuedActions(state).length === 0
  return isIdle && selectHasSynced(state) && selectCanRunBackgroundRequests(state)
}

/** With `mayLag`, an unchanged value is not stored, because it may predate the latest write. */
export function * refreshCollectionValue ({ mayLag = false } = {}) {
  const collectionChecksum = yield select(selectCollectionChecksum)
  const value = yield call(sendRequest, api.getCollectionValue())
  if (mayLag && value.median === (yield select(selectCollectionValue))?.median) return
  const point = { id: `${getValueDate(value)}:${value.currency}`, value, collectionChecksum }
  yield call(commitChanges, () => ({ upsert: { valuePoints: [point] } }))
}

function * refreshIfOutdated ({ delayMs, mayLag }) {
  yield call(sleep, delayMs)
  yield call(waitForState, selectCanRefresh)
  if (yield select(selectIsValueOutdated)) yield call(runOptionalTask, refreshCollectionValue, { mayLag })
}

function * refreshUntilCurrent () {
  yield call(refreshIfOutdated, { delayMs: REFRESH_DELAY_MS, mayLag: true })
  for (let retryIndex = 0; ; retryIndex++) {
    yield call(refreshIfOutdated, { delayMs: getBackoffDelayMs({ ...RETRY_BACKOFF, retryIndex }) })
  }
}

export function * watchCollectionValue () {
  while (true) {
    yield call(waitForState, state => selectCanRefresh(state) && selectIsValueOutdated(state))
    yield race([call(refreshUntilCurrent), call(waitForState, state => !selectIsValueOutdated(state))])
  }
}
