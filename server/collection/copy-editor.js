// Removes and edits copies. The catalogue addresses a copy by its folder, which the website can change or delete,
// so `not_found` is final only when a lookup by release confirms it.

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ApiError, ignoreNotFound } from '../shared/errors.js'

function hasRatingOrFolder ({ rating, folderId }) {
  return rating !== undefined || folderId !== undefined
}

/** An edit costs one call per field value, and one for rating and folder together. */
export function countEditCalls ({ fieldValues = [], ...changes }) {
  return fieldValues.length + Number(hasRatingOrFolder(changes))
}

export function createCopyEditor ({ collectionApi }) {
  /** Returns the copy's current folder, or every folder with items when the catalogue does not name it. */
  async function findCandidateFolderIds ({ context, copy: { instanceId, releaseId } }) {
    const copies = await collectionApi.fetchCopies({ context, releaseId })
    const currentCopy = copies.find(candidate => candidate.instanceId === instanceId)
    if (!currentCopy) throw new ApiError(ERROR_CODES.notFound, `instanceId=${instanceId} is not in the collection`)
    if (currentCopy.folderId !== null) return [currentCopy.folderId]
    const folders = await collectionApi.fetchFolders({ context })
    return folders.filter(folder => folder.id !== ALL_FOLDER_ID && folder.count > 0).map(folder => folder.id)
  }

  /** Runs `sendWrite({ context, copy, ...values })` and returns the copy with the folder in which it was found. */
  async function writeCopy ({ context, copy, sendWrite, values }) {
    const tryWrite = target => sendWrite({ context, copy: target, ...values }).then(() => target, ignoreNotFound)
    if (await tryWrite(copy)) return copy
    for (const folderId of await findCandidateFolderIds({ context, copy })) {
      const movedCopy = folderId !== copy.folderId && await tryWrite({ ...copy, folderId })
      if (movedCopy) return movedCopy
    }
    const message = `The catalogue lists instanceId=${copy.instanceId} but does not find it for a write`
    throw new ApiError(ERROR_CODES.catalogueRejected, message)
  }

  async function removeCopy ({ context, copy }) {
    await writeCopy({ context, copy, sendWrite: collectionApi.deleteCopy }).catch(ignoreNotFound)
  }

  /** Each call is safe to repeat after a failure. */
  async function editCopy ({ context, copy, changes: { rating, folderId, fieldValues = [] } }) {
    let currentCopy = copy
    for (const { fieldId, value } of fieldValues) {
      const values = { fieldId, value }
      currentCopy = await writeCopy({ context, copy: currentCopy, sendWrite: collectionApi.updateFieldValue, values })
    }
    if (hasRatingOrFolder({ rating, folderId })) {
      const values = { rating, targetFolderId: folderId }
      await writeCopy({ context, copy: currentCopy, sendWrite: collectionApi.updateCopy, values })
    }
  }

  return { removeCopy, editCopy }
}
