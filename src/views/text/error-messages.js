// Turns error codes into a sentence that names the cause.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_LIST_ITEM_COUNT } from '@sleevecase/common/limits.js'

import { SAFE_TEXT_LENGTH } from '#core/writes/attempts.js'
import { formatCount } from './counts.js'

const BUSY_MESSAGE = 'Discogs is busy right now.'
const UNREACHABLE_MESSAGE = 'The Sleevecase server can’t be reached.'

const ERROR_MESSAGES = {
  offline: 'There is no connection.',
  unreachable: UNREACHABLE_MESSAGE,
  timeout: 'The request took too long.',
  interrupted: 'The app closed before the change went through.',
  incompleteSync: 'Discogs sent incomplete lists, or they kept changing.',
  writePending: 'This copy is still being added.',
  alreadyOwned: 'This record was already in your collection, so it stays in To add.',
  textChanged: `Discogs didn’t keep the text as typed. It may cut a note at ${SAFE_TEXT_LENGTH} characters.`,
  storageFull: 'This phone is out of storage space.',
  storageFailed: 'This phone’s storage couldn’t be read or written.',
  storageCorrupt: 'The records saved on this phone were damaged, and are being copied again.',
  newerDatabase: 'The records on this phone were saved by a newer version of Sleevecase.',
  [ERROR_CODES.signInFailed]: 'Discogs didn’t confirm the sign-in.',
  [ERROR_CODES.invalidRequest]: 'The server didn’t accept the request.',
  [ERROR_CODES.unauthorized]: 'Your sign-in has expired.',
  [ERROR_CODES.forbidden]: 'Discogs refused the request.',
  [ERROR_CODES.notFound]: 'Discogs couldn’t find the record, folder or list.',
  [ERROR_CODES.limitExceeded]: `Sleevecase holds at most ${formatCount(MAX_LIST_ITEM_COUNT)} items per list.`,
  [ERROR_CODES.catalogueRejected]: 'Discogs didn’t accept a value in the request.',
  [ERROR_CODES.folderNameTaken]: 'Another folder already has that name.',
  [ERROR_CODES.folderNotEmpty]: 'The folder still holds records on Discogs.',
  [ERROR_CODES.rateLimited]: BUSY_MESSAGE,
  [ERROR_CODES.catalogueBusy]: BUSY_MESSAGE,
  [ERROR_CODES.catalogueUnavailable]: 'Discogs isn’t answering properly.',
  [ERROR_CODES.catalogueTimeout]: 'Discogs took too long to answer.',
  [ERROR_CODES.databaseUnavailable]: UNREACHABLE_MESSAGE
}

export function getErrorMessage (errorCode) {
  return ERROR_MESSAGES[errorCode] ?? 'Something went wrong.'
}
