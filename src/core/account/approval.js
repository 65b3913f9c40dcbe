// Obtains the user's approval on the catalogue's page, in the web view or in the phone's browser.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { APP_CALLBACK_URL } from '@sleevecase/common/sign-in.js'
import { call, getContext, put, race, select, take } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { assertConnected, sendRequest } from '#core/api/request.js'
import { runWithAbortSignal } from '#core/runtime/abort-signal.js'
import { waitForState } from '#core/runtime/effects.js'
import { AppError } from '#core/runtime/errors.js'
import { selectAccountStatus } from './selectors.js'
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

function * openBrowser (startUrl) {
  const authBrowser = yield getContext('authBrowser')
  const requestCallback = signal => authBrowser.requestCallback({ startUrl, callbackUrl: APP_CALLBACK_URL, signal })
  try {
    return yield call(runWithAbortSignal, requestCallback)
  } catch (cause) {
    throw new AppError('The browser could not be opened', { code: SIGN_IN_ERROR_CODES.browserFailed, cause })
  }
}

/** Returns the callback's URL. Opening the browser again keeps `state`, so an earlier tab can still finish. */
function * authorizeInBrowser (startUrl) {
  yield call(assertConnected)
  yield put(accountActions.startBrowserAuthorization())
  const { url, restart } = yield race({
    url: call(openBrowser, `${startUrl}&via=browser`),
    restart: take(accountActions.startBrowserSignIn)
  })
  if (restart) return yield call(authorizeInBrowser, startUrl)
  if (!url) throw new AppError('The browser was closed without a callback', { code: SIGN_IN_ERROR_CODES.notApproved })
  yield put(accountActions.completeSignIn({ url }))
  return url
}

function * throwPageFailureCause ({ isRefused = false } = {}) {
  if (isRefused) throw new AppError('A sign-in page refused the web view', { code: SIGN_IN_ERROR_CODES.pageRefused })
  // iOS does not report which URL of a redirect chain failed, so a health request tells the backend from the catalogue.
  yield call(sendRequest, api.getHealth(), { maxRetryCount: 0 })
  throw new AppError('The authorization page failed to load', { code: SIGN_IN_ERROR_CODES.pageFailed })
}

/** Returns the callback's URL. */
function * authorizeInWebView (startUrl) {
  const { completeSignIn, reportPageFailure, startAuthorization, startBrowserSignIn } = accountActions
  yield put(startAuthorization({ startUrl, callbackUrl: `${yield getContext('backendUrl')}/auth/callback` }))
  const action = yield take([completeSignIn, reportPageFailure, startBrowserSignIn])
  if (startBrowserSignIn.match(action)) return yield call(authorizeInBrowser, startUrl)
  if (reportPageFailure.match(action)) yield call(throwPageFailureCause, action.payload)
  return action.payload.url
}

/** Returns `{ state, oauthToken, oauthVerifier }`. `state` is never stored, and never part of a callback. */
export function * requestApproval ({ usesBrowser }) {
  const createRandomId = yield getContext('createRandomId')
  const state = createRandomId()
  const startUrl = `${yield getContext('backendUrl')}/auth/start?state=${state}`
  const url = yield call(usesBrowser ? authorizeInBrowser : authorizeInWebView, startUrl)
  return { state, ...parseCallbackUrl(url) }
}

/** Android may end the app while the browser is in front. The callback then launches an app that lacks `state`. */
export function * reportInterruptedSignIn () {
  const launchUrl = yield call([yield getContext('authBrowser'), 'getLaunchUrl'])
  if (!launchUrl?.startsWith(APP_CALLBACK_URL)) return
  yield call(waitForState, state => selectAccountStatus(state) !== 'loading')
  const needsSignIn = ['signedOut', 'expired'].includes(yield select(selectAccountStatus))
  if (needsSignIn) yield put(accountActions.failSignIn({ errorCode: SIGN_IN_ERROR_CODES.appClosed }))
}
