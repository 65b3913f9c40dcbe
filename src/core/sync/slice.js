// The state and progress of the list sync, and the items that the user wrote while it ran.

import { createSlice } from '@reduxjs/toolkit'

import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { TABLES } from '#core/entities/tables.js'

const initialState = {
  syncState: 'idle',
  isUserRequested: false,
  errorCode: null,
  progress: {
    folderCount: null,
    collection: { loadedCount: 0, totalCount: null },
    wantlist: { loadedCount: 0, totalCount: null }
  },
  writtenIds: { collectionItems: [], wantItems: [] }
}

export const { actions: syncActions, reducer: syncReducer } = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** A running sync absorbs the request, and reads all pages if it has not started to. */
    requestSync (state) {
      state.isUserRequested = true
    },
    /** Starts the same run as a launch, which continues from the pages that a failed sync stored. */
    resumeSync () {},
    startSync: ({ isUserRequested }) => ({ ...initialState, syncState: 'syncing', isUserRequested }),
    updateProgress (state, { payload }) {
      Object.assign(state.progress, payload)
    },
    finishSync (state, { payload: { errorCode } }) {
      state.syncState = errorCode ? 'error' : 'idle'
      state.isUserRequested = false
      state.errorCode = errorCode
    }
  },
  extraReducers: builder => builder.addCase(pendingActionEvents.confirmAction, (state, { payload: { changes } }) => {
    if (state.syncState !== 'syncing') return
    const { upsert, remove } = changes
    for (const [tableName, ids] of Object.entries(state.writtenIds)) {
      const upsertedIds = upsert?.[tableName]?.map(record => record[TABLES[tableName].keyProperty])
      ids.push(...(upsertedIds ?? []), ...(remove[tableName] ?? []))
    }
  })
})
