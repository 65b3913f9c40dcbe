// The size of the account's prefetch queue on the backend, and added releases that are not yet queued.

import { createSlice } from '@reduxjs/toolkit'

import { pendingActionEvents } from '#core/entities/pending-action-slice.js'

export const { actions: prefetchActions, reducer: prefetchReducer } = createSlice({
  name: 'prefetch',
  initialState: { pendingCount: 0, estimatedRemainingSeconds: null, addedReleaseIds: [] },
  reducers: {
    receiveQueueStatus (state, { payload }) {
      const { pendingCount, estimatedRemainingSeconds = state.estimatedRemainingSeconds } = payload
      state.pendingCount = pendingCount
      state.estimatedRemainingSeconds = pendingCount > 0 ? estimatedRemainingSeconds : null
    },
    acknowledgeAddedReleases (state, { payload: { count } }) {
      state.addedReleaseIds.splice(0, count)
    }
  },
  extraReducers: builder => builder.addCase(pendingActionEvents.confirmAction, (state, { payload: { action } }) => {
    if (['addCollection', 'addWant'].includes(action.kind)) state.addedReleaseIds.push(action.releaseId)
  })
})
