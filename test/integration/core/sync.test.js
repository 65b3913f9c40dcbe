import assert from 'node:assert/strict'
import { test } from 'node:test'

import { HOUR_MS } from '@sleevecase/common/cache-ages.js'

import { selectConnectionStatus } from '#core/api/selectors.js'
import {
  selectCollectionItems, selectCopyFields, selectFolders, selectSummaries, selectWantItems
} from '#core/entities/list-selectors.js'
import { selectProfile } from '#core/entities/selectors.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { selectSync, selectSyncProgress } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import {
  COLLECTION_PAGES, WANTLIST_PAGES, assertListsMatchCatalogue, createAppFixture, createIdRange
} from '#test/support/app-fixture.js'

const startApp = createAppFixture()
const JAZZ_FOLDER = { id: 10, name: 'Jazz' }

test('the first sync reads profile, folders, collection and wantlist in order, each once', async t => {
  const collection = [...createIdRange(1, 249), { releaseId: 250, folderId: 10 }]
  const context = await startApp(t, { isSignedIn: false, folders: [JAZZ_FOLDER], collection, wantlist: [300] })
  const { app, username } = context
  await app.signIn({ username })

  const requestedUrls = app.network.requests.map(({ url }) => url).filter(url => url !== '/collection/value')
  assert.deepEqual(requestedUrls, [
    '/auth/session', '/me', '/folders', '/collection/fields', '/collection', '/collection', '/collection', '/wantlist'
  ])
  assertListsMatchCatalogue(context)
  assert.equal(app.select(selectProfile).username, username)
  const expectedFolders = [{ id: 1, name: 'Uncategorized', count: 249 }, { ...JAZZ_FOLDER, count: 1 }]
  assert.deepEqual(app.select(selectFolders), expectedFolders)
  assert.equal(app.select(selectCopyFields).notes.name, 'Notes')
  assert.deepEqual(app.select(selectSyncProgress),
    { folderCount: 2, collection: { loadedCount: 250, totalCount: 250 }, wantlist: { loadedCount: 1, totalCount: 1 } })
})

test('an empty account syncs', async t => {
  const { app } = await startApp(t)
  assert.notEqual(app.select(selectSync).lastSyncAt, null)
  assert.equal(app.select(selectSummaries).size, 0)
})

test('an offline launch shows the stored lists, and syncs when the connection returns', async t => {
  const context = await startApp(t, { isForeground: true, collection: [1, 2], wantlist: [3] })
  const { app, website, username } = context
  app.setConnected(false)
  await app.restart()

  assertListsMatchCatalogue(context)
  assert.equal(app.select(selectConnectionStatus), 'offline')
  assert.equal(app.select(selectSync).syncState, 'idle')
  assert.deepEqual(app.network.requests, [])

  website.addCopy({ username, releaseId: 4 })
  app.setConnected(true)
  await app.waitForSync()
  assertListsMatchCatalogue(context)
})

test('a launch or a return to the foreground costs 2 requests within 6 hours, and reads all pages later', async t => {
  const { app, catalogue } = await startApp(t, { isForeground: true, collection: [1, 2], wantlist: [3] })
  app.clock.advanceTime(5.9 * HOUR_MS)
  await app.restart()
  await app.waitForSync()
  await app.waitForPrefetch()
  assert.equal(catalogue.getRequests().length, 2)

  app.setForeground(false)
  app.setForeground(true)
  await app.waitForSync()
  assert.equal(catalogue.getRequests().length, 4)

  app.clock.advanceTime(0.1 * HOUR_MS)
  await app.restart()
  await app.waitForSync()
  assert.equal(catalogue.getRequests(COLLECTION_PAGES).length, 1)
})

for (const [description, editOnWebsite] of Object.entries({
  'an added copy': ({ website, username }) => website.addCopy({ username, releaseId: 5 }),
  'a removed want': ({ website, username }) => website.removeWant({ username, releaseId: 3 }),
  'a moved copy': ({ website, username }) => website.editCopy({ username, instanceId: 70, folderId: 10 }),
  'a new folder': ({ website, username }) => website.addFolder({ username, name: 'Soul' })
})) {
  test(`a launch detects ${description}`, async t => {
    const collection = [{ releaseId: 1, instanceId: 70 }]
    const context = await startApp(t, { folders: [JAZZ_FOLDER], collection, wantlist: [3] })
    editOnWebsite(context)
    await context.app.restart()
    await context.app.waitForSync()
    assertListsMatchCatalogue(context)
  })
}

test('a requested sync finds an edit that changes no count, and keeps the identity of everything else', async t => {
  const collection = [{ releaseId: 1, instanceId: 70 }, { releaseId: 2, instanceId: 71 }]
  const context = await startApp(t, { collection, wantlist: [3] })
  const { app, website, username } = context
  const previousState = app.store.getState()
  website.editCopy({ username, instanceId: 70, rating: 4 })
  await app.syncNow()

  assertListsMatchCatalogue(context)
  assert.equal(app.select(selectCollectionItems).get(71), selectCollectionItems(previousState).get(71))
  const unaffectedSelectors = [selectSummaries, selectWantItems, selectCopyFields]
  for (const selector of unaffectedSelectors) assert.equal(app.select(selector), selector(previousState))
})

test('the collection describes a release that is on both lists', async t => {
  const { app, catalogue, website } = await startApp(t, { collection: [6], wantlist: [6] })
  const expectedSummaries = app.select(selectSummaries)
  catalogue.beforeRequest(WANTLIST_PAGES, () => website.updateRelease({ releaseId: 6, title: 'Wantlist Title' }))
  await app.syncNow()
  assert.equal(app.select(selectSummaries), expectedSummaries)
})

test('a refresh during a running sync starts no second run', async t => {
  const { app, catalogue } = await startApp(t, { collection: [1] })
  const hold = catalogue.holdReply(COLLECTION_PAGES)
  app.dispatch(syncActions.requestSync())
  await hold.received
  app.dispatch(syncActions.requestSync())
  hold.release()

  assert.equal((await app.waitForSync()).isUserRequested, false)
  await app.waitForIdle()
  assert.equal(app.network.requests.filter(({ url }) => url === '/me').length, 1)
})

test('a refresh during the launch comparison makes that run read all pages', async t => {
  const { app, catalogue } = await startApp(t, { collection: [1] })
  const hold = catalogue.holdReply({ path: /\/folders$/ })
  await app.restart()
  await hold.received
  app.dispatch(syncActions.requestSync())
  hold.release()
  await app.waitForSync()

  assert.equal(catalogue.getRequests({ path: /\/folders$/ }).length, 1)
  assert.equal(catalogue.getRequests(COLLECTION_PAGES).length, 1)
})

test('a refresh without a connection reports the failure', async t => {
  const { app } = await startApp(t, { collection: [1] })
  app.setConnected(false)
  assert.equal((await app.syncNow()).errorCode, 'offline')
  assert.equal(app.select(selectCurrentNotification).type, 'syncFailed')
})

test('an unreachable backend is reported, and both the status and the sync recover without user action', async t => {
  const context = await startApp(t, { isForeground: true, collection: [1] })
  const { app, website, username } = context
  website.addCopy({ username, releaseId: 2 })
  app.network.isDown = true
  await app.restart()
  assert.equal((await app.waitForSync()).errorCode, 'unreachable')
  assert.equal(app.select(selectConnectionStatus), 'unreachable')

  app.network.isDown = false
  await app.waitForState(state => selectSync(state).syncState === 'idle')
  assert.equal(app.select(selectConnectionStatus), 'online')
  assertListsMatchCatalogue(context)
})
