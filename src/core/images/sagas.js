// Gives the image cache the network conditions and the covers to prefetch, and copies its progress into the store.

import { DAY_MS, isFresh } from '@sleevecase/common/cache-ages.js'
import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'
import { buffers, eventChannel } from 'redux-saga'
import { all, call, getContext, put, select, take, takeEvery } from 'redux-saga/effects'

import { selectIsConnected, selectIsForeground, selectIsMetered, selectIsReachable } from '#core/api/selectors.js'
import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectHasSynced } from '#core/entities/selectors.js'
import { createListSelector } from '#core/lists/selectors.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { splitIntoChunks } from '#core/runtime/arrays.js'
import { getNowMs, getTimestamp, sleep, waitForState, yieldToEventLoop } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { selectIsSyncing, selectSync } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { isImageUrl } from './image-files.js'
import { selectCoverProgress } from './selectors.js'
import { imageActions } from './slice.js'

const DEFAULT_VIEW = { sortField: 'artist', sortDirection: 'asc', folderId: ALL_FOLDER_ID, query: '', filters: {} }
const HOST_LIMIT_KEY = 'imageHostLimit'
// Keeps the cover list off the launch path, and lets a new screen request its own images first.
const COVER_LIST_DELAY_MS = 1000
const RECONCILIATION_DELAY_MS = 10_000
const STATUS_INTERVAL_MS = 500
const STAGING_CHUNK_SIZE = 500
const MIN_FREE_BYTE_COUNT = 200e6
const COVERS_PER_DISK_CHECK = 200

const selectLastSyncAt = state => selectSync(state).lastSyncAt
const selectHasFirstSyncEnded = state => selectHasSynced(state) || selectSync(state).syncState === 'error'
const selectHaveDownloadsFailed = state => selectCoverProgress(state).pauseReason === 'failed'
const selectDiskCheckIndex = state => Math.floor(selectCoverProgress(state).savedCount / COVERS_PER_DISK_CHECK)
// Failed downloads are among these, because a failed write is the first sign of a disk that another app has filled.
const DISK_CHECK_SELECTORS = [selectDiskCheckIndex, selectIsSyncing, selectIsForeground, selectHaveDownloadsFailed]

function selectCoverUrls (state) {
  const getSortedEntries = listType => createListSelector()(state, { ...DEFAULT_VIEW, listType }).rows
  const entries = ['collection', 'wantlist'].flatMap(getSortedEntries)
  return entries.map(entry => entry.release.coverUrl).filter(isImageUrl)
}

/** Calls `worker(imageCache, ...values)` now, and again whenever one of the selected values has changed. */
function * watchValues (selectors, worker) {
  const imageCache = yield getContext('imageCache')
  while (true) {
    const values = yield select(state => selectors.map(selector => selector(state)))
    yield call(runOptionalTask, worker, imageCache, ...values)
    yield call(waitForState, state => selectors.some((selector, index) => selector(state) !== values[index]))
  }
}

function * updateConditions (imageCache, isConnected, isMetered, isForeground) {
  yield call(imageCache.setConditions, { isConnected, isMetered, isForeground })
  // Timers stop in the background, and the system may then end the process.
  if (!isForeground) yield call(imageCache.flushJournal)
}

function * checkDiskSpace (imageCache) {
  const freeByteCount = yield call([yield getContext('deviceInfo'), 'getFreeByteCount'])
  yield call(imageCache.setIsDiskLow, freeByteCount < MIN_FREE_BYTE_COUNT)
}

function * updateCoverUrls (imageCache) {
  // Covers download in the grid's default order, which is unknown until the first sync ends.
  yield call(waitForState, selectHasFirstSyncEnded)
  yield call(sleep, COVER_LIST_DELAY_MS)
  const urls = yield select(selectCoverUrls)
  yield call(imageCache.waitUntilReady)
  for (const chunk of splitIntoChunks(urls, STAGING_CHUNK_SIZE)) {
    yield call(imageCache.stageCoverUrls, chunk)
    yield call(yieldToEventLoop)
  }
  yield call(imageCache.setCoverUrls)
}

function * reconcileFiles (imageCache) {
  yield call(sleep, RECONCILIATION_DELAY_MS)
  yield call(imageCache.reconcileFiles)
}

// Measuring the host's limit blocks visible images for up to a minute, so a measurement is reused for a day.
function * restoreHostLimit (imageCache) {
  const hostLimit = yield select(selectPreference, HOST_LIMIT_KEY)
  if (isFresh({ fetchedAt: hostLimit?.measuredAt, maxAgeMs: DAY_MS, nowMs: yield call(getNowMs) })) {
    yield call(imageCache.setHostLimit, hostLimit.requestsPerMinute)
  }
}

function * watchCacheStatus (imageCache, statusChannel) {
  let requestsPerMinute = imageCache.getHostLimit()
  while (yield take(statusChannel)) {
    yield call(sleep, STATUS_INTERVAL_MS)
    const progress = imageCache.getCoverProgress()
    yield call(imageCache.flushJournal)
    yield put(imageActions.updateProgress(progress))
    if (requestsPerMinute === imageCache.getHostLimit()) continue
    requestsPerMinute = imageCache.getHostLimit()
    const hostLimit = { requestsPerMinute, measuredAt: yield call(getTimestamp) }
    yield put(preferenceActions.setPreference({ key: HOST_LIMIT_KEY, value: hostLimit }))
  }
}

export function * watchImages () {
  const imageCache = yield getContext('imageCache')
  const statusChannel = eventChannel(emit => {
    imageCache.setStatusListener(() => emit(true))
    return () => imageCache.setStatusListener(null)
  }, buffers.sliding(1))
  try {
    yield call(restoreHostLimit, imageCache)
    // The wipe that precedes a sign-in has suspended prefetch.
    yield call(imageCache.resumePrefetch)
    yield all([
      // A weak signal recovers without a network change. The backend becoming reachable then retries failed images.
      call(watchValues, [selectIsConnected, selectIsMetered, selectIsForeground, selectIsReachable], updateConditions),
      call(watchValues, [selectSummaries, selectLastSyncAt], updateCoverUrls),
      call(watchValues, DISK_CHECK_SELECTORS, checkDiskSpace),
      takeEvery(syncActions.requestSync, imageCache.retryFailedImages),
      takeEvery(syncActions.finishSync, imageCache.resumePrefetch),
      call(watchCacheStatus, imageCache, statusChannel),
      call(runOptionalTask, reconcileFiles, imageCache)
    ])
  } finally {
    statusChannel.close()
    imageCache.stop()
  }
}
