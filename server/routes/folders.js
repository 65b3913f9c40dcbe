// The folder routes.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { isFolderNameTooLong, isPermanentFolder, normalizeFolderName } from '@sleevecase/common/folders.js'
import { MAX_FOLDER_NAME_LENGTH } from '@sleevecase/common/limits.js'
import { FOLDER_CALL_COUNT } from '../collection/folder-editor.js'
import { ApiError } from '../shared/errors.js'
import { COUNT, createObjectSchema, STRING } from '../shared/json-schema.js'
import { createListSchema, getModelReference, NO_CONTENT, PRIORITY_QUERY } from './schemas.js'

const FOLDER = getModelReference('Folder')

const NAME_BODY = createObjectSchema({
  name: { ...STRING, description: `1 to ${MAX_FOLDER_NAME_LENGTH} characters, after white space is collapsed` }
})

const FOLDER_ADDRESS_SCHEMAS = {
  params: createObjectSchema({ id: { ...COUNT, description: 'Not 0 or 1, which are permanent' } }),
  querystring: PRIORITY_QUERY
}

function parseName ({ body }) {
  if (isFolderNameTooLong(body.name)) {
    const message = `body/name must not have more than ${MAX_FOLDER_NAME_LENGTH} characters`
    throw new ApiError(ERROR_CODES.limitExceeded, message)
  }
  const name = normalizeFolderName(body.name)
  if (name === '') throw new ApiError(ERROR_CODES.invalidRequest, 'body/name must not be blank')
  return name
}

function parseFolderId ({ params: { id } }) {
  if (!isPermanentFolder(id)) return id
  throw new ApiError(ERROR_CODES.invalidRequest, `folderId=${id} is permanent, and can be neither renamed nor deleted`)
}

export function registerFolderRoutes (app, { collectionApi, folderEditor }) {
  app.get('/folders', {
    schema: {
      operationId: 'getFolders',
      summary: 'List the folders, "All" included',
      response: { 200: createListSchema('Folder') }
    }
  }, async (request, reply) => ({ items: await collectionApi.fetchFolders({ context: reply.createCallContext() }) }))

  app.post('/folders', {
    schema: {
      operationId: 'createFolder',
      summary: 'Create a folder, or return with status 200 the one that has the name',
      querystring: PRIORITY_QUERY,
      body: NAME_BODY,
      response: { 200: FOLDER, 201: FOLDER }
    }
  }, async (request, reply) => {
    const context = reply.createPrioritizedContext(FOLDER_CALL_COUNT)
    const { folder, isNew } = await folderEditor.createFolder({ context, name: parseName(request) })
    return reply.code(isNew ? 201 : 200).send(folder)
  })

  app.patch('/folders/:id', {
    schema: {
      operationId: 'renameFolder',
      summary: 'Rename a folder, unless another has the name',
      ...FOLDER_ADDRESS_SCHEMAS,
      body: NAME_BODY,
      response: { 200: FOLDER }
    }
  }, (request, reply) => {
    const context = reply.createPrioritizedContext(FOLDER_CALL_COUNT)
    return folderEditor.renameFolder({ context, folderId: parseFolderId(request), name: parseName(request) })
  })

  app.delete('/folders/:id', {
    schema: {
      operationId: 'deleteFolder',
      summary: 'Delete an empty folder; succeeds when it is already gone',
      ...FOLDER_ADDRESS_SCHEMAS,
      response: { 204: NO_CONTENT }
    }
  }, async (request, reply) => {
    const context = reply.createPrioritizedContext(FOLDER_CALL_COUNT)
    await folderEditor.deleteFolder({ context, folderId: parseFolderId(request) })
    return reply.code(204).send()
  })
}
