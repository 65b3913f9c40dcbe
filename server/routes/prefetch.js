// The prefetch routes. Neither calls the catalogue.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_PREFETCH_ID_COUNT } from '@sleevecase/common/limits.js'
import { CURSOR_PATTERN } from '../prefetch/results.js'
import { PRIORITIES } from '../rate-limit/policy.js'
import { ApiError } from '../shared/errors.js'
import { COUNT, createArraySchema, createObjectSchema, ID, STRING } from '../shared/json-schema.js'
import { getModelReference } from './schemas.js'

const MAX_POSITION = 2 ** 31 - 1
const JOB_CLASS_BY_IS_REFRESH = { true: PRIORITIES.refresh, false: PRIORITIES.missing }
const RESOURCE_TYPE = { ...STRING, enum: ['detail', 'price'] }

const RESULT = createObjectSchema({
  releaseId: ID,
  resourceType: RESOURCE_TYPE,
  status: { ...STRING, enum: ['ready', 'notFound', 'failed'] },
  data: { anyOf: [getModelReference('Release'), getModelReference('PriceInfo'), { type: 'null' }] }
})

const CURSOR = { type: 'string', pattern: CURSOR_PATTERN, description: 'The previous nextCursor; omitted at first' }

const QUEUE_COUNTS = {
  pendingCount: COUNT,
  missingCount: { ...COUNT, description: 'The pending jobs that are not refreshes' }
}

const RESULT_PAGE = createObjectSchema({
  items: createArraySchema(RESULT),
  nextCursor: STRING,
  ...QUEUE_COUNTS,
  estimatedRemainingSeconds: { ...COUNT, description: 'Until missingCount is 0, and then until pendingCount is 0' }
})

const BATCH = createObjectSchema({
  listType: { ...STRING, enum: ['collection', 'wantlist'] },
  resourceType: RESOURCE_TYPE,
  releaseIds: { ...createArraySchema(ID), maxItems: MAX_PREFETCH_ID_COUNT }
}, {
  isRefresh: {
    type: 'boolean',
    description: "Whether the app holds older, usable values; when omitted, inferred from each release's earlier job"
  },
  positions: {
    ...createArraySchema({ ...COUNT, maximum: MAX_POSITION }),
    maxItems: MAX_PREFETCH_ID_COUNT,
    description: "Parallel to releaseIds: each job's index in the account's order for its class, across requests"
  }
})

function assertParallelPositions ({ releaseIds, positions }) {
  if (!positions || positions.length === releaseIds.length) return
  const message = `positions.length=${positions.length} must equal releaseIds.length=${releaseIds.length}`
  throw new ApiError(ERROR_CODES.invalidRequest, message)
}

export function registerPrefetchRoutes (app, { prefetch }) {
  app.post('/prefetch', {
    schema: {
      operationId: 'enqueuePrefetchJobs',
      summary: 'Queue details or prices to be fetched in the background',
      body: BATCH,
      response: { 202: createObjectSchema(QUEUE_COUNTS) }
    }
  }, async ({ account, body: { listType, resourceType, releaseIds, isRefresh, positions } }, reply) => {
    assertParallelPositions({ releaseIds, positions })
    const jobClass = JOB_CLASS_BY_IS_REFRESH[isRefresh]
    const queueCounts = await prefetch.submitJobs({ account, jobClass, listType, resourceType, releaseIds, positions })
    return reply.code(202).send(queueCounts)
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
  }, ({ account, query }) => prefetch.readResults({ accountId: account.id, cursor: query.cursor }))
}
