// Background work for local search. Each short step returns to the event loop, so typing is never blocked.

import { all, call, put, select } from 'redux-saga/effects'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectAreDeferredTablesLoaded, selectDetailStats } from '#core/entities/selectors.js'
import { loadRecords } from '#core/repository/sagas.js'
import { splitIntoChunks } from '#core/runtime/arrays.js'
import { sleep, waitForState } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { indexPendingTexts } from './search-index.js'
import { selectIsTextIndexRequested, selectReleaseIndex, selectTextIndex, selectTextLines } from './selectors.js'
import { searchActions } from './slice.js'

const UPDATE_DELAY_MS = 300
const STEP_CHARACTER_COUNT = 80_000
const READ_CHUNK_SIZE = 500
// Each batch copies the table of lines, and a keystroke scans the batch that is not yet indexed.
const MAX_BATCH_COUNT = 10

/** Calls `updateIndex` now and shortly after each change to the listed releases or their details. */
export function * updateOnReleaseChanges (updateIndex) {
  yield call(waitForState, selectAreDeferredTablesLoaded)
  while (true) {
    const summaries = yield select(selectSummaries)
    const detailStats = yield select(selectDetailStats)
    yield call(sleep, 0)
    yield call(runOptionalTask, updateIndex)
    yield call(waitForState, state => selectSummaries(state) !== summaries || selectDetailStats(state) !== detailStats)
    yield call(sleep, UPDATE_DELAY_MS)
  }
}

function * indexInSteps (selectIndex) {
  while (indexPendingTexts((yield select(selectIndex)).searchIndex, STEP_CHARACTER_COUNT)) yield call(sleep, 0)
}

function selectUnloadedReleaseIds (state, detailStats) {
  const summaries = selectSummaries(state)
  const textLines = selectTextLines(state)
  const releaseIds = []
  detailStats.forEach(({ detailCachedAt }, releaseId) => {
    const isLoaded = textLines.get(releaseId)?.detailCachedAt === detailCachedAt
    if (!isLoaded && summaries.has(releaseId)) releaseIds.push(releaseId)
  })
  return releaseIds
}

// A release that was not found has no stored lines. Its empty entry prevents a second read.
function * loadTextLines ({ releaseIds, detailStats }) {
  const textLines = new Map(yield select(selectTextLines))
  for (const chunkIds of splitIntoChunks(releaseIds, READ_CHUNK_SIZE)) {
    const records = yield call(loadRecords, 'textLines', chunkIds)
    const linesByReleaseId = new Map(records.map(({ releaseId, lines }) => [releaseId, lines]))
    for (const releaseId of chunkIds) {
      const lineGroups = linesByReleaseId.get(releaseId) ?? []
      const { detailCachedAt } = detailStats.get(releaseId)
      textLines.set(releaseId, { lineGroups, detailCachedAt })
    }
    yield call(sleep, 0)
  }
  yield put(searchActions.setTextLines(textLines))
}

function * updateTextIndex () {
  const detailStats = yield select(selectDetailStats)
  const loadedIds = [...(yield select(selectTextLines)).keys()]
  const isCacheCleared = loadedIds.some(releaseId => !detailStats.has(releaseId))
  if (isCacheCleared) yield put(searchActions.setTextLines(new Map()))
  yield call(indexInSteps, selectTextIndex)

  const unloadedIds = yield select(selectUnloadedReleaseIds, detailStats)
  const batchSize = Math.max(READ_CHUNK_SIZE, Math.ceil(unloadedIds.length / MAX_BATCH_COUNT))
  for (const releaseIds of splitIntoChunks(unloadedIds, batchSize)) {
    yield call(loadTextLines, { releaseIds, detailStats })
    yield call(indexInSteps, selectTextIndex)
  }
}

function * maintainReleaseIndex () {
  yield call(updateOnReleaseChanges, () => indexInSteps(selectReleaseIndex))
}

function * maintainTextIndex () {
  yield call(waitForState, selectIsTextIndexRequested)
  yield call(updateOnReleaseChanges, updateTextIndex)
}

export function * watchSearchIndexes () {
  yield all([call(maintainReleaseIndex), call(maintainTextIndex)])
}
