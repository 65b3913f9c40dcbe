// The diagnostics setting, which belongs to the device, and the measured storage use.

import { createSlice } from '@reduxjs/toolkit'

import { accountActions } from '#core/account/slice.js'

function applyDiagnosticsSetting (state, { payload: { isEnabled } }) {
  state.isDiagnosticsOn = isEnabled
}

export const { actions: settingsActions, reducer: settingsReducer } = createSlice({
  name: 'settings',
  initialState: { isDiagnosticsOn: false, storageUsage: null },
  reducers: {
    setDiagnostics: applyDiagnosticsSetting,
    receiveDiagnosticsSetting: applyDiagnosticsSetting,
    measureStorage () {},
    receiveStorageUsage (state, { payload }) {
      state.storageUsage = payload
    },
    clearCache () {}
  },
  extraReducers: builder => builder.addCase(accountActions.unloadAccount, state => {
    state.storageUsage = null
  })
})
