// Queues missing details and prices on the backend, and collects the results while the app is in front and online.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_PREFETCH_ID_COUNT, PAGE_SIZE } from '@sleevecase/common/limits.js'
import { PREFETCH_GROUPS } from '@sleevecase/common/prefetch-groups.js'
import { call, put, race, select, take } from 'redux-saga/effects'

import { selectCanRunBackgroundRequests } from '#core/account/selectors.js'
import { api } from '#core/api/api.js'
import { getBackendNowMs, sendRequest } from '#core/api/request.js'
import { selectSummaries } from '#core/entities/list-selectors.js'
import {
  selectAreDeferredTablesLoaded, selectCurrency, selectHasSynced, selectStoredTables
} from '#core/entities/selectors.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { commitChanges } from '#core/repository/sagas.js'
import { splitIntoChunks } from '#core/runtime/arrays.js'
import { getBackoffDelayMs, sleep, waitForState, waitForTransition } from '#core/runtime/effects.js'
import { isStorageErrorCode } from '#core/runtime/errors.js'
import { reportError } from '#core/runtime/supervision.js'
import { selectIsSyncing } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { findDueReleaseIds } from './jobs.js'
import { createResultChanges } from './results.js'
import { selectDueChecks } from './selectors.js'
import { prefetchActions } from './slice.js'

const POLL_INTERVAL_MS = 2000
const RETRY_BACKOFF = { baseDelayMs: POLL_INTERVAL_MS, maxDelayMs: 60_000 }
// Each commit copies two tables, so a backlog is stored in a fixed number of batches rather than once per page.
const BATCH_FRACTION = 0.05

function selectCanPrefetch (state) {
  return selectHasSynced(state) && selectCanRunBackgroundRequests(state) && selectAreDeferredTablesLoaded(state)
}

const selectIsQueuingDue = state => selectDueChecks(state).length > 0 && !selectIsSyncing(state)

function * queueGroup ({ group, candidateIds }) {
  const tables = yield select(selectStoredTables)
  const currency = yield select(selectCurrency)
  const dueIds = findDueReleaseIds({ tables, group, candidateIds, currency, nowMs: yield call(getBackendNowMs) })
  for (const releaseIds of splitIntoChunks(dueIds, MAX_PREFETCH_ID_COUNT)) {
    const { pendingCount } = yield call(sendRequest, api.queuePrefetch({ ...group, releaseIds }))
    yield put(prefetchActions.receiveQueueStatus({ pendingCount }))
  }
}

function * queueJobs () {
  const dueChecks = yield select(selectDueChecks)
  const candidateIds = dueChecks.includes(null) ? null : dueChecks
  try {
    for (const group of PREFETCH_GROUPS) yield call(queueGroup, { group, candidateIds })
  } catch (error) {
    // The account's queue is full. The next sync queues the remainder.
    if (error.code !== ERROR_CODES.limitExceeded) throw error
  }
  yield put(prefetchActions.finishChecks({ count: dueChecks.length }))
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
  const { nextCursor, pendingCount, estimatedRemainingSeconds } = lastPage
  if (nextCursor !== cursor) yield call(storePreference, PREFERENCE_KEYS.prefetchCursor, nextCursor)
  yield put(prefetchActions.receiveQueueStatus({ pendingCount, estimatedRemainingSeconds }))
  return lastPage
}

// Finished results are collected before queuing, because queuing a finished job publishes its result again.
function * runPrefetchStep () {
  const { items, pendingCount } = yield call(collectBatch)
  if (items.length === PAGE_SIZE) return
  if (yield select(selectIsQueuingDue)) return yield call(queueJobs)
  yield race([call(waitForState, selectIsQueuingDue), ...(pendingCount > 0 ? [call(sleep, POLL_INTERVAL_MS)] : [])])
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
        yield race([call(sleep, delayMs), call(waitForTransition, selectCanPrefetch)])
      }
    }
  }
}
