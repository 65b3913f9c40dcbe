// Looks up what the backend has and queues the rest, then collects the results while the app is in front and online.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { PAGE_SIZE } from '@sleevecase/common/limits.js'
import { call, put, race, select, take } from 'redux-saga/effects'

import { selectCanRunBackgroundRequests } from '#core/account/selectors.js'
import { api } from '#core/api/api.js'
import { getBackendNowMs, sendRequest } from '#core/api/request.js'
import { OUTAGE_ACTIONS, connectionActions } from '#core/api/slice.js'
import { selectIsBulkRunActive, selectSummaries } from '#core/entities/list-selectors.js'
import {
  selectAreDeferredTablesLoaded, selectCurrency, selectHasSynced, selectStoredTables
} from '#core/entities/selectors.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getBackoffDelayMs, sleep, waitForState, yieldToEventLoop } from '#core/runtime/effects.js'
import { isStorageErrorCode } from '#core/runtime/errors.js'
import { catchTaskError, reportError } from '#core/runtime/supervision.js'
import { selectIsSyncing } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { createQueueRequests } from './job-order.js'
import { findDueJobs } from './jobs.js'
import { lookUpListedRecords } from './lookups.js'
import { createResultChanges } from './results.js'
import { selectDueChecks } from './selectors.js'
import { prefetchActions } from './slice.js'

const POLL_INTERVAL_MS = 2000
const REFRESH_POLL_INTERVAL_MS = 30_000
const RETRY_BACKOFF = { baseDelayMs: POLL_INTERVAL_MS, maxDelayMs: 60_000 }
// A successful health check is not among these, because a route can keep failing while it succeeds.
const RETRY_ACTIONS = [...OUTAGE_ACTIONS, connectionActions.setAppState, syncActions.finishSync]
// Each commit copies two tables, so a backlog is stored in a fixed number of batches rather than once per page.
const BATCH_FRACTION = 0.05

function selectCanPrefetch (state) {
  return selectHasSynced(state) && selectCanRunBackgroundRequests(state) && selectAreDeferredTablesLoaded(state)
}

// The releases that a bulk run writes are checked together when it ends. The check after a sync does not wait.
function selectIsQueuingDue (state) {
  const dueChecks = selectDueChecks(state)
  const hasDueCheck = selectIsBulkRunActive(state) ? dueChecks.includes(null) : dueChecks.length > 0
  return hasDueCheck && !selectIsSyncing(state)
}

function selectDueReleaseIds (state) {
  const { summaries } = selectStoredTables(state)
  const dueChecks = selectDueChecks(state)
  if (dueChecks.includes(null)) return [...summaries.keys()]
  return [...new Set(dueChecks)].filter(releaseId => summaries.has(releaseId))
}

function * queueJobs (releaseIds) {
  const tables = yield select(selectStoredTables)
  const currency = yield select(selectCurrency)
  const jobs = findDueJobs({ tables, releaseIds, currency, nowMs: yield call(getBackendNowMs) })
  yield call(yieldToEventLoop)
  try {
    for (const request of createQueueRequests(jobs)) {
      yield put(prefetchActions.receiveQueueStatus(yield call(sendRequest, api.queuePrefetch(request))))
    }
  } catch (error) {
    // The account's queue is full. The next sync queues the remainder.
    if (error.code !== ERROR_CODES.limitExceeded) throw error
  }
}

// A failing lookup must not stop the prefetch. The checks stay due, so its retry queues the jobs in the right order.
function * runDueChecks () {
  const { length: count } = yield select(selectDueChecks)
  const releaseIds = yield select(selectDueReleaseIds)
  const lookupError = yield call(catchTaskError, lookUpListedRecords, releaseIds)
  yield call(queueJobs, releaseIds)
  if (lookupError) throw lookupError
  yield put(prefetchActions.finishChecks({ count }))
}

function * readBatch (cursor) {
  const targetCount = (yield select(selectSummaries)).size * BATCH_FRACTION
  const jobs = []
  let page = { nextCursor: cursor }
  do {
    page = yield call(sendRequest, api.getPrefetchResults({ cursor: page.nextCursor }))
    jobs.push(...page.items)
  } while (page.items.length === PAGE_SIZE && jobs.length < targetCount && (yield select(selectCanPrefetch)))
  return { jobs, lastPage: page }
}

/** Returns the batch's last page. The cursor is stored after the results, and storing a result twice is harmless. */
function * collectBatch () {
  const cursor = yield select(selectPreference, PREFERENCE_KEYS.prefetchCursor)
  const { jobs, lastPage } = yield call(readBatch, cursor)
  if (jobs.length > 0) {
    const timeMs = yield call(getBackendNowMs)
    yield call(commitChanges, (state, loadRecords) => createResultChanges({ state, loadRecords, jobs, timeMs }))
  }
  const { items, nextCursor, ...queueStatus } = lastPage
  if (nextCursor !== cursor) yield call(storePreference, PREFERENCE_KEYS.prefetchCursor, nextCursor)
  yield put(prefetchActions.receiveQueueStatus(queueStatus))
  return lastPage
}

// Finished results are collected before queuing, because queuing a finished job publishes its result again.
function * runPrefetchStep () {
  const { items, pendingCount, missingCount } = yield call(collectBatch)
  if (items.length === PAGE_SIZE) return
  if (yield select(selectIsQueuingDue)) return yield call(runDueChecks)
  const intervalMs = missingCount > 0 ? POLL_INTERVAL_MS : REFRESH_POLL_INTERVAL_MS
  yield race([call(waitForState, selectIsQueuingDue), ...(pendingCount > 0 ? [call(sleep, intervalMs)] : [])])
}

export function * watchPrefetch () {
  let retryIndex = 0
  while (true) {
    yield call(waitForState, selectCanPrefetch)
    try {
      yield call(runPrefetchStep)
      retryIndex = 0
    } catch (error) {
      if (isStorageErrorCode(yield call(reportError, error))) {
        // Retrying on a timer would repeat the download and the notification while the disk is full.
        yield take(syncActions.finishSync)
      } else {
        const delayMs = getBackoffDelayMs({ ...RETRY_BACKOFF, retryIndex: retryIndex++ })
        yield race([call(sleep, delayMs), take(RETRY_ACTIONS)])
      }
    }
  }
}
