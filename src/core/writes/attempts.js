// Sends one attempt of an action's next step, which ends as confirmed, rejected or unknown.

import { ERROR_CODES, REJECTION_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_LIST_ITEM_COUNT } from '@sleevecase/common/limits.js'
import { call, select } from 'redux-saga/effects'

import { addListPriority, api } from '#core/api/api.js'
import { assertConnected, sendRequest } from '#core/api/request.js'
import { createActionChanges } from '#core/entities/action-changes.js'
import {
  areTextsEqual, getTargets, getWantChanges, isEditAction, listAssignments, omitTargets
} from '#core/entities/assignments.js'
import { selectQueuedActions } from '#core/entities/list-selectors.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { selectReleaseAttempts } from './selectors.js'
import { LATE_APPLY_WINDOW_MS, UNANSWERED_WINDOW_MS, omitHeldValues } from './settlement.js'
import { createFollowUpEdit, hasSeveralWrites } from './steps.js'
import { commitWriteState, endAttempts, startAttempt } from './storage.js'

/** The catalogue may cut a longer text. */
export const SAFE_TEXT_LENGTH = 255

const REQUEST_BUILDERS = {
  addCollection: api.addCopy,
  removeCollection: api.removeCopy,
  editCollection: api.editCopy,
  addWant: api.addWant,
  editWant: api.editWant,
  removeWant: api.removeWant
}

const EXTENDED_TABLE_NAMES = { addCollection: 'collectionItems', addWant: 'wantItems' }

const ALL_REJECTION_CODES = [...REJECTION_CODES, APP_ERROR_CODES.textChanged, APP_ERROR_CODES.alreadyOwned]

export const isRejection = error => ALL_REJECTION_CODES.includes(error.code)

function hasLongText ({ changes }) {
  return changes?.fieldValues?.some(({ value }) => value.length > SAFE_TEXT_LENGTH) ?? false
}

function createTextError () {
  const message = `The catalogue has not confirmed a text over SAFE_TEXT_LENGTH=${SAFE_TEXT_LENGTH}`
  return new AppError(message, { code: APP_ERROR_CODES.textChanged })
}

// A list above the limit could not be synced again.
function * assertListCapacity ({ kind }) {
  const table = (yield select(selectStoredTables))[EXTENDED_TABLE_NAMES[kind]]
  if (!table) return
  const itemCount = table.size + (yield select(selectQueuedActions)).filter(action => action.kind === kind).length
  if (itemCount <= MAX_LIST_ITEM_COUNT) return
  const message = `itemCount=${itemCount} would exceed MAX_LIST_ITEM_COUNT=${MAX_LIST_ITEM_COUNT}`
  throw new AppError(message, { code: ERROR_CODES.limitExceeded })
}

// The release can enter the collection while its draft is waiting, stopped or failed.
function assertDuplicateConfirmed ({ kind, draftId, releaseId, knownInstanceIds, isDuplicateConfirmed }) {
  const isDuplicateDraft = kind === 'addCollection' && draftId !== undefined && knownInstanceIds.length > 0
  if (!isDuplicateDraft || isDuplicateConfirmed) return
  const message = `releaseId=${releaseId} is owned, and draftId=${draftId} lacks isDuplicateConfirmed`
  throw new AppError(message, { code: APP_ERROR_CODES.alreadyOwned })
}

/** A bulk action waits for a busy catalogue outside its release's queue, where it can be stopped or superseded. */
export function * sendActionRequest ({ action, request }) {
  if (!action.run) return yield call(sendRequest, request)
  return yield call(sendRequest, addListPriority(request), { maxRetryCount: 0 })
}

function * requestWrite (attempt) {
  const { action } = attempt
  // An earlier write or a sync may have moved the copy since the action was created.
  const { folderId } = (yield select(selectStoredTables)).collectionItems.get(action.instanceId) ?? action
  const request = REQUEST_BUILDERS[action.kind]({ idempotencyKey: attempt.id, ...action, folderId })
  try {
    return yield call(sendActionRequest, { action, request })
  } catch (error) {
    yield call(runOptionalTask, recordFailure, { attempt, error })
    throw error
  }
}

function * recordFailure ({ attempt, error }) {
  const isAnswered = Object.values(ERROR_CODES).includes(error.code)
  const windowMs = isAnswered ? LATE_APPLY_WINDOW_MS : UNANSWERED_WINDOW_MS
  // At list priority, the backend takes the tokens of all calls before the first.
  const isUnstarted = attempt.action.run !== undefined && error.code === ERROR_CODES.catalogueBusy
  const mayBePartial = hasSeveralWrites(attempt.action) && !isUnstarted
  if (!isRejection(error)) yield call(endAttempts, { attempts: [attempt], windowMs })
  else if (mayBePartial) yield call(endAttempts, { attempts: [attempt], windowMs: 0 })
  else yield call(commitWriteState, () => ({ remove: { writeAttempts: [attempt.id] } }))
}

/** Returns the notes that `step` sent for a want if `response` has others, and otherwise undefined. */
function findAlteredNotes ({ step, response }) {
  if (step.kind !== 'addWant' && step.kind !== 'editWant') return undefined
  const { notes } = getWantChanges(step)
  return areTextsEqual(response.notes, notes) ? undefined : notes
}

function findRemainingAction ({ action, step, response }) {
  if (step.kind === 'addCollection') return createFollowUpEdit({ action, copy: response })
  const notes = findAlteredNotes({ step, response })
  if (notes !== undefined) return { ...action, kind: 'editWant', changes: { notes } }
  return omitTargets(action, getTargets(listAssignments(step)))
}

/** Throws unless `step` is confirmed. The attempt remains stored for as long as its outcome is unknown. */
export function * sendStep ({ action, step }) {
  yield call(assertConnected)
  yield call(assertListCapacity, step)
  assertDuplicateConfirmed(step)
  const attempt = yield call(startAttempt, step)
  const response = yield call(requestWrite, attempt)
  if (hasLongText(step)) {
    // The response to an edit has no body, so only a read can confirm the text.
    yield call(endAttempts, { attempts: [attempt], windowMs: 0 })
    throw createTextError()
  }

  const confirmation = { id: action.id, remainingAction: findRemainingAction({ action, step, response }) }
  const copiesByDraftId = new Map(step.kind === 'addCollection' ? [[step.draftId, response]] : [])
  yield call(commitWriteState, state => {
    const { remove, upsert } = createActionChanges({ tables: selectStoredTables(state), action: step, response })
    return { remove: { ...remove, writeAttempts: [attempt.id] }, upsert, confirmation, copiesByDraftId }
  })
  if (findAlteredNotes({ step, response }) !== undefined) throw createTextError()
}

/** A value that the item already has, and that no attempt can overwrite, needs no request. */
export function * confirmUnchangedValues (action) {
  if (!isEditAction(action)) return
  const otherActions = (yield select(selectReleaseAttempts, action.releaseId)).map(attempt => attempt.action)
  const remainingAction = omitHeldValues({ action, tables: yield select(selectStoredTables), otherActions })
  if (remainingAction === action) return
  yield call(commitWriteState, () => ({ confirmation: { id: action.id, remainingAction } }))
}
