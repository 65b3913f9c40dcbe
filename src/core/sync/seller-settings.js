// Notices that the user has filled in seller settings, without which the catalogue suggests no prices.

import { call, select } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { selectAreDeferredTablesLoaded, selectDetailStats, selectPrices } from '#core/entities/selectors.js'
import { commitChanges } from '#core/repository/sagas.js'
import { waitForState } from '#core/runtime/effects.js'

function selectPricesWithoutSettings (state) {
  return [...selectPrices(state).values()].filter(price => !price.hasSellerSettings && !price.areSuggestionsDue)
}

/** Costs one request, and none for an account whose prices already have suggestions. */
export function * checkSellerSettings () {
  yield call(waitForState, selectAreDeferredTablesLoaded)
  const detailStats = yield select(selectDetailStats)
  const isListed = ({ releaseId }) => !detailStats.get(releaseId)?.isNotFound
  const price = (yield select(selectPricesWithoutSettings)).find(isListed)
  if (!price) return
  const { hasSellerSettings } = yield call(sendRequest, api.getSellerSettings(price))
  if (!hasSellerSettings) return
  yield call(commitChanges, state => ({
    upsert: { prices: selectPricesWithoutSettings(state).map(price => ({ ...price, areSuggestionsDue: true })) }
  }))
}
