// The state and progress of the list sync.

import { createSlice } from '@reduxjs/toolkit'

const initialState = {
  syncState: 'idle',
  isUserRequested: false,
  errorCode: null,
  progress: {
    folderCount: null,
    collection: { loadedCount: 0, totalCount: null },
    wantlist: { loadedCount: 0, totalCount: null }
  }
}

export const { actions: syncActions, reducer: syncReducer } = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** Makes a sync read all pages, now or as soon as it can. */
    requestSync (state) {
      state.isUserRequested = true
    },
    /** Starts the same run as a launch, which continues from the pages that a failed sync stored. */
    resumeSync () {},
    startSync: ({ isUserRequested }) => ({ ...initialState, syncState: 'syncing', isUserRequested }),
    updateProgress (state, { payload }) {
      Object.assign(state.progress, payload)
    },
    /** `{ readTimeMs }`: both lists are stored as pages showed them from that time on. */
    finishListRead () {},
    finishSync (state, { payload: { errorCode } }) {
      state.syncState = errorCode ? 'error' : 'idle'
      state.isUserRequested = false
      state.errorCode = errorCode
    }
  }
})
