// Decides which catalogue redirects are followed. A request carries the secrets, so it must stay within the API.

import { createInvalidResponseError } from './responses.js'

const REDIRECT_STATUSES = [301, 302, 303, 307, 308]
const MAX_REDIRECT_COUNT = 2

/** Returns the `{ path, query }` to request next, or null when `response` is no redirect. Throws for a refused one. */
export function findRedirectTarget ({ apiUrl, request: { method = 'GET', path, query }, response, redirectCount }) {
  if (!REDIRECT_STATUSES.includes(response.status)) return null
  const baseUrl = new URL(`${apiUrl}/`)
  const location = response.headers.get('location')
  const targetUrl = location ? URL.parse(location, apiUrl + path) : null
  const isWithinApi = targetUrl !== null && targetUrl.href.startsWith(baseUrl.href)
  if (method !== 'GET' || !isWithinApi || redirectCount === MAX_REDIRECT_COUNT) {
    const parameters = `method=${method}, isWithinApi=${isWithinApi}, redirectCount=${redirectCount}`
    throw createInvalidResponseError(`a redirect with ${parameters}`)
  }
  return {
    path: `/${targetUrl.pathname.slice(baseUrl.pathname.length)}`,
    query: { ...query, ...Object.fromEntries(targetUrl.searchParams) }
  }
}
