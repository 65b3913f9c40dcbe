// Creates, renames and deletes folders. No write starts until the outcome of the previous one is known, also after a
// restart, so a request that the catalogue applies late can neither duplicate a folder nor overwrite a newer name.

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES, REJECTION_CODES } from '@sleevecase/common/error-codes.js'
import { normalizeFolderName } from '@sleevecase/common/folders.js'
import { call, cancel, fork, join, put, select, take } from 'redux-saga/effects'

import { selectCanWrite } from '#core/account/selectors.js'
import { api } from '#core/api/api.js'
import { assertConnected, sendRequest } from '#core/api/request.js'
import { selectFolders } from '#core/entities/list-selectors.js'
import { createRecentWrites } from '#core/entities/recent-writes.js'
import { notificationActions } from '#core/notifications/slice.js'
import { storePreference } from '#core/preferences/sagas.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getBackoffDelayMs, getTimestamp, sleep, waitForState } from '#core/runtime/effects.js'
import { catchTaskError, reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { syncActions } from '#core/sync/slice.js'
import { UNANSWERED_WINDOW_MS } from '#core/writes/settlement.js'
import { FOLDER_ERROR_CODES, findPossibleResult, findWriteResult, getNameErrorCode } from './rules.js'
import { selectDeletionErrorCode, selectFolderWrites } from './selectors.js'
import { folderActions } from './slice.js'

const ATTEMPT_KEY = 'folderWriteAttempt'
const CHECK_BACKOFF = { baseDelayMs: 5000, maxDelayMs: 5 * 60_000 }
const COMMANDS = [folderActions.createFolder, folderActions.renameFolder, folderActions.deleteFolder]
const REQUEST_BUILDERS = { create: api.createFolder, rename: api.renameFolder, delete: api.deleteFolder }
// From the backend, these codes show that the stored folders or their counts are outdated.
const OUTDATED_FOLDER_CODES = [ERROR_CODES.notFound, ERROR_CODES.folderNameTaken, ERROR_CODES.folderNotEmpty]

const createRejection = errorCode => ({ status: 'rejected', errorCode })

/** Returns the FolderOutcome of a `write` that needs no request, or null. */
function selectLocalOutcome (state, write) {
  const folders = selectFolders(state)
  const folder = findWriteResult({ folders, write })
  if (folder) return { status: 'confirmed', folderId: folder.id }
  const errorCode = write.kind === 'delete'
    ? selectDeletionErrorCode(state, write.folderId)
    : getNameErrorCode({ folders, ...write })
  return errorCode && createRejection(errorCode)
}

// The recent write keeps a sync that has read the folders earlier from undoing the change.
function * storeResult ({ write, folder: { id, name } }) {
  const changes = write.kind === 'delete' ? { remove: { folders: [id] } } : { upsert: { folders: [{ id, name }] } }
  const recentWrites = createRecentWrites({ changes, writtenAt: yield call(getTimestamp) })
  const createChanges = () => ({ ...changes, upsert: { ...changes.upsert, recentWrites } })
  const error = yield call(catchTaskError, commitChanges, createChanges)
  if (error) return { status: 'unstored', errorCode: yield call(reportError, error) }
  return { status: 'confirmed', folderId: id }
}

/** Returns null while the outcome is still unknown. */
function * checkWrite ({ write, mayStillApply }) {
  const { items } = yield call(sendRequest, api.getFolders())
  const folders = items.filter(({ id }) => id !== ALL_FOLDER_ID)
  const folder = findWriteResult({ folders, write })
  if (folder) return yield call(storeResult, { write, folder })
  if (mayStillApply) return null
  const possibleResult = findPossibleResult({ folders, write })
  if (!possibleResult) return createRejection(FOLDER_ERROR_CODES.notApplied)
  // A change on the website looks the same, so the folder is stored but not confirmed as the result.
  yield call(storeResult, { write, folder: possibleResult })
  return { ...createRejection(FOLDER_ERROR_CODES.nameMismatch), remoteName: possibleResult.name }
}

/** Reads the folders at once, shortly afterwards, and when the catalogue can no longer apply `write`. */
function * checkUntilSettled (write) {
  yield put(folderActions.startChecks())
  const windowTask = yield fork(sleep, UNANSWERED_WINDOW_MS)
  for (let retryIndex = 0; ; retryIndex++) {
    const outcome = yield call(runOptionalTask, checkWrite, { write, mayStillApply: windowTask.isRunning() })
    if (outcome) {
      yield cancel(windowTask)
      return outcome
    }
    yield call(sleep, getBackoffDelayMs({ ...CHECK_BACKOFF, retryIndex }))
    if (retryIndex > 0) yield join(windowTask)
    yield call(waitForState, selectCanWrite)
  }
}

function * startAttempt (write) {
  yield call(assertConnected)
  yield call(storePreference, ATTEMPT_KEY, write)
}

function * sendWrite (write) {
  const localOutcome = yield select(selectLocalOutcome, write)
  if (localOutcome) return localOutcome
  const startError = yield call(catchTaskError, startAttempt, write)
  if (startError) return createRejection(yield call(reportError, startError))
  try {
    const response = yield call(sendRequest, REQUEST_BUILDERS[write.kind](write))
    return yield call(storeResult, { write, folder: response ?? { id: write.folderId } })
  } catch (error) {
    const errorCode = yield call(reportError, error)
    if (OUTDATED_FOLDER_CODES.includes(errorCode)) yield put(syncActions.resumeSync())
    return REJECTION_CODES.includes(errorCode) ? createRejection(errorCode) : yield call(checkUntilSettled, write)
  }
}

/** `settleWrite(write)` is a saga that returns a FolderOutcome. */
function * runWrite ({ write, settleWrite }) {
  yield put(folderActions.startWrite(write))
  const finishedWrite = { ...write, ...(yield call(settleWrite, write)) }
  if (yield select(selectPreference, ATTEMPT_KEY)) yield call(runOptionalTask, storePreference, ATTEMPT_KEY, undefined)
  const { isPickerOpen } = yield select(selectFolderWrites)
  if (!isPickerOpen) yield put(notificationActions.showNotification({ type: 'folderWriteFinished', ...finishedWrite }))
  yield put(folderActions.finishWrite(finishedWrite))
}

export function * watchFolders () {
  const interruptedWrite = yield select(selectPreference, ATTEMPT_KEY)
  if (interruptedWrite) yield call(runWrite, { write: interruptedWrite, settleWrite: checkUntilSettled })
  while (true) {
    const { payload } = yield take(COMMANDS)
    const previousNames = (yield select(selectFolders)).map(folder => folder.name)
    const write = { ...payload, name: normalizeFolderName(payload.name ?? ''), previousNames }
    yield call(runWrite, { write, settleWrite: sendWrite })
  }
}
