// The commands of bulk writes, and what the current runs have done. What remains to do is in the pending actions.

import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit'

import { connectionActions } from '#core/api/slice.js'

/** At the catalogue's rate limit, this many writes take over an hour and a half. */
export const MAX_BULK_ACTION_COUNT = 5000

/** The backend spaces calls of list priority by this much, once its short burst is spent. */
export const MIN_CALL_INTERVAL_MS = 1170

const SAMPLE_WEIGHT = 0.05

export const bulkActions = {
  editCopies: createAction('bulkWrites/editCopies'),
  removeCopies: createAction('bulkWrites/removeCopies'),
  editWants: createAction('bulkWrites/editWants'),
  removeWants: createAction('bulkWrites/removeWants'),
  addDrafts: createAction('bulkWrites/addDrafts'),
  /** `{ ids }` of failed actions. */
  retryActions: createAction('bulkWrites/retryActions'),
  /** The payload has an `errorCode` unless the user stops the runs. */
  stopRuns: createAction('bulkWrites/stopRuns'),
  resumeStoppedRun: createAction('bulkWrites/resumeStoppedRun'),
  discardStoppedRun: createAction('bulkWrites/discardStoppedRun'),
  dismissSummary: createAction('bulkWrites/dismissSummary')
}

const initialState = {
  /** The BulkRuns that share the progress and the summary. */
  runs: [],
  savedCount: 0,
  unchangedCount: 0,
  consecutiveFailureCount: 0,
  consecutiveBusyCount: 0,
  isStopped: false,
  stopErrorCode: null,
  callCount: 0,
  /** A moving average. */
  callIntervalMs: MIN_CALL_INTERVAL_MS,
  lastStepTimeMs: null
}

// The time across one of these says nothing about the rate.
const isInterruption =
  isAnyOf(connectionActions.setNetworkState, connectionActions.setAppState, connectionActions.setReachability)

export const { actions: bulkEvents, reducer: bulkReducer } = createSlice({
  name: 'bulkWrites',
  initialState,
  reducers: {
    startRun (state, { payload: { run, unchangedCount = 0 } }) {
      state.runs.push(run)
      state.unchangedCount += unchangedCount
      Object.assign(state, { isStopped: false, stopErrorCode: null, consecutiveFailureCount: 0, lastStepTimeMs: null })
    },
    recordStep (state, { payload: { callCount, timeMs } }) {
      if (state.lastStepTimeMs !== null) {
        const excessMs = timeMs - state.lastStepTimeMs - callCount * state.callIntervalMs
        state.callIntervalMs += SAMPLE_WEIGHT * excessMs
      }
      state.callCount += callCount
      state.lastStepTimeMs = timeMs
      state.consecutiveBusyCount = 0
    },
    recordSuccess (state) {
      state.savedCount++
      state.consecutiveFailureCount = 0
    },
    recordFailure (state) {
      state.consecutiveFailureCount++
    },
    recordBusyResponse (state) {
      state.consecutiveBusyCount++
    }
  },
  extraReducers: builder => builder
    .addCase(bulkActions.dismissSummary, () => initialState)
    .addCase(bulkActions.stopRuns, (state, { payload }) => {
      state.isStopped = true
      state.stopErrorCode = payload?.errorCode ?? null
    })
    .addMatcher(isInterruption, state => { state.lastStepTimeMs = null })
})
