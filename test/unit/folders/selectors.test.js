import assert from 'node:assert/strict'
import { test } from 'node:test'

import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { selectDeletionErrorCode } from '#core/folders/selectors.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { rootReducer } from '#core/reducers.js'
import { applyTableChanges, createState } from '#test/support/store-state.js'

const unsyncedState = createState([{ id: 7, copies: [{ folderId: 10 }] }])
const state = rootReducer(unsyncedState, preferenceActions.receiveStoredValues({ lastSyncAt: '2026-06-15T12:00:00Z' }))

test('only a folder that is known to be empty can be deleted', () => {
  assert.equal(selectDeletionErrorCode(state, 11), null)
  assert.equal(selectDeletionErrorCode(state, 10), 'folder_not_empty')
  assert.equal(selectDeletionErrorCode(unsyncedState, 11), 'notSynced')
})

test('a folder is referenced until the move of its last copy is confirmed', () => {
  const move = { id: 'move', kind: 'editCollection', releaseId: 7, instanceId: 70, folderId: 10 }
  const movingState = rootReducer(state, pendingActionEvents.queueAction({ ...move, changes: { folderId: 1 } }))
  assert.equal(selectDeletionErrorCode(movingState, 10), 'referenced')
})

test('a kept draft references its folder, and a code that was only scanned does not', () => {
  const addDraft = isKept => applyTableChanges(state, { upsert: { drafts: [{ id: 'draft', folderId: 11, isKept }] } })
  assert.equal(selectDeletionErrorCode(addDraft(true), 11), 'referenced')
  assert.equal(selectDeletionErrorCode(addDraft(false), 11), null)
})
