// Which value of a write ends up on the catalogue, and the catalogue's limits on values.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_LIST_ITEM_COUNT } from '@sleevecase/common/limits.js'

import { selectCollectionItems } from '#core/entities/list-selectors.js'
import { LIST_LAG_MS } from '#core/entities/recent-writes.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { notificationActions } from '#core/notifications/slice.js'
import { repositoryActions } from '#core/repository/actions.js'
import { writeActions } from '#core/writes/actions.js'
import { selectAttempts, selectUnsavedChanges, selectUnsavedWantChanges } from '#core/writes/selectors.js'
import { assertListsMatchCatalogue } from '#test/support/app-fixture.js'
import {
  NEW_RELEASE_ID, WRITES, createWritableAppFixture, listFailures, retryFailedAction, runWrite
} from '#test/support/writes.js'

const startWritableApp = createWritableAppFixture()

const createNote = value => [{ fieldId: 3, value }]
const editCopy = changes => writeActions.editCopy({ instanceId: 70, changes })
const getCopy = app => app.select(selectCollectionItems).get(70)

test('an edit on the website replaces a write once the lag has passed', async t => {
  const context = await startWritableApp(t)
  const { app, website, username } = context
  await runWrite(app, editCopy({ rating: 4 }))
  website.editCopy({ username, instanceId: 70, rating: 2 })
  await app.passTime(LIST_LAG_MS)
  await app.syncNow()
  assert.equal(getCopy(app).rating, 2)
  assert.equal(app.select(selectStoredTables).recentWrites.size, 0)
})

for (const isRestarted of [false, true]) {
  test(`Retry applies a failed rating and keeps a newer note, isRestarted=${isRestarted}`, async t => {
    const context = await startWritableApp(t)
    const { app, catalogue } = context
    catalogue.addFault({ type: 'serverError', method: 'POST', count: 1 })
    await runWrite(app, editCopy({ rating: 4, fieldValues: createNote('older') }))
    await runWrite(app, editCopy({ fieldValues: createNote('newer') }))
    if (isRestarted) await app.restart()
    assert.deepEqual(app.select(selectUnsavedChanges, 70), { rating: 4 })

    await retryFailedAction(app)
    assert.deepEqual([getCopy(app).rating, getCopy(app).fieldValues], [4, createNote('newer')])
    assertListsMatchCatalogue(context)
  })
}

test('a newer rating of another copy of the release replaces a failed one', async t => {
  const { app } = await startWritableApp(t)
  app.setConnected(false)
  await runWrite(app, editCopy({ rating: 4 }))
  app.setConnected(true)
  await runWrite(app, writeActions.editCopy({ instanceId: 2_180_000_071, changes: { rating: 2 } }))
  assert.deepEqual([listFailures(app), getCopy(app).rating], [[], 2])
})

for (const [maxNotesLength, expectedFailures] of [
  [Infinity, []],
  [255, [{ kind: 'editCollection', error: 'textChanged' }]]
]) {
  test(`a note of 300 characters is read back when the catalogue keeps ${maxNotesLength}`, async t => {
    const context = await startWritableApp(t)
    const { app, catalogue } = context
    catalogue.configure({ maxNotesLength })
    const changes = { fieldValues: createNote('x'.repeat(300)) }
    await runWrite(app, editCopy({ ...changes, rating: 3 }))

    assertListsMatchCatalogue(context)
    assert.deepEqual(listFailures(app), expectedFailures)
    assert.deepEqual(app.select(selectUnsavedChanges, 70), expectedFailures.length > 0 ? changes : {})
    assert.deepEqual(app.select(selectAttempts), [])
  })
}

test('a restored want whose note was cut is shown, and its action keeps the whole note', async t => {
  const context = await startWritableApp(t)
  const { app, catalogue } = context
  catalogue.configure({ maxNotesLength: 255 })
  const notes = 'x'.repeat(300)
  await runWrite(app, writeActions.addWant({ releaseId: NEW_RELEASE_ID, notes }))
  assertListsMatchCatalogue(context)
  assert.deepEqual(listFailures(app), [{ kind: 'editWant', error: 'textChanged' }])
  assert.deepEqual(app.select(selectUnsavedWantChanges, NEW_RELEASE_ID), { notes })
})

test('a note is saved after its folder was deleted on the website', async t => {
  const { app, catalogue, website, username } = await startWritableApp(t)
  await runWrite(app, editCopy({ folderId: 10 }))
  website.editCopy({ username, instanceId: 70, folderId: 1 })
  website.removeFolder({ username, folderId: 10 })
  await runWrite(app, editCopy({ fieldValues: createNote('signed') }))
  assert.deepEqual(catalogue.getAccount(username).collection[0].fieldValues, createNote('signed'))
  assert.deepEqual(listFailures(app), [])
})

for (const [kind, tableName] of [['addCollection', 'collectionItems'], ['addWant', 'wantItems']]) {
  test(`${kind} is refused without a request when the list has ${MAX_LIST_ITEM_COUNT} items`, async t => {
    const { app } = await startWritableApp(t)
    const length = MAX_LIST_ITEM_COUNT - app.select(selectStoredTables)[tableName].size
    const items = Array.from({ length }, (_, index) => ({ instanceId: 1000 + index, releaseId: 1000 + index }))
    app.dispatch(repositoryActions.receiveChanges({ upsert: { [tableName]: items } }))
    app.network.requests.length = 0
    await runWrite(app, WRITES[kind])
    assert.deepEqual([listFailures(app), app.network.requests], [[{ kind, error: 'limit_exceeded' }], []])
  })
}

test('one Undo covers every removed want, and later notifications wait behind an offer', async t => {
  const { app } = await startWritableApp(t)
  await runWrite(app, WRITES.addWant)
  await runWrite(app, writeActions.addWant({ releaseId: 8 }))
  await runWrite(app, WRITES.addCollection)
  for (const releaseId of [9, 8]) await runWrite(app, writeActions.removeWant({ releaseId }))
  await runWrite(app, WRITES.editCollection)

  function takeNotification () {
    const notification = app.select(selectCurrentNotification)
    app.dispatch(notificationActions.dismissNotification(notification))
    return notification
  }
  assert.equal(takeNotification().type, 'copyAdded')
  const expectedWants = [{ releaseId: 9, notes: 'mono only', rating: 4 }, { releaseId: 8, notes: null, rating: 0 }]
  assert.deepEqual(takeNotification().items, expectedWants)
  assert.equal(takeNotification().type, 'copyEdited')
})

test('a failed edit is kept until its copy is removed, and its rating then passes to another copy', async t => {
  const { app } = await startWritableApp(t)
  const removeCopy = writeActions.removeCopy({ instanceId: 70 })
  app.setConnected(false)
  await runWrite(app, WRITES.editCollection)
  await runWrite(app, removeCopy)
  assert.deepEqual(listFailures(app).map(({ kind }) => kind), ['editCollection', 'removeCollection'])

  app.setConnected(true)
  await runWrite(app, removeCopy)
  const unsavedChanges = [70, 2_180_000_071].map(instanceId => app.select(selectUnsavedChanges, instanceId))
  assert.deepEqual(unsavedChanges, [{}, { rating: 4 }])
})
