// The backup commands, and the state of the last one.

import { createSlice } from '@reduxjs/toolkit'

export const { actions: backupActions, reducer: backupReducer } = createSlice({
  name: 'backup',
  /** `operation` is 'save' or 'restore'. `outcome` is `{ errorCode }`, a restore's RestoreCounts, or `{}`. */
  initialState: { operation: null, isRunning: false, outcome: null },
  reducers: {
    saveBackup () {},
    restoreBackup () {},
    startOperation: (state, { payload: { operation } }) => ({ operation, isRunning: true, outcome: null }),
    finishOperation: ({ operation }, { payload: { outcome } }) => ({ operation, isRunning: false, outcome }),
    dismissOutcome (state) {
      state.outcome = null
    }
  }
})
