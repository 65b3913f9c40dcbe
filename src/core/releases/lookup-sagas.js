// Completes an open release from the phone and the backend's mirror. Nothing here costs a catalogue request.

import { MAX_LOOKUP_ID_COUNT } from '@sleevecase/common/limits.js'
import { call, put, select } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { pickSummaryFields } from '#core/entities/release-shapes.js'
import { selectAreDeferredTablesLoaded } from '#core/entities/selectors.js'
import { selectHasMirror } from '#core/prefetch/selectors.js'
import { loadRecords } from '#core/repository/sagas.js'
import { waitForState } from '#core/runtime/effects.js'
import { waitWhileOpen } from './effects.js'
import { selectRelease, selectReleaseMaster, selectReleaseSummary } from './selectors.js'
import { releaseActions } from './slice.js'

const selectMasterId = (state, releaseId) => selectRelease(state, releaseId)?.masterId

/** Only the masters of listed albums are stored, so that of any other release lasts as long as its screen. */
export function * lookUpMaster (releaseId) {
  yield call(waitForState, selectAreDeferredTablesLoaded)
  const masterId = yield call(waitWhileOpen, selectMasterId, releaseId)
  if (!masterId || !(yield select(selectHasMirror))) return
  if (yield select(selectReleaseMaster, { id: releaseId, masterId })) return

  const { items } = yield call(sendRequest, api.lookUpMasters([masterId]))
  const { originalYear = null, versionCount = 0 } = items[0] ?? {}
  yield put(releaseActions.updateOpenRelease({ releaseId, master: { originalYear, versionCount } }))
}

const selectUnknownIds = (state, releaseIds) => releaseIds.filter(id => !selectReleaseSummary(state, id))

function * receiveDetails (details) {
  if (details.length > 0) yield put(releaseActions.receiveCatalogueSummaries(details.map(pickSummaryFields)))
}

/** Makes selectReleaseSummary answer for each of `releaseIds` that the phone or the backend holds. */
export function * lookUpSummaries ({ payload }) {
  const releaseIds = [...new Set(payload.releaseIds)].slice(0, MAX_LOOKUP_ID_COUNT)
  const storedDetails = yield call(loadRecords, 'details', yield select(selectUnknownIds, releaseIds))
  yield call(receiveDetails, storedDetails)
  const missingIds = yield select(selectUnknownIds, releaseIds)
  if (missingIds.length === 0) return
  const { items } = yield call(sendRequest, api.lookUpReleases(missingIds))
  yield call(receiveDetails, items)
}
