// Fills in an open master: its stored versions first, then the pages that they lack. A load outlives its screen, so
// that an album that was opened only briefly also works offline.

import { all, call, put, select, takeEvery } from 'redux-saga/effects'

import { retryOnReconnect } from '#core/account/reconnect-retry.js'
import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { commitChanges, loadRecords } from '#core/repository/sagas.js'
import { mapInSteps, runSteps } from '#core/runtime/stepwise.js'
import { catchTaskError, reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { selectFailedLoads, selectOpenMaster } from './selectors.js'
import { pressingActions } from './slice.js'
import { createVersionChanges } from './storage.js'
import { addSearchText, appendPage, applyList, isListComplete, startList } from './version-lists.js'

const LOAD_ACTIONS = [pressingActions.openMaster, pressingActions.loadVersions]

// One page of the mirror can hold over 1,000 versions.
const indexPage = ({ items }) => call(runSteps, mapInSteps(items, addSearchText))

/** Updates `load.record` after each page, so the caller keeps the pages that preceded a failure. */
function * fetchPages (load) {
  const { masterId, source } = load
  const requestPage = page => call(sendRequest, api.getVersionPage({ masterId, page, source }))
  const firstPage = yield requestPage(1)
  let list = startList(load.record, firstPage)
  if (list.loadedPageCount === 0) list = appendPage(list, yield indexPage(firstPage))
  while (true) {
    load.record = applyList({ record: load.record, list, firstPage })
    if (isListComplete(list)) return
    yield put(pressingActions.updateMaster(load))
    const nextPage = yield requestPage(list.loadedPageCount + 1)
    list = appendPage(list, yield indexPage(nextPage))
  }
}

function * runLoad (load) {
  yield put(pressingActions.updateMaster({ ...load, status: 'loading', errorCode: null }))
  const [storedRecord = null] = (yield call(runOptionalTask, loadRecords, 'masterVersions', [load.masterId])) ?? []
  // After a full disk, the open screen has more than is stored.
  load.record ??= storedRecord
  yield put(pressingActions.updateMaster(load))

  const error = yield call(catchTaskError, fetchPages, load)
  const errorCode = error ? yield call(reportError, error) : null
  // Stored before it is shown as complete, so that a complete list on screen also opens offline.
  const { record } = load
  const hasChanged = record !== storedRecord
  const createChanges = (state, loadRecords) => createVersionChanges({ loadRecords, record, hasChanged })
  if (record) yield call(runOptionalTask, commitChanges, createChanges)
  yield put(pressingActions.updateMaster({ ...load, status: error ? 'failed' : 'ready', errorCode }))
}

function * watchLoads () {
  const loadsByMasterId = new Map()
  yield takeEvery(LOAD_ACTIONS, function * ({ payload: { masterId, source } }) {
    // A screen that was opened again takes over what the running load has.
    if (loadsByMasterId.has(masterId)) return yield put(pressingActions.updateMaster(loadsByMasterId.get(masterId)))
    const { record } = yield select(selectOpenMaster, masterId)
    const load = { masterId, source, record }
    loadsByMasterId.set(masterId, load)
    yield call(runLoad, load)
    loadsByMasterId.delete(masterId)
  })
}

function selectRetries (state) {
  return selectFailedLoads(state).map(load => ({ key: load.masterId, action: pressingActions.loadVersions(load) }))
}

export function * watchPressings () {
  yield all([call(watchLoads), call(retryOnReconnect, { selectRetries, resetAction: pressingActions.openMaster })])
}
