// The further matches of each screen that has a query, by its `searchId`. A plain reducer: Immer would freeze the
// entries of every result.

import { createAction } from '@reduxjs/toolkit'

export const searchActions = {
  /** `{ searchId, views, pageCount }`. It replaces the search of that id, and follows the stored data until it ends. */
  startSearch: createAction('search/startSearch'),
  /** `{ searchId }` */
  endSearch: createAction('search/endSearch'),
  /** `{ searchId, result }` */
  receiveResult: createAction('search/receiveResult')
}

export function searchReducer (state = {}, action) {
  if (searchActions.receiveResult.match(action)) return { ...state, [action.payload.searchId]: action.payload.result }
  if (!searchActions.endSearch.match(action)) return state
  const { [action.payload.searchId]: endedResult, ...otherResults } = state
  return otherResults
}
