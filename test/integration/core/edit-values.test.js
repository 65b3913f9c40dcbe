// The values of a single add, and the edit of a want.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCollectionItems, selectWantItems } from '#core/entities/list-selectors.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { selectUnsavedChanges, selectUnsavedWantChanges } from '#core/writes/selectors.js'
import { UNANSWERED_WINDOW_MS } from '#core/writes/settlement.js'
import { assertListsMatchCatalogue } from '#test/support/app-fixture.js'
import {
  ADD_REQUESTS, NEW_RELEASE_ID, createWritableAppFixture, listFailures, listWrites, retryFailedAction, runWrite
} from '#test/support/writes.js'

const startWritableApp = createWritableAppFixture()

const GRADES = [{ fieldId: 1, value: 'Mint (M)' }, { fieldId: 2, value: 'Generic' }]
const GRADED_ADD = writeActions.addCopy({
  releaseId: NEW_RELEASE_ID,
  folderId: 10,
  changes: { rating: 0, fieldValues: [...GRADES, { fieldId: 3, value: '' }] }
})
const getNewestCopy = app => [...app.select(selectCollectionItems).values()].at(-1)
const editWant = changes => writeActions.editWant({ releaseId: 9, changes })

test('an add shows its grades from the start, costs four requests and is announced once', async t => {
  const context = await startWritableApp(t)
  const { app, catalogue } = context
  const shownStates = new Set()
  const readShownState = () => JSON.stringify([app.select(selectCollectionItems).size, getNewestCopy(app).fieldValues])
  catalogue.clearRequests()
  app.dispatch(GRADED_ADD)
  app.store.subscribe(() => shownStates.add(readShownState()))
  await app.waitForWrites()

  assert.deepEqual([...shownStates], [JSON.stringify([4, GRADES])])
  assert.deepEqual([catalogue.getRequests().length, app.select(selectCurrentNotification).type], [4, 'copyAdded'])
  assertListsMatchCatalogue(context)
})

for (const isRestarted of [false, true]) {
  test(`grades follow a late add unless the app has restarted, isRestarted=${isRestarted}`, async t => {
    const context = await startWritableApp(t)
    const { app, catalogue } = context
    catalogue.addFault({ ...ADD_REQUESTS, type: 'lateApply', delayMs: 30_000, count: 1 })
    await runWrite(app, GRADED_ADD)
    if (isRestarted) await app.restart()
    await app.passTime(UNANSWERED_WINDOW_MS)
    const unsavedChanges = app.select(selectUnsavedChanges, getNewestCopy(app).instanceId)
    assert.deepEqual(unsavedChanges, isRestarted ? { fieldValues: GRADES } : {})

    if (isRestarted) await retryFailedAction(app)
    assert.deepEqual([app.select(selectCollectionItems).size, getNewestCopy(app).fieldValues], [4, GRADES])
    assertListsMatchCatalogue(context)
  })
}

test('the Retry of an add does not overwrite a newer rating of its release', async t => {
  const { app } = await startWritableApp(t)
  app.setConnected(false)
  await runWrite(app, writeActions.addCopy({ releaseId: 8, changes: { rating: 2 } }))
  app.setConnected(true)
  await runWrite(app, writeActions.editCopy({ instanceId: 80, changes: { rating: 5 } }))
  await retryFailedAction(app)
  assert.deepEqual([app.select(selectCollectionItems).size, app.select(selectCollectionItems).get(80).rating], [4, 5])
})

test('the note and rating of a want are cleared, and stay so after a sync', async t => {
  const { app } = await startWritableApp(t)
  await runWrite(app, editWant({ notes: ' \n', rating: 0 }))
  await app.passTime(UNANSWERED_WINDOW_MS)
  await app.syncNow()
  const { notes, rating } = app.select(selectWantItems).get(9)
  assert.deepEqual([notes, rating, listFailures(app)], [null, 0, []])
})

test('an edit sends only the values that differ', async t => {
  const { app } = await startWritableApp(t)
  await runWrite(app, editWant({ notes: 'mono only', rating: 4 }))
  await runWrite(app, editWant({ notes: 'mono only', rating: 5 }))
  assert.deepEqual(listWrites(app).map(request => request.body), [{ rating: 5 }])
})

test('a cut note of a want stays unsaved, and its rating is saved', async t => {
  const context = await startWritableApp(t)
  const { app, catalogue } = context
  catalogue.configure({ maxNotesLength: 255 })
  const notes = 'x'.repeat(300)
  await runWrite(app, editWant({ notes, rating: 1 }))
  assert.deepEqual([app.select(selectUnsavedWantChanges, 9), app.select(selectWantItems).get(9).rating], [{ notes }, 1])
  assertListsMatchCatalogue(context)

  await runWrite(app, writeActions.removeWant({ releaseId: 9 }))
  assert.deepEqual(listFailures(app), [])
})
