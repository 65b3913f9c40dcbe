// Runs the credit queries of open screens, and loads their discographies. A page of a discography can cost a
// catalogue request, so only the first one is loaded unasked.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { all, call, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects'

import { retryOnReconnect } from '#core/account/reconnect-retry.js'
import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { selectCollectionItems } from '#core/entities/list-selectors.js'
import { selectHasSynced } from '#core/entities/selectors.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { updateOnReleaseChanges } from '#core/search/sagas.js'
import { findCreditedReleaseIds, findRoles } from './appearances.js'
import { countOwnedCredits } from './credit-counts.js'
import { appendAlbums } from './discography.js'
import { selectDiscography, selectFailedDiscographyIds } from './selectors.js'
import { artistActions } from './slice.js'

const CREDIT_QUERIES = { counts: countOwnedCredits, releaseIds: findCreditedReleaseIds, roles: findRoles }

function takeQueryAction (actionCreator, queryId) {
  return take(action => actionCreator.match(action) && action.payload.queryId === queryId)
}

function * runCreditQuery ({ queryId, queryType, parameters }) {
  const { concurrentReader: reader } = yield getContext('persistence')
  const state = yield select()
  const result = yield call(runOptionalTask, CREDIT_QUERIES[queryType], { state, reader, ...parameters })
  yield put(artistActions.receiveCreditResult({ queryId, result }))
}

function * followCreditQuery ({ payload: query }) {
  yield race([
    takeQueryAction(artistActions.endCreditQuery, query.queryId),
    call(updateOnReleaseChanges, () => runCreditQuery(query), [selectCollectionItems, selectHasSynced])
  ])
}

/** An unknown artist, or a page that no longer exists, ends the discography. */
function * fetchPage ({ artistId, page }) {
  try {
    return yield call(sendRequest, api.getArtistReleasePage({ artistId, page }))
  } catch (error) {
    if (error.code !== ERROR_CODES.notFound) throw error
    return { items: [], hasMore: false }
  }
}

function * loadPage ({ queryId, artistId }) {
  const discography = yield select(selectDiscography, queryId)
  const page = discography.loadedPageCount + 1
  yield put(artistActions.updateDiscography({ queryId, status: 'loading', errorCode: null }))
  try {
    const { items, hasMore } = yield call(fetchPage, { artistId, page })
    const albums = appendAlbums(discography.albums, items)
    yield put(artistActions.updateDiscography({ queryId, status: 'ready', albums, hasMore, loadedPageCount: page }))
  } catch (error) {
    const errorCode = yield call(reportError, error)
    yield put(artistActions.updateDiscography({ queryId, status: 'failed', errorCode }))
  }
}

function * loadRequestedPages (query) {
  while (true) {
    yield call(loadPage, query)
    if (!(yield select(selectDiscography, query.queryId)).hasMore) return
    yield takeQueryAction(artistActions.loadNextPage, query.queryId)
  }
}

function * followDiscography ({ payload: query }) {
  yield race([takeQueryAction(artistActions.closeDiscography, query.queryId), call(loadRequestedPages, query)])
}

function selectRetries (state) {
  const createRetry = queryId => ({ key: queryId, action: artistActions.loadNextPage({ queryId }) })
  return selectFailedDiscographyIds(state).map(createRetry)
}

export function * watchArtists () {
  yield all([
    takeEvery(artistActions.startCreditQuery, followCreditQuery),
    takeEvery(artistActions.openDiscography, followDiscography),
    call(retryOnReconnect, { selectRetries, resetAction: artistActions.openDiscography })
  ])
}
