// The results of the credit queries of open screens.

import { createSlice } from '@reduxjs/toolkit'

export const { actions: artistActions, reducer: artistReducer } = createSlice({
  name: 'artists',
  initialState: { creditResults: {} },
  reducers: {
    /** `{ queryId, queryType, parameters }`. The query runs again whenever the lists or the stored details change. */
    startCreditQuery () {},
    receiveCreditResult (state, { payload: { queryId, result } }) {
      state.creditResults[queryId] = result
    },
    endCreditQuery (state, { payload: { queryId } }) {
      delete state.creditResults[queryId]
    }
  }
})
