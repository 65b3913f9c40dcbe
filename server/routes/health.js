// The health check. It needs no session and never calls the catalogue.

import { createObjectSchema, STRING } from '../shared/json-schema.js'
import { MIRROR_DATE } from './schemas.js'

export function registerHealthRoute (app, { mirror }) {
  app.get('/health', {
    schema: {
      operationId: 'getHealth',
      summary: "Check that PostgreSQL answers, and read the mirror's date",
      response: { 200: createObjectSchema({ status: STRING, mirrorDate: MIRROR_DATE }) }
    }
  }, async () => ({ status: 'ok', mirrorDate: await mirror.readDate() }))
}
