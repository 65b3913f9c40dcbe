import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_FOLDER_NAME_LENGTH } from '@sleevecase/common/limits.js'

import { selectFolderWrites, selectLastFolderId } from '#core/folders/selectors.js'
import { folderActions } from '#core/folders/slice.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import {
  COLLECTION_PAGES, assertDeviceWiped, assertListsMatchCatalogue, createAppFixture, readAppLists
} from '#test/support/app-fixture.js'
import { describeFinishedWrite } from '#views/text/folders.js'
import { describeNotification } from '#views/text/notifications.js'

const { createFolder, renameFolder, deleteFolder } = folderActions
const FOLDER_READS = { method: 'GET', path: /\/folders$/ }
const FOLDER_POSTS = { method: 'POST', path: /\/folders(\/\d+)?$/ }
const ACCOUNT = {
  folders: [{ id: 10, name: 'Jazz' }, { id: 11, name: 'Empty' }],
  collection: [{ releaseId: 7, instanceId: 70, folderId: 10 }]
}
const WRITES = [
  { command: createFolder({ name: 'Soul' }), method: 'POST', expectedNames: ['Jazz', 'Empty', 'Soul'] },
  { command: renameFolder({ folderId: 10, name: 'Bop' }), method: 'POST', expectedNames: ['Bop', 'Empty'] },
  { command: deleteFolder({ folderId: 11 }), method: 'DELETE', expectedNames: ['Jazz'] }
]
const startApp = createAppFixture()

const listFolderNames = app => readAppLists(app).folders.map(folder => folder.name)
const waitForOutcome = app => app.waitForState(state => selectFolderWrites(state).finishedWrite)
const waitForChecks = app => app.waitForState(state => selectFolderWrites(state).isUnconfirmed, { isTimeFrozen: true })

async function startAppWithPicker (testContext) {
  const context = await startApp(testContext, ACCOUNT)
  context.app.dispatch(folderActions.openPicker())
  return context
}

function runCommand (app, command) {
  app.dispatch(command)
  return waitForOutcome(app)
}

function assertFolderNames (context, expectedNames) {
  assert.deepEqual(listFolderNames(context.app), expectedNames)
  assertListsMatchCatalogue(context)
}

for (const { command, method, expectedNames } of WRITES) {
  const { kind } = command.payload

  test(`${kind}: a double tap writes once, with at most 2 requests, and the result is stored`, async testContext => {
    const context = await startAppWithPicker(testContext)
    const { app, catalogue } = context
    app.dispatch(command)
    assert.equal((await runCommand(app, command)).status, 'confirmed')
    assert.equal(catalogue.getRequests({ method }).length, 1)
    assert.ok(catalogue.getRequests().length <= 2)
    app.setConnected(false)
    await app.restart()
    assertFolderNames(context, expectedNames)
    assert.equal(app.select(selectFolderWrites).runningWrite, null)
  })

  test(`${kind}: a lost reply is confirmed by a read, without a second write`, async testContext => {
    const context = await startAppWithPicker(testContext)
    context.app.network.dropNextReply()
    assert.equal((await runCommand(context.app, command)).status, 'confirmed')
    assert.equal(context.catalogue.getRequests({ method }).length, 1)
    assertFolderNames(context, expectedNames)
  })

  test(`${kind}: no other write starts before a late write is settled, also after a restart`, async testContext => {
    const context = await startAppWithPicker(testContext)
    const { app, catalogue } = context
    catalogue.addFault({ type: 'lateApply', delayMs: 40_000, method, count: 1 })
    app.dispatch(command)
    await waitForChecks(app)
    assert.equal(app.select(selectFolderWrites).finishedWrite, null)
    await app.restart()
    app.dispatch(command)
    const notification = await app.waitForState(selectCurrentNotification)
    assert.equal(describeNotification({ notification, state: app.store.getState() }).title, `Folder ${kind}d`)
    assert.equal(catalogue.getRequests({ method }).length, 1)
    assertFolderNames(context, expectedNames)
  })
}

for (const [stepName, matcher] of Object.entries({ folders: FOLDER_READS, 'collection page': COLLECTION_PAGES })) {
  test(`a sync that awaits its ${stepName} does not undo later folder writes`, async testContext => {
    const context = await startAppWithPicker(testContext)
    const { app, catalogue } = context
    const hold = catalogue.holdReply(matcher)
    app.dispatch(syncActions.requestSync())
    await hold.received
    for (const { command } of WRITES) await runCommand(app, command)
    hold.release()
    assert.equal((await app.waitForSync()).syncState, 'idle')
    assertFolderNames(context, ['Bop', 'Soul'])
  })
}

test('a write that is never applied is rejected after 3 reads, and can then be repeated', async testContext => {
  const context = await startAppWithPicker(testContext)
  const { app, catalogue } = context
  catalogue.addFault({ type: 'serverError', ...FOLDER_POSTS, count: 1 })
  assert.equal((await runCommand(app, createFolder({ name: 'Soul' }))).errorCode, 'notApplied')
  assert.deepEqual(app.network.requests.map(request => request.method), ['POST', 'GET', 'GET', 'GET'])
  assert.equal((await runCommand(app, createFolder({ name: 'Soul' }))).status, 'confirmed')
  assertFolderNames(context, ['Jazz', 'Empty', 'Soul'])
})

for (const [command, websiteMethodName, expectedNames] of [
  [createFolder({ name: 'Soul 🎷' }), 'addFolder', ['Jazz', 'Empty', 'Soul ?']],
  [renameFolder({ folderId: 10, name: 'Soul 🎷' }), 'renameFolder', ['Soul ?', 'Empty']]
]) {
  const { kind, folderId } = command.payload

  test(`${kind}: after an unknown outcome, an altered name is stored and reported`, async testContext => {
    const context = await startAppWithPicker(testContext)
    const { app, catalogue, website, username } = context
    catalogue.addFault({ type: 'serverError', ...FOLDER_POSTS, count: 1 })
    app.dispatch(command)
    await waitForChecks(app)
    website[websiteMethodName]({ username, folderId, name: 'Soul ?' })
    assert.deepEqual(describeFinishedWrite(await waitForOutcome(app)), {
      title: `Folder not ${kind}d as typed`,
      message: 'Discogs now lists “Soul ?”. If that is this folder, don’t try again.'
    })
    assertFolderNames(context, expectedNames)
  })
}

test('an outcome stays unknown without a connection, and is confirmed when it returns', async testContext => {
  const context = await startAppWithPicker(testContext)
  const { app } = context
  app.network.interceptRequest = async (request, forwardRequest) => {
    app.network.interceptRequest = null
    await forwardRequest()
    app.setConnected(false)
    throw new Error('The connection ended before the response')
  }
  app.dispatch(createFolder({ name: 'Soul' }))
  await waitForChecks(app)
  await app.passTime(600_000)
  assert.equal(app.select(selectFolderWrites).finishedWrite, null)
  app.setConnected(true)
  assert.equal((await waitForOutcome(app)).status, 'confirmed')
  assertFolderNames(context, ['Jazz', 'Empty', 'Soul'])
})

test('names are normalized, and a rename may change only the case', async testContext => {
  const context = await startAppWithPicker(testContext)
  await runCommand(context.app, createFolder({ name: '  7″ \u00a0Soul & <Funk> 👩‍🎤\n' }))
  await runCommand(context.app, renameFolder({ folderId: 10, name: 'JAZZ ' }))
  assertFolderNames(context, ['JAZZ', 'Empty', '7″ Soul & <Funk> 👩‍🎤'])
})

test('an existing or invalid name, a folder with records and no connection cost no request', async testContext => {
  const { app } = await startAppWithPicker(testContext)
  const getErrorCode = async command => (await runCommand(app, command)).errorCode
  assert.equal((await runCommand(app, createFolder({ name: ' jAZZ ' }))).folderId, 10)
  assert.equal((await runCommand(app, renameFolder({ folderId: 10, name: 'Jazz' }))).status, 'confirmed')
  assert.equal(await getErrorCode(createFolder({ name: ' \u200b ' })), 'blankName')
  assert.equal(await getErrorCode(createFolder({ name: 'x'.repeat(MAX_FOLDER_NAME_LENGTH + 1) })), 'longName')
  assert.equal(await getErrorCode(createFolder({ name: 'ALL' })), 'reservedName')
  assert.equal(await getErrorCode(renameFolder({ folderId: 11, name: 'jazz' })), 'folder_name_taken')
  assert.equal(await getErrorCode(deleteFolder({ folderId: 10 })), 'folder_not_empty')
  app.setConnected(false)
  assert.equal(await getErrorCode(createFolder({ name: 'Soul' })), 'offline')
  assert.deepEqual(app.network.requests, [])
})

test('a rejection that is due to a change on the website starts a sync', async testContext => {
  const context = await startAppWithPicker(testContext)
  const { app, website, username } = context
  website.editCopy({ username, instanceId: 70, folderId: 11 })
  assert.equal((await runCommand(app, deleteFolder({ folderId: 11 }))).errorCode, 'folder_not_empty')
  await app.waitForSync()
  assertFolderNames(context, ['Jazz', 'Empty'])
  website.removeFolder({ username, folderId: 10 })
  assert.equal((await runCommand(app, renameFolder({ folderId: 10, name: 'Bop' }))).errorCode, 'not_found')
  await app.waitForSync()
  assertFolderNames(context, ['Empty'])
})

test('a full disk prevents the request, and after the request it is not reported as a rejection', async testContext => {
  const context = await startAppWithPicker(testContext)
  const { app, catalogue } = context
  app.setDiskFull(true)
  assert.equal((await runCommand(app, createFolder({ name: 'Soul' }))).errorCode, 'storageFull')
  assert.deepEqual(app.network.requests, [])

  app.setDiskFull(false)
  app.network.interceptRequest = () => app.setDiskFull(true)
  assert.equal((await runCommand(app, createFolder({ name: 'Soul' }))).status, 'unstored')
  app.network.interceptRequest = null
  app.setDiskFull(false)
  await runCommand(app, createFolder({ name: 'Soul' }))
  assert.equal(catalogue.getRequests(FOLDER_POSTS).length, 1)
  assertFolderNames(context, ['Jazz', 'Empty', 'Soul'])
})

test('the last folder outlasts a restart, and is Uncategorized after its deletion', async testContext => {
  const { app } = await startApp(testContext, ACCOUNT)
  app.dispatch(folderActions.rememberFolder({ folderId: 11 }))
  await app.waitForIdle()
  await app.restart()
  assert.equal(app.select(selectLastFolderId), 11)
  app.dispatch(folderActions.openPicker())
  await runCommand(app, deleteFolder({ folderId: 11 }))
  assert.equal(app.select(selectLastFolderId), 1)
})

test('sign-out during an unknown outcome leaves nothing', async testContext => {
  const { app, catalogue } = await startAppWithPicker(testContext)
  catalogue.addFault({ type: 'serverError', ...FOLDER_POSTS })
  app.dispatch(createFolder({ name: 'Soul' }))
  await waitForChecks(app)
  await app.signOut()
  assertDeviceWiped(app)
  assert.equal(app.select(selectFolderWrites).runningWrite, null)
})
