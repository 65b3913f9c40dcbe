// Sending drafts: one copy for each, and a draft that remains until its copy has every value.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { draftActions } from '#core/drafts/slice.js'
import { selectPendingActions } from '#core/entities/list-selectors.js'
import { selectDrafts } from '#core/entities/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { selectDraftWriteStates } from '#core/writes/selectors.js'
import { UNANSWERED_WINDOW_MS } from '#core/writes/settlement.js'
import {
  addDrafts, assertAddedCopies, createDraftFixture, createNote, FIELD_REJECTION, restartOfflineDuringAdd
} from '#test/support/draft-writes.js'
import { createSummary } from '#test/support/store-state.js'
import {
  ADD_REQUESTS, assertProgress, dismissFailedActions, listFailures, listWrites, runWrite
} from '#test/support/writes.js'

const startWithDrafts = createDraftFixture()

const listDraftStates = app => Array.from(app.select(selectDraftWriteStates).values(), ({ state }) => state)

test('a draft with two grades costs four requests, under the key of its id and release', async t => {
  const grades = [1, 2].map(fieldId => ({ fieldId, value: 'Mint (M)' }))
  const context = await startWithDrafts(t, [{ id: 'a', fieldValues: [...grades, { fieldId: 99, value: 'deleted' }] }])
  const { app, catalogue } = context
  app.dispatch(addDrafts('a', 'a'))
  assert.deepEqual(listDraftStates(app), ['queued'])
  await runWrite(app, addDrafts('a'))

  assertAddedCopies(context, [[50, 10, 'Mint (M)', 'Mint (M)']])
  assert.deepEqual([catalogue.getRequests().length, listWrites(app)[0].headers['Idempotency-Key']], [4, 'a:50'])
  assertProgress(app, { status: 'finished', operation: 'add', savedCount: 1 })
})

const ADD_FAULTS = {
  succeeds: null,
  'loses its reply': { type: 'dropReply' },
  'is applied late': { type: 'lateApply', delayMs: 50_000 },
  'gets 502': { type: 'serverError', status: 502 },
  'gets 429': { type: 'rateLimit' }
}

for (const [description, fault] of Object.entries(ADD_FAULTS)) {
  test(`two drafts of one release give two copies when the first add ${description}`, async t => {
    const context = await startWithDrafts(t, [{ id: 'a' }, { id: 'b', isDuplicateConfirmed: true }])
    if (fault) context.catalogue.addFault({ ...ADD_REQUESTS, ...fault, count: 1 })
    await runWrite(context.app, addDrafts('a', 'b'))
    await context.app.passTime(UNANSWERED_WINDOW_MS)
    assertAddedCopies(context, [[50, 10, 'a'], [50, 10, 'b']])
    assertProgress(context.app, { savedCount: 2, failedCount: 0 })
  })
}

for (const command of [bulkActions.resumeStoppedRun(), addDrafts('a')]) {
  test(`a draft whose add a restart interrupted keeps its copy, and ${command.type} sends its values`, async t => {
    const context = await startWithDrafts(t, [{ id: 'a' }])
    const { app } = context
    await restartOfflineDuringAdd(context, 'a')
    assert.deepEqual(listDraftStates(app), ['unconfirmed'])

    app.setConnected(true)
    await app.passTime(2 * UNANSWERED_WINDOW_MS)
    assert.ok(app.select(selectDrafts).get('a').instanceId > 0)
    assert.equal(listWrites(app).length, 1)
    await runWrite(app, command)
    assertAddedCopies(context, [[50, 10, 'a']])
  })
}

test('a draft remains with its copy while a value is rejected, also after Dismiss', async t => {
  const context = await startWithDrafts(t, [{ id: 'a' }])
  const { app, catalogue } = context
  catalogue.addFault({ ...FIELD_REJECTION, count: 1 })
  await runWrite(app, addDrafts('a'))
  assert.deepEqual(app.select(selectDraftWriteStates).get('a'), { state: 'failed', errorCode: 'catalogue_rejected' })
  dismissFailedActions(app)
  await runWrite(app, addDrafts('a'))
  assertAddedCopies(context, [[50, 10, 'a']])
  assert.deepEqual(listWrites(app).map(request => request.method), ['POST', 'PATCH', 'PATCH'])
})

test('a stopped run follows the edit and the removal of its drafts', async t => {
  const context = await startWithDrafts(t, [{ id: 'a' }, { id: 'b', releaseId: 51 }, { id: 'c', releaseId: 51 }])
  const { app } = context
  app.setConnected(false)
  app.dispatch(addDrafts('a', 'b', 'c'))
  app.dispatch(bulkActions.stopRuns())
  assert.deepEqual(listDraftStates(app), [])
  app.dispatch(draftActions.editDrafts({ draftIds: ['a'], changes: { folderId: 1, fieldValues: createNote('new') } }))
  app.dispatch(draftActions.removeDrafts({ draftIds: ['b'] }))
  app.dispatch(draftActions.editDrafts({ draftIds: ['c'], changes: { release: createSummary({ id: 52 }) } }))
  await app.waitForIdle()
  assertProgress(app, { status: 'stopped', remainingCount: 1 })

  app.setConnected(true)
  await runWrite(app, bulkActions.resumeStoppedRun())
  await runWrite(app, addDrafts('c'))
  assertAddedCopies(context, [[50, 1, 'new'], [52, 10, 'c']])
})

test('Stop ends the wait of an add whose outcome is unknown', async t => {
  const { app, catalogue } = await startWithDrafts(t, [{ id: 'a' }])
  catalogue.addFault({ ...ADD_REQUESTS, type: 'serverError', status: 502, count: 1 })
  app.dispatch(addDrafts('a'))
  await app.passTime(10_000)
  assertProgress(app, { status: 'running' })
  app.dispatch(bulkActions.stopRuns())
  assertProgress(app, { status: 'stopped' })
  await app.passTime(2 * UNANSWERED_WINDOW_MS)
  assert.deepEqual([listWrites(app).length, listDraftStates(app)], [1, []])
})

test('a draft does not take an unsynced copy that has values for the result of its add', async t => {
  const context = await startWithDrafts(t, [{ id: 'a', isDuplicateConfirmed: true }])
  const { app, catalogue, website, username } = context
  website.addCopy({ username, releaseId: 50, folderId: 10, fieldValues: createNote('website') })
  catalogue.addFault({ ...ADD_REQUESTS, type: 'serverError', status: 502, count: 1 })
  await runWrite(app, addDrafts('a'))
  assertAddedCopies(context, [[50, 10, 'a'], [50, 10, 'website']])
})

test('Resume does not add a draft whose release the user has added since', async t => {
  const { app, catalogue } = await startWithDrafts(t, [{ id: 'a' }])
  app.setConnected(false)
  app.dispatch(addDrafts('a'))
  app.dispatch(bulkActions.stopRuns())
  app.setConnected(true)
  await runWrite(app, writeActions.addCopy({ releaseId: 50 }))
  await runWrite(app, bulkActions.resumeStoppedRun())
  assert.equal(catalogue.getRequests(ADD_REQUESTS).length, 1)
  assert.deepEqual(listFailures(app), [{ kind: 'addCollection', error: 'alreadyOwned' }])
})

test('a rejected draft leaves a later copy from the website unchanged, and adds its own once confirmed', async t => {
  const context = await startWithDrafts(t, [{ id: 'a' }])
  const { app, catalogue, website, username } = context
  catalogue.addFault({ ...ADD_REQUESTS, type: 'rejection', count: 1 })
  await runWrite(app, addDrafts('a'))
  website.addCopy({ username, releaseId: 50, folderId: 1, fieldValues: createNote('website') })
  await runWrite(app, addDrafts('a'))
  app.dispatch(draftActions.editDrafts({ draftIds: ['a'], changes: { isDuplicateConfirmed: true } }))
  await app.waitForIdle()
  await runWrite(app, addDrafts('a'))
  assertAddedCopies(context, [[50, 1, 'website'], [50, 10, 'a']])
})

test('a draft ends when the user clears the only value that its copy lacks', async t => {
  const context = await startWithDrafts(t, [{ id: 'a' }])
  const { app, catalogue } = context
  catalogue.addFault({ ...FIELD_REJECTION, count: 1 })
  await runWrite(app, addDrafts('a'))
  app.dispatch(draftActions.editDrafts({ draftIds: ['a'], changes: { fieldValues: createNote('') } }))
  await app.waitForIdle()
  assertAddedCopies(context, [[50, 10]])
})

test('a draft keeps its copy when a full disk refuses the commit that links them', async t => {
  const context = await startWithDrafts(t, [{ id: 'a' }])
  const { app, catalogue } = context
  catalogue.addFault({ ...ADD_REQUESTS, type: 'dropReply', count: 1 })
  app.onStateChange = () => app.setDiskFull(app.select(selectPendingActions).some(action => action.isPartOfAdd))
  await runWrite(app, addDrafts('a'))
  assertProgress(app, { status: 'stopped', errorCode: 'storageFull' })

  app.onStateChange = null
  app.setDiskFull(false)
  await runWrite(app, bulkActions.resumeStoppedRun())
  assertAddedCopies(context, [[50, 10, 'a']])
})

test('refused duplicates do not stop the drafts after them', async t => {
  const drafts = [...Array.from('abcdefg', id => ({ id, releaseId: 7 })), { id: 'new' }]
  const { app } = await startWithDrafts(t, drafts)
  await runWrite(app, addDrafts(...drafts.map(({ id }) => id)))
  assert.deepEqual([...app.select(selectDrafts).keys()].sort(), [...'abcdefg'])
})
