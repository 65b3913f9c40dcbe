// Signs and sends one HTTP request to the catalogue. It knows nothing of the rate limit or of status codes.

import { text as readText } from 'node:stream/consumers'
import OAuth from 'oauth-1.0a'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ApiError } from '../shared/errors.js'
import { createInvalidResponseError, OutageError } from './responses.js'

const MAX_RESPONSE_BYTE_COUNT = 5 * 1024 * 1024

/** Counts decompressed bytes, and cancels the download at the limit. */
async function * limitBodySize (chunks) {
  let byteCount = 0
  for await (const chunk of chunks) {
    byteCount += chunk.length
    if (byteCount > MAX_RESPONSE_BYTE_COUNT) throw createInvalidResponseError(`over ${MAX_RESPONSE_BYTE_COUNT} bytes`)
    yield chunk
  }
}

export function createTransport ({ config, clock, fetch, version }) {
  const { apiUrl, consumerKey, consumerSecret } = config.catalogue
  // Discogs recommends PLAINTEXT signatures over HTTPS.
  const oauth = new OAuth({ consumer: { key: consumerKey, secret: consumerSecret }, signature_method: 'PLAINTEXT' })
  const activeControllers = new Set()

  function createHeaders ({ method, url, body, credentials, oauthParameters }) {
    const headers = {
      ...oauth.toHeader({ ...oauth.authorize({ method, url }, credentials), ...oauthParameters }),
      'User-Agent': `Sleevecase/${version} +${config.publicUrl}`,
      Accept: 'application/vnd.discogs.v2.discogs+json'
    }
    if (oauthParameters) headers['Content-Type'] = 'application/x-www-form-urlencoded'
    if (body) headers['Content-Type'] = 'application/json'
    return headers
  }

  /** Resolves to `{ status, headers, text }`. `timeoutMs` covers the response body too. */
  async function sendRequest ({ method = 'GET', path, query, body, credentials, oauthParameters, timeoutMs }) {
    const url = new URL(apiUrl + path)
    url.search = new URLSearchParams(query).toString()
    const headers = createHeaders({ method, url: url.href, body, credentials, oauthParameters })
    const controller = new AbortController()
    const timer = clock.setTimeout(() => controller.abort(), timeoutMs)
    activeControllers.add(controller)
    try {
      // Following a redirect would be a request without a token.
      const options = { method, headers, body: JSON.stringify(body), redirect: 'manual', signal: controller.signal }
      const response = await fetch(url, options)
      const text = await readText(limitBodySize(response.body ?? []))
      return { status: response.status, headers: response.headers, text }
    } catch (error) {
      if (error instanceof ApiError) throw error
      if (controller.signal.aborted) {
        const message = `The catalogue did not answer within timeoutMs=${timeoutMs}`
        throw new OutageError(ERROR_CODES.catalogueTimeout, message)
      }
      const { cause } = error
      throw new OutageError(ERROR_CODES.catalogueUnavailable, 'The connection to the catalogue failed', { cause })
    } finally {
      clock.clearTimeout(timer)
      activeControllers.delete(controller)
    }
  }

  function abortRequests () {
    for (const controller of activeControllers) controller.abort()
  }

  return { sendRequest, abortRequests }
}
