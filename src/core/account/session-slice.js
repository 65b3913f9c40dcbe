// The backend sessions of this device: 'held' or 'abandoned', by the hash of the session token.

import { createSlice } from '@reduxjs/toolkit'

export const { actions: sessionActions, reducer: sessionReducer } = createSlice({
  name: 'sessions',
  initialState: {},
  reducers: {
    recordSession (state, { payload: { sessionTokenHash } }) {
      state[sessionTokenHash] ??= 'held'
    },
    abandonSession (state, { payload: { sessionTokenHash } }) {
      state[sessionTokenHash] = 'abandoned'
    },
    finishRevocation (state, { payload: { sessionTokenHash } }) {
      delete state[sessionTokenHash]
    }
  }
})
