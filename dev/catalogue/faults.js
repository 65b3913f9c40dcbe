// One handler per fault type. A handler answers the request, delays it, or registers a transform of its payload.

import { createApiError } from './errors.js'

export function sendHtmlPage ({ reply, status, title }) {
  const page = `<!DOCTYPE html><html lang="en"><title>${title}</title><h1>${title}</h1></html>`
  return reply.code(status).type('text/html; charset=utf-8').send(page)
}

export const FAULT_HANDLERS = {
  rateLimit ({ reply }, { retryAfterSeconds }) {
    if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds)
    throw createApiError('rateLimited')
  },
  unauthorized () {
    throw createApiError('unauthenticated')
  },
  serverError (context, { status = 500 }) {
    throw createApiError('internalError', { statusCode: status })
  },
  html: ({ reply }, { status = 200 }) => sendHtmlPage({ reply, status, title: 'Down for maintenance' }),
  customBody ({ reply }, { body, status = 200, headers = {} }) {
    return reply.code(status).type('application/json').headers(headers).send(body)
  },
  latency: (context, { delayMs }) => new Promise(resolve => setTimeout(resolve, delayMs)),
  timeout ({ request, reply, removed }) {
    reply.hijack()
    removed.then(() => request.socket.destroy())
  },
  dropReply ({ request }) {
    request.payloadTransforms.push(payload => {
      request.socket.destroy()
      return payload
    })
  },
  lateApply ({ request, reply, lateWrites }, { status = 504, delayMs }) {
    lateWrites.addWrite({ request, delayMs })
    return sendHtmlPage({ reply, status, title: 'Gateway error' })
  },
  imageForbidden: ({ reply }) => sendHtmlPage({ reply, status: 403, title: 'Forbidden' }),
  imageHtml: ({ reply }) => sendHtmlPage({ reply, status: 200, title: 'Checking your browser' }),
  imageTruncated ({ request }) {
    request.payloadTransforms.push(payload => Buffer.from(payload).subarray(0, payload.length >> 1))
  }
}
