// Interprets the status, headers and error bodies of catalogue responses.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ApiError } from '../shared/errors.js'

const CODE_BY_STATUS = {
  400: ERROR_CODES.catalogueRejected,
  401: ERROR_CODES.unauthorized,
  403: ERROR_CODES.forbidden,
  404: ERROR_CODES.notFound,
  422: ERROR_CODES.catalogueRejected
}

// The recorded wording, and that of the documentation.
const UNKNOWN_ENTITY_PATTERN =
  /^(that (master )?release does not exist or may have been deleted|(release|master|artist) not found)/i

class UnknownEntityError extends ApiError {
  constructor () {
    super(ERROR_CODES.notFound, 'The catalogue has no such release, master or artist')
  }
}

/** A failure that is typical of the whole service or of the route to it, rather than of one resource. */
export class OutageError extends ApiError {}

export class SellerSettingsError extends ApiError {
  constructor () {
    super(ERROR_CODES.forbidden, 'The account has no seller settings')
  }
}

/** A 404 for an outdated username. It says nothing about the requested item, so it is not `not_found`. */
export class UnknownUsernameError extends ApiError {
  constructor () {
    super(ERROR_CODES.catalogueUnavailable, 'The catalogue does not know the stored username; GET /me updates it')
  }
}

function parseJson (text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

export function createInvalidResponseError (description, ErrorType = ApiError) {
  return new ErrorType(ERROR_CODES.catalogueUnavailable, `The catalogue's response is not usable: ${description}`)
}

/** A rejection handler that returns null for a 404 that names a release, master or artist. No other 404 is proof. */
export function ignoreUnknownEntity (error) {
  if (error instanceof UnknownEntityError) return null
  if (error.code === ERROR_CODES.notFound) throw createInvalidResponseError('status=404 does not name the resource')
  throw error
}

function hasInvalidPath (errorBody) {
  return errorBody.detail?.[0]?.loc?.[0] === 'path'
}

/** Each value is NaN when its header is absent or malformed. */
export function parseRateLimitHeaders ({ headers, nowMs }) {
  const retryAfter = headers.get('retry-after')
  return {
    retryAfterMs: /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - nowMs,
    remainingCount: Number.parseInt(headers.get('x-discogs-ratelimit-remaining'), 10),
    reportedLimit: Number.parseInt(headers.get('x-discogs-ratelimit'), 10)
  }
}

/** Returns the JSON body of a successful response (null for 204), or throws the matching ApiError. */
export function parseJsonResponse ({ status, text }) {
  if (status === 204) return null
  const body = parseJson(text)
  // An HTML page comes from a proxy or from maintenance, so its status says nothing about the token or the resource.
  if (body === null) throw createInvalidResponseError(`status=${status} without a JSON body`, OutageError)
  if (status < 300) return body
  if (status > 500) throw createInvalidResponseError(`status=${status}`, OutageError)
  if (!CODE_BY_STATUS[status]) throw createInvalidResponseError(`status=${status}`)
  if (/seller settings/i.test(body.message)) throw new SellerSettingsError()
  if (status === 404 && /^user does not exist/i.test(body.message)) throw new UnknownUsernameError()
  if (status === 404 && UNKNOWN_ENTITY_PATTERN.test(body.message)) throw new UnknownEntityError()
  // A field write under a deleted folder is a 422 about its path, where the other writes answer 404.
  const code = status === 422 && hasInvalidPath(body) ? ERROR_CODES.notFound : CODE_BY_STATUS[status]
  throw new ApiError(code, `The catalogue answered status=${status}`)
}

/** Returns the `{ key, secret }` of a token leg, which answers with form-encoded text. */
export function parseCredentials ({ status, text }) {
  const fields = new URLSearchParams(text.trim())
  const credentials = { key: fields.get('oauth_token'), secret: fields.get('oauth_token_secret') }
  const hasCredentials = status === 200 && credentials.key && credentials.secret
  if (!hasCredentials) throw createInvalidResponseError(`status=${status} without OAuth credentials`, OutageError)
  return credentials
}
