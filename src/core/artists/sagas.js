// Runs the credit queries of open screens.

import { call, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects'

import { selectCollectionItems } from '#core/entities/list-selectors.js'
import { selectHasSynced } from '#core/entities/selectors.js'
import { updateOnReleaseChanges } from '#core/search/sagas.js'
import { countOwnedCredits } from './credit-counts.js'
import { artistActions } from './slice.js'

const CREDIT_QUERIES = { counts: countOwnedCredits }

function * runCreditQuery ({ queryId, queryType, parameters }) {
  const { concurrentReader: reader } = yield getContext('persistence')
  const result = yield call(CREDIT_QUERIES[queryType], { state: yield select(), reader, ...parameters })
  yield put(artistActions.receiveCreditResult({ queryId, result }))
}

function * followCreditQuery ({ payload: query }) {
  yield race([
    take(action => artistActions.endCreditQuery.match(action) && action.payload.queryId === query.queryId),
    call(updateOnReleaseChanges, () => runCreditQuery(query), [selectCollectionItems, selectHasSynced])
  ])
}

export function * watchArtists () {
  yield takeEvery(artistActions.startCreditQuery, followCreditQuery)
}
