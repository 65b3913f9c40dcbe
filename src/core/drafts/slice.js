// What the stored drafts do not record: failed background lookups, and the codes that the Scanner is showing.

import { createSlice } from '@reduxjs/toolkit'

export const { actions: draftActions, reducer: draftReducer } = createSlice({
  name: 'drafts',
  initialState: {
    /** The error code of each failed lookup, by code key. */
    lookupErrors: {},
    /** `{ codeKey, isProvisional }` of each open scan, by the id that its draft has or would have. */
    openScans: {}
  },
  reducers: {
    /** `{ code }`, `{ release }` or `{ text }`, with any other properties of a Draft. Reuses a draft that has it. */
    keepDraft () {},
    /** `{ id, text }` with any other properties of a Draft. Equal text does not make two drafts one. */
    createDraft () {},
    /** `{ id }` of the draft of which the user has a further copy. */
    duplicateDraft () {},
    /** `{ draftIds, changes }`, with the changes of applyDraftChanges. */
    editDrafts () {},
    /** `{ draftIds }` */
    removeDrafts () {},
    /** `{ drafts }` that were removed. */
    restoreDrafts () {},

    failLookup (state, { payload: { codeKey, errorCode } }) {
      state.lookupErrors[codeKey] = errorCode
    },
    retryLookups (state) {
      state.lookupErrors = {}
    },

    /** Reserves the lookup of a code for the Scanner. Its draft is not listed while it is provisional. */
    openScan (state, { payload: { id, codeKey } }) {
      state.openScans[id] = { codeKey, isProvisional: true }
    },
    listScan (state, { payload: { id } }) {
      state.openScans[id].isProvisional = false
    },
    closeScan (state, { payload: { id } }) {
      delete state.openScans[id]
    }
  }
})
