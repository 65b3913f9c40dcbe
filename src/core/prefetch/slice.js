// The size of the account's prefetch queue on the backend, and added releases that are not yet queued.

import { createSlice } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'

export const { actions: prefetchActions, reducer: prefetchReducer } = createSlice({
  name: 'prefetch',
  initialState: { pendingCount: 0, estimatedRemainingSeconds: null, addedReleaseIds: [] },
  reducers: {
    receiveQueueStatus (state, { payload: { pendingCount, estimatedRemainingSeconds = state.estimatedRemainingSeconds } }) {
      state.pendingCount = pendingCount
      state.estimatedRemainingSeconds = pendingCount > 0 ? estimatedRemainingSeconds : null
    },
    acknowledgeAddedReleases (state, { payload: { count } }) {
      state.addedReleaseIds.splice(0, count)
    }
  },
  extraReducers: builder => builder.addCase(repositoryActions.receiveChanges, (state, { payload: { confirmedAction } }) => {
    if (['addCollection', 'addWant'].includes(confirmedAction?.kind)) state.addedReleaseIds.push(confirmedAction.releaseId)
  })
})
