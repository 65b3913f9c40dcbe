// Reads the listed releases and their masters from the backend's cache and mirror, which costs no catalogue request.
// Each response is stored at once, and what is due follows from what is stored, so an interrupted run resumes.

import { MAX_LOOKUP_ID_COUNT } from '@sleevecase/common/limits.js'
import { all, call, put, select } from 'redux-saga/effects'

import { selectCanRunBackgroundRequests } from '#core/account/selectors.js'
import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { createDetailChanges, isDetailCurrent } from '#core/entities/details.js'
import { createMasterChanges, listMasterIds, selectMasterChecksum } from '#core/entities/masters.js'
import { selectDetailStats, selectMasters, selectStoredTables } from '#core/entities/selectors.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { commitChanges } from '#core/repository/sagas.js'
import { waitForState } from '#core/runtime/effects.js'
import { catchTaskError } from '#core/runtime/supervision.js'
import { selectHasMirror, selectPressingsDate } from './selectors.js'
import { prefetchActions } from './slice.js'

function * lookUpInBatches ({ resourceType, ids, createRequest, createChanges }) {
  if (ids.length === 0) return
  let dueIds = ids
  yield put(prefetchActions.setLookupState({ resourceType, isRunning: true }))
  try {
    while (dueIds.length > 0) {
      yield call(waitForState, selectCanRunBackgroundRequests)
      const batchIds = dueIds.slice(0, MAX_LOOKUP_ID_COUNT)
      const { items, remainingIds } = yield call(sendRequest, createRequest(batchIds))
      const answeredIds = batchIds.filter(id => !remainingIds.includes(id))
      yield call(commitChanges, (state, loadRecords) => createChanges({ state, loadRecords, items, answeredIds }))
      dueIds = remainingIds.concat(dueIds.slice(batchIds.length))
    }
  } finally {
    yield put(prefetchActions.setLookupState({ resourceType, isRunning: false }))
  }
}

function isReleaseDue ({ stats, mirrorDate }) {
  if (stats === undefined || !isDetailCurrent(stats)) return true
  return stats.isFromMirror && Date.parse(stats.detailCachedAt) < Date.parse(mirrorDate)
}

function createReleaseChanges ({ state, loadRecords, items }) {
  const results = items.map(detail => ({ releaseId: detail.id, detail }))
  return createDetailChanges({ state, loadRecords, results })
}

function * lookUpReleases ({ releaseIds, mirrorDate }) {
  const detailStats = yield select(selectDetailStats)
  yield call(lookUpInBatches, {
    resourceType: 'detail',
    ids: releaseIds.filter(releaseId => isReleaseDue({ stats: detailStats.get(releaseId), mirrorDate })),
    createRequest: api.lookUpReleases,
    createChanges: createReleaseChanges
  })
}

function compareMasters (state, mirrorDate) {
  const masters = selectMasters(state)
  const listedIds = listMasterIds(selectStoredTables(state).summaries)
  return {
    dueIds: [...listedIds].filter(masterId => masters.get(masterId)?.mirrorDate !== mirrorDate),
    unlistedIds: [...masters.keys()].filter(masterId => !listedIds.has(masterId))
  }
}

// Compares again, because a sync, a write or "Clear cache" can come between two batches.
function createCoverageChanges (state, mirrorDate) {
  const { dueIds, unlistedIds } = compareMasters(state, mirrorDate)
  return {
    clear: ['masterCoverage'],
    remove: { masters: unlistedIds, masterBarcodes: unlistedIds },
    upsert: { masterCoverage: dueIds.length === 0 ? [{ checksum: selectMasterChecksum(state), mirrorDate }] : [] }
  }
}

function * lookUpMasters (mirrorDate) {
  const { dueIds } = yield select(compareMasters, mirrorDate)
  yield call(lookUpInBatches, {
    resourceType: 'master',
    ids: dueIds,
    createRequest: api.lookUpMasters,
    createChanges: ({ items: masters, answeredIds: masterIds }) =>
      createMasterChanges({ masterIds, masters, mirrorDate })
  })
  yield call(commitChanges, state => createCoverageChanges(state, mirrorDate))
}

/** Looks up the due ones among `releaseIds`, and every listed master that the current mirror has not answered. */
export function * lookUpListedRecords (releaseIds) {
  const { mirrorDate } = yield call(sendRequest, api.lookUpMasters([]))
  const hasMirror = mirrorDate !== null
  if (hasMirror !== (yield select(selectHasMirror))) yield call(storePreference, PREFERENCE_KEYS.hasMirror, hasMirror)
  const areMastersDue = hasMirror && mirrorDate !== (yield select(selectPressingsDate))
  // The failure of one must not cancel the other.
  const [releaseError, masterError] = yield all([
    call(catchTaskError, lookUpReleases, { releaseIds, mirrorDate }),
    areMastersDue && call(catchTaskError, lookUpMasters, mirrorDate)
  ])
  if (releaseError || masterError) throw releaseError || masterError
}
