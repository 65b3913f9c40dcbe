// Builds the release index in the background. Each short step returns to the event loop, so typing is never blocked.

import { call, select } from 'redux-saga/effects'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectAreDeferredTablesLoaded, selectDetailStats } from '#core/entities/selectors.js'
import { areArraysEqual } from '#core/runtime/arrays.js'
import { sleep, waitForState, yieldToEventLoop } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { indexPendingTexts } from './search-index.js'
import { selectReleaseIndex } from './selectors.js'

const UPDATE_DELAY_MS = 300
const STEP_CHARACTER_COUNT = 80_000

/** Calls `update` now and shortly after each change to the listed releases, their details or `otherSelectors`. */
export function * updateOnReleaseChanges (update, otherSelectors = []) {
  const selectInputs = state => [selectSummaries, selectDetailStats, ...otherSelectors].map(selector => selector(state))
  yield call(waitForState, selectAreDeferredTablesLoaded)
  while (true) {
    const inputs = yield select(selectInputs)
    yield call(yieldToEventLoop)
    yield call(runOptionalTask, update)
    yield call(waitForState, state => !areArraysEqual(selectInputs(state), inputs))
    yield call(sleep, UPDATE_DELAY_MS)
  }
}

function * indexInSteps () {
  while (indexPendingTexts((yield select(selectReleaseIndex)).searchIndex, STEP_CHARACTER_COUNT)) {
    yield call(yieldToEventLoop)
  }
}

export function * watchReleaseIndex () {
  yield call(updateOnReleaseChanges, indexInSteps)
}
