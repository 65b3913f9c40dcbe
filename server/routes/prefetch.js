// The prefetch routes. Neither calls the catalogue.

import { MAX_PREFETCH_ID_COUNT } from '@sleevecase/common/limits.js'
import { CURSOR_PATTERN } from '../prefetch/results.js'
import { COUNT, createArraySchema, createObjectSchema, ID, STRING } from '../shared/json-schema.js'
import { getModelReference } from './schemas.js'

const RESOURCE_TYPE = { ...STRING, enum: ['detail', 'price'] }

const RESULT = createObjectSchema({
  releaseId: ID,
  resourceType: RESOURCE_TYPE,
  status: { ...STRING, enum: ['ready', 'notFound', 'failed'] },
  data: { anyOf: [getModelReference('Release'), getModelReference('PriceInfo'), { type: 'null' }] }
})

const CURSOR = { type: 'string', pattern: CURSOR_PATTERN, description: 'The previous nextCursor; omitted at first' }

const RESULT_PAGE = createObjectSchema({
  items: createArraySchema(RESULT),
  nextCursor: STRING,
  pendingCount: COUNT,
  estimatedRemainingSeconds: COUNT
})

export function registerPrefetchRoutes (app, { prefetch }) {
  app.post('/prefetch', {
    schema: {
      operationId: 'enqueuePrefetchJobs',
      summary: 'Queue details or prices to be fetched in the background',
      body: createObjectSchema({
        listType: { ...STRING, enum: ['collection', 'wantlist'] },
        resourceType: RESOURCE_TYPE,
        releaseIds: { ...createArraySchema(ID), maxItems: MAX_PREFETCH_ID_COUNT }
      }),
      response: { 202: createObjectSchema({ pendingCount: COUNT }) }
    }
  }, async ({ account, body: { listType, resourceType, releaseIds } }, reply) => {
    const pendingCount = await prefetch.queue.enqueueJobs({ account, listType, resourceType, releaseIds })
    prefetch.workers.pollJobs()
    return reply.code(202).send({ pendingCount })
  })

  app.get('/prefetch/results', {
    // The schema's serializer would validate every item to select a branch of `anyOf`.
    serializerCompiler: () => JSON.stringify,
    schema: {
      operationId: 'getPrefetchResults',
      summary: 'Read up to 100 finished jobs after a cursor',
      querystring: createObjectSchema({}, { cursor: CURSOR }),
      response: { 200: RESULT_PAGE }
    }
  }, ({ account, query }) => prefetch.results.readResults({ accountId: account.id, cursor: query.cursor }))
}
