// The state of the connection to the backend.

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
