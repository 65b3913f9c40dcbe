// The OAuth flow. It stores nothing: the caller first decides whether the previous account's data must be wiped.

import { call, getContext, put, race, spawn, take } from 'redux-saga/effects'

import { api, getSignInUrls } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { revokeSession } from './credentials.js'
import { accountActions } from './slice.js'

function * requestCredentials () {
  const backendUrl = yield getContext('backendUrl')
  const createRandomId = yield getContext('createRandomId')
  const state = createRandomId()
  yield put(accountActions.startAuthorization(getSignInUrls({ backendUrl, state })))

  const { payload: { url } } = yield take(accountActions.completeSignIn)
  const { searchParams } = new URL(url)
  const oauthToken = searchParams.get('oauth_token')
  const oauthVerifier = searchParams.get('oauth_verifier')
  if (!oauthToken || !oauthVerifier) return null

  const { sessionToken } = yield call(sendRequest, api.createSession({ state, oauthToken, oauthVerifier }))
  let profile
  try {
    profile = yield call(sendRequest, api.getProfile(), { sessionToken, isBackground: true })
    return { sessionToken, profile }
  } finally {
    if (!profile) yield spawn(revokeSession, sessionToken)
  }
}

/** Handles sign-in attempts until one succeeds, and returns its `{ sessionToken, profile }`. */
export function * waitForCredentials () {
  while (true) {
    yield take(accountActions.startSignIn)
    const { credentials, cancellation } = yield race({
      credentials: call(runOptionalTask, requestCredentials),
      cancellation: take(accountActions.cancelSignIn)
    })
    if (credentials) return credentials
    if (!cancellation) yield put(accountActions.cancelSignIn())
  }
}
