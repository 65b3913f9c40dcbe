// Writes whose reply does not say whether the catalogue applied them.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  selectCollectionItems, selectFailedActions, selectFolders, selectWantItems
} from '#core/entities/list-selectors.js'
import { LIST_LAG_MS } from '#core/entities/recent-writes.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { selectAttempts, selectUnsavedChanges, selectUnsettledActions } from '#core/writes/selectors.js'
import { LATE_APPLY_WINDOW_MS, UNANSWERED_WINDOW_MS } from '#core/writes/settlement.js'
import { assertListsMatchCatalogue, readAppLists } from '#test/support/app-fixture.js'
import {
  ADD_REQUESTS, NEW_RELEASE_ID, WRITES, createWritableAppFixture, dismissFailedActions, retryFailedAction, runWrite
} from '#test/support/writes.js'

const startWritableApp = createWritableAppFixture()

const listOutcomes = app =>
  app.select(selectUnsettledActions).map(action => action.isUnconfirmed ? 'unknown' : 'rejected')
const listFolderCounts = app => app.select(selectFolders).map(folder => folder.count)
const countChecks = app => app.network.requests.filter(({ url }) => url.startsWith('/collection/releases/')).length
const editNote = (value, changes) =>
  writeActions.editCopy({ instanceId: 70, changes: { fieldValues: [{ fieldId: 3, value }], ...changes } })

function assertOneNewCopy (context) {
  const { collection } = context.catalogue.getAccount(context.username)
  assert.equal(collection.filter(item => item.releaseId === NEW_RELEASE_ID).length, 1)
  assertListsMatchCatalogue(context)
  assert.deepEqual(listOutcomes(context.app), [])
}

/** The backend receives the write, and the signal ends before its reply. */
async function runWriteAndDisconnect (app, action) {
  app.network.interceptRequest = async (request, forwardRequest) => {
    app.network.interceptRequest = null
    await forwardRequest()
    app.setConnected(false)
    throw new Error('The fake network went down')
  }
  await runWrite(app, action)
  assert.deepEqual(listOutcomes(app), ['unknown'])
}

for (const [kind, action] of Object.entries(WRITES)) {
  test(`${kind} whose reply is lost is confirmed at once, and never rolled back`, async t => {
    const context = await startWritableApp(t)
    const { app } = context
    const previousLists = readAppLists(app)
    const failureCounts = new Set()
    app.store.subscribe(() => failureCounts.add(app.select(selectFailedActions).length))
    app.network.dropNextReply()
    await runWrite(app, action)

    assert.notDeepEqual(readAppLists(app), previousLists)
    assertListsMatchCatalogue(context)
    assert.deepEqual([...failureCounts], [0])
  })

  test(`${kind} that loses the signal stays unconfirmed across a restart, and is settled unaided`, async t => {
    const context = await startWritableApp(t)
    const { app } = context
    await runWriteAndDisconnect(app, action)
    await app.restart()
    await app.passTime(UNANSWERED_WINDOW_MS + LIST_LAG_MS)
    assert.deepEqual(listOutcomes(app), ['unknown'])

    app.setConnected(true)
    app.setForeground(true)
    await app.waitForState(state => selectAttempts(state).length === 0)
    assert.deepEqual(listOutcomes(app), [])
    assertListsMatchCatalogue(context)
  })

  test(`${kind} that a read lacks counts as rejected only after the catalogue can no longer apply it`, async t => {
    const { app, catalogue } = await startWritableApp(t)
    for (const method of ['POST', 'PUT', 'DELETE']) catalogue.addFault({ type: 'serverError', status: 502, method })
    await runWrite(app, action)
    await app.passTime(LATE_APPLY_WINDOW_MS / 2)
    await app.syncNow()
    assert.deepEqual(listOutcomes(app), ['unknown'])

    await app.passTime(LATE_APPLY_WINDOW_MS / 2 + LIST_LAG_MS)
    app.setForeground(true)
    await app.waitForSync()
    assert.deepEqual(listOutcomes(app), ['rejected'])
    assert.equal(countChecks(app), kind.endsWith('Want') ? 0 : 3)
  })
}

test('an add whose reply the catalogue drops is announced as added, after one POST and one check', async t => {
  const context = await startWritableApp(t)
  const { app, catalogue } = context
  catalogue.addFault({ ...ADD_REQUESTS, type: 'dropReply', count: 1 })
  await runWrite(app, WRITES.addCollection)
  assertOneNewCopy(context)
  assert.equal(app.select(selectCurrentNotification).type, 'copyAdded')
  await app.passTime(2 * LATE_APPLY_WINDOW_MS)
  assert.deepEqual([catalogue.getRequests(ADD_REQUESTS).length, countChecks(app)], [1, 1])
})

const UNKNOWN_ADDS = {
  async 'loses the signal' ({ app }) {
    await runWriteAndDisconnect(app, WRITES.addCollection)
    app.setConnected(true)
  },
  ...Object.fromEntries([[502, 3000], [504, 3000], [504, 50_000]].map(([status, delayMs]) => [
    `gets ${status} and is applied ${delayMs} ms later`,
    ({ app, catalogue }) => {
      catalogue.addFault({ ...ADD_REQUESTS, type: 'lateApply', status, delayMs, count: 1 })
      return runWrite(app, WRITES.addCollection)
    }
  ])),
  'gets 502 and is never applied' ({ app, catalogue }) {
    catalogue.addFault({ ...ADD_REQUESTS, type: 'serverError', status: 502, count: 1 })
    return runWrite(app, WRITES.addCollection)
  }
}
const RETRIES = {
  Retry: retryFailedAction,
  'another tap on add': app => runWrite(app, WRITES.addCollection),
  'Dismiss and another add' (app) {
    dismissFailedActions(app)
    return runWrite(app, WRITES.addCollection)
  }
}

for (const [faultDescription, runUnknownAdd] of Object.entries(UNKNOWN_ADDS)) {
  for (const [retryDescription, retryAdd] of Object.entries(RETRIES)) {
    test(`an add that ${faultDescription} creates one copy after ${retryDescription}`, async t => {
      const context = await startWritableApp(t)
      await runUnknownAdd(context)
      await retryAdd(context.app)
      await context.app.passTime(LATE_APPLY_WINDOW_MS)
      assertOneNewCopy(context)
    })
  }
}

for (const [description, settleAdd] of Object.entries({ 'a sync': app => app.syncNow(), Retry: retryFailedAction })) {
  test(`a failed add that the user repeats on the website is settled by ${description}`, async t => {
    const context = await startWritableApp(t)
    const { app, website, username } = context
    app.setConnected(false)
    await runWrite(app, WRITES.addCollection)
    assert.deepEqual(listOutcomes(app), ['rejected'])
    website.addCopy({ username, releaseId: NEW_RELEASE_ID })
    app.setConnected(true)
    await settleAdd(app)
    assertOneNewCopy(context)
  })
}

test('adding again to another folder moves the one copy there, and the notification names that folder', async t => {
  const context = await startWritableApp(t)
  const { app } = context
  await runWriteAndDisconnect(app, WRITES.addCollection)
  app.setConnected(true)
  await runWrite(app, writeActions.addCopy({ releaseId: NEW_RELEASE_ID, folderId: 1 }))
  assert.deepEqual(listFolderCounts(app), [4, 0])
  assertOneNewCopy(context)
  const { type, folderId } = app.select(selectCurrentNotification)
  assert.deepEqual({ type, folderId }, { type: 'copyAdded', folderId: 1 })
})

test('a second copy can be added as soon as the copy of a lost reply is shown', async t => {
  const { app } = await startWritableApp(t)
  app.network.dropNextReply()
  await runWrite(app, WRITES.addCollection)
  await runWrite(app, WRITES.addCollection)
  assert.deepEqual(listFolderCounts(app), [3, 2])
})

for (const [status, expectedOutcome] of [[500, 'unknown'], [422, 'rejected']]) {
  test(`a note shows as saved when only the folder call of its edit answers ${status}`, async t => {
    const context = await startWritableApp(t)
    const { app, catalogue } = context
    catalogue.addFault({ type: 'customBody', status, body: { message: 'Failed' }, path: /\/instances\/70$/ })
    await runWrite(app, editNote('signed', { folderId: 10 }))

    assert.equal(app.select(selectCollectionItems).get(70).fieldValues[0].value, 'signed')
    assertListsMatchCatalogue(context)
    assert.deepEqual([app.select(selectUnsavedChanges, 70), listOutcomes(app)], [{ folderId: 10 }, [expectedOutcome]])
  })
}

for (const isRetried of [false, true]) {
  test(`a note that the catalogue applies late does not overwrite a newer one, isRetried=${isRetried}`, async t => {
    const { app, catalogue, username } = await startWritableApp(t)
    catalogue.addFault({ type: 'lateApply', delayMs: 30_000, method: 'POST', count: 1 })
    await runWrite(app, editNote('older'))
    if (isRetried) await retryFailedAction(app)
    await runWrite(app, editNote('newer'))
    await app.passTime(LATE_APPLY_WINDOW_MS)
    assert.equal(catalogue.getAccount(username).collection[0].fieldValues[0].value, 'newer')
  })
}

test('a removal that the catalogue applies late does not undo Undo', async t => {
  const context = await startWritableApp(t)
  const { app, catalogue } = context
  catalogue.addFault({ type: 'lateApply', delayMs: 30_000, method: 'DELETE', count: 1 })
  await runWrite(app, WRITES.removeWant)
  await runWrite(app, writeActions.addWant(app.select(selectCurrentNotification).items[0]))
  await app.passTime(LATE_APPLY_WINDOW_MS)
  assert.equal(app.select(selectWantItems).get(9).notes, 'mono only')
  assertListsMatchCatalogue(context)
})

test('an add that the app was closed during is checked at the next launch', async t => {
  const context = await startWritableApp(t)
  const { app, catalogue } = context
  const hold = catalogue.holdReply(ADD_REQUESTS)
  app.dispatch(WRITES.addCollection)
  await hold.received
  catalogue.addFault({ type: 'serverError', path: /\/folders$/ })
  await app.restart()
  hold.release()
  await app.waitForState(state => selectAttempts(state).length === 0)
  assertOneNewCopy(context)
})

test('an Undo that was never sent stays listed while the outcome of the removal is unknown', async t => {
  const { app, catalogue } = await startWritableApp(t)
  const hold = catalogue.holdReply({ method: 'DELETE' })
  app.dispatch(WRITES.removeWant)
  app.dispatch(writeActions.addWant(app.select(selectCurrentNotification).items[0]))
  await hold.received
  await app.restart()
  hold.release()
  await app.waitForSync()
  await app.passTime(2 * UNANSWERED_WINDOW_MS)
  await app.syncNow()
  assert.deepEqual(listOutcomes(app), ['rejected'])

  await retryFailedAction(app)
  assert.equal(app.select(selectWantItems).get(9).notes, 'mono only')
})

test('an add that the backend sends after the connection dropped is not duplicated by Retry', async t => {
  const context = await startWritableApp(t)
  const { app, catalogue } = context
  catalogue.addFault({ ...ADD_REQUESTS, type: 'lateApply', delayMs: 55_000, count: 1 })
  app.network.interceptRequest = (request, forwardRequest) => {
    app.network.interceptRequest = null
    app.clock.setTimeout(() => forwardRequest({ signal: undefined }), 10_000)
    throw new Error('The fake network dropped the connection')
  }
  await runWrite(app, WRITES.addCollection)
  await retryFailedAction(app)
  await app.passTime(LATE_APPLY_WINDOW_MS)
  assertOneNewCopy(context)
})

test('Retry leaves a copy that the user added on the website in its folder', async t => {
  const { app, website, username } = await startWritableApp(t)
  app.setConnected(false)
  await runWrite(app, WRITES.addCollection)
  website.addCopy({ username, releaseId: NEW_RELEASE_ID, folderId: 1 })
  app.setConnected(true)
  await retryFailedAction(app)
  assert.deepEqual([listFolderCounts(app), app.select(selectCurrentNotification).folderId], [[4, 0], 1])
})

test('a failed edit that only breaks a line is not confirmed by the old text', async t => {
  const { app, catalogue } = await startWritableApp(t)
  await runWrite(app, editNote('A1 skips B2 clean'))
  catalogue.addFault({ type: 'serverError', status: 502, method: 'POST' })
  await runWrite(app, editNote('A1 skips\nB2 clean'))
  assert.deepEqual(listOutcomes(app), ['unknown'])
})

test('a write that was never sent is rejected although an earlier one had an unknown outcome', async t => {
  const { app } = await startWritableApp(t)
  app.network.dropNextReply()
  await runWrite(app, WRITES.addWant)
  app.setConnected(false)
  await runWrite(app, writeActions.removeWant({ releaseId: NEW_RELEASE_ID }))
  assert.deepEqual(listOutcomes(app), ['rejected'])
})

test('a disk that fills during an add pauses the checks until the next sync', async t => {
  const context = await startWritableApp(t)
  const { app, catalogue } = context
  catalogue.beforeRequest({ ...ADD_REQUESTS, count: 1 }, () => app.setDiskFull(true))
  await runWrite(app, WRITES.addCollection)
  await app.passTime(60 * 60_000)
  assert.deepEqual([countChecks(app), app.select(selectCurrentNotification).type], [1, 'writeFailed'])

  app.setDiskFull(false)
  await app.syncNow()
  assertOneNewCopy(context)
})
