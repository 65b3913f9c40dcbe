// The collection routes. The backend passes collections through and never stores them.

import { MAX_FIELD_VALUE_COUNT } from '@sleevecase/common/limits.js'
import { ADD_CALL_COUNT } from '../collection/copy-adder.js'
import { countEditCalls } from '../collection/copy-editor.js'
import { PRIORITIES } from '../rate-limit/policy.js'
import { COUNT, createArraySchema, createObjectSchema, ID } from '../shared/json-schema.js'
import {
  createChangesSchema, createListSchema, createPageSchema, getModelReference, NO_CONTENT, NOTES, PAGE_QUERY, PRIORITY,
  PRIORITY_QUERY, RATING
} from './schemas.js'

const LAST_FOLDER_ID = { ...COUNT, description: 'The folder in which the app last saw the copy' }
const FIELD_VALUE = createObjectSchema({ fieldId: ID, value: NOTES })

const COPY_ADDRESS_SCHEMAS = {
  params: createObjectSchema({ instanceId: ID }),
  querystring: createObjectSchema({ releaseId: ID, folderId: LAST_FOLDER_ID }, { priority: PRIORITY })
}

const CHANGE_PROPERTIES = {
  rating: RATING,
  folderId: ID,
  fieldValues: { ...createArraySchema(FIELD_VALUE), maxItems: MAX_FIELD_VALUE_COUNT }
}

function getAddressedCopy ({ params, query }) {
  return { instanceId: params.instanceId, releaseId: query.releaseId, folderId: query.folderId }
}

export function registerCollectionRoutes (app, services) {
  const { collectionApi, collectionPages, collectionValue, copyAdder, copyEditor } = services

  app.get('/collection/fields', {
    schema: {
      operationId: 'getFields',
      summary: 'List the field definitions',
      response: { 200: createListSchema('Field') }
    }
  }, async (request, reply) => {
    const context = reply.createCallContext(PRIORITIES.list)
    return { items: await collectionApi.fetchFields({ context }) }
  })

  app.get('/collection/value', {
    schema: {
      operationId: 'getCollectionValue',
      summary: "Read the catalogue's estimate of the value",
      response: { 200: getModelReference('CollectionValue') }
    }
  }, (request, reply) => collectionValue.fetchValue({ context: reply.createCallContext(PRIORITIES.list) }))

  app.get('/collection', {
    schema: {
      operationId: 'getCollectionPage',
      summary: 'Read a page of the collection, oldest first',
      querystring: PAGE_QUERY,
      response: { 200: createPageSchema('CollectionItem') }
    }
  }, (request, reply) => {
    const context = reply.createCallContext(PRIORITIES.list)
    return collectionPages.fetchPage({ context, page: request.query.page })
  })

  app.get('/collection/releases/:releaseId', {
    schema: {
      operationId: 'getCopies',
      summary: "List the account's copies of a release",
      params: createObjectSchema({ releaseId: ID }),
      querystring: PRIORITY_QUERY,
      response: { 200: createListSchema('CollectionItem') }
    }
  }, async ({ params: { releaseId } }, reply) => {
    const context = reply.createPrioritizedContext()
    return { items: await collectionApi.fetchCopies({ context, releaseId }) }
  })

  app.post('/collection', {
    schema: {
      operationId: 'addCopy',
      summary: 'Add a copy, at most once per Idempotency-Key',
      headers: createObjectSchema({ 'idempotency-key': { type: 'string', pattern: '^[!-~]{1,128}$' } }),
      querystring: PRIORITY_QUERY,
      body: createObjectSchema({ releaseId: ID, folderId: ID }),
      response: { 201: getModelReference('CollectionItem') }
    }
  }, async ({ headers, body: { releaseId, folderId } }, reply) => {
    const idempotencyKey = headers['idempotency-key']
    const context = reply.createPrioritizedContext(ADD_CALL_COUNT)
    const item = await copyAdder.addCopy({ context, idempotencyKey, releaseId, folderId })
    return reply.code(201).send(item)
  })

  app.patch('/collection/:instanceId', {
    schema: {
      operationId: 'editCopy',
      summary: 'Change the rating, folder or field values of a copy',
      ...COPY_ADDRESS_SCHEMAS,
      body: createChangesSchema(CHANGE_PROPERTIES),
      response: { 204: NO_CONTENT }
    }
  }, async (request, reply) => {
    const context = reply.createPrioritizedContext(countEditCalls(request.body))
    await copyEditor.editCopy({ context, copy: getAddressedCopy(request), changes: request.body })
    return reply.code(204).send()
  })

  app.delete('/collection/:instanceId', {
    schema: {
      operationId: 'removeCopy',
      summary: 'Remove a copy; succeeds when it is already gone',
      ...COPY_ADDRESS_SCHEMAS,
      response: { 204: NO_CONTENT }
    }
  }, async (request, reply) => {
    await copyEditor.removeCopy({ context: reply.createPrioritizedContext(), copy: getAddressedCopy(request) })
    return reply.code(204).send()
  })
}
