// The OAuth flow. It stores no account data: the caller first decides whether the previous account's must be wiped.

import { call, put, race, select, spawn, take } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { selectProfile } from '#core/entities/selectors.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { requestApproval } from './approval.js'
import { abandonSession, recordSession } from './revocations.js'
import { accountActions } from './slice.js'

/** Returns whether `profile` may use this phone. Another user's stored data is replaced only with consent. */
function * confirmProfile (profile) {
  const storedProfile = yield select(selectProfile)
  if (!storedProfile || storedProfile.userId === profile.userId) return true
  yield put(accountActions.requestAccountSwitch({ username: profile.username }))
  const action = yield take([accountActions.confirmAccountSwitch, accountActions.declineAccountSwitch])
  return accountActions.confirmAccountSwitch.match(action)
}

/** Returns null when the user declines to switch accounts. */
function * requestCredentials (approval) {
  const { sessionToken } = yield call(sendRequest, api.createSession(approval))
  let isAccepted = false
  try {
    // Before the first use, because the backend itself ends only a session that was never used.
    yield call(recordSession, sessionToken)
    const profile = yield call(sendRequest, api.getProfile(), { sessionToken, isBackground: true })
    isAccepted = yield call(confirmProfile, profile)
    return isAccepted ? { sessionToken, profile } : null
  } finally {
    if (!isAccepted) yield spawn(runOptionalTask, abandonSession, sessionToken)
  }
}

function * attemptSignIn (options) {
  try {
    return yield call(requestCredentials, yield call(requestApproval, options))
  } catch (error) {
    yield put(accountActions.failSignIn({ errorCode: yield call(reportError, error) }))
  }
}

/** Handles sign-in attempts until one succeeds, and returns its `{ sessionToken, profile }`. */
export function * waitForCredentials () {
  while (true) {
    const action = yield take([accountActions.startSignIn, accountActions.startBrowserSignIn])
    const usesBrowser = accountActions.startBrowserSignIn.match(action)
    const [credentials] = yield race([call(attemptSignIn, { usesBrowser }), take(accountActions.cancelSignIn)])
    if (credentials) return credentials
  }
}
