// The root saga of local and catalogue search.

import { all, call } from 'redux-saga/effects'

import { watchCatalogueSearch } from './catalogue-sagas.js'
import { maintainReleaseIndex, maintainTextIndex } from './index-sagas.js'
import { retryOnReconnect } from './reconnect-retry.js'
import { selectCatalogueSearch } from './selectors.js'
import { searchActions } from './slice.js'

export function * watchSearch () {
  yield all([
    call(maintainReleaseIndex),
    call(maintainTextIndex),
    call(watchCatalogueSearch),
    call(retryOnReconnect, { selectLookup: selectCatalogueSearch, getInput: ({ query }) => query, createRetryAction: () => searchActions.retrySearch() })
  ])
}
