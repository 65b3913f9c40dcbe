// The account's lifecycle status and the state of a sign-in attempt.

import { createSlice } from '@reduxjs/toolkit'

import { connectionActions } from '#core/api/slice.js'

/** Causes of a failed sign-in, in addition to those of a failed request. */
export const SIGN_IN_ERROR_CODES = Object.freeze({
  notApproved: 'notApproved',
  pageFailed: 'pageFailed',
  pageRefused: 'pageRefused',
  browserFailed: 'browserFailed',
  appClosed: 'appClosed'
})

const AUTHORIZING_STATUSES = ['authorizing', 'authorizingInBrowser']

function createSignInState (status, values) {
  return { status, startUrl: null, callbackUrl: null, errorCode: null, username: null, ...values }
}

export const isSignInRunning = ({ status }) => status !== 'idle' && status !== 'failed'

export const { actions: accountActions, reducer: accountReducer } = createSlice({
  name: 'account',
  initialState: { status: 'loading', signIn: createSignInState('idle') },
  reducers: {
    startSignIn () {},
    startBrowserSignIn () {},
    startAuthorization (state, { payload: { startUrl, callbackUrl } }) {
      state.signIn = createSignInState('authorizing', { startUrl, callbackUrl })
    },
    startBrowserAuthorization (state) {
      state.signIn = createSignInState('authorizingInBrowser')
    },
    completeSignIn (state) {
      if (AUTHORIZING_STATUSES.includes(state.signIn.status)) state.signIn = createSignInState('exchanging')
    },
    /** Optionally takes `{ isRefused }`. */
    reportPageFailure (state) {
      if (state.signIn.status === 'authorizing') state.signIn = createSignInState('diagnosing')
    },
    failSignIn (state, { payload: { errorCode } }) {
      state.signIn = createSignInState('failed', { errorCode })
    },
    cancelSignIn (state) {
      if (!isSignInRunning(state.signIn)) return
      state.signIn = createSignInState('failed', { errorCode: SIGN_IN_ERROR_CODES.notApproved })
    },
    /** `username` is that of the new account. */
    requestAccountSwitch (state, { payload: { username } }) {
      state.signIn = createSignInState('confirmingSwitch', { username })
    },
    confirmAccountSwitch () {},
    declineAccountSwitch (state) {
      state.signIn = createSignInState('idle')
    },
    signOut () {},
    retryLaunch () {},
    /** The root reducer resets all account state on this action. */
    unloadAccount (state, { payload: { status } }) {
      state.status = status
    },
    finishLaunch (state, { payload: { hasSession } }) {
      state.status = hasSession ? 'signedIn' : 'expired'
    }
  },
  extraReducers: builder => builder.addCase(connectionActions.reportSessionExpiry, state => {
    if (state.status === 'signedIn') state.status = 'expired'
  })
})
