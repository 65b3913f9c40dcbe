// Fields, value and the reads and writes of collection items.

import { ALL_FOLDER_ID, UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { createApiError, createValidationError } from '../errors.js'
import { sortListItems } from '../list-order.js'
import { requireOwner } from '../oauth/authentication.js'
import { serializeAddedItem, serializeCollectionItem } from '../serializers/lists.js'
import { paginateItems } from '../serializers/pagination.js'
import { serializeCollectionValue } from '../serializers/prices.js'
import { assertValidRating, truncateNotes } from '../written-values.js'
import { findFolder, getFolder } from './folders.js'

const COLLECTION_PATH = '/users/:username/collection'
const RELEASE_PATH = `${COLLECTION_PATH}/folders/:folderId/releases/:releaseId`
const INSTANCE_PATH = `${RELEASE_PATH}/instances/:instanceId`
const COPY_ID_PARAMETERS = ['instanceId', 'releaseId', 'folderId']

function acceptsItems ({ account, folderId }) {
  return folderId === UNCATEGORIZED_FOLDER_ID || account.folders.some(folder => folder.id === folderId)
}

function isValidFieldValue ({ field, value }) {
  if (!field || typeof value !== 'string') return false
  return field.type !== 'dropdown' || value === '' || field.options.includes(value)
}

export async function registerCollectionRoutes (app, { settings, store, listHistory, website }) {
  // The path must name the copy's current folder: a stale folderId gives 404 although the copy exists.
  function resolveCopy (request) {
    const account = requireOwner({ request, store })
    const matchesPath = item => COPY_ID_PARAMETERS.every(name => item[name] === Number(request.params[name]))
    const copy = account.collection.find(matchesPath)
    if (!copy) throw createApiError('unknownInstance')
    return { account, instanceId: copy.instanceId }
  }

  function serializeRow (item) {
    const release = store.getListedRelease(item.releaseId)
    return serializeCollectionItem({ item, release, publicUrl: settings.publicUrl })
  }

  function getItemPage ({ request, includesItem, lagMs = 0, isFolderIdOmitted = false }) {
    const account = requireOwner({ request, store })
    const selectItems = ({ collection }) => includesItem ? collection.filter(includesItem) : collection
    const laggingItems = selectItems(listHistory.getLaggingLists({ account, lagMs }))
    const listedItems = sortListItems({ items: laggingItems, query: request.query, store })
    const { pagination, items } = paginateItems({ request, items: selectItems(account), listedItems })
    const rows = items.map(serializeRow)
    return { pagination, releases: isFolderIdOmitted ? rows.map(row => ({ ...row, folder_id: undefined })) : rows }
  }

  app.get(`${COLLECTION_PATH}/fields`, async request => ({ fields: requireOwner({ request, store }).fields }))

  app.get(`${COLLECTION_PATH}/value`, async request => {
    const { collection, currency } = requireOwner({ request, store })
    const releases = collection.map(item => store.getListedRelease(item.releaseId))
    return serializeCollectionValue({ releases, currency })
  })

  app.get(`${COLLECTION_PATH}/folders/:folderId/releases`, async request => {
    const { id } = getFolder({ request, store })
    const lagMs = settings.listLagMs
    return id === ALL_FOLDER_ID
      ? getItemPage({ request, lagMs, isFolderIdOmitted: settings.isFolderIdOmitted })
      : getItemPage({ request, lagMs, includesItem: item => item.folderId === id })
  })

  app.get(`${COLLECTION_PATH}/releases/:releaseId`, async request =>
    getItemPage({ request, includesItem: item => item.releaseId === Number(request.params.releaseId) }))

  app.post(RELEASE_PATH, async (request, reply) => {
    const account = requireOwner({ request, store })
    const folderId = Number(request.params.folderId)
    if (!acceptsItems({ account, folderId })) throw createApiError('unknownFolder')
    const release = store.getRelease(Number(request.params.releaseId))
    const item = website.addCopy({ username: account.username, releaseId: release.id, folderId })
    const addedItem = serializeAddedItem({ item, release, username: account.username, publicUrl: settings.publicUrl })
    return reply.code(201).send(addedItem)
  })

  app.delete(INSTANCE_PATH, async (request, reply) => {
    const { account, instanceId } = resolveCopy(request)
    website.removeCopy({ username: account.username, instanceId })
    return reply.code(204).send()
  })

  app.post(INSTANCE_PATH, async (request, reply) => {
    const { account, instanceId } = resolveCopy(request)
    const { rating, folder_id: folderId } = request.body ?? {}
    if (folderId !== undefined && !acceptsItems({ account, folderId })) throw createApiError('invalidTargetFolder')
    assertValidRating(rating)
    website.editCopy({ username: account.username, instanceId, folderId, rating })
    return reply.code(204).send()
  })

  app.post(`${INSTANCE_PATH}/fields/:fieldId`, async (request, reply) => {
    if (!findFolder({ request, store })) throw createValidationError('folder_id', 'path')
    const { account, instanceId } = resolveCopy(request)
    const field = account.fields.find(({ id }) => id === Number(request.params.fieldId))
    const sentValue = request.body?.value
    if (!isValidFieldValue({ field, value: sentValue })) throw createValidationError('value')
    const value = field.type === 'dropdown' ? sentValue : truncateNotes(sentValue, settings)
    website.editCopy({ username: account.username, instanceId, fieldValues: [{ fieldId: field.id, value }] })
    return reply.code(204).send()
  })
}
