// Reads the listed releases and their masters from the backend's cache and mirror, which costs no catalogue request.
// Each response is stored at once, and what is due follows from what is stored, so an interrupted run resumes.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_LOOKUP_ID_COUNT } from '@sleevecase/common/limits.js'
import { all, call, put, select } from 'redux-saga/effects'

import { selectCanRunBackgroundRequests } from '#core/account/selectors.js'
import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { createDetailChanges, isDetailCurrent } from '#core/entities/details.js'
import { createMasterChanges, listMasterIds, selectMasterChecksum } from '#core/entities/masters.js'
import { selectDetailStats, selectStoredTables } from '#core/entities/selectors.js'
import { commitChanges, loadRecords } from '#core/repository/sagas.js'
import { waitForState } from '#core/runtime/effects.js'
import { ignoreErrorCode } from '#core/runtime/supervision.js'
import { selectPressingsDate } from './selectors.js'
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

function * lookUpMasters (mirrorDate) {
  const listedIds = listMasterIds((yield select(selectStoredTables)).summaries)
  const checksum = yield select(selectMasterChecksum)
  const storedMasters = yield call(loadRecords, 'masters')
  const currentIds = new Set(storedMasters.filter(master => master.mirrorDate === mirrorDate).map(master => master.id))
  yield call(lookUpInBatches, {
    resourceType: 'master',
    ids: [...listedIds].filter(masterId => !currentIds.has(masterId)),
    createRequest: api.lookUpMasters,
    createChanges: ({ items: masters, answeredIds: masterIds }) =>
      createMasterChanges({ masterIds, masters, mirrorDate })
  })
  const unlistedIds = storedMasters.map(master => master.id).filter(masterId => !listedIds.has(masterId))
  yield call(commitChanges, () => ({
    clear: ['masterCoverage'],
    remove: { masters: unlistedIds, masterBarcodes: unlistedIds },
    upsert: { masterCoverage: [{ checksum, mirrorDate }] }
  }))
}

// A fault in the mirror must not stop the prefetch, which can fetch every detail. The next sync tries again.
const ignoreBackendFault = effect => call(ignoreErrorCode, ERROR_CODES.internalError, effect)

/** Looks up the due ones among `releaseIds`, and every listed master that the current mirror has not answered. */
export function * lookUpListedRecords (releaseIds) {
  const emptyLookup = yield ignoreBackendFault(call(sendRequest, api.lookUpMasters([])))
  if (!emptyLookup) return
  const { mirrorDate } = emptyLookup
  const areMastersDue = mirrorDate !== null && mirrorDate !== (yield select(selectPressingsDate))
  yield all([
    ignoreBackendFault(call(lookUpReleases, { releaseIds, mirrorDate })),
    areMastersDue && ignoreBackendFault(call(lookUpMasters, mirrorDate))
  ])
}
