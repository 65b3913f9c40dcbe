// The sign-in routes. They need no session but spend catalogue requests, so each has a low limit per address.

import { createRequestLimitHook } from './request-limits.js'
import { createObjectSchema, STRING } from '../shared/json-schema.js'

const STATE = { type: 'string', pattern: '^[\\w.~-]{32,128}$', description: "The app's random value" }
const OAUTH_VALUE = { type: 'string', pattern: '^[!-~]{1,256}$' }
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

export function registerSignInRoutes (app, { config, signIn }) {
  const requestsPerMinute = Math.max(Math.ceil(config.catalogue.requestsPerMinute / 3), MIN_SIGN_INS_PER_MINUTE)
  const limitOptions = { app, subject: 'sign-ins per address', requestsPerMinute }

  app.get('/auth/start', {
    onRequest: createRequestLimitHook(limitOptions),
    schema: {
      operationId: 'startSignIn',
      summary: 'Start a sign-in',
      querystring: createObjectSchema({ state: STATE }),
      response: { 302: { type: 'null', description: "A redirect to the catalogue's authorization page" } }
    }
  }, async ({ query: { state } }, reply) => {
    const authorizeUrl = await signIn.startSignIn({ context: reply.createCallContext(), state })
    return reply.redirect(authorizeUrl)
  })

  app.get('/auth/callback', {
    schema: {
      operationId: 'getCallbackPage',
      summary: 'Show the page from whose URL the app reads the verifier or the denial',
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
}
