// Names the cause of a sign-in that was not completed.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { SIGN_IN_ERROR_CODES } from '#core/account/slice.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'

import { getErrorMessage } from './error-messages.js'

const NOT_CONFIRMED_MESSAGE = getErrorMessage(ERROR_CODES.signInFailed)

// The codes that only a sign-in has, and those whose general message does not fit one.
const SIGN_IN_MESSAGES = {
  [SIGN_IN_ERROR_CODES.notApproved]: 'Sleevecase needs your approval on Discogs to read your collection.',
  [SIGN_IN_ERROR_CODES.pageFailed]: 'Discogs’ sign-in page couldn’t be loaded. Your browser may open it.',
  [SIGN_IN_ERROR_CODES.pageRefused]: 'Google refused a sign-in inside the app. Use your browser instead.',
  [SIGN_IN_ERROR_CODES.browserFailed]: 'Your browser couldn’t be opened.',
  [SIGN_IN_ERROR_CODES.appClosed]: 'Sleevecase was closed while you were in your browser. Sign in once more.',
  [APP_ERROR_CODES.offline]: 'This phone was offline. Signing in needs a connection.',
  [ERROR_CODES.rateLimited]: 'There are too many requests right now. Try again in a minute.',
  [ERROR_CODES.internalError]: 'Sleevecase ran into a problem. Try again later.',
  [ERROR_CODES.unauthorized]: NOT_CONFIRMED_MESSAGE,
  [ERROR_CODES.notFound]: NOT_CONFIRMED_MESSAGE,
  [ERROR_CODES.catalogueRejected]: NOT_CONFIRMED_MESSAGE
}

export function getSignInFailureMessage (errorCode) {
  return SIGN_IN_MESSAGES[errorCode] ?? getErrorMessage(errorCode)
}
