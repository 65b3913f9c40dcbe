// The size of the account's prefetch queue on the backend, and added releases that are not yet queued.

import { createSlice } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'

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
  extraReducers: builder => builder.addCase(repositoryActions.receiveChanges, (state, { payload: { upsert } }) => {
    if (!upsert?.recentWrites) return
    const writtenItems = [...(upsert.collectionItems ?? []), ...(upsert.wantItems ?? [])]
    state.addedReleaseIds.push(...writtenItems.map(item => item.releaseId))
  })
})
