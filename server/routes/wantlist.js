// The wantlist routes. The backend passes wantlists through and never stores them.

import { PRIORITIES } from '../rate-limit/policy.js'
import { createObjectSchema, ID, makeNullable } from '../shared/json-schema.js'
import { createPageSchema, getModelReference, NO_CONTENT, NOTES, PAGE_QUERY, RATING } from './schemas.js'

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
      body: createObjectSchema({ releaseId: ID }, { notes: makeNullable(NOTES), rating: RATING }),
      response: { 201: getModelReference('WantItem') }
    }
  }, async ({ body: { releaseId, notes, rating } }, reply) => {
    const item = await wantlistApi.addWant({ context: reply.createCallContext(), releaseId, notes, rating })
    return reply.code(201).send(item)
  })

  app.delete('/wantlist/:releaseId', {
    schema: {
      operationId: 'removeWant',
      summary: 'Remove a want; succeeds when it is already gone',
      params: createObjectSchema({ releaseId: ID }),
      response: { 204: NO_CONTENT }
    }
  }, async (request, reply) => {
    await wantlistApi.removeWant({ context: reply.createCallContext(), releaseId: request.params.releaseId })
    return reply.code(204).send()
  })
}
