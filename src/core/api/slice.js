// The device's network and foreground state, and what recent requests showed about the backend.

import { createSlice } from '@reduxjs/toolkit'

export const { actions: connectionActions, reducer: connectionReducer } = createSlice({
  name: 'connection',
  // The connection counts as metered until the device reports otherwise.
  initialState: { isConnected: true, isMetered: true, isForeground: true, isReachable: true, busyUntilMs: null },
  reducers: {
    setNetworkState (state, { payload: { isConnected, isMetered } }) {
      if (isConnected && !state.isConnected) state.isReachable = true
      state.isConnected = isConnected
      state.isMetered = isMetered
    },
    setAppState (state, { payload: { isForeground } }) {
      state.isForeground = isForeground
    },
    setReachability (state, { payload: { isReachable } }) {
      state.isReachable = isReachable
    },
    startBusyPeriod (state, { payload: { untilMs } }) {
      state.busyUntilMs = Math.max(state.busyUntilMs ?? 0, untilMs)
    },
    endBusyPeriod (state) {
      state.busyUntilMs = null
    },
    reportFailedHealthCheck () {},
    /** The backend answered 401 to the current session token. */
    reportSessionExpiry () {}
  }
})

/** After one of these, the connection explains a failed request, which is therefore worth repeating. */
export const OUTAGE_ACTIONS = [connectionActions.setNetworkState, connectionActions.reportFailedHealthCheck]
