// The profile and sign-out routes.

import { getModelReference, NO_CONTENT } from './schemas.js'

export function registerAccountRoutes (app, { profiles, sessions }) {
  app.get('/me', {
    schema: {
      operationId: 'getProfile',
      summary: 'Read the profile and the list counts',
      response: { 200: getModelReference('Profile') }
    }
  }, (request, reply) => profiles.refreshProfile({ context: reply.createCallContext() }))

  app.delete('/auth/session', {
    schema: {
      operationId: 'deleteSession',
      summary: "Sign out; the account's rows are deleted with its last session",
      response: { 204: NO_CONTENT }
    }
  }, async ({ account, sessionToken }, reply) => {
    await sessions.deleteSession({ accountId: account.id, sessionToken })
    return reply.code(204).send()
  })
}
