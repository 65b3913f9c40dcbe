// The `code` values of the backend's `{ code, message }` error bodies.

export const ERROR_CODES = Object.freeze({
  /** 400: a parameter, header or body failed validation. */
  invalidRequest: 'invalid_request',
  /** 400: the OAuth exchange is unknown, expired, denied or already used. */
  signInFailed: 'sign_in_failed',
  /** 401: the session is missing or expired, or the catalogue revoked its token. */
  unauthorized: 'unauthorized',
  /** 403: the catalogue refused the call although the token is valid. */
  forbidden: 'forbidden',
  /** 404: no such route, release, master, artist, folder, copy, want or page. */
  notFound: 'not_found',
  /** 409: another folder has the name, ignoring case, spacing and the style of quotation marks. */
  folderNameTaken: 'folder_name_taken',
  /** 409: only an empty folder can be deleted. */
  folderNotEmpty: 'folder_not_empty',
  /** 422, or 413 for a body: the input exceeds a value in limits.js, or ACCOUNT_MAX_PENDING_JOBS. */
  limitExceeded: 'limit_exceeded',
  /** 422: the catalogue answered 400 or 422, as to an unknown target folder or an invalid field value. */
  catalogueRejected: 'catalogue_rejected',
  /** 429: the catalogue answered 429, or the client exceeded the backend's own limit. Counts as a retry. */
  rateLimited: 'rate_limited',
  /** 429: no token came before the deadline, or another add of the release is unresolved. A wait, not a retry. */
  catalogueBusy: 'catalogue_busy',
  /** 502: the catalogue answered 5xx or an invalid body, or closed the connection, or a write is still unresolved. */
  catalogueUnavailable: 'catalogue_unavailable',
  /** 504: the catalogue did not answer in time, or another write of the account held its lock for too long. */
  catalogueTimeout: 'catalogue_timeout',
  /** 503: PostgreSQL does not answer. */
  databaseUnavailable: 'database_unavailable',
  /** 500: an unexpected exception, which the backend logs. */
  internalError: 'internal_error'
})

/** In answer to a write of one catalogue call, these codes prove that it was not applied. */
export const REJECTION_CODES = [
  ERROR_CODES.invalidRequest,
  ERROR_CODES.unauthorized,
  ERROR_CODES.forbidden,
  ERROR_CODES.notFound,
  ERROR_CODES.folderNameTaken,
  ERROR_CODES.folderNotEmpty,
  ERROR_CODES.limitExceeded,
  ERROR_CODES.catalogueRejected,
  ERROR_CODES.rateLimited,
  ERROR_CODES.catalogueBusy
]
