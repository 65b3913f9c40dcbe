import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectConnectionStatus } from '#core/api/selectors.js'
import { selectCollectionItems } from '#core/entities/list-selectors.js'
import { selectSync } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from '#core/writes/actions.js'
import {
  COLLECTION_PAGES, WANTLIST_PAGES, assertListsMatchCatalogue, createAppFixture, createIdRange, readAppLists
} from '#test/support/app-fixture.js'

const startApp = createAppFixture()
const SECOND_PAGE = { ...COLLECTION_PAGES, query: { page: 2 } }

const createCopy = id => ({ releaseId: id, instanceId: id, dateAdded: new Date(id * 60_000).toISOString() })
const createCollection = count => createIdRange(1, count).map(createCopy)
const isCollectionRequest = request => request.url === '/collection'
const listRequestedPages = app => app.network.requests.filter(isCollectionRequest).map(({ params }) => params.page)

/** Stops the app while it waits for page 6 of a sync that `startSync` starts. */
async function killDuringSync ({ app, startSync }) {
  const isStalled = request => isCollectionRequest(request) && request.params.page > 5
  app.network.interceptRequest = request => isStalled(request) ? new Promise(() => {}) : undefined
  await startSync()
  await app.waitForState(() => listRequestedPages(app).includes(6))
  await app.stop()
  app.network.interceptRequest = null
  app.network.requests.length = 0
}

for (const [description, fault] of Object.entries({
  'has empty pagination': { type: 'customBody', body: { pagination: {}, releases: [] } },
  'is HTML': { type: 'html' }
})) {
  test(`the sync fails and all 250 items remain when page 2 ${description}`, async t => {
    const { app, catalogue } = await startApp(t, { collection: createCollection(250) })
    catalogue.addFault({ ...SECOND_PAGE, ...fault })
    assert.equal((await app.syncNow()).errorCode, 'catalogue_unavailable')
    app.setConnected(false)
    await app.restart()
    assert.equal(app.select(selectCollectionItems).size, 250)
  })
}

test('a wantlist that answers 500 leaves wants, lastSyncAt and removed copies in place', async t => {
  const { app, catalogue, website, username } = await startApp(t, { collection: createCollection(3), wantlist: [8, 9] })
  const expectedLists = readAppLists(app)
  const expectedLastSyncAt = app.select(selectSync).lastSyncAt
  website.removeCopy({ username, instanceId: 1 })
  website.removeWant({ username, releaseId: 8 })
  catalogue.addFault({ ...WANTLIST_PAGES, type: 'serverError' })

  const { syncState, lastSyncAt } = await app.syncNow()
  assert.deepEqual({ syncState, lastSyncAt }, { syncState: 'error', lastSyncAt: expectedLastSyncAt })
  assert.deepEqual(readAppLists(app), expectedLists)
})

test('a failed value request does not fail the sync', async t => {
  const { app, catalogue } = await startApp(t, { collection: [1] })
  catalogue.addFault({ path: '/collection/value', type: 'serverError' })
  assert.equal((await app.syncNow()).syncState, 'idle')
})

test('a copy is deleted only after a second complete read lacks it', async t => {
  const context = await startApp(t, { collection: createCollection(3) })
  context.website.removeCopy({ username: context.username, instanceId: 2 })
  await context.app.syncNow()
  assert.deepEqual(listRequestedPages(context.app), [1, 1])
  assertListsMatchCatalogue(context)
})

for (const hasAddition of [false, true]) {
  test(`a removal ${hasAddition ? 'and an addition ' : ''}between two pages makes no other copy disappear`, async t => {
    const context = await startApp(t, { collection: createCollection(150) })
    const { app, catalogue, website, username } = context
    catalogue.beforeRequest({ ...SECOND_PAGE, count: 1 }, () => {
      website.removeCopy({ username, instanceId: 5 })
      if (hasAddition) website.addCopy({ username, releaseId: 999 })
    })
    const shiftedRowPresence = new Set()
    app.store.subscribe(() => shiftedRowPresence.add(app.select(selectCollectionItems).has(101)))

    assert.equal((await app.syncNow()).syncState, 'idle')
    assert.deepEqual([...shiftedRowPresence], [true])
    assertListsMatchCatalogue(context)
  })
}

test('a list that keeps changing is read 4 times, gains the new copies and loses none', async t => {
  const { app, catalogue, website, username } = await startApp(t, { collection: createCollection(150) })
  website.removeCopy({ username, instanceId: 5 })
  catalogue.beforeRequest(SECOND_PAGE, () => website.addCopy({ username, releaseId: 999 }))

  assert.equal((await app.syncNow()).errorCode, 'incompleteSync')
  assert.deepEqual(listRequestedPages(app), [1, 2, 1, 2, 1, 2, 1, 2])
  assert.equal(app.select(selectCollectionItems).size, 154)
})

test('the sync pauses visibly and completes when every call answers 429 for 60 s', async t => {
  const context = await startApp(t, { collection: [1] })
  const { app, catalogue, website, username } = context
  website.addCopy({ username, releaseId: 2 })
  app.clock.setTimeout(catalogue.addFault({ type: 'rateLimit' }).remove, 60_000)
  app.dispatch(syncActions.requestSync())

  assert.ok(await app.waitForState(state => selectSync(state).pausedUntilMs))
  assert.equal(app.select(selectConnectionStatus), 'busy')
  assert.equal((await app.waitForSync()).syncState, 'idle')
  assert.equal(app.select(selectConnectionStatus), 'online')
  assertListsMatchCatalogue(context)
})

test('a first sync completes without duplicates when every third call answers 429', async t => {
  const context = await startApp(t, { isSignedIn: false, collection: createCollection(550), wantlist: [900] })
  context.catalogue.addFault({ type: 'rateLimit', every: 3 })
  assert.equal((await context.app.signIn(context)).syncState, 'idle')
  assertListsMatchCatalogue(context)
})

test('a killed first sync resumes at its last stored page', async t => {
  const context = await startApp(t, { isSignedIn: false, collection: createCollection(650) })
  const { app } = context
  await killDuringSync({ app, startSync: () => app.authorize(context) })
  await app.start()

  assert.equal((await app.waitForSync()).syncState, 'idle')
  assert.deepEqual(listRequestedPages(app), [5, 6, 7])
  assertListsMatchCatalogue(context)
})

for (const [actionName, expectedPages] of Object.entries({ resumeSync: [3], requestSync: [1, 2, 3] })) {
  test(`${actionName} after a failed first sync requests collection pages ${expectedPages}`, async t => {
    const context = await startApp(t, { isSignedIn: false, collection: createCollection(250) })
    const { app, catalogue } = context
    const fault = catalogue.addFault({ ...WANTLIST_PAGES, type: 'serverError' })
    await app.signIn(context)
    fault.remove()
    app.network.requests.length = 0
    app.dispatch(syncActions[actionName]())

    assert.equal((await app.waitForSync()).syncState, 'idle')
    assert.deepEqual(listRequestedPages(app), expectedPages)
  })
}

test('a killed sync starts again when its stored pages have shifted', async t => {
  const context = await startApp(t, { isSignedIn: false, collection: createCollection(650) })
  const { app, website, username } = context
  await killDuringSync({ app, startSync: () => app.authorize(context) })
  website.removeCopy({ username, instanceId: 5 })
  website.addCopy({ username, releaseId: 999 })
  await app.start()
  await app.waitForSync()

  assert.deepEqual(listRequestedPages(app), [5, 1, 2, 3, 4, 5, 6, 7])
  assertListsMatchCatalogue(context)
})

test('pages stored by a killed sync do not undo a later write', async t => {
  const context = await startApp(t, { collection: createCollection(650) })
  const { app, catalogue, website, username } = context
  website.editCopy({ username, instanceId: 5, rating: 1 })
  await killDuringSync({ app, startSync: () => app.dispatch(syncActions.requestSync()) })

  const fault = catalogue.addFault({ path: /\/folders$/, type: 'serverError' })
  await app.start()
  await app.waitForSync()
  fault.remove()
  app.dispatch(writeActions.editCopy({ instanceId: 5, changes: { rating: 5 } }))
  await app.waitForWrites()
  await app.restart()
  await app.waitForSync()
  assertListsMatchCatalogue(context)
})

test('lagging rows that push copies beyond a full last page make no copy disappear', async t => {
  const context = await startApp(t, { collection: createCollection(102) })
  const { app, catalogue, website, username } = context
  catalogue.configure({ listLagMs: 40_000 })
  for (const instanceId of [1, 2]) website.removeCopy({ username, instanceId })
  assert.equal((await app.syncNow()).syncState, 'idle')
  assertListsMatchCatalogue(context)
})
