// Commits changes to the drafts. Each saga throws when the list is full or the disk refuses the commit.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { call, getContext, select } from 'redux-saga/effects'

import { getCodeKey } from '#core/catalogue/codes.js'
import { MAX_DRAFT_COUNT } from '#core/entities/drafts.js'
import { selectDrafts } from '#core/entities/selectors.js'
import { selectLastFolderId } from '#core/folders/selectors.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getTimestamp } from '#core/runtime/effects.js'
import { AppError } from '#core/runtime/errors.js'
import { addMatches, createDraft, isProvisional } from './records.js'
import { selectDraftBySubject, selectOpenScans } from './selectors.js'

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
  return { id: createRandomId(), createdAt: yield call(getTimestamp), folderId: yield select(selectLastFolderId) }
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
    const { id } = baseDraft ?? defaults
    return [createDraft({ ...defaults, ...properties, id, isKept: true }, baseDraft)]
  })
  return keptDraft
}

/** Stores a code that was only scanned, unless the list has it. `properties` are those of createDraft. */
export function * saveScannedDraft (properties) {
  const draft = createDraft({ ...properties, isKept: false })
  yield call(saveDrafts, state => selectDraftBySubject(state, draft) ? [] : [draft])
}

export function * deleteProvisionalDraft (id) {
  yield call(deleteDrafts, state => {
    const draft = selectDrafts(state).get(id)
    return draft && isProvisional({ draft, openScans: selectOpenScans(state) }) ? [draft] : []
  })
}

/** Stores the catalogue's answer for `code` in each draft that has the code and no release. */
export function * saveMatches ({ code, matches }) {
  const codeKey = getCodeKey(code)
  const hasCode = draft => draft.code !== null && getCodeKey(draft.code) === codeKey
  yield call(saveDrafts, state => [...selectDrafts(state).values()]
    .filter(draft => draft.release === null && hasCode(draft))
    .map(draft => addMatches(draft, { matches, isLookedUp: true })))
}
