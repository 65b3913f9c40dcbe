// Persists preferences.

import { call, getContext, put, takeEvery } from 'redux-saga/effects'

import { runOptionalTask } from '#core/runtime/supervision.js'
import { preferenceActions } from './slice.js'

/** Unlike setPreference, changes the store only after the value is stored, and throws when it cannot be. */
export function * storePreference (key, value) {
  const preferenceStorage = yield getContext('preferenceStorage')
  yield call(preferenceStorage.saveValue, key, value)
  yield put(preferenceActions.receiveStoredValues({ [key]: value }))
}

function * persistPreference ({ payload: { key, value } }) {
  const preferenceStorage = yield getContext('preferenceStorage')
  yield call(preferenceStorage.saveValue, key, value)
}

export function * watchPreferences () {
  yield takeEvery(preferenceActions.setPreference, runOptionalTask, persistPreference)
}
