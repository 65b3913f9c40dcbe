// Stores target prices. One outlives its want, so that Undo, or wanting the release again, brings it back.

import { call, takeEvery } from 'redux-saga/effects'

import { commitChanges } from '#core/repository/sagas.js'
import { getTimestamp } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { targetActions } from './actions.js'

function * storeTargetPrice ({ payload: { releaseId, amount, currency } }) {
  const updatedAt = yield call(getTimestamp)
  const changes = amount === null
    ? { remove: { targetPrices: [releaseId] } }
    : { upsert: { targetPrices: [{ releaseId, amount, currency, updatedAt }] } }
  yield call(commitChanges, () => changes)
}

export function * watchTargetPrices () {
  yield takeEvery(targetActions.setTargetPrice, runOptionalTask, storeTargetPrice)
}
