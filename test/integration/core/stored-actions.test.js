// The pending actions and attempts that versions 1.0.0 and 1.1.0 stored must still settle.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectPendingActions } from '#core/entities/list-selectors.js'
import { createSummaryRecord } from '#core/entities/summaries.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { selectAttempts } from '#core/writes/selectors.js'
import { UNANSWERED_WINDOW_MS } from '#core/writes/settlement.js'
import { assertListsMatchCatalogue, createAppFixture, readAppLists } from '#test/support/app-fixture.js'
import { createSummary } from '#test/support/store-state.js'
import { listWrites, runWrite } from '#test/support/writes.js'

const startApp = createAppFixture()

const ACCOUNT = {
  folders: [{ id: 10, name: 'Jazz' }],
  collection: [{ releaseId: 7, instanceId: 70 }, { releaseId: 8, instanceId: 80 }],
  wantlist: [9],
  releases: [50, 51]
}
const NOTE = [{ fieldId: 3, value: 'signed' }]

// `addedProperties` are those that only 1.1.0 stored.
const STORED_WRITES = [
  {
    properties: { kind: 'addCollection', releaseId: 50, folderId: 10, knownInstanceIds: [] },
    addedProperties: { attemptedFolderIds: [], isRetry: false }
  },
  { properties: { kind: 'editCollection', releaseId: 7, instanceId: 70, folderId: 1, changes: { fieldValues: NOTE } } },
  { properties: { kind: 'removeCollection', releaseId: 8, instanceId: 80, folderId: 1 } },
  { properties: { kind: 'addWant', releaseId: 51, notes: 'mono' }, addedProperties: { rating: 3 } },
  { properties: { kind: 'removeWant', releaseId: 9, notes: null }, addedProperties: { rating: 0 } }
]

async function restartWithStoredWrites (app, version) {
  const pendingActions = STORED_WRITES.map(({ properties, addedProperties }) => ({
    id: properties.kind,
    state: 'queued',
    error: null,
    createdAt: new Date(app.clock.getNowMs()).toISOString(),
    release: createSummaryRecord(createSummary({ id: properties.releaseId })),
    folderId: null,
    instanceId: null,
    ...properties,
    ...(version === '1.1.0' && addedProperties)
  }))
  const writeAttempts = pendingActions.map(action => ({ id: action.id, action, mayApplyUntil: null }))
  await app.services.repository.saveChanges({ upsert: { pendingActions, writeAttempts } })
  await app.restart()
}

async function assertSettled (context, expectedWantRating) {
  const { app } = context
  await app.passTime(2 * UNANSWERED_WINDOW_MS)
  await app.syncNow()
  assert.deepEqual([app.select(selectPendingActions), app.select(selectAttempts)], [[], []])
  assert.equal(listWrites(app).length, STORED_WRITES.length)
  assertListsMatchCatalogue(context)
  const { collection, wantlist } = readAppLists(app)
  const copies = collection.map(({ releaseId, folderId, fieldValues }) => [releaseId, folderId, fieldValues])
  assert.deepEqual(copies, [[7, 1, NOTE], [50, 10, []]])
  assert.deepEqual(wantlist, [{ releaseId: 51, notes: 'mono', rating: expectedWantRating }])
}

for (const [version, expectedWantRating] of [['1.0.0', 0], ['1.1.0', 3]]) {
  test(`Retry applies the writes of ${version} once, and applied ones settle without a write`, async t => {
    const context = await startApp(t, ACCOUNT)
    const { app } = context
    await restartWithStoredWrites(app, version)
    await runWrite(app, bulkActions.retryActions({ ids: app.select(selectPendingActions).map(({ id }) => id) }))
    await assertSettled(context, expectedWantRating)

    await restartWithStoredWrites(app, version)
    await assertSettled(context, expectedWantRating)
  })
}
