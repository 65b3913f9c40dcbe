// The three OAuth legs. The token legs answer with form encoding and fail with plain text.

import { createHttpError } from '../errors.js'
import { renderAuthorizationPage, renderExpiredPage } from '../oauth/authorization-page.js'

const HTML_TYPE = 'text/html; charset=utf-8'

const TOKEN_ROUTE_OPTIONS = {
  config: { kind: 'token' },
  async preHandler ({ credentials }) {
    if (credentials.failure) throw createHttpError({ statusCode: 401, message: credentials.failure })
  },
  errorHandler: (error, request, reply) => reply.code(error.statusCode ?? 500).type('text/plain').send(error.message)
}

const PAGE_ROUTE_OPTIONS = {
  config: { kind: 'page' },
  errorHandler: (error, request, reply) => reply.code(error.statusCode ?? 500).type(HTML_TYPE).send(renderExpiredPage())
}

function sendToken (reply, { token, tokenSecret, ...parameters }) {
  const body = new URLSearchParams({ oauth_token: token, oauth_token_secret: tokenSecret, ...parameters })
  return reply.type('application/x-www-form-urlencoded').send(body.toString())
}

export async function registerOauthRoutes (app, { store, tokenStore }) {
  app.get('/oauth/request_token', TOKEN_ROUTE_OPTIONS, async ({ credentials: { parameters } }, reply) =>
    sendToken(reply, { ...tokenStore.issueRequestToken(parameters.oauth_callback), oauth_callback_confirmed: true }))

  app.get('/oauth/authorize', PAGE_ROUTE_OPTIONS, async ({ query }, reply) => {
    tokenStore.getAuthorization(query.oauth_token)
    return reply.type(HTML_TYPE).send(renderAuthorizationPage(store.getAccounts()))
  })

  app.post('/oauth/authorize', PAGE_ROUTE_OPTIONS, async ({ query: { oauth_token: token }, body }, reply) => {
    const callbackUrl = body?.decision === 'approve'
      ? tokenStore.approveRequestToken({ token, username: body.username })
      : tokenStore.denyRequestToken(token)
    return reply.redirect(callbackUrl)
  })

  app.post('/oauth/access_token', TOKEN_ROUTE_OPTIONS, async ({ credentials }, reply) => {
    const { oauth_token: token, oauth_verifier: verifier } = credentials.parameters
    return sendToken(reply, tokenStore.exchangeRequestToken({ token, verifier }))
  })
}
