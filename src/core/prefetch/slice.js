// The size of the account's prefetch queue on the backend, the running lookups, and the reasons to queue more.

import { createSlice } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'
import { syncActions } from '#core/sync/slice.js'

const initialState = {
  pendingCount: 0,
  /** The pending jobs that are not refreshes. The estimate covers only these. */
  missingCount: 0,
  estimatedRemainingSeconds: null,
  runningLookups: { detail: false, master: false },
  /** Each is the id of a release to check for missing or stale data, or null for every listed release. */
  dueChecks: []
}

function addDueChecks (state, { payload: { remove = {}, upsert = {} } }) {
  const writtenItems = upsert.recentWrites ? [...(upsert.collectionItems ?? []), ...(upsert.wantItems ?? [])] : []
  const unlistedIds = upsert.recentWrites ? remove.summaries ?? [] : []
  const damagedIds = [...(remove.detailStats ?? []), ...(remove.prices ?? [])]
  state.dueChecks.push(...writtenItems.map(item => item.releaseId), ...unlistedIds, ...damagedIds)
}

export const { actions: prefetchActions, reducer: prefetchReducer } = createSlice({
  name: 'prefetch',
  initialState,
  reducers: {
    receiveQueueStatus (state, { payload }) {
      const { pendingCount, missingCount, estimatedRemainingSeconds = state.estimatedRemainingSeconds } = payload
      state.pendingCount = pendingCount
      state.missingCount = missingCount
      state.estimatedRemainingSeconds = missingCount > 0 ? estimatedRemainingSeconds : null
    },
    setLookupState (state, { payload: { resourceType, isRunning } }) {
      state.runningLookups[resourceType] = isRunning
    },
    finishChecks (state, { payload: { count } }) {
      state.dueChecks.splice(0, count)
    }
  },
  extraReducers: builder => builder
    .addCase(repositoryActions.receiveChanges, addDueChecks)
    .addCase(syncActions.finishSync, state => { state.dueChecks.push(null) })
})
