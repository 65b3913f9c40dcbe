// The diagnostics setting, which belongs to the device, and the measured storage use.

import { createSlice } from '@reduxjs/toolkit'

import { accountActions } from '#core/account/slice.js'

function applyDiagnosticsSetting (state, { payload: { isEnabled } }) {
  state.isDiagnosticsOn = isEnabled
}

export const { actions: settingsActions, reducer: settingsReducer } = createSlice({
  name: 'settings',
  initialState: { isDiagnosticsOn: false, storageUsage: null, hasMeasurementFailed: false },
  reducers: {
    setDiagnostics: applyDiagnosticsSetting,
    receiveDiagnosticsSetting: applyDiagnosticsSetting,
    /** Measures now, and after each change until closeStorageUsage. */
    openStorageUsage () {},
    closeStorageUsage () {},
    measureStorage () {},
    receiveStorageUsage (state, { payload }) {
      state.storageUsage = payload
      state.hasMeasurementFailed = false
    },
    failMeasurement (state) {
      state.storageUsage = null
      state.hasMeasurementFailed = true
    },
    clearCache () {}
  },
  extraReducers: builder => builder.addCase(accountActions.unloadAccount, state => {
    state.storageUsage = null
    state.hasMeasurementFailed = false
  })
})
