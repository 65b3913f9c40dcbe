// Expected failures. Any other error that a saga catches is a defect and goes to diagnostics.

/** Codes that originate on the device. The backend's codes are in common/error-codes.js. */
export const APP_ERROR_CODES = Object.freeze({
  offline: 'offline',
  unreachable: 'unreachable',
  timeout: 'timeout',
  incompleteSync: 'incompleteSync',
  interrupted: 'interrupted',
  writePending: 'writePending',
  alreadyOwned: 'alreadyOwned',
  textChanged: 'textChanged',
  storageFull: 'storageFull',
  storageFailed: 'storageFailed',
  storageCorrupt: 'storageCorrupt',
  newerDatabase: 'newerDatabase'
})

export class AppError extends Error {
  constructor (message, { code, retryAfterMs = 0, cause }) {
    super(message, { cause })
    this.name = 'AppError'
    this.code = code
    this.retryAfterMs = retryAfterMs
  }
}

export function isStorageErrorCode (errorCode) {
  return errorCode === APP_ERROR_CODES.storageFull || errorCode === APP_ERROR_CODES.storageFailed
}
