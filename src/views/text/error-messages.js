// Turns error codes into a sentence that names the cause.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_LIST_ITEM_COUNT } from '@sleevecase/common/limits.js'

import { formatCount } from './counts.js'

const BUSY_MESSAGE = 'Discogs is busy right now.'
const UNREACHABLE_MESSAGE = 'The Sleevecase server can’t be reached.'

const ERROR_MESSAGES = {
  offline: 'There is no connection.',
  unreachable: UNREACHABLE_MESSAGE,
  timeout: 'The request took too long.',
  interrupted: 'The app closed before Discogs answered.',
  incompleteSync: 'Your lists kept changing on Discogs while they were read.',
  writePending: 'This copy is still being added.',
  storageFull: 'This phone is out of storage space.',
  storageFailed: 'Saving to this phone failed.',
  storageCorrupt: 'The records saved on this phone were damaged, and are being copied again.',
  newerDatabase: 'The records on this phone were saved by a newer version of Sleevecase.',
  [ERROR_CODES.signInFailed]: 'Discogs didn’t confirm the sign-in.',
  [ERROR_CODES.invalidRequest]: 'The server didn’t accept the request.',
  [ERROR_CODES.unauthorized]: 'Your sign-in has expired.',
  [ERROR_CODES.forbidden]: 'Discogs refused the request.',
  [ERROR_CODES.notFound]: 'Discogs no longer has this record or folder.',
  [ERROR_CODES.limitExceeded]: `Sleevecase holds at most ${formatCount(MAX_LIST_ITEM_COUNT)} items per list.`,
  [ERROR_CODES.catalogueRejected]: 'Discogs didn’t accept the folder or value.',
  [ERROR_CODES.rateLimited]: BUSY_MESSAGE,
  [ERROR_CODES.catalogueBusy]: BUSY_MESSAGE,
  [ERROR_CODES.catalogueUnavailable]: 'Discogs isn’t answering properly.',
  [ERROR_CODES.catalogueTimeout]: 'Discogs took too long to answer.',
  [ERROR_CODES.databaseUnavailable]: UNREACHABLE_MESSAGE
}

const WRITE_FAILURE_TITLES = {
  addCollection: 'Not added to your collection',
  removeCollection: 'Not removed from your collection',
  editCollection: 'Changes to your copy not saved',
  addWant: 'Not added to your wantlist',
  removeWant: 'Not removed from your wantlist'
}

export function getErrorMessage (errorCode) {
  return ERROR_MESSAGES[errorCode] ?? 'Something went wrong.'
}

export function getWriteFailureTitle (kind) {
  return WRITE_FAILURE_TITLES[kind]
}
