// The OAuth flow. It stores no account data: the caller first decides whether the previous account's must be wiped.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { call, getContext, put, race, select, spawn, take } from 'redux-saga/effects'

import { api, getSignInUrls } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { selectProfile } from '#core/entities/selectors.js'
import { AppError } from '#core/runtime/errors.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { abandonSession, recordSession } from './revocations.js'
import { SIGN_IN_ERROR_CODES, accountActions } from './slice.js'

/** Throws unless `url` holds an approval. The backend sets `error` when it could not start the sign-in. */
function parseCallbackUrl (url) {
  const { searchParams } = new URL(url)
  if (searchParams.has('error')) {
    const knownCode = Object.values(ERROR_CODES).find(code => code === searchParams.get('error'))
    throw new AppError('The callback URL has an error parameter', { code: knownCode ?? ERROR_CODES.signInFailed })
  }
  const oauthToken = searchParams.get('oauth_token')
  const oauthVerifier = searchParams.get('oauth_verifier')
  if (oauthToken && oauthVerifier) return { oauthToken, oauthVerifier }
  throw new AppError('The callback URL lacks oauth_token or oauth_verifier', { code: SIGN_IN_ERROR_CODES.notApproved })
}

// iOS does not report which URL of a redirect chain failed, so a health request tells the backend from the catalogue.
function * throwPageFailureCause () {
  yield call(sendRequest, api.getHealth(), { maxRetryCount: 0 })
  throw new AppError('The authorization page failed to load', { code: SIGN_IN_ERROR_CODES.pageFailed })
}

/** Returns `{ state, oauthToken, oauthVerifier }`. */
function * requestApproval () {
  const backendUrl = yield getContext('backendUrl')
  const createRandomId = yield getContext('createRandomId')
  const state = createRandomId()
  yield put(accountActions.startAuthorization(getSignInUrls({ backendUrl, state })))

  const action = yield take([accountActions.completeSignIn, accountActions.reportPageFailure])
  if (accountActions.reportPageFailure.match(action)) yield call(throwPageFailureCause)
  return { state, ...parseCallbackUrl(action.payload.url) }
}

/** Returns whether `profile` may use this phone. Another user's stored data is replaced only with consent. */
function * confirmProfile (profile) {
  const storedProfile = yield select(selectProfile)
  if (!storedProfile || storedProfile.userId === profile.userId) return true
  yield put(accountActions.requestAccountSwitch({ username: profile.username }))
  const action = yield take([accountActions.confirmAccountSwitch, accountActions.declineAccountSwitch])
  return accountActions.confirmAccountSwitch.match(action)
}

/** Returns null when the user declines to switch accounts. */
function * requestCredentials () {
  const approval = yield call(requestApproval)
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

function * attemptSignIn () {
  try {
    return yield call(requestCredentials)
  } catch (error) {
    yield put(accountActions.failSignIn({ errorCode: yield call(reportError, error) }))
  }
}

/** Handles sign-in attempts until one succeeds, and returns its `{ sessionToken, profile }`. */
export function * waitForCredentials () {
  while (true) {
    yield take(accountActions.startSignIn)
    const [credentials] = yield race([call(attemptSignIn), take(accountActions.cancelSignIn)])
    if (credentials) return credentials
  }
}
