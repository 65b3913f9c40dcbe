// Starts the fake Discogs server in this process and returns the handle that tests and dev controls use.

import formBody from '@fastify/formbody'
import Fastify from 'fastify'

import { writeDump } from './dump/dump-writer.js'
import { createApiError } from './errors.js'
import { createInterceptors } from './interceptors.js'
import { createLateWrites } from './late-writes.js'
import { createListHistory } from './list-history.js'
import { CONSUMER_KEY, CONSUMER_SECRET, createTokenStore } from './oauth/token-store.js'
import { matchesRequest } from './request-matcher.js'
import { addRequestPipeline } from './request-pipeline.js'
import { registerCollectionRoutes } from './routes/collection.js'
import { registerDiscographyRoutes } from './routes/discographies.js'
import { registerFolderRoutes } from './routes/folders.js'
import { registerImageRoutes } from './routes/images.js'
import { registerOauthRoutes } from './routes/oauth.js'
import { registerReleaseRoutes } from './routes/releases.js'
import { registerSearchRoutes } from './routes/search.js'
import { registerUserRoutes } from './routes/users.js'
import { registerWantlistRoutes } from './routes/wantlist.js'
import { createStore } from './store.js'
import { createWebsite } from './website.js'

const DEFAULT_LIMIT_PER_MINUTE = 1_000_000
const ROUTE_PLUGINS = [
  registerOauthRoutes, registerUserRoutes, registerFolderRoutes, registerCollectionRoutes, registerWantlistRoutes,
  registerReleaseRoutes, registerDiscographyRoutes, registerSearchRoutes, registerImageRoutes
]

function getRequestToken (authorizeUrl) {
  return new URL(authorizeUrl).searchParams.get('oauth_token')
}

function sendError (error, request, reply) {
  return reply.code(error.statusCode ?? 500).send({ detail: error.detail, message: error.message })
}

/**
 * The handle's `configure` changes the options from `requestsPerMinute` on while the server runs.
 *
 * @param {object} [options]
 * @param {object[]} [options.accounts] Results of createAccount.
 * @param {Array<number|object>} [options.releases] Further releases, each an id or the options of createRelease.
 * @param {number} [options.port] 0 selects an ephemeral port.
 * @param {Function} [options.getNowMs] The clock of rate limits, request tokens, list lag and late writes.
 * @param {number} [options.requestsPerMinute] The rate limit that the API and the OAuth legs share.
 * @param {number} [options.imagesPerMinute] The rate limit of the image host.
 * @param {string} [options.publicUrl] The base of image and authorization URLs; by default the server's address.
 * @param {boolean} [options.isFolderIdOmitted] Whether rows of the folder "All" lack `folder_id`.
 * @param {number} [options.maxNotesLength] A longer note or text field is cut without an error.
 * @param {number} [options.listLagMs] How long after a write the rows of a list page show it.
 */
export async function startFakeCatalogue ({
  accounts = [],
  releases = [],
  port = 0,
  getNowMs = () => Date.now(),
  requestsPerMinute = DEFAULT_LIMIT_PER_MINUTE,
  imagesPerMinute = DEFAULT_LIMIT_PER_MINUTE,
  publicUrl,
  isFolderIdOmitted = false,
  maxNotesLength = Infinity,
  listLagMs = 0
} = {}) {
  const settings = { requestsPerMinute, imagesPerMinute, publicUrl, isFolderIdOmitted, maxNotesLength, listLagMs }
  const store = createStore({ accounts, releases })
  const listHistory = createListHistory({ getNowMs })
  const website = createWebsite({ store, listHistory, getNowMs })
  const tokenStore = createTokenStore({ store, getNowMs })
  const lateWrites = createLateWrites({ getNowMs })
  const interceptors = createInterceptors({ lateWrites })
  const requestLog = []

  const app = Fastify({ forceCloseConnections: true })
  app.register(formBody)
  addRequestPipeline(app, { settings, tokenStore, interceptors, lateWrites, requestLog, getNowMs })
  app.setErrorHandler(sendError)
  app.setNotFoundHandler(() => { throw createApiError('unknownResource') })
  for (const plugin of ROUTE_PLUGINS) app.register(plugin, { settings, store, listHistory, website, tokenStore })

  const url = await app.listen({ host: '127.0.0.1', port })
  settings.publicUrl ??= url
  const getAuthorizeUrl = () => `${settings.publicUrl}/oauth/authorize`

  function getAccount (username) {
    lateWrites.applyDueWrites()
    return { ...store.getAccount(username) }
  }

  return {
    url,
    get authorizeUrl () { return getAuthorizeUrl() },
    consumerKey: CONSUMER_KEY,
    consumerSecret: CONSUMER_SECRET,
    getBackendEnvironment: () => ({
      CATALOGUE_API_URL: url,
      CATALOGUE_AUTHORIZE_URL: getAuthorizeUrl(),
      CATALOGUE_CONSUMER_KEY: CONSUMER_KEY,
      CATALOGUE_CONSUMER_SECRET: CONSUMER_SECRET
    }),
    configure (changes) { Object.assign(settings, changes) },

    addAccount: store.addAccount,
    getAccount,
    website: { ...website, revokeTokens: tokenStore.revokeTokens },
    writeDump: options => writeDump({ store, ...options }),

    approveAuthorization ({ authorizeUrl, username }) {
      return tokenStore.approveRequestToken({ token: getRequestToken(authorizeUrl), username })
    },
    denyAuthorization: ({ authorizeUrl }) => tokenStore.denyRequestToken(getRequestToken(authorizeUrl)),
    issueAccessToken: tokenStore.issueAccessToken,

    addFault: interceptors.addFault,
    beforeRequest: interceptors.beforeRequest,
    holdReply: interceptors.holdReply,
    clearFaults: interceptors.removeAll,
    getRequests: (matcher = {}) => requestLog.filter(entry => matchesRequest({ matcher, entry })),
    clearRequests () { requestLog.length = 0 },

    async close () {
      interceptors.removeAll()
      await app.close()
    }
  }
}
