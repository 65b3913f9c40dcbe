// The account's small persisted values, by key.

import { createSlice } from '@reduxjs/toolkit'

export const { actions: preferenceActions, reducer: preferenceReducer } = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    /** Takes effect immediately and is stored afterwards. */
    setPreference (state, { payload: { key, value } }) {
      state[key] = value
    },
    receiveStoredValues (state, { payload }) {
      Object.assign(state, payload)
    }
  }
})
