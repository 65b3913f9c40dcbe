// The state of folder writes, the folder that an add proposes, and whether a folder can be deleted.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { selectFolders, selectPendingActions } from '#core/entities/list-selectors.js'
import { selectDrafts, selectHasSynced, selectStoredTables } from '#core/entities/selectors.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { FOLDER_ERROR_CODES } from './rules.js'
import { LAST_FOLDER_KEY } from './slice.js'

export const selectFolderWrites = state => state.folders

export const selectHasFolder = (state, folderId) => selectStoredTables(state).folders.has(folderId)

/** The folder of the last add, or Uncategorized when there was none or it has been deleted. */
export function selectLastFolderId (state) {
  const folderId = selectPreference(state, LAST_FOLDER_KEY)
  return selectHasFolder(state, folderId) ? folderId : UNCATEGORIZED_FOLDER_ID
}

function selectIsFolderReferenced (state, folderId) {
  const isSourceOrTarget = action => action.folderId === folderId || action.changes?.folderId === folderId
  const isKeptInFolder = draft => draft.isKept && draft.folderId === folderId
  return selectPendingActions(state).some(isSourceOrTarget) || [...selectDrafts(state).values()].some(isKeptInFolder)
}

/** Returns the code of what prevents the deletion of a folder, or null. */
export function selectDeletionErrorCode (state, folderId) {
  if (selectFolders(state).some(({ id, count }) => id === folderId && count > 0)) return ERROR_CODES.folderNotEmpty
  if (!selectHasSynced(state)) return FOLDER_ERROR_CODES.notSynced
  return selectIsFolderReferenced(state, folderId) ? FOLDER_ERROR_CODES.referenced : null
}
