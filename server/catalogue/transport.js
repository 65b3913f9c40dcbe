// Signs and sends one HTTP request to the catalogue. It knows nothing of the rate limit or of status codes.

import OAuth from 'oauth-1.0a'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ApiError } from '../shared/errors.js'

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
      return { status: response.status, headers: response.headers, text: await response.text() }
    } catch ({ cause }) {
      if (controller.signal.aborted) {
        throw new ApiError(ERROR_CODES.catalogueTimeout, `The catalogue did not answer within timeoutMs=${timeoutMs}`)
      }
      throw new ApiError(ERROR_CODES.catalogueUnavailable, 'The connection to the catalogue failed', { cause })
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
