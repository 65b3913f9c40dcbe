// Fetches the price of an opened or scanned release when the stored one is stale.

import { PRICE_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'
import { call, put, select } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { getBackendNowMs, sendRequest } from '#core/api/request.js'
import { createPriceRecords, isPriceFresh } from '#core/entities/prices.js'
import { selectAreDeferredTablesLoaded, selectCurrency, selectPrice } from '#core/entities/selectors.js'
import { commitChanges } from '#core/repository/sagas.js'
import { takeLeadingPerRelease, waitForState } from '#core/runtime/effects.js'
import { reportError } from '#core/runtime/supervision.js'
import { priceActions } from './price-slice.js'
import { releaseActions } from './slice.js'

function * loadPrice (releaseId) {
  yield call(waitForState, selectAreDeferredTablesLoaded)
  const storedPrice = yield select(selectPrice, releaseId)
  const currency = yield select(selectCurrency)
  const nowMs = yield call(getBackendNowMs)
  if (isPriceFresh({ price: storedPrice, currency, maxAgeMs: PRICE_MAX_AGE_MS, nowMs })) return

  yield put(priceActions.startPriceRequest({ releaseId }))
  try {
    const price = yield call(sendRequest, api.getPrice({ releaseId }))
    yield call(commitChanges, state => ({ upsert: { prices: createPriceRecords(state, [price]) } }))
    yield put(priceActions.finishPriceRequest({ releaseId }))
  } catch (error) {
    yield call(reportError, error)
    yield put(priceActions.failPriceRequest({ releaseId }))
  }
}

export function * watchPrices () {
  const loadActions = [priceActions.loadPrice, releaseActions.openRelease, releaseActions.reloadRelease]
  yield takeLeadingPerRelease(loadActions, loadPrice)
}
