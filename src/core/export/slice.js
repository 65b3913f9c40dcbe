// The export commands, and whether one is running.

import { createSlice } from '@reduxjs/toolkit'

export const { actions: exportActions, reducer: exportReducer } = createSlice({
  name: 'export',
  initialState: { isRunning: false },
  reducers: {
    /** Takes `{ listType }`. */
    exportList () {},
    shareWantlist () {},
    /** Takes `{ folderId, partNumber, ownerName }`. */
    shareReport () {},
    cancelExport () {},
    setRunning (state, { payload: { isRunning } }) {
      state.isRunning = isRunning
    }
  }
})
