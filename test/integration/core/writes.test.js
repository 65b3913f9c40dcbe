import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  selectCollectionItems, selectFolders, selectIsWritePending, selectSummaries, selectWantItems
} from '#core/entities/list-selectors.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { COLLECTION_PAGES, WANTLIST_PAGES, assertListsMatchCatalogue, readAppLists } from '#test/support/app-fixture.js'
import {
  NEW_RELEASE_ID, WRITES, createWritableAppFixture, dismissFailedActions, listFailures, retryFailedAction, runWrite
} from '#test/support/writes.js'

const startWritableApp = createWritableAppFixture()

for (const [kind, action] of Object.entries(WRITES)) {
  test(`${kind} shows immediately, reaches the catalogue and survives a restart`, async t => {
    const context = await startWritableApp(t)
    const { app } = context
    const previousLists = readAppLists(app)
    app.dispatch(action)
    assert.notDeepEqual(readAppLists(app), previousLists)

    await app.waitForWrites()
    app.setConnected(false)
    await app.restart()
    assert.notDeepEqual(readAppLists(app), previousLists)
    assertListsMatchCatalogue(context)
    assert.deepEqual(listFailures(app), [])
  })

  test(`${kind} rolls back on failure, and can be retried after a restart`, async t => {
    const context = await startWritableApp(t)
    const { app, catalogue } = context
    const previousLists = readAppLists(app)
    catalogue.addFault({ type: 'serverError' })
    await runWrite(app, action)
    assert.deepEqual(readAppLists(app), previousLists)
    assert.equal(app.store.getState().notifications.at(-1).type, 'writeFailed')

    catalogue.clearFaults()
    await app.restart()
    assert.deepEqual(listFailures(app), [{ kind, error: 'catalogue_unavailable' }])
    await retryFailedAction(app)
    assert.notDeepEqual(readAppLists(app), previousLists)
    assertListsMatchCatalogue(context)
    assert.deepEqual(listFailures(app), [])
  })

  test(`${kind} stands while the catalogue's lists lag, also after a restart`, async t => {
    const context = await startWritableApp(t)
    const { app, catalogue } = context
    catalogue.configure({ listLagMs: 40_000 })
    await runWrite(app, action)
    await app.restart()
    await app.waitForSync()
    catalogue.clearRequests()

    assert.equal((await app.syncNow()).syncState, 'idle')
    assertListsMatchCatalogue(context)
    assert.equal([COLLECTION_PAGES, WANTLIST_PAGES].flatMap(pages => catalogue.getRequests(pages)).length, 2)
  })

  test(`a page in flight does not undo ${kind}`, async t => {
    const context = await startWritableApp(t)
    const { app, catalogue, website, username } = context
    // Makes the held page differ from the stored rows.
    for (const instanceId of [70, 80]) website.editCopy({ username, instanceId, rating: 1 })
    const hold = catalogue.holdReply(kind.endsWith('Want') ? WANTLIST_PAGES : COLLECTION_PAGES)
    app.dispatch(syncActions.requestSync())
    await hold.received
    await runWrite(app, action)
    hold.release()

    assert.equal((await app.waitForSync()).syncState, 'idle')
    assertListsMatchCatalogue(context)
  })
}

test('an add updates folder counts immediately and keeps the genres that its response lacks', async t => {
  const { app } = await startWritableApp(t)
  app.dispatch(WRITES.addCollection)
  assert.deepEqual(app.select(selectFolders).map(folder => folder.count), [3, 1])
  assert.equal(app.select(selectIsWritePending, NEW_RELEASE_ID), true)

  await app.waitForWrites()
  assert.deepEqual(app.select(selectSummaries).get(NEW_RELEASE_ID).genres, ['Jazz'])
  const { id, ...notification } = app.select(selectCurrentNotification)
  assert.deepEqual(notification, { type: 'copyAdded', releaseId: NEW_RELEASE_ID, folderId: 10, hasOffer: false })
})

for (const [removedId, remainingId] of [[70, 2_180_000_071], [2_180_000_071, 70]]) {
  test(`removing instance ${removedId} keeps instance ${remainingId} of the same release`, async t => {
    const context = await startWritableApp(t)
    await runWrite(context.app, writeActions.removeCopy({ instanceId: removedId }))
    assert.deepEqual(new Set(context.app.select(selectCollectionItems).keys()), new Set([remainingId, 80]))
    assertListsMatchCatalogue(context)
  })
}

test('a release whose last copy was removed can still be shown', async t => {
  const { app } = await startWritableApp(t)
  await runWrite(app, WRITES.removeCollection)
  assert.equal(app.select(selectSummaries).has(8), false)
  assert.equal(app.select(selectReleaseSummary, 8).id, 8)
})

test('a double tap sends one request', async t => {
  const { app } = await startWritableApp(t)
  for (const action of [WRITES.addCollection, WRITES.removeCollection, WRITES.addWant, WRITES.removeWant]) {
    app.network.requests.length = 0
    app.dispatch(action)
    await runWrite(app, action)
    assert.equal(app.network.requests.length, 1)
  }
})

test('a copy that was moved on the website is found and removed', async t => {
  const context = await startWritableApp(t)
  context.website.editCopy({ username: context.username, instanceId: 80, folderId: 10 })
  await runWrite(context.app, WRITES.removeCollection)
  assert.equal(context.app.select(selectCollectionItems).has(80), false)
  assertListsMatchCatalogue(context)
})

for (const isRemovalConfirmed of [false, true]) {
  const order = isRemovalConfirmed ? 'after' : 'before'
  test(`Undo restores a want with its notes ${order} the removal is confirmed`, async t => {
    const context = await startWritableApp(t)
    const { app } = context
    app.dispatch(WRITES.removeWant)
    const { type, items: [removedWant] } = app.select(selectCurrentNotification)
    assert.equal(type, 'wantsRemoved')
    if (isRemovalConfirmed) await app.waitForWrites()

    await runWrite(app, writeActions.addWant(removedWant))
    const { notes, rating } = app.select(selectWantItems).get(9)
    assert.deepEqual({ notes, rating }, { notes: 'mono only', rating: 4 })
    assertListsMatchCatalogue(context)
  })
}

test('a write that a kill interrupts is listed as failed until it is dismissed', async t => {
  const { app } = await startWritableApp(t)
  app.network.interceptRequest = () => new Promise(() => {})
  app.dispatch(WRITES.addWant)
  await app.waitForState(() => app.network.requests.at(-1).url === '/wantlist')
  await app.restart()
  assert.deepEqual(listFailures(app), [{ kind: 'addWant', error: 'interrupted' }])
  assert.equal(app.select(selectWantItems).has(NEW_RELEASE_ID), false)

  dismissFailedActions(app)
  await app.waitForIdle()
  await app.restart()
  assert.deepEqual(listFailures(app), [])
})

test('repeating a failed write lists it once, and its success clears the list', async t => {
  const { app } = await startWritableApp(t)
  const actions = Object.values(WRITES)
  app.setConnected(false)
  for (const action of [...actions, ...actions]) await runWrite(app, action)
  assert.deepEqual(listFailures(app), Object.keys(WRITES).map(kind => ({ kind, error: 'offline' })))

  app.setConnected(true)
  for (const action of actions) await runWrite(app, action)
  assert.deepEqual(listFailures(app), [])
})

test('a value outside a dropdown is rolled back with the code catalogue_rejected', async t => {
  const context = await startWritableApp(t)
  const changes = { fieldValues: [{ fieldId: 1, value: 'Shiny' }] }
  await runWrite(context.app, writeActions.editCopy({ instanceId: 70, changes }))
  assert.deepEqual(listFailures(context.app), [{ kind: 'editCollection', error: 'catalogue_rejected' }])
  assertListsMatchCatalogue(context)
})

test('removing a copy whose add is unconfirmed is refused', async t => {
  const { app } = await startWritableApp(t)
  app.dispatch(WRITES.addCollection)
  app.dispatch(writeActions.removeCopy({ instanceId: Math.min(...app.select(selectCollectionItems).keys()) }))
  assert.equal(app.select(selectCurrentNotification).errorCode, 'writePending')
  await app.waitForWrites()
})
