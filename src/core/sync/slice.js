// The state and progress of the list sync, and the items that the user wrote while it ran.

import { createSlice } from '@reduxjs/toolkit'

import { KEY_PROPERTY_BY_TABLE } from '#core/entities/tables.js'
import { repositoryActions } from '#core/repository/actions.js'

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
  extraReducers: builder => builder.addCase(repositoryActions.receiveChanges, (state, { payload: { confirmedAction, upsert, remove } }) => {
    if (!confirmedAction || state.syncState !== 'syncing') return
    for (const [tableName, ids] of Object.entries(state.writtenIds)) {
      const upsertedIds = upsert?.[tableName]?.map(record => record[KEY_PROPERTY_BY_TABLE[tableName]])
      ids.push(...(upsertedIds ?? []), ...(remove[tableName] ?? []))
    }
  })
})
