// The size of the account's prefetch queue on the backend, and the reasons to queue more.

import { createSlice } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'
import { syncActions } from '#core/sync/slice.js'

const initialState = {
  pendingCount: 0,
  estimatedRemainingSeconds: null,
  /** Each is the id of a release to check for missing or stale data, or null for every listed release. */
  dueChecks: []
}

function addDueChecks (state, { payload: { remove = {}, upsert = {} } }) {
  const writtenItems = upsert.recentWrites ? [...(upsert.collectionItems ?? []), ...(upsert.wantItems ?? [])] : []
  const damagedIds = [...(remove.detailStats ?? []), ...(remove.prices ?? [])]
  state.dueChecks.push(...writtenItems.map(item => item.releaseId), ...damagedIds)
}

export const { actions: prefetchActions, reducer: prefetchReducer } = createSlice({
  name: 'prefetch',
  initialState,
  reducers: {
    receiveQueueStatus (state, { payload }) {
      const { pendingCount, estimatedRemainingSeconds = state.estimatedRemainingSeconds } = payload
      state.pendingCount = pendingCount
      state.estimatedRemainingSeconds = pendingCount > 0 ? estimatedRemainingSeconds : null
    },
    finishChecks (state, { payload: { count } }) {
      state.dueChecks.splice(0, count)
    }
  },
  extraReducers: builder => builder
    .addCase(repositoryActions.receiveChanges, addDueChecks)
    .addCase(syncActions.finishSync, state => { state.dueChecks.push(null) })
})
