// Registers the routes with their hooks. Fastify encapsulates this plugin, so the hooks apply to no other route.

import compress from '@fastify/compress'
import helmet from '@fastify/helmet'
import rateLimit from '@fastify/rate-limit'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { REQUEST_TIMEOUT_MS } from '@sleevecase/common/limits.js'
import { hashToken } from '../auth/secrets.js'
import { registerAccountRoutes } from '../routes/account.js'
import { registerCollectionRoutes } from '../routes/collection.js'
import { registerDiscographyRoutes } from '../routes/discographies.js'
import { registerFolderRoutes } from '../routes/folders.js'
import { registerHealthRoute } from '../routes/health.js'
import { registerLookupRoutes } from '../routes/lookups.js'
import { registerPrefetchRoutes } from '../routes/prefetch.js'
import { registerPrivacyRoute } from '../routes/privacy.js'
import { registerReleaseRoutes } from '../routes/releases.js'
import { createRequestLimitHook } from '../routes/request-limits.js'
import { getModelReference, MODEL_SCHEMAS } from '../routes/schemas.js'
import { registerSearchRoutes } from '../routes/search.js'
import { registerSignInRoutes } from '../routes/sign-in.js'
import { registerWantlistRoutes } from '../routes/wantlist.js'
import { ApiError } from '../shared/errors.js'
import { addCallContextDecorators } from './call-contexts.js'
import { handleError } from './error-handler.js'
import { logResponse } from './logging.js'
import { compileSerializer, compileValidator } from './schema-compilers.js'

// The response must reach the app before its own timeout.
const REQUEST_DEADLINE_MS = REQUEST_TIMEOUT_MS - 2000
const BEARER_PATTERN = /^Bearer ([\w-]+)$/i
const ERROR_RESPONSE = { description: 'An error', ...getModelReference('Error') }

async function registerAuthenticatedRoutes (app, { config, services }) {
  app.addHook('onRoute', route => { route.schema.security = [{ sessionToken: [] }] })
  app.addHook('onRequest', async function authenticateRequest (request) {
    const sessionToken = BEARER_PATTERN.exec(request.headers.authorization)?.[1]
    request.sessionTokenHash = sessionToken && hashToken(sessionToken)
    request.account = sessionToken && await services.sessions.findAccount(request.sessionTokenHash)
    if (!request.account) {
      throw new ApiError(ERROR_CODES.unauthorized, 'The Authorization header names no active session')
    }
  })
  // The app discards its token after a 401, so it could never end that session itself.
  app.setErrorHandler(async function expireRejectedSession (error, { sessionTokenHash }) {
    const isSessionRejected = error.code === ERROR_CODES.unauthorized && sessionTokenHash
    if (isSessionRejected) await services.sessions.expireSession(sessionTokenHash)
    throw error
  })
  app.addHook('onRequest', createRequestLimitHook({
    app,
    subject: 'requests per account',
    requestsPerMinute: config.accountRequestsPerMinute,
    keyGenerator: request => request.account.id
  }))

  registerAccountRoutes(app, services)
  registerCollectionRoutes(app, services)
  registerFolderRoutes(app, services)
  registerWantlistRoutes(app, services)
  registerReleaseRoutes(app, services)
  registerLookupRoutes(app, services)
  registerDiscographyRoutes(app, services)
  registerSearchRoutes(app, services)
  registerPrefetchRoutes(app, services)
}

export async function registerApi (app, { config, clock, services }) {
  for (const [$id, schema] of Object.entries(MODEL_SCHEMAS)) app.addSchema({ $id, ...schema })
  app.setValidatorCompiler(compileValidator)
  app.setSerializerCompiler(compileSerializer)
  app.setErrorHandler(handleError)
  await app.register(helmet)
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false })
  await app.register(rateLimit, { global: false })

  app.decorateRequest('account', null)
  app.decorateRequest('sessionTokenHash', null)
  app.decorateRequest('deadlineMs', 0)
  addCallContextDecorators(app, services)

  app.addHook('onRoute', route => { route.schema.response.default = ERROR_RESPONSE })
  app.addHook('onRequest', function prepareRequest (request, reply, done) {
    request.deadlineMs = clock.now() + REQUEST_DEADLINE_MS
    // The phone's HTTP cache would keep account data after a sign-out.
    reply.header('cache-control', 'no-store')
    done()
  })
  const requestsPerMinute = config.addressRequestsPerMinute
  app.addHook('onRequest', createRequestLimitHook({ app, subject: 'requests per address', requestsPerMinute }))
  app.addHook('onResponse', logResponse)

  registerHealthRoute(app, services)
  registerPrivacyRoute(app)
  registerSignInRoutes(app, { ...services, config })
  await app.register(registerAuthenticatedRoutes, { config, services })
}
