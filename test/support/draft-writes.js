// Starts an app that has drafts, and checks the copies that they add.

import assert from 'node:assert/strict'

import { draftActions } from '#core/drafts/slice.js'
import { selectPendingActions } from '#core/entities/list-selectors.js'
import { selectDrafts } from '#core/entities/selectors.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { assertListsMatchCatalogue, createAppFixture } from './app-fixture.js'
import { createSummary } from './store-state.js'
import { ADD_REQUESTS } from './writes.js'

export const FIELD_REJECTION = { type: 'rejection', path: '/fields/' }
export const createNote = value => [{ fieldId: 3, value }]
export const addDrafts = (...draftIds) => bulkActions.addDrafts({ draftIds })

/** Returns `startWithDrafts(testContext, drafts)`. Each of `drafts` has an `id`, which is also its note. */
export function createDraftFixture () {
  const startApp = createAppFixture()
  return async function startWithDrafts (testContext, drafts) {
    const account = { folders: [{ id: 10, name: 'CDs' }], collection: [7], releases: [50, 51, 52] }
    const context = await startApp(testContext, account)
    for (const { releaseId = 50, ...draft } of drafts) {
      const defaults = { release: createSummary({ id: releaseId }), folderId: 10, fieldValues: createNote(draft.id) }
      context.app.dispatch(draftActions.createDraft({ ...defaults, ...draft }))
    }
    await context.app.waitForIdle()
    return context
  }
}

/** The catalogue applies the add, and the app never receives the reply. */
export async function restartOfflineDuringAdd ({ app, catalogue }, draftId) {
  const hold = catalogue.holdReply(ADD_REQUESTS)
  app.dispatch(addDrafts(draftId))
  await hold.received
  app.setConnected(false)
  await app.restart()
  hold.release()
}

/** Each of `expectedCopies` is `[releaseId, folderId, ...texts]` of a copy after the account's first. */
export function assertAddedCopies (context, expectedCopies) {
  const { app, catalogue, username } = context
  const copies = catalogue.getAccount(username).collection.slice(1)
    .map(({ releaseId, folderId, fieldValues }) => [releaseId, folderId, ...fieldValues.map(({ value }) => value)])
  assert.deepEqual(copies.sort(), expectedCopies)
  assert.deepEqual([app.select(selectDrafts).size, app.select(selectPendingActions)], [0, []])
  assertListsMatchCatalogue(context)
}
