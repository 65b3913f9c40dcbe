// The batch lookup routes. They answer from the cache and the mirror, and make no catalogue request.

import { MAX_LOOKUP_ID_COUNT } from '@sleevecase/common/limits.js'
import { COUNT, createArraySchema, createObjectSchema, ID, STRING } from '../shared/json-schema.js'
import { getModelReference, MIRROR_DATE, MODEL_SCHEMAS } from './schemas.js'

const JSON_TYPE = 'application/json'
// The default level takes 2.5 times as long for 11% fewer bytes, and each chunk costs a round trip to the thread pool.
export const COMPRESSION_OPTIONS = { zlibOptions: { level: 3, chunkSize: 256 * 1024 } }
const LOOKUP_IDS = { ...createArraySchema(ID), maxItems: MAX_LOOKUP_ID_COUNT }
const { id, year, country, formats } = MODEL_SCHEMAS.Release.properties
const PRESSING = createObjectSchema({ id, year, country, formats })

const MASTER = createObjectSchema({
  id,
  originalYear: { ...year, description: 'The earliest year of any version' },
  versionCount: COUNT,
  barcodes: createArraySchema(createObjectSchema({ key: STRING, pressings: createArraySchema(PRESSING) }))
})

function createLookupSchema (itemSchema) {
  return createObjectSchema({
    items: createArraySchema(itemSchema),
    remainingIds: {
      ...createArraySchema(ID),
      description: 'Known ids that did not fit into this response. An id that is in neither array is unknown.'
    },
    mirrorDate: MIRROR_DATE
  })
}

export function registerLookupRoutes (app, { lookups }) {
  app.post('/releases/lookup', {
    compress: COMPRESSION_OPTIONS,
    schema: {
      operationId: 'lookUpReleases',
      summary: 'Read the details of releases from the cache, or else from the mirror',
      body: createObjectSchema({ releaseIds: LOOKUP_IDS }),
      response: { 200: createLookupSchema(getModelReference('Release')) }
    }
  }, async ({ body }, reply) => reply.type(JSON_TYPE).send(await lookups.lookUpReleases(body.releaseIds)))

  app.post('/masters/lookup', {
    compress: COMPRESSION_OPTIONS,
    schema: {
      operationId: 'lookUpMasters',
      summary: 'Read masters from the mirror, with the barcodes of their pressings',
      body: createObjectSchema({ masterIds: LOOKUP_IDS }),
      response: { 200: createLookupSchema(MASTER) }
    }
  }, async ({ body }, reply) => reply.type(JSON_TYPE).send(await lookups.lookUpMasters(body.masterIds)))
}
