// Stores the session token in the keychain and the profile in the preferences.

import { call, getContext, select } from 'redux-saga/effects'

import { selectProfile } from '#core/entities/selectors.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { isRecordStored } from '#core/repository/changes.js'
import { runStorageOperation } from '#core/repository/storage-errors.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { abandonSession } from './revocations.js'

const SESSION_TOKEN_KEY = 'sessionToken'

/**
 * Returns `{ sessionToken, isReadable }`. An entry that the keychain cannot read gives a null `sessionToken`, so the
 * user can browse and sign in again.
 */
export function * loadSessionToken () {
  const secureStore = yield getContext('secureStore')
  try {
    return { sessionToken: yield call([secureStore, 'getItem'], SESSION_TOKEN_KEY), isReadable: true }
  } catch {
    return { sessionToken: null, isReadable: false }
  }
}

export function * storeSessionToken (sessionToken) {
  const secureStore = yield getContext('secureStore')
  yield call(runStorageOperation, () => secureStore.setItem(SESSION_TOKEN_KEY, sessionToken))
}

/** Deletes the token without waiting for the backend to end its session. */
export function * endSession () {
  const apiClient = yield getContext('apiClient')
  const secureStore = yield getContext('secureStore')
  apiClient.setSessionToken(null)
  const { sessionToken } = yield call(loadSessionToken)
  if (sessionToken) yield call(runOptionalTask, abandonSession, sessionToken)
  yield call(runStorageOperation, () => secureStore.removeItem(SESSION_TOKEN_KEY))
}

export function * storeProfile ({ userId, username, currency }) {
  const profile = { userId, username, currency }
  if (isRecordStored({ record: profile, storedRecord: yield select(selectProfile) })) return
  yield call(storePreference, PREFERENCE_KEYS.profile, profile)
}
