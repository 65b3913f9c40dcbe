// Background work for local search. Each step is short and is followed by a return to the event loop, so typing is never blocked.

import { call, put, select } from 'redux-saga/effects'

import { selectAreDeferredTablesLoaded } from '#core/account/selectors.js'
import { selectDetailStats, selectSummaries } from '#core/releases/selectors.js'
import { loadRecords } from '#core/repository/sagas.js'
import { splitIntoChunks } from '#core/runtime/arrays.js'
import { sleep, waitForState } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'

import { selectIsTextIndexRequested, selectReleaseIndex, selectTextIndex, selectTextLines } from './index-selectors.js'
import { indexPendingTexts } from './search-index.js'
import { searchActions } from './slice.js'

const UPDATE_DELAY_MS = 300
const STEP_CHARACTER_COUNT = 25_000
const LOAD_CHUNK_SIZE = 500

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

function selectUnloadedReleaseIds (state) {
  const summaries = selectSummaries(state)
  const textLines = selectTextLines(state)
  const releaseIds = []
  selectDetailStats(state).forEach(({ detailCachedAt }, releaseId) => {
    if (textLines.get(releaseId)?.detailCachedAt !== detailCachedAt && summaries.has(releaseId)) releaseIds.push(releaseId)
  })
  return releaseIds
}

function * updateTextIndex () {
  const detailStats = yield select(selectDetailStats)
  const textLines = new Map(yield select(selectTextLines))
  for (const releaseId of textLines.keys()) {
    if (!detailStats.has(releaseId)) textLines.delete(releaseId)
  }
  for (const releaseIds of splitIntoChunks(yield select(selectUnloadedReleaseIds), LOAD_CHUNK_SIZE)) {
    const records = yield call(loadRecords, 'textLines', releaseIds)
    const linesByReleaseId = new Map(records.map(({ releaseId, lines }) => [releaseId, lines]))
    for (const releaseId of releaseIds) {
      textLines.set(releaseId, { lineGroups: linesByReleaseId.get(releaseId) ?? [], detailCachedAt: detailStats.get(releaseId).detailCachedAt })
    }
    yield call(sleep, 0)
  }
  yield put(searchActions.setTextLines(textLines))
  yield call(indexInSteps, selectTextIndex)
}

export function * maintainReleaseIndex () {
  yield call(updateOnReleaseChanges, () => indexInSteps(selectReleaseIndex))
}

export function * maintainTextIndex () {
  yield call(waitForState, selectIsTextIndexRequested)
  yield call(updateOnReleaseChanges, updateTextIndex)
}
