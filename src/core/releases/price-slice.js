// The status of on-demand price requests, by release id. The prices themselves are a repository table.

import { createSlice } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'

export const { actions: priceActions, reducer: priceReducer } = createSlice({
  name: 'prices',
  initialState: { requestStatuses: {} },
  reducers: {
    loadPrice () {},
    startPriceRequest (state, { payload: { releaseId } }) {
      state.requestStatuses[releaseId] = 'loading'
    },
    finishPriceRequest (state, { payload: { releaseId } }) {
      delete state.requestStatuses[releaseId]
    },
    failPriceRequest (state, { payload: { releaseId } }) {
      state.requestStatuses[releaseId] = 'failed'
    }
  },
  extraReducers: builder => builder.addCase(repositoryActions.receiveChanges, (state, { payload: { upsert } }) => {
    for (const [releaseId, status] of Object.entries(state.requestStatuses)) {
      if (status === 'failed' && upsert?.prices?.some(price => price.releaseId === Number(releaseId))) delete state.requestStatuses[releaseId]
    }
  })
})
