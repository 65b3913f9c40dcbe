// The cover progress that the image cache last reported.

import { createSlice } from '@reduxjs/toolkit'

export const { actions: imageActions, reducer: imageReducer } = createSlice({
  name: 'images',
  initialState: { savedCount: 0, totalCount: null, isDownloading: false, pauseReason: null },
  reducers: {
    // Assigning to the draft keeps the state's identity when no value changed.
    updateProgress (state, { payload }) {
      Object.assign(state, payload)
    }
  }
})
