// Checks of folder writes and their errors. None of them writes to a folder that the account already had.

import assert from 'node:assert/strict'
import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_FOLDER_NAME_LENGTH } from '@sleevecase/common/limits.js'
import { addCopy, createText, readCopy } from './steps.js'

const NOT_FOUND = { code: ERROR_CODES.notFound }
// The backend would take a 404 to a DELETE for success.
const REFUSAL = { code: /^(catalogue_rejected|forbidden)$/ }

async function readFolder ({ collectionApi }, folderId) {
  return (await collectionApi.fetchFolders()).find(folder => folder.id === folderId)
}

export const FOLDER_CHECKS = {
  async 'the list shows a create and a rename at once, with a name of MAX_FOLDER_NAME_LENGTH' (session) {
    const { collectionApi } = session
    const name = createText(MAX_FOLDER_NAME_LENGTH)
    const { id: folderId } = await collectionApi.createFolder({ name })
    assert.deepEqual(await readFolder(session, folderId), { id: folderId, name, count: 0 })
    await collectionApi.renameFolder({ folderId, name: 'Sleevecase 🎷' })
    assert.equal((await readFolder(session, folderId)).name, 'Sleevecase 🎷')
  },

  async 'a duplicate name gives a folder or a refusal, and no failure' ({ collectionApi }) {
    const createFolder = () => collectionApi.createFolder({ name: 'Sleevecase duplicate' })
    const { id: firstId } = await createFolder()
    try {
      const { id: secondId } = await createFolder()
      return `isSecondFolder=${secondId !== firstId}`
    } catch (error) {
      assert.match(error.code, REFUSAL.code)
      return error.message
    }
  },

  async 'a folder counts a new copy at once, and cannot be deleted while it has one' (session) {
    const { collectionApi } = session
    const { id: folderId } = await collectionApi.createFolder({ name: 'Sleevecase not empty' })
    const copy = await addCopy(session, folderId)
    assert.equal((await readFolder(session, folderId)).count, 1)
    await assert.rejects(collectionApi.deleteFolder({ folderId }), REFUSAL)
    assert.equal((await readCopy(session, copy))?.folderId, folderId)
  },

  async 'a write under a deleted folder is not_found, and a move to it is refused' (session) {
    const { collectionApi } = session
    const { id: folderId } = await collectionApi.createFolder({ name: 'Sleevecase deleted' })
    const staleCopy = await addCopy(session, folderId)
    await collectionApi.updateCopy({ copy: staleCopy, targetFolderId: UNCATEGORIZED_FOLDER_ID })
    await collectionApi.deleteFolder({ folderId })
    assert.equal(await readFolder(session, folderId), undefined)

    const [{ id: fieldId, options: [value = 'Text'] }] = await collectionApi.fetchFields()
    await assert.rejects(collectionApi.deleteFolder({ folderId }), NOT_FOUND)
    await assert.rejects(addCopy(session, folderId), NOT_FOUND)
    await assert.rejects(collectionApi.updateFieldValue({ copy: staleCopy, fieldId, value }), NOT_FOUND)
    await assert.rejects(collectionApi.deleteCopy({ copy: staleCopy }), NOT_FOUND)
    const copy = await readCopy(session, staleCopy)
    await assert.rejects(collectionApi.updateCopy({ copy, targetFolderId: folderId }), REFUSAL)
  }
}
