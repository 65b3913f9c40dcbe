// Fills in an open release: the stored detail first, a request only when that is stale, and the cover's palette.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { all, call, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { retryOnReconnect } from '#core/account/reconnect-retry.js'
import { api } from '#core/api/api.js'
import { getBackendNowMs, sendRequest } from '#core/api/request.js'
import { createDetailChanges, isDetailFresh } from '#core/entities/details.js'
import { selectAreDeferredTablesLoaded, selectDetailStats } from '#core/entities/selectors.js'
import { notificationActions } from '#core/notifications/slice.js'
import { commitChanges, loadRecords } from '#core/repository/sagas.js'
import { takeLeadingPerRelease, waitForState } from '#core/runtime/effects.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { waitWhileOpen } from './effects.js'
import { lookUpMaster, lookUpSummaries } from './lookup-sagas.js'
import {
  selectHasReadStoredDetail, selectOpenReleaseIds, selectRelease, selectReleaseDetail, selectReleaseSummary
} from './selectors.js'
import { releaseActions } from './slice.js'

const LOAD_ACTIONS = [releaseActions.openRelease, releaseActions.reloadRelease]

function * loadRecord (tableName, releaseId) {
  const records = yield call(runOptionalTask, loadRecords, tableName, [releaseId])
  return records?.[0]
}

function * showStoredRelease ({ payload: { releaseId } }) {
  const summary = yield select(selectReleaseSummary, releaseId)
  // The screen keeps its summary if a sync removes the release from the lists.
  if (summary) yield put(releaseActions.receiveCatalogueSummaries([summary]))
  const [detail, paletteRecord] = yield all(['details', 'palettes'].map(name => call(loadRecord, name, releaseId)))
  const storedValues = { ...(detail && { detail }), ...(paletteRecord && { palette: paletteRecord.palette }) }
  yield put(releaseActions.updateOpenRelease({ releaseId, hasReadStoredDetail: true, ...storedValues }))
}

function * fetchDetail (releaseId) {
  try {
    return yield call(sendRequest, api.getRelease({ releaseId }))
  } catch (error) {
    if (error.code === ERROR_CODES.notFound) return null
    throw error
  }
}

// The commit shows the detail, so a screen that says "cached" also opens offline. A full disk does not hide it.
function * storeDetail ({ releaseId, detail }) {
  const results = [{ releaseId, detail, timeMs: yield call(getBackendNowMs) }]
  try {
    yield call(commitChanges, (state, loadRecords) => createDetailChanges({ state, loadRecords, results }))
  } catch (error) {
    yield call(reportError, error)
    if (detail) yield put(releaseActions.updateOpenRelease({ releaseId, detail }))
  }
  if (!detail) yield put(releaseActions.updateOpenRelease({ releaseId, status: 'notFound' }))
}

function * refreshDetail (releaseId) {
  yield call(waitForState, selectAreDeferredTablesLoaded)
  if (!(yield call(waitWhileOpen, selectHasReadStoredDetail, releaseId))) return
  const stats = (yield select(selectDetailStats)).get(releaseId)
  const hasResult = stats?.isNotFound || (yield select(selectReleaseDetail, releaseId)) !== null
  if (hasResult && isDetailFresh({ stats, nowMs: yield call(getBackendNowMs) })) {
    if (stats.isNotFound) yield put(releaseActions.updateOpenRelease({ releaseId, status: 'notFound' }))
    return
  }
  yield put(releaseActions.updateOpenRelease({ releaseId, status: 'loading' }))
  try {
    yield call(storeDetail, { releaseId, detail: yield call(fetchDetail, releaseId) })
  } catch (error) {
    yield call(reportError, error)
    yield put(releaseActions.updateOpenRelease({ releaseId, status: 'failed' }))
  }
}

// A summary from the mirror has no cover.
function selectCoverUrl (state, releaseId) {
  return selectReleaseSummary(state, releaseId)?.coverUrl || selectRelease(state, releaseId)?.coverUrl
}

function * computePalette (releaseId) {
  const coverUrl = yield call(waitWhileOpen, selectCoverUrl, releaseId)
  if (!coverUrl) return
  const [paletteRecord] = yield call(loadRecords, 'palettes', [releaseId])
  if (paletteRecord?.coverUrl === coverUrl) return

  const extractPalette = yield getContext('extractPalette')
  const fileUri = yield call([yield getContext('imageCache'), 'loadImage'], coverUrl)
  // Without a palette the screen keeps the neutral theme, and the next visit tries again.
  const palette = fileUri && (yield call(() => extractPalette(fileUri).catch(() => null)))
  if (!palette) return
  yield put(releaseActions.updateOpenRelease({ releaseId, palette }))
  yield call(commitChanges, () => ({ upsert: { palettes: [{ releaseId, coverUrl, palette }] } }))
}

function * shareRelease ({ payload: { text } }) {
  const fileSharing = yield getContext('fileSharing')
  try {
    yield call(fileSharing.shareText, { text })
  } catch (error) {
    yield call(reportError, error)
    yield put(notificationActions.showNotification({ type: 'shareFailed' }))
  }
}

function selectReloads (state) {
  const createReload = releaseId => ({ key: releaseId, action: releaseActions.reloadRelease({ releaseId }) })
  return selectOpenReleaseIds(state).map(createReload)
}

export function * watchReleases () {
  yield all([
    takeEvery(LOAD_ACTIONS, showStoredRelease),
    takeLeadingPerRelease(LOAD_ACTIONS, refreshDetail),
    takeLeadingPerRelease(LOAD_ACTIONS, releaseId => runOptionalTask(computePalette, releaseId)),
    takeLeadingPerRelease(LOAD_ACTIONS, releaseId => runOptionalTask(lookUpMaster, releaseId)),
    takeEvery(releaseActions.lookUpSummaries, runOptionalTask, lookUpSummaries),
    takeEvery(releaseActions.shareRelease, shareRelease),
    call(retryOnReconnect, { selectRetries: selectReloads, resetAction: releaseActions.openRelease })
  ])
}
