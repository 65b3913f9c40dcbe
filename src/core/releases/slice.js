// Open releases with their details and palettes, and the summaries of releases that are on neither list.

import { combineReducers, createSlice } from '@reduxjs/toolkit'

import { repositoryActions } from '#core/repository/actions.js'

const NEW_RELEASE = {
  referenceCount: 0, detail: null, master: null, palette: null, status: 'loading', hasReadStoredDetail: false
}

function updateOpenRelease (state, { payload: { releaseId, ...properties } }) {
  if (state[releaseId]) Object.assign(state[releaseId], properties)
}

const openReleaseSlice = createSlice({
  name: 'releases',
  initialState: {},
  reducers: {
    /** Counts references, because one release can be open twice in the screen stack. */
    openRelease (state, { payload: { releaseId } }) {
      state[releaseId] ??= { ...NEW_RELEASE }
      state[releaseId].referenceCount++
    },
    closeRelease (state, { payload: { releaseId } }) {
      if (state[releaseId] && --state[releaseId].referenceCount === 0) delete state[releaseId]
    },
    /** Loads whatever an open release lacks, without adding a reference. */
    reloadRelease () {},
    updateOpenRelease,
    lookUpSummaries () {},
    receiveCatalogueSummaries () {},
    shareRelease () {}
  },
  extraReducers: builder => builder.addCase(repositoryActions.receiveChanges, (state, { payload: { upsert } }) => {
    for (const detail of upsert?.details ?? []) updateOpenRelease(state, { payload: { releaseId: detail.id, detail } })
  })
})

export const releaseActions = openReleaseSlice.actions

function catalogueSummaryReducer (state = new Map(), action) {
  if (!releaseActions.receiveCatalogueSummaries.match(action)) return state
  const summaries = new Map(state)
  for (const summary of action.payload) summaries.set(summary.id, summary)
  return summaries
}

export const releaseReducer = combineReducers({
  openReleases: openReleaseSlice.reducer,
  catalogueSummaries: catalogueSummaryReducer
})
