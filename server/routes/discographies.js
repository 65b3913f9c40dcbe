// The routes for a master's versions and an artist's releases. Their responses are the same for every account.

import { VERSION_SOURCES } from '../mirror/versions.js'
import { createObjectSchema, ID, STRING } from '../shared/json-schema.js'
import { COMPRESSION_OPTIONS } from './lookups.js'
import {
  createListSchema, createPageSchema, ID_PARAMS, MIRROR_DATE, MODEL_SCHEMAS, PAGE_NUMBER, PAGE_QUERY
} from './schemas.js'

const { id, title, artistCredit, year, detailCachedAt } = MODEL_SCHEMAS.Release.properties
const SOURCE = { ...STRING, enum: Object.values(VERSION_SOURCES) }

const VERSION_QUERY = createObjectSchema({}, {
  page: PAGE_NUMBER,
  source: { ...SOURCE, description: 'By default the mirror answers, unless it lacks the master' }
})

const VERSION_PAGE = createObjectSchema({
  ...createPageSchema('Version').properties,
  master: createObjectSchema({ id, title, artistCredit, originalYear: year }),
  source: SOURCE,
  mirrorDate: MIRROR_DATE,
  fetchedAt: { ...detailCachedAt, description: "The time of the catalogue's response, or the dump's date" }
})

const ARTIST_RELEASE_PAGE = createObjectSchema({
  page: ID,
  hasMore: { type: 'boolean', description: 'Whether a further page exists. It can be empty.' },
  ...createListSchema('ArtistRelease').properties
})

export function registerDiscographyRoutes (app, { versions, discographies }) {
  app.get('/masters/:id/versions', {
    compress: COMPRESSION_OPTIONS,
    schema: {
      operationId: 'getVersionPage',
      summary: "Read a page of a master's versions, oldest first",
      params: ID_PARAMS,
      querystring: VERSION_QUERY,
      response: { 200: VERSION_PAGE }
    }
  }, ({ params, query: { page, source } }, reply) => {
    const context = reply.createCallContext()
    return versions.getPage({ context, masterId: params.id, page, source })
  })

  app.get('/artists/:id/releases', {
    schema: {
      operationId: 'getArtistReleasePage',
      summary: "Read a page of an artist's own releases, oldest first",
      description: 'Pages are cached separately, so an entry can recur on another page.',
      params: ID_PARAMS,
      querystring: PAGE_QUERY,
      response: { 200: ARTIST_RELEASE_PAGE }
    }
  }, ({ params, query: { page } }, reply) => {
    const context = reply.createCallContext()
    return discographies.getArtistReleasePage({ context, artistId: params.id, page })
  })
}
