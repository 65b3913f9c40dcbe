import { selectAccountStatus } from '#core/account/selectors.js'

export const selectIsConnected = state => state.connection.isConnected
export const selectIsMetered = state => state.connection.isMetered
export const selectIsForeground = state => state.connection.isForeground
export const selectIsReachable = state => state.connection.isReachable
export const selectBusyUntilMs = state => state.connection.busyUntilMs

export function selectConnectionStatus (state) {
  if (!selectIsConnected(state)) return 'offline'
  if (!selectIsReachable(state)) return 'unreachable'
  return selectBusyUntilMs(state) === null ? 'online' : 'busy'
}

/** Writes stay enabled while the catalogue is busy: the backend reserves tokens for them, and a 429 is retried. */
export const selectCanWrite = state => selectAccountStatus(state) === 'signedIn' && selectIsConnected(state) && selectIsReachable(state)

export const selectCanRunBackgroundRequests = state => selectCanWrite(state) && selectIsForeground(state)
