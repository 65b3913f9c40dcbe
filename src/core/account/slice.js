// The account's lifecycle status and the state of a sign-in attempt.

import { createSlice } from '@reduxjs/toolkit'

import { connectionActions } from '#core/api/slice.js'

const createSignInState = status => ({ status, startUrl: null, callbackUrl: null })

export const { actions: accountActions, reducer: accountReducer } = createSlice({
  name: 'account',
  initialState: { status: 'loading', signIn: createSignInState('idle') },
  reducers: {
    startSignIn () {},
    startAuthorization (state, { payload: { startUrl, callbackUrl } }) {
      state.signIn = { status: 'authorizing', startUrl, callbackUrl }
    },
    completeSignIn (state) {
      if (state.signIn.status === 'authorizing') state.signIn = createSignInState('exchanging')
    },
    cancelSignIn (state) {
      if (state.signIn.status !== 'idle') state.signIn = createSignInState('failed')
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
