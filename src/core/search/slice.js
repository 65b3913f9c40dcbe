// The track titles and runouts that local search has loaded. A plain reducer: Immer would freeze every line.

import { createAction } from '@reduxjs/toolkit'

export const searchActions = {
  loadTextIndex: createAction('search/loadTextIndex'),
  /** The payload is a Map from releaseId to { lineGroups, detailCachedAt }. */
  setTextLines: createAction('search/setTextLines')
}

export function searchReducer (state = { isRequested: false, textLines: new Map() }, action) {
  if (searchActions.loadTextIndex.match(action) && !state.isRequested) return { ...state, isRequested: true }
  return searchActions.setTextLines.match(action) ? { ...state, textLines: action.payload } : state
}
