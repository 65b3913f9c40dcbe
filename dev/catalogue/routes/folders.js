// The reads and writes of folders. Whether Discogs accepts a duplicate name is unknown, so here it does.

import { isPermanentFolder } from '@sleevecase/common/folders.js'

import { createApiError, createValidationError } from '../errors.js'
import { requireOwner } from '../oauth/authentication.js'
import { serializeFolders } from '../serializers/lists.js'

const FOLDERS_PATH = '/users/:username/collection/folders'
const FOLDER_PATH = `${FOLDERS_PATH}/:folderId`

export function findFolder ({ request, store, folderId = Number(request.params.folderId) }) {
  return serializeFolders(requireOwner({ request, store })).find(({ id }) => id === folderId)
}

export function getFolder (options) {
  const folder = findFolder(options)
  if (!folder) throw createApiError('unknownFolder')
  return folder
}

function parseName ({ body }) {
  if (typeof body?.name !== 'string' || body.name === '') throw createValidationError('name')
  return body.name
}

export async function registerFolderRoutes (app, { store, website }) {
  function getEditableFolder (request) {
    const folder = getFolder({ request, store })
    if (isPermanentFolder(folder.id)) throw createApiError('permanentFolder')
    return folder
  }

  app.get(FOLDERS_PATH, async request => ({ folders: serializeFolders(requireOwner({ request, store })) }))

  app.get(FOLDER_PATH, async request => getFolder({ request, store }))

  app.post(FOLDERS_PATH, async (request, reply) => {
    const { username } = requireOwner({ request, store })
    const { id: folderId } = website.addFolder({ username, name: parseName(request) })
    return reply.code(201).send(getFolder({ request, store, folderId }))
  })

  app.post(FOLDER_PATH, async request => {
    const { id: folderId } = getEditableFolder(request)
    website.renameFolder({ username: request.params.username, folderId, name: parseName(request) })
    return getFolder({ request, store })
  })

  app.delete(FOLDER_PATH, async (request, reply) => {
    const { id: folderId, count } = getEditableFolder(request)
    if (count > 0) throw createApiError('nonEmptyFolder')
    website.removeFolder({ username: request.params.username, folderId })
    return reply.code(204).send()
  })
}
