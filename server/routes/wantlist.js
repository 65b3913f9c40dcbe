// The wantlist routes. The backend passes wantlists through and never stores them.

import { PRIORITIES } from '../rate-limit/policy.js'
import { createObjectSchema, ID, makeNullable } from '../shared/json-schema.js'
import {
  createChangesSchema, createPageSchema, getModelReference, NO_CONTENT, NOTES, PAGE_QUERY, PRIORITY_QUERY, RATING
} from './schemas.js'

const WANT_ADDRESS_SCHEMAS = { params: createObjectSchema({ releaseId: ID }), querystring: PRIORITY_QUERY }
const CHANGE_PROPERTIES = { notes: makeNullable(NOTES), rating: RATING }

export function registerWantlistRoutes (app, { wantlistApi }) {
  app.get('/wantlist', {
    schema: {
      operationId: 'getWantlistPage',
      summary: 'Read a page of the wantlist',
      querystring: PAGE_QUERY,
      response: { 200: createPageSchema('WantItem') }
    }
  }, (request, reply) => {
    const context = reply.createCallContext(PRIORITIES.list)
    return wantlistApi.fetchPage({ context, page: request.query.page })
  })

  app.post('/wantlist', {
    schema: {
      operationId: 'addWant',
      summary: 'Add a want and return it as the catalogue stored it; safe to repeat',
      querystring: PRIORITY_QUERY,
      body: createObjectSchema({ releaseId: ID }, CHANGE_PROPERTIES),
      response: { 201: getModelReference('WantItem') }
    }
  }, async ({ body: { releaseId, notes, rating } }, reply) => {
    const plannedCallCount = notes || rating ? 2 : 1
    const context = reply.createPrioritizedContext(plannedCallCount)
    const item = await wantlistApi.addWant({ context, releaseId, notes, rating })
    return reply.code(201).send(item)
  })

  app.patch('/wantlist/:releaseId', {
    schema: {
      operationId: 'editWant',
      summary: 'Change the note or rating of a want, and return it as the catalogue stored it; a blank note clears it',
      ...WANT_ADDRESS_SCHEMAS,
      body: createChangesSchema(CHANGE_PROPERTIES),
      response: { 200: getModelReference('WantItem') }
    }
  }, ({ params: { releaseId }, body: { notes, rating } }, reply) => {
    const context = reply.createPrioritizedContext()
    return wantlistApi.editWant({ context, releaseId, notes, rating })
  })

  app.delete('/wantlist/:releaseId', {
    schema: {
      operationId: 'removeWant',
      summary: 'Remove a want; succeeds when it is already gone',
      ...WANT_ADDRESS_SCHEMAS,
      response: { 204: NO_CONTENT }
    }
  }, async (request, reply) => {
    await wantlistApi.removeWant({ context: reply.createPrioritizedContext(), releaseId: request.params.releaseId })
    return reply.code(204).send()
  })
}
