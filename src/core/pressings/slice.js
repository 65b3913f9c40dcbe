// The masters whose pressings are open.

import { createSlice } from '@reduxjs/toolkit'

export const NEW_MASTER = {
  referenceCount: 0,
  /** MasterVersions */
  record: null,
  /** 'loading', 'ready' or 'failed'. With each of them, `record` can hold stored or partial lists. */
  status: 'loading',
  errorCode: null,
  /** 'api' while `status` is that of the user's request for newer versions. */
  source: undefined
}

export const { actions: pressingActions, reducer: pressingReducer } = createSlice({
  name: 'pressings',
  initialState: {},
  reducers: {
    /** Counts references, because one master can be open twice in the screen stack. */
    openMaster (state, { payload: { masterId } }) {
      state[masterId] ??= { ...NEW_MASTER }
      state[masterId].referenceCount++
    },
    closeMaster (state, { payload: { masterId } }) {
      if (state[masterId] && --state[masterId].referenceCount === 0) delete state[masterId]
    },
    /** `{ masterId, source? }`. With the source 'api', it asks the catalogue although the mirror has the master. */
    loadVersions () {},
    updateMaster (state, { payload: { masterId, ...properties } }) {
      // Immer does not traverse a frozen object, and a record can hold 1,500 versions.
      Object.freeze(properties.record)
      if (state[masterId]) Object.assign(state[masterId], properties)
    }
  }
})
