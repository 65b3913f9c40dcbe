// Classifies errors of the device's stores. Native libraries expose the cause only in the message.

import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'

const FULL_PATTERN = /disk is full|no space left|ENOSPC/i
const CORRUPT_PATTERN = /disk image is malformed|malformed database schema|not a database|no such table|fts5: corrupt/i

function getStorageErrorCode (error) {
  if (FULL_PATTERN.test(error.message)) return APP_ERROR_CODES.storageFull
  return CORRUPT_PATTERN.test(error.message) ? APP_ERROR_CODES.storageCorrupt : APP_ERROR_CODES.storageFailed
}

export function convertToStorageError (error) {
  if (error instanceof AppError) return error
  const code = getStorageErrorCode(error)
  return new AppError(`Storage operation failed with code=${code}`, { code, cause: error })
}

export async function runStorageOperation (operation) {
  try {
    return await operation()
  } catch (error) {
    throw convertToStorageError(error)
  }
}
