// Stores the catalogue's collection value as one point per local day and currency.

import { lightFormat } from 'date-fns/lightFormat'
import { call } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getNowMs } from '#core/runtime/effects.js'

export function * refreshCollectionValue () {
  const value = yield call(sendRequest, api.getCollectionValue())
  const date = lightFormat(yield call(getNowMs), 'yyyy-MM-dd')
  yield call(commitChanges, () => ({ upsert: { valuePoints: [{ id: `${date}:${value.currency}`, date, value }] } }))
}
