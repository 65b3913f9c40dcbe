// Creates, renames and deletes folders. What the catalogue does with a duplicate name or a folder that has items is
// not known, so each write checks the current folders first, under the account's lock. Each is safe to repeat.

import { ERROR_CODES, REJECTION_CODES } from '@sleevecase/common/error-codes.js'
import { findFolderByName, isPermanentFolder } from '@sleevecase/common/folders.js'
import { MAX_APPLY_DELAY_MS } from '../catalogue/collection-api.js'
import { ApiError, ignoreNotFound } from '../shared/errors.js'

/** The read of the folders, and the write. */
export const FOLDER_CALL_COUNT = 2

function createNameTakenError (folder) {
  return new ApiError(ERROR_CODES.folderNameTaken, `folderId=${folder.id} already has this name`)
}

export function createFolderEditor ({ clock, writeLocks, folderAttempts, collectionApi }) {
  function runWithFolders (context, runWrite) {
    return writeLocks.runExclusively({ context, lockName: 'folders' }, async () => {
      const readStartMs = clock.now()
      return runWrite({ folders: await collectionApi.fetchFolders({ context }), readStartMs })
    })
  }

  async function assertNoPendingAttempt ({ attempt, readStartMs }) {
    const unresolvedAt = await folderAttempts.readUnresolvedTime(attempt)
    const retryAfterMs = unresolvedAt ? unresolvedAt.getTime() + MAX_APPLY_DELAY_MS - readStartMs : 0
    if (retryAfterMs <= 0) return
    const message = 'An earlier creation of a folder with this name may still be applied'
    throw new ApiError(ERROR_CODES.catalogueUnavailable, message, { retryAfterMs })
  }

  async function postFolder ({ attempt, readStartMs }) {
    await assertNoPendingAttempt({ attempt, readStartMs })
    await folderAttempts.markAsUnresolved(attempt)
    try {
      return await collectionApi.createFolder(attempt)
    } catch (error) {
      if (REJECTION_CODES.includes(error.code)) await folderAttempts.markAsResolved(attempt)
      else await folderAttempts.markAsUnresolved(attempt)
      throw error
    }
  }

  /** Resolves to `{ folder, isNew }`. A folder of the user's that already has `name` is the result. */
  function createFolder ({ context, name }) {
    return runWithFolders(context, async ({ folders, readStartMs }) => {
      const attempt = { context, name }
      const existingFolder = findFolderByName({ folders, name })
      if (isPermanentFolder(existingFolder?.id)) throw createNameTakenError(existingFolder)
      const folder = existingFolder ?? await postFolder({ attempt, readStartMs })
      await folderAttempts.markAsResolved(attempt)
      return { folder, isNew: !existingFolder }
    })
  }

  function renameFolder ({ context, folderId, name }) {
    return runWithFolders(context, ({ folders }) => {
      const folder = folders.find(({ id }) => id === folderId)
      if (!folder) throw new ApiError(ERROR_CODES.notFound, `folderId=${folderId} does not exist`)
      if (folder.name === name) return folder
      const conflictingFolder = findFolderByName({ folders: folders.filter(other => other !== folder), name })
      if (conflictingFolder) throw createNameTakenError(conflictingFolder)
      return collectionApi.renameFolder({ context, folderId, name })
    })
  }

  function deleteFolder ({ context, folderId }) {
    return runWithFolders(context, async ({ folders }) => {
      const folder = folders.find(({ id }) => id === folderId)
      if (!folder) return
      if (folder.count > 0) {
        throw new ApiError(ERROR_CODES.folderNotEmpty, `folderId=${folderId} is not empty: count=${folder.count}`)
      }
      await collectionApi.deleteFolder({ context, folderId }).catch(ignoreNotFound)
    })
  }

  return { createFolder, renameFolder, deleteFolder }
}
