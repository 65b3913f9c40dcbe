// The health check. It needs no session and never calls the catalogue.

import { createObjectSchema, STRING } from '../shared/json-schema.js'

export function registerHealthRoute (app, { database }) {
  app.get('/health', {
    schema: {
      operationId: 'getHealth',
      summary: 'Check that PostgreSQL answers',
      response: { 200: createObjectSchema({ status: STRING }) }
    }
  }, async () => {
    await database.query('SELECT 1')
    return { status: 'ok' }
  })
}
