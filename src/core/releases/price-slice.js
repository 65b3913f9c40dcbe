// The status of on-demand price requests, by release id. The prices themselves are a repository table.

import { createSlice } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'

function clearAnsweredFailures ({ requestStatuses }, { payload: { upsert } }) {
  for (const [releaseId, status] of Object.entries(requestStatuses)) {
    const isAnswered = status === 'failed' && upsert?.prices?.some(price => price.releaseId === Number(releaseId))
    if (isAnswered) delete requestStatuses[releaseId]
  }
}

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
  extraReducers: builder => builder.addCase(repositoryActions.receiveChanges, clearAnsweredFailures)
})
