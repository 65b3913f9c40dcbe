// Why a folder name is refused, and whether a list of folders shows a write.

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { findFolderByName, isFolderNameTooLong, isPermanentFolder } from '@sleevecase/common/folders.js'

/** Codes that originate on the device, beside the backend's folderNameTaken and folderNotEmpty. */
export const FOLDER_ERROR_CODES = Object.freeze({
  blankName: 'blankName',
  longName: 'longName',
  reservedName: 'reservedName',
  notSynced: 'notSynced',
  referenced: 'referenced',
  notApplied: 'notApplied',
  nameMismatch: 'nameMismatch'
})

const VIRTUAL_FOLDERS = [{ id: ALL_FOLDER_ID, name: 'All' }]

/** `name` is normalized. `folderId` is the folder that is renamed, if any. Returns null for a valid name. */
export function getNameErrorCode ({ folders, folderId, name }) {
  if (name === '') return FOLDER_ERROR_CODES.blankName
  if (isFolderNameTooLong(name)) return FOLDER_ERROR_CODES.longName
  if (findFolderByName({ folders: VIRTUAL_FOLDERS, name })) return FOLDER_ERROR_CODES.reservedName
  const otherFolders = folders.filter(folder => folder.id !== folderId)
  return findFolderByName({ folders: otherFolders, name }) ? ERROR_CODES.folderNameTaken : null
}

/** Returns the folder that `write` results in, or undefined if `folders` lack it. A deleted one has only its id. */
export function findWriteResult ({ folders, write: { kind, folderId, name } }) {
  if (kind === 'create') return findFolderByName({ folders, name })
  const folder = folders.find(({ id }) => id === folderId)
  if (kind === 'rename') return folder?.name === name ? folder : undefined
  return folder ? undefined : { id: folderId }
}

/** Returns a folder that is the result of `write` if the catalogue has altered the name, for example by truncation. */
export function findPossibleResult ({ folders, write: { kind, folderId, previousNames } }) {
  const canBeTarget = id => kind === 'create' ? !isPermanentFolder(id) : kind === 'rename' && id === folderId
  return folders.find(({ id, name }) => canBeTarget(id) && !previousNames.includes(name))
}
