// The one folder write that is running, and its outcome for as long as a picker is open that shows it.

import { createSlice } from '@reduxjs/toolkit'

import { preferenceActions } from '#core/preferences/slice.js'

/**
 * @typedef {object} FolderWrite
 * @property {'create' | 'rename' | 'delete'} kind
 * @property {number} [folderId]
 * @property {string} name
 * @property {string[]} previousNames The names of the stored folders when the write started.
 *
 * @typedef {object} FolderOutcome
 * @property {'confirmed' | 'rejected' | 'unstored'} status 'unstored' is applied by the catalogue but not on disk.
 * @property {number} [folderId]
 * @property {string} [errorCode]
 * @property {string} [remoteName] With the errorCode nameMismatch, the name of the possible result.
 */

export const LAST_FOLDER_KEY = 'lastFolderId'

const createCommand = kind => ({ prepare: payload => ({ payload: { ...payload, kind } }), reducer () {} })

const slice = createSlice({
  name: 'folders',
  initialState: { runningWrite: null, isUnconfirmed: false, isPickerOpen: false, finishedWrite: null },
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
      ({ ...state, runningWrite: null, isUnconfirmed: false, finishedWrite: state.isPickerOpen ? payload : null }),
    dismissOutcome: state => ({ ...state, finishedWrite: null }),
    /** Until closePicker, an outcome is kept as `finishedWrite` instead of becoming a notification. */
    openPicker: state => ({ ...state, isPickerOpen: true }),
    closePicker: state => ({ ...state, isPickerOpen: false, finishedWrite: null })
  }
})

export const folderReducer = slice.reducer

export const folderActions = {
  ...slice.actions,
  rememberFolder: ({ folderId }) => preferenceActions.setPreference({ key: LAST_FOLDER_KEY, value: folderId })
}
