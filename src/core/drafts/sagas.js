// Applies the user's changes to the drafts, and reports each one that could not be stored.

import { all, call, put, select, takeEvery } from 'redux-saga/effects'

import { notificationActions } from '#core/notifications/slice.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { migrateDeferredBarcodes } from './deferred-barcodes.js'
import { selectIsDraftLocked } from './entries.js'
import { watchLookups } from './lookups.js'
import { applyDraftChanges, createDraft } from './records.js'
import { selectDraft } from './selectors.js'
import { draftActions } from './slice.js'
import { createDraftDefaults, deleteDrafts, saveDrafts, saveKeptDraft } from './storage.js'

/** Calls `change(payload)`, and tells the user if it throws. */
export function * runDraftChange (change, { payload }) {
  try {
    yield call(change, payload)
  } catch (error) {
    const errorCode = yield call(reportError, error)
    yield put(notificationActions.showNotification({ type: 'draftChangeFailed', errorCode }))
  }
}

function selectEditableDrafts (state, draftIds) {
  return draftIds.filter(id => !selectIsDraftLocked(state, id)).flatMap(id => selectDraft(state, id) ?? [])
}

function * notifyKept (draft) {
  yield put(notificationActions.showNotification({ type: 'draftKept', draftId: draft.id }))
}

function * keepDraft (properties) {
  const draft = yield call(saveKeptDraft, properties)
  if (draft) yield call(notifyKept, draft)
}

function * saveNewDraft (properties) {
  const defaults = yield call(createDraftDefaults)
  return yield call(saveDrafts, () => [createDraft({ ...defaults, ...properties })])
}

function * duplicateDraft ({ id: originalId }) {
  const originalDraft = yield select(selectDraft, originalId)
  if (!originalDraft) return
  const { id, createdAt, instanceId, ...properties } = originalDraft
  const [draft] = yield call(saveNewDraft, { ...properties, isDuplicateConfirmed: true })
  yield call(notifyKept, draft)
}

function * editDrafts ({ draftIds, changes }) {
  const applyChanges = draft => applyDraftChanges(draft, changes)
  const acceptsChanges = draft => !(changes.release && draft.instanceId)
  yield call(saveDrafts, state => selectEditableDrafts(state, draftIds).filter(acceptsChanges).map(applyChanges))
}

function * removeDrafts ({ draftIds }) {
  const items = yield call(deleteDrafts, state => selectEditableDrafts(state, draftIds))
  if (items.length === 0) return
  yield put(notificationActions.showNotification({ type: 'draftsRemoved', hasOffer: true, items }))
}

function * restoreDrafts ({ drafts }) {
  yield call(saveDrafts, state => drafts.filter(({ id }) => !selectDraft(state, id)))
}

export function * watchDrafts () {
  yield all([
    takeEvery(draftActions.keepDraft, runDraftChange, keepDraft),
    takeEvery(draftActions.createDraft, runDraftChange, saveNewDraft),
    takeEvery(draftActions.duplicateDraft, runDraftChange, duplicateDraft),
    takeEvery(draftActions.editDrafts, runDraftChange, editDrafts),
    takeEvery(draftActions.removeDrafts, runDraftChange, removeDrafts),
    takeEvery(draftActions.restoreDrafts, runDraftChange, restoreDrafts),
    call(runOptionalTask, migrateDeferredBarcodes),
    call(watchLookups)
  ])
}
