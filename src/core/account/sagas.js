// The account's lifecycle. Launch, sign-in, sign-out and database corruption each start a new pass, which
// resets the store, prepares the device's storage, loads it and runs the account's sagas until the next event.

import { all, call, fork, getContext, put, race, setContext, take, takeEvery } from 'redux-saga/effects'

import { connectionActions } from '#core/api/slice.js'
import { entityActions } from '#core/entities/slice.js'
import { findTableNames } from '#core/entities/tables.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { repositoryActions } from '#core/repository/actions.js'
import { createPersistence } from '#core/repository/persistence.js'
import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'
import { reportError, runOptionalTask, superviseSaga } from '#core/runtime/supervision.js'
import { reportInterruptedSignIn } from './approval.js'
import { endSession, loadSessionToken, storeProfile, storeSessionToken } from './credentials.js'
import { watchDamagedRecords } from './damaged-records.js'
import { abandonOtherSessions } from './revocations.js'
import { waitForCredentials } from './sign-in.js'
import { accountActions } from './slice.js'
import { wipeAccount } from './wipe.js'

// A later version may store its profile elsewhere, so its database must not be wiped as a leftover.
function * assertDatabaseNotNewer () {
  try {
    yield call([yield getContext('repository'), 'open'])
  } catch (error) {
    if (error.code === APP_ERROR_CODES.newerDatabase) throw error
  }
}

/** Returns whether the device holds an account afterwards. */
function * prepareStorage ({ signOut, credentials, corruption }) {
  const storedValues = signOut ? {} : yield call([yield getContext('preferenceStorage'), 'loadAccountValues'])
  const storedProfile = storedValues[PREFERENCE_KEYS.profile]

  if (!storedProfile && !credentials) {
    if (!signOut) yield call(assertDatabaseNotNewer)
    yield call(wipeAccount)
    yield call(runOptionalTask, abandonOtherSessions, null)
    return false
  }
  if (credentials && storedProfile && credentials.profile.userId !== storedProfile.userId) {
    yield call(wipeAccount)
  } else {
    yield put(preferenceActions.receiveStoredValues(storedValues))
  }
  if (credentials) {
    yield call(storeSessionToken, credentials.sessionToken)
    yield call(storeProfile, credentials.profile)
  }
  if (corruption) {
    const { durability } = corruption.payload
    if (durability === 'synced') yield call(storePreference, PREFERENCE_KEYS.lastSyncAt, undefined)
    yield call([yield getContext('repository'), 'destroy'], durability)
  }
  return true
}

function * finishLaunch ({ persistence, hasSession }) {
  yield put(accountActions.finishLaunch({ hasSession }))
  yield call(persistence.loadTables, findTableNames({ loadStage: 'deferred' }))
  yield put(entityActions.finishDeferredLoad())
}

function * launchAccount ({ persistence, accountSagas }) {
  const apiClient = yield getContext('apiClient')
  const [{ sessionToken, isReadable }] = yield all([
    call(loadSessionToken),
    call(persistence.loadTables, findTableNames({ loadStage: 'launch' }))
  ])
  apiClient.setSessionToken(sessionToken)
  // A keychain that cannot be read now may still hold a valid token for the next launch.
  if (isReadable) yield fork(runOptionalTask, abandonOtherSessions, sessionToken)
  yield all([
    takeEvery(connectionActions.reportSessionExpiry, runOptionalTask, endSession),
    ...accountSagas.map(saga => call(superviseSaga, saga)),
    call(finishLaunch, { persistence, hasSession: Boolean(sessionToken) })
  ])
}

function * runAccountSagas ({ accountSagas, signInProfile }) {
  const repository = yield getContext('repository')
  const persistence = createPersistence({ repository, store: yield getContext('store') })
  yield setContext({ persistence, signInProfile })
  try {
    yield all([call(watchDamagedRecords), call(launchAccount, { persistence, accountSagas })])
  } finally {
    persistence.close()
  }
}

/** Handles `event` and returns the next one: `{ credentials }`, `{ signOut }` or `{ corruption }`. */
function * runLifecyclePass ({ event, accountSagas }) {
  yield put(accountActions.unloadAccount({ status: event.signOut ? 'signingOut' : 'loading' }))
  if (!(yield call(prepareStorage, event))) {
    yield put(accountActions.unloadAccount({ status: 'signedOut' }))
    return { credentials: yield call(waitForCredentials) }
  }
  const nextEvent = yield race({
    signOut: take(accountActions.signOut),
    corruption: take(repositoryActions.reportCorruption),
    credentials: call(waitForCredentials),
    accountSagas: call(runAccountSagas, { accountSagas, signInProfile: event.credentials?.profile })
  })
  if (event.corruption && event.corruption.payload.durability === nextEvent.corruption?.payload.durability) {
    throw new AppError('The rebuilt database is corrupt', { code: APP_ERROR_CODES.storageCorrupt })
  }
  return nextEvent
}

function getFailureStatus ({ event, errorCode }) {
  if (event.signOut) return 'signOutFailed'
  return errorCode === APP_ERROR_CODES.newerDatabase ? 'newerDatabase' : 'storageFailed'
}

export function * watchAccount (accountSagas) {
  yield fork(runOptionalTask, reportInterruptedSignIn)
  let event = {}
  while (true) {
    try {
      event = yield call(runLifecyclePass, { event, accountSagas })
    } catch (error) {
      const errorCode = yield call(reportError, error)
      yield put(accountActions.unloadAccount({ status: getFailureStatus({ event, errorCode }) }))
      const action = yield take([accountActions.retryLaunch, accountActions.signOut])
      event = { signOut: event.signOut || accountActions.signOut.match(action) }
    }
  }
}
