// Requests the page that the catalogue search is waiting for.
// At most one request is in flight, and no page is requested twice.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_QUERY_LENGTH } from '@sleevecase/common/limits.js'
import { all, call, cancel, fork, getContext, put, race, select, take } from 'redux-saga/effects'

import { retryOnReconnect } from '#core/account/reconnect-retry.js'
import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { releaseActions } from '#core/releases/slice.js'
import { sleep, waitForState } from '#core/runtime/effects.js'
import { reportError } from '#core/runtime/supervision.js'
import { createResponseCache } from './response-cache.js'
import { selectCatalogueSearch } from './selectors.js'
import { catalogueActions } from './slice.js'

const DEBOUNCE_MS = 500

/** Identifies the page that the search is waiting for, or returns null. The catalogue ignores the query's case. */
function selectPageKey (state) {
  const { normalizedQuery, status, loadedPageCount } = selectCatalogueSearch(state)
  const isLoading = status === 'loading' || status === 'loadingMore'
  return isLoading ? `${loadedPageCount + 1} ${normalizedQuery.toLowerCase()}` : null
}

function * showPage (response) {
  yield put(releaseActions.receiveCatalogueSummaries(response.items))
  yield put(catalogueActions.receivePage(response))
}

function * requestPage ({ query, page, pageKey, responseCache }) {
  try {
    const response = yield call(sendRequest, api.searchCatalogue({ query, page }))
    responseCache.set(pageKey, response)
    if ((yield select(selectPageKey)) === pageKey) yield call(showPage, response)
  } catch (error) {
    const errorCode = yield call(reportError, error)
    if ((yield select(selectPageKey)) === pageKey) yield put(catalogueActions.failSearch({ errorCode }))
  }
}

/** Returns false when a keystroke arrives within DEBOUNCE_MS. */
function * waitForDebounce () {
  const [keystroke] = yield race([take(catalogueActions.searchCatalogue), call(sleep, DEBOUNCE_MS)])
  return !keystroke
}

// An outdated request continues during the next debounce, so correcting a typo in that time reuses its response.
function * requestAwaitedPages () {
  const responseCache = createResponseCache({ clock: yield getContext('clock') })
  let latestRequest = null
  while (true) {
    const pageKey = yield select(selectPageKey)
    const { normalizedQuery: query, loadedPageCount } = yield select(selectCatalogueSearch)
    const pageKeyChange = call(waitForState, state => selectPageKey(state) !== pageKey)
    const cachedResponse = pageKey && responseCache.get(pageKey)
    if (pageKey === null) {
      if (latestRequest) yield cancel(latestRequest.task)
      yield pageKeyChange
    } else if (cachedResponse) {
      yield call(showPage, cachedResponse)
    } else if (query.length > MAX_QUERY_LENGTH) {
      yield put(catalogueActions.failSearch({ errorCode: ERROR_CODES.limitExceeded }))
    } else if (latestRequest?.pageKey === pageKey && latestRequest.task.isRunning()) {
      yield pageKeyChange
    } else {
      const isQuerySettled = loadedPageCount > 0 || (yield call(waitForDebounce))
      if (!isQuerySettled) continue
      if (latestRequest) yield cancel(latestRequest.task)
      const task = yield fork(requestPage, { query, page: loadedPageCount + 1, pageKey, responseCache })
      latestRequest = { pageKey, task }
    }
  }
}

function selectRetries (state) {
  const { status, normalizedQuery } = selectCatalogueSearch(state)
  return status === 'failed' ? [{ key: normalizedQuery, action: catalogueActions.retrySearch() }] : []
}

export function * watchCatalogueSearch () {
  yield all([
    call(requestAwaitedPages),
    call(retryOnReconnect, { selectRetries, resetAction: catalogueActions.receivePage })
  ])
}
