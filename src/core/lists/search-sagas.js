// Runs the search of each screen for further matches, and runs it again when the data that it read changes.

import { call, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects'

import { selectCollectionItems, selectFields, selectWantItems } from '#core/entities/list-selectors.js'
import { isStorageErrorCode } from '#core/runtime/errors.js'
import { createTimeSlicer } from '#core/runtime/time-slicer.js'
import { reportError } from '#core/runtime/supervision.js'
import { updateOnReleaseChanges } from '#core/search/sagas.js'
import { searchActions } from '#core/search/slice.js'
import { findFurtherMatches } from './further-matches.js'

const NOTE_SELECTORS = [selectCollectionItems, selectWantItems, selectFields]
const EMPTY_RESULT = { sections: [], matchCount: 0, isPartial: false, unsearchableCount: null }

/** A failed read gives no rows, so the matches in memory are still found. A cancelled search reads no further. */
function createSearchReader ({ concurrentReader, timeSlicer, onFailure }) {
  const guardRead = read => async (...parameters) => {
    try {
      return await timeSlicer.waitFor(read(...parameters))
    } catch (error) {
      if (!isStorageErrorCode(error.code)) throw error
      onFailure()
      return []
    }
  }
  return Object.fromEntries(Object.entries(concurrentReader).map(([methodName, read]) => [methodName, guardRead(read)]))
}

function * runSearch ({ searchId, views, pageCount = 1 }) {
  const { concurrentReader } = yield getContext('persistence')
  const timeSlicer = createTimeSlicer(yield getContext('clock'))
  let hasFailed = false
  const reader = createSearchReader({ concurrentReader, timeSlicer, onFailure: () => { hasFailed = true } })
  let matches = EMPTY_RESULT
  try {
    const state = yield select()
    matches = yield call(findFurtherMatches, { state, views, pageCount, reader, pause: timeSlicer.pause })
  } catch (error) {
    hasFailed = true
    yield call(reportError, error)
  } finally {
    timeSlicer.cancel()
  }
  yield put(searchActions.receiveResult({ searchId, result: { ...matches, views, pageCount, hasFailed } }))
}

function * followSearch ({ payload: search }) {
  const isSearchAction = action => searchActions.startSearch.match(action) || searchActions.endSearch.match(action)
  yield race([
    take(action => isSearchAction(action) && action.payload.searchId === search.searchId),
    call(updateOnReleaseChanges, () => runSearch(search), NOTE_SELECTORS)
  ])
}

export function * watchLocalSearches () {
  yield takeEvery(searchActions.startSearch, followSearch)
}
