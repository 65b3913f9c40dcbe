// The `/auth` routes that need no session. Those that spend catalogue requests have a low limit per address.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { APP_CALLBACK_URL } from '@sleevecase/common/sign-in.js'
import { getCallbackUrl } from '../catalogue/client.js'
import { PRIORITIES } from '../rate-limit/policy.js'
import { createRequestLimitHook } from './request-limits.js'
import { HTML_PAGE, HTML_TYPE, NO_CONTENT } from './schemas.js'
import { createObjectSchema, STRING } from '../shared/json-schema.js'

const STATE = { type: 'string', pattern: '^[\\w.~-]{32,128}$', description: "The app's random value" }
const OAUTH_VALUE = { type: 'string', pattern: '^[!-~]{1,256}$' }
const CALLBACK_PARAMETERS = { oauth_token: OAUTH_VALUE, oauth_verifier: OAUTH_VALUE, denied: OAUTH_VALUE }
const TOKEN_HASH = { type: 'string', pattern: '^[0-9a-f]{64}$', description: 'SHA-256 of the session token' }
const VIA = { ...STRING, enum: ['browser'], description: `Ends the sign-in at ${APP_CALLBACK_URL}` }
const MIN_SIGN_INS_PER_MINUTE = 20
const BROWSER_CALLBACK_PATH = '/auth/browser-callback'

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

function createRedirectSchema (description) {
  return { 302: { type: 'null', description } }
}

function getAppCallbackUrl (parameters) {
  return `${APP_CALLBACK_URL}?${new URLSearchParams(parameters)}`
}

/** Any app can register the scheme, so the URL holds nothing that works without `state`. */
function selectCallbackParameters ({ oauth_token: token, oauth_verifier: verifier, denied }) {
  if (denied) return { denied }
  if (token && verifier) return { oauth_token: token, oauth_verifier: verifier }
  return { error: ERROR_CODES.signInFailed }
}

export function registerSignInRoutes (app, { config, signIn, sessions }) {
  const requestsPerMinute = Math.max(Math.ceil(config.catalogue.requestsPerMinute / 3), MIN_SIGN_INS_PER_MINUTE)
  const limitOptions = { app, subject: 'sign-ins per address', requestsPerMinute }

  function getStartErrorUrl ({ request, code }) {
    return request.query.via ? getAppCallbackUrl({ error: code }) : `${getCallbackUrl(config)}?error=${code}`
  }

  app.get('/auth/start', {
    config: { getErrorPageUrl: getStartErrorUrl },
    onRequest: createRequestLimitHook(limitOptions),
    schema: {
      operationId: 'startSignIn',
      summary: 'Start a sign-in',
      description: 'A failed request that accepts text/html is redirected to its callback, with ?error=CODE.',
      querystring: createObjectSchema({ state: STATE }, { via: VIA }),
      response: createRedirectSchema("A redirect to the catalogue's authorization page")
    }
  }, async ({ query: { state, via } }, reply) => {
    const context = reply.createCallContext(PRIORITIES.anonymous)
    const callbackUrl = via ? config.publicUrl + BROWSER_CALLBACK_PATH : getCallbackUrl(config)
    return reply.redirect(await signIn.startSignIn({ context, state, callbackUrl }))
  })

  app.get(BROWSER_CALLBACK_PATH, {
    config: { getErrorPageUrl: ({ code }) => getAppCallbackUrl({ error: code }) },
    schema: {
      operationId: 'returnToApp',
      summary: "Pass the verifier or the denial from the phone's browser to the app",
      querystring: createObjectSchema({}, CALLBACK_PARAMETERS),
      response: createRedirectSchema(`A redirect to ${APP_CALLBACK_URL}`)
    }
  }, ({ query }, reply) => reply.redirect(getAppCallbackUrl(selectCallbackParameters(query))))

  app.get('/auth/callback', {
    schema: {
      operationId: 'getCallbackPage',
      summary: 'Show the page from whose URL the app reads the verifier, the denial or the error',
      response: { 200: HTML_PAGE }
    }
  }, (request, reply) => reply.type(HTML_TYPE).send(CALLBACK_PAGE))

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
