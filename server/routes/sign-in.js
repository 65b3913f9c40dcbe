// The `/auth` routes that need no session. Those that spend catalogue requests have a low limit per address.

import { getCallbackUrl } from '../catalogue/client.js'
import { PRIORITIES } from '../rate-limit/policy.js'
import { createRequestLimitHook } from './request-limits.js'
import { NO_CONTENT } from './schemas.js'
import { createObjectSchema, STRING } from '../shared/json-schema.js'

const STATE = { type: 'string', pattern: '^[\\w.~-]{32,128}$', description: "The app's random value" }
const OAUTH_VALUE = { type: 'string', pattern: '^[!-~]{1,256}$' }
const TOKEN_HASH = { type: 'string', pattern: '^[0-9a-f]{64}$', description: 'SHA-256 of the session token' }
const MIN_SIGN_INS_PER_MINUTE = 20

// The page is static: nothing from its URL is reflected.
const CALLBACK_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Sleevecase</title>
<main style="margin-top: 40vh; font-family: ui-monospace, monospace; text-align: center">Returning to Sleevecase…</main>
</html>
`

export function registerSignInRoutes (app, { config, signIn, sessions }) {
  const requestsPerMinute = Math.max(Math.ceil(config.catalogue.requestsPerMinute / 3), MIN_SIGN_INS_PER_MINUTE)
  const limitOptions = { app, subject: 'sign-ins per address', requestsPerMinute }

  app.get('/auth/start', {
    config: { getErrorPageUrl: code => `${getCallbackUrl(config)}?error=${code}` },
    onRequest: createRequestLimitHook(limitOptions),
    schema: {
      operationId: 'startSignIn',
      summary: 'Start a sign-in',
      description: 'A failed request that accepts text/html is redirected to /auth/callback?error=CODE.',
      querystring: createObjectSchema({ state: STATE }),
      response: { 302: { type: 'null', description: "A redirect to the catalogue's authorization page" } }
    }
  }, async ({ query: { state } }, reply) => {
    const authorizeUrl = await signIn.startSignIn({ context: reply.createCallContext(PRIORITIES.anonymous), state })
    return reply.redirect(authorizeUrl)
  })

  app.get('/auth/callback', {
    schema: {
      operationId: 'getCallbackPage',
      summary: 'Show the page from whose URL the app reads the verifier, the denial or the error',
      response: { 200: { description: 'A static page', content: { 'text/html': { schema: STRING } } } }
    }
  }, (request, reply) => reply.type('text/html; charset=utf-8').send(CALLBACK_PAGE))

  app.post('/auth/session', {
    onRequest: createRequestLimitHook(limitOptions),
    schema: {
      operationId: 'createSession',
      summary: 'Exchange the verifier for a session token, once',
      body: createObjectSchema({ state: STATE, oauthToken: OAUTH_VALUE, oauthVerifier: OAUTH_VALUE }),
      response: { 200: createObjectSchema({ sessionToken: STRING }) }
    }
  }, async ({ body: { state, oauthToken, oauthVerifier } }, reply) => {
    const context = reply.createCallContext()
    return { sessionToken: await signIn.completeSignIn({ context, state, oauthToken, oauthVerifier }) }
  })

  app.post('/auth/revocations', {
    schema: {
      operationId: 'revokeSession',
      summary: 'Sign out by the hash of a session token; succeeds when the session is unknown',
      body: createObjectSchema({ sessionTokenHash: TOKEN_HASH }),
      response: { 204: NO_CONTENT }
    }
  }, async ({ body }, reply) => {
    await sessions.deleteSession(Buffer.from(body.sessionTokenHash, 'hex'))
    return reply.code(204).send()
  })
}
