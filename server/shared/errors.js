// The error type that becomes a `{ code, message }` response. Messages are logged, so they hold no token or user text.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

const STATUS_BY_CODE = {
  [ERROR_CODES.invalidRequest]: 400,
  [ERROR_CODES.signInFailed]: 400,
  [ERROR_CODES.unauthorized]: 401,
  [ERROR_CODES.forbidden]: 403,
  [ERROR_CODES.notFound]: 404,
  [ERROR_CODES.folderNameTaken]: 409,
  [ERROR_CODES.folderNotEmpty]: 409,
  [ERROR_CODES.limitExceeded]: 422,
  [ERROR_CODES.catalogueRejected]: 422,
  [ERROR_CODES.rateLimited]: 429,
  [ERROR_CODES.catalogueBusy]: 429,
  [ERROR_CODES.internalError]: 500,
  [ERROR_CODES.catalogueUnavailable]: 502,
  [ERROR_CODES.databaseUnavailable]: 503,
  [ERROR_CODES.catalogueTimeout]: 504
}

export class ApiError extends Error {
  constructor (code, message, { statusCode = STATUS_BY_CODE[code], retryAfterMs, cause } = {}) {
    super(message, { cause })
    this.name = 'ApiError'
    this.code = code
    this.statusCode = statusCode
    this.retryAfterMs = retryAfterMs
  }
}

/** A rejection handler that turns `not_found` into null and rethrows any other error. */
export function ignoreNotFound (error) {
  if (error.code !== ERROR_CODES.notFound) throw error
  return null
}

export function assertPageExists ({ page, pageCount }) {
  if (page > pageCount) throw new ApiError(ERROR_CODES.notFound, `page=${page} exceeds pageCount=${pageCount}`)
}
