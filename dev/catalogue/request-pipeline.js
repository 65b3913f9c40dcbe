// The steps that precede every route, in order: late writes, log, credentials, User-Agent, rate limit, interceptors.

import { createApiError } from './errors.js'
import { sendHtmlPage } from './faults.js'
import { authenticateRequest } from './oauth/authentication.js'
import { createRateLimiter } from './rate-limiter.js'

const ANONYMOUS_LIMIT_RATIO = 25 / 60
const APPLICATION_AGENT_PATTERN = /^(?!(?:mozilla|axios|node|node-fetch|undici|curl|okhttp)\/)[\w.-]+\/\d/i

export function addRequestPipeline (app, { settings, tokenStore, interceptors, lateWrites, requestLog, getNowMs }) {
  const admitApiRequest = createRateLimiter({ getNowMs })
  const admitImageRequest = createRateLimiter({ getNowMs })

  function enforceApiLimit (request, reply) {
    const limit = Math.round(settings.requestsPerMinute * (request.headers.authorization ? 1 : ANONYMOUS_LIMIT_RATIO))
    const { isAdmitted, usedCount } = admitApiRequest(limit)
    reply.headers({
      'x-discogs-ratelimit': limit,
      'x-discogs-ratelimit-used': usedCount,
      'x-discogs-ratelimit-remaining': Math.max(0, limit - usedCount)
    })
    if (!isAdmitted) throw createApiError('rateLimited')
  }

  app.decorateRequest('logEntry', null)
  app.decorateRequest('credentials', null)
  app.decorateRequest('payloadTransforms', null)

  app.addHook('preHandler', async (request, reply) => {
    const { kind = 'api' } = request.routeOptions.config
    if (kind === 'page') return

    lateWrites.applyDueWrites()
    request.credentials = kind === 'image' ? {} : authenticateRequest({ request, tokenStore })
    request.payloadTransforms = []
    request.logEntry = {
      kind,
      method: request.method,
      path: request.url.split('?')[0],
      query: { ...request.query },
      body: request.body ?? null,
      username: request.credentials.account?.username ?? null,
      timeMs: getNowMs(),
      status: null
    }
    requestLog.push(request.logEntry)

    if (kind === 'image') {
      reply.header('access-control-allow-origin', '*')
      if (!admitImageRequest(settings.imagesPerMinute).isAdmitted) throw createApiError('rateLimited')
    } else {
      const hasApplicationAgent = APPLICATION_AGENT_PATTERN.test(request.headers['user-agent'] ?? '')
      if (!hasApplicationAgent) return sendHtmlPage({ reply, status: 403, title: 'Access denied' })
      enforceApiLimit(request, reply)
    }
    await interceptors.interceptRequest({ request, reply })
  })

  app.addHook('onSend', async (request, reply, payload) => {
    if (!request.logEntry) return payload
    for (const transformPayload of request.payloadTransforms) payload = await transformPayload(payload)
    request.logEntry.status = reply.statusCode
    return payload
  })
}
