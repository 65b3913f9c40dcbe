// The account's status, and what it permits together with the connection.

import { selectIsConnected, selectIsForeground, selectIsReachable } from '#core/api/selectors.js'
import { isSignInRunning } from './slice.js'

export const selectAccountStatus = state => state.account.status
export const selectSignIn = state => state.account.signIn
export const selectIsSigningIn = state => isSignInRunning(selectSignIn(state))

/** Writes stay enabled while the catalogue is busy: the backend reserves tokens for them, and a 429 is retried. */
export function selectCanWrite (state) {
  return selectAccountStatus(state) === 'signedIn' && selectIsConnected(state) && selectIsReachable(state)
}

export const selectCanRunBackgroundRequests = state => selectCanWrite(state) && selectIsForeground(state)
