// Applies the user's changes to the drafts, and reports each one that could not be stored.

import { all, call, put, select, takeEvery } from 'redux-saga/effects'

import { selectDrafts } from '#core/entities/selectors.js'
import { notificationActions } from '#core/notifications/slice.js'
import { reportError } from '#core/runtime/supervision.js'
import { applyDraftChanges, createDraft } from './records.js'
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
  return draftIds.flatMap(id => selectDrafts(state).get(id) ?? [])
}

function * keepDraft (properties) {
  const draft = yield call(saveKeptDraft, properties)
  if (draft) yield put(notificationActions.showNotification({ type: 'draftKept', draftId: draft.id }))
}

function * saveNewDraft (properties) {
  const defaults = yield call(createDraftDefaults)
  yield call(saveDrafts, () => [createDraft({ ...defaults, ...properties })])
}

function * duplicateDraft ({ id: originalId }) {
  const originalDraft = (yield select(selectDrafts)).get(originalId)
  if (!originalDraft) return
  const { id, createdAt, instanceId, ...properties } = originalDraft
  yield call(saveNewDraft, { ...properties, isDuplicateConfirmed: true })
}

function * editDrafts ({ draftIds, changes }) {
  const applyChanges = draft => applyDraftChanges(draft, changes)
  yield call(saveDrafts, state => selectEditableDrafts(state, draftIds).map(applyChanges))
}

function * removeDrafts ({ draftIds }) {
  const items = yield call(deleteDrafts, state => selectEditableDrafts(state, draftIds))
  if (items.length === 0) return
  yield put(notificationActions.showNotification({ type: 'draftsRemoved', hasOffer: true, items }))
}

function * restoreDrafts ({ drafts }) {
  yield call(saveDrafts, state => drafts.filter(({ id }) => !selectDrafts(state).has(id)))
}

export function * watchDrafts () {
  yield all([
    takeEvery(draftActions.keepDraft, runDraftChange, keepDraft),
    takeEvery(draftActions.createDraft, runDraftChange, saveNewDraft),
    takeEvery(draftActions.duplicateDraft, runDraftChange, duplicateDraft),
    takeEvery(draftActions.editDrafts, runDraftChange, editDrafts),
    takeEvery(draftActions.removeDrafts, runDraftChange, removeDrafts),
    takeEvery(draftActions.restoreDrafts, runDraftChange, restoreDrafts)
  ])
}
