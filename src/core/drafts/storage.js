// Commits changes to the drafts. Each saga throws when the list is full or the disk refuses the commit.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { call, getContext } from 'redux-saga/effects'

import { getCodeKey } from '#core/catalogue/codes.js'
import { MAX_DRAFT_COUNT } from '#core/entities/drafts.js'
import { selectDrafts } from '#core/entities/selectors.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getTimestamp } from '#core/runtime/effects.js'
import { AppError } from '#core/runtime/errors.js'
import { addMatches, createDraft } from './records.js'
import { selectDraftBySubject } from './selectors.js'

function assertCapacity ({ storedDrafts, changedDrafts }) {
  const newCount = changedDrafts.filter(({ id }) => !storedDrafts.has(id)).length
  if (newCount === 0 || storedDrafts.size + newCount <= MAX_DRAFT_COUNT) return
  const message = `Adding newCount=${newCount} drafts would exceed MAX_DRAFT_COUNT=${MAX_DRAFT_COUNT}`
  throw new AppError(message, { code: ERROR_CODES.limitExceeded })
}

/** Stores and returns `selectChangedDrafts(state)`, which runs after every earlier commit. */
export function * saveDrafts (selectChangedDrafts) {
  let changedDrafts = []
  yield call(commitChanges, state => {
    changedDrafts = selectChangedDrafts(state)
    assertCapacity({ storedDrafts: selectDrafts(state), changedDrafts })
    return { upsert: { drafts: changedDrafts } }
  })
  return changedDrafts
}

/** Deletes and returns `selectRemovedDrafts(state)`, which runs after every earlier commit. */
export function * deleteDrafts (selectRemovedDrafts) {
  let removedDrafts = []
  yield call(commitChanges, state => {
    removedDrafts = selectRemovedDrafts(state)
    return { remove: { drafts: removedDrafts.map(draft => draft.id) } }
  })
  return removedDrafts
}

/** Returns the `id`, `createdAt` and `folderId` of a new draft. */
export function * createDraftDefaults () {
  const createRandomId = yield getContext('createRandomId')
  return { id: createRandomId(), createdAt: yield call(getTimestamp), folderId: UNCATEGORIZED_FOLDER_ID }
}

// Keeping one of the pressings that share a listed code chooses that pressing.
function selectUndecidedDraft (state, { release }) {
  const isUndecided = draft => draft.release === null && draft.matches.some(match => match.id === release?.id)
  return [...selectDrafts(state).values()].find(isUndecided)
}

/** Takes the payload of the keepDraft action. Returns the draft, or undefined if it was kept already. */
export function * saveKeptDraft (properties) {
  const defaults = yield call(createDraftDefaults)
  const [keptDraft] = yield call(saveDrafts, state => {
    const equalDraft = selectDraftBySubject(state, properties)
    if (equalDraft?.isKept) return []
    const baseDraft = equalDraft ?? selectUndecidedDraft(state, properties)
    if (baseDraft?.isKept) return [createDraft(properties, baseDraft)]
    return [createDraft({ ...defaults, id: baseDraft?.id ?? defaults.id, ...properties }, baseDraft)]
  })
  return keptDraft
}

/** Stores the catalogue's answer for `code` in each draft that has the code. */
export function * saveMatches ({ code, matches }) {
  const codeKey = getCodeKey(code)
  const hasCode = draft => draft.code !== null && getCodeKey(draft.code) === codeKey
  yield call(saveDrafts, state => [...selectDrafts(state).values()]
    .filter(draft => draft.release === null && hasCode(draft))
    .map(draft => addMatches(draft, { matches, isLookedUp: true })))
}
