// The profile, seller settings and sign-out routes.

import { createObjectSchema, ID } from '../shared/json-schema.js'
import { getModelReference, NO_CONTENT } from './schemas.js'

const SELLER_STATUS = { type: ['boolean', 'null'], description: 'Null when the release does not exist' }

export function registerAccountRoutes (app, { profiles, prices, sessions }) {
  app.get('/me', {
    schema: {
      operationId: 'getProfile',
      summary: 'Read the profile and the list counts',
      response: { 200: getModelReference('Profile') }
    }
  }, (request, reply) => profiles.refreshProfile({ context: reply.createCallContext() }))

  app.get('/me/seller-settings', {
    schema: {
      operationId: 'getSellerSettings',
      summary: 'Ask the catalogue anew whether it gives the account price suggestions',
      querystring: createObjectSchema({ releaseId: ID }),
      response: { 200: createObjectSchema({ hasSellerSettings: SELLER_STATUS }) }
    }
  }, ({ query: { releaseId } }, reply) => prices.refreshSellerStatus({ context: reply.createCallContext(), releaseId }))

  app.delete('/auth/session', {
    schema: {
      operationId: 'deleteSession',
      summary: "Sign out; the account's rows are deleted with its last session",
      response: { 204: NO_CONTENT }
    }
  }, async ({ sessionTokenHash }, reply) => {
    await sessions.deleteSession(sessionTokenHash)
    return reply.code(204).send()
  })
}
