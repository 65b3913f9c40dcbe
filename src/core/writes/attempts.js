// Sends one attempt of an action, which ends as confirmed, rejected or unknown.

import { ERROR_CODES, REJECTION_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_LIST_ITEM_COUNT } from '@sleevecase/common/limits.js'
import { call, select } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { assertConnected, sendRequest } from '#core/api/request.js'
import { createActionChanges } from '#core/entities/action-changes.js'
import { areTextsEqual, listAssignments } from '#core/entities/assignments.js'
import { selectCollectionItems, selectWantItems } from '#core/entities/list-selectors.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { LATE_APPLY_WINDOW_MS, UNANSWERED_WINDOW_MS } from './settlement.js'
import { commitWriteState, endAttempts, startAttempt } from './storage.js'

/** The catalogue may cut a longer text. */
export const SAFE_TEXT_LENGTH = 255

const REQUEST_BUILDERS = {
  addCollection: api.addCopy,
  removeCollection: api.removeCopy,
  editCollection: api.editCopy,
  addWant: api.addWant,
  removeWant: api.removeWant
}

const ITEM_SELECTORS = { addCollection: selectCollectionItems, addWant: selectWantItems }

export const isRejection = error => REJECTION_CODES.includes(error.code) || error.code === APP_ERROR_CODES.textChanged

/** The backend needs several catalogue calls for such an action, so a rejection can follow an applied part. */
function hasSeveralSteps (action) {
  return listAssignments(action).length > 1 || (action.kind === 'addWant' && Boolean(action.notes || action.rating))
}

function hasLongText ({ changes }) {
  return changes?.fieldValues?.some(({ value }) => value.length > SAFE_TEXT_LENGTH) ?? false
}

function createTextError () {
  const message = `The catalogue has not confirmed a text over SAFE_TEXT_LENGTH=${SAFE_TEXT_LENGTH}`
  return new AppError(message, { code: APP_ERROR_CODES.textChanged })
}

// A list above the limit could not be synced again.
function * assertListCapacity ({ kind }) {
  const itemCount = ITEM_SELECTORS[kind] ? (yield select(ITEM_SELECTORS[kind])).size : 0
  if (itemCount <= MAX_LIST_ITEM_COUNT) return
  const message = `itemCount=${itemCount} would exceed MAX_LIST_ITEM_COUNT=${MAX_LIST_ITEM_COUNT}`
  throw new AppError(message, { code: ERROR_CODES.limitExceeded })
}

function * requestWrite (attempt) {
  const { action } = attempt
  // An earlier write or a sync may have moved the copy since the action was created.
  const { folderId } = (yield select(selectStoredTables)).collectionItems.get(action.instanceId) ?? action
  try {
    return yield call(sendRequest, REQUEST_BUILDERS[action.kind]({ ...action, folderId, idempotencyKey: attempt.id }))
  } catch (error) {
    yield call(runOptionalTask, recordFailure, { attempt, error })
    throw error
  }
}

function * recordFailure ({ attempt, error }) {
  const isAnswered = Object.values(ERROR_CODES).includes(error.code)
  const windowMs = isAnswered ? LATE_APPLY_WINDOW_MS : UNANSWERED_WINDOW_MS
  if (!isRejection(error)) yield call(endAttempts, { attempts: [attempt], windowMs })
  else if (hasSeveralSteps(attempt.action)) yield call(endAttempts, { attempts: [attempt], windowMs: 0 })
  else yield call(commitWriteState, () => ({ remove: { writeAttempts: [attempt.id] } }))
}

/** Throws unless `action` is confirmed. The attempt remains stored for as long as its outcome is unknown. */
export function * sendWrite (action) {
  yield call(assertConnected)
  yield call(assertListCapacity, action)
  const attempt = yield call(startAttempt, action)
  const response = yield call(requestWrite, attempt)
  if (hasLongText(action)) {
    // The response to an edit has no body, so only a read can confirm the text.
    yield call(endAttempts, { attempts: [attempt], windowMs: 0 })
    throw createTextError()
  }

  const isNoteCut = action.kind === 'addWant' && Boolean(action.notes) && !areTextsEqual(response.notes, action.notes)
  yield call(commitWriteState, state => {
    const { remove, upsert } = createActionChanges({ tables: selectStoredTables(state), action, response })
    return { remove: { ...remove, writeAttempts: [attempt.id] }, upsert }
  }, { removedId: isNoteCut ? null : action.id })
  if (isNoteCut) throw createTextError()
}
