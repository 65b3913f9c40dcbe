// One handler per fault type. A handler answers the request, delays it, or registers a transform of its payload.

import { createApiError } from './errors.js'

export function sendHtmlPage ({ reply, status, title }) {
  const page = `<!DOCTYPE html><html lang="en"><title>${title}</title><h1>${title}</h1></html>`
  return reply.code(status).type('text/html; charset=utf-8').send(page)
}

/**
 * `addFault({ type, ...options })` passes its options to the handler, as the second parameter. They also select the
 * requests: by the matcher of request-matcher.js, then `every` nth match, at most `count` times.
 */
export const FAULT_HANDLERS = {
  /** A 429, with Retry-After only when `retryAfterSeconds` is set. */
  rateLimit ({ reply }, { retryAfterSeconds }) {
    if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds)
    throw createApiError('rateLimited')
  },
  /** A 401, although the token stays valid. */
  unauthorized () {
    throw createApiError('unauthenticated')
  },
  /** A 422, as for a value that the catalogue does not accept. */
  rejection: ({ reply }) => reply.code(422).send({ message: 'Rejected' }),
  /** The JSON body of a 500, with any `status`. */
  serverError (context, { status = 500 }) {
    throw createApiError('internalError', { statusCode: status })
  },
  /** A maintenance page instead of JSON. */
  html: ({ reply }, { status = 200 }) => sendHtmlPage({ reply, status, title: 'Down for maintenance' }),
  /** Sends `body` as JSON, and does not run the route. */
  customBody ({ reply }, { body, status = 200, headers = {} }) {
    return reply.code(status).type('application/json').headers(headers).send(body)
  },
  /** Runs the route after `delayMs` on the real clock. */
  latency: (context, { delayMs }) => new Promise(resolve => setTimeout(resolve, delayMs)),
  /** Neither runs the route nor answers. Removing the fault closes the connection. */
  timeout ({ request, reply, removed }) {
    reply.hijack()
    removed.then(() => request.socket.destroy())
  },
  /** Runs the route, and closes the connection instead of answering. */
  dropReply ({ request }) {
    request.payloadTransforms.push(payload => {
      request.socket.destroy()
      return payload
    })
  },
  /** Answers with a gateway's error, and applies the write after `delayMs` on the clock `getNowMs`. */
  lateApply ({ request, reply, lateWrites }, { status = 504, delayMs }) {
    lateWrites.addWrite({ request, delayMs })
    return sendHtmlPage({ reply, status, title: 'Gateway error' })
  },
  // The image host's faults: a 403, a 200 that is not an image, and half of the file.
  imageForbidden: ({ reply }) => sendHtmlPage({ reply, status: 403, title: 'Forbidden' }),
  imageHtml: ({ reply }) => sendHtmlPage({ reply, status: 200, title: 'Checking your browser' }),
  imageTruncated ({ request }) {
    request.payloadTransforms.push(payload => Buffer.from(payload).subarray(0, payload.length >> 1))
  }
}
