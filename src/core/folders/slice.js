// The one folder write that is running, and its outcome for as long as a form is open that shows it.

import { createSlice } from '@reduxjs/toolkit'

import { preferenceActions } from '#core/preferences/slice.js'

/**
 * @typedef {{ kind: 'create' | 'rename' | 'delete', folderId?: number, name?: string }} FolderWrite
 * @typedef {{ status: 'confirmed' | 'rejected' | 'unstored', folderId?: number, errorCode?: string }} FolderOutcome
 *   'unstored' means that the catalogue has applied the write and the phone's storage has failed.
 */

export const LAST_FOLDER_KEY = 'lastFolderId'

const createCommand = kind => ({ prepare: payload => ({ payload: { ...payload, kind } }), reducer () {} })

const slice = createSlice({
  name: 'folders',
  initialState: { runningWrite: null, isUnconfirmed: false, isFormOpen: false, finishedWrite: null },
  reducers: {
    /** `{ name }`. A folder that has the name already is the result, at no request. */
    createFolder: createCommand('create'),
    /** `{ folderId, name }` */
    renameFolder: createCommand('rename'),
    /** `{ folderId }` */
    deleteFolder: createCommand('delete'),
    startWrite: (state, { payload }) => ({ ...state, runningWrite: payload, finishedWrite: null }),
    startChecks: state => ({ ...state, isUnconfirmed: true }),
    /** The payload is the FolderWrite merged with its FolderOutcome. */
    finishWrite: (state, { payload }) =>
      ({ ...state, runningWrite: null, isUnconfirmed: false, finishedWrite: state.isFormOpen ? payload : null }),
    dismissOutcome: state => ({ ...state, finishedWrite: null }),
    /** Until closeForm, an outcome is kept as `finishedWrite` instead of becoming a notification. */
    openForm: state => ({ ...state, isFormOpen: true }),
    closeForm: state => ({ ...state, isFormOpen: false, finishedWrite: null })
  }
})

export const folderReducer = slice.reducer

export const folderActions = {
  ...slice.actions,
  rememberFolder: ({ folderId }) => preferenceActions.setPreference({ key: LAST_FOLDER_KEY, value: folderId })
}
