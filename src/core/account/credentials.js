// Stores the session token in the keychain and the profile in the preferences.

import { call, getContext, select } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { selectProfile } from '#core/entities/selectors.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { isRecordStored } from '#core/repository/changes.js'
import { runStorageOperation } from '#core/repository/storage-errors.js'
import { runOptionalTask } from '#core/runtime/supervision.js'

const SESSION_TOKEN_KEY = 'sessionToken'

/** An entry that the keychain cannot decrypt counts as absent, so the user can browse and sign in again. */
export function * loadSessionToken () {
  const secureStore = yield getContext('secureStore')
  return yield call(() => secureStore.getItem(SESSION_TOKEN_KEY).catch(() => null))
}

export function * storeSessionToken (sessionToken) {
  const secureStore = yield getContext('secureStore')
  yield call(runStorageOperation, () => secureStore.setItem(SESSION_TOKEN_KEY, sessionToken))
}

export function * removeSessionToken () {
  const apiClient = yield getContext('apiClient')
  const secureStore = yield getContext('secureStore')
  apiClient.setSessionToken(null)
  yield call(runStorageOperation, () => secureStore.removeItem(SESSION_TOKEN_KEY))
}

/** One attempt only: a session that is not deleted expires on the backend. */
export function * revokeSession (sessionToken) {
  yield call(runOptionalTask, sendRequest, api.deleteSession(), { sessionToken, maxRetryCount: 0 })
}

export function * storeProfile ({ userId, username, currency }) {
  const profile = { userId, username, currency }
  if (isRecordStored({ record: profile, storedRecord: yield select(selectProfile) })) return
  yield call(storePreference, PREFERENCE_KEYS.profile, profile)
}
