// Turns every failure into a `{ code, message }` response, or for a sign-in page into a redirect that names the code.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_BODY_BYTE_COUNT } from '@sleevecase/common/limits.js'
import { ApiError } from '../shared/errors.js'

const LIMIT_KEYWORDS = ['maxLength', 'maxItems']

function convertToApiError (error) {
  if (error instanceof ApiError) return error
  const { statusCode, validation } = error
  if (statusCode === 413) {
    const message = `The body exceeds the limit of ${MAX_BODY_BYTE_COUNT} bytes (1 MB)`
    return new ApiError(ERROR_CODES.limitExceeded, message, { statusCode })
  }
  if (LIMIT_KEYWORDS.includes(validation?.[0].keyword)) return new ApiError(ERROR_CODES.limitExceeded, error.message)
  const isClientError = statusCode >= 400 && statusCode < 500
  if (isClientError) return new ApiError(ERROR_CODES.invalidRequest, error.message, { statusCode })
  return new ApiError(ERROR_CODES.internalError, 'Internal server error', { cause: error })
}

/** A route that is opened as a page sets `config.getErrorPageUrl`, because the app can read only the page's URL. */
export function handleError (error, request, reply) {
  const apiError = convertToApiError(error)
  const { code, message, statusCode, retryAfterMs } = apiError
  const logLevel = statusCode === 500 ? 'error' : 'warn'
  if (statusCode >= 500) request.log[logLevel]({ req: request, err: apiError }, 'Request failed')
  const errorPageUrl = request.routeOptions.config?.getErrorPageUrl?.({ request, code })
  if (errorPageUrl && request.headers.accept?.includes('text/html')) {
    reply.redirect(errorPageUrl, 302)
    return
  }
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.max(Math.ceil(retryAfterMs / 1000), 1))
  reply.code(statusCode).send({ code, message })
}

export function handleUnknownRoute (request, reply) {
  handleError(new ApiError(ERROR_CODES.notFound, 'No route matches the method and path'), request, reply)
}
