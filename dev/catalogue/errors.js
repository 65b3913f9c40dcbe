// The error responses of the Discogs API, with its status codes and wording.

const API_ERRORS = {
  invalidRequestToken: { statusCode: 400, message: 'Invalid or expired request token.' },
  invalidVerifier: { statusCode: 400, message: 'Invalid verifier.' },
  invalidCallback: { statusCode: 400, message: 'Invalid oauth_callback.' },
  unauthenticated: { statusCode: 401, message: 'You must authenticate to access this resource.' },
  notOwner: {
    statusCode: 403,
    message: 'You are not allowed to view this resource. Please authenticate as the owner to view this content.'
  },
  unknownResource: { statusCode: 404, message: 'The requested resource was not found.' },
  unknownUser: { statusCode: 404, message: 'User does not exist or may have been deleted.' },
  unknownRelease: { statusCode: 404, message: 'That release does not exist or may have been deleted.' },
  unknownMaster: { statusCode: 404, message: 'That master release does not exist or may have been deleted.' },
  unknownArtist: { statusCode: 404, message: 'Artist not found.' },
  unknownFolder: { statusCode: 404, message: 'The requested folder does not exist.' },
  unknownInstance: {
    statusCode: 404,
    message: "The requested collection item does not exist in this user's collection."
  },
  unknownWant: { statusCode: 404, message: "That release does not exist in the user's wantlist." },
  missingSellerSettings: { statusCode: 404, message: 'You must fill out your seller settings first.' },
  invalidTargetFolder: { statusCode: 422, message: 'Invalid folder_id: folder does not exist.' },
  // Discogs documents these two refusals, but not their status or wording.
  permanentFolder: { statusCode: 422, message: 'This folder cannot be changed.' },
  nonEmptyFolder: { statusCode: 422, message: 'The folder must be empty.' },
  rateLimited: { statusCode: 429, message: 'You are making requests too quickly.' },
  internalError: {
    statusCode: 500,
    message: 'An internal server error occurred (code: 5c1ee7eca5e04b6f9d3a20c47b81f6d2).'
  }
}

export function createHttpError ({ message, ...properties }) {
  return Object.assign(new Error(message), properties)
}

export function createApiError (name, overrides) {
  return createHttpError({ ...API_ERRORS[name], ...overrides })
}

export function createValidationError (parameterName, location = 'body') {
  return createHttpError({
    statusCode: 422,
    message: 'See "detail" for validation errors.',
    detail: [{ msg: `Invalid ${parameterName}`, loc: [location, parameterName], type: 'value_error' }]
  })
}
