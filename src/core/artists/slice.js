// The credit queries and the discographies of open screens, each under the `queryId` of its component.

import { createSlice } from '@reduxjs/toolkit'

export const NEW_CREDIT_QUERY = { result: null, hasFailed: false }

export const NEW_DISCOGRAPHY = {
  /** 'loading', 'ready' or 'failed', of the page after `loadedPageCount`. */
  status: 'loading',
  errorCode: null,
  /** A partial summary of the main release of each of the artist's own albums. */
  albums: [],
  loadedPageCount: 0,
  hasMore: true
}

export const { actions: artistActions, reducer: artistReducer } = createSlice({
  name: 'artists',
  initialState: { creditQueries: {}, discographies: {} },
  reducers: {
    /** `{ queryId, queryType, parameters }`. The query runs again whenever the lists or the stored details change. */
    startCreditQuery () {},
    /** Without a `result`, the query has failed and keeps its previous one. */
    receiveCreditResult (state, { payload: { queryId, result } }) {
      const query = state.creditQueries[queryId] ??= { ...NEW_CREDIT_QUERY }
      query.hasFailed = result === undefined
      if (!query.hasFailed) query.result = result
    },
    endCreditQuery (state, { payload: { queryId } }) {
      delete state.creditQueries[queryId]
    },
    /** `{ queryId, artistId }` */
    openDiscography (state, { payload: { queryId } }) {
      state.discographies[queryId] = NEW_DISCOGRAPHY
    },
    /** `{ queryId }`. It also repeats a failed request. */
    loadNextPage () {},
    updateDiscography (state, { payload: { queryId, ...properties } }) {
      if (state.discographies[queryId]) Object.assign(state.discographies[queryId], properties)
    },
    closeDiscography (state, { payload: { queryId } }) {
      delete state.discographies[queryId]
    }
  }
})
